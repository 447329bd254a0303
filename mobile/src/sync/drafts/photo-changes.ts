// The photo changes of a form or of a queued draft, in the order of the user's actions. All
// functions are pure.
import { buildPhotoPath, getPhotoId } from "@awning/contract";
import type { PhotoChange, QueuedDraft } from "./draft-schemas";

export function createPhotoChange(
  kind: PhotoChange["kind"],
  photoId: string,
  replacedPhotoId: string | null = null,
): PhotoChange {
  return { kind, photoId, replacedPhotoId, isAcknowledged: false, failureCode: null };
}

/**
 * Removing or replacing a photo that the server cannot have cancels its upload. `sentPhotoId` is
 * the photo whose upload has no response yet. Appending the same change twice has no effect.
 */
export function appendPhotoChange(
  changes: PhotoChange[],
  change: PhotoChange,
  sentPhotoId?: string,
): PhotoChange[] {
  const { kind, photoId } = change;
  if (changes.some((other) => other.kind === kind && other.photoId === photoId)) return changes;
  const targetId = kind === "removePhoto" ? photoId : change.replacedPhotoId;
  const addition = changes.find((other) => other.kind === "addPhoto" && other.photoId === targetId);
  if (!addition) return [...changes, change];

  const { replacedPhotoId } = addition;
  const mayBeUploaded = addition.isAcknowledged || addition.photoId === sentPhotoId;
  if (kind === "addPhoto") {
    return mayBeUploaded
      ? [...changes, change]
      : changes.map((other) => (other === addition ? { ...change, replacedPhotoId } : other));
  }
  const otherChanges = changes.filter((other) => other !== addition);
  if (mayBeUploaded) otherChanges.push(change);
  // The photo that the cancelled upload would have replaced must not reappear.
  return replacedPhotoId
    ? appendPhotoChange(
        otherChanges,
        createPhotoChange("removePhoto", replacedPhotoId),
        sentPhotoId,
      )
    : otherChanges;
}

export function updatePhotoChange(
  changes: PhotoChange[],
  photoId: string,
  values: Partial<PhotoChange>,
): PhotoChange[] {
  return changes.map((change) => (change.photoId === photoId ? { ...change, ...values } : change));
}

/** The failure is dropped if the user has replaced the photo since its upload was sent. */
export function failPhotoUpload(
  changes: PhotoChange[],
  photoId: string,
  failureCode: string,
): PhotoChange[] {
  const replacement = changes.find((change) => change.replacedPhotoId === photoId);
  if (!replacement) return updatePhotoChange(changes, photoId, { failureCode });
  return appendPhotoChange(
    changes.filter((change) => change !== replacement),
    replacement,
  );
}

/** The result is the same whether or not `photoPaths` already includes some of the changes. */
export function applyPhotoChanges(
  photoPaths: string[],
  { storeId, photoChanges }: Pick<QueuedDraft, "storeId" | "photoChanges">,
): string[] {
  return photoChanges.reduce((paths, { kind, photoId, replacedPhotoId }) => {
    const changedPath = buildPhotoPath(storeId, photoId);
    const isReplaced = (path: string): boolean => getPhotoId(path) === replacedPhotoId;
    if (kind === "removePhoto") return paths.filter((path) => path !== changedPath);
    if (paths.includes(changedPath)) return paths.filter((path) => !isReplaced(path));
    return paths.some(isReplaced)
      ? paths.map((path) => (isReplaced(path) ? changedPath : path))
      : [...paths, changedPath];
  }, photoPaths);
}
