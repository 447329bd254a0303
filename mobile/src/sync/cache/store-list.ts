import type { StoreSummary } from "@awning/contract";
import { replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod";

export const listMetadataSchema = z.object({
  /** When the list last matched the server's, by the phone's clock. */
  syncedAt: z.number(),
  /** When every store was last downloaded, by the phone's clock. */
  downloadedAt: z.number(),
  /** The greatest `updatedAt` in the last list response, by the server's clock. */
  maxUpdatedAt: z.number(),
});

/** The user's stores as the server holds them, in no particular order. */
export interface StoreList extends z.infer<typeof listMetadataSchema> {
  stores: StoreSummary[];
}

export function indexStores(stores: readonly StoreSummary[] = []): Map<string, StoreSummary> {
  return new Map(stores.map((store) => [store.id, store]));
}

export function isNewerStore(store: StoreSummary, other: StoreSummary): boolean {
  return Date.parse(store.updatedAt) > Date.parse(other.updatedAt);
}

/** Returns the later version, and `cached` itself if the two are equal. */
export function selectLatestStore<Store extends StoreSummary>(
  cached: Store | null | undefined,
  received: Store,
): Store {
  if (!cached || cached === received) return received;
  return isNewerStore(cached, received) ? cached : replaceEqualDeep(cached, received);
}

/**
 * `receivedStores` decides which stores are listed, except for the ids in `overrides`, which come
 * from later requests (null means removed). Each store keeps its latest version.
 */
export function mergeStores(
  cachedStores: readonly StoreSummary[] | undefined,
  receivedStores: readonly StoreSummary[],
  overrides: ReadonlyMap<string, { ownStore: StoreSummary | null }>,
): StoreSummary[] {
  const storeById = indexStores(receivedStores);
  for (const [storeId, { ownStore }] of overrides) {
    if (ownStore) storeById.set(storeId, selectLatestStore(storeById.get(storeId), ownStore));
    else storeById.delete(storeId);
  }
  const cachedStoreById = indexStores(cachedStores);
  return [...storeById.values()].map((store) =>
    selectLatestStore(cachedStoreById.get(store.id), store),
  );
}
