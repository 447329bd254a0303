import type { StoreSummary } from "@awning/contract";

export function indexStores(stores: readonly StoreSummary[] = []): Map<string, StoreSummary> {
  return new Map(stores.map((store) => [store.id, store]));
}
