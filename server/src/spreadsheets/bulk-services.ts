import { createDatabase } from "../database/pool";
import { createLogger } from "../logger";
import type { DatabaseServices } from "../services";
import type { Settings } from "../settings";

export type BulkSettings = Pick<Settings, "databaseUrl" | "companyTimeZone">;

/** Runs `callback` with one connection that has no statement timeout. */
export async function runWithBulkServices<Result>(
  settings: BulkSettings,
  callback: (services: DatabaseServices) => Promise<Result>,
): Promise<Result> {
  const logger = createLogger("warn", process.stderr);
  const systemDatabase = createDatabase("bulk", settings, logger);
  try {
    return await callback({ settings, logger, systemDatabase });
  } finally {
    await systemDatabase.destroy();
  }
}
