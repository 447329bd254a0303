import type { CreateNoteRequest, StoreNote } from "@awning/contract";
import { sql } from "kysely";
import { ApiError } from "../api-error";
import type { Session } from "../database/session";
import { findRow, type IdempotentResult } from "../database/transaction";
import { getUserRoom } from "../realtime/rooms";
import { publishStoreUpdate } from "./events";
import { lockStore } from "./locking";
import { NOTE_QUERY } from "./selections";

export function createNote(
  session: Session,
  storeId: string,
  { id, text }: CreateNoteRequest,
): Promise<IdempotentResult<StoreNote>> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const store = await lockStore(transaction, storeId);
    const keyColumns = { id, store_id: storeId, author_id: actor.id };
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto("store_notes")
      .values({ ...keyColumns, author_name: actor.name, text })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    const note = await findRow(
      transaction,
      NOTE_QUERY.where((builder) => builder.and(keyColumns)),
    );
    if (!note)
      throw new ApiError("ID_CONFLICT", `id ${id} belongs to another store's or author's note`);
    const isCreated = numInsertedOrUpdatedRows === 1n;
    if (isCreated) publishStoreUpdate(context, store);
    return { value: note, isCreated };
  });
}

export function markUpdatesSeen(session: Session, updateIds: string[]): Promise<void> {
  return session.runTransaction(async ({ transaction, actor, publishMessage }) => {
    const { rows } = await sql<{ storeId: string }>`
      select mark_updates_seen(${updateIds}) as "storeId"`.execute(transaction);
    for (const payload of rows) {
      publishMessage({
        kind: "event",
        name: "store:updated",
        payload,
        rooms: [getUserRoom(actor.id)],
      });
    }
  });
}
