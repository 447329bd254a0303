import { idSchema, type User } from "@awning/contract";
import { sql } from "kysely";
import * as z from "zod";
import { IS_ACCOUNT_LOCKED } from "../../auth/credentials";
import { USER_QUERY } from "../../auth/profile-query";
import { collateName } from "../../database/collation";
import { queryBuilder } from "../../database/expressions";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import { createNotFoundError } from "../../api-error";
import { searchUserIds } from "../../users/search";
import type { AdminContext } from "../environment";
import { listQuerySchema, readNumberedPage, type NumberedPage } from "../paging";
import { getIdParameter } from "../requests";

export const ACCOUNT_STATUSES = ["active", "locked", "deactivated"] as const;
type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export interface StaffMember extends User {
  username: string;
  authSubject: string | null;
  avatarFileId: string | null;
  status: AccountStatus;
}

export const staffFilterSchema = listQuerySchema.extend({
  teamId: idSchema.optional().catch(undefined),
  status: z.enum(ACCOUNT_STATUSES).optional().catch(undefined),
});
export type StaffFilter = z.infer<typeof staffFilterSchema>;

const ACCOUNT_STATUS = sql<AccountStatus>`case
  when not active then 'deactivated' when ${IS_ACCOUNT_LOCKED} then 'locked' else 'active' end`;

const STAFF_QUERY = USER_QUERY.select([
  "username",
  "auth_subject as authSubject",
  "avatar_file_id as avatarFileId",
  ACCOUNT_STATUS.as("status"),
]);

export async function listStaff(
  database: Database,
  { q, teamId, status, page }: StaffFilter,
): Promise<NumberedPage<StaffMember>> {
  const order = sql`${collateName("users.name")}, users.id`;
  let idQuery = queryBuilder.selectFrom("users").select("id").orderBy(order);
  if (teamId) idQuery = idQuery.where("team_id", "=", teamId);
  if (status) idQuery = idQuery.where(ACCOUNT_STATUS, "=", status);
  if (q) {
    // Unlike `= any($1)`, a subquery is hashed also in a prepared statement's generic plan.
    const userIds = await searchUserIds(database, q, "profile");
    idQuery = idQuery.where(sql<boolean>`id in (select unnest(${userIds}::uuid[]))`);
  }
  return readNumberedPage(page, async (offset, limit) => {
    const query = STAFF_QUERY.where("users.id", "in", idQuery.offset(offset).limit(limit));
    return (await database.executeQuery(query.orderBy(order))).rows;
  });
}

export async function getMember(database: Database, userId: string): Promise<StaffMember> {
  const member = await findRow(database, STAFF_QUERY.where("users.id", "=", userId));
  if (!member) throw createNotFoundError(`userId ${userId}`);
  return member;
}

/** Returns the user that the route's `id` parameter names. */
export function getRequestedMember(context: AdminContext): Promise<StaffMember> {
  return getMember(context.get("services").systemDatabase, getIdParameter(context));
}
