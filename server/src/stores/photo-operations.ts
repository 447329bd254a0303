import { createHash } from "node:crypto";
import {
  buildPhotoPath,
  getModificationError,
  getPhotoId,
  MAX_PHOTO_COUNT,
  MAX_PHOTO_DIMENSION,
  THUMBNAIL_DIMENSION,
  type Photo,
} from "@awning/contract";
import pLimit from "p-limit";
import { isRolledBack } from "../database/errors";
import { equalsAny, queryBuilder } from "../database/expressions";
import type { Session, UserTransactionContext } from "../database/session";
import type { Tables } from "../database/tables";
import type { IdempotentResult } from "../database/transaction";
import type { FileStorage } from "../file-storage/file-storage";
import { convertImage } from "../file-storage/images";
import { ApiError } from "../api-error";
import { assertStoreRule, lockOwnStore, writeStoreColumns } from "./locking";

type PhotoRow = Tables["photos"];
type PhotoFileColumns = Pick<PhotoRow, "file_id" | "thumbnail_file_id" | "content_hash">;

/** Bounds memory, and leaves one of libuv's four threads for file reads and password hashing. */
const limitConversions = pLimit(3);

export async function writePhotoFiles(
  fileStorage: FileStorage,
  source: Uint8Array | string,
): Promise<PhotoFileColumns> {
  const image = await convertImage(source, MAX_PHOTO_DIMENSION);
  const thumbnail = await convertImage(image, THUMBNAIL_DIMENSION);
  const [fileId, thumbnailFileId] = await fileStorage.writeFiles(image, thumbnail);
  return {
    file_id: fileId,
    thumbnail_file_id: thumbnailFileId,
    content_hash: createHash("sha256").update(image).digest(),
  };
}

function getFileIds(photo: Pick<PhotoRow, "file_id" | "thumbnail_file_id">): string[] {
  return [photo.file_id, photo.thumbnail_file_id];
}

/** Returns false if the store already has a photo with this id. */
async function insertPhoto(
  context: UserTransactionContext,
  photo: PhotoRow,
  replacedPhotoId: string | undefined,
): Promise<boolean> {
  const { transaction } = context;
  const store = await lockOwnStore(context, photo.store_id);
  const existingPhoto = await transaction
    .selectFrom("photos")
    .select("store_id")
    .where("id", "=", photo.id)
    .executeTakeFirst();
  if (existingPhoto?.store_id === store.id) return false;

  assertStoreRule(store, getModificationError);
  const replacedPath = store.photoPaths.find((path) => getPhotoId(path) === replacedPhotoId);
  const photoPaths = replacedPath
    ? store.photoPaths.map((path) => (path === replacedPath ? photo.path : path))
    : [...store.photoPaths, photo.path];
  if (photoPaths.length > MAX_PHOTO_COUNT) {
    throw new ApiError(
      "PHOTO_LIMIT_EXCEEDED",
      `photoCount ${photoPaths.length} exceeds MAX_PHOTO_COUNT ${MAX_PHOTO_COUNT} for storeId ${store.id}`,
    );
  }
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto("photos")
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) {
    throw new ApiError("ID_CONFLICT", `id ${photo.id} belongs to another store's photo`);
  }
  await writeStoreColumns(context, store, { photo_paths: photoPaths });
  if (replacedPath) await deleteUnreferencedPhotos(context, [replacedPath]);
  return true;
}

export async function addPhoto(
  session: Session,
  storeId: string,
  photoId: string,
  uploadedFilePath: string,
  replacedPhotoId?: string,
): Promise<IdempotentResult<Photo>> {
  const { fileStorage } = session.services;
  const path = buildPhotoPath(storeId, photoId);
  const files = await limitConversions(() => writePhotoFiles(fileStorage, uploadedFilePath));
  const isCreated = await session
    .runTransaction((context) =>
      insertPhoto(context, { id: photoId, store_id: storeId, path, ...files }, replacedPhotoId),
    )
    .catch(async (error: unknown) => {
      if (isRolledBack(error)) await fileStorage.deleteFiles(getFileIds(files));
      throw error;
    });
  if (!isCreated) await fileStorage.deleteFiles(getFileIds(files));
  return { value: { id: photoId, path }, isCreated };
}

/** Deletes rows and files. The delete policy on `photos` skips those that a snapshot lists. */
export async function deleteUnreferencedPhotos(
  { transaction, services, runAfterCommit }: UserTransactionContext,
  photoPaths: string[],
): Promise<void> {
  const deletedPhotos = await transaction
    .deleteFrom("photos")
    .where(equalsAny("id", photoPaths.map(getPhotoId)))
    .returning(["file_id", "thumbnail_file_id"])
    .execute();
  runAfterCommit(() => services.fileStorage.deleteFiles(deletedPhotos.flatMap(getFileIds)));
}

export function removePhoto(session: Session, storeId: string, photoId: string): Promise<void> {
  return session.runTransaction(async (context) => {
    const store = await lockOwnStore(context, storeId);
    const removedPath = buildPhotoPath(storeId, photoId);
    if (!store.photoPaths.includes(removedPath)) return;
    assertStoreRule(store, getModificationError);
    const remainingPaths = store.photoPaths.filter((path) => path !== removedPath);
    await writeStoreColumns(context, store, { photo_paths: remainingPaths });
    await deleteUnreferencedPhotos(context, [removedPath]);
  });
}

export async function readPhoto(
  session: Session,
  storeId: string,
  photoId: string,
  size: "thumbnail" | undefined,
): Promise<Buffer> {
  const query = queryBuilder
    .selectFrom("photos")
    .select(size === "thumbnail" ? "thumbnail_file_id as fileId" : "file_id as fileId")
    .where("id", "=", photoId)
    .where("store_id", "=", storeId);
  const { fileId } = await session.readRow(query, `photoId ${photoId}`);
  return session.services.fileStorage.readFile(fileId);
}
