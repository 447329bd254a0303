import { randomUUID } from "node:crypto";
import {
  getModificationError,
  pickStoreFields,
  type Application,
  type SubmitApplicationRequest,
} from "@awning/contract";
import { sql } from "kysely";
import type { Session } from "../database/session";
import type { Database } from "../database/tables";
import type { IdempotentResult } from "../database/transaction";
import { ApiError, createNotFoundError } from "../api-error";
import { resolveDecisionNotifications } from "../notifications/operations";
import { assertStoreRule, lockOwnStore } from "../stores/locking";
import { assertSyncVersion } from "../stores/operations";
import { APPLICATION_COLUMNS } from "../stores/selections";
import { findApplication, getApplication } from "./queries";
import { assertApplicationPending, recordTransition } from "./transitions";

export function submitApplication(
  session: Session,
  storeId: string,
  { id: applicationId = randomUUID(), note, syncVersion }: SubmitApplicationRequest,
): Promise<IdempotentResult<Application>> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const store = await lockOwnStore(context, storeId);
    const existingApplication = await findApplication(transaction, applicationId);
    if (existingApplication?.storeId === storeId) {
      return { value: existingApplication, isCreated: false };
    }
    assertStoreRule(store, getModificationError);
    assertSyncVersion(store, syncVersion);
    const application = await transaction
      .insertInto("applications")
      .values({
        id: applicationId,
        store_id: storeId,
        submitter_id: actor.id,
        submitter_name: actor.name,
        version: (store.latestApplication?.version ?? 0) + 1,
        snapshot: JSON.stringify({ ...pickStoreFields(store), photoPaths: store.photoPaths }),
        submission_note: note ?? null,
      })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirst();
    if (!application) {
      throw new ApiError(
        "ID_CONFLICT",
        `id ${applicationId} belongs to another store's application`,
      );
    }
    await recordTransition(context, store, application);
    if (store.latestApplication) await resolveDecisionNotifications(context, storeId);
    return { value: application, isCreated: true };
  });
}

/** An approver can read an application whose store is hidden, and must get 403 for it, not 404. */
async function getOwnStoreId(database: Database, applicationId: string): Promise<string> {
  const application = await database
    .selectFrom("applications")
    .select(["store_id as storeId", sql<boolean>`is_store_owner(store_id)`.as("isOwner")])
    .where("id", "=", applicationId)
    .executeTakeFirst();
  if (!application) throw createNotFoundError(`applicationId ${applicationId}`);
  if (!application.isOwner) {
    throw new ApiError("FORBIDDEN", `The user does not own storeId ${application.storeId}`);
  }
  return application.storeId;
}

export function withdrawApplication(session: Session, applicationId: string): Promise<Application> {
  return session.runTransaction(async (context) => {
    const { transaction } = context;
    const store = await lockOwnStore(context, await getOwnStoreId(transaction, applicationId));
    // Read under the lock: a decision may have committed before it was acquired.
    const currentApplication = await getApplication(transaction, applicationId);
    if (currentApplication.status === "withdrawn") return currentApplication;
    assertApplicationPending(applicationId, currentApplication);
    const application = await transaction
      .updateTable("applications")
      .set({ status: "withdrawn" })
      .where("id", "=", applicationId)
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordTransition(context, store, application);
    return application;
  });
}
