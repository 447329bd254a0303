import { createServer } from "../../src/server";
import { parseSettings, type Settings } from "../../src/settings";
import { createApiClient } from "./api-client";
import { createAccountFixtures, insertLookupValues } from "./fixtures";
import { createTestEnvironment } from "./test-environment";

/**
 * Starts a server in this process, on a new database. `close` stops it and drops the database.
 * It runs no scheduled job: a test calls the job that it needs.
 */
export async function startTestServer({
  variables = {},
  createInstance = (settings: Settings) => createServer(settings),
} = {}) {
  const environment = await createTestEnvironment(variables);
  try {
    const instance = await createInstance(parseSettings(environment.variables));
    await instance.listen({ runsJobs: false });
    const { services } = instance;
    const url = `http://127.0.0.1:${services.settings.port}`;
    await insertLookupValues(services.systemDatabase);
    return {
      url,
      services,
      variables: environment.variables,
      /** Kysely without row-level security. */
      database: services.systemDatabase,
      /** A client without a token. */
      api: createApiClient(url),
      ...createAccountFixtures(services.systemDatabase, url),
      close: () => instance.close().finally(environment.destroy),
    };
  } catch (error) {
    await environment.destroy();
    throw error;
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestStaff = Awaited<ReturnType<TestServer["createStaff"]>>;
