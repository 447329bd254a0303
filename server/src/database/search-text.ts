import { buildSearchText, buildStoreSearchText, SEARCH_TEXT_VERSION } from "@awning/contract";
import type pg from "pg";
import type { Logger } from "pino";

const BATCH_SIZE = 2_000;

interface SearchTextColumn {
  tableName: string;
  columnName?: string;
  /** SQL that selects the rows that have the text. */
  condition?: string;
  /** SQL that gives the argument of `buildText` for a row. */
  sourceExpression: string;
  buildText: (source: never) => string;
}

const SEARCH_TEXT_COLUMNS: SearchTextColumn[] = [
  {
    tableName: "stores",
    sourceExpression: "get_store_fields(stores)",
    buildText: buildStoreSearchText,
  },
  {
    tableName: "stores",
    columnName: "approved_search_text",
    condition: "has_unapproved_changes",
    sourceExpression: "approved_snapshot",
    buildText: buildStoreSearchText,
  },
  { tableName: "articles", sourceExpression: "ARRAY[title]", buildText: buildSearchText },
  {
    tableName: "audit_entries",
    sourceExpression: "ARRAY[actor_name, subject_name]",
    buildText: buildSearchText,
  },
];

async function rebuildColumn(client: pg.ClientBase, column: SearchTextColumn): Promise<void> {
  const { tableName, columnName = "search_text", condition = "true", buildText } = column;
  await client.query(
    `DECLARE source_rows CURSOR FOR
     SELECT id, ${column.sourceExpression} AS source FROM ${tableName} WHERE ${condition}`,
  );
  for (;;) {
    const { rows } = await client.query<{ id: string; source: never }>(
      `FETCH ${BATCH_SIZE} FROM source_rows`,
    );
    if (rows.length === 0) break;
    await client.query(
      `UPDATE ${tableName} SET ${columnName} = batch.text
       FROM unnest($1::uuid[], $2::text[]) batch (row_id, text) WHERE id = batch.row_id`,
      [rows.map(({ id }) => id), rows.map(({ source }) => buildText(source))],
    );
  }
  await client.query("CLOSE source_rows");
}

/**
 * Rebuilds stored search text of another SEARCH_TEXT_VERSION, which SQL cannot compute. After a
 * failure the caller must close `client`, which rolls the transaction back.
 */
export async function migrateSearchText(client: pg.ClientBase, logger: Logger): Promise<void> {
  await client.query("BEGIN");
  const { rowCount } = await client.query(
    "UPDATE search_text_version SET version = $1 WHERE version <> $1",
    [SEARCH_TEXT_VERSION],
  );
  if (rowCount) {
    logger.info({ version: SEARCH_TEXT_VERSION }, "Rebuilding search text");
    for (const column of SEARCH_TEXT_COLUMNS) await rebuildColumn(client, column);
  }
  await client.query("COMMIT");
}
