import type { Config, StoreFields } from "@awning/contract";
import { sql } from "kysely";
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

/** Accepts retired values and former spellings, so that stores and queued drafts stay valid. */
export async function validateLookupValues(database: Database, fields: StoreFields): Promise<void> {
  const values = await database
    .selectFrom("lookup_values")
    .select("kind")
    .where((builder) =>
      builder.or(
        LOOKUP_KINDS.map(
          (kind) => sql<boolean>`(kind = ${kind} and ${fields[kind]} = any(former_names || name))`,
        ),
      ),
    )
    .execute();
  const unknownKinds = LOOKUP_KINDS.filter((kind) => !values.some((value) => value.kind === kind));
  if (unknownKinds.length > 0) {
    throw createValidationError(
      Object.fromEntries(unknownKinds.map((kind) => [kind, `Choose a ${kind} from the list.`])),
    );
  }
}
