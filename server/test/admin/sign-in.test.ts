import { MAX_FAILED_LOGIN_COUNT } from "@awning/contract";
import { expect, it, onTestFinished } from "vitest";
import { MAX_FAILURES_PER_MINUTE } from "../../src/auth/rate-limit";
import { createApiClient } from "../support/api-client";
import { expectError } from "../support/assertions";
import { queryRows } from "../support/records";
import { waitForLockWaiters } from "../support/store-lock";
import { startTestServer } from "../support/test-server";
import { createConsoleClient, expectFieldErrors, setUpConsole } from "./console-client";

const { server, admin, salesperson } = setUpConsole();
const WRONG_PASSWORD_ERRORS = { password: "Wrong username or password." };

it("returns to the requested page, and ignores the username's case and spaces", async () => {
  const { username, password } = await server.createAdministrator();
  const client = createConsoleClient(server.url);
  const { path } = await client.openPage("/admin/teams");
  const page = await client.submitForm(path, { username: ` ${username.toUpperCase()} `, password });
  expect(page).toMatchObject({ path: "/admin/teams", status: 200 });
});

it("does not redirect outside the console after sign-in", async () => {
  const body = new URLSearchParams(await server.createAdministrator());
  const response = await admin.sendRequest("/admin/sign-in?next=//other.invalid/admin/x", {
    method: "POST",
    body,
  });
  expect(response.headers.get("location")).toBe("/admin");
});

it("keeps the username but not the password after a failure, and locks the account", async () => {
  const administrator = await server.createAdministrator();
  for (let attemptCount = 1; attemptCount < MAX_FAILED_LOGIN_COUNT; attemptCount++) {
    const page = await admin.signIn({ ...administrator, password: "incorrect-1" });
    expectFieldErrors(page, WRONG_PASSWORD_ERRORS, 401);
    expect(page.html).toContain(`value="${administrator.username}"`);
    expect(page.html).not.toContain("incorrect-1");
  }
  const lockErrors = { username: expect.stringMatching(/locked.* Try again in \d+ minutes/) };
  expectFieldErrors(
    await admin.signIn({ ...administrator, password: "incorrect-1" }),
    lockErrors,
    401,
  );
  expectFieldErrors(await admin.signIn(administrator), lockErrors, 403);
});

it("keeps staff accounts and administrator accounts separate", async () => {
  const client = createConsoleClient(server.url);
  expectFieldErrors(await client.signIn(salesperson), WRONG_PASSWORD_ERRORS, 401);
  expectError(
    await server.api.post("/auth/login", await server.createAdministrator()),
    "INVALID_CREDENTIALS",
  );

  const [cookieName, token] = [...admin.cookies.values()][0].split("=");
  expectError(await createApiClient(server.url, token).get("/me"), "SESSION_EXPIRED");
  client.cookies.set(cookieName, `${cookieName}=${salesperson.token}`);
  expect((await client.openPage("/admin")).path).toBe("/admin/sign-in");
});

it("revokes the session on sign-out", async () => {
  const headers = { cookie: [...admin.cookies.values()].join("; ") };
  await admin.submitForm("/admin/sign-out");
  expect(admin.cookies.size).toBe(0);
  const response = await admin.sendRequest("/admin", { headers });
  expect(response.headers.get("location")).toBe("/admin/sign-in");
});

it("expires a session after 8 hours without a request", async () => {
  const paths = [];
  for (const idleTime of ["7 hours", "7 hours", "8 hours 1 second"]) {
    await queryRows(
      server.database,
      "update administrator_sessions set expires_at = expires_at - $1::interval",
      idleTime,
    );
    paths.push((await admin.openPage("/admin")).path);
  }
  expect(paths).toEqual(["/admin", "/admin", "/admin/sign-in"]);
});

it("starts no session if the password was replaced after its verification", async () => {
  const administrator = await server.createAdministrator();
  let pendingPage;
  await server.database.transaction().execute(async (transaction) => {
    await queryRows(transaction, "lock table administrator_sessions");
    pendingPage = createConsoleClient(server.url).signIn(administrator);
    await waitForLockWaiters(server, 1);
    const statement = "update administrators set password_hash = 'replaced' where username = $1";
    await queryRows(transaction, statement, administrator.username);
  });
  expectFieldErrors(await pendingPage, WRONG_PASSWORD_ERRORS, 401);
});

it("accepts a form from another host name of the server, and from a non-browser client", async () => {
  const administrator = await server.createAdministrator();
  const client = createConsoleClient(server.url.replace("127.0.0.1", "localhost"));
  expect((await client.signIn(administrator)).path).toBe("/admin");

  const options = { method: "POST", body: new URLSearchParams(administrator), redirect: "manual" };
  expect((await fetch(`${server.url}/admin/sign-in`, options)).status).toBe(303);
});

it("works behind an HTTPS proxy, and limits failures per forwarded address", async () => {
  const variables = { PUBLIC_URL: "https://awning.invalid", TRUSTED_PROXY_COUNT: "1" };
  const proxiedServer = await startTestServer({ variables });
  onTestFinished(proxiedServer.close);
  const administrator = await proxiedServer.createAdministrator();
  const client = createConsoleClient(proxiedServer.url, variables.PUBLIC_URL);
  const signInFrom = (address: string, credentials) =>
    client.sendRequest("/admin/sign-in", {
      method: "POST",
      headers: { "x-forwarded-for": address },
      body: new URLSearchParams(credentials),
    });

  await Promise.all(
    Array.from({ length: MAX_FAILURES_PER_MINUTE }, () =>
      signInFrom("192.0.2.1", { username: "unknown", password: "incorrect-1" }),
    ),
  );
  expect((await signInFrom("192.0.2.1", administrator)).status).toBe(429);

  const response = await signInFrom("192.0.2.2", administrator);
  expect(response.headers.get("set-cookie").split("; ").slice(1).toSorted()).toEqual([
    "HttpOnly",
    "Path=/admin",
    "SameSite=Strict",
    "Secure",
  ]);
  expect((await client.submitForm("/admin/teams", { name: "East" })).html).toContain(
    "East was added.",
  );
  const plainHttpClient = createConsoleClient(proxiedServer.url);
  expect((await plainHttpClient.signIn(administrator)).status).toBe(403);
});
