import type { StoreSummary } from "@awning/contract";
import { useDeferredValue, useMemo } from "react";
import { countStores, type StoreFilter, type StoreFilterCounts } from "../../lib/stores/filter";
import { useNow } from "../useNow";

/** Counts `stores` in a deferred render, so that a keystroke's rows are painted first. */
export function useStoreCounts(
  stores: readonly StoreSummary[] | undefined,
  filter: StoreFilter,
): StoreFilterCounts | undefined {
  const deferredStores = useDeferredValue(stores);
  const nowMs = useNow();
  return useMemo(
    () => deferredStores && countStores(deferredStores, filter, nowMs),
    [deferredStores, filter, nowMs],
  );
}
