import { expect, it, onTestFinished } from "vitest";
import { startTestServer } from "../../server/test/support/test-server";
import { seedDatabaseOnce } from "../server/seed/seed-database";

it("adds no test login to a database that has only an administrator", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { username } = await server.createAdministrator();
  const listUsernames = (table) => server.database.selectFrom(table).select("username").execute();

  await seedDatabaseOnce(server.services);

  expect(await listUsernames("users")).toEqual([]);
  expect(await listUsernames("administrators")).toEqual([{ username }]);
});
