import {
  getChangesSinceApproval,
  getLatestApplicationStatus,
  getModificationError,
} from "@awning/contract";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLocalDraft } from "../../hooks/drafts/useLocalDrafts";
import { useProfile } from "../../hooks/useProfile";
import type { StoreDetailResult } from "../../hooks/store-detail/useStoreDetail";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreView } from "../../sync/drafts/store-view";
import { StoreChips } from "../store-list/StoreChips";
import { DataAgeNote } from "../ui/DataAgeNote";
import { DetailRow } from "../ui/DetailRow";
import { IconButton } from "../ui/IconButton";
import { InlineNotice } from "../ui/InlineNotice";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { TextButton } from "../ui/TextButton";
import { DiffSection } from "./DiffSection";
import { StatusSummary } from "./StatusSummary";
import { StoreActionBar } from "./StoreActionBar";
import { StoreFieldRows } from "./StoreFieldRows";
import { StoreIdentity } from "./StoreIdentity";
import { StorePhotos } from "./StorePhotos";
import { TimelineSection } from "./TimelineSection";
import { UploadFailureNotices } from "./UploadFailureNotices";
import { useNameVisibility } from "../../hooks/store-detail/useNameVisibility";

type StoreDetailViewProps = StoreDetailResult & { store: StoreView };

export function StoreDetailView({
  store,
  isUnavailable,
  syncedAt,
  isFetching,
  error,
  refetch,
}: StoreDetailViewProps): ReactElement {
  const isOnline = useIsOnline();
  const isOwner = useProfile().id === store.ownerId && !isUnavailable;
  const canEdit = isOwner && getModificationError(store) === null;
  const hasUnfinishedEdit = useLocalDraft(store.id) !== undefined && canEdit;
  const { isNameHidden, handleScroll } = useNameVisibility();
  const changesSinceApproval = findLatestApplication(store) && getChangesSinceApproval(store);
  const hasRefreshFailed = error !== null && isOnline && !isFetching;
  // The timeline is below the fold, so the first frame does not wait for it.
  const isTimelineShown = useDeferredValue(!store.isStatusUnknown, false);
  const openForm = (): void => router.navigate(`/stores/${store.id}/edit`);

  const header = (
    <ScreenHeader
      repeatedTitle={isNameHidden ? store.name : undefined}
      actions={canEdit && <IconButton icon="edit-2" label="Edit store" onPress={openForm} />}
    />
  );
  const footer = isOwner && (
    <StoreActionBar
      key={`${store.status}/${getLatestApplicationStatus(store)}`}
      store={store}
      hasUnfinishedEdit={hasUnfinishedEdit}
      onEdit={openForm}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer} onRefresh={refetch} onScroll={handleScroll}>
      <StoreIdentity
        storeId={store.id}
        name={store.name}
        coverPhotoPath={store.coverPhotoPath}
        subtitle={isOwner || isUnavailable ? undefined : `Owned by ${store.ownerName}`}
      >
        <StoreChips store={store} />
      </StoreIdentity>
      {syncedAt > 0 && (hasRefreshFailed || !isOnline) && (
        <DataAgeNote
          updatedAtMs={syncedAt}
          error={error}
          onRetry={hasRefreshFailed ? refetch : undefined}
        />
      )}
      <UploadFailureNotices store={store} />
      {!store.isStatusUnknown && <StatusSummary store={store} />}
      {hasUnfinishedEdit && (
        <InlineNotice icon="edit-2" message="You have an unfinished edit on this phone.">
          <TextButton label="Continue editing" onPress={openForm} />
        </InlineNotice>
      )}
      {changesSinceApproval && (
        <DiffSection title="Changed since approval" diff={changesSinceApproval} />
      )}
      <StorePhotos store={store} isFetching={isFetching} />
      <StoreFieldRows fields={store}>
        {!isUnavailable && <DetailRow icon="briefcase" label="Owner" value={store.ownerName} />}
      </StoreFieldRows>
      {isTimelineShown && <TimelineSection store={store} isFetching={isFetching} />}
    </ScrollScreen>
  );
}
