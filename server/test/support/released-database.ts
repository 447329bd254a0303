import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { runWithConnection } from "../../src/database/connect";
import { createServer } from "../../src/server";
import { startTestServer } from "./test-server";

/** Release 1.0.0 has migrations 0001 to 0008. */
const RELEASED_MIGRATION_COUNT = 8;

/**
 * Creates the schema of release 1.0.0, calls `insertRows` with a `pg.Client` and the settings, and
 * then starts a server, which applies the later migrations.
 */
export function startUpgradedServer(insertRows) {
  return startTestServer({
    variables: { ALLOW_MISSING_FILES: "true" },
    async createInstance(settings) {
      await runWithConnection(settings.databaseUrl, async (client) => {
        await runner({
          dbClient: client,
          dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
          direction: "up",
          count: RELEASED_MIGRATION_COUNT,
          migrationsTable: "migrations",
          log: () => undefined,
        });
        await client.query("select set_config('timezone', $1, false)", [settings.companyTimeZone]);
        await insertRows(client, settings);
      });
      return createServer(settings);
    },
  });
}
