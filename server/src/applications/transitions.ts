import type { Application } from "@awning/contract";
import type { UserTransactionContext } from "../database/session";
import { ApiError } from "../api-error";
import {
  publishApplicationUpdate,
  publishStoreUpdate,
  type StoreReference,
} from "../stores/events";

/** Appends the timeline entry for `application`'s new status and publishes the socket events. */
export async function recordTransition(
  context: UserTransactionContext,
  store: StoreReference,
  application: Application,
): Promise<void> {
  const isSubmission = application.status === "pending";
  await context.transaction
    .insertInto("application_events")
    .values({
      store_id: store.id,
      application_id: application.id,
      version: application.version,
      actor_id: context.actor.id,
      actor_name: context.actor.name,
      from_status: isSubmission ? null : "pending",
      to_status: application.status,
      note: isSubmission ? application.submissionNote : application.reason,
      at: isSubmission ? application.submittedAt : (application.decidedAt ?? undefined),
    })
    .execute();
  publishStoreUpdate(context, store);
  publishApplicationUpdate(context, store, application.id);
}

export function assertApplicationPending(
  applicationId: string,
  { status, approverName, decidedAt }: Pick<Application, "status" | "approverName" | "decidedAt">,
): void {
  if (status === "pending") return;
  const message = `applicationId ${applicationId} has status ${status}`;
  throw status === "withdrawn"
    ? new ApiError("APPLICATION_WITHDRAWN", message)
    : new ApiError("APPLICATION_ALREADY_DECIDED", message, { status, approverName, decidedAt });
}
