import type { StoreFields } from "@awning/contract";
import { useEffect } from "react";
import { cacheSearchEntries } from "../../lib/stores/search";

const BATCH_INTERVAL_MS = 25;
const BATCH_SIZE = 125;

/** Normalises the stores' text in short batches, so that the first keystroke does not have to. */
export function useSearchIndexing(stores: readonly StoreFields[]): void {
  useEffect(() => {
    const timer = setInterval(() => {
      if (cacheSearchEntries(stores, BATCH_SIZE) < BATCH_SIZE) clearInterval(timer);
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stores]);
}
