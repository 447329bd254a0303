import {
  canOwnStores,
  canReceiveStores,
  getLatestApplicationStatus,
  type ErrorCode,
  type StoreDetail,
  type StoreState,
  type StoreSummary,
  type User,
} from "@awning/contract";
import { sql, type Updateable } from "kysely";
import { equalsAny } from "../database/expressions";
import type { UserTransactionContext } from "../database/session";
import type { Database, Tables } from "../database/tables";
import { ApiError } from "../api-error";
import { publishStoreUpdate } from "./events";
import { STORE_ROW_QUERY } from "./selections";

export type LockedStore = StoreSummary & Pick<StoreDetail, "photoPaths" | "approvedSnapshot">;
type NewOwner = Pick<User, "id" | "name" | "teamId" | "roles" | "active">;
export type StoreColumns = Updateable<Tables["stores"]>;

/**
 * Locks all of `storeIds`, or throws NOT_FOUND or FORBIDDEN. Every write calls this first and
 * reads child rows in a later statement, whose snapshot includes the previous lock holder's commit.
 */
export async function lockStores(
  transaction: Database,
  storeIds: string[],
): Promise<LockedStore[]> {
  const hasRequestedId = equalsAny("id", storeIds);
  // Lock in id order: concurrent transfers deadlock otherwise.
  const query = STORE_ROW_QUERY.where(hasRequestedId).orderBy("id").forNoKeyUpdate();
  const { rows: stores } = await transaction.executeQuery(query);
  if (stores.length === storeIds.length) return stores;

  const visibleStores = await transaction
    .selectFrom("stores")
    .select("id")
    .where(hasRequestedId)
    .execute();
  const listMissingIds = (rows: { id: string }[]): string[] =>
    storeIds.filter((storeId) => !rows.some((row) => row.id === storeId));
  const details = { storeIds: listMissingIds(stores) };
  const [invisibleId] = listMissingIds(visibleStores);
  if (invisibleId) throw new ApiError("NOT_FOUND", `storeId ${invisibleId} was not found`, details);
  const message = `storeId ${String(details.storeIds[0])} is read-only for this user`;
  throw new ApiError("FORBIDDEN", message, details);
}

export async function lockStore(transaction: Database, storeId: string): Promise<LockedStore> {
  const [store] = await lockStores(transaction, [storeId]);
  return store as LockedStore;
}

export async function lockOwnStore(
  { transaction, actor }: UserTransactionContext,
  storeId: string,
): Promise<LockedStore> {
  const store = await lockStore(transaction, storeId);
  if (store.ownerId !== actor.id) {
    throw new ApiError("FORBIDDEN", `userId ${actor.id} does not own storeId ${storeId}`);
  }
  if (!canOwnStores(actor)) {
    throw new ApiError("FORBIDDEN", `roles [${actor.roles.join(", ")}] cannot change a store`);
  }
  return store;
}

/** Locks the current user or a member of their team. Returns null if they cannot receive stores. */
export async function lockNewOwner(
  transaction: Database,
  userId: string,
): Promise<NewOwner | null> {
  const { rows } = await sql<NewOwner>`
    select id, name, team_id as "teamId", roles, active
    from lock_new_owner(${userId})`.execute(transaction);
  return rows.find(canReceiveStores) ?? null;
}

/** Throws the error code that `getError` returns for `store`, if any. */
export function assertStoreRule(
  store: LockedStore,
  getError: (store: StoreState) => ErrorCode | null,
): void {
  const code = getError(store);
  if (code === null) return;
  throw new ApiError(
    code,
    `storeId ${store.id} has status ${store.status} and application status ${getLatestApplicationStatus(store)}`,
  );
}

export async function writeStoreColumns(
  context: UserTransactionContext,
  store: LockedStore,
  columns: StoreColumns,
): Promise<void> {
  await context.transaction.updateTable("stores").set(columns).where("id", "=", store.id).execute();
  publishStoreUpdate(context, store);
}
