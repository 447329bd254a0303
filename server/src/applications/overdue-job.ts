import { OVERDUE_HOURS } from "@awning/contract";
import { sql } from "kysely";
import { equalsAny } from "../database/expressions";
import { runSystemTransaction, type TransactionContext } from "../database/transaction";
import { createNotifications, getOwnerAndLeaderIds } from "../notifications/delivery";
import type { Services } from "../services";

const BATCH_SIZE = 50;

const IS_NEWLY_OVERDUE = sql<boolean>`applications.status = 'pending' and not is_overdue_notified
  and submitted_at < now() - make_interval(hours => ${OVERDUE_HOURS})`;

/** Returns the number of stores that it locked. */
async function notifyOverdueBatch(context: TransactionContext): Promise<number> {
  const { transaction } = context;
  // A store that another transaction has locked is left to that process or to the next run.
  const stores = await transaction
    .selectFrom("stores")
    .innerJoin("applications", "applications.store_id", "stores.id")
    .select("stores.id")
    .where(IS_NEWLY_OVERDUE)
    .orderBy("submitted_at")
    .limit(BATCH_SIZE)
    .forNoKeyUpdate("stores")
    .skipLocked()
    .execute();
  if (stores.length === 0) return 0;

  const storeIds = stores.map((store) => store.id);
  const applications = await transaction
    .updateTable("applications")
    .from("stores")
    .set({ is_overdue_notified: true })
    .whereRef("stores.id", "=", "applications.store_id")
    .where(equalsAny("store_id", storeIds))
    .where(IS_NEWLY_OVERDUE)
    .returning([
      "applications.id",
      "store_id as storeId",
      "submitter_name as submitterName",
      "stores.name as storeName",
      "owner_id as ownerId",
      "team_id as teamId",
    ])
    .execute();
  const approvers = await transaction
    .selectFrom("users")
    .select("id")
    .where(sql<boolean>`active and 'approver' = any(roles)`)
    .execute();

  for (const application of applications) {
    const recipientIds = [
      ...(await getOwnerAndLeaderIds(transaction, application)),
      ...approvers.map((approver) => approver.id),
    ];
    await createNotifications(context, recipientIds, {
      type: "overdue",
      title: `${application.storeName} is overdue`,
      body: `Submitted by ${application.submitterName} and waiting over ${OVERDUE_HOURS} hours for a decision.`,
      storeId: application.storeId,
      applicationId: application.id,
    });
  }
  return stores.length;
}

/** Notifies the owner, their leader and the approvers, once per application. */
export async function notifyOverdueApplications(
  services: Services,
  signal?: AbortSignal,
): Promise<void> {
  let storeCount: number;
  do {
    storeCount = await runSystemTransaction(services, notifyOverdueBatch);
  } while (storeCount === BATCH_SIZE && !signal?.aborted);
}
