import * as openid from "openid-client";
import type { OidcSettings } from "../../settings";

export const CALLBACK_PATH = "/auth/company/callback";
export const OIDC_SCOPE = "openid email";
const PROVIDER_TIMEOUT_SECONDS = 8;
const GOOGLE_HOSTNAME = "accounts.google.com";

/** The random values that bind the provider's response to one authorization request. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  subject: string;
  /** May send a userinfo request. Resolves to null unless the provider verified the address. */
  getVerifiedEmail: () => Promise<string | null>;
}

/**
 * The provider's cookie outlives a sign-out and must not silently sign in a phone's next user.
 * Google documents no `login` prompt, and Entra ID refuses a list of prompts.
 */
export function getPrompt(issuer: string): "login" | "select_account" {
  return new URL(issuer).hostname === GOOGLE_HOSTNAME ? "select_account" : "login";
}

/** Entra ID sends no `email_verified`. Its optional claim `xms_edov` has the same purpose. */
function getVerificationClaim(claims: Record<string, unknown>): unknown {
  return claims.email_verified ?? claims.xms_edov;
}

export class OidcClient {
  private readonly callbackUrl: string;
  private pendingDiscovery: Promise<openid.Configuration> | undefined;

  constructor(
    private readonly settings: OidcSettings,
    publicUrl: string,
  ) {
    this.callbackUrl = publicUrl + CALLBACK_PATH;
  }

  async buildAuthorizationUrl({ state, nonce, codeVerifier }: AuthorizationChecks): Promise<URL> {
    return openid.buildAuthorizationUrl(await this.discoverProvider(), {
      redirect_uri: this.callbackUrl,
      scope: OIDC_SCOPE,
      state,
      nonce,
      code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: "S256",
      prompt: getPrompt(this.settings.issuer),
    });
  }

  /** Validates the callback's `queryString`, redeems its code and validates the ID token. */
  async redeemAuthorizationCode(
    queryString: string,
    { state, nonce, codeVerifier }: AuthorizationChecks,
  ): Promise<ProviderIdentity> {
    const configuration = await this.discoverProvider();
    const tokens = await openid.authorizationCodeGrant(
      configuration,
      new URL(queryString, this.callbackUrl),
      { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
    );
    const idToken = tokens.claims();
    if (!idToken) throw new Error("The token response has no id_token");
    return {
      subject: idToken.sub,
      async getVerifiedEmail() {
        const hasEmailClaims = "email" in idToken && getVerificationClaim(idToken) !== undefined;
        const claims =
          hasEmailClaims || !configuration.serverMetadata().userinfo_endpoint
            ? idToken
            : await openid.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
        const isVerified = getVerificationClaim(claims) === true;
        return isVerified && typeof claims.email === "string" ? claims.email : null;
      },
    };
  }

  /**
   * Concurrent callers share one request, but its result is not cached: discovery also proves that
   * the provider responds before a browser is sent there.
   */
  private discoverProvider(): Promise<openid.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    const issuerUrl = new URL(issuer);
    this.pendingDiscovery ??= openid
      .discovery(issuerUrl, clientId, undefined, openid.ClientSecretPost(clientSecret), {
        timeout: PROVIDER_TIMEOUT_SECONDS,
        // parseSettings accepts plain HTTP on loopback only.
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- tagged only as a warning; it has no replacement
        execute: issuerUrl.protocol === "http:" ? [openid.allowInsecureRequests] : [],
      })
      .finally(() => (this.pendingDiscovery = undefined));
    return this.pendingDiscovery;
  }
}
