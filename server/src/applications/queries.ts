import type {
  Application,
  ApplicationReview,
  ApprovalItem,
  ApprovalListQuery,
  DecisionWithReason,
  Duplicate,
  Page,
  RecentReasons,
} from "@awning/contract";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import { sql, type RawBuilder } from "kysely";
import { IS_DECIDABLE_APPLICATION } from "../auth/profile-query";
import { CURRENT_USER_ID, queryBuilder } from "../database/expressions";
import type { JsonText } from "../database/json-text";
import { readPage, type PageOrder } from "../database/pagination";
import type { Session } from "../database/session";
import type { Database } from "../database/tables";
import { findRow } from "../database/transaction";
import { createNotFoundError } from "../api-error";
import { APPLICATION_COLUMNS, APPLICATION_QUERY } from "../stores/selections";
import { CURRENT_CLAIM } from "./claims";

const MAX_RECENT_REASON_COUNT = 4;
/** Recent reasons come from this many of the approver's latest decisions. */
const RECENT_DECISION_COUNT = 300;

const APPLICATION_REVIEW_QUERY = APPLICATION_QUERY.select([
  jsonArrayFrom(
    queryBuilder
      .selectFrom("applications as prior")
      .select(APPLICATION_COLUMNS)
      .where("prior.store_id", "=", sql.ref<string>("applications.store_id"))
      .where("prior.version", "<", sql.ref<number>("applications.version"))
      .orderBy("prior.version", "desc"),
  ).as("priorApplications"),
  sql<Duplicate[]>`list_application_duplicates(id)`.as("duplicates"),
  jsonObjectFrom(
    queryBuilder
      .selectFrom("stores")
      .select(["status", "status_reason as statusReason", "approved_snapshot as approvedSnapshot"])
      .where(sql<boolean>`stores.id = applications.store_id and applications.status = 'pending'`),
  ).as("store"),
]);

const APPROVAL_ITEM_QUERY = APPLICATION_QUERY.select(CURRENT_CLAIM);

const PENDING_QUERY = APPROVAL_ITEM_QUERY.where(IS_DECIDABLE_APPLICATION);
const PENDING_ORDER: PageOrder<Application> = {
  direction: "asc",
  timestamp: { column: "submitted_at", getValue: (application) => application.submittedAt },
};

const DONE_QUERY = APPROVAL_ITEM_QUERY.where("approver_id", "=", CURRENT_USER_ID);
const DONE_ORDER: PageOrder<Application> = {
  direction: "desc",
  timestamp: { column: "decided_at", getValue: (application) => application.decidedAt },
  isPageReversed: true,
};

export function findApplication(database: Database, id: string): Promise<Application | undefined> {
  return findRow(database, APPLICATION_QUERY.where("id", "=", id));
}

export async function getApplication(database: Database, id: string): Promise<Application> {
  const application = await findApplication(database, id);
  if (!application) throw createNotFoundError(`applicationId ${id}`);
  return application;
}

export function getApplicationReview(session: Session, id: string): Promise<ApplicationReview> {
  return session.readRow(APPLICATION_REVIEW_QUERY.where("id", "=", id), `applicationId ${id}`);
}

/** Items are oldest first. The `done` tab starts at the latest page; its cursor leads backwards. */
export function listApprovals(
  session: Session,
  listQuery: ApprovalListQuery,
): Promise<JsonText<Page<ApprovalItem>>> {
  return listQuery.tab === "pending"
    ? readPage(session, PENDING_QUERY, PENDING_ORDER, listQuery)
    : readPage(session, DONE_QUERY, DONE_ORDER, listQuery);
}

export function getRecentReasons(session: Session): Promise<RecentReasons> {
  const selectReasons = (decision: DecisionWithReason): RawBuilder<string[]> => sql`array(
    select reason from decisions where status = ${sql.lit(decision)}
    group by reason order by max(decided_at) desc limit ${sql.lit(MAX_RECENT_REASON_COUNT)}
  )`;
  const query = sql<RecentReasons>`(
    with decisions as (
      select status, reason, decided_at from applications where approver_id = ${CURRENT_USER_ID}
      order by decided_at desc limit ${sql.lit(RECENT_DECISION_COUNT)}
    )
    select ${selectReasons("returned")} as returned, ${selectReasons("rejected")} as rejected
  )`;
  return session.readRow(query, "The recent reasons");
}
