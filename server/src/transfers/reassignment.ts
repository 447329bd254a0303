import { randomUUID } from "node:crypto";
import type { StoreStage } from "@awning/contract";
import { sql } from "kysely";
import { createValidationError } from "../api-error";
import { recordAuditEntry } from "../audit/entries";
import type { AdministratorContext } from "../audit/transaction";
import type { Database } from "../database/tables";
import { APPROVERS_ROOM, getLeaderRoom, getUserRoom } from "../realtime/rooms";
import { ADMINISTRATOR_ACTOR_NAME } from "../stores/status-operations";
import { formatCandidate, type OwnerCandidate } from "../users/owner-candidates";
import { insertTransfers, type TransferredStore } from "./batch";
import { notifyTransfer } from "./notifications";

type ReassignedStore = TransferredStore & {
  approvedName: string;
  ownerName: string;
  teamId: string;
  stage: StoreStage;
};

/** Locks one store, or every store of one owner. */
export function lockStoresForReassignment(
  transaction: Database,
  idColumn: "id" | "owner_id",
  id: string,
): Promise<ReassignedStore[]> {
  const query = transaction
    .selectFrom("stores")
    .select([
      "id",
      "name",
      sql<string>`coalesce(approved_snapshot ->> 'name', name)`.as("approvedName"),
      "stage",
      "owner_id as ownerId",
      "owner_name as ownerName",
      "team_id as teamId",
    ])
    .where(idColumn, "=", id);
  // Lock in id order: concurrent transfers deadlock otherwise.
  return query.orderBy("id").forNoKeyUpdate().execute();
}

/**
 * Transfers `stores`, which have one owner, to a salesperson of any team. Call it inside
 * `runOrganizationTransaction`, which keeps `newOwner` eligible.
 */
export async function reassignStores(
  context: AdministratorContext,
  stores: ReassignedStore[],
  newOwner: OwnerCandidate,
  reason: string | null,
): Promise<void> {
  const [store] = stores;
  if (!store) return;
  if (store.ownerId === newOwner.id) {
    throw createValidationError({ newOwner: `${newOwner.name} is the owner already.` });
  }
  const batch = {
    id: randomUUID(),
    stores,
    target: newOwner,
    administratorId: context.auditActor.id,
    actorName: ADMINISTRATOR_ACTOR_NAME,
    reason,
  };
  await insertTransfers(context.transaction, batch);
  await notifyTransfer(context, batch);
  context.publishMessage({
    kind: "event",
    name: "sync:required",
    payload: {},
    rooms: [
      getUserRoom(store.ownerId),
      getLeaderRoom(store.teamId),
      getUserRoom(newOwner.id),
      getLeaderRoom(newOwner.teamId),
      // The owner may not decide, so the transfer can change an approver's queue.
      ...(stores.some(({ stage }) => stage === "pending") ? [APPROVERS_ROOM] : []),
    ],
  });
  const isSingleStore = stores.length === 1;
  await recordAuditEntry(context, {
    action: isSingleStore ? "store.reassigned" : "user.storesReassigned",
    subject: isSingleStore
      ? { id: store.id, name: store.approvedName }
      : { id: store.ownerId, name: store.ownerName },
    oldValues: { Owner: store.ownerName },
    newValues: {
      Owner: formatCandidate(newOwner),
      Stores: isSingleStore ? null : stores.length.toLocaleString("en"),
      Reason: reason,
    },
  });
}
