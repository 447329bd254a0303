import type { CompanySignInExchangeRequest, CompanySignInQuery } from "@awning/contract";
import { sql } from "kysely";
import { calculatePKCECodeChallenge } from "openid-client";
import type { Database } from "../../database/tables";
import { generateToken, hashToken } from "../../database/tokens";
import { ApiError, createValidationError } from "../../api-error";
import type { AuthorizationChecks } from "./oidc-client";

export type SignInAttempt = AuthorizationChecks & CompanySignInQuery;

export interface LinkedIdentity {
  userId: string;
  subject: string;
}

const IS_EXPIRED = sql<boolean>`(expires_at <= now())`;

export async function insertAttempt(database: Database, attempt: SignInAttempt): Promise<void> {
  await database
    .insertInto("company_sign_in_attempts")
    .values({
      state_hash: hashToken(attempt.state),
      nonce: attempt.nonce,
      provider_code_verifier: attempt.codeVerifier,
      app_code_challenge: attempt.codeChallenge,
      app_redirect_uri: attempt.redirectUri,
    })
    .execute();
}

export async function consumeAttempt(
  database: Database,
  state: string,
): Promise<SignInAttempt & { isExpired: boolean }> {
  const attempt = await database
    .deleteFrom("company_sign_in_attempts")
    .where("state_hash", "=", hashToken(state))
    .returning([
      "nonce",
      "provider_code_verifier as codeVerifier",
      "app_code_challenge as codeChallenge",
      "app_redirect_uri as redirectUri",
      IS_EXPIRED.as("isExpired"),
    ])
    .executeTakeFirst();
  if (!attempt) {
    throw createValidationError({ state: "state is unknown or was already used" });
  }
  return { ...attempt, state };
}

export async function issueCode(
  database: Database,
  { userId, subject }: LinkedIdentity,
  codeChallenge: string,
): Promise<string> {
  const code = generateToken();
  await database
    .insertInto("company_sign_in_codes")
    .values({
      code_hash: hashToken(code),
      user_id: userId,
      auth_subject: subject,
      app_code_challenge: codeChallenge,
    })
    .execute();
  return code;
}

/** A wrong `codeVerifier` also invalidates the code. */
export async function consumeCode(
  database: Database,
  { code, codeVerifier }: CompanySignInExchangeRequest,
): Promise<LinkedIdentity> {
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const row = await database
    .deleteFrom("company_sign_in_codes")
    .where("code_hash", "=", hashToken(code))
    .where(IS_EXPIRED, "=", false)
    .returning(["user_id", "auth_subject", "app_code_challenge"])
    .executeTakeFirst();
  if (row?.app_code_challenge !== codeChallenge) {
    const message = "code is unknown, used or expired, or codeVerifier does not match it";
    throw new ApiError("INVALID_CREDENTIALS", message);
  }
  return { userId: row.user_id, subject: row.auth_subject };
}

export async function deleteExpiredSignInState(database: Database): Promise<void> {
  await database.deleteFrom("company_sign_in_codes").where(IS_EXPIRED).execute();
  // The grace period keeps app_redirect_uri, so that a late callback still returns to the app.
  await database
    .deleteFrom("company_sign_in_attempts")
    .where("expires_at", "<", sql<Date>`now() - interval '1 hour'`)
    .execute();
}
