import pg from "pg";
import { StartupError } from "../startup-error";
import { CONNECTION_TIMEOUT_MS } from "./pool";

function describeConnectionError(client: pg.Client, error: NodeJS.ErrnoException): string {
  const address = `${client.host}:${client.port}`;
  if (error.code === "3D000") {
    return `Database "${String(client.database)}" does not exist at ${address}. Create it, or change the database name in DATABASE_URL.`;
  }
  if (error.code?.startsWith("28") || error.message.startsWith("SASL")) {
    return `PostgreSQL at ${address} refused the login of user "${String(client.user)}". Put a valid user and password in DATABASE_URL (postgres://USER:PASSWORD@HOST:PORT/DATABASE), in the environment or in .env.`;
  }
  return `Cannot connect to PostgreSQL at ${address} (${error.message || String(error.code)}). Start it, or set DATABASE_URL to its address, in the environment or in .env.`;
}

/** Runs `callback` on a dedicated connection. Throws a `StartupError` if it cannot connect. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      const message = describeConnectionError(client, error as NodeJS.ErrnoException);
      throw new StartupError(message, { cause: error });
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}
