import { randomUUID } from "node:crypto";
import { pickStoreFields, type StoreFields, type StoreSnapshot } from "@awning/contract";
import { sql, type Selectable } from "kysely";
import type { Tables } from "../database/tables";
import { buildFieldColumns } from "../stores/operations";
import type { Owner } from "./owners";
import type { ImportContext } from "./table-import";

const BATCH_SIZE = 2_000;

export interface NewStore extends StoreFields {
  owner: Owner;
  status: "active" | "draft";
}

function buildStoreRow(store: NewStore, importTime: Date): Partial<Selectable<Tables["stores"]>> {
  const { owner, status } = store;
  const snapshot: StoreSnapshot = { ...pickStoreFields(store), photoPaths: [] };
  return {
    id: randomUUID(),
    owner_id: owner.id,
    owner_name: owner.name,
    team_id: owner.teamId,
    creator_id: owner.id,
    imported_at: importTime,
    status,
    approved_snapshot: status === "active" ? snapshot : null,
    ...buildFieldColumns(store),
  };
}

export async function insertStores(
  { transaction, publishMessage, reportProgress }: ImportContext,
  stores: NewStore[],
): Promise<void> {
  if (stores.length === 0) return;
  const importTime = new Date();
  for (let offset = 0; offset < stores.length; offset += BATCH_SIZE) {
    reportProgress({ stage: "saving", completedRowCount: offset, rowCount: stores.length });
    const rows = stores
      .slice(offset, offset + BATCH_SIZE)
      .map((store) => buildStoreRow(store, importTime));
    const columns = sql.join(Object.keys(rows[0] ?? {}).map((name) => sql.ref(name)));
    await sql`insert into stores (${columns}) select ${columns}
      from json_populate_recordset(null::stores, ${JSON.stringify(rows)})`.execute(transaction);
  }
  // Until autovacuum runs, the server's prepared plans would otherwise assume a small table.
  if (stores.length >= BATCH_SIZE)
    await sql`analyze stores (id, owner_id, team_id)`.execute(transaction);
  publishMessage({ kind: "syncRequired" });
}
