import type { CompanySignInQuery, CompanySignInResult } from "@awning/contract";
import { AuthorizationResponseError, ResponseBodyError } from "openid-client";
import type { Logger } from "pino";
import { generateToken } from "../../database/tokens";
import { createValidationError } from "../../api-error";
import type { Services } from "../../services";
import type { OidcClient, ProviderIdentity } from "./oidc-client";
import { consumeAttempt, insertAttempt, issueCode } from "./sign-in-state";
import { findOrLinkUser } from "./user-matching";

function buildAppUrl(redirectUri: string, result: CompanySignInResult): URL {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries(result)) url.searchParams.set(name, value);
  return url;
}

function handleSignInError(logger: Logger, error: unknown): CompanySignInResult {
  const isAuthorizationError = error instanceof AuthorizationResponseError;
  if (isAuthorizationError && error.error === "access_denied") return { error: "OIDC_CANCELLED" };
  const oauthError =
    isAuthorizationError || error instanceof ResponseBodyError ? error.error : null;
  logger.warn({ err: error, oauthError }, "Company sign-in failed");
  return { error: "OIDC_UNAVAILABLE" };
}

async function authorizeIdentity(
  { systemDatabase, logger }: Services,
  identity: ProviderIdentity,
  codeChallenge: string,
): Promise<CompanySignInResult> {
  const user = await findOrLinkUser(systemDatabase, identity);
  if (!user) {
    // An administrator needs the subject to link the account in the console.
    logger.warn({ subject: identity.subject }, "Company sign-in matched no user");
    return { error: "ACCOUNT_NOT_FOUND" };
  }
  if (!user.active) return { error: "ACCOUNT_DEACTIVATED" };
  const linkedIdentity = { userId: user.id, subject: identity.subject };
  return { code: await issueCode(systemDatabase, linkedIdentity, codeChallenge) };
}

/** Returns the provider's authorization URL, or the app's URL with an error. */
export async function startCompanySignIn(
  { settings, systemDatabase, logger }: Services,
  oidcClient: OidcClient,
  query: CompanySignInQuery,
): Promise<URL> {
  if (!settings.appRedirectUris.includes(query.redirectUri)) {
    throw createValidationError({ redirectUri: "redirectUri is not in APP_REDIRECT_URIS" });
  }
  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  try {
    const authorizationUrl = await oidcClient.buildAuthorizationUrl(checks);
    await insertAttempt(systemDatabase, { ...query, ...checks });
    return authorizationUrl;
  } catch (error) {
    return buildAppUrl(query.redirectUri, handleSignInError(logger, error));
  }
}

/** Handles the provider's callback. Returns the app's URL with a single-use code or an error. */
export async function completeCompanySignIn(
  services: Services,
  oidcClient: OidcClient,
  state: string,
  queryString: string,
): Promise<URL> {
  const attempt = await consumeAttempt(services.systemDatabase, state);
  if (attempt.isExpired) return buildAppUrl(attempt.redirectUri, { error: "OIDC_CANCELLED" });
  const result = await oidcClient
    .redeemAuthorizationCode(queryString, attempt)
    .then((identity) => authorizeIdentity(services, identity, attempt.codeChallenge))
    .catch((error: unknown) => handleSignInError(services.logger, error));
  return buildAppUrl(attempt.redirectUri, result);
}
