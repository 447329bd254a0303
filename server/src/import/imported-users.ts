import { sql } from "kysely";
import { recordAuditEntry } from "../audit/entries";
import type { AuditedContext } from "../audit/transaction";
import { generatePassword, hashPassword } from "../auth/passwords";
import { revokeUserSessions, setUserPassword } from "../auth/sessions";
import { equalsAny, queryBuilder } from "../database/expressions";
import type { Database } from "../database/tables";

// An imported user is pending until a password is issued. Passwords are generated when they are
// downloaded, so none is ever stored, and an interrupted import cannot lose any.

export interface PasswordCounts {
  pendingCount: number;
  /** Users who still have the issued password. */
  issuedCount: number;
}

export const IMPORTED_USER_QUERY = queryBuilder
  .selectFrom("imported_users")
  .innerJoin("users", "users.id", "user_id")
  .where("users.active", "=", true);

/** Returns the hash of a password that no one knows. */
export function createUnusablePasswordHash(): Promise<string> {
  return hashPassword(generatePassword());
}

export async function linkImportedUsers(
  transaction: Database,
  importId: string,
  userIds: string[],
  isPasswordIssued: boolean,
): Promise<void> {
  await sql`insert into imported_users (user_id, import_id, is_password_issued)
    select unnest(${userIds}::uuid[]), ${importId}, ${isPasswordIssued}`.execute(transaction);
}

/** Importing a file again offers the passwords that its earlier import never issued. */
export async function relinkPendingUsers(
  transaction: Database,
  importId: string,
  userIds: string[],
): Promise<void> {
  await transaction
    .updateTable("imported_users")
    .set({ import_id: importId })
    .where(equalsAny("user_id", userIds))
    .where("is_password_issued", "=", false)
    .execute();
}

export async function countPasswords(
  database: Database,
  importId: string,
): Promise<PasswordCounts> {
  const query = IMPORTED_USER_QUERY.where("import_id", "=", importId).select([
    sql<number>`count(*) filter (where not is_password_issued)::integer`.as("pendingCount"),
    sql<number>`count(*) filter (where is_password_issued)::integer`.as("issuedCount"),
  ]);
  return (await database.executeQuery(query)).rows[0] as PasswordCounts;
}

/** The lock keeps a concurrent reset or password change from being overwritten. */
export async function lockImportedUsers(
  transaction: Database,
  importId: string,
  isPasswordIssued: boolean,
): Promise<string[]> {
  const query = IMPORTED_USER_QUERY.select("users.id")
    .where("import_id", "=", importId)
    .where("is_password_issued", "=", isPasswordIssued)
    .orderBy("users.id");
  await transaction.executeQuery(query.forNoKeyUpdate("users"));
  // A later statement's snapshot includes the commit of the previous lock holder.
  return (await transaction.executeQuery(query)).rows.map(({ id }) => id);
}

/** Invalidates the issued passwords that are still unchanged, and makes their users pending again. */
export async function revokeIssuedPasswords(
  context: AuditedContext,
  { id: importId, fileName }: { id: string; fileName: string },
): Promise<void> {
  const { transaction } = context;
  const passwordHash = await createUnusablePasswordHash();
  const userIds = await lockImportedUsers(transaction, importId, true);
  if (userIds.length === 0) return;
  for (const userId of userIds) {
    await setUserPassword(transaction, userId, { passwordHash, isTemporary: true });
    await revokeUserSessions(context, userId);
  }
  await linkImportedUsers(transaction, importId, userIds, false);
  await recordAuditEntry(context, {
    action: "user.passwordReset",
    subject: { name: `staff imported from ${fileName}` },
    newValues: { People: String(userIds.length) },
  });
}
