import { sql } from "kysely";
import { runAuditedTransaction } from "../../../server/src/audit/transaction";
import { createSession, revokeSession } from "../../../server/src/auth/sessions";
import { Session } from "../../../server/src/database/session";
import type { Database } from "../../../server/src/database/tables";
import { hashToken } from "../../../server/src/database/tokens";
import { runSystemTransaction } from "../../../server/src/database/transaction";
import type { Services } from "../../../server/src/services";
import { updateStore } from "../../../server/src/stores/operations";
import { changeStoreStatus } from "../../../server/src/stores/status-operations";
import { transferStores } from "../../../server/src/transfers/operations";
import { insertApplications } from "./applications";
import { seedArticles } from "./articles";
import { seedStaff, type SeededStaff, type SeededUser } from "./staff";
import { LOOKUP_ROWS } from "./store-fields";
import { STORE_PLANS } from "./store-plans";
import { generateStore, insertStore, insertStoreActivity, type GeneratedStore } from "./stores";

async function runAsUser(
  services: Services,
  user: SeededUser,
  operation: (session: Session) => Promise<unknown>,
): Promise<void> {
  const { token } = await createSession(services, user.id);
  const session = new Session(services, hashToken(token));
  await operation(session);
  await revokeSession(session);
}

/** Applies edits, status changes and transfers through the operations that record their actor. */
async function seedStoreChanges(
  services: Services,
  { users, administrator }: SeededStaff,
  stores: GeneratedStore[],
): Promise<void> {
  for (const store of stores) {
    const { id, fields, unapprovedChanges, statusChange, transferTargetUsername } = store;
    if (unapprovedChanges) {
      await runAsUser(services, users[store.ownerUsername], (session) =>
        updateStore(session, { id, revision: 1, ...fields, ...unapprovedChanges }),
      );
    }
    if (statusChange) {
      await runAuditedTransaction(services, administrator, (context) =>
        changeStoreStatus(context, { storeId: id, ...statusChange }),
      );
    }
    if (transferTargetUsername) {
      const toUserId = users[transferTargetUsername].id;
      const reason = "This street moves to a new route.";
      await runAsUser(services, users.leader1, (session) =>
        transferStores(session, { storeIds: [id], toUserId, reason }),
      );
    }
  }
}

/** Operations record the current time. This moves those times to follow the events' own. */
async function backdateRecords(database: Database): Promise<void> {
  await sql`
    update application_events set at = submitted_at + interval '2 hours'
    from applications where applications.id = application_id and to_status = 'withdrawn';
    update transfers set at = at - interval '20 hours';
    update store_edits set at = at - interval '5 hours';
    update store_status_events set at = at - interval '3 days';
    update notifications set created_at = coalesce(
      (select decided_at from applications where applications.id = application_id),
      (select at from transfers where transfers.store_id = notifications.store_id),
      (select at from store_status_events events where events.store_id = notifications.store_id));
    update stores set updated_at = greatest(
      created_at,
      (select max(at) from application_events where store_id = stores.id),
      (select max(at) from store_edits where store_id = stores.id),
      (select max(at) from transfers where store_id = stores.id),
      (select max(at) from store_status_events where store_id = stores.id))`.execute(database);
}

/** Leaves only recent notifications unread and recent updates unseen, with their backdated times. */
async function markOldChangesSeen(database: Database): Promise<void> {
  const cutoffTime = sql`now() - interval '30 hours'`;
  await sql`
    update notifications set read = true where created_at < ${cutoffTime};
    update stores set unseen_update = null where id in (select store_id from store_edits);
    update stores set unseen_update = case when updated_at >= ${cutoffTime} then
      jsonb_set(unseen_update::jsonb, '{at}', to_jsonb(format_timestamp(updated_at)))::json
    end`.execute(database);
}

/** Fills a database with invented data, unless it has an account and so may be a real one. */
export async function seedDatabaseOnce(services: Services): Promise<void> {
  const { systemDatabase, fileStorage } = services;
  for (const table of ["users", "administrators"] as const) {
    if (await systemDatabase.selectFrom(table).select("id").limit(1).executeTakeFirst()) return;
  }
  console.log("Seeding the development database…");

  const stores = await Promise.all(
    STORE_PLANS.map((plan, index) => generateStore(fileStorage, plan, index)),
  );
  const staff = await runSystemTransaction(services, async (context) => {
    await context.transaction.insertInto("lookup_values").values(LOOKUP_ROWS).execute();
    const seededStaff = await seedStaff(context.transaction);
    for (const store of stores) {
      await insertStore(context.transaction, seededStaff, store);
      await insertApplications(context, seededStaff, store);
      await insertStoreActivity(context.transaction, seededStaff, store);
    }
    return seededStaff;
  });
  await seedStoreChanges(services, staff, stores);
  await backdateRecords(systemDatabase);
  await markOldChangesSeen(systemDatabase);
  await seedArticles(services);
}
