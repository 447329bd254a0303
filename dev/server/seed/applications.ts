import {
  HOUR_MS,
  type Application,
  type ApplicationStatus,
  type StoreSnapshot,
} from "@awning/contract";
import type { Updateable } from "kysely";
import { notifyDecision } from "../../../server/src/applications/decision";
import { recordTransition } from "../../../server/src/applications/transitions";
import type { UserTransactionContext } from "../../../server/src/database/session";
import type { Database, Tables } from "../../../server/src/database/tables";
import type { TransactionContext } from "../../../server/src/database/transaction";
import { APPLICATION_COLUMNS } from "../../../server/src/stores/selections";
import type { SeededStaff, SeededUser } from "./staff";
import { getPastDate, getSubmissionAgeHours, type GeneratedStore } from "./stores";

/** No app renews a seeded claim, which would otherwise expire before anyone has signed in. */
const SEEDED_CLAIM_DURATION_MS = 14 * 24 * HOUR_MS;

function createUserContext(context: TransactionContext, user: SeededUser): UserTransactionContext {
  return { ...context, actor: { ...user, roles: [] } };
}

/** An earlier version lacks the house number and the last photo. */
function buildSnapshot({ fields, photos }: GeneratedStore, isLatest: boolean): StoreSnapshot {
  const photoPaths = photos.map((photo) => photo.path);
  if (isLatest) return { ...fields, photoPaths };
  const address = fields.address.replace(/^\d+ /, "");
  return { ...fields, address, photoPaths: photoPaths.slice(0, -1) };
}

function buildReasonColumns(
  status: ApplicationStatus,
  { snapshot }: Application,
  isLatest: boolean,
): Updateable<Tables["applications"]> {
  if (status === "rejected")
    return { reason: "The licence has expired. Ask the owner for the renewed one." };
  if (status !== "returned") return {};
  return {
    reason: isLatest
      ? "The house number does not match the licence, and the licence photo is blurred."
      : "The address is incomplete, and a photo is missing.",
    flagged_fields: ["address"],
    flagged_photo_paths: isLatest ? snapshot.photoPaths.slice(-1) : [],
  };
}

async function insertClaim(
  database: Database,
  applicationId: string,
  approver: SeededUser,
): Promise<void> {
  await database
    .insertInto("application_claims")
    .values({
      application_id: applicationId,
      approver_id: approver.id,
      approver_name: approver.name,
      expires_at: new Date(Date.now() + SEEDED_CLAIM_DURATION_MS),
    })
    .execute();
}

export async function insertApplications(
  context: TransactionContext,
  { users }: SeededStaff,
  store: GeneratedStore,
): Promise<void> {
  const { transaction } = context;
  const owner = users[store.ownerUsername];
  const approver = store.index % 3 === 2 ? users.approver2 : users.approver1;
  const reference = { id: store.id, ownerId: owner.id, teamId: owner.teamId };
  for (const [versionIndex, status] of store.applicationStatuses.entries()) {
    const version = versionIndex + 1;
    const ageHours = getSubmissionAgeHours(store, version);
    const isLatest = version === store.applicationStatuses.length;
    const application = await transaction
      .insertInto("applications")
      .values({
        store_id: store.id,
        submitter_id: owner.id,
        submitter_name: owner.name,
        submitted_at: getPastDate(ageHours),
        version,
        snapshot: JSON.stringify(buildSnapshot(store, isLatest)),
        submission_note: isLatest ? store.submissionNote : null,
      })
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordTransition(createUserContext(context, owner), reference, application);
    if (status === "pending") {
      if (store.claimantUsername)
        await insertClaim(transaction, application.id, users[store.claimantUsername]);
      continue;
    }

    const decisionColumns = {
      approver_id: approver.id,
      approver_name: approver.name,
      decided_at: getPastDate(ageHours - Math.min(ageHours * 0.8, 1.5 + ((store.index * 7) % 11))),
      ...buildReasonColumns(status, application, isLatest),
    };
    const closedApplication = await transaction
      .updateTable("applications")
      .set({ status, ...(status !== "withdrawn" && decisionColumns) })
      .where("id", "=", application.id)
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    const actorContext = createUserContext(context, status === "withdrawn" ? owner : approver);
    await recordTransition(actorContext, reference, closedApplication);
    await notifyDecision(actorContext, reference, closedApplication);
  }
}
