import { sql, type RawBuilder } from "kysely";

/** Returns `column` as a sort key whose order does not depend on the database's locale. */
export function collateName(column: string): RawBuilder<string> {
  return sql`${sql.ref(column)} collate name_order`;
}
