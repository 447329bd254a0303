import { MAX_FAILED_LOGIN_COUNT } from "@awning/contract";
import { expect, it, onTestFinished } from "vitest";
import devAccounts from "../../dev/accounts.json" with { type: "json" };
import { buildStaffForm, createConsoleClient, getGeneratedPassword } from "./admin/console-client";
import { createApiClient } from "./support/api-client";
import { expectError } from "./support/assertions";
import { startChildProcess } from "./support/child-process";
import { createDecidedApplication, listItems } from "./support/records";
import { createTestEnvironment } from "./support/test-environment";

async function createEmptyInstallation() {
  const { variables, destroy } = await createTestEnvironment();
  onTestFinished(destroy);
  return variables;
}

async function startProductionServer(variables) {
  const child = startChildProcess("npm", ["start"], { ...variables, LOG_LEVEL: "info" });
  onTestFinished(() => child.stop());
  await child.waitForOutput("Server listening");
  return child;
}

function runAdminCreate(variables, argument: string) {
  return startChildProcess("npm", ["run", "admin:create", "--", argument], variables).completion;
}

async function createAdministrator(variables, username: string) {
  const result = await runAdminCreate(variables, username);
  expect(result.exitCode, result.stderr).toBe(0);
  return /Username: (?<username>.+)\nPassword: (?<password>.+)/.exec(result.stdout).groups;
}

it("runs a company from an empty database through the production entry", async () => {
  const variables = await createEmptyInstallation();
  const serverProcess = await startProductionServer(variables);
  const url = variables.PUBLIC_URL;
  const api = createApiClient(url);
  const admin = createConsoleClient(url);
  for (const account of devAccounts) {
    expectError(await api.post("/auth/login", account), "INVALID_CREDENTIALS");
    expect((await admin.signIn(account)).status).toBe(401);
  }
  expect((await admin.openPage("/admin")).html).toContain("There is no administrator yet");

  const overview = await admin.signIn(await createAdministrator(variables, "operator"));
  expect(overview.html).toContain("Set up Awning");
  expect((await admin.openPage("/admin/staff/new")).html).toContain("Add a team first");
  const teamList = await admin.submitForm("/admin/teams", { name: "East" });
  const [, teamId] = /href="\/admin\/teams\/([\w-]+)"/.exec(teamList.html);

  async function addUser(roles: string[]) {
    const form = buildStaffForm({ teamId, roles });
    const password = getGeneratedPassword(await admin.submitForm("/admin/staff/new", form));
    const { body } = await api.post("/auth/login", { username: form.username, password });
    return { api: createApiClient(url, body.token) };
  }
  const leader = await addUser(["sales", "leader"]);
  const owner = await addUser(["sales"]);
  const approver = await addUser(["approver"]);
  const storeFields = { category: "Bakery", district: "Hillside" };
  await admin.submitForm("/admin/categories", { name: storeFields.category });
  await admin.submitForm("/admin/districts", { name: storeFields.district });
  expect((await admin.openPage("/admin")).html).toContain("Awning is ready");

  const { storeId } = await createDecidedApplication(owner, approver, "approved", storeFields);
  expect((await owner.api.getStore(storeId)).status).toBe("active");
  const reason = "The licence has expired.";
  await admin.editForm(`/admin/stores/${storeId}`, { action: "suspend", reason });

  expect((await owner.api.getStore(storeId)).status).toBe("suspended");
  for (const user of [owner, leader]) {
    expect(await listItems(user, "/notifications")).toMatchObject([
      { type: "suspended", storeId, body: reason },
    ]);
  }
  expect(await listItems(approver, "/notifications")).toEqual([]);
  expect((await serverProcess.terminateCommand()).exitCode).toBe(0);
});

it("creates an administrator with only DATABASE_URL set, and resets a locked one", async () => {
  const variables = await createEmptyInstallation();
  const firstCredentials = await createAdministrator(
    { DATABASE_URL: variables.DATABASE_URL },
    " Operator",
  );
  await startProductionServer(variables);
  const admin = createConsoleClient(variables.PUBLIC_URL);
  expect((await admin.signIn(firstCredentials)).path).toBe("/admin");
  for (let attemptCount = 0; attemptCount < MAX_FAILED_LOGIN_COUNT; attemptCount++) {
    await admin.signIn({ username: "operator", password: "incorrect-1" });
  }

  const secondCredentials = await createAdministrator(variables, "operator");

  expect((await admin.openPage("/admin")).path).toBe("/admin/sign-in");
  expect((await admin.signIn(firstCredentials)).status).toBe(401);
  expect((await admin.signIn(secondCredentials)).path).toBe("/admin");
});

it("prints the usage of admin:create for an argument that is not a username", async () => {
  expect(await runAdminCreate({}, "--help")).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Usage: npm run admin:create -- USERNAME"),
  });
});
