import type { Config, StoreFields } from "@awning/contract";
import { sql, type RawBuilder } from "kysely";
import { collateName } from "../database/collation";
import { queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";
import type { LookupKind } from "../database/schema/stores";
import type { Database } from "../database/tables";
import { createValidationError } from "../api-error";

const LOOKUP_KINDS: LookupKind[] = ["category", "district"];

const CURRENT_VALUE_QUERY = queryBuilder
  .selectFrom("lookup_values")
  .select(["kind", "name"])
  .where("is_retired", "=", false)
  .orderBy(collateName("name"));

export async function getConfig(session: Session): Promise<Config> {
  const values = await session.readRows(CURRENT_VALUE_QUERY);
  const getNames = (kind: LookupKind): string[] =>
    values.filter((value) => value.kind === kind).map((value) => value.name);
  return {
    timeZone: session.services.settings.companyTimeZone,
    categories: getNames("category"),
    districts: getNames("district"),
  };
}

/**
 * Returns `fields` with the category and district as the lists spell them. It accepts retired values
 * and any letter case, so that stores and queued drafts stay valid after a change to a list.
 */
export async function resolveLookupValues(
  database: Database,
  fields: StoreFields,
): Promise<StoreFields> {
  const values = await database
    .selectFrom("lookup_values")
    .select(["kind", "name"])
    .where((builder) =>
      builder.or(LOOKUP_KINDS.map((kind) => buildLookupCondition(kind, fields[kind]))),
    )
    .execute();
  const nameByKind = Object.fromEntries(values.map(({ kind, name }) => [kind, name]));
  const unknownKinds = LOOKUP_KINDS.filter((kind) => !(kind in nameByKind));
  if (unknownKinds.length > 0) {
    throw createValidationError(
      Object.fromEntries(unknownKinds.map((kind) => [kind, `Choose a ${kind} from the list.`])),
    );
  }
  return { ...fields, ...nameByKind };
}

/** Matches `name` in any letter case, as the unique index of `lookup_values` does. */
export function buildLookupCondition(kind: LookupKind, name: string): RawBuilder<boolean> {
  return sql`(kind = ${kind} and lower(name) = lower(${name}))`;
}
