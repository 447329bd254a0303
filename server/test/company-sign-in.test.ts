import { APP_REDIRECT_URI } from "@awning/contract";
import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import {
  createLocalOidcSettings,
  mountLocalProvider,
  PROVIDER_PATH,
} from "../../dev/server/oidc/mount-provider";
import { deleteExpiredSignInState } from "../src/auth/company/sign-in-state";
import { generateToken, hashToken } from "../src/database/tokens";
import { createLogger } from "../src/logger";
import { createServer } from "../src/server";
import { parseSettings } from "../src/settings";
import { createApiClient } from "./support/api-client";
import { startSignIn } from "./support/company-sign-in";
import { findFreePort } from "./support/test-environment";
import { startTestServer, type TestServer } from "./support/test-server";

const INVALID_CODE_RESPONSE = { status: 401, body: { code: "INVALID_CREDENTIALS" } };

let server: TestServer;
/** Provider requests whose path starts with this prefix lose their connection. */
let failingPathPrefix: string | null = null;
const logLines: string[] = [];

beforeAll(async () => {
  server = await startTestServer({
    async createInstance(settings) {
      const oidc = createLocalOidcSettings(settings);
      const logger = createLogger("info", { write: (line) => logLines.push(line) });
      const instance = await createServer({ ...settings, oidc }, { logger });
      mountLocalProvider(instance, oidc);
      instance.httpServer.prependListener("request", ({ url, socket }) => {
        if (failingPathPrefix && url.startsWith(failingPathPrefix)) socket.destroy();
      });
      return instance;
    },
  });
});
afterAll(() => server.close());
beforeEach(() => {
  failingPathPrefix = null;
});

async function completeBrowserSteps(email: string, otherFields = {}) {
  const { codeVerifier, submitLogin, openCallback } = await startSignIn(server.url);
  const callbackUrl = await submitLogin({ email, ...otherFields });
  const appUrl = await openCallback(callbackUrl);
  return { callbackUrl, appUrl, code: appUrl.searchParams.get("code"), codeVerifier };
}

function exchangeCode({ code, codeVerifier }) {
  return server.api.post("/auth/company/exchange", { code, codeVerifier });
}

function expectAppError(appUrl: URL, error: string) {
  expect(appUrl.href).toBe(`${APP_REDIRECT_URI}?error=${error}`);
}

function readRows(table) {
  return server.database.selectFrom(table).selectAll().execute();
}

async function getSubject({ id }) {
  return (await readRows("users")).find((user) => user.id === id).auth_subject;
}

function backdateExpiry(table, interval: string) {
  const expiresAt = sql`expires_at - ${interval}::interval`;
  return server.database.updateTable(table).set({ expires_at: expiresAt }).execute();
}

describe("user matching", () => {
  it("signs in by subject, in preference to another user's e-mail address", async () => {
    const otherUser = await server.createUser();
    const user = await server.createUser({ auth_subject: `local:${otherUser.email}` });
    const { status, body } = await exchangeCode(await completeBrowserSteps(otherUser.email));
    expect(status).toBe(200);
    expect((await createApiClient(server.url, body.token).get("/me")).body.id).toBe(user.id);
    expect(await getSubject(otherUser)).toBeNull();
  });

  it("links by verified e-mail address, ignoring case", async () => {
    const user = await server.createUser({ email: "Lin.Wei@example.com" });
    const { body } = await exchangeCode(await completeBrowserSteps("lin.wei@EXAMPLE.com"));
    expect(body.user.id).toBe(user.id);
    expect(await getSubject(user)).toBe("local:lin.wei@example.com");
  });

  it.each([
    { name: "an unknown address", email: "unknown@example.com", users: [] },
    {
      name: "an unverified address",
      email: "a@example.com",
      users: [{}],
      fields: { isUnverified: "on" },
    },
    {
      name: "an ambiguous address",
      email: "b@example.com",
      users: [{}, { email: "B@example.com" }],
    },
    {
      name: "a user with another subject",
      email: "c@example.com",
      users: [{ auth_subject: "other" }],
    },
    {
      name: "a Unicode case variant",
      email: "\u212Aim@example.com",
      users: [{ email: "kim@example.com" }],
    },
  ])("refuses $name and changes no user", async ({ email, users, fields }) => {
    for (const columns of users) await server.createUser({ email, ...columns });
    const expectedUsers = await readRows("users");
    expectAppError((await completeBrowserSteps(email, fields)).appUrl, "ACCOUNT_NOT_FOUND");
    expect(await readRows("users")).toEqual(expectedUsers);
  });

  it("refuses a deactivated user without linking them", async () => {
    const user = await server.createUser({ active: false });
    expectAppError((await completeBrowserSteps(user.email)).appUrl, "ACCOUNT_DEACTIVATED");
    expect(await getSubject(user)).toBeNull();
  });
});

