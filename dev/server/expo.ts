import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { StartupError } from "../../server/src/startup-error";
import { probePort } from "./network";

export const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** With these, Expo's commands need neither the internet nor an Expo account. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export interface ExpoOptions {
  port: number;
  apiUrl: string;
  /** Null to listen on loopback only. */
  lanAddress: string | null;
}

export async function assertExpoPortAvailable(port: number, apiPort: number): Promise<void> {
  if (port === apiPort) throw new StartupError(`PORT and APP_PORT are both ${port}. Change one.`);
  await probePort(port, "localhost").catch(() => {
    throw new StartupError(
      `Port ${port} is not available for the app. Stop the program that uses it, or set APP_PORT to a free port.`,
    );
  });
}

export function startExpo({ port, apiUrl, lanAddress }: ExpoOptions): ChildProcess {
  const hostOption = lanAddress ? "--lan" : "--localhost";
  return spawn(process.execPath, [EXPO_CLI_PATH, "start", "--port", String(port), hostOption], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      ...EXPO_OFFLINE_ENVIRONMENT,
      ...(lanAddress && {
        EXPO_UNSTABLE_HEADLESS: "0",
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      }),
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
