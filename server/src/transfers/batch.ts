import { MAX_TRANSFER_STORE_COUNT, type StoreSummary } from "@awning/contract";
import { sql } from "kysely";
import { equalsAny } from "../database/expressions";
import type { Database } from "../database/tables";

export type TransferredStore = Pick<StoreSummary, "id" | "name" | "ownerId">;

export interface TransferBatch {
  id: string;
  /** Locked, and with their previous owners. */
  stores: TransferredStore[];
  target: { id: string; name: string };
  /** Exactly one of `leaderId` and `administratorId` is set. */
  leaderId?: string;
  administratorId?: string;
  actorName: string;
  reason: string | null;
}

/** Inserting a `transfers` row changes the store's owner. */
export async function insertTransfers(transaction: Database, batch: TransferBatch): Promise<void> {
  const storeIds = batch.stores.map(({ id }) => id);
  // One statement for thousands of stores could exceed the statement timeout.
  for (let offset = 0; offset < storeIds.length; offset += MAX_TRANSFER_STORE_COUNT) {
    const hasId = equalsAny("id", storeIds.slice(offset, offset + MAX_TRANSFER_STORE_COUNT));
    await sql`
      insert into transfers (store_id, from_user_id, from_user_name, to_user_id, to_user_name,
        by_user_id, administrator_id, by_user_name, batch_id, reason)
      select id, owner_id, owner_name, ${batch.target.id}, ${batch.target.name}, ${batch.leaderId},
        ${batch.administratorId}, ${batch.actorName}, ${batch.id}, ${batch.reason}
      from stores where ${hasId}`.execute(transaction);
  }
}
