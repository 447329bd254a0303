import {
  LOCKOUT_MINUTES,
  MAX_FAILED_LOGIN_COUNT,
  type ErrorDetails,
  type LoginRequest,
} from "@awning/contract";
import { verify } from "@node-rs/argon2";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import { ApiError } from "../api-error";
import { hashPassword } from "./passwords";

export const IS_ACCOUNT_LOCKED = sql<boolean>`coalesce(locked_until > now(), false)`;
export const UNLOCKED_ACCOUNT_VALUES = { failed_login_count: 0, locked_until: null };

const IS_LAST_ATTEMPT = sql`failed_login_count + 1 >= ${MAX_FAILED_LOGIN_COUNT}`;
const FAILED_ATTEMPT_VALUES = {
  failed_login_count: sql<number>`case when ${IS_LAST_ATTEMPT} then 0 else failed_login_count + 1 end`,
  locked_until: sql<Date | null>`case when ${IS_LAST_ATTEMPT}
    then now() + make_interval(mins => ${LOCKOUT_MINUTES}) end`,
};

export function createInvalidCredentialsError(details?: ErrorDetails): ApiError {
  return new ApiError("INVALID_CREDENTIALS", "username or password is incorrect", details);
}

function buildLockDetails({ lockedUntil }: { lockedUntil: Date | null }): ErrorDetails | undefined {
  return lockedUntil ? { lockedUntil: lockedUntil.toISOString() } : undefined;
}

/** Checks a password and applies the lockout rule. Returns the hash that the password matched. */
export async function authenticateAccount(
  systemDatabase: Database,
  table: "users" | "administrators",
  { username, password }: LoginRequest,
): Promise<{ id: string; passwordHash: string }> {
  const account = await systemDatabase
    .selectFrom(table)
    .select(["id", "password_hash"])
    .where("username", "=", username)
    .executeTakeFirst();
  if (!account) {
    // Takes as long as a verification, so the response time does not reveal an unknown username.
    await hashPassword(password);
    throw createInvalidCredentialsError();
  }
  const isCorrect = await verify(account.password_hash, password);
  // The lock is tested in the UPDATE, so concurrent attempts cannot exceed the limit.
  const updatedAccount = await systemDatabase
    .updateTable(table)
    .set(isCorrect ? UNLOCKED_ACCOUNT_VALUES : FAILED_ATTEMPT_VALUES)
    .where("id", "=", account.id)
    .where(IS_ACCOUNT_LOCKED, "=", false)
    .returning(["password_hash", "locked_until as lockedUntil"])
    .executeTakeFirst();
  if (!updatedAccount) {
    const message = `The account is locked after ${MAX_FAILED_LOGIN_COUNT} failed sign-ins`;
    const lock = await systemDatabase
      .selectFrom(table)
      .select("locked_until as lockedUntil")
      .where("id", "=", account.id)
      .executeTakeFirstOrThrow();
    throw new ApiError("ACCOUNT_LOCKED", message, buildLockDetails(lock));
  }
  if (!isCorrect || updatedAccount.password_hash !== account.password_hash) {
    throw createInvalidCredentialsError(buildLockDetails(updatedAccount));
  }
  return { id: account.id, passwordHash: account.password_hash };
}
