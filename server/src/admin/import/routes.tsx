import { idSchema } from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import { IMPORT_KINDS } from "../../database/schema/imports";
import { COLUMNS_BY_KIND } from "../../import/columns";
import { countPasswords } from "../../import/imported-users";
import type { LayoutSelection } from "../../import/layout";
import {
  discardImport,
  getInvalidRowsWorkbook,
  listImports,
  replaceRun,
  type ImportRecord,
} from "../../import/records";
import type { AdminContext, AdminEnvironment } from "../environment";
import { listQuerySchema, readNumberedPage } from "../paging";
import { getIdParameter, limitFormSize, parseInput, readFormValues } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { createWorkbookResponse } from "../workbooks/responses";
import { getImportPath } from "./formatting";
import { ImportListPage } from "./ImportListPage";
import { ImportPage } from "./ImportPage";
import { passwordRoutes } from "./password-routes";
import { getRequestedImport } from "./queries";
import { startRun } from "./start-run";
import { createUploadRoutes } from "./upload-routes";

const REFRESH_INTERVAL_SECONDS = 1;

const runFormSchema = z.looseObject({ runId: idSchema });
const sheetFormSchema = z.object({ sheetName: z.string().regex(/^\P{Cc}{0,100}$/u) });
const columnIndexSchema = z
  .string()
  .regex(/^\d{0,5}$/)
  .transform((text) => (text === "" ? null : Number(text)));

/** Starts a new run, unless the form shows an earlier run than the current one. */
async function restartImport(
  context: AdminContext,
  status: "checking" | "importing",
  parseSelection?: (values: object, record: ImportRecord) => Promise<LayoutSelection>,
): Promise<Response> {
  const record = await getRequestedImport(context);
  const { runId, ...values } = await parseInput(runFormSchema, await readFormValues(context));
  const selection = (await parseSelection?.(values, record)) ?? record.selection;
  const { systemDatabase } = context.get("services");
  const run = await replaceRun(systemDatabase, { id: record.id, runId }, status, selection);
  if (!run) {
    const message = "That page was out of date. This is how the import stands now.";
    return redirectWithNotice(context, getImportPath(record), message);
  }
  startRun(context.var, run);
  return context.redirect(getImportPath(record), 303);
}

export const importRoutes = new Hono<AdminEnvironment>();

importRoutes.get("/", async (context) => {
  const query = await parseInput(listQuerySchema, context.req.query());
  const page = await readNumberedPage(query.page, (offset, limit) =>
    listImports(context.get("services").systemDatabase, offset, limit),
  );
  return renderPage(context, <ImportListPage page={page} />);
});

for (const kind of IMPORT_KINDS) importRoutes.route(`/${kind}`, createUploadRoutes(kind));

importRoutes.use(limitFormSize());

importRoutes.get("/:id", async (context) => {
  const record = await getRequestedImport(context);
  const query = await parseInput(listQuerySchema, context.req.query());
  const errorPage = await readNumberedPage(
    query.page,
    (offset, limit) => record.report?.errors.slice(offset, offset + limit) ?? [],
  );
  const passwordCounts = await countPasswords(context.get("services").systemDatabase, record.id);
  if (record.status === "checking" || record.status === "importing") {
    context.header("Refresh", String(REFRESH_INTERVAL_SECONDS));
  }
  return renderPage(
    context,
    <ImportPage record={record} errorPage={errorPage} passwordCounts={passwordCounts} />,
  );
});

importRoutes.post("/:id/check", (context) => restartImport(context, "checking"));

importRoutes.post("/:id/start", (context) => restartImport(context, "importing"));

importRoutes.post("/:id/sheet", (context) =>
  restartImport(context, "checking", async (values) => {
    const { sheetName } = await parseInput(sheetFormSchema, values);
    return { sheetName: sheetName || undefined };
  }),
);

importRoutes.post("/:id/columns", (context) =>
  restartImport(context, "checking", async (values, { kind, selection }) => {
    const schema = z.partialRecord(z.enum(Object.keys(COLUMNS_BY_KIND[kind])), columnIndexSchema);
    return { ...selection, columnIndexes: await parseInput(schema, values) };
  }),
);

importRoutes.post("/:id/discard", async (context) => {
  const record = await getRequestedImport(context);
  return (await discardImport(context.get("services").systemDatabase, record.id))
    ? redirectWithNotice(context, "/admin/import", "Cancelled. Nothing was imported.")
    : redirectWithNotice(context, getImportPath(record), "The import had already finished.");
});

importRoutes.get("/:id/invalid-rows", async (context) => {
  const { systemDatabase } = context.get("services");
  return createWorkbookResponse(
    await getInvalidRowsWorkbook(systemDatabase, getIdParameter(context)),
    "invalid-rows",
  );
});

importRoutes.route("/:id", passwordRoutes);
