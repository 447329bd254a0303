import { sql } from "kysely";
import type { Database } from "../database/tables";
import { FINGERPRINT_LENGTH } from "./file-storage";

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

/** Returns the lowest file ids that rows refer to. Ids are random, so this is a uniform sample. */
export async function sampleFileIds(database: Database, sampleSize: number): Promise<string[]> {
  const queries = FILE_ID_COLUMNS.map(
    ({ table, column }) =>
      sql`(select ${sql.ref(column)} from ${sql.table(table)} order by 1 limit ${sampleSize})`,
  );
  const { rows } = await sql<{ id: string }>`
    select id from (${sql.join(queries, sql` union `)}) files (id)
    where id is not null order by id limit ${sampleSize}`.execute(database);
  return rows.map((row) => row.id);
}

/** Returns those of `fileIds` that were written for this database and that no row refers to. */
export async function selectOrphanedFileIds(
  database: Database,
  fileIds: string[],
): Promise<string[]> {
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
