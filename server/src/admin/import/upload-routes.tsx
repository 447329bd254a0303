import { Hono } from "hono";
import * as z from "zod";
import { ApiError } from "../../api-error";
import type { ImportKind } from "../../database/schema/imports";
import { createImport } from "../../import/records";
import type { AdminContext, AdminEnvironment } from "../environment";
import { handleForm, limitFormSize } from "../requests";
import { renderPage } from "../responses";
import { createWorkbookResponse, runRequestTask } from "../workbooks/responses";
import { getImportPath } from "./formatting";
import { startRun } from "./start-run";
import { SPREADSHEET_RULE, UploadPage } from "./UploadPage";

const MAX_FILE_NAME_LENGTH = 200;
const MISSING_FILE_MESSAGE = "Choose an .xlsx or CSV file.";

const uploadFormSchema = z.object({
  file: z
    .instanceof(File, { error: MISSING_FILE_MESSAGE })
    .refine((file) => file.name !== "", MISSING_FILE_MESSAGE)
    .refine((file) => file.size <= SPREADSHEET_RULE.maxBytes, SPREADSHEET_RULE.sizeError),
});

const limitUploadSize = limitFormSize(SPREADSHEET_RULE.maxBytes);

export function createUploadRoutes(kind: ImportKind): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();
  const renderUploadPage = (context: AdminContext): Promise<Response> =>
    renderPage(context, <UploadPage kind={kind} />);

  routes.get("/", renderUploadPage);

  // The general error page for an oversized body does not name the limit.
  routes.post("/", async (context, next) => {
    try {
      return await limitUploadSize(context, next);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      context.set("rejectedForm", { values: {}, errors: { file: SPREADSHEET_RULE.sizeError } });
      context.status(413);
      return renderUploadPage(context);
    }
  });

  routes.post("/", (context) =>
    handleForm(context, {
      schema: uploadFormSchema,
      renderForm: renderUploadPage,
      submitInput: async ({ file }) => {
        const run = await createImport(context.get("services").systemDatabase, kind, {
          name: file.name.replace(/\p{Cc}/gu, " ").slice(-MAX_FILE_NAME_LENGTH),
          content: Buffer.from(await file.arrayBuffer()),
        });
        startRun(context.var, run);
        return context.redirect(getImportPath(run), 303);
      },
    }),
  );

  routes.get("/template", async (context) =>
    createWorkbookResponse(
      await runRequestTask(context, "writeTemplate", kind),
      `${kind}-template`,
    ),
  );

  return routes;
}
