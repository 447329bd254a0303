import { recordAuditEntry } from "../audit/entries";
import type { AuditActor } from "../audit/transaction";
import type { ImportKind } from "../database/schema/imports";
import type { Database } from "../database/tables";
import type { DatabaseServices } from "../services";
import type { Sheet } from "../spreadsheets/cells";
import { readSheets } from "../spreadsheets/read-sheets";
import { runOrganizationTransaction } from "../users/organization-transaction";
import { COLUMNS_BY_KIND } from "./columns";
import { findLayout, isLayoutComplete, type LayoutSelection } from "./layout";
import { buildReport, type ImportReport } from "./report";
import { extractRows, type RowResult } from "./rows";
import { importStaff } from "./staff-import";
import { importStores } from "./store-import";
import type { ProgressListener, TableImporter } from "./table-import";

const IMPORTER_BY_KIND: Record<ImportKind, TableImporter> = {
  staff: importStaff,
  stores: importStores,
};

export interface ImportResult {
  kind: ImportKind;
  sheet: Sheet;
  report: ImportReport;
  rowResults: RowResult[];
  isCommitted: boolean;
}

export interface ImportRequest {
  importId: string;
  kind: ImportKind;
  fileName: string;
  content: Buffer;
  selection: LayoutSelection;
  isDryRun: boolean;
  /** If false, one invalid row keeps every row from being imported. */
  skipsInvalidRows: boolean;
  reportProgress?: ProgressListener;
  /** Writes the `imports` row of `importId` before the commit. If it throws, nothing is imported. */
  saveResult: (transaction: Database, result: ImportResult) => Promise<void>;
}

class RollbackSignal extends Error {
  constructor(readonly result: ImportResult) {
    super("The import is rolled back");
  }
}

/** Imports a file in one transaction. Both the console and the command call it. */
export async function importFile(
  services: DatabaseServices,
  auditActor: AuditActor,
  request: ImportRequest,
): Promise<ImportResult> {
  const { importId, kind, reportProgress = () => undefined } = request;
  const columns = COLUMNS_BY_KIND[kind];
  const { sheet, layout } = findLayout(
    await readSheets(request.content),
    columns,
    request.selection,
  );
  if (!isLayoutComplete(layout)) {
    const report = buildReport(layout, columns, { results: [], newNames: {} });
    return { kind, sheet, report, rowResults: [], isCommitted: false };
  }
  const rows = extractRows(sheet, layout);
  const canCommit = (results: RowResult[]): boolean =>
    !request.isDryRun && (request.skipsInvalidRows || results.every(({ errors }) => !errors));
  try {
    // Its lock serialises imports, and keeps each owner able to own stores until the commit.
    return await runOrganizationTransaction(services, auditActor, async (context) => {
      const tableImport = await IMPORTER_BY_KIND[kind](
        { ...context, importId, canCommit, reportProgress },
        rows,
      );
      const report = buildReport(layout, columns, tableImport);
      const { created, updated, unchanged, invalid } = report.counts;
      const isCommitted = canCommit(tableImport.results);
      const result = { kind, sheet, report, rowResults: tableImport.results, isCommitted };
      if (!isCommitted) throw new RollbackSignal(result);
      await tableImport.completeWrites();
      await recordAuditEntry(context, {
        action: "file.imported",
        subject: { name: `${kind} from ${request.fileName}` },
        newValues: {
          Created: String(created),
          Updated: String(updated),
          Unchanged: String(unchanged),
          Invalid: String(invalid),
        },
      });
      await request.saveResult(context.transaction, result);
      return result;
    });
  } catch (error) {
    if (error instanceof RollbackSignal) return error.result;
    throw error;
  }
}
