import { buildSearchText, buildStoreSearchText, SEARCH_TEXT_VERSION } from "@awning/contract";
import type pg from "pg";
import type { Logger } from "pino";

const BATCH_SIZE = 2_000;

/** `sourceExpression` is SQL that gives the argument of `buildText` for a row of `tableName`. */
async function rebuildTable(
  client: pg.ClientBase,
  tableName: "stores" | "articles",
  sourceExpression: string,
  buildText: (source: never) => string,
): Promise<void> {
  await client.query(
    `DECLARE source_rows CURSOR FOR SELECT id, ${sourceExpression} AS source FROM ${tableName}`,
  );
  for (;;) {
    const { rows } = await client.query<{ id: string; source: never }>(
      `FETCH ${BATCH_SIZE} FROM source_rows`,
    );
    if (rows.length === 0) break;
    await client.query(
      `UPDATE ${tableName} SET search_text = batch.text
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
    await rebuildTable(client, "stores", "get_store_fields(stores)", buildStoreSearchText);
    await rebuildTable(client, "articles", "ARRAY[title]", buildSearchText);
  }
  await client.query("COMMIT");
}
