import { createServer, type AwningServer } from "../../server/src/server";
import type { Settings } from "../../server/src/settings";
import { createLocalOidcSettings, mountLocalProvider } from "./oidc/mount-provider";

/** Returns the production server with the development fakes passed in. */
export async function createDevServer(
  settings: Settings,
  allowedOrigins: string[],
): Promise<AwningServer> {
  const oidc = settings.oidc ?? createLocalOidcSettings(settings);
  const server = await createServer({ ...settings, oidc }, { allowedOrigins });
  if (!settings.oidc) mountLocalProvider(server, oidc);
  return server;
}
