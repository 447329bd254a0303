import { getModificationError } from "@awning/contract";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { getErrorCodeMessage } from "../../api/error-messages";
import { useProfile } from "../../hooks/useProfile";
import { useStoreDetail } from "../../hooks/store-detail/useStoreDetail";
import type { StoreView } from "../../sync/drafts/store-view";
import { MissingStoreState } from "../store-detail/MissingStoreState";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { StoreFormView } from "./StoreFormView";

function getLockReason(store: StoreView | null, userId: string): string | null {
  if (!store) return "This store was transferred or deleted.";
  if (store.ownerId !== userId) return `Only ${store.ownerName} can edit this store.`;
  const errorCode = getModificationError(store);
  if (errorCode === "APPLICATION_PENDING")
    return "This store is waiting for approval. Withdraw the application to edit it.";
  return errorCode && getErrorCodeMessage(errorCode);
}

/** Opens only a store that the user may edit. Once open, the form stays whatever happens to the store. */
export function EditStoreForm({ storeId }: { storeId: string }): ReactElement {
  const { store, ...query } = useStoreDetail(storeId);
  const lockReason = getLockReason(query.isUnavailable ? null : store, useProfile().id);
  const [editableStore, setEditableStore] = useState(lockReason ? null : store);
  if (!lockReason && store !== editableStore) setEditableStore(store);

  if (editableStore)
    return (
      <StoreFormView
        key={storeId}
        storeId={storeId}
        store={editableStore}
        lockReason={lockReason}
      />
    );
  return (
    <ScrollScreen header={<ScreenHeader title="Edit store" />}>
      {store && lockReason ? (
        <EmptyState
          icon="lock"
          variant="neutral"
          title="This store can't be edited"
          message={lockReason}
          action={{ label: "View store", onPress: () => router.dismissTo(`/stores/${storeId}`) }}
        />
      ) : (
        <MissingStoreState {...query} />
      )}
    </ScrollScreen>
  );
}
