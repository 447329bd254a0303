import { HOUR_MS } from "@awning/contract";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { Services } from "../services";
import { FINGERPRINT_LENGTH } from "./file-storage";

/** A file is written before its row commits, so a recent file may be about to get one. */
export const ORPHAN_GRACE_PERIOD_MS = 24 * HOUR_MS;
const BATCH_SIZE = 1000;

export const FILE_ID_COLUMNS = [
  { table: "articles", column: "file_id" },
  { table: "photos", column: "file_id" },
  { table: "photos", column: "thumbnail_file_id" },
  { table: "users", column: "avatar_file_id" },
];

// A stored id would be copied by a dump. This value differs in another cluster, in another
// database, and after the tables are recreated, so it also differs in a restored backup.
const DATABASE_FINGERPRINT = sql<string>`(
  select left(encode(sha256(convert_to(
    concat_ws(':', system_identifier, pg_database.oid, 'photos'::regclass::oid), 'UTF8'
  )), 'hex'), ${FINGERPRINT_LENGTH})
  from pg_control_system(), pg_database where datname = current_database()
)`;

export async function readDatabaseFingerprint(database: Database): Promise<string> {
  const { fingerprint } = await database
    .selectNoFrom(DATABASE_FINGERPRINT.as("fingerprint"))
    .executeTakeFirstOrThrow();
  return fingerprint;
}

/** Returns those of `fileIds` that were written for this database and that no row refers to. */
async function selectOrphanedFileIds(database: Database, fileIds: string[]): Promise<string[]> {
  const conditions = FILE_ID_COLUMNS.map(
    ({ table, column }) =>
      sql`not exists (select from ${sql.table(table)} where ${sql.ref(column)} = files.id)`,
  );
  const { rows } = await sql<{ id: string }>`
    select files.id from unnest(${fileIds}::uuid[]) files (id)
    where right(files.id::text, ${FINGERPRINT_LENGTH}) = ${DATABASE_FINGERPRINT}
      and ${sql.join(conditions, sql` and `)}`.execute(database);
  return rows.map((row) => row.id);
}

/** Deletes the files that an interrupted upload or deletion left without a row. */
export async function deleteOrphanedFiles(
  { systemDatabase, fileStorage, logger }: Services,
  signal?: AbortSignal,
): Promise<void> {
  const cutoffTimeMs = Date.now() - ORPHAN_GRACE_PERIOD_MS;
  for await (const fileIds of fileStorage.listFileIds(BATCH_SIZE)) {
    if (signal?.aborted) return;
    for (const fileId of await selectOrphanedFileIds(systemDatabase, fileIds)) {
      const modificationTimeMs = await fileStorage.getModificationTimeMs(fileId);
      if (modificationTimeMs === null || modificationTimeMs > cutoffTimeMs) continue;
      await fileStorage.deleteFiles([fileId]);
      logger.info({ fileId }, "Orphaned file deleted");
    }
  }
}
