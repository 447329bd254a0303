import type { Application, ApplicationDetail, ApprovalListQuery, Page } from "@awning/contract";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { sql } from "kysely";
import { IS_DECIDABLE_APPLICATION } from "../auth/profile-query";
import { CURRENT_USER_ID, queryBuilder } from "../database/expressions";
import { readPage, type PageOrder } from "../database/pagination";
import type { Session } from "../database/session";
import type { Database } from "../database/tables";
import { findRow } from "../database/transaction";
import { createNotFoundError } from "../api-error";
import { APPLICATION_COLUMNS, APPLICATION_QUERY } from "../stores/selections";

const APPLICATION_DETAIL_QUERY = APPLICATION_QUERY.select(
  jsonArrayFrom(
    queryBuilder
      .selectFrom("applications as prior")
      .select(APPLICATION_COLUMNS)
      .where("prior.store_id", "=", sql.ref<string>("applications.store_id"))
      .where("prior.version", "<", sql.ref<number>("applications.version"))
      .orderBy("prior.version", "desc"),
  ).as("priorApplications"),
);

const PENDING_QUERY = APPLICATION_QUERY.where(IS_DECIDABLE_APPLICATION);
const PENDING_ORDER: PageOrder<Application> = {
  direction: "asc",
  timestamp: { column: "submitted_at", getValue: (application) => application.submittedAt },
};

const DONE_QUERY = APPLICATION_QUERY.where("approver_id", "=", CURRENT_USER_ID);
const DONE_ORDER: PageOrder<Application> = {
  direction: "desc",
  timestamp: { column: "decided_at", getValue: (application) => application.decidedAt },
};

export function findApplication(database: Database, id: string): Promise<Application | undefined> {
  return findRow(database, APPLICATION_QUERY.where("id", "=", id));
}

export async function getApplication(database: Database, id: string): Promise<Application> {
  const application = await findApplication(database, id);
  if (!application) throw createNotFoundError(`applicationId ${id}`);
  return application;
}

export function getApplicationDetail(session: Session, id: string): Promise<ApplicationDetail> {
  return session.readRow(APPLICATION_DETAIL_QUERY.where("id", "=", id), `applicationId ${id}`);
}

/** Items are oldest first. The `done` tab starts at the latest page; its cursor leads backwards. */
export async function listApprovals(
  session: Session,
  listQuery: ApprovalListQuery,
): Promise<Page<Application>> {
  if (listQuery.tab === "pending")
    return readPage(session, PENDING_QUERY, PENDING_ORDER, listQuery);
  const page = await readPage(session, DONE_QUERY, DONE_ORDER, listQuery);
  return { ...page, items: page.items.toReversed() };
}
