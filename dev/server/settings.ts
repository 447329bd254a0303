import { APP_REDIRECT_PATH, APP_REDIRECT_URI } from "@awning/contract";
import * as z from "zod";
import {
  DEFAULT_PORT,
  loadEnvironment,
  parseEnvironment,
  parseSettings,
  portSchema,
  type Settings,
} from "../../server/src/settings";
import { getDevDatabaseUrl } from "./database";

export const DEV_TIME_ZONE = "Asia/Shanghai";
const DEFAULT_APP_PORT = 8081;

/** Parsed first, because the defaults of other settings contain the ports. */
const portsSchema = z.object({
  PORT: portSchema.default(DEFAULT_PORT),
  APP_PORT: portSchema.default(DEFAULT_APP_PORT),
});

export interface DevSettings {
  server: Settings;
  appPort: number;
  /** The origins of the web preview; the first is the one to print. */
  appOrigins: [string, ...string[]];
}

/** Returns the company sign-in return addresses of the web preview and of Expo Go. */
function getPreviewRedirectUris(appOrigin: string): string[] {
  const { host } = new URL(appOrigin);
  return [`${appOrigin}/${APP_REDIRECT_PATH}`, `exp://${host}/--/${APP_REDIRECT_PATH}`];
}

export function loadDevSettings(lanAddress: string | null): DevSettings {
  const environment = loadEnvironment();
  const { HOST: host = lanAddress ? "0.0.0.0" : "127.0.0.1" } = environment;
  const { PORT: port, APP_PORT: appPort } = parseEnvironment(portsSchema, environment);
  const appOrigins: DevSettings["appOrigins"] = [
    `http://localhost:${appPort}`,
    `http://${lanAddress ?? "127.0.0.1"}:${appPort}`,
  ];
  const server = parseSettings({
    DATABASE_URL: getDevDatabaseUrl(),
    COMPANY_TIME_ZONE: DEV_TIME_ZONE,
    UPLOAD_DIRECTORY: ".data/uploads",
    // Clones share the development database, but each has its own upload directory.
    ALLOW_MISSING_FILES: "true",
    PUBLIC_URL: `http://${lanAddress ?? host}:${port}`,
    HOST: host,
    APP_REDIRECT_URIS: [APP_REDIRECT_URI, ...appOrigins.flatMap(getPreviewRedirectUris)].join(","),
    LOG_LEVEL: "warn",
    ...environment,
  });
  return { server, appPort, appOrigins };
}
