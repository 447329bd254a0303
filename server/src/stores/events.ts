import type { StoreSummary } from "@awning/contract";
import type { TransactionContext } from "../database/transaction";
import { APPROVERS_ROOM, getLeaderRoom, getUserRoom } from "../realtime/rooms";

export type StoreReference = Pick<StoreSummary, "id" | "ownerId" | "teamId">;

/** `otherOwnerId` is the second party of a transfer. */
export function publishStoreUpdate(
  context: TransactionContext,
  store: StoreReference,
  otherOwnerId = store.ownerId,
): void {
  const ownerRooms = [...new Set([store.ownerId, otherOwnerId])].map(getUserRoom);
  context.publishMessage({
    kind: "event",
    name: "store:updated",
    payload: { storeId: store.id },
    rooms: [getLeaderRoom(store.teamId), ...ownerRooms],
  });
}

export function publishApplicationUpdate(
  context: TransactionContext,
  store: StoreReference,
  applicationId: string,
): void {
  context.publishMessage({
    kind: "event",
    name: "application:updated",
    payload: { applicationId, storeId: store.id },
    rooms: [getUserRoom(store.ownerId), getLeaderRoom(store.teamId), APPROVERS_ROOM],
  });
}
