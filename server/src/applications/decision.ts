import type { Application, ApplicationOutcome, DecisionRequest } from "@awning/contract";
import { CURRENT_TIME } from "../database/expressions";
import type { Session, UserTransactionContext } from "../database/session";
import { ApiError, createValidationError } from "../api-error";
import { createNotifications, getOwnerAndLeaderIds } from "../notifications/delivery";
import type { StoreReference } from "../stores/events";
import { APPLICATION_COLUMNS } from "../stores/selections";
import { assertDecidable, lockApplication } from "./locking";
import { getApplication } from "./queries";
import { recordTransition } from "./transitions";

const NOTIFICATION_TITLE_SUFFIXES = {
  returned: "was returned for changes",
  rejected: "was rejected",
};

/** Notifies the owner and their leader if `application` was returned or rejected. */
export async function notifyDecision(
  context: UserTransactionContext,
  store: StoreReference,
  { id, status, reason, snapshot }: Application,
): Promise<void> {
  if (status !== "returned" && status !== "rejected") return;
  await createNotifications(context, await getOwnerAndLeaderIds(context.transaction, store), {
    type: status,
    title: `${snapshot.name} ${NOTIFICATION_TITLE_SUFFIXES[status]}`,
    body: `${context.actor.name}: ${reason ?? ""}`,
    storeId: store.id,
    applicationId: id,
  });
}

export function decideApplication(
  session: Session,
  applicationId: string,
  { decision, reason, version, flaggedFields, flaggedPhotoPaths }: DecisionRequest,
): Promise<Application> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const lockedApplication = await lockApplication(transaction, applicationId);
    if (
      lockedApplication.approverId === actor.id &&
      lockedApplication.status === decision &&
      lockedApplication.version === version
    ) {
      return getApplication(transaction, applicationId);
    }
    assertDecidable(lockedApplication, actor);
    if (version !== lockedApplication.version) {
      const message = `version ${version} differs from the application's version ${lockedApplication.version}`;
      throw new ApiError("APPLICATION_VERSION_MISMATCH", message);
    }
    if (flaggedPhotoPaths.length > 0) {
      const { snapshot } = await getApplication(transaction, applicationId);
      if (!flaggedPhotoPaths.every((path) => snapshot.photoPaths.includes(path))) {
        throw createValidationError({ flaggedPhotoPaths: "Mark only photos of this application." });
      }
    }

    const application = await transaction
      .updateTable("applications")
      .set({
        status: decision,
        reason,
        flagged_fields: flaggedFields,
        flagged_photo_paths: flaggedPhotoPaths,
        approver_id: actor.id,
        approver_name: actor.name,
        decided_at: CURRENT_TIME,
      })
      .where("id", "=", applicationId)
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    const store = {
      id: application.storeId,
      ownerId: lockedApplication.ownerId,
      teamId: lockedApplication.teamId,
    };
    await recordTransition(context, store, application);
    await notifyDecision(context, store, application);
    return application;
  });
}

/** The lock waits for a decision in progress, such as one whose response the client has lost. */
export async function getApplicationOutcome(
  session: Session,
  id: string,
): Promise<ApplicationOutcome> {
  const { status, approverId, approverName, decidedAt } = await session.runTransaction(
    ({ transaction }) => lockApplication(transaction, id),
  );
  return { status, approverId, approverName, decidedAt };
}
