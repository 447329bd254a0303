import { randomUUID } from "node:crypto";
import type { Transfer, TransferRequest } from "@awning/contract";
import type { NotNull } from "kysely";
import { formatTimestamp } from "../database/expressions";
import type { Session } from "../database/session";
import type { Database } from "../database/tables";
import type { IdempotentResult } from "../database/transaction";
import { ApiError } from "../api-error";
import { publishApplicationUpdate, publishStoreUpdate } from "../stores/events";
import { lockNewOwner, lockStores } from "../stores/locking";
import { insertTransfers } from "./batch";
import { notifyTransfer } from "./notifications";

function listBatchTransfers(database: Database, batchId: string): Promise<Transfer[]> {
  return database
    .selectFrom("transfers")
    .select([
      "id",
      "store_id as storeId",
      "from_user_id as fromUserId",
      "to_user_id as toUserId",
      "by_user_id as byUserId",
      "reason",
      formatTimestamp("at").as("at"),
    ])
    .where("batch_id", "=", batchId)
    .where("by_user_id", "is not", null)
    .$narrowType<{ byUserId: NotNull }>()
    .orderBy("store_id")
    .execute();
}

function assertSameBatch(transfers: Transfer[], request: TransferRequest): void {
  const isSameBatch =
    transfers.length === request.storeIds.length &&
    transfers.every(
      ({ storeId, toUserId }) =>
        toUserId === request.toUserId && request.storeIds.includes(storeId),
    );
  if (!isSameBatch) {
    const message = `batchId ${String(request.batchId)} was used with other storeIds or toUserId`;
    throw new ApiError("ID_CONFLICT", message);
  }
}

/** Transfers all of `request.storeIds` or none. */
export function transferStores(
  session: Session,
  request: TransferRequest,
): Promise<IdempotentResult<Transfer[]>> {
  const { storeIds, toUserId, reason, batchId = randomUUID() } = request;
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const stores = await lockStores(transaction, storeIds);
    const existingTransfers = await listBatchTransfers(transaction, batchId);
    if (existingTransfers.length > 0) {
      assertSameBatch(existingTransfers, request);
      return { value: existingTransfers, isCreated: false };
    }

    const target = await lockNewOwner(transaction, toUserId);
    if (!target) {
      const message = `toUserId ${toUserId} is not an active salesperson or leader of teamId ${actor.teamId}`;
      throw new ApiError("INVALID_TRANSFER_TARGET", message);
    }
    const ownedIds = stores.filter((store) => store.ownerId === toUserId).map((store) => store.id);
    if (ownedIds.length > 0) {
      const message = `toUserId ${toUserId} already owns ${ownedIds.length} of storeIds`;
      throw new ApiError("ALREADY_OWNER", message, { storeIds: ownedIds });
    }

    const batch = {
      id: batchId,
      stores,
      target,
      leaderId: actor.id,
      actorName: actor.name,
      reason,
    };
    await insertTransfers(transaction, batch);
    for (const store of stores) {
      publishStoreUpdate(context, store, toUserId);
      // The owner may not decide, so the transfer can change an approver's queue.
      if (store.latestApplication?.status === "pending") {
        publishApplicationUpdate(
          context,
          { ...store, ownerId: toUserId },
          store.latestApplication.id,
        );
      }
    }
    await notifyTransfer(context, batch);
    return { value: await listBatchTransfers(transaction, batchId), isCreated: true };
  });
}
