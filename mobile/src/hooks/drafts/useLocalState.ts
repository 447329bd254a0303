import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { EMPTY_STORE_MARKS, storeMarksQueryOptions } from "../../sync/drafts/store-marks";
import type { LocalState } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { useProfile } from "../useProfile";

/** Subscribes to everything on this phone that is overlaid on the server's stores. */
export function useLocalState(): LocalState {
  const { queuedDrafts, draftQueue, replica } = useUserRuntime();
  const { id, name, teamId } = useProfile();
  const draftByStoreId = useStore(queuedDrafts.state);
  const uploadingStoreId = useStore(draftQueue.uploadingStoreIdState);
  const marks = useQuery(storeMarksQueryOptions).data ?? EMPTY_STORE_MARKS;
  const isListLoaded = useStore(replica.state, ({ syncedAt }) => syncedAt !== null);
  return useMemo(
    () => ({ owner: { id, name, teamId }, draftByStoreId, uploadingStoreId, marks, isListLoaded }),
    [id, name, teamId, draftByStoreId, uploadingStoreId, marks, isListLoaded],
  );
}