describe("GET /auth/company", () => {
  it.each([
    "other://company-sign-in",
    `${APP_REDIRECT_URI}/`,
    `${APP_REDIRECT_URI}.example`,
    `${APP_REDIRECT_URI}?next=1`,
  ])("returns 400 for the unlisted redirectUri %s", async (redirectUri) => {
    const query = new URLSearchParams({ redirectUri, codeChallenge: generateToken() });
    const { status, body } = await server.api.get(`/auth/company?${query}`);
    expect(status).toBe(400);
    expect(Object.keys(body.details.fields)).toEqual(["redirectUri"]);
  });

  it("returns 400 without a codeChallenge", async () => {
    const { status } = await server.api.get(`/auth/company?redirectUri=${APP_REDIRECT_URI}`);
    expect(status).toBe(400);
  });
});

describe("GET /auth/company/callback", () => {
  let user;
  let signIn;
  beforeEach(async () => {
    user = await server.createUser();
    signIn = await startSignIn(server.url);
  });

  it("returns 400 for a wrong or replayed state", async () => {
    const callbackUrl = await signIn.submitLogin({ email: user.email });
    const wrongStateUrl = new URL(callbackUrl);
    wrongStateUrl.searchParams.set("state", generateToken());
    await expect(signIn.openCallback(wrongStateUrl)).rejects.toThrow(/400.*VALIDATION_FAILED/);
    expect((await signIn.openCallback(callbackUrl)).searchParams.has("code")).toBe(true);
    await expect(signIn.openCallback(callbackUrl)).rejects.toThrow(/400.*VALIDATION_FAILED/);
  });

  it("shows a browser a page for an unknown state", async () => {
    const response = await fetch(`${server.url}/auth/company/callback?state=unknown`, {
      headers: { accept: "text/html,*/*;q=0.8" },
    });
    expect(response.status).toBe(400);
    expect(await response.text()).toContain("<p>Close this window and start again in Awning.</p>");
  });

  it.each(["nonce", "code_challenge"])("refuses a response for another %s", async (name) => {
    signIn.location.searchParams.set(name, generateToken());
    const callbackUrl = await signIn.submitLogin({ email: user.email });
    expectAppError(await signIn.openCallback(callbackUrl), "OIDC_UNAVAILABLE");
  });

  it("reports a cancellation at the provider", async () => {
    expectAppError(await signIn.openCallback(await signIn.submitLogin({})), "OIDC_CANCELLED");
  });

  it("returns to the app without a code after the attempt has expired", async () => {
    const callbackUrl = await signIn.submitLogin({ email: user.email });
    await backdateExpiry("company_sign_in_attempts", "31 minutes");
    await deleteExpiredSignInState(server.database);
    expectAppError(await signIn.openCallback(callbackUrl), "OIDC_CANCELLED");
  });

  it("completes on another server that shares the database", async () => {
    const port = await findFreePort();
    const secondServer = await createServer({ ...server.services.settings, port });
    onTestFinished(() => secondServer.close());
    await secondServer.listen({ runsJobs: false });
    const callbackUrl = await signIn.submitLogin({ email: user.email });
    callbackUrl.port = String(port);
    const code = (await signIn.openCallback(callbackUrl)).searchParams.get("code");
    expect((await exchangeCode({ ...signIn, code })).body.user.id).toBe(user.id);
  });

  it.each(["/", "/token", "/me"])("reports a provider that fails at %s", async (path) => {
    const callbackUrl = await signIn.submitLogin({ email: user.email });
    failingPathPrefix = PROVIDER_PATH + path;
    expectAppError(await signIn.openCallback(callbackUrl), "OIDC_UNAVAILABLE");
    expect(logLines.join("")).not.toContain(callbackUrl.searchParams.get("code"));
  });
});

