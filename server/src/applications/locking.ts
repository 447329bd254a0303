import type { Application } from "@awning/contract";
import { sql } from "kysely";
import { ApiError, createNotFoundError } from "../api-error";
import type { Actor } from "../database/session";
import type { Database } from "../database/tables";
import { assertApplicationPending } from "./transitions";

export type LockedApplication = { ownerId: string; teamId: string } & Pick<
  Application,
  "id" | "submitterId" | "status" | "version" | "approverId" | "approverName" | "decidedAt"
>;

/** For approvers: locks the application's store. It also finds closed applications that are hidden. */
export async function lockApplication(
  transaction: Database,
  id: string,
): Promise<LockedApplication> {
  const { rows } = await sql<Omit<LockedApplication, "id">>`
    select owner_id as "ownerId", team_id as "teamId", submitter_id as "submitterId", status,
      version, approver_id as "approverId", approver_name as "approverName",
      format_timestamp(decided_at) as "decidedAt"
    from lock_application_for_decision(${id})`.execute(transaction);
  if (!rows[0]) throw createNotFoundError(`applicationId ${id}`);
  return { id, ...rows[0] };
}

export function assertDecidable(application: LockedApplication, actor: Actor): void {
  if (actor.id === application.submitterId || actor.id === application.ownerId) {
    const message = `userId ${actor.id} submitted applicationId ${application.id} or owns its store`;
    throw new ApiError("SELF_APPROVAL", message);
  }
  assertApplicationPending(application.id, application);
}
