import { stat } from "node:fs/promises";
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from "@awning/contract";
import { Hono, type MiddlewareHandler } from "hono";
import { ApiError } from "../../api-error";
import type { ImportKind } from "../../database/schema/imports";
import { runWithMultipartForm } from "../../http/multipart";
import type { ImportRun } from "../../import/records";
import { storeUpload } from "../../import/uploads";
import { FILE_SIZE_MESSAGE, MAX_FILE_BYTES } from "../../spreadsheets/limits";
import type { AdminContext, AdminEnvironment } from "../environment";
import { limitFormSize } from "../requests";
import { renderPage } from "../responses";
import { createWorkbookResponse } from "../workbooks/responses";
import { getImportPath } from "./formatting";
import { startRun } from "./start-run";
import { UploadPage } from "./UploadPage";

const MAX_FILE_NAME_LENGTH = 200;
const MISSING_FILE_MESSAGE = "Choose an .xlsx or CSV file.";

const FILE_ERROR_BY_CODE: Partial<Record<ErrorCode, string>> = {
  VALIDATION_FAILED: MISSING_FILE_MESSAGE,
  UNSUPPORTED_MEDIA_TYPE: MISSING_FILE_MESSAGE,
  PAYLOAD_TOO_LARGE: FILE_SIZE_MESSAGE,
};

const limitUploadSize = limitFormSize(MAX_FILE_BYTES);

function receiveUpload(context: AdminContext, kind: ImportKind): Promise<ImportRun> {
  return runWithMultipartForm(context.req.raw, "file", async ({ filePath, fileName }) => {
    if (!filePath || !fileName) throw new ApiError("VALIDATION_FAILED", "The form has no file");
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) {
      throw new ApiError(
        "PAYLOAD_TOO_LARGE",
        `file size ${size} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`,
      );
    }
    return storeUpload(context.get("services").systemDatabase, kind, {
      fileName: fileName.replace(/\p{Cc}/gu, " ").slice(-MAX_FILE_NAME_LENGTH),
      filePath,
    });
  });
}

export function createUploadRoutes(kind: ImportKind): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();
  const renderUploadPage = (context: AdminContext): Promise<Response> =>
    renderPage(context, <UploadPage kind={kind} />);

  /** Shows an upload error of `handler` beside the file field. */
  function catchFileError(
    handler: MiddlewareHandler<AdminEnvironment>,
  ): MiddlewareHandler<AdminEnvironment> {
    return async (context, next) => {
      try {
        return await handler(context, next);
      } catch (error) {
        const message = error instanceof ApiError && FILE_ERROR_BY_CODE[error.code];
        if (!message) throw error;
        context.set("rejectedForm", { values: {}, errors: { file: message } });
        context.status(HTTP_STATUS_BY_ERROR_CODE[error.code]);
        return renderUploadPage(context);
      }
    };
  }

  routes.get("/", renderUploadPage);

  routes.post(
    "/",
    catchFileError(limitUploadSize),
    catchFileError(async (context) => {
      const run = await receiveUpload(context, kind);
      startRun(context.var, run);
      return context.redirect(getImportPath(run), 303);
    }),
  );

  routes.get("/template", async () => {
    // A template has no rows, so it needs no worker. Nothing else here loads the workbook library.
    const { writeTemplate } = await import("../../import/template");
    return createWorkbookResponse(await writeTemplate(kind), `${kind}-template`);
  });

  return routes;
}
