import { storeStatusSchema, type StoreDetail, type StoreSummary } from "@awning/contract";
import type * as z from "zod";
import { buildSearchCondition } from "../../database/expressions";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import { createNotFoundError } from "../../http/api-error";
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
  let query = STORE_SUMMARY_QUERY.orderBy("updated_at", "desc").orderBy("id");
  if (q) query = query.where(buildSearchCondition("search_text", q));
  if (status) query = query.where("status", "=", status);
  return readNumberedPage(
    page,
    async (offset, limit) => (await database.executeQuery(query.offset(offset).limit(limit))).rows,
  );
}

export async function getStore(database: Database, storeId: string): Promise<StoreDetail> {
  const store = await findRow(database, STORE_DETAIL_QUERY.where("id", "=", storeId));
  if (!store) throw createNotFoundError(`storeId ${storeId}`);
  return store;
}
