import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { filterStores, STORE_FILTER_PRESETS } from "../../lib/stores/filter";
import { sortStores } from "../../lib/stores/sort";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { ResubmissionRow } from "./ResubmissionRow";
import { StoreSection } from "./StoreSection";
import { UpdateRow } from "./UpdateRow";

const MAX_ROW_COUNT = 3;

/** The latest updates, then the latest other stores that need fixing. */
export function StoreSections({ stores }: { stores: StoreListItem[] }): ReactElement {
  const nowMs = useNow();
  const updatedStores = filterStores(stores, STORE_FILTER_PRESETS.updates, nowMs);
  const storesToFix = filterStores(stores, STORE_FILTER_PRESETS.needsFixing, nowMs);
  const latestUpdatedStores = sortStores(updatedStores, "lastChange").slice(0, MAX_ROW_COUNT);
  const latestStoresToFix = sortStores(storesToFix, "lastChange")
    .filter((store) => !latestUpdatedStores.includes(store))
    .slice(0, MAX_ROW_COUNT);
  return (
    <>
      <StoreSection group="updates" storeCount={updatedStores.length}>
        {latestUpdatedStores.map((store) => (
          <UpdateRow key={store.id} store={store} nowMs={nowMs} />
        ))}
      </StoreSection>
      <StoreSection group="needsFixing" storeCount={storesToFix.length}>
        {latestStoresToFix.map((store) => (
          <ResubmissionRow key={store.id} store={store} />
        ))}
      </StoreSection>
    </>
  );
}
