import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "../../../dev/server/database";
import { probePort } from "../../../dev/server/network";
import { DEV_TIME_ZONE } from "../../../dev/server/settings";

/**
 * Returns a free port below the ephemeral range, where no outgoing connection can take it, and
 * above 10080, the highest port that fetch and Chromium block.
 */
export async function findFreePort(): Promise<number> {
  return probePort(11_000 + (randomBytes(2).readUInt16BE() % 20_000)).catch(findFreePort);
}

/** Creates an empty database and an upload directory, and returns the settings that name them. */
export async function createTestEnvironment(overrides: Record<string, string> = {}) {
  const databaseName = `awning_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const uploadDirectory = await mkdtemp(join(tmpdir(), "awning-uploads-"));
  const port = overrides.PORT ?? String(await findFreePort());
  return {
    variables: {
      DATABASE_URL: databaseUrl,
      UPLOAD_DIRECTORY: uploadDirectory,
      COMPANY_TIME_ZONE: DEV_TIME_ZONE,
      PORT: port,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      LOG_LEVEL: "error",
      // Concurrent requests can wait longer than the default for a lock on a loaded machine.
      DATABASE_LOCK_TIMEOUT_MS: "10000",
      ...overrides,
    },
    async destroy() {
      await dropDatabase(databaseUrl);
      await rm(uploadDirectory, { recursive: true, force: true });
    },
  };
}
