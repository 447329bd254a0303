import pg from "pg";
import { runWithConnection } from "../../server/src/database/connect";
import { INSUFFICIENT_PRIVILEGE_SQLSTATE } from "../../server/src/database/migrate";
import { loadEnvironment } from "../../server/src/settings";
import { StartupError } from "../../server/src/startup-error";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/awning_dev";
const MAINTENANCE_DATABASE_NAME = "postgres";

export function getDevDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function runMaintenanceTask(
  databaseUrl: string,
  task: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<unknown> {
  const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
  if (!databaseName) throw new StartupError("DATABASE_URL must end with a database name.");
  return runWithConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (client) =>
    task(client, databaseName),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runMaintenanceTask(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount) return;
    try {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    } catch (error) {
      if ((error as pg.DatabaseError).code !== INSUFFICIENT_PRIVILEGE_SQLSTATE) throw error;
      throw new StartupError(
        `The user in DATABASE_URL may not create database "${name}". Give it CREATEDB and CREATEROLE, or use another user.`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceTask(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
