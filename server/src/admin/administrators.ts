import type { LoginRequest } from "@awning/contract";
import { sql } from "kysely";
import { recordAuditEntry } from "../audit/entries";
import type { Administrator, AuditActor } from "../audit/transaction";
import {
  authenticateAccount,
  createInvalidCredentialsError,
  UNLOCKED_ACCOUNT_VALUES,
} from "../auth/credentials";
import { generatePassword, hashPassword } from "../auth/passwords";
import { CURRENT_TIME } from "../database/expressions";
import type { Database } from "../database/tables";
import { generateToken, hashToken } from "../database/tokens";

const SESSION_IDLE_TIMEOUT_HOURS = 8;
const SESSION_EXPIRY = sql<Date>`now() + make_interval(hours => ${SESSION_IDLE_TIMEOUT_HOURS})`;

/** Creates the administrator, or unlocks an existing one and replaces their password and sessions. */
export async function upsertAdministrator(
  database: Database,
  auditActor: AuditActor,
  username: string,
): Promise<{ password: string; isCreated: boolean }> {
  const password = generatePassword();
  const columns = { password_hash: await hashPassword(password), ...UNLOCKED_ACCOUNT_VALUES };
  return database.transaction().execute(async (transaction) => {
    const administrator = await transaction
      .updateTable("administrators")
      .set(columns)
      .where("username", "=", username)
      .returning("id")
      .executeTakeFirst();
    if (administrator) {
      await transaction
        .deleteFrom("administrator_sessions")
        .where("administrator_id", "=", administrator.id)
        .execute();
    } else {
      await transaction
        .insertInto("administrators")
        .values({ username, ...columns })
        .execute();
    }
    const action = administrator ? "administrator.passwordReset" : "administrator.created";
    await recordAuditEntry({ transaction, auditActor }, { action, subject: { name: username } });
    return { password, isCreated: !administrator };
  });
}

export async function hasAdministrator(database: Database): Promise<boolean> {
  const rows = await database.selectFrom("administrators").select("id").limit(1).execute();
  return rows.length > 0;
}

/** Verifies the credentials and returns the token of a new session. */
export async function signInAdministrator(
  database: Database,
  credentials: LoginRequest,
): Promise<string> {
  const { id, passwordHash } = await authenticateAccount(database, "administrators", credentials);
  await database
    .deleteFrom("administrator_sessions")
    .where("expires_at", "<=", CURRENT_TIME)
    .execute();
  const token = generateToken();
  await database.transaction().execute(async (transaction) => {
    // With this lock, a concurrent reset is either seen here or revokes the new session.
    await transaction
      .selectFrom("administrators")
      .select("id")
      .where((builder) => builder.and({ id, password_hash: passwordHash }))
      .forShare()
      .executeTakeFirstOrThrow(() => createInvalidCredentialsError());
    await transaction
      .insertInto("administrator_sessions")
      .values({ token_hash: hashToken(token), administrator_id: id, expires_at: SESSION_EXPIRY })
      .execute();
  });
  return token;
}

/** Extends an unexpired session and returns its administrator. */
export function renewAdministratorSession(
  database: Database,
  token: string,
): Promise<Administrator | undefined> {
  return database
    .updateTable("administrator_sessions")
    .from("administrators")
    .set({ expires_at: SESSION_EXPIRY })
    .whereRef("administrators.id", "=", "administrator_id")
    .where("token_hash", "=", hashToken(token))
    .where("expires_at", ">", CURRENT_TIME)
    .returning(["id", "username"])
    .executeTakeFirst();
}

export async function revokeAdministratorSession(database: Database, token: string): Promise<void> {
  await database
    .deleteFrom("administrator_sessions")
    .where("token_hash", "=", hashToken(token))
    .execute();
}
