import { randomUUID } from "node:crypto";
import { sql, type Updateable } from "kysely";
import { createNotFoundError } from "../api-error";
import { CURRENT_TIME, formatTimestamp, queryBuilder } from "../database/expressions";
import type { ImportKind, ImportStatus } from "../database/schema/imports";
import type { Database, Tables } from "../database/tables";
import { findRow } from "../database/transaction";
import { IMPORTED_USER_QUERY } from "./imported-users";
import type { LayoutSelection } from "./layout";
import type { ImportReport } from "./report";
import type { ImportProgress } from "./table-import";

export const RESULT_RETENTION_DAYS = 30;
const UPLOAD_RETENTION_DAYS = 1;
const HEARTBEAT_TIMEOUT_SECONDS = 15;

export interface ImportRun {
  id: string;
  runId: string;
}

export interface ImportSummary extends ImportRun {
  kind: ImportKind;
  status: ImportStatus;
  fileName: string;
  createdAt: string;
  hasPendingPasswords: boolean;
}

export interface ImportRecord extends ImportSummary {
  selection: LayoutSelection;
  progress: ImportProgress | null;
  report: ImportReport | null;
  /** Null for a failed run whose server process stopped. */
  errorMessage: string | null;
}

const STATUS = sql<ImportStatus>`case when status in ('checking', 'importing')
  and updated_at < now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS}) then 'failed' else status end`;

const HAS_PENDING_PASSWORDS = sql<boolean>`exists ${IMPORTED_USER_QUERY.select("user_id").where(
  sql<boolean>`import_id = imports.id and not is_password_issued`,
)}`;

const SUMMARY_QUERY = queryBuilder
  .selectFrom("imports")
  .select(["id", "run_id as runId", "kind", STATUS.as("status"), "file_name as fileName"])
  .select([
    formatTimestamp("created_at").as("createdAt"),
    HAS_PENDING_PASSWORDS.as("hasPendingPasswords"),
  ]);

/** Imports whose passwords were not downloaded come first. */
export async function listImports(
  database: Database,
  offset: number,
  limit: number,
): Promise<ImportSummary[]> {
  const query = SUMMARY_QUERY.orderBy("hasPendingPasswords", "desc").orderBy("created_at", "desc");
  return (await database.executeQuery(query.offset(offset).limit(limit))).rows;
}

export async function getImport(database: Database, importId: string): Promise<ImportRecord> {
  const query = SUMMARY_QUERY.select([
    "selection",
    "progress",
    "report",
    "error_message as errorMessage",
  ])
    .where("id", "=", importId)
    .$castTo<ImportRecord>();
  const record = await findRow(database, query);
  if (!record) throw createNotFoundError(`importId ${importId}`);
  return record;
}

export async function getInvalidRowsWorkbook(
  database: Database,
  importId: string,
): Promise<Buffer> {
  const record = await database
    .selectFrom("imports")
    .select("invalid_rows_workbook as workbook")
    .where("id", "=", importId)
    .executeTakeFirst();
  if (!record?.workbook) throw createNotFoundError(`The invalid rows of importId ${importId}`);
  return record.workbook;
}

/** Returns false if the run was replaced or discarded, or its import has committed. */
export async function updateRun(
  database: Database,
  { id, runId }: ImportRun,
  columns: Updateable<Tables["imports"]>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("imports")
    .set({ ...columns, updated_at: CURRENT_TIME })
    .where((builder) => builder.and({ id, run_id: runId }))
    .where("status", "<>", "imported")
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Returns the run that replaces `previousRun`, or null if another request has replaced it. */
export async function replaceRun(
  database: Database,
  previousRun: ImportRun,
  status: "checking" | "importing",
  selection: LayoutSelection,
): Promise<ImportRun | null> {
  const runId = randomUUID();
  const isReplaced = await updateRun(database, previousRun, {
    run_id: runId,
    status,
    selection: JSON.stringify(selection),
    progress: null,
    report: null,
    error_message: null,
    invalid_rows_workbook: null,
  });
  return isReplaced ? { id: previousRun.id, runId } : null;
}

/** Also cancels a run. Returns false if there is no such import, or it has committed. */
export async function discardImport(database: Database, importId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom("imports")
    .where("id", "=", importId)
    .where("status", "<>", "imported")
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

export async function deleteExpiredImports(database: Database): Promise<void> {
  await database
    .deleteFrom("imports")
    .where(
      sql<boolean>`updated_at < now() - make_interval(days => case status when 'imported'
        then ${sql.lit(RESULT_RETENTION_DAYS)} else ${sql.lit(UPLOAD_RETENTION_DAYS)} end)`,
    )
    .where(sql<boolean>`not ${HAS_PENDING_PASSWORDS}`)
    .execute();
}
