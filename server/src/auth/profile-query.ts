import type { Profile } from "@awning/contract";
import { sql } from "kysely";
import { CURRENT_USER_ID, queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";

export const USER_QUERY = queryBuilder
  .selectFrom("users")
  .innerJoin("teams", "teams.id", "users.team_id")
  .select([
    "users.id",
    "users.name",
    "employee_no as employeeNo",
    "phone",
    "email",
    sql<string | null>`case when avatar_file_id is not null
      then '/users/' || users.id || '/avatar' end`.as("avatarUrl"),
    "avatar_file_id as avatarVersion",
    "users.team_id as teamId",
    "teams.name as teamName",
    "users.roles",
    "users.active",
  ]);

/** Selects the rows of `applications` that the current user may decide. */
export const IS_DECIDABLE_APPLICATION = sql<boolean>`(select is_approver())
  and applications.status = 'pending'
  and applications.submitter_id <> ${CURRENT_USER_ID}
  and applications.store_id not in (
    select stores.id from stores
    where owner_id = ${CURRENT_USER_ID} and latest_application_status = 'pending'
  )`;

const PROFILE_QUERY = USER_QUERY.select([
  sql<number>`(select count(*) from applications where ${IS_DECIDABLE_APPLICATION})`.as(
    "pendingApprovalCount",
  ),
  sql<number>`(select count(*) from notifications
    where notifications.user_id = ${CURRENT_USER_ID} and not read)`.as("unreadNotificationCount"),
]).where("users.id", "=", CURRENT_USER_ID);

export function getProfile(session: Session): Promise<Profile> {
  const isPasswordTemporary = sql<boolean>`has_temporary_password(${session.tokenHash})`;
  const query = PROFILE_QUERY.select(isPasswordTemporary.as("isPasswordTemporary"));
  return session.readRow(query, "The current user");
}
