import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestServer, type TestServer, type TestStaff } from "./test-server";

/**
 * Registers hooks that start one server for the test file and create new staff for each test.
 * The hooks fill the returned objects, so read their properties only inside a test or a hook.
 */
export function setUpTestServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = {} as TestServer;
  const staff = {
    leader: {},
    salesperson: {},
    teammate: {},
    otherTeamSalesperson: {},
    approver: {},
    secondApprover: {},
  } as TestStaff;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(async () => {
    for (const [key, user] of Object.entries(await server.createStaff())) {
      Object.assign(staff[key], user);
    }
  });
  afterAll(() => server.close());
  return { server, ...staff };
}
