import type { LookupKind } from "../../database/schema/stores";
import type { Database } from "../../database/tables";

export interface LookupValue {
  name: string;
  isRetired: boolean;
}

export function listLookupValues(database: Database, kind: LookupKind): Promise<LookupValue[]> {
  return database
    .selectFrom("lookup_values")
    .select(["name", "is_retired as isRetired"])
    .where("kind", "=", kind)
    .orderBy("name")
    .execute();
}
