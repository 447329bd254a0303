import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { loadEnvironment } from "../../server/src/settings";
import { StartupError } from "../../server/src/startup-error";
import { WEB_BUILD_API_URL, WEB_BUILD_APP_URL } from "./web-build";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = "" } = loadEnvironment();
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        searchPath.split(delimiter).map((directory) => join(directory, name)),
      );
  const executablePath = candidates.find((path) => existsSync(path));
  if (!executablePath) {
    throw new StartupError(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}

/** Returns Playwright launch options under which the web build reaches only loopback servers. */
export function getChromiumLaunchOptions(
  appPort: number,
  apiPort: number,
): { executablePath: string; args: string[] } {
  const rules = [
    `MAP ${new URL(WEB_BUILD_APP_URL).host} 127.0.0.1:${appPort}`,
    `MAP ${new URL(WEB_BUILD_API_URL).host} 127.0.0.1:${apiPort}`,
    "MAP * ~NOTFOUND",
    "EXCLUDE 127.0.0.1",
  ];
  return { executablePath: findChromium(), args: [`--host-resolver-rules=${rules.join(",")}`] };
}
