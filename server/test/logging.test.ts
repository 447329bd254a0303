import { once } from "node:events";
import { request as createRequest } from "node:http";
import { expect, it } from "vitest";
import { createServer } from "../src/server";
import { createApiClient } from "./support/api-client";
import { waitForAssertion } from "./support/assertions";
import { setUpLogRecorder } from "./support/log-recorder";
import { queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { logger, logEntries } = setUpLogRecorder();
const { server, salesperson } = setUpTestServer({
  createInstance: (settings) => createServer(settings, { logger }),
});

it("logs requests and failures without passwords, hashes, tokens or query strings", async () => {
  const { token } = (await server.api.post("/auth/login", salesperson)).body;
  const api = createApiClient(server.url, token);
  await api.post("/devices", { token: "private-device", platform: "ios" });
  await api.get("/stores?q=private-search");
  // PostgreSQL reports the whole row, with its password hash, in the detail of this violation.
  const constraint = `constraint test_failure check (id <> '${salesperson.id}') not valid`;
  await queryRows(server.database, `alter table users add ${constraint}`);
  const request = { current: salesperson.password, new: "private-password-9" };
  const { body } = await api.post("/auth/password", request);
  expect(body).toEqual({ code: "INTERNAL_ERROR", message: "Unexpected server error" });

  expect(logEntries).toMatchObject([
    { method: "POST", path: "/auth/login", status: 200 },
    { method: "POST", path: "/devices", status: 204 },
    { method: "GET", path: "/stores", status: 200 },
    { status: 500, err: { message: expect.stringContaining("test_failure") } },
  ]);
  for (const secret of [token, salesperson.password, "$argon2", "private-"]) {
    expect(JSON.stringify(logEntries)).not.toContain(secret);
  }
});

it.each([{ "content-length": "100" }, { "transfer-encoding": "chunked" }])(
  "logs a connection lost during a body with %j as a client error",
  async (framingHeaders) => {
    const request = createRequest(`${server.url}/stores`, {
      method: "POST",
      headers: {
        ...framingHeaders,
        authorization: `Bearer ${salesperson.token}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(request, "continue");
    await once(request.destroy(), "error");
    await waitForAssertion(() => expect(logEntries).toHaveLength(1));
    expect(logEntries).toMatchObject([{ path: "/stores", status: 400 }]);
  },
);
