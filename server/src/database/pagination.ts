import { idSchema, timestampSchema, type Page, type PageQuery } from "@awning/contract";
import { sql, type SelectQueryBuilder } from "kysely";
import * as z from "zod";
import { createValidationError } from "../api-error";
import { buildJsonArray, buildJsonObject, encodeJson, parseJson, type JsonText } from "./json-text";
import type { Session } from "./session";
import type { Tables } from "./tables";

/** A keyset order: by `timestamp.column` if given, then by `id`. */
export interface PageOrder<Item> {
  direction: "asc" | "desc";
  timestamp?: { column: string; getValue: (item: Item) => string | null };
  /** The items of each page are in the opposite order to the pages. */
  isPageReversed?: boolean;
}

const ID_CURSOR_SCHEMA = z.tuple([idSchema]);
// PostgreSQL has no year 0 and limits the length of a timestamp literal.
const TIMESTAMP_CURSOR_SCHEMA = z.tuple([timestampSchema.length(24).regex(/^(?!0000)/), idSchema]);

function decodeCursor(cursor: string, hasTimestamp: boolean): string[] {
  const schema = hasTimestamp ? TIMESTAMP_CURSOR_SCHEMA : ID_CURSOR_SCHEMA;
  const { data: keys } = schema.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
  if (!keys) throw createValidationError({ cursor: "Expected a nextCursor value of this list" });
  return keys;
}

function encodeCursor<Item extends { id: string }>(item: Item, order: PageOrder<Item>): string {
  const keys = order.timestamp ? [order.timestamp.getValue(item), item.id] : [item.id];
  return Buffer.from(keys.join(" ")).toString("base64url");
}

/** Orders `query` and limits it to a page plus one row, which shows whether a next page exists. */
export function paginateQuery<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: PageOrder<never>,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Tables, Table, Row> {
  const { direction, timestamp } = order;
  const columns = (timestamp ? [timestamp.column, "id"] : ["id"]).map((name) => sql.ref(name));
  let pageQuery = columns.reduce((builder, column) => builder.orderBy(column, direction), query);
  if (cursor) {
    const keys = decodeCursor(cursor, timestamp !== undefined);
    const operator = direction === "asc" ? ">" : "<";
    pageQuery = pageQuery.where(sql`(${sql.join(columns)})`, operator, sql`(${sql.join(keys)})`);
  }
  return pageQuery.limit(limit + 1);
}

export async function readPage<Table extends keyof Tables, Item extends { id: string }>(
  session: Session,
  query: SelectQueryBuilder<Tables, Table, Item>,
  order: PageOrder<NoInfer<Item>>,
  pageQuery: PageQuery,
): Promise<JsonText<Page<Item>>> {
  const { limit } = pageQuery;
  const rows = await session.readJsonRows<Item>(paginateQuery(query, order, pageQuery));
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return buildJsonObject<Page<Item>>({
    items: buildJsonArray(order.isPageReversed ? items.toReversed() : items),
    nextCursor: encodeJson(lastItem ? encodeCursor(parseJson(lastItem), order) : null),
  });
}
