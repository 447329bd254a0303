import { createServer, type AwningServer } from "../../server/src/server";
import type { Settings } from "../../server/src/settings";
import { createFakePushSender } from "./fake-push-sender";
import { createLocalOidcSettings, mountLocalProvider } from "./oidc/mount-provider";

/** Returns the production server with the development fakes passed in. */
export async function createDevServer(
  settings: Settings,
  allowedOrigins: string[],
): Promise<AwningServer> {
  const oidc = settings.oidc ?? createLocalOidcSettings(settings);
  const pushSender = createFakePushSender();
  const server = await createServer({ ...settings, oidc }, { allowedOrigins, pushSender });
  pushSender.acceptDevices(server);
  if (!settings.oidc) mountLocalProvider(server, oidc);
  return server;
}
