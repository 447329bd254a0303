import { getStoreStage } from "@awning/contract";
import { useStore } from "zustand";
import { createOwnDuplicateFinder } from "../../lib/stores/own-duplicates";
import { sortStores } from "../../lib/stores/sort";
import {
  listSubmissionConcerns,
  type SubmissionConcern,
} from "../../lib/stores/submission-concerns";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { getSavedNote } from "../drafts/useSubmissionNote";
import { useOwnStores } from "../store-list/useOwnStores";
import { useColleagueMatches } from "./useColleagueMatches";

export interface SubmissionCandidate {
  store: StoreListItem;
  /** False while the store has a queued draft, and once it has left Not submitted. */
  isReady: boolean;
  concerns: SubmissionConcern[];
  /** Typed in a confirmation that was then cancelled. */
  savedNote: string;
}

interface SubmissionCandidates {
  candidates: SubmissionCandidate[];
  /** True briefly, while the duplicate check may still add a concern. */
  isChecking: boolean;
  /** Submits `store` with its saved note, unless its fields have changed since. */
  submitStore: (store: StoreListItem) => Promise<unknown>;
}

export function isReadyToSubmit(store: StoreListItem): boolean {
  return getStoreStage(store) === "none" && !store.hasQueuedDraft;
}

/** Returns the stores under Not submitted: ready ones, those without a photo, then queued ones. */
export function listUnsubmittedStores(stores: readonly StoreListItem[]): StoreListItem[] {
  const getRank = (store: StoreListItem): number =>
    store.hasQueuedDraft ? 2 : Number(store.photoCount === 0);
  return sortStores(
    stores.filter((store) => getStoreStage(store) === "none"),
    "lastChange",
  ).sort((left, right) => getRank(left) - getRank(right));
}

/** Returns the current state of each of `listedStores`, in their order. */
export function useSubmissionCandidates(
  listedStores: readonly StoreListItem[],
): SubmissionCandidates {
  const { applicationActions, localDrafts, submissionDrafts } = useUserRuntime();
  const localDraftByStoreId = useStore(localDrafts.state);
  const submissionDraftByStoreId = useStore(submissionDrafts.state);
  const { stores } = useOwnStores();
  const storeById = new Map(stores.map((store) => [store.id, store]));
  const readyIds = new Set(stores.filter(isReadyToSubmit).map(({ id }) => id));
  const findOwnDuplicate = createOwnDuplicateFinder(stores);
  const { matchedFieldsByStoreId, isChecking } = useColleagueMatches([
    listedStores.filter(isReadyToSubmit).map(({ id }) => id),
    ...listedStores
      .filter(({ id, hasQueuedDraft }) => hasQueuedDraft && readyIds.has(id))
      .map(({ id }) => [id]),
  ]);

  const candidates = listedStores.map((listedStore) => {
    const store = storeById.get(listedStore.id) ?? listedStore;
    const concerns = listSubmissionConcerns({
      store,
      colleagueMatchedFields: matchedFieldsByStoreId.get(store.id),
      ownDuplicate: findOwnDuplicate(store),
      hasUnfinishedEdit: localDraftByStoreId.has(store.id),
    });
    const savedNote = getSavedNote(submissionDraftByStoreId, store);
    return { store, isReady: readyIds.has(store.id), concerns, savedNote };
  });

  return {
    candidates,
    isChecking,
    submitStore: (store) =>
      applicationActions.submitApplication(store.id, {
        note: getSavedNote(submissionDraftByStoreId, store),
        shownStore: { ...store, photoPaths: [], unloadedPhotoCount: store.photoCount },
      }),
  };
}
