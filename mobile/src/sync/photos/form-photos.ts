import { MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from "@awning/contract";
import { ApiError } from "../../api/api-error";
import { getErrorCodeMessage, getErrorMessage } from "../../api/error-messages";
import { createId } from "../../lib/create-id";
import { createErrorReporter, reportError } from "../../lib/error-reporting";
import type { DraftStorage } from "../drafts/draft-storage";
import { createFormBaseline, updateLocalDraft, type FormBaseline } from "../drafts/local-drafts";
import { compressPhoto } from "./compress-photo";
import {
  getPendingPhotos,
  isPermissionError,
  pickPhotos,
  requestPhotoPermission,
  type PhotoSource,
  type PickedPhoto,
} from "./photo-picker";

export interface AddPhotosResult {
  isPermissionDenied: boolean;
  /** Why some or all of the photos were not added, in the user's words. */
  errorMessage: string | null;
}

/** A form whose picker was open when the app was terminated. */
export interface InterruptedForm {
  storeId: string;
  isNewStore: boolean;
  isPhotoLost: boolean;
}

async function importPhoto(
  { localDrafts, photoFiles }: DraftStorage,
  baseline: FormBaseline,
  photo: PickedPhoto,
): Promise<void> {
  // The user cannot change the size of a camera shot, and compression brings it below the limit.
  if (photo.source === "library" && (photo.fileSize ?? 0) > MAX_PHOTO_BYTES)
    throw new ApiError({ code: "PAYLOAD_TOO_LARGE", message: "fileSize exceeds MAX_PHOTO_BYTES" });
  const compressedUri = await compressPhoto(photo).catch((error: unknown) => {
    if (photo.source === "camera") throw error;
    throw new ApiError({ code: "UNSUPPORTED_MEDIA_TYPE", message: "compressPhoto failed" });
  });
  const photoId = createId();
  await photoFiles.savePhoto(photoId, compressedUri);
  await updateLocalDraft(localDrafts, baseline, (draft) => ({
    addedPhotoIds: [...draft.addedPhotoIds, photoId],
  }));
}

/** Adds up to `maxCount` usable photos, and returns the reasons for skipping the others. */
async function importPhotos(
  draftStorage: DraftStorage,
  baseline: FormBaseline,
  getPhotos: () => Promise<PickedPhoto[]>,
  maxCount: number,
): Promise<{ addedCount: number; errorMessage: string | null }> {
  const { localDrafts, photoFiles } = draftStorage;
  const messages = new Set<string>();
  let addedCount = 0;
  let photos: PickedPhoto[] = [];
  try {
    photos = await getPhotos();
    // One at a time: several decoded photos at once exhaust a 2 GB phone.
    for (const photo of photos) {
      if (addedCount >= maxCount) {
        messages.add(getErrorCodeMessage("PHOTO_LIMIT_EXCEEDED"));
        break;
      }
      try {
        await importPhoto(draftStorage, baseline, photo);
        addedCount += 1;
      } catch (error) {
        reportError(error, "photo-import");
        messages.add(getErrorMessage(error));
      }
    }
  } finally {
    // The copies are full-size, keep their GPS position and would outlast the session.
    for (const { uri } of photos)
      photoFiles.deleteTemporaryFile(uri).catch(createErrorReporter("photo-deletion"));
    await updateLocalDraft(localDrafts, baseline, () => ({ isPickerOpen: false }));
  }
  return { addedCount, errorMessage: messages.size > 0 ? [...messages].join(" ") : null };
}

/** Lets the user pick photos and adds them to the form's local draft. Never rejects. */
export async function addFormPhotos(
  draftStorage: DraftStorage,
  baseline: FormBaseline,
  source: PhotoSource,
  maxCount: number,
): Promise<AddPhotosResult> {
  if (maxCount <= 0)
    return { isPermissionDenied: false, errorMessage: getErrorCodeMessage("PHOTO_LIMIT_EXCEEDED") };
  try {
    if (!(await requestPhotoPermission(source)))
      return { isPermissionDenied: true, errorMessage: null };
    // This also waits for earlier autosaves: Android may terminate the app behind the camera.
    await updateLocalDraft(draftStorage.localDrafts, baseline, () => ({ isPickerOpen: true }));
    const { errorMessage } = await importPhotos(
      draftStorage,
      baseline,
      () => pickPhotos(source, maxCount),
      maxCount,
    );
    return { isPermissionDenied: false, errorMessage };
  } catch (error) {
    const isPermissionDenied = isPermissionError(error);
    if (!isPermissionDenied) reportError(error, "photo-picker");
    return { isPermissionDenied, errorMessage: isPermissionDenied ? null : getErrorMessage(error) };
  }
}

/** Completes an `addFormPhotos` call during which the app was terminated. */
export async function recoverPickedPhotos(
  draftStorage: DraftStorage,
): Promise<InterruptedForm | null> {
  let form: InterruptedForm | null = null;
  for (const [storeId, draft] of draftStorage.localDrafts.state.getState()) {
    if (!draft.isPickerOpen) continue;
    const baseline = createFormBaseline(storeId, null, draft);
    const maxCount = MAX_PHOTO_COUNT - draft.addedPhotoIds.length;
    const { addedCount } = await importPhotos(draftStorage, baseline, getPendingPhotos, maxCount);
    form = { storeId, isNewStore: draft.base === null, isPhotoLost: addedCount === 0 };
  }
  return form;
}
