import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useFormLockCode } from "../../hooks/drafts/useFailureCode";
import { useStoreDetail } from "../../hooks/store-detail/useStoreDetail";
import { useUnfinishedFormStore } from "../../hooks/store-form/useUnfinishedFormStore";
import { useProfile } from "../../hooks/useProfile";
import { getLockMessage } from "../drafts/failure-messages";
import { MissingStoreState } from "../store-detail/MissingStoreState";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { StoreFormView } from "./StoreFormView";

/**
 * Opens a store that the user may edit or has unfinished input for. Once open, the form stays
 * whatever happens to the store.
 */
export function EditStoreForm({ storeId }: { storeId: string }): ReactElement {
  const { store, ...query } = useStoreDetail(storeId);
  const isOwner = useProfile().id === store?.ownerId;
  const lockCode = useFormLockCode(storeId);
  const unfinishedFormStore = useUnfinishedFormStore(storeId);
  const [formStore, setFormStore] = useState(unfinishedFormStore);
  if (store && store !== formStore && (formStore || (isOwner && !lockCode))) setFormStore(store);

  if (formStore)
    return <StoreFormView key={storeId} storeId={storeId} store={formStore} lockCode={lockCode} />;
  return (
    <ScrollScreen header={<ScreenHeader title="Edit store" />}>
      {store ? (
        <EmptyState
          icon="lock"
          variant="neutral"
          title="This store can't be edited"
          message={
            isOwner && lockCode
              ? getLockMessage(lockCode)
              : `Only ${store.ownerName} can edit this store.`
          }
          action={{ label: "View store", onPress: () => router.dismissTo(`/stores/${storeId}`) }}
        />
      ) : (
        <MissingStoreState {...query} />
      )}
    </ScrollScreen>
  );
}
