import type { ChangePasswordRequest, LoginRequest, LoginResponse } from "@awning/contract";
import { verify } from "@node-rs/argon2";
import { Session } from "../database/session";
import type { Database } from "../database/tables";
import { generateToken, hashToken } from "../database/tokens";
import { runSystemTransaction, type TransactionContext } from "../database/transaction";
import { ApiError } from "../api-error";
import type { Services } from "../services";
import { authenticateAccount, UNLOCKED_ACCOUNT_VALUES } from "./credentials";
import { hashPassword } from "./passwords";
import { getProfile } from "./profile-query";

/** What a sign-in has verified, as the column of `users` that holds it. */
export interface Credential {
  column: "password_hash" | "auth_subject";
  value: string;
}

/** A user starts without updates: changes before their first sign-in count as seen. */
async function recordFirstSignIn(transaction: Database, userId: string): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable("users")
    .set({ has_signed_in: true })
    .where("id", "=", userId)
    .where("has_signed_in", "=", false)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await transaction
    .updateTable("stores")
    .set({ unseen_update: null })
    .where("owner_id", "=", userId)
    .where("unseen_update", "is not", null)
    .execute();
}

/**
 * Starts a session for an authenticated user. Fails if the user is deactivated, or if
 * `credential` was replaced after the caller verified it.
 */
export async function createSession(
  services: Services,
  userId: string,
  credential?: Credential,
): Promise<LoginResponse> {
  const token = generateToken();
  const tokenHash = hashToken(token);
  await runSystemTransaction(services, async ({ transaction }) => {
    await recordFirstSignIn(transaction, userId);
    // With this lock, a concurrent password change is either seen here or revokes the new session.
    const user = await transaction
      .selectFrom("users")
      .select(["active", "password_hash", "auth_subject"])
      .where("id", "=", userId)
      .forShare()
      .executeTakeFirstOrThrow();
    if (credential && credential.value !== user[credential.column]) {
      throw new ApiError("INVALID_CREDENTIALS", `${credential.column} was replaced during sign-in`);
    }
    if (!user.active) throw new ApiError("ACCOUNT_DEACTIVATED", `userId ${userId} is deactivated`);
    await transaction
      .insertInto("sessions")
      .values({
        token_hash: tokenHash,
        user_id: userId,
        is_company_sign_in: credential?.column === "auth_subject",
      })
      .execute();
  });
  return { token, user: await getProfile(new Session(services, tokenHash)) };
}

export async function signInWithPassword(
  services: Services,
  request: LoginRequest,
): Promise<LoginResponse> {
  const user = await authenticateAccount(services.systemDatabase, "users", request);
  return createSession(services, user.id, { column: "password_hash", value: user.passwordHash });
}

export async function revokeSession(session: Session): Promise<void> {
  const actor = await session.getActor();
  await runSystemTransaction(session.services, async ({ transaction, publishMessage }) => {
    await transaction.deleteFrom("sessions").where("token_hash", "=", session.tokenHash).execute();
    publishMessage({ kind: "accountChanged", userId: actor.id });
  });
}

/** Also unlocks the user. */
export async function setUserPassword(
  transaction: Database,
  userId: string,
  { passwordHash, isTemporary }: { passwordHash: string; isTemporary: boolean },
): Promise<void> {
  await transaction
    .updateTable("users")
    .set({
      password_hash: passwordHash,
      is_password_temporary: isTemporary,
      ...UNLOCKED_ACCOUNT_VALUES,
    })
    .where("id", "=", userId)
    .execute();
}

/** Revokes every session except `keptTokenHash`, with its sockets and device token. */
export async function revokeUserSessions(
  { transaction, publishMessage }: Pick<TransactionContext, "transaction" | "publishMessage">,
  userId: string,
  keptTokenHash: string | null = null,
): Promise<void> {
  await transaction
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .where("token_hash", "is distinct from", keptTokenHash)
    .execute();
  publishMessage({ kind: "accountChanged", userId });
}

export async function changePassword(
  session: Session,
  request: ChangePasswordRequest,
): Promise<void> {
  const actor = await session.getActor();
  const passwordHash = await hashPassword(request.new);
  await runSystemTransaction(session.services, async (context) => {
    // The row lock keeps a concurrent reset from being overwritten by the old password's holder.
    const user = await context.transaction
      .selectFrom("users")
      .select("password_hash")
      .where("id", "=", actor.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (!(await verify(user.password_hash, request.current))) {
      throw new ApiError("INVALID_CREDENTIALS", "current is not the account's password");
    }
    await setUserPassword(context.transaction, actor.id, { passwordHash, isTemporary: false });
    await revokeUserSessions(context, actor.id, session.tokenHash);
  });
}

export async function deleteExpiredSessions({ systemDatabase }: Services): Promise<void> {
  await systemDatabase
    .deleteFrom("sessions")
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom("unexpired_sessions")
            .select("token_hash")
            .whereRef("unexpired_sessions.token_hash", "=", "sessions.token_hash"),
        ),
      ),
    )
    .execute();
}
