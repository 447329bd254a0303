import {
  areStoreFieldsEqual,
  buildStoreSearchText,
  getDeletionError,
  getModificationError,
  type CreateStoreRequest,
  type StoreDetail,
  type StoreFields,
  type UpdateStoreRequest,
} from "@awning/contract";
import type { Session } from "../database/session";
import type { Database, Tables } from "../database/tables";
import { findRow, type IdempotentResult } from "../database/transaction";
import { ApiError } from "../api-error";
import { publishStoreUpdate } from "./events";
import { assertStoreRule, lockOwnStore } from "./locking";
import { validateLookupValues } from "./lookup-values";
import { deleteUnreferencedPhotos } from "./photo-operations";
import { STORE_DETAIL_QUERY } from "./selections";

type FieldColumnName =
  | "name"
  | "category"
  | "contact_name"
  | "contact_phone"
  | "address"
  | "district"
  | "licence_no"
  | "search_text";

export function buildFieldColumns(fields: StoreFields): Pick<Tables["stores"], FieldColumnName> {
  return {
    name: fields.name,
    category: fields.category,
    contact_name: fields.contactName,
    contact_phone: fields.contactPhone,
    address: fields.address,
    district: fields.district,
    licence_no: fields.licenceNo,
    search_text: buildStoreSearchText(fields),
  };
}

function findStoreDetail(database: Database, storeId: string): Promise<StoreDetail | undefined> {
  return findRow(database, STORE_DETAIL_QUERY.where("id", "=", storeId));
}

export function createStore(
  session: Session,
  request: CreateStoreRequest,
): Promise<IdempotentResult<StoreDetail>> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    await validateLookupValues(transaction, request);
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto("stores")
      .values({
        id: request.id,
        owner_id: actor.id,
        owner_name: actor.name,
        team_id: actor.teamId,
        creator_id: actor.id,
        ...buildFieldColumns(request),
      })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    const store = await findStoreDetail(transaction, request.id);
    if (store?.ownerId !== actor.id) {
      throw new ApiError("ID_CONFLICT", `id ${request.id} belongs to another user's store`);
    }
    const isCreated = numInsertedOrUpdatedRows === 1n;
    if (isCreated) publishStoreUpdate(context, store);
    return { value: store, isCreated };
  });
}

export function updateStore(session: Session, request: UpdateStoreRequest): Promise<StoreDetail> {
  return session.runTransaction(async (context) => {
    const { transaction } = context;
    await validateLookupValues(transaction, request);
    const store = await lockOwnStore(context, request.id);
    const hasChanges = !areStoreFieldsEqual(store, request);
    const isStale = request.revision !== store.revision;
    // A stale request without changes is the replay of an update whose response was lost.
    if (hasChanges || !isStale) assertStoreRule(store, getModificationError);
    if (hasChanges) {
      if (isStale) {
        const message = `revision ${request.revision} is not the current revision ${store.revision}`;
        throw new ApiError("REVISION_CONFLICT", message);
      }
      await transaction
        .updateTable("stores")
        .set({ ...buildFieldColumns(request), revision: store.revision + 1 })
        .where("id", "=", store.id)
        .execute();
      publishStoreUpdate(context, store);
    }
    return (await findStoreDetail(transaction, store.id)) as StoreDetail;
  });
}

export function deleteStore(session: Session, storeId: string): Promise<void> {
  return session.runTransaction(async (context) => {
    const store = await lockOwnStore(context, storeId);
    assertStoreRule(store, getDeletionError);
    await deleteUnreferencedPhotos(context, store.photoPaths);
    await context.transaction.deleteFrom("stores").where("id", "=", storeId).execute();
    publishStoreUpdate(context, store);
  });
}
