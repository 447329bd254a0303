import { once } from "node:events";
import { createServer } from "node:net";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { createApiClient } from "../../server/test/support/api-client";
import { startChildProcess } from "../../server/test/support/child-process";
import { createTestEnvironment, findFreePort } from "../../server/test/support/test-environment";
import accounts from "../accounts.json" with { type: "json" };
import { dropDatabase } from "../server/database";
import { expectSeedExamples } from "./seed-examples";

let environment;

beforeAll(async () => {
  environment = await createTestEnvironment({ HOST: "127.0.0.1" });
  await dropDatabase(environment.variables.DATABASE_URL);
});
afterAll(() => environment.destroy());

function startDevServer(overrides = {}, options = []) {
  const variables = { ...environment.variables, ...overrides };
  const child = startChildProcess(
    "npm",
    ["run", "--silent", "dev:server", "--", ...options],
    variables,
  );
  onTestFinished(() => child.stop());
  return child;
}

function buildDatabaseUrl(urlParts) {
  return Object.assign(new URL(environment.variables.DATABASE_URL), urlParts).href;
}

async function expectStartupMessage(overrides, expectedPattern, options?) {
  const { exitCode, stderr } = await startDevServer(overrides, options).completion;
  expect(stderr.trim().split("\n")).toEqual([expect.stringMatching(expectedPattern)]);
  expect(exitCode).toBe(1);
}

it("seeds its database once, also if interrupted, and keeps data across a restart", async () => {
  const { PUBLIC_URL: url } = environment.variables;
  const interruptedRun = startDevServer();
  await interruptedRun.waitForOutput("Seeding");
  await interruptedRun.stop("SIGINT");

  const firstRun = startDevServer();
  await firstRun.waitForOutput(url);
  const clients = {};
  for (const account of accounts) {
    const { status, body } = await createApiClient(url).post("/auth/login", account);
    expect(status, account.username).toBe(account.username === "admin" ? 401 : 200);
    clients[account.username] = createApiClient(url, body.token);
  }
  const { sales1, sales4 } = clients;
  expect((await sales4.get("/stores")).body.items).toEqual([]);
  const { body: counts } = await sales1.get("/stores/counts");
  expect(
    Object.values({ ...counts.countByStoreStatus, ...counts.countByApplicationStatus }),
  ).not.toContain(0);
  await expectSeedExamples(clients);
  const { categories, districts } = (await sales4.get("/config")).body;
  const store = await sales4.createStore({ category: categories[0], district: districts[0] });
  const photo = await sales4.addPhoto(store.id);
  expect(await firstRun.stop("SIGINT")).toMatchObject({
    stdout: expect.stringMatching(/^(?!.*Seeding).*sales4/s),
    stderr: "",
  });

  const secondRun = startDevServer();
  await secondRun.waitForOutput(url);
  expect((await sales1.get("/stores/counts")).body).toEqual(counts);
  expect((await sales4.get(photo.path)).status).toBe(200);
  await secondRun.terminateCommand();
  await expect(fetch(`${url}/health`)).rejects.toThrow();
}, 180_000);

it("prints one message when the port is in use", async () => {
  const listener = createServer();
  await once(listener.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void listener.close());
  const { port } = listener.address();
  await expectStartupMessage({ PORT: port }, `^Port ${port} .* is in use.* set PORT`);
});

it("prints one message when PostgreSQL is unreachable", async () => {
  const DATABASE_URL = buildDatabaseUrl({ host: `127.0.0.1:${await findFreePort()}` });
  await expectStartupMessage({ DATABASE_URL }, /^Cannot connect to PostgreSQL .* set DATABASE_URL/);
});

it("prints one message, without the password, when PostgreSQL refuses the login", async () => {
  const DATABASE_URL = buildDatabaseUrl({ username: "awning_unknown_user", password: "secret" });
  await expectStartupMessage({ DATABASE_URL }, /^(?!.*secret).*refused the login .*DATABASE_URL/);
});

it("prints one message when UPLOAD_DIRECTORY is not a directory", async () => {
  await expectStartupMessage({ UPLOAD_DIRECTORY: "package.json" }, /^UPLOAD_DIRECTORY must be/);
});

it("prints the usage for an unknown option", async () => {
  await expectStartupMessage({}, /^Unknown option '--port'.* Usage: /, ["--port"]);
});
