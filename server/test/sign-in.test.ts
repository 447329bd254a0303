import { loginResponseSchema, MAX_FAILED_LOGIN_COUNT } from "@awning/contract";
import { hash } from "@node-rs/argon2";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { hashPassword } from "../src/auth/passwords";
import { MAX_FAILURES_PER_MINUTE } from "../src/auth/rate-limit";
import { createSession } from "../src/auth/sessions";
import { expectError, expectInvalidFields } from "./support/assertions";
import { createApiClient } from "./support/api-client";
import { deactivateUser, queryRows, readServerState, runConcurrently } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate } = setUpTestServer({
  variables: { TRUSTED_PROXY_COUNT: "1" },
});

function createClient(forwardedFor, token?) {
  return createApiClient(server.url, token, { "x-forwarded-for": forwardedFor });
}

function signIn({ username, password }, forwardedFor = "192.0.2.1") {
  return createClient(forwardedFor).post("/auth/login", { username, password });
}

function failSignIns({ username }, attemptCount, forwardedFor?) {
  return runConcurrently(attemptCount, () => signIn({ username, password: "wrong" }, forwardedFor));
}

describe("POST /auth/login", () => {
  it("ignores the username's case and surrounding spaces, and stores only hashes", async () => {
    const username = ` ${salesperson.username.toUpperCase()} `;
    const { token, user } = loginResponseSchema.parse(
      (await signIn({ ...salesperson, username })).body,
    );
    expect(user).toMatchObject({ id: salesperson.id, roles: ["sales"], avatarUrl: null });
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect((await createApiClient(server.url, token).get("/me")).body).toEqual(user);
    const state = JSON.stringify(await readServerState(server));
    expect(state).toContain("$argon2id$");
    expect(state).not.toContain(token);
    expect(state).not.toContain(salesperson.password);
  });

  it("responds to an unknown username as to a wrong password", async () => {
    const [response] = await failSignIns(salesperson, 1);
    expectError(response, "INVALID_CREDENTIALS");
    expect((await signIn({ username: "nobody", password: "wrong" })).body).toEqual(response.body);
  });

  it("reveals deactivation only after the correct password", async () => {
    await deactivateUser(server, salesperson);
    expectError(await signIn({ ...salesperson, password: "wrong" }), "INVALID_CREDENTIALS");
    expectError(await signIn(salesperson), "ACCOUNT_DEACTIVATED");
  });

  it("names the empty fields", async () => {
    expectInvalidFields(await signIn({ username: " ", password: "" }), "username", "password");
  });

  it("starts no session if the password was replaced after its verification", async () => {
    const credential = { column: "password_hash", value: await hashPassword("replaced") };
    const session = createSession(server.services, salesperson.id, credential);
    await expect(session).rejects.toMatchObject({ code: "INVALID_CREDENTIALS" });
  });
});

describe("lockout", () => {
  it("counts only consecutive failures", async () => {
    for (let round = 0; round < 2; round++) {
      await failSignIns(salesperson, MAX_FAILED_LOGIN_COUNT - 1);
      expect((await signIn(salesperson)).status).toBe(200);
    }
  });

  it("reports the end of the lock with the fifth wrong password and with each later attempt", async () => {
    for (const { body } of await failSignIns(salesperson, MAX_FAILED_LOGIN_COUNT - 1)) {
      expect(body.details).toBeUndefined();
    }
    const [response] = await failSignIns(salesperson, 1);
    const [user] = await queryRows(
      server.database,
      "select * from users where id = $1",
      salesperson.id,
    );
    const details = { lockedUntil: user.locked_until.toISOString() };
    expectError(response, "INVALID_CREDENTIALS", details);
    expectError(await signIn(salesperson), "ACCOUNT_LOCKED", details);
  });

  it("locks one account for 15 minutes after five failures, concurrent ones included", async () => {
    const responses = await failSignIns(salesperson, 12);
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect((await signIn(teammate)).status).toBe(200);
    expect((await salesperson.api.get("/me")).status).toBe(200);

    const statement = "update users set locked_until = locked_until - $1::interval";
    await queryRows(server.database, statement, "14 minutes");
    expectError(await signIn(salesperson), "ACCOUNT_LOCKED");
    await queryRows(server.database, statement, "1 minute");
    await failSignIns(salesperson, 1);
    expect((await signIn(salesperson)).status).toBe(200);
  });
});

describe("rate limit", () => {
  // A minimal cost keeps hundreds of verifications quick.
  beforeEach(async () => {
    const passwordHash = await hash(teammate.password, { memoryCost: 8, timeCost: 1 });
    const text = "update users set password_hash = $2 where id = $1";
    await queryRows(server.database, text, teammate.id, passwordHash);
  });

  it("counts only failed sign-ins, by the address that the trusted proxy appended", async () => {
    const address = "192.0.2.2";
    await failSignIns(teammate, MAX_FAILURES_PER_MINUTE - 1, address);
    await createClient(address, "expired").post("/auth/password", {
      current: "a",
      new: "abcdefg1",
    });
    expect((await signIn(salesperson, address)).status).toBe(200);
    expect((await signIn(salesperson, address)).status).toBe(200);
    await failSignIns(teammate, 1, address);

    const response = await signIn(salesperson, `192.0.2.3, ${address}`);
    expectError(response, "RATE_LIMITED");
    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await signIn(salesperson, `${address}, 192.0.2.3`)).status).toBe(200);
  });

  it("ignores X-Forwarded-For when TRUSTED_PROXY_COUNT is 0", async () => {
    const { settings } = server.services;
    settings.trustedProxyCount = 0;
    onTestFinished(() => void (settings.trustedProxyCount = 1));
    const sendRequest = (index) => signIn({ ...teammate, password: "wrong" }, `192.0.2.${index}`);
    await runConcurrently(MAX_FAILURES_PER_MINUTE, sendRequest);
    expectError(await sendRequest(200), "RATE_LIMITED");
  });
});
