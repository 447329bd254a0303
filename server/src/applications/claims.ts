import { CLAIM_DURATION_MS, type ApplicationClaim } from "@awning/contract";
import { sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { formatTimestamp, queryBuilder } from "../database/expressions";
import type { Session, UserTransactionContext } from "../database/session";
import { publishApplicationUpdate } from "../stores/events";
import { assertDecidable, lockApplication } from "./locking";

const CLAIM_COLUMNS = [
  "approver_id as approverId",
  "approver_name as approverName",
  formatTimestamp("expires_at").as("expiresAt"),
] as const;

/** The unexpired claim of a row of `applications`, or null. */
export const CURRENT_CLAIM = jsonObjectFrom(
  queryBuilder
    .selectFrom("application_claims")
    .select(CLAIM_COLUMNS)
    .where(sql<boolean>`application_id = applications.id and expires_at > now()`),
).as("claim");

async function acquireClaim(
  context: UserTransactionContext,
  applicationId: string,
): Promise<ApplicationClaim> {
  const { transaction, actor } = context;
  const application = await lockApplication(transaction, applicationId);
  assertDecidable(application, actor);
  const { storeId, claim } = await transaction
    .selectFrom("applications")
    .select(["store_id as storeId", CURRENT_CLAIM])
    .where("id", "=", applicationId)
    .executeTakeFirstOrThrow();
  if (claim && claim.approverId !== actor.id) return claim;
  // A renewal publishes nothing, because each event makes every approver refetch the queue.
  if (!claim) publishApplicationUpdate(context, { ...application, id: storeId }, applicationId);
  const columns = {
    approver_id: actor.id,
    approver_name: actor.name,
    expires_at: sql<Date>`now() + ${sql.lit(CLAIM_DURATION_MS)} * interval '1 millisecond'`,
  };
  return transaction
    .insertInto("application_claims")
    .values({ application_id: applicationId, ...columns })
    .onConflict((conflict) => conflict.column("application_id").doUpdateSet(columns))
    .returning(CLAIM_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Creates or renews the user's claim, unless another approver holds one. Returns the holder's. */
export function claimApplication(
  session: Session,
  applicationId: string,
): Promise<ApplicationClaim> {
  return session.runTransaction((context) => acquireClaim(context, applicationId));
}

/**
 * Claims the first unclaimed application after `previousId`, or else the oldest one, so that a
 * skipped application does not reopen after every decision. Returns its id, or null.
 */
export function claimNextApplication(
  session: Session,
  previousId: string | null = null,
): Promise<string | null> {
  return session.runTransaction(async (context) => {
    const { id } = await context.transaction
      .selectNoFrom(
        sql<string | null>`
          coalesce(lock_next_application(${previousId}), lock_next_application(null))`.as("id"),
      )
      .executeTakeFirstOrThrow();
    if (id) await acquireClaim(context, id);
    return id;
  });
}

/** Does nothing unless the user holds the claim. */
export function releaseClaim(session: Session, applicationId: string): Promise<void> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const application = await lockApplication(transaction, applicationId);
    const deletedClaim = await transaction
      .deleteFrom("application_claims")
      .where("application_id", "=", applicationId)
      .where("approver_id", "=", actor.id)
      .returning(
        sql<string>`(select store_id from applications where id = application_id)`.as("storeId"),
      )
      .executeTakeFirst();
    if (!deletedClaim) return;
    publishApplicationUpdate(context, { ...application, id: deletedClaim.storeId }, applicationId);
  });
}
