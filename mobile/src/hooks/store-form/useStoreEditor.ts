import { getPhotoId, MAX_PHOTO_COUNT } from "@awning/contract";
import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { StoreFormValues } from "../../sync/drafts/draft-schemas";
import { openFormSession, type FormSession } from "../../sync/drafts/form-session";
import { applyPhotoEdits, type StoreView } from "../../sync/drafts/store-view";
import type { AddPhotosResult } from "../../sync/photos/form-photos";
import type { PhotoSource } from "../../sync/photos/photo-picker";
import { useUserRuntime } from "../../sync/sync-context";

export interface StoreEditor extends Omit<FormSession, "addPhotos" | "removePhoto"> {
  photoPaths: string[];
  remainingPhotoCount: number;
  /** True while the picker is open or picked photos are being compressed. */
  isAddingPhotos: boolean;
  addPhotos: (source: PhotoSource) => Promise<AddPhotosResult>;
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
  const { state } = runtime.localDrafts;
  const [session] = useState(() => openFormSession(runtime, storeId, store, presetValues));
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const photoPaths = useStore(
    state,
    useShallow((drafts) => {
      const draft = drafts.get(storeId);
      const savedPaths = store?.photoPaths ?? [];
      return draft ? applyPhotoEdits(savedPaths, draft) : savedPaths;
    }),
  );
  const photoCount = photoPaths.length + (store?.unloadedPhotoCount ?? 0);
  const remainingPhotoCount = Math.max(0, MAX_PHOTO_COUNT - photoCount);

  return {
    ...session,
    isAddingPhotos,
    photoPaths,
    remainingPhotoCount,
    addPhotos(source) {
      setIsAddingPhotos(true);
      return session.addPhotos(source, remainingPhotoCount).finally(() => setIsAddingPhotos(false));
    },
    removePhoto: (photoPath) => session.removePhoto(getPhotoId(photoPath)),
    async deleteStore() {
      if (store) await runtime.draftQueue.deleteStore(store);
      await session.discardChanges();
    },
  };
}
