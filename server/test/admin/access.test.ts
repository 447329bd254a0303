import { MAX_FAILED_LOGIN_COUNT } from "@awning/contract";
import { expect, it } from "vitest";
import { createApiClient } from "../support/api-client";
import { expectError } from "../support/assertions";
import { queryRows } from "../support/records";
import { connectSocket, waitForDisconnection, waitForEvent } from "../support/sockets";
import { getGeneratedPassword, setUpConsole } from "./console-client";

const { server, admin, leader, salesperson } = setUpConsole();

const submitAction = (action: string) => admin.editForm(`/admin/staff/${salesperson.id}/${action}`);
const signInWith = (password: string) =>
  server.api.post("/auth/login", { ...salesperson, password });

it("signs a deactivated user out, and removes their socket and device token", async () => {
  await salesperson.api.post("/devices", { token: "device-1", platform: "android" });
  expect(await queryRows(server.database, "table device_tokens")).toHaveLength(1);
  const connection = await connectSocket(server.url, salesperson.token);
  const leaderConnection = await connectSocket(server.url, leader.token);

  await submitAction("deactivate");

  await waitForDisconnection(connection);
  await waitForEvent(leaderConnection, "sync:required", {});
  expectError(await salesperson.api.get("/me"), "ACCOUNT_DEACTIVATED");
  expectError(await signInWith(salesperson.password), "ACCOUNT_DEACTIVATED");
  expect(await queryRows(server.database, "table device_tokens")).toEqual([]);
});

it("does not restore old sessions on reactivation", async () => {
  await submitAction("deactivate");
  await submitAction("reactivate");
  expectError(await salesperson.api.get("/me"), "SESSION_EXPIRED");
  expect((await signInWith(salesperson.password)).status).toBe(200);
});

it("keeps the sessions of a user who is already active", async () => {
  await submitAction("reactivate");
  expect((await salesperson.api.get("/me")).status).toBe(200);
});

it("unlocks a locked account", async () => {
  for (let attemptCount = 0; attemptCount < MAX_FAILED_LOGIN_COUNT; attemptCount++) {
    await signInWith("incorrect-1");
  }
  expectError(await signInWith(salesperson.password), "ACCOUNT_LOCKED");
  expect((await admin.openPage(`/admin/staff/${salesperson.id}`)).html).toContain(">Unlock<");

  expect((await submitAction("unlock")).html).not.toContain(">Unlock<");
  expect((await signInWith(salesperson.password)).status).toBe(200);
});

it("resets a password and revokes the user's sessions", async () => {
  const connection = await connectSocket(server.url, salesperson.token);
  const password = getGeneratedPassword(await submitAction("reset-password"));

  await waitForDisconnection(connection);
  expectError(await salesperson.api.get("/me"), "SESSION_EXPIRED");
  expectError(await signInWith(salesperson.password), "INVALID_CREDENTIALS");
  expect((await signInWith(password)).status).toBe(200);
});

it("reports a generated password as temporary until the user replaces it", async () => {
  expect((await signInWith(salesperson.password)).body.user.isPasswordTemporary).toBe(false);
  const password = getGeneratedPassword(await submitAction("reset-password"));
  const api = createApiClient(server.url, (await signInWith(password)).body.token);
  expect((await api.get("/me")).body.isPasswordTemporary).toBe(true);
  expect((await api.get("/stores")).status).toBe(200);

  await api.post("/auth/password", { current: password, new: "replacement-9" });
  expect((await api.get("/me")).body.isPasswordTemporary).toBe(false);
});
