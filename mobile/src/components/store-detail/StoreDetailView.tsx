import {
  canManageTeam,
  canOwnStores,
  getArchiveError,
  getChangesSinceApproval,
  getLatestApplicationStatus,
  getModificationError,
} from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useLocalDraft } from "../../hooks/drafts/useLocalDrafts";
import { useNameVisibility } from "../../hooks/store-detail/useNameVisibility";
import type { StoreDetailResult } from "../../hooks/store-detail/useStoreDetail";
import { useSubmissionListener } from "../../hooks/store-detail/useSubmissionListener";
import { useVisibleRowCount } from "../../hooks/store-detail/useVisibleRowCount";
import { useFieldScroll } from "../../hooks/ui/useFieldScroll";
import { useIsPastFirstFrame } from "../../hooks/ui/useIsPastFirstFrame";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useProfile } from "../../hooks/useProfile";
import { type FlagTarget, listStoreFlagItems } from "../../lib/stores/flags";
import { openStoreForm } from "../../lib/stores/navigation";
import type { StoreView } from "../../sync/drafts/store-view";
import { StoreChips } from "../store-list/StoreChips";
import { FlagChecklist } from "../submission/FlagChecklist";
import { DataAgeNote } from "../ui/DataAgeNote";
import { DetailRow } from "../ui/DetailRow";
import { IconButton } from "../ui/IconButton";
import { InlineNotice } from "../ui/InlineNotice";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { TextButton } from "../ui/TextButton";
import { ArchivePrompt } from "./ArchivePrompt";
import { DiffSection } from "./DiffSection";
import { NoteSection } from "./NoteSection";
import { StatusSummary } from "./StatusSummary";
import { getDisabledReason, listBarActions } from "./store-action-state";
import { StoreActionBar } from "./StoreActionBar";
import { StoreFieldRows } from "./StoreFieldRows";
import { StoreIdentity } from "./StoreIdentity";
import { StorePhotos } from "./StorePhotos";
import { TimelineSection } from "./TimelineSection";
import { UndoChangesSheet } from "./UndoChangesSheet";
import { UploadFailureNotices } from "./UploadFailureNotices";

type StoreDetailViewProps = StoreDetailResult & { store: StoreView; onAddNote: () => void };

/** The first frame has only what shows without scrolling. */
export function StoreDetailView({
  store,
  isUnavailable,
  syncedAt,
  isFetching,
  error,
  refetch,
  onAddNote,
}: StoreDetailViewProps): ReactElement {
  const isOnline = useIsOnline();
  const profile = useProfile();
  const isOwner = profile.id === store.ownerId && canOwnStores(profile) && !isUnavailable;
  const isLeader = canManageTeam(profile) && profile.teamId === store.teamId && !isUnavailable;
  const canEdit = isOwner && getModificationError(store) === null;
  const canArchive =
    canEdit && !store.isArchived && !store.hasQueuedDraft && getArchiveError(store) === null;
  const actions = isOwner ? listBarActions(store) : [];
  const needsFixing = actions.includes("editAndResubmit");
  const hasUnfinishedEdit = useLocalDraft(store.id) !== undefined && canEdit;
  const { isNameHidden, handleScroll } = useNameVisibility();
  const { setScrollView, setContentView, setFieldView, scrollToField } =
    useFieldScroll<FlagTarget>();
  useSubmissionListener(store, () => {
    if (isOwner) scrollToField("name");
  });
  const isPastFirstFrame = useIsPastFirstFrame();
  const visibleRowCount = useVisibleRowCount(store, actions.length > 0);
  // The confirmation applies to one `updatedAt`, so a later change of the store closes it.
  const [undoUpdatedAt, setUndoUpdatedAt] = useState<string | null>(null);

  const flagProps = { flagItems: listStoreFlagItems(store), setFieldView };
  const changesSinceApproval = store.hasUnapprovedChanges && getChangesSinceApproval(store);
  const hasRefreshFailed = error !== null && isOnline && !isFetching;
  const archivePrompt = canArchive && <ArchivePrompt storeId={store.id} />;
  const openForm = (): void => openStoreForm(store.id, false);
  const undoAction = {
    label: "Undo changes",
    isDisabled: getDisabledReason(store, isOnline) !== null,
    onPress: () => setUndoUpdatedAt(store.updatedAt),
  };

  const header = (
    <ScreenHeader
      repeatedTitle={isNameHidden ? store.name : undefined}
      actions={canEdit && <IconButton icon="edit-2" label="Edit store" onPress={openForm} />}
    />
  );
  const footer = actions.length > 0 && (
    <StoreActionBar
      key={`${store.status}/${getLatestApplicationStatus(store)}`}
      {...{ store, actions, hasUnfinishedEdit, undoAction }}
      onEdit={openForm}
    />
  );

  return (
    <ScrollScreen
      {...{ header, footer }}
      scrollRef={setScrollView}
      contentRef={setContentView}
      onRefresh={refetch}
      onScroll={handleScroll}
    >
      <StoreIdentity
        ref={(view) => setFieldView("name", view)}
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
      {!store.isStatusUnknown && (
        <StatusSummary
          store={store}
          checklist={<FlagChecklist items={flagProps.flagItems} onSelect={scrollToField} />}
        />
      )}
      {needsFixing && archivePrompt}
      {hasUnfinishedEdit && (
        <InlineNotice icon="edit-2" message="You have an unfinished edit on this phone.">
          <TextButton label="Continue editing" onPress={openForm} />
        </InlineNotice>
      )}
      {changesSinceApproval && (
        <DiffSection
          title="Changed since approval"
          diff={changesSinceApproval}
          action={needsFixing ? undoAction : undefined}
        />
      )}
      {store.photoCount > 0 && <StorePhotos {...flagProps} store={store} isFetching={isFetching} />}
      <StoreFieldRows
        {...flagProps}
        fields={store}
        maxRowCount={isPastFirstFrame ? undefined : visibleRowCount}
      >
        {!isUnavailable && <DetailRow icon="briefcase" label="Owner" value={store.ownerName} />}
      </StoreFieldRows>
      {isPastFirstFrame && (
        <>
          <NoteSection store={store} onAddNote={isOwner || isLeader ? onAddNote : undefined} />
          {!store.isStatusUnknown && <TimelineSection store={store} isFetching={isFetching} />}
          {!needsFixing && archivePrompt}
        </>
      )}
      {undoUpdatedAt === store.updatedAt && (
        <UndoChangesSheet store={store} onClose={() => setUndoUpdatedAt(null)} />
      )}
    </ScrollScreen>
  );
}
