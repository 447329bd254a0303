import type { AuditActor } from "../audit/transaction";
import type { DatabaseServices } from "../services";
import { SpreadsheetError } from "../spreadsheets/limits";
import { importFile } from "./import-file";
import { updateRun, type ImportRun } from "./records";
import { buildResultColumns } from "./result-columns";
import type { ProgressListener } from "./table-import";

/** Previews or imports an uploaded file, as its status says, and stores the result. */
export async function executeRun(
  services: DatabaseServices,
  auditActor: AuditActor,
  run: ImportRun,
  reportProgress: ProgressListener,
): Promise<void> {
  const record = await services.systemDatabase
    .selectFrom("imports")
    .select(["kind", "status", "file_name as fileName", "selection", "content"])
    .where((builder) => builder.and({ id: run.id, run_id: run.runId }))
    .executeTakeFirst();
  if (!record?.content) return;
  const result = await importFile(services, auditActor, {
    ...record,
    importId: run.id,
    content: record.content,
    isDryRun: record.status !== "importing",
    skipsInvalidRows: true,
    reportProgress,
    saveResult: async (transaction, importResult) => {
      const columns = await buildResultColumns(importResult);
      if (!(await updateRun(transaction, run, { ...columns, status: "imported", content: null }))) {
        throw new SpreadsheetError("The import was cancelled.");
      }
    },
  });
  if (result.isCommitted) return;
  const columns = await buildResultColumns(result);
  await updateRun(services.systemDatabase, run, { ...columns, status: "previewed" });
}
