import { open } from "node:fs/promises";
import { ReadableStream } from "node:stream/web";
import { getPeriodEndDate, getPeriodStartDate } from "@awning/contract";
import { Hono } from "hono";
import {
  EXPORT_LABELS,
  exportRequestSchema,
  hasDateRange,
  type ExportRequest,
} from "../../export/request";
import { runWithTemporaryFile } from "../../file-storage/temporary-files";
import type { AdminContext, AdminEnvironment } from "../environment";
import { handleForm, limitFormSize } from "../requests";
import { renderPage } from "../responses";
import { createWorkbookResponse, runRequestTask } from "../workbooks/responses";
import { ExportPage } from "./ExportPage";

function getCompanyDate(context: AdminContext): string {
  const timeZone = context.get("services").settings.companyTimeZone;
  // The Swedish date format is ISO 8601.
  return new Date().toLocaleDateString("sv", { timeZone });
}

function renderExportPage(context: AdminContext): Promise<Response> {
  const from = getPeriodStartDate("month", getCompanyDate(context), -1);
  return renderPage(context, <ExportPage from={from} to={getPeriodEndDate("month", from)} />);
}

function buildFileName({ kind, from, to }: ExportRequest, currentDate: string): string {
  const dates = hasDateRange(kind) ? [from, "to", to ?? currentDate] : [currentDate];
  return [EXPORT_LABELS[kind].toLowerCase(), ...dates].filter(Boolean).join("-");
}

/** The stream reads a file that is already deleted, and closes it at its end or when it is cancelled. */
function streamExport(context: AdminContext, request: ExportRequest): Promise<ReadableStream> {
  return runWithTemporaryFile(async (filePath) => {
    await runRequestTask(context, "exportWorkbook", { ...request, filePath });
    return ReadableStream.from((await open(filePath)).createReadStream());
  });
}

export const exportRoutes = new Hono<AdminEnvironment>();

exportRoutes.get("/", renderExportPage);

exportRoutes.post("/", limitFormSize(), (context) =>
  handleForm(context, {
    schema: exportRequestSchema,
    renderForm: renderExportPage,
    submitInput: async (request) =>
      createWorkbookResponse(
        await streamExport(context, request),
        buildFileName(request, getCompanyDate(context)),
      ),
  }),
);
