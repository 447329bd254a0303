// Combines the server's stores with this phone's state.
import {
  buildPhotoPath,
  getPhotoId,
  type StoreDetail,
  type StoreSummary,
  type User,
} from "@awning/contract";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { StoreMarks } from "../cache/store-marks";
import { hasUnsentFields } from "./draft-edits";
import { FIRST_REVISION } from "./draft-protocol";
import type { LocalDraft, PhotoChange, QueuedDraft } from "./draft-schemas";
import { getDraftSyncState, getUploadedSyncState, type StoreSyncState } from "./sync-state";

/** A store with its queued values applied. */
export interface StoreListItem extends StoreSummary {
  syncState?: StoreSyncState;
  /** True while saved fields or photos are not on the server. */
  hasQueuedDraft?: boolean;
  /** True if the status changed since the user last opened the store. */
  hasUnseenChange?: boolean;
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
}

const EMPTY_HISTORY = {
  applications: [],
  timeline: [],
  approvedSnapshot: null,
  edits: [],
  notes: [],
};

export function isAwaitingDeletion(draft: QueuedDraft | undefined): boolean {
  return draft !== undefined && draft.isDeleted && !draft.failure;
}

export function applyPhotoEdits(
  photoPaths: string[],
  {
    storeId,
    addedPhotoIds,
    removedPhotoIds,
  }: Pick<LocalDraft, "storeId" | "addedPhotoIds" | "removedPhotoIds">,
): string[] {
  const addedPaths = addedPhotoIds.map((photoId) => buildPhotoPath(storeId, photoId));
  return [...new Set([...photoPaths, ...addedPaths])].filter(
    (path) => !removedPhotoIds.includes(getPhotoId(path)),
  );
}

function applyQueuedPhotos(photoPaths: string[], { storeId, photoChanges }: QueuedDraft): string[] {
  const getPhotoIds = (kind: PhotoChange["kind"]): string[] =>
    photoChanges.filter((change) => change.kind === kind).map((change) => change.photoId);
  return applyPhotoEdits(photoPaths, {
    storeId,
    addedPhotoIds: getPhotoIds("addPhoto"),
    removedPhotoIds: getPhotoIds("removePhoto"),
  });
}

function getCoverPaths(store: StoreSummary): string[] {
  return store.coverPhotoPath ? [store.coverPhotoPath] : [];
}

/** Represents a draft whose store is not on the server yet, or is no longer visible there. */
function createLocalStore(draft: QueuedDraft, { owner }: LocalState): StoreDetail & StoreListItem {
  return {
    ...draft.fields,
    id: draft.storeId,
    ownerId: owner.id,
    ownerName: owner.name,
    teamId: owner.teamId,
    isStatusUnknown: draft.base !== null,
    status: "draft",
    statusReason: null,
    revision: draft.base?.revision ?? FIRST_REVISION,
    photoCount: 0,
    coverPhotoPath: null,
    createdAt: draft.savedAt,
    updatedAt: draft.savedAt,
    latestApplication: null,
    syncVersion: 0,
    hasApprovedSnapshot: false,
    hasUnapprovedChanges: false,
    isArchived: false,
    unseenUpdate: null,
    photoPaths: [],
    ...EMPTY_HISTORY,
  };
}

function applyDraft(store: StoreSummary, draft: QueuedDraft, isUploading: boolean): StoreListItem {
  const photoCountChange = draft.photoChanges
    .filter((change) => !change.isAcknowledged)
    .reduce((sum, change) => sum + (change.kind === "addPhoto" ? 1 : -1), 0);
  return {
    ...store,
    ...(hasUnsentFields(draft) && draft.fields),
    photoCount: Math.max(0, store.photoCount + photoCountChange),
    coverPhotoPath: applyQueuedPhotos(getCoverPaths(store), draft)[0] ?? null,
    updatedAt: draft.savedAt > store.updatedAt ? draft.savedAt : store.updatedAt,
    syncState: getDraftSyncState(draft, isUploading),
    hasQueuedDraft: true,
  };
}

function createListItem(store: StoreSummary, localState: LocalState): StoreListItem {
  const item = store.unseenUpdate ? { ...store, hasUnseenChange: true } : store;
  const draft = localState.draftByStoreId.get(store.id);
  if (draft) return applyDraft(item, draft, localState.uploadingStoreId === store.id);
  const syncState = getUploadedSyncState(store, localState.marks);
  return syncState ? { ...item, syncState } : item;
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
  const { draftByStoreId } = localState;
  const unlistedDrafts = new Map(draftByStoreId);
  for (const store of stores) unlistedDrafts.delete(store.id);
  const localStores = [...unlistedDrafts.values()].map((draft) =>
    createLocalStore(draft, localState),
  );
  return [...localStores, ...stores]
    .filter((store) => !isAwaitingDeletion(draftByStoreId.get(store.id)))
    .map((store) => reuseEqualItem(store, createListItem(store, localState)));
}

function combineServerData(
  summary: StoreSummary | undefined,
  detail: StoreDetail | null | undefined,
): StoreDetail | undefined {
  if (detail) return detail;
  return summary && { ...summary, photoPaths: getCoverPaths(summary), ...EMPTY_HISTORY };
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
  const store =
    combineServerData(summary, detail) ?? (draft && createLocalStore(draft, localState));
  if (!store || isAwaitingDeletion(draft)) return null;
  const photoPaths = draft ? applyQueuedPhotos(store.photoPaths, draft) : store.photoPaths;
  const unloadedPhotoCount = Math.max(0, store.photoCount - store.photoPaths.length);
  return {
    ...store,
    ...createListItem(store, localState),
    photoPaths,
    photoCount: photoPaths.length + unloadedPhotoCount,
    coverPhotoPath: photoPaths[0] ?? null,
    unloadedPhotoCount,
    isDetailLoaded: Boolean(detail) || !summary,
  };
}
