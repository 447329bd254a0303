import {
  getApprovedValues,
  getLatestApplicationStatus,
  type StoreState,
  type StoreStatus,
} from "@awning/contract";
import { recordAuditEntry } from "../audit/entries";
import type { AdministratorContext } from "../audit/transaction";
import type { Database } from "../database/tables";
import { ApiError, createValidationError } from "../api-error";
import { createNotifications, getOwnerAndLeaderIds } from "../notifications/delivery";
import { publishApplicationUpdate, publishStoreUpdate } from "./events";
import { lockStore } from "./locking";

export const STORE_STATUS_ACTIONS = ["suspend", "reactivate", "close", "reopen"] as const;
export type StoreStatusAction = (typeof STORE_STATUS_ACTIONS)[number];

export interface StoreStatusChange {
  storeId: string;
  action: StoreStatusAction;
  reason: string;
}

interface StatusColumns {
  status: StoreStatus;
  status_reason: string | null;
}

/** The timeline's actor name. Staff do not see administrators' usernames. */
export const ADMINISTRATOR_ACTOR_NAME = "Administrator";

const ACTIONS_BY_STATUS: Record<StoreStatus, StoreStatusAction[]> = {
  draft: ["close"],
  active: ["suspend", "close"],
  suspended: ["reactivate", "close"],
  closed: ["reopen"],
};

export function getStoreStatusActions(store: Pick<StoreState, "status">): StoreStatusAction[] {
  return ACTIONS_BY_STATUS[store.status];
}

/** Returns the status, and the suspension's reason, that the store had when it was closed. */
async function getStatusBeforeClosing(database: Database, storeId: string): Promise<StatusColumns> {
  const events = await database
    .selectFrom("store_status_events")
    .select(["from_status", "to_status", "note"])
    .where("store_id", "=", storeId)
    .orderBy("sequence_number", "desc")
    .execute();
  const status = events[0]?.from_status ?? "draft";
  const suspension = events.find(
    (event) => event.from_status === "active" && event.to_status === "suspended",
  );
  return { status, status_reason: status === "suspended" ? (suspension?.note ?? null) : null };
}

async function getNextStatus(
  database: Database,
  change: StoreStatusChange,
): Promise<StatusColumns> {
  switch (change.action) {
    case "suspend":
      return { status: "suspended", status_reason: change.reason };
    case "reactivate":
      return { status: "active", status_reason: null };
    case "close":
      return { status: "closed", status_reason: change.reason };
    case "reopen":
      return getStatusBeforeClosing(database, change.storeId);
  }
}

/** Applies an administrator's action. A suspension notifies the owner and their leader. */
export async function changeStoreStatus(
  context: AdministratorContext,
  change: StoreStatusChange,
): Promise<void> {
  const { transaction } = context;
  const { storeId, action, reason } = change;
  const store = await lockStore(transaction, storeId);
  if (!getStoreStatusActions(store).includes(action)) {
    throw createValidationError({
      action: `You can't ${action} a store that is ${store.status}.`,
    });
  }
  if (action === "close" && getLatestApplicationStatus(store) === "pending") {
    throw new ApiError("APPLICATION_PENDING", `storeId ${storeId} has a pending application`);
  }
  const columns = await getNextStatus(transaction, change);
  await transaction.updateTable("stores").set(columns).where("id", "=", storeId).execute();
  await transaction
    .insertInto("store_status_events")
    .values({
      store_id: storeId,
      administrator_id: context.auditActor.id,
      actor_name: ADMINISTRATOR_ACTOR_NAME,
      from_status: store.status,
      to_status: columns.status,
      note: reason,
    })
    .execute();
  publishStoreUpdate(context, store);
  if (store.latestApplication?.status === "pending") {
    publishApplicationUpdate(context, store, store.latestApplication.id);
  }
  await recordAuditEntry(context, {
    action: "store.statusChanged",
    subject: { id: storeId, name: getApprovedValues(store).name },
    oldValues: { Status: store.status },
    newValues: { Status: columns.status, Reason: reason },
  });
  if (action !== "suspend") return;
  await createNotifications(context, await getOwnerAndLeaderIds(transaction, store), {
    type: "suspended",
    title: `${store.name} was suspended`,
    body: reason,
    storeId,
    applicationId: null,
  });
}
