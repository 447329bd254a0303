import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { pickStoreFields, type StoreFields, type StoreSnapshot } from "@awning/contract";
import { sql, type Selectable } from "kysely";
import type { Database, Tables } from "../database/tables";
import { buildFieldColumns } from "../stores/field-columns";
import type { Owner } from "./owners";

const MIN_ANALYZED_STORE_COUNT = 1_000;

export interface NewStore extends StoreFields {
  owner: Owner;
  status: "active" | "draft";
}

function buildStoreRow(store: NewStore, id: string): Partial<Selectable<Tables["stores"]>> {
  const { owner, status } = store;
  const snapshot: StoreSnapshot = { ...pickStoreFields(store), photoPaths: [] };
  return {
    id,
    owner_id: owner.id,
    owner_name: owner.name,
    team_id: owner.teamId,
    creator_id: owner.id,
    status,
    approved_snapshot: status === "active" ? snapshot : null,
    ...buildFieldColumns(store),
  };
}

/** Inserts at most `maxStoreCount` stores. The database writes a batch while the next one is produced. */
export async function insertStores(
  transaction: Database,
  batches: Iterable<NewStore[]>,
  maxStoreCount: number,
): Promise<void> {
  // Ascending ids keep the writes to each index on a few pages.
  const ids = Array.from({ length: maxStoreCount }, () => randomUUID()).sort();
  let storeCount = 0;
  let pendingInsert: Promise<unknown> | undefined;
  for (const stores of batches) {
    const rows = stores.map((store) => buildStoreRow(store, ids[storeCount++] as string));
    const columns = sql.join(Object.keys(rows[0] ?? {}).map((name) => sql.ref(name)));
    const statement = sql`insert into stores (${columns}, imported_at) select ${columns}, now()
      from json_populate_recordset(null::stores, ${JSON.stringify(rows)})`;
    await pendingInsert;
    pendingInsert = statement.execute(transaction);
    // The driver sends the statement only once this code yields.
    await Promise.race([pendingInsert, setImmediate()]);
  }
  await pendingInsert;
  // Until autovacuum runs, the server's prepared plans would otherwise assume a small table.
  if (storeCount >= MIN_ANALYZED_STORE_COUNT) {
    await sql`analyze stores (id, owner_id, team_id)`.execute(transaction);
  }
}
