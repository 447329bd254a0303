import { sql, type RawBuilder } from "kysely";
import { equalsAny } from "../database/expressions";
import type { LookupKind } from "../database/schema/stores";
import type { Database } from "../database/tables";

/** One statement for all of a category's stores could exceed the statement timeout. */
const BATCH_SIZE = 1000;

async function lockStoresWithValue(
  transaction: Database,
  kind: LookupKind,
  name: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from stores where id = any(array(
      select id from stores where ${name} in (${sql.ref(kind)}, approved_snapshot ->> ${kind})
      union
      select store_id from applications where snapshot ->> ${kind} = ${name}
    ))
    order by id for no key update`.execute(transaction);
  return rows.map(({ id }) => id);
}

/**
 * Respells a category or district in working copies and snapshots alike, so that no comparison
 * between them changes. It is not an edit: `revision` and `updated_at` keep their values.
 */
export async function renameValueInStores(
  transaction: Database,
  kind: LookupKind,
  previousName: string,
  name: string,
): Promise<void> {
  const field = sql.ref(kind);
  const renameInSnapshot = (column: string): RawBuilder<unknown> => sql`
    case when ${sql.ref(column)} ->> ${kind} = ${previousName}
      then (${sql.ref(column)}::jsonb || ${JSON.stringify({ [kind]: name })})::json
      else ${sql.ref(column)} end`;
  // A further round finds the stores that were saved with `previousName` during this one.
  for (;;) {
    const storeIds = await lockStoresWithValue(transaction, kind, previousName);
    if (storeIds.length === 0) return;
    for (let offset = 0; offset < storeIds.length; offset += BATCH_SIZE) {
      const batchIds = storeIds.slice(offset, offset + BATCH_SIZE);
      await sql`
        update applications set snapshot = ${renameInSnapshot("snapshot")}
        where ${equalsAny("store_id", batchIds)}`.execute(transaction);
      await sql`
        update stores set ${field} = coalesce(nullif(${field}, ${previousName}), ${name}),
          approved_snapshot = ${renameInSnapshot("approved_snapshot")}
        where ${equalsAny("id", batchIds)}`.execute(transaction);
    }
  }
}
