import { UNLOCKED_ACCOUNT_VALUES } from "../auth/credentials";
import { generatePassword, hashPassword } from "../auth/passwords";
import { replaceUserPassword } from "../auth/sessions";
import { runSystemTransaction } from "../database/transaction";
import type { Services } from "../services";
import { publishUserChange } from "./events";

/**
 * Deactivation keeps the sessions, so that their tokens get ACCOUNT_DEACTIVATED and not
 * SESSION_EXPIRED. Reactivation deletes them, so that those tokens never become valid again.
 */
export function setUserActive(services: Services, userId: string, active: boolean): Promise<void> {
  return runSystemTransaction(services, async (context) => {
    const user = await context.transaction
      .updateTable("users")
      .set({ active })
      .where("id", "=", userId)
      .where("active", "<>", active)
      .returning("team_id")
      .executeTakeFirst();
    if (!user) return;
    await context.transaction
      .deleteFrom(active ? "sessions" : "device_tokens")
      .where("user_id", "=", userId)
      .execute();
    publishUserChange(context, userId, user.team_id);
  });
}

export async function unlockUser({ systemDatabase }: Services, userId: string): Promise<void> {
  await systemDatabase
    .updateTable("users")
    .set(UNLOCKED_ACCOUNT_VALUES)
    .where("id", "=", userId)
    .execute();
}

/** Unlocks the user, revokes their sessions and returns the generated password. */
export async function resetUserPassword(services: Services, userId: string): Promise<string> {
  const password = generatePassword();
  const passwordHash = await hashPassword(password);
  await runSystemTransaction(services, (context) =>
    replaceUserPassword(context, userId, passwordHash, null),
  );
  return password;
}
