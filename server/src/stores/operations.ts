import {
  areStoreFieldsEqual,
  getArchiveError,
  getDeletionError,
  getModificationError,
  storeSnapshotSchema,
  type CreateStoreRequest,
  type StoreDetail,
  type StoreFields,
  type UpdateStoreRequest,
} from "@awning/contract";
import type { Session, UserTransactionContext } from "../database/session";
import type { Database } from "../database/tables";
import { findRow, type IdempotentResult } from "../database/transaction";
import { ApiError } from "../api-error";
import { publishStoreUpdate } from "./events";
import { buildFieldColumns } from "./field-columns";
import {
  assertStoreRule,
  lockNewOwner,
  lockOwnStore,
  writeStoreColumns,
  type LockedStore,
  type StoreColumns,
} from "./locking";
import { resolveLookupValues } from "./lookup-values";
import { deleteUnreferencedPhotos } from "./photo-operations";
import { STORE_DETAIL_QUERY } from "./selections";

function findStoreDetail(database: Database, storeId: string): Promise<StoreDetail | undefined> {
  return findRow(database, STORE_DETAIL_QUERY.where("id", "=", storeId));
}

export function createStore(
  session: Session,
  request: CreateStoreRequest,
): Promise<IdempotentResult<StoreDetail>> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const fields = await resolveLookupValues(transaction, request);
    const owner = await lockNewOwner(transaction, actor.id);
    if (!owner) throw new ApiError("FORBIDDEN", `userId ${actor.id} can no longer own stores`);
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto("stores")
      .values({
        id: request.id,
        owner_id: owner.id,
        owner_name: owner.name,
        team_id: owner.teamId,
        creator_id: owner.id,
        ...buildFieldColumns(fields),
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

/** Runs `operation` with the owner's store locked, and returns the store as it is afterwards. */
function modifyStore(
  session: Session,
  storeId: string,
  operation: (context: UserTransactionContext, store: LockedStore) => Promise<void>,
): Promise<StoreDetail> {
  return session.runTransaction(async (context) => {
    await operation(context, await lockOwnStore(context, storeId));
    return (await findStoreDetail(context.transaction, storeId)) as StoreDetail;
  });
}

function assertCurrentRevision(store: LockedStore, revision: number): void {
  if (revision === store.revision) return;
  const message = `revision ${revision} is not the current revision ${store.revision}`;
  throw new ApiError("REVISION_CONFLICT", message);
}

export function assertSyncVersion(store: LockedStore, syncVersion: number | undefined): void {
  if (syncVersion === undefined || syncVersion === store.syncVersion) return;
  const message = `syncVersion ${syncVersion} is not the current version ${store.syncVersion}`;
  throw new ApiError("REVISION_CONFLICT", message);
}

function buildRevisionColumns(store: LockedStore, fields: StoreFields): StoreColumns {
  return { ...buildFieldColumns(fields), revision: store.revision + 1 };
}

export function updateStore(session: Session, request: UpdateStoreRequest): Promise<StoreDetail> {
  return modifyStore(session, request.id, async (context, store) => {
    const fields = await resolveLookupValues(context.transaction, request);
    const hasChanges = !areStoreFieldsEqual(store, fields);
    // A stale request without changes is the replay of an update whose response was lost.
    if (hasChanges || request.revision === store.revision)
      assertStoreRule(store, getModificationError);
    if (!hasChanges) return;
    assertCurrentRevision(store, request.revision);
    await writeStoreColumns(context, store, buildRevisionColumns(store, fields));
  });
}

/** Replaces the fields and photos with those of the approved snapshot. */
export function restoreStore(
  session: Session,
  storeId: string,
  revision: number,
): Promise<StoreDetail> {
  return modifyStore(session, storeId, async (context, store) => {
    if (!store.approvedSnapshot) {
      throw new ApiError("STORE_NOT_APPROVED", `storeId ${storeId} has no approved snapshot`);
    }
    if (!store.hasUnapprovedChanges) return;
    assertStoreRule(store, getModificationError);
    assertCurrentRevision(store, revision);
    const { photoPaths, ...fields } = storeSnapshotSchema.parse(store.approvedSnapshot);
    await writeStoreColumns(context, store, {
      ...buildRevisionColumns(store, fields),
      photo_paths: photoPaths,
    });
    await deleteUnreferencedPhotos(
      context,
      store.photoPaths.filter((path) => !photoPaths.includes(path)),
    );
  });
}

export function setStoreArchived(
  session: Session,
  storeId: string,
  isArchived: boolean,
): Promise<StoreDetail> {
  return modifyStore(session, storeId, async (context, store) => {
    assertStoreRule(store, getArchiveError);
    if (store.isArchived === isArchived) return;
    await writeStoreColumns(context, store, { is_archived: isArchived });
  });
}

export function deleteStore(
  session: Session,
  storeId: string,
  syncVersion?: number,
): Promise<void> {
  return session.runTransaction(async (context) => {
    const store = await lockOwnStore(context, storeId);
    assertStoreRule(store, getDeletionError);
    assertSyncVersion(store, syncVersion);
    await deleteUnreferencedPhotos(context, store.photoPaths);
    await context.transaction.deleteFrom("stores").where("id", "=", storeId).execute();
    publishStoreUpdate(context, store);
  });
}
