import { generateKeyPairSync } from "node:crypto";
import Provider from "oidc-provider";
import { generateToken } from "../../../server/src/database/tokens";
import type { OidcSettings } from "../../../server/src/settings";
import type { ClaimSets } from "./claims";
import { createMemoryAdapter } from "./memory-adapter";
import { renderErrorPage } from "./pages";

const TTL_SECONDS = 3600;

export function createProvider(
  { issuer, clientId, clientSecret }: OidcSettings,
  callbackUrl: string,
  claimsBySubject: ReadonlyMap<string, ClaimSets>,
): Provider {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: "client_secret_post",
      },
    ],
    claims: { email: ["email", "email_verified", "xms_edov"] },
    conformIdTokenClaims: false,
    cookies: { keys: [generateToken()], long: { sameSite: "lax" } },
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { url: (_context, { uid }) => `${issuer}/login/${uid}` },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    findAccount(_context, subject) {
      const claims = claimsBySubject.get(subject);
      return (
        claims && {
          accountId: subject,
          claims: (use) => ({ sub: subject, ...claims[use as keyof ClaimSets] }),
        }
      );
    },
    async renderError(context, { error, error_description: description = error }) {
      context.type = "html";
      context.body = String(await renderErrorPage(description));
    },
  });
}
