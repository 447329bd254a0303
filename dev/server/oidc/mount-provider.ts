import type { RequestListener } from "node:http";
import { generateToken } from "../../../server/src/database/tokens";
import type { AwningServer } from "../../../server/src/server";
import type { OidcSettings, Settings } from "../../../server/src/settings";
import { buildStandardClaims } from "./claims";

export const PROVIDER_PATH = "/dev/oidc";

export function createLocalOidcSettings({ host, port, publicUrl }: Settings): OidcSettings {
  // The server calls the issuer too, and in browser tests only Chromium can resolve publicUrl.
  const origin = host === "127.0.0.1" ? `http://${host}:${port}` : publicUrl;
  return { issuer: origin + PROVIDER_PATH, clientId: "awning", clientSecret: generateToken() };
}

/**
 * Serves the local OpenID provider on the server's port, and loads it on its first request.
 * oidc-provider writes to Node's response object, so it is mounted in front of the Hono app.
 */
export function mountLocalProvider(
  { httpServer, services }: AwningServer,
  oidc: OidcSettings,
  buildClaims = buildStandardClaims,
): void {
  const serverListeners = httpServer.listeners("request") as RequestListener[];
  let providerListener: Promise<RequestListener> | undefined;
  httpServer.removeAllListeners("request").on("request", (request, response) => {
    if (request.url?.startsWith(`${PROVIDER_PATH}/`)) {
      providerListener ??= import("./request-listener").then(({ createProviderListener }) =>
        createProviderListener(services, oidc, buildClaims),
      );
      void providerListener.then((listener) => listener(request, response));
    } else {
      for (const listener of serverListeners) listener(request, response);
    }
  });
}
