import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT } from "./expo";

// The build embeds one API address. Chromium maps these hosts to the ports of each test's servers.
export const WEB_BUILD_APP_URL = "http://app.localhost";
export const WEB_BUILD_API_URL = "http://api.localhost";

const OUTPUT_DIRECTORY = join(DEV_PROJECT_DIRECTORY, "dist");
/** Metro caches EXPO_PUBLIC_API_URL in the temporary directory, so this build has its own. */
const TEMPORARY_DIRECTORY = join(DEV_PROJECT_DIRECTORY, "../node_modules/.cache/web-build");

/** Exports the release build of the web preview, for browser tests and benchmarks. */
export async function exportWebBuild(): Promise<void> {
  await mkdir(TEMPORARY_DIRECTORY, { recursive: true });
  const commandArguments = [
    EXPO_CLI_PATH,
    "export",
    "--platform",
    "web",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ];
  await promisify(execFile)(process.execPath, commandArguments, {
    cwd: DEV_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...EXPO_OFFLINE_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: WEB_BUILD_API_URL,
      TMPDIR: TEMPORARY_DIRECTORY,
    },
  });
}

export async function serveWebBuild(
  directory = OUTPUT_DIRECTORY,
): Promise<{ port: number; close: () => void }> {
  const app = new Hono()
    .use("/_expo/static/*", (context, next) => {
      // These file names contain a hash of their content.
      context.header("Cache-Control", "public, max-age=31536000, immutable");
      return next();
    })
    .use(serveStatic({ root: directory }))
    .use(serveStatic({ root: directory, path: "index.html" }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 }) as Server;
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}
