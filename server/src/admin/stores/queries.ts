import { storeStatusSchema, type StoreDetail, type StoreSummary } from "@awning/contract";
import { sql } from "kysely";
import type * as z from "zod";
import { buildSearchCondition, queryBuilder } from "../../database/expressions";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import { createNotFoundError } from "../../api-error";
import { STORE_DETAIL_QUERY, STORE_SUMMARY_QUERY } from "../../stores/selections";
import { listQuerySchema, readNumberedPage, type NumberedPage } from "../paging";

export const storeFilterSchema = listQuerySchema.extend({
  status: storeStatusSchema.optional().catch(undefined),
});
export type StoreFilter = z.infer<typeof storeFilterSchema>;

/** Scans the table: a company-wide text index would slow every write for this rare query. */
export function searchStores(
  database: Database,
  { q, status, page }: StoreFilter,
): Promise<NumberedPage<StoreSummary>> {
  const order = sql`updated_at desc, id`;
  let idQuery = queryBuilder.selectFrom("stores").select("id").orderBy(order);
  if (q) idQuery = idQuery.where(buildSearchCondition(q));
  if (status) idQuery = idQuery.where("status", "=", status);
  return readNumberedPage(page, async (offset, limit) => {
    // Selecting the ids first formats the columns of one page, not of every match.
    const query = STORE_SUMMARY_QUERY.where("id", "in", idQuery.offset(offset).limit(limit));
    return (await database.executeQuery(query.orderBy(order))).rows;
  });
}

export async function getStore(database: Database, storeId: string): Promise<StoreDetail> {
  const store = await findRow(database, STORE_DETAIL_QUERY.where("id", "=", storeId));
  if (!store) throw createNotFoundError(`storeId ${storeId}`);
  return store;
}
