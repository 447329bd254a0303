import {
  idSchema,
  buildSearchText,
  matchesSearchQuery,
  parseSearchQuery,
  type User,
} from "@awning/contract";
import { sql } from "kysely";
import * as z from "zod";
import { IS_ACCOUNT_LOCKED } from "../../auth/credentials";
import { USER_QUERY } from "../../auth/profile-query";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import { createNotFoundError } from "../../api-error";
import type { AdminContext } from "../environment";
import { listQuerySchema } from "../paging";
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

/** The search runs in memory: `users` has no normalised text, and only thousands of rows. */
export async function listStaff(
  database: Database,
  { q = "", teamId, status }: Partial<StaffFilter>,
): Promise<StaffMember[]> {
  let query = STAFF_QUERY.orderBy("users.name").orderBy("users.id");
  if (teamId) query = query.where("users.team_id", "=", teamId);
  if (status) query = query.where(ACCOUNT_STATUS, "=", status);
  const searchQuery = parseSearchQuery(q);
  const { rows } = await database.executeQuery(query);
  return rows.filter(({ name, username, employeeNo, phone, email }) => {
    const searchText = buildSearchText([name, username, employeeNo, phone, email]);
    return matchesSearchQuery(searchText, searchQuery);
  });
}

/** Returns the user that the route's `id` parameter names. */
export async function getRequestedMember(context: AdminContext): Promise<StaffMember> {
  const userId = getIdParameter(context);
  const query = STAFF_QUERY.where("users.id", "=", userId);
  const member = await findRow(context.get("services").systemDatabase, query);
  if (!member) throw createNotFoundError(`userId ${userId}`);
  return member;
}
