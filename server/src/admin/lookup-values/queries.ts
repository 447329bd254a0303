import { collateName } from "../../database/collation";
import type { LookupKind } from "../../database/schema/stores";
import type { Database } from "../../database/tables";
import type { LookupValue } from "../../stores/lookup-operations";

export function listLookupValues(database: Database, kind: LookupKind): Promise<LookupValue[]> {
  return database
    .selectFrom("lookup_values")
    .select(["name", "is_retired as isRetired"])
    .where("kind", "=", kind)
    .orderBy(collateName("name"))
    .execute();
}
