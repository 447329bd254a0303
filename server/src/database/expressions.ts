import { parseSearchQuery } from "@awning/contract";
import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type RawBuilder,
} from "kysely";
import type { Tables } from "./tables";

/** Builds queries without a connection, so that their static parts are built once per process. */
export const queryBuilder = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

export const CURRENT_USER_ID = sql<string>`(select get_user_id())`;
export const CURRENT_TEAM_ID = sql<string>`(select get_team_id())`;
export const LED_TEAM_ID = sql<string>`(select get_led_team_id())`;
/** Unlike `now()`, this is later than every lock that the transaction has acquired. */
export const CURRENT_TIME = sql<Date>`clock_timestamp()`;

/** Formats a `timestamptz` column as ISO 8601 UTC. */
export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`format_timestamp(${sql.ref(column)})`;
}

export const formatNullableTimestamp: (column: string) => RawBuilder<string | null> =
  formatTimestamp;

/** Like `IN`, but with one parameter, so that one prepared statement serves any `values` length. */
export function equalsAny(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}

function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/** The SQL form of `matchesSearchQuery`. `searchText` is a result of `buildSearchText`. */
export function buildSearchCondition(
  query: string,
  searchText = sql.ref("search_text"),
): RawBuilder<boolean> {
  return sql`${searchText} like all(${parseSearchQuery(query).words.map(buildSubstringPattern)})`;
}
