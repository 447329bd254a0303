import { SERVER_VERSION_HEADER } from "@awning/contract";
import { expect, it } from "vitest";
import { createDevServer } from "../../dev/server/create-dev-server";
import { createApiClient } from "./support/api-client";
import { expectError, expectSameMembers } from "./support/assertions";
import { createValidRequest, listOperations, sendOperation } from "./support/openapi";
import { readServerState } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const OPERATIONS = listOperations();
/** Operations that name a store or an application. */
const PRIVATE_RECORD_PATTERN = /\/(stores|applications)\/{id}|PUT \/stores|\/transfers/;

const context = setUpTestServer({ createInstance: (settings) => createDevServer(settings, []) });
const { server, teammate, salesperson } = context;

it("serves every operation in /openapi.json, and only health, error reports and sign-in are public", async () => {
  const { paths } = (await server.api.get("/openapi.json")).body;
  expectSameMembers(Object.keys(paths), [...new Set(OPERATIONS.map(({ path }) => path))]);
  expectSameMembers(
    OPERATIONS.filter(({ isSecured }) => !isSecured).map(({ path }) => path),
    [
      "/health",
      "/error-reports",
      "/auth/methods",
      "/auth/login",
      "/auth/company",
      "/auth/company/callback",
      "/auth/company/exchange",
    ],
  );
});

it.each(
  OPERATIONS.filter(({ isSecured }) => isSecured).map((operation) => [operation.name, operation]),
)("%s requires an active session and exposes no other user's record", async (name, operation) => {
  const { user, storeId, request } = await createValidRequest(context, operation);
  const deactivatedUser = await server.createUser({ roles: ["leader", "approver"], active: false });
  const otherLeader = await server.createUser({ roles: ["sales", "leader"] });
  const initialState = await readServerState(server);

  for (const [api, code] of [
    [server.api, "SESSION_EXPIRED"],
    [createApiClient(server.url, "unknown"), "SESSION_EXPIRED"],
    [deactivatedUser.api, "ACCOUNT_DEACTIVATED"],
  ]) {
    expectError(await sendOperation(api, operation, request), code);
    const invalidRequest = { path: {}, query: { limit: 0 }, body: {} };
    expectError(await sendOperation(api, operation, invalidRequest), code);
  }
  for (const { api } of [teammate, otherLeader]) {
    if (name.endsWith("/ownership")) {
      expect((await sendOperation(api, operation, request)).body).toEqual({ isTransferred: false });
    } else if (PRIVATE_RECORD_PATTERN.test(name)) {
      expect([403, 404]).toContain((await sendOperation(api, operation, request)).status);
    } else if (operation.method === "GET" || request.body.ids) {
      const query = { ownerId: salesperson.id };
      const { body } = await sendOperation(api, operation, { ...request, query });
      expect(JSON.stringify(body)).not.toContain(storeId);
    }
  }
  expect(await readServerState(server)).toEqual(initialState);
  expect(operation.statuses).toContain((await sendOperation(user.api, operation, request)).status);
});

it("sends the server's version with successes and errors", async () => {
  for (const path of ["/health", "/me", "/missing"]) {
    const { headers } = await server.api.get(path);
    expect(headers.get(SERVER_VERSION_HEADER), path).toMatch(/^\d+\.\d+\.\d+$/);
  }
});
