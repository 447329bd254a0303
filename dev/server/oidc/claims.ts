/** An account's claims other than `sub`, by the response that carries them. */
export type ClaimSets = Record<"id_token" | "userinfo", Record<string, unknown>>;

export type ClaimBuilder = (email: string, isVerified: boolean) => ClaimSets;

/** OpenID Connect Core puts the claims of a scope in the userinfo response. */
export const buildStandardClaims: ClaimBuilder = (email, isVerified) => ({
  id_token: {},
  userinfo: { email, email_verified: isVerified },
});
