import { useState } from "react";
import { createLocalStore, type StoreView } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { useProfile } from "../useProfile";

/** Returns the store as its unfinished form last showed it, if there is such a form at mount. */
export function useUnfinishedFormStore(storeId: string): StoreView | undefined {
  const { localDrafts } = useUserRuntime();
  const profile = useProfile();
  const [store] = useState(() => {
    const draft = localDrafts.state.getState().get(storeId);
    return draft && createLocalStore(draft, draft.baseFields, profile);
  });
  return store;
}
