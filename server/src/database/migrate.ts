import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";
import { StartupError } from "../startup-error";
import { runWithConnection } from "./connect";
import { migrateSearchText } from "./search-text";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
export const INSUFFICIENT_PRIVILEGE_SQLSTATE = "42501";

/** Applies pending migrations in one transaction. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    const { rows } = await client.query<{ server_encoding: string }>("SHOW server_encoding");
    if (rows[0]?.server_encoding !== "UTF8") {
      throw new StartupError("The database in DATABASE_URL must be created with ENCODING 'UTF8'.");
    }
    const logDebug = (message: string): void => logger.debug(message);
    try {
      const migrations = await runner({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        direction: "up",
        migrationsTable: "migrations",
        singleTransaction: true,
        advisoryLockMode: "wait",
        logger: { info: logDebug, warn: logDebug, error: logDebug },
      });
      for (const { name } of migrations) logger.info({ migration: name }, "Migration applied");
      await migrateSearchText(client, logger);
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
        throw new StartupError(
          `Migration failed: ${error.message}. The user in DATABASE_URL must own the database, and have CREATEROLE or be a member of the role awning_app.`,
        );
      }
      throw error;
    }
  });
}