describe("POST /auth/company/exchange", () => {
  let user;
  let result;
  beforeEach(async () => {
    user = await server.createUser();
    result = await completeBrowserSteps(user.email);
  });

  it("accepts a code once, also from concurrent requests", async () => {
    const responses = await Promise.all([result, result, result].map(exchangeCode));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    expect(await exchangeCode(result)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it("refuses a wrong codeVerifier and invalidates the code", async () => {
    const codeVerifier = generateToken();
    expect(await exchangeCode({ ...result, codeVerifier })).toMatchObject(INVALID_CODE_RESPONSE);
    expect(await exchangeCode(result)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it("refuses an expired code", async () => {
    await backdateExpiry("company_sign_in_codes", "121 seconds");
    expect(await exchangeCode(result)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it("refuses a user who was deactivated after the callback", async () => {
    await server.database
      .updateTable("users")
      .set({ active: false })
      .where("id", "=", user.id)
      .execute();
    expect((await exchangeCode(result)).body.code).toBe("ACCOUNT_DEACTIVATED");
    expectAppError((await completeBrowserSteps(user.email)).appUrl, "ACCOUNT_DEACTIVATED");
  });

  it("logs no code, state, secret or token", async () => {
    const { token } = (await exchangeCode(result)).body;
    const { code, state } = Object.fromEntries(result.callbackUrl.searchParams);
    const { clientSecret } = server.services.settings.oidc;
    const log = logLines.join("");
    expect(log).toContain("/auth/company/exchange");
    for (const secret of [token, code, state, clientSecret, result.code, result.codeVerifier]) {
      expect(log).not.toContain(secret);
    }
  });
});

it("returns to the app and accepts passwords while the provider is down, then recovers", async () => {
  const { email, username, password } = await server.createUser();
  await startSignIn(server.url);
  failingPathPrefix = PROVIDER_PATH;
  expectAppError((await startSignIn(server.url)).location, "OIDC_UNAVAILABLE");
  expect((await server.api.post("/auth/login", { username, password })).status).toBe(200);
  failingPathPrefix = null;
  expect((await exchangeCode(await completeBrowserSteps(email))).status).toBe(200);
});

it("deletes only expired attempts and codes, and stores a code as its hash", async () => {
  const { email } = await server.createUser();
  await Promise.all([startSignIn(server.url), completeBrowserSteps(email)]);
  await backdateExpiry("company_sign_in_attempts", "2 hours");
  await backdateExpiry("company_sign_in_codes", "2 hours");
  const { location } = await startSignIn(server.url);
  const { code } = await completeBrowserSteps(email);
  await deleteExpiredSignInState(server.database);
  expect(await readRows("company_sign_in_attempts")).toMatchObject([
    { state_hash: hashToken(location.searchParams.get("state")) },
  ]);
  expect(await readRows("company_sign_in_codes")).toMatchObject([{ code_hash: hashToken(code) }]);
});

describe("OIDC_ISSUER", () => {
  const parseIssuer = (issuer: string) =>
    parseSettings({
      DATABASE_URL: "postgres://localhost/awning",
      COMPANY_TIME_ZONE: "UTC",
      UPLOAD_DIRECTORY: "uploads",
      PUBLIC_URL: "https://awning.example.com",
      TRUSTED_PROXY_COUNT: "1",
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: "awning",
      OIDC_CLIENT_SECRET: "secret",
    }).oidc.issuer;

  it.each(["https://id.example.com", "http://localhost:8080/realm"])("accepts %s", (issuer) => {
    expect(parseIssuer(issuer)).toBe(issuer);
  });

  it.each([
    "http://id.example.com",
    "http://localhost.example.com",
    "http://localhost:1@example.com",
  ])("refuses %s", (issuer) =>
    expect(() => parseIssuer(issuer)).toThrow("OIDC_ISSUER must use https"),
  );
});
