import type { DuplicateCheck, MatchedField, StoreDetail } from "@awning/contract";
import { sql } from "kysely";
import { createNotFoundError } from "../../api-error";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import type { LockedStore } from "../../stores/locking";
import { STORE_DETAIL_QUERY, STORE_ROW_QUERY } from "../../stores/selections";

export type StoreRow = LockedStore;

export type StoreDuplicate = StoreRow & DuplicateCheck;

interface DuplicateRow {
  duplicate_id: string;
  matched_fields: MatchedField[];
  ordinality: string;
}

export async function getStore(database: Database, storeId: string): Promise<StoreDetail> {
  const store = await findRow(database, STORE_DETAIL_QUERY.where("id", "=", storeId));
  if (!store) throw createNotFoundError(`storeId ${storeId}`);
  return store;
}

export async function countOwnedStores(database: Database, ownerId: string): Promise<number> {
  const { storeCount } = await database
    .selectFrom("stores")
    .select(sql<number>`count(*)::integer`.as("storeCount"))
    .where("owner_id", "=", ownerId)
    .executeTakeFirstOrThrow();
  return storeCount;
}

export async function getPhotoFileId(
  database: Database,
  { id: storeId, photoId }: { id: string; photoId: string },
  isThumbnail: boolean,
): Promise<string> {
  const { fileId } = await database
    .selectFrom("photos")
    .select(isThumbnail ? "thumbnail_file_id as fileId" : "file_id as fileId")
    .where((builder) => builder.and({ id: photoId, store_id: storeId }))
    .executeTakeFirstOrThrow(() => createNotFoundError(`photoId ${photoId}`));
  return fileId;
}

/** The 10 strongest matches, first. It identifies the stores, so only the console may show it. */
export async function listStoreDuplicates(
  database: Database,
  storeId: string,
): Promise<StoreDuplicate[]> {
  const duplicates = sql<DuplicateRow>`(
    select * from list_store_duplicates(${storeId}) with ordinality
  )`;
  const query = STORE_ROW_QUERY.innerJoin(duplicates.as("duplicates"), "duplicate_id", "id")
    .select("matched_fields as matchedFields")
    .orderBy("ordinality");
  return (await database.executeQuery(query)).rows;
}
