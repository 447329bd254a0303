import { randomUUID } from "node:crypto";
import { buildPhotoPath, HOUR_MS, type StoreFields } from "@awning/contract";
import { notifyDecision } from "../../../server/src/applications/decision";
import { recordTransition } from "../../../server/src/applications/transitions";
import type { UserTransactionContext } from "../../../server/src/database/session";
import type { Tables } from "../../../server/src/database/tables";
import type { TransactionContext } from "../../../server/src/database/transaction";
import type { FileStorage } from "../../../server/src/file-storage/file-storage";
import { buildFieldColumns } from "../../../server/src/stores/operations";
import { writePhotoFiles } from "../../../server/src/stores/photo-operations";
import { APPLICATION_COLUMNS } from "../../../server/src/stores/selections";
import { drawStorePictures } from "./pictures";
import type { SeededStaff, SeededUser } from "./staff";
import { generateStoreFields } from "./store-fields";
import type { StorePlan } from "./store-plans";

export interface GeneratedStore extends StorePlan {
  id: string;
  index: number;
  fields: StoreFields;
  photos: Tables["photos"][];
}

const VERSION_INTERVAL_HOURS = 27;
const RETURN_REASONS = [
  "Address does not match the licence.",
  "Licence photo is blurred. Please retake it.",
];
const REJECTION_REASON = "The licence has expired. Ask the owner for the renewed one.";

function getPastDate(ageHours: number): Date {
  return new Date(Date.now() - ageHours * HOUR_MS);
}

function getSubmissionAgeHours(store: GeneratedStore, version: number): number {
  return (
    store.ageHours +
    Math.max(0, store.applicationStatuses.length - version) * VERSION_INTERVAL_HOURS
  );
}

function createUserContext(context: TransactionContext, user: SeededUser): UserTransactionContext {
  return { ...context, actor: { ...user, roles: [] } };
}

export async function generateStore(
  fileStorage: FileStorage,
  plan: StorePlan,
  index: number,
): Promise<GeneratedStore> {
  const id = randomUUID();
  const fields = generateStoreFields(index);
  const photos: GeneratedStore["photos"] = [];
  for (const picture of await drawStorePictures(fields, index)) {
    const photoId = randomUUID();
    const files = await writePhotoFiles(fileStorage, picture);
    photos.push({ id: photoId, store_id: id, path: buildPhotoPath(id, photoId), ...files });
  }
  return { ...plan, id, index, fields, photos };
}

async function insertApplications(
  context: TransactionContext,
  { users }: SeededStaff,
  store: GeneratedStore,
): Promise<void> {
  const owner = users[store.ownerUsername];
  const approver = store.index % 3 === 2 ? users.approver2 : users.approver1;
  const reference = { id: store.id, ownerId: owner.id, teamId: owner.teamId };
  for (const [versionIndex, status] of store.applicationStatuses.entries()) {
    const version = versionIndex + 1;
    const ageHours = getSubmissionAgeHours(store, version);
    const isLatest = version === store.applicationStatuses.length;
    const application = await context.transaction
      .insertInto("applications")
      .values({
        store_id: store.id,
        submitter_id: owner.id,
        submitter_name: owner.name,
        submitted_at: getPastDate(ageHours),
        version,
        snapshot: JSON.stringify({
          ...store.fields,
          address: isLatest ? store.fields.address : store.fields.address.replace(/^\d+/, "4"),
          photoPaths: store.photos.map((photo) => photo.path).slice(0, isLatest ? undefined : -1),
        }),
      })
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordTransition(createUserContext(context, owner), reference, application);
    if (status === "pending") continue;

    const decisionValues = {
      approver_id: approver.id,
      approver_name: approver.name,
      decided_at: getPastDate(ageHours - Math.min(ageHours * 0.8, 1.5 + ((store.index * 7) % 11))),
      reason: {
        returned: RETURN_REASONS[versionIndex],
        rejected: REJECTION_REASON,
        approved: null,
        withdrawn: null,
      }[status],
    };
    const closedApplication = await context.transaction
      .updateTable("applications")
      .set({ status, ...(status !== "withdrawn" && decisionValues) })
      .where("id", "=", application.id)
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    const actorContext = createUserContext(context, status === "withdrawn" ? owner : approver);
    await recordTransition(actorContext, reference, closedApplication);
    await notifyDecision(actorContext, reference, closedApplication);
  }
}

export async function insertStore(
  context: TransactionContext,
  staff: SeededStaff,
  store: GeneratedStore,
): Promise<void> {
  const owner = staff.users[store.ownerUsername];
  await context.transaction
    .insertInto("stores")
    .values({
      id: store.id,
      owner_id: owner.id,
      owner_name: owner.name,
      team_id: owner.teamId,
      creator_id: owner.id,
      created_at: getPastDate(getSubmissionAgeHours(store, 1) + 0.25),
      photo_paths: store.photos.map((photo) => photo.path),
      ...buildFieldColumns(store.fields),
    })
    .execute();
  await context.transaction.insertInto("photos").values(store.photos).execute();
  await insertApplications(context, staff, store);
}
