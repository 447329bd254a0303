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

const { server, ...staff } = setUpTestServer();
const { salesperson, approver } = staff;

/** Runs the production entry point on the test server's database and upload directory. */
async function startServerProcess() {
  const port = await findFreePort();
  // A killed process cannot remove the temporary files of its uploads.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "awning-process-"));
  const child = startChildProcess(process.execPath, ["--import", "tsx", "server/src/main.ts"], {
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
  await child.waitForOutput("Server listening");
  return { ...child, url: `http://127.0.0.1:${port}` };
}

it("acceptance check 9: two processes that run the job at once alert each recipient once", async () => {
  const storeIds = await insertStores(server, salesperson, 160);
  await queryRows(
    server.database,
    `insert into applications (store_id, submitter_id, submitter_name, version, snapshot)
     select unnest($1::uuid[]), $2, '', 1, '{}'`,
    ...[storeIds, salesperson.id],
  );
  onTestFinished(() =>
    queryRows(server.database, "truncate stores, daily_metrics, company_daily_metrics cascade"),
  );
  // Each start-up run takes a batch and then waits for this lock, so that the runs overlap.
  const processes = await server.database.transaction().execute(async (transaction) => {
    await queryRows(transaction, "set local idle_in_transaction_session_timeout = 0");
    await queryRows(transaction, "lock table notifications in share mode");
    await queryRows(
      server.database,
      "update applications set submitted_at = now() - interval '25 hours'",
    );
    const startedProcesses = await runConcurrently(2, startServerProcess);
    await waitForLockWaiters(server, 2);
    return startedProcesses;
  });
  const results = await Promise.all(processes.map((child) => child.stop("SIGTERM")));
  for (const { stdout } of results) expect(stdout).not.toContain("Job failed");
  const countQuery = `select count(*)::integer from notifications
    where user_id = any($1) group by user_id`;
  const recipientIds = getIds([salesperson, staff.leader, approver, staff.secondApprover]);
  await waitForAssertion(async () =>
    expect(await queryRows(server.database, countQuery, recipientIds)).toEqual(
      Array(4).fill({ count: 160 }),
    ),
  );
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
      await waitForAssertion(() => expect(api.get("/health")).rejects.toThrow());
    },
  );
  expect(application.status).toBe("pending");
  // `active` means that a client with reconnection enabled would connect to the next process.
  expect(connection.socket.active).toBe(true);
  expect(await completion).toMatchObject({ exitCode: 0 });
});
