import { sql } from "kysely";
import * as z from "zod";
import { createNotFoundError } from "../../api-error";
import { AUDIT_ACTION_LABELS, type AuditAction } from "../../audit/actions";
import { buildSearchCondition, formatTimestamp, queryBuilder } from "../../database/expressions";
import type { AuditChange } from "../../database/schema/audit";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import { MAX_EXCERPT_LENGTH } from "../formatting";
import { listQuerySchema, readNumberedPage, type NumberedPage } from "../paging";

export interface AuditEntry {
  id: string;
  at: string;
  actorName: string;
  action: AuditAction;
  subjectId: string | null;
  subjectName: string;
  changes: AuditChange[];
}

export const auditFilterSchema = listQuerySchema.extend({
  action: z.enum(Object.keys(AUDIT_ACTION_LABELS)).optional().catch(undefined),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

const ENTRY_QUERY = queryBuilder
  .selectFrom("audit_entries")
  .select([
    "id",
    formatTimestamp("at").as("at"),
    "actor_name as actorName",
    "action",
    "subject_id as subjectId",
    "subject_name as subjectName",
  ])
  .$narrowType<{ action: AuditAction }>();

/** A value can be a whole article. One extra character lets `truncateText` mark the cut. */
const CHANGE_EXCERPTS = sql<AuditChange[]>`(
  select coalesce(json_agg(json_build_object('label', label,
    'oldValue', left("oldValue", ${MAX_EXCERPT_LENGTH + 1}),
    'newValue', left("newValue", ${MAX_EXCERPT_LENGTH + 1}))), '[]')
  from jsonb_to_recordset(changes) as change (label text, "oldValue" text, "newValue" text)
)`;

export function listAuditEntries(
  database: Database,
  { q, action, page }: AuditFilter,
): Promise<NumberedPage<AuditEntry>> {
  const order = sql`sequence_number desc`;
  let idQuery = queryBuilder.selectFrom("audit_entries").select("id").orderBy(order);
  if (q) idQuery = idQuery.where(buildSearchCondition(q));
  if (action) idQuery = idQuery.where("action", "=", action);
  return readNumberedPage(page, async (offset, limit) => {
    const query = ENTRY_QUERY.select(CHANGE_EXCERPTS.as("changes"))
      .where("id", "in", idQuery.offset(offset).limit(limit))
      .orderBy(order);
    return (await database.executeQuery(query)).rows;
  });
}

export async function getAuditEntry(database: Database, entryId: string): Promise<AuditEntry> {
  const entry = await findRow(database, ENTRY_QUERY.select("changes").where("id", "=", entryId));
  if (!entry) throw createNotFoundError(`entryId ${entryId}`);
  return entry;
}
