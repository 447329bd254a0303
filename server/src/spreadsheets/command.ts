import { resolve } from "node:path";
import { parseArgs, type ParseArgsConfig } from "node:util";
import { migrateDatabase } from "../database/migrate";
import type { DatabaseServices } from "../services";
import { companyEnvironmentSchema, loadEnvironment, parseEnvironment } from "../settings";
import { StartupError } from "../startup-error";
import { runWithBulkServices } from "./bulk-services";
import { SpreadsheetError } from "./limits";

/** Excel does not open a workbook that has another extension. */
export const WORKBOOK_PATH_PATTERN = /\.xlsx$/i;

/** Throws a `StartupError` with `usage` for an unknown or incomplete option. */
export function parseCommandArguments<Options extends ParseArgsConfig["options"]>(
  options: Options,
  usage: string,
): ReturnType<typeof parseArgs<{ options: Options; allowPositionals: true }>> {
  // Without the "--", npm moves an option to the environment and runs the script without it.
  const consumedName = Object.keys(options ?? {}).find(
    (name) => process.env[`npm_config_${name.replaceAll("-", "_")}`],
  );
  if (consumedName) {
    throw new StartupError(
      `npm took --${consumedName} as its own option. Put -- before the arguments.\n${usage}`,
    );
  }
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${usage}`);
  }
}

/** npm runs a script in the project's root. `path` is relative to where the user ran npm. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}

/** Migrates the database in the environment, and runs `callback` with a connection to it. */
export async function runWithCommandServices<Result>(
  callback: (services: DatabaseServices) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL: databaseUrl, COMPANY_TIME_ZONE: companyTimeZone } = parseEnvironment(
    companyEnvironmentSchema,
    loadEnvironment(),
  );
  try {
    return await runWithBulkServices({ databaseUrl, companyTimeZone }, async (services) => {
      await migrateDatabase(databaseUrl, services.logger);
      return callback(services);
    });
  } catch (error) {
    throw error instanceof SpreadsheetError ? new StartupError(error.message) : error;
  }
}
