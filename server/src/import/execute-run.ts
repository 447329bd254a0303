import type { AuditActor } from "../audit/transaction";
import type { DatabaseServices } from "../services";
import { SpreadsheetError } from "../spreadsheets/limits";
import { importFile } from "./import-file";
import { updateRun, type ImportRun } from "./records";
import { buildResultColumns } from "./result-columns";
import type { ProgressListener } from "./table-import";
import { deleteUpload, readUpload } from "./uploads";

/** Previews or imports an uploaded file, as its status says, and stores the result. */
export async function executeRun(
  services: DatabaseServices,
  auditActor: AuditActor,
  run: ImportRun,
  reportProgress: ProgressListener,
): Promise<void> {
  const record = await services.systemDatabase
    .selectFrom("imports")
    .select(["kind", "status", "file_name as fileName", "selection"])
    .where((builder) => builder.and({ id: run.id, run_id: run.runId }))
    .executeTakeFirst();
  if (!record) return;
  const result = await importFile(services, auditActor, {
    ...record,
    importId: run.id,
    content: await readUpload(services.systemDatabase, run.id),
    isDryRun: record.status !== "importing",
    skipsInvalidRows: true,
    reportProgress,
    saveResult: async (transaction, importResult) => {
      const columns = await buildResultColumns(importResult);
      if (!(await updateRun(transaction, run, { ...columns, status: "imported" }))) {
        throw new SpreadsheetError("The import was cancelled.");
      }
      await deleteUpload(transaction, run.id);
    },
  });
  if (result.isCommitted) return;
  const columns = await buildResultColumns(result);
  await updateRun(services.systemDatabase, run, { ...columns, status: "previewed" });
}
