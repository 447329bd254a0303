import { randomUUID } from "node:crypto";
import { getModificationError, pickStoreFields, type Application } from "@awning/contract";
import type { Session } from "../database/session";
import type { IdempotentResult } from "../database/transaction";
import { ApiError } from "../http/api-error";
import { assertStoreRule, lockOwnStore } from "../stores/locking";
import { APPLICATION_COLUMNS } from "../stores/selections";
import { findApplication, getApplication } from "./queries";
import { assertApplicationPending, recordTransition } from "./transitions";

export function submitApplication(
  session: Session,
  storeId: string,
  applicationId: string = randomUUID(),
): Promise<IdempotentResult<Application>> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const store = await lockOwnStore(context, storeId);
    const existingApplication = await findApplication(transaction, applicationId);
    if (existingApplication?.storeId === storeId) {
      return { value: existingApplication, isCreated: false };
    }
    assertStoreRule(store, getModificationError);
    const application = await transaction
      .insertInto("applications")
      .values({
        id: applicationId,
        store_id: storeId,
        submitter_id: actor.id,
        submitter_name: actor.name,
        version: (store.latestApplication?.version ?? 0) + 1,
        snapshot: JSON.stringify({ ...pickStoreFields(store), photoPaths: store.photoPaths }),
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
    return { value: application, isCreated: true };
  });
}

export function withdrawApplication(session: Session, applicationId: string): Promise<Application> {
  return session.runTransaction(async (context) => {
    const { transaction } = context;
    const { storeId } = await getApplication(transaction, applicationId);
    const store = await lockOwnStore(context, storeId);
    // Read again: a decision may have committed before the lock was acquired.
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
