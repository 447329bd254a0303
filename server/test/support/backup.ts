import { queryRows } from "./records";

const TABLE_QUERY = `select quote_ident(table_name) as name,
    string_agg(quote_ident(column_name), ',') as columns
  from information_schema.columns
  join pg_tables on (schemaname, tablename) = (table_schema, table_name)
  where table_schema = 'public' and is_generated = 'NEVER' group by 1 order by 1`;

function runStatements(database, statements: string[]) {
  return queryRows(database, `do $$ begin ${statements.join(";")}; end $$`);
}

/** Copies every table to the schema `backup`. */
export async function createBackup({ database }) {
  const tables = await queryRows(database, TABLE_QUERY);
  await runStatements(database, [
    "create schema if not exists backup",
    ...tables.flatMap(({ name }) => [
      `create table if not exists backup.${name} (like ${name})`,
      `delete from backup.${name}`,
      `insert into backup.${name} table ${name}`,
    ]),
  ]);
}

/**
 * Replaces every table's rows with those of `createBackup`, without running triggers. Only a
 * superuser can disable foreign keys, so one statement deletes all rows and one inserts them.
 */
export async function restoreBackup({ database }) {
  const tables = await queryRows(database, TABLE_QUERY);
  const combineStatements = ([mainStatement, ...others]) =>
    `with ${others.map((statement, index) => `step${index} as (${statement})`)} ${mainStatement}`;
  const buildInsert = ({ name, columns }) =>
    `insert into ${name} (${columns}) overriding system value select ${columns} from backup.${name}`;
  await runStatements(database, [
    "set constraints all immediate",
    ...tables.map(({ name }) => `alter table ${name} disable trigger user`),
    combineStatements(tables.map(({ name }) => `delete from ${name}`)),
    combineStatements(tables.map(buildInsert)),
    ...tables.map(({ name }) => `alter table ${name} enable trigger user`),
  ]);
}
