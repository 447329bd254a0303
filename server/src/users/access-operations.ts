import { recordAuditEntry } from "../audit/entries";
import type { AuditedContext } from "../audit/transaction";
import { IS_ACCOUNT_LOCKED, UNLOCKED_ACCOUNT_VALUES } from "../auth/credentials";
import { generatePassword, hashPassword } from "../auth/passwords";
import { revokeUserSessions, setUserPassword } from "../auth/sessions";
import { publishUserChange } from "./events";
import { lockUser } from "./user-operations";
import { assertUniqueIdentifiers } from "./user-validation";

// Call these operations inside `runOrganizationTransaction`.

/**
 * Deactivation keeps the sessions, so that their tokens get ACCOUNT_DEACTIVATED and not
 * SESSION_EXPIRED. Reactivation deletes them, so that those tokens never become valid again.
 */
export async function setUserActive(
  context: AuditedContext,
  userId: string,
  active: boolean,
): Promise<void> {
  const { transaction } = context;
  const user = await lockUser(transaction, userId);
  if (user.active === active) return;
  if (active) await assertUniqueIdentifiers(transaction, userId, { email: user.email });
  await transaction.updateTable("users").set({ active }).where("id", "=", userId).execute();
  await transaction
    .deleteFrom(active ? "sessions" : "device_tokens")
    .where("user_id", "=", userId)
    .execute();
  publishUserChange(context, userId, user.teamId);
  await recordAuditEntry(context, {
    action: active ? "user.reactivated" : "user.deactivated",
    subject: user,
  });
}

export async function unlockUser(context: AuditedContext, userId: string): Promise<void> {
  const user = await context.transaction
    .updateTable("users")
    .set(UNLOCKED_ACCOUNT_VALUES)
    .where("id", "=", userId)
    .where(IS_ACCOUNT_LOCKED)
    .returning(["id", "name"])
    .executeTakeFirst();
  if (user) await recordAuditEntry(context, { action: "user.unlocked", subject: user });
}

/** Unlocks the user, revokes their sessions and returns the generated, temporary password. */
export async function resetUserPassword(context: AuditedContext, userId: string): Promise<string> {
  const password = generatePassword();
  const passwordHash = await hashPassword(password);
  const user = await lockUser(context.transaction, userId);
  await setUserPassword(context.transaction, userId, { passwordHash, isTemporary: true });
  await revokeUserSessions(context, userId);
  await recordAuditEntry(context, { action: "user.passwordReset", subject: user });
  return password;
}
