import { randomUUID } from "node:crypto";
import { buildPhotoPath, HOUR_MS, type StoreFields } from "@awning/contract";
import type { Database, Tables } from "../../../server/src/database/tables";
import type { FileStorage } from "../../../server/src/file-storage/file-storage";
import { buildFieldColumns } from "../../../server/src/stores/field-columns";
import { writePhotoFiles } from "../../../server/src/stores/photo-operations";
import { drawStorePictures } from "./pictures";
import type { SeededStaff } from "./staff";
import { generateStoreFields } from "./store-fields";
import type { StorePlan } from "./store-plans";

export interface GeneratedStore extends StorePlan {
  id: string;
  index: number;
  fields: StoreFields;
  photos: Tables["photos"][];
}

const VERSION_INTERVAL_HOURS = 27;

export function getPastDate(ageHours: number): Date {
  return new Date(Date.now() - ageHours * HOUR_MS);
}

export function getSubmissionAgeHours(store: GeneratedStore, version: number): number {
  return (
    store.ageHours +
    Math.max(0, store.applicationStatuses.length - version) * VERSION_INTERVAL_HOURS
  );
}

/** A returned store has the defects that were flagged: no house number, and a blurred licence photo. */
export async function generateStore(
  fileStorage: FileStorage,
  plan: StorePlan,
  index: number,
): Promise<GeneratedStore> {
  const id = randomUUID();
  const fields = { ...generateStoreFields(index), ...plan.fieldOverrides };
  const isReturned = plan.applicationStatuses.at(-1) === "returned";
  const pictures = plan.isImported
    ? []
    : await drawStorePictures(fields, plan.pictureIndex ?? index, isReturned);
  const photos: GeneratedStore["photos"] = [];
  for (const picture of pictures) {
    const photoId = randomUUID();
    const files = await writePhotoFiles(fileStorage, picture);
    photos.push({ id: photoId, store_id: id, path: buildPhotoPath(id, photoId), ...files });
  }
  const address = isReturned ? fields.address.replace(/^\d+/, "4") : fields.address;
  return { ...plan, id, index, fields: { ...fields, address }, photos };
}

export async function insertStore(
  database: Database,
  { users }: SeededStaff,
  store: GeneratedStore,
): Promise<void> {
  const owner = users[store.ownerUsername];
  const createdAt = getPastDate(getSubmissionAgeHours(store, 1) + 0.25);
  await database
    .insertInto("stores")
    .values({
      id: store.id,
      owner_id: owner.id,
      owner_name: owner.name,
      team_id: owner.teamId,
      creator_id: owner.id,
      created_at: createdAt,
      photo_paths: store.photos.map((photo) => photo.path),
      ...buildFieldColumns(store.fields),
      ...(store.isImported && {
        status: "active",
        imported_at: createdAt,
        approved_snapshot: JSON.stringify({ ...store.fields, photoPaths: [] }),
      }),
    })
    .execute();
  if (store.photos.length > 0) await database.insertInto("photos").values(store.photos).execute();
}

/** Adds what follows the store's applications: notes and archiving. */
export async function insertStoreActivity(
  database: Database,
  { users }: SeededStaff,
  { id, notes = [], isArchived }: GeneratedStore,
): Promise<void> {
  for (const { authorUsername, ageHours, text } of notes) {
    const author = users[authorUsername];
    await database
      .insertInto("store_notes")
      .values({
        id: randomUUID(),
        store_id: id,
        author_id: author.id,
        author_name: author.name,
        at: getPastDate(ageHours),
        text,
      })
      .execute();
  }
  if (!isArchived) return;
  await database
    .updateTable("stores")
    .set({ is_archived: true, unseen_update: null })
    .where("id", "=", id)
    .execute();
}
