import { MAX_PHOTO_BYTES } from "@awning/contract";
import { ApiError } from "../../api/api-error";
import { createId } from "../../lib/create-id";
import { createErrorReporter, reportError } from "../../lib/error-reporting";
import { StorageError } from "../../lib/storage-error";
import type { PickerRequest } from "../drafts/draft-schemas";
import type { DraftStorage } from "../drafts/draft-storage";
import { changeFormPhoto, updateLocalDraft, type FormBaseline } from "../drafts/local-drafts";
import { createPhotoChange } from "../drafts/photo-changes";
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
  /** Why some or all of the photos were not added. */
  errors: unknown[];
}

/** A form whose picker was open when the app was terminated. */
export interface InterruptedForm {
  storeId: string;
  isNewStore: boolean;
  isPhotoLost: boolean;
}

function createLimitError(): ApiError {
  return new ApiError({ code: "PHOTO_LIMIT_EXCEEDED", message: "The selection exceeds maxCount" });
}

async function importPhoto(
  { localDrafts, photoFiles }: DraftStorage,
  baseline: FormBaseline,
  photo: PickedPhoto,
  replacedPhotoId: string | null,
): Promise<void> {
  // The user cannot change the size of a camera shot, and compression brings it below the limit.
  if (photo.source === "library" && (photo.fileSize ?? 0) > MAX_PHOTO_BYTES)
    throw new ApiError({ code: "PAYLOAD_TOO_LARGE", message: "fileSize exceeds MAX_PHOTO_BYTES" });
  const compressedUri = await compressPhoto(photo).catch((error: unknown) => {
    if (photo.source === "camera" || error instanceof StorageError) throw error;
    throw new ApiError({ code: "UNSUPPORTED_MEDIA_TYPE", message: "compressPhoto failed" });
  });
  const photoId = createId();
  await photoFiles.savePhoto(photoId, compressedUri);
  await changeFormPhoto(
    localDrafts,
    baseline,
    createPhotoChange("addPhoto", photoId, replacedPhotoId),
  );
}

/** Adds up to `maxCount` usable photos, and returns the reasons for skipping the others. */
async function importPhotos(
  draftStorage: DraftStorage,
  baseline: FormBaseline,
  getPhotos: () => Promise<PickedPhoto[]>,
  { maxCount, replacedPhotoId }: PickerRequest,
): Promise<{ addedCount: number; errors: unknown[] }> {
  const { localDrafts, photoFiles } = draftStorage;
  const errors: unknown[] = [];
  let addedCount = 0;
  let photos: PickedPhoto[] = [];
  try {
    photos = await getPhotos();
    // One at a time: several decoded photos at once exhaust a 2 GB phone.
    for (const photo of photos) {
      if (addedCount >= maxCount) {
        errors.push(createLimitError());
        break;
      }
      try {
        await importPhoto(draftStorage, baseline, photo, replacedPhotoId);
        addedCount += 1;
      } catch (error) {
        reportError(error, "photo-import");
        errors.push(error);
      }
    }
  } finally {
    // The copies are full-size, keep their GPS position and would outlast the session.
    for (const { uri } of photos)
      photoFiles.deleteTemporaryFile(uri).catch(createErrorReporter("photo-deletion"));
    await updateLocalDraft(localDrafts, baseline, () => ({ pickerRequest: null }));
  }
  return { addedCount, errors };
}

/** Lets the user pick photos and adds them to the form's local draft. Never rejects. */
export async function addFormPhotos(
  draftStorage: DraftStorage,
  baseline: FormBaseline,
  source: PhotoSource,
  request: PickerRequest,
): Promise<AddPhotosResult> {
  if (request.maxCount <= 0) return { isPermissionDenied: false, errors: [createLimitError()] };
  try {
    if (!(await requestPhotoPermission(source))) return { isPermissionDenied: true, errors: [] };
    // This also waits for earlier autosaves: Android may terminate the app behind the camera.
    await updateLocalDraft(draftStorage.localDrafts, baseline, () => ({ pickerRequest: request }));
    const { errors } = await importPhotos(
      draftStorage,
      baseline,
      () => pickPhotos(source, request.maxCount),
      request,
    );
    return { isPermissionDenied: false, errors };
  } catch (error) {
    const isPermissionDenied = isPermissionError(error);
    if (!isPermissionDenied) reportError(error, "photo-picker");
    return { isPermissionDenied, errors: isPermissionDenied ? [] : [error] };
  }
}

/** Completes an `addFormPhotos` call during which the app was terminated. */
export async function recoverPickedPhotos(
  draftStorage: DraftStorage,
): Promise<InterruptedForm | null> {
  let form: InterruptedForm | null = null;
  for (const [storeId, draft] of draftStorage.localDrafts.state.getState()) {
    const { pickerRequest, isNewStore } = draft;
    if (!pickerRequest) continue;
    const { addedCount } = await importPhotos(draftStorage, draft, getPendingPhotos, pickerRequest);
    form = { storeId, isNewStore, isPhotoLost: addedCount === 0 };
  }
  return form;
}
