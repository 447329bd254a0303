import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { createApiClient } from "./support/api-client";
import { waitForAssertion } from "./support/assertions";
import { startChildProcess } from "./support/child-process";
import { getIds, insertStores, queryRows, runConcurrently } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, waitForDisconnection, waitForEvent } from "./support/sockets";
import { queueBehindStoreLock, waitForLockWaiters } from "./support/store-lock";
import { findFreePort } from "./support/test-environment";
import { verifyWritesAcrossFault } from "./support/workload";

const OVERDUE_APPLICATION_COUNT = 160;

const { server, ...staff } = setUpTestServer();
const { salesperson, approver } = staff;

/** Runs the production entry point on the test server's database and upload directory. */
async function spawnServerProcess(redirection = "") {
  const port = await findFreePort();
  // A killed process cannot remove the temporary files of its uploads.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "awning-process-"));
  const command = `exec "$0" --import tsx server/src/main.ts ${redirection}`;
  const child = startChildProcess("sh", ["-c", command, process.execPath], {
    ...server.variables,
    HOST: "127.0.0.1",
    PORT: port,
    LOG_LEVEL: "info",
    TMPDIR: temporaryDirectory,
  });
  onTestFinished(async () => {
    await child.stop();
    await rm(temporaryDirectory, { recursive: true });
  });
  return { ...child, url: `http://127.0.0.1:${port}` };
}

async function startServerProcess() {
  const child = await spawnServerProcess();
  await child.waitForOutput("Server listening");
  return child;
}

function waitForClosedPort(url) {
  return waitForAssertion(() => expect(createApiClient(url).get("/health")).rejects.toThrow());
}

/** During `callback`, each run of the overdue job takes a batch and then waits for a lock. */
async function runWithBlockedOverdueJob(callback) {
  const storeIds = await insertStores(server, salesperson, OVERDUE_APPLICATION_COUNT);
  await queryRows(
    server.database,
    `insert into applications (store_id, submitter_id, submitter_name, version, snapshot, submitted_at)
     select unnest($1::uuid[]), $2, '', 1, '{}', now() - interval '25 hours'`,
    ...[storeIds, salesperson.id],
  );
  onTestFinished(() =>
    queryRows(server.database, "truncate stores, daily_metrics, company_daily_metrics cascade"),
  );
  return server.database.transaction().execute(async (transaction) => {
    await queryRows(transaction, "set local idle_in_transaction_session_timeout = 0");
    await queryRows(transaction, "lock table notifications in share mode");
    return callback();
  });
}

async function countNotifications(users) {
  const text =
    "select count(*)::integer from notifications where user_id = any($1) group by user_id";
  return (await queryRows(server.database, text, getIds(users))).map(({ count }) => count);
}

it("acceptance check 9: two processes that run the job at once alert each recipient once", async () => {
  const processes = await runWithBlockedOverdueJob(async () => {
    const startedProcesses = await runConcurrently(2, startServerProcess);
    await waitForLockWaiters(server, 2);
    return startedProcesses;
  });
  const recipients = [salesperson, staff.leader, approver, staff.secondApprover];
  const expectedCounts = recipients.map(() => OVERDUE_APPLICATION_COUNT);
  await waitForAssertion(async () =>
    expect(await countNotifications(recipients)).toEqual(expectedCounts),
  );
  const results = await Promise.all(processes.map((child) => child.stop("SIGTERM")));
  for (const { stdout } of results) expect(stdout).not.toContain("Job failed");
});

it("ends the overdue job after its current batch on SIGTERM", async () => {
  const { completion } = await runWithBlockedOverdueJob(async () => {
    const child = await startServerProcess();
    await waitForLockWaiters(server, 1);
    void child.stop("SIGTERM");
    await waitForClosedPort(child.url);
    return child;
  });
  expect(await completion).toMatchObject({ exitCode: 0 });
  expect(await countNotifications([salesperson])).toEqual([50]);
});

it.runIf(existsSync("/dev/full"))("responds and exits while standard output is full", async () => {
  const { url, stop } = await spawnServerProcess("> /dev/full");
  const expectHealthyServer = async () =>
    expect((await createApiClient(url).get("/health")).status).toBe(200);
  await waitForAssertion(expectHealthyServer);
  await runConcurrently(20, expectHealthyServer);
  expect(await stop("SIGTERM")).toMatchObject({ exitCode: 0, stderr: "" });
});

it("delivers a decision and a sign-out through one process to a socket on the other", async () => {
  const [firstProcess, secondProcess] = await runConcurrently(2, startServerProcess);
  const application = await salesperson.api.createPendingApplication();
  const connection = await connectSocket(secondProcess.url, salesperson.token);
  await createApiClient(firstProcess.url, approver.token).decideApplication(
    application,
    "rejected",
  );
  const { id: applicationId, storeId } = application;
  await waitForEvent(connection, "application:updated", { applicationId, storeId });
  await waitForEvent(connection, "notification:created", expect.anything());

  await createApiClient(firstProcess.url, salesperson.token).post("/auth/logout");
  await waitForDisconnection(connection);
});

it("keeps every acknowledged write, complete, when SIGKILL interrupts writes and uploads", async () => {
  const { url, stop } = await startServerProcess();
  await verifyWritesAcrossFault({ server, staff, url, faultWriteCount: 70, injectFault: stop });
});

it("finishes a request in progress after SIGTERM, and then exits with code 0", async () => {
  const { url, stop, completion } = await startServerProcess();
  const api = createApiClient(url, salesperson.token);
  const { id } = await api.createStore();
  const connection = await connectSocket(url, salesperson.token);
  const [application] = await queueBehindStoreLock(
    server,
    id,
    [() => api.submitStore(id)],
    async () => {
      void stop("SIGTERM");
      await waitForDisconnection(connection);
      await waitForClosedPort(url);
    },
  );
  expect(application.status).toBe("pending");
  // `active` means that a client with reconnection enabled would connect to the next process.
  expect(connection.socket.active).toBe(true);
  expect(await completion).toMatchObject({ exitCode: 0 });
});
