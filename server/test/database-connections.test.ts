import { sql } from "kysely";
import { expect, it, onTestFinished, vi } from "vitest";
import { createDatabase, QUERY_TIMEOUT_MS } from "../src/database/pool";
import { runSystemTransaction } from "../src/database/transaction";
import { createServer } from "../src/server";
import { DEFAULT_LOCK_TIMEOUT_MS } from "../src/settings";
import { expectError } from "./support/assertions";
import { setUpLogRecorder } from "./support/log-recorder";
import { queryRows, readServerState, runConcurrently } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket } from "./support/sockets";
import { LOCK_WAITER_QUERY, queueBehindStoreLock, waitForLockWaiters } from "./support/store-lock";

const { logger, logEntries } = setUpLogRecorder("error");
const { server, salesperson, otherTeamSalesperson } = setUpTestServer({
  variables: { DATABASE_LOCK_TIMEOUT_MS: String(DEFAULT_LOCK_TIMEOUT_MS) },
  createInstance: (settings) => createServer(settings, { logger }),
});

/** The pool reuses the last released connection first, so the next request gets this one. */
function alterNextConnection(statement) {
  return queryRows(server.services.requestDatabase, statement);
}

it.each(["reset role", "discard all", "set timezone = 'America/Lima'"])(
  "fails closed after %s on a pooled connection, logs the cause and replaces the connection",
  async (statement) => {
    const store = await salesperson.api.createStore();
    const photo = await salesperson.api.addPhoto(store.id);
    const { api, token } = otherTeamSalesperson;
    const initialState = await readServerState(server);
    for (const [method, path] of [
      ["GET", `/stores/${store.id}`],
      ["GET", photo.path],
      ["DELETE", `/stores/${store.id}`],
      ["GET", "/health"],
    ]) {
      await alterNextConnection(statement);
      expectError(await api.sendRequest(method, path), "DATABASE_UNAVAILABLE");
    }
    await alterNextConnection(statement);
    await expect(connectSocket(server.url, token)).rejects.toThrow("DATABASE_UNAVAILABLE");

    const message = expect.stringMatching(/pooler .*in transaction mode/);
    expect(logEntries).toMatchObject(Array(5).fill({ err: { message } }));
    expect(await readServerState(server)).toEqual(initialState);
    expectError(await api.get(`/stores/${store.id}`), "NOT_FOUND");
  },
);

it.each(["set role awning_app", "set timezone = 'America/Lima'"])(
  "refuses a system transaction after %s",
  async (statement) => {
    await queryRows(server.database, statement);
    await expect(runSystemTransaction(server.services, async () => null)).rejects.toMatchObject({
      code: "DATABASE_UNAVAILABLE",
    });
  },
);

it("returns 503 from /health while the database is read-only, and then reconnects", async () => {
  await alterNextConnection("set default_transaction_read_only = on");
  expectError(await server.api.get("/health"), "DATABASE_UNAVAILABLE");
  expect((await server.api.get("/health")).status).toBe(200);
});

it("fails only the writes that wait for a held lock, and leaves no backend or file", async () => {
  const store = await salesperson.api.createStore();
  const { files } = await readServerState(server);
  const editStore = () => salesperson.api.put("/stores", { ...store, name: "Renamed" });
  await queueBehindStoreLock(server, store.id, [], async () => {
    const pendingEdits = runConcurrently(10, editStore);
    const pendingUpload = salesperson.api.uploadPhoto(store.id);
    await waitForLockWaiters(server, 1);
    expect(await otherTeamSalesperson.api.createStore()).toMatchObject({ status: "draft" });
    for (const response of [...(await pendingEdits), await pendingUpload]) {
      expectError(response, "DATABASE_UNAVAILABLE");
    }
    expect(await queryRows(server.database, LOCK_WAITER_QUERY)).toEqual([]);
  });
  expect(await readServerState(server)).toMatchObject({ files });
  expect((await editStore()).status).toBe(200);
});

it.each([
  ["request", "10s"],
  ["system", "10s"],
  ["bulk", "0"],
])("gives a %s connection the statement_timeout %s", async (kind, expectedTimeout) => {
  const database = createDatabase(kind, server.services.settings, logger);
  onTestFinished(() => database.destroy());
  expect(await queryRows(database, "show statement_timeout")).toEqual([
    { statement_timeout: expectedTimeout },
  ]);
});

it("fails a query without a response after QUERY_TIMEOUT_MS, and replaces its connection", async () => {
  const database = createDatabase("system", server.services.settings, logger);
  onTestFinished(() => database.destroy());
  const error = await database
    .connection()
    .execute(async (connection) => {
      vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
      const result = sql`select pg_sleep(5)`.execute(connection).catch((error) => error);
      await vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
      return result;
    })
    .finally(() => vi.useRealTimers());
  expect(error).toMatchObject({ code: "DATABASE_UNAVAILABLE" });
  expect((await sql`select 1 as value`.execute(database)).rows).toEqual([{ value: 1 }]);
});
