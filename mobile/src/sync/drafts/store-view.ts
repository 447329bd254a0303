// Combines the server's stores with this phone's state.
import {
  areStoreFieldsEqual,
  getChangesSinceApproval,
  pickStoreFields,
  type StoreDetail,
  type StoreSummary,
  type User,
} from "@awning/contract";
import { replaceEqualDeep } from "@tanstack/react-query";
import { isAwaitingDeletion } from "./draft-deletion";
import { UNKNOWN_VERSION, type FieldValues, type QueuedDraft } from "./draft-schemas";
import { applyFieldChanges } from "./field-changes";
import { applyPhotoChanges } from "./photo-changes";
import type { StoreMarks } from "./store-marks";
import { getDraftSyncState, getUploadedSyncState, type StoreSyncState } from "./sync-state";

/** A store with its queued values applied. */
export interface StoreListItem extends StoreSummary {
  syncState?: StoreSyncState;
  /** True while saved fields or photos are not on the server. */
  hasQueuedDraft?: boolean;
  /** True for a queued edit of a store that is not loaded or no longer visible. */
  isStatusUnknown?: boolean;
}

export interface StoreView extends StoreListItem, StoreDetail {
  /** False if only the list item is known: `applications` and `timeline` are then empty. */
  isDetailLoaded: boolean;
  /** Photos that count in `photoCount` but are missing from `photoPaths`. */
  unloadedPhotoCount: number;
}

export interface LocalState {
  owner: Pick<User, "id" | "name" | "teamId">;
  draftByStoreId: ReadonlyMap<string, QueuedDraft>;
  uploadingStoreId: string | null;
  marks: StoreMarks;
  /** If false, a store without a summary may still be the user's. */
  isListLoaded: boolean;
}

const EMPTY_HISTORY = {
  applications: [],
  timeline: [],
  approvedSnapshot: null,
  edits: [],
  notes: [],
};

function getCoverPaths(store: StoreSummary): string[] {
  return store.coverPhotoPath ? [store.coverPhotoPath] : [];
}

/** Represents a store that is not on the server yet or, with `fields`, is not visible there. */
export function createLocalStore(
  { storeId, savedAt }: Pick<QueuedDraft, "storeId" | "savedAt">,
  fields: FieldValues | undefined,
  owner: LocalState["owner"],
): StoreView {
  return {
    ...applyFieldChanges(fields),
    id: storeId,
    ownerId: owner.id,
    ownerName: owner.name,
    teamId: owner.teamId,
    isStatusUnknown: fields !== undefined,
    status: "draft",
    statusReason: null,
    revision: UNKNOWN_VERSION,
    syncVersion: UNKNOWN_VERSION,
    photoCount: 0,
    coverPhotoPath: null,
    createdAt: savedAt,
    updatedAt: savedAt,
    latestApplication: null,
    hasApprovedSnapshot: false,
    hasUnapprovedChanges: false,
    isArchived: false,
    unseenUpdate: null,
    photoPaths: [],
    isDetailLoaded: true,
    unloadedPhotoCount: 0,
    ...EMPTY_HISTORY,
  };
}

function getOwnStore(
  store: StoreListItem,
  localState: LocalState,
): StoreSummary | null | undefined {
  if (store.isStatusUnknown) return localState.isListLoaded ? null : undefined;
  return store.ownerId === localState.owner.id ? store : null;
}

function applyDraft(
  store: StoreListItem,
  draft: QueuedDraft,
  localState: LocalState,
): StoreListItem {
  const { photoChanges, savedAt } = draft;
  const fields = applyFieldChanges(pickStoreFields(store), draft.fieldChanges);
  const hasChanges = photoChanges.length > 0 || !areStoreFieldsEqual(fields, store);
  const photoCountChange = photoChanges
    .filter((change) => !change.isAcknowledged && !change.replacedPhotoId)
    .reduce((sum, change) => sum + (change.kind === "addPhoto" ? 1 : -1), 0);
  const isUploading = localState.uploadingStoreId === store.id;
  return {
    ...store,
    ...fields,
    photoCount: Math.max(0, store.photoCount + photoCountChange),
    coverPhotoPath: applyPhotoChanges(getCoverPaths(store), draft)[0] ?? null,
    updatedAt: savedAt > store.updatedAt ? savedAt : store.updatedAt,
    hasUnapprovedChanges: store.hasUnapprovedChanges || (store.hasApprovedSnapshot && hasChanges),
    syncState: getDraftSyncState(draft, getOwnStore(store, localState), isUploading),
    hasQueuedDraft: true,
  };
}

function createListItem(store: StoreListItem, localState: LocalState): StoreListItem {
  const draft = localState.draftByStoreId.get(store.id);
  if (draft) return applyDraft(store, draft, localState);
  const syncState = getUploadedSyncState(store, localState.marks);
  return syncState ? { ...store, syncState } : store;
}

const previousItemByStore = new WeakMap<StoreSummary, StoreListItem>();

/** Keeps the identity of an unchanged item, so that a memoised row does not render again. */
function reuseEqualItem(store: StoreSummary, item: StoreListItem): StoreListItem {
  if (item === store) return store;
  const stableItem = replaceEqualDeep(previousItemByStore.get(store), item);
  previousItemByStore.set(store, stableItem);
  return stableItem;
}

export function createListItems(
  stores: readonly StoreSummary[],
  localState: LocalState,
): StoreListItem[] {
  const { draftByStoreId, owner } = localState;
  const unlistedDrafts = new Map(draftByStoreId);
  for (const store of stores) unlistedDrafts.delete(store.id);
  const localStores = [...unlistedDrafts.values()].map((draft) =>
    createLocalStore(draft, draft.base?.fields, owner),
  );
  return [...localStores, ...stores]
    .filter((store) => !isAwaitingDeletion(draftByStoreId.get(store.id)))
    .map((store) => reuseEqualItem(store, createListItem(store, localState)));
}

export function createStoreView(
  storeId: string,
  {
    summary,
    detail,
  }: { summary: StoreSummary | undefined; detail: StoreDetail | null | undefined },
  localState: LocalState,
): StoreView | null {
  const draft = localState.draftByStoreId.get(storeId);
  const store: StoreDetail | undefined =
    detail ??
    (summary && { ...summary, photoPaths: getCoverPaths(summary), ...EMPTY_HISTORY }) ??
    (draft && createLocalStore(draft, draft.base?.fields, localState.owner));
  if (!store || isAwaitingDeletion(draft)) return null;
  const photoPaths = draft ? applyPhotoChanges(store.photoPaths, draft) : store.photoPaths;
  const unloadedPhotoCount = Math.max(0, store.photoCount - store.photoPaths.length);
  const view = {
    ...store,
    ...createListItem(store, localState),
    photoPaths,
    photoCount: photoPaths.length + unloadedPhotoCount,
    coverPhotoPath: photoPaths[0] ?? null,
    unloadedPhotoCount,
    isDetailLoaded: Boolean(detail) || !summary,
  };
  // Unlike a summary, a detail also shows when queued changes restore the approved snapshot.
  return draft && view.approvedSnapshot
    ? { ...view, hasUnapprovedChanges: getChangesSinceApproval(view) !== null }
    : view;
}
