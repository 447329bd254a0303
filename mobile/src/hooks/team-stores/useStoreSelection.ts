import { MAX_TRANSFER_STORE_COUNT, type StoreSummary } from "@awning/contract";
import { useState } from "react";
import { fetchTransferableStores, type TeamStoreCriteria } from "../../api/team";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import { useApiClient } from "../useApiClient";

interface Selection {
  /** As they were when selected. */
  stores: StoreSummary[];
  /** True if "Select all" matched more stores than one transfer can move. */
  isTruncated?: boolean;
}

interface StoreSelection {
  /** Null outside selection mode. */
  selection: Selection | null;
  /** Enters selection mode with no store selected. */
  resetSelection: () => void;
  endSelection: () => void;
  toggleStore: (store: StoreSummary) => void;
  deselectStores: (storeIds: string[]) => void;
  /** Replaces the selection with the stores that match `criteria`, loaded or not. */
  selectAllStores: (criteria: TeamStoreCriteria) => Promise<void>;
}

/** The stores chosen for a transfer. A change of filter or search keeps the selection. */
export function useStoreSelection(): StoreSelection {
  const apiClient = useApiClient();
  const [selection, setSelection] = useState<Selection | null>(null);

  function deselectStores(storeIds: string[]): void {
    setSelection(
      (current) => current && { stores: current.stores.filter(({ id }) => !storeIds.includes(id)) },
    );
  }

  function toggleStore(store: StoreSummary): void {
    const stores = selection?.stores ?? [];
    playHaptic("selection");
    if (stores.some(({ id }) => id === store.id)) {
      deselectStores([store.id]);
    } else if (stores.length < MAX_TRANSFER_STORE_COUNT) {
      setSelection({ stores: [...stores, store] });
    } else {
      showToast(`You can transfer up to ${MAX_TRANSFER_STORE_COUNT} stores at a time.`, "warning");
    }
  }

  async function selectAllStores(criteria: TeamStoreCriteria): Promise<void> {
    const { items, nextCursor } = await fetchTransferableStores(apiClient, criteria);
    // The user may have left selection mode during the request.
    setSelection((current) => current && { stores: items, isTruncated: nextCursor !== null });
  }

  return {
    selection,
    resetSelection: () => setSelection({ stores: [] }),
    endSelection: () => setSelection(null),
    toggleStore,
    deselectStores,
    selectAllStores,
  };
}
