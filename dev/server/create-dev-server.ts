import { createServer, type AwningServer } from "../../server/src/server";
import type { Settings } from "../../server/src/settings";

/** Returns the production server with the development fakes passed in. */
export async function createDevServer(
  settings: Settings,
  allowedOrigins: string[],
): Promise<AwningServer> {
  const server = await createServer(settings, { allowedOrigins });
  return server;
}
