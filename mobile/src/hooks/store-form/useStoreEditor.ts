import { getPhotoId, MAX_PHOTO_COUNT, pickStoreFields } from "@awning/contract";
import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { openFormSession, type FormSession } from "../../sync/drafts/form-session";
import { getFormValues, type StoreFormValues } from "../../sync/drafts/local-drafts";
import { applyPhotoChanges } from "../../sync/drafts/photo-changes";
import type { StoreView } from "../../sync/drafts/store-view";
import type { AddPhotosResult } from "../../sync/photos/form-photos";
import type { PhotoSource } from "../../sync/photos/photo-picker";
import { useUserRuntime } from "../../sync/sync-context";
import { useDeleteStore } from "../drafts/useDeleteStore";

export interface StoreEditor extends Omit<
  FormSession,
  "addPhotos" | "replacePhoto" | "removePhoto"
> {
  photoPaths: string[];
  /** Photos of the store that are missing from `photoPaths`. */
  unloadedPhotoCount: number;
  remainingPhotoCount: number;
  /** True while the picker is open or picked photos are being compressed. */
  isAddingPhotos: boolean;
  addPhotos: (source: PhotoSource) => Promise<AddPhotosResult>;
  /** The new photo takes the position of `photoPath`. */
  replacePhoto: (source: PhotoSource, photoPath: string) => Promise<AddPhotosResult>;
  removePhoto: (photoPath: string) => Promise<void>;
  deleteStore: () => Promise<void>;
}

/**
 * The storage side of the store form. `store` is null for a new store. The calling component must
 * have `key={storeId}`.
 */
export function useStoreEditor(
  storeId: string,
  store: StoreView | null,
  presetValues?: Partial<StoreFormValues>,
): StoreEditor {
  const runtime = useUserRuntime();
  const deleteStore = useDeleteStore();
  const { state } = runtime.localDrafts;
  const [session] = useState(() => openFormSession(runtime, storeId, store, presetValues));
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const photoPaths = useStore(
    state,
    useShallow((drafts) => {
      const draft = drafts.get(storeId);
      const savedPaths = store?.photoPaths ?? [];
      return draft ? applyPhotoChanges(savedPaths, draft) : savedPaths;
    }),
  );
  const unloadedPhotoCount = store?.unloadedPhotoCount ?? 0;
  const remainingPhotoCount = Math.max(0, MAX_PHOTO_COUNT - photoPaths.length - unloadedPhotoCount);

  function trackPhotoTask(task: Promise<AddPhotosResult>): Promise<AddPhotosResult> {
    setIsAddingPhotos(true);
    return task.finally(() => setIsAddingPhotos(false));
  }

  return {
    ...session,
    baselineValues: store ? getFormValues(pickStoreFields(store)) : session.baselineValues,
    isAddingPhotos,
    photoPaths,
    unloadedPhotoCount,
    remainingPhotoCount,
    addPhotos: (source) => trackPhotoTask(session.addPhotos(source, remainingPhotoCount)),
    replacePhoto: (source, photoPath) =>
      trackPhotoTask(session.replacePhoto(source, getPhotoId(photoPath))),
    removePhoto: (photoPath) => session.removePhoto(getPhotoId(photoPath)),
    async deleteStore() {
      if (store) await deleteStore(store);
      await session.discardChanges();
    },
  };
}
