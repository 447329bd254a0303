import { sql } from "kysely";
import { recordAuditEntry } from "../audit/entries";
import { runAuditedTransaction, type AuditActor } from "../audit/transaction";
import type { DatabaseServices } from "../services";
import { exportApplications } from "./application-export";
import type { TableExporter } from "./export-table";
import { exportMetrics } from "./metric-export";
import { EXPORT_LABELS, hasDateRange, type ExportKind, type ExportRequest } from "./request";
import { exportStaff } from "./staff-export";
import { exportStores } from "./store-export";

const EXPORTER_BY_KIND: Record<ExportKind, TableExporter> = {
  staff: exportStaff,
  stores: exportStores,
  applications: exportApplications,
  metrics: exportMetrics,
};

/** Returns the row count. If `saveWorkbook` throws, no export is audited. */
export function exportWorkbook(
  services: DatabaseServices,
  auditActor: AuditActor,
  { kind, from, to }: ExportRequest,
  saveWorkbook: (workbook: Buffer) => Promise<void>,
): Promise<number> {
  return runAuditedTransaction(services, auditActor, async (context) => {
    const range = {
      from: sql<string>`${from ?? "-infinity"}::date`,
      to: sql<string>`${to ?? "infinity"}::date`,
    };
    const result = await EXPORTER_BY_KIND[kind](context.transaction, EXPORT_LABELS[kind], range);
    await recordAuditEntry(context, {
      action: "file.exported",
      subject: { name: EXPORT_LABELS[kind].toLowerCase() },
      newValues: {
        ...(hasDateRange(kind) && { "First day": from ?? null, "Last day": to ?? null }),
        Rows: String(result.rowCount),
      },
    });
    await saveWorkbook(result.workbook);
    return result.rowCount;
  });
}
