import { describe, expect, it } from "vitest";
import { deleteExpiredSessions } from "../src/auth/sessions";
import { createApiClient } from "./support/api-client";
import { expectError, expectInvalidFields } from "./support/assertions";
import { deactivateUser, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, drainEvents, waitForDisconnection } from "./support/sockets";

const NEW_PASSWORD = "replacement-9";
const { server, salesperson, approver } = setUpTestServer();

function advanceIdleTime(interval) {
  const text = "update sessions set last_used_at = last_used_at - $2::interval where user_id = $1";
  return queryRows(server.database, text, salesperson.id, interval);
}

function listDeviceTokens() {
  const text = "select token from device_tokens where user_id = $1";
  return queryRows(server.database, text, salesperson.id);
}

async function signInDevice(deviceToken) {
  const { token } = (await server.api.post("/auth/login", salesperson)).body;
  const api = createApiClient(server.url, token);
  await api.post("/devices", { token: deviceToken, platform: "ios" });
  return { api, ...(await connectSocket(server.url, token)) };
}

function changePassword({ api }, request = {}) {
  return api.post("/auth/password", {
    current: salesperson.password,
    new: NEW_PASSWORD,
    ...request,
  });
}

describe("a session", () => {
  it("expires 30 days after its last use, and the job then deletes its device token", async () => {
    await salesperson.api.post("/devices", { token: "idle-phone", platform: "ios" });
    for (let round = 0; round < 2; round++) {
      await advanceIdleTime("29 days");
      await deleteExpiredSessions(server.services);
      expect((await salesperson.api.get("/me")).status).toBe(200);
    }
    await advanceIdleTime("30 days 1 second");
    expectError(await salesperson.api.get("/me"), "SESSION_EXPIRED");
    await deleteExpiredSessions(server.services);
    expect(await listDeviceTokens()).toEqual([]);
  });

  it("reads the roles and the active flag on every request", async () => {
    expect((await approver.api.get("/approvals")).status).toBe(200);
    await queryRows(
      server.database,
      "update users set roles = '{sales}' where id = $1",
      approver.id,
    );
    expectError(await approver.api.get("/approvals"), "FORBIDDEN");
    await deactivateUser(server, approver);
    expectError(await approver.api.get("/approvals"), "ACCOUNT_DEACTIVATED");
  });

  it("loses its socket and device token on sign-out, and other sessions stay", async () => {
    const phone = await signInDevice("phone");
    expect((await phone.api.post("/auth/logout")).status).toBe(204);
    expectError(await phone.api.get("/me"), "SESSION_EXPIRED");
    await waitForDisconnection(phone);
    expect(await listDeviceTokens()).toEqual([]);
    expect((await salesperson.api.get("/me")).status).toBe(200);
  });
});

describe("POST /auth/password", () => {
  it("replaces the password and revokes other sessions, sockets and device tokens", async () => {
    const phone = await signInDevice("phone");
    const tablet = await signInDevice("tablet");
    expect((await changePassword(phone)).status).toBe(204);

    expectError(await tablet.api.get("/me"), "SESSION_EXPIRED");
    await waitForDisconnection(tablet);
    expect(await listDeviceTokens()).toEqual([{ token: "phone" }]);
    expect((await phone.api.get("/me")).status).toBe(200);
    expect(await drainEvents(server, phone)).toEqual([["sync:required", {}]]);
    expectError(await server.api.post("/auth/login", salesperson), "INVALID_CREDENTIALS");
    const credentials = { ...salesperson, password: NEW_PASSWORD };
    expect((await server.api.post("/auth/login", credentials)).status).toBe(200);
  });

  it("keeps the password and the sessions after a refused change", async () => {
    expectError(await changePassword(salesperson, { current: "wrong" }), "INVALID_CREDENTIALS");
    expectInvalidFields(await changePassword(salesperson, { new: "short1" }), "new");
    expectInvalidFields(await changePassword(salesperson, { new: salesperson.password }), "new");
    expect((await salesperson.api.get("/me")).status).toBe(200);
    expect((await server.api.post("/auth/login", salesperson)).status).toBe(200);
  });
});
