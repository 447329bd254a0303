import { sql } from "kysely";
import type { Database } from "../../database/tables";

export type RecordCounts = Record<
  | "teams"
  | "staff"
  | "salespeople"
  | "approvers"
  | "stores"
  | "categories"
  | "districts"
  | "articles",
  number
>;

/** Counts exclude deactivated users and retired values. */
export async function getRecordCounts(database: Database): Promise<RecordCounts> {
  const { rows } = await sql<RecordCounts>`
    select * from
      (select count(*)::integer as teams from teams) team_count,
      (select count(*)::integer as stores from stores) store_count,
      (select count(*)::integer as articles from articles) article_count,
      (select count(*)::integer as staff,
        count(*) filter (where roles && '{sales,leader}')::integer as salespeople,
        count(*) filter (where 'approver' = any(roles))::integer as approvers
        from users where active) user_counts,
      (select count(*) filter (where kind = 'category')::integer as categories,
        count(*) filter (where kind = 'district')::integer as districts
        from lookup_values where not is_retired) lookup_counts`.execute(database);
  return rows[0] as RecordCounts;
}
