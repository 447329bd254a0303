import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer as createTcpServer } from "node:net";
import { pipeline } from "node:stream";
import { expect, it, onTestFinished } from "vitest";
import { createServer } from "../src/server";
import { createApiClient } from "./support/api-client";
import { expectError } from "./support/assertions";
import { expectConsistentRecords } from "./support/consistency";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, waitForDisconnection, waitForEvent } from "./support/sockets";
import { findFreePort } from "./support/test-environment";
import { verifyWritesAcrossFault } from "./support/workload";

const { server, ...staff } = setUpTestServer();
const { salesperson, teammate, approver } = staff;

async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const clients = new Set();
  const proxy = {
    isAccepting: true,
    isDroppingCommitResponses: false,
    cutConnections() {
      proxy.isAccepting = false;
      for (const client of clients) client.destroy();
    },
  };
  const tcpServer = createTcpServer({ noDelay: true }, (client) => {
    if (!proxy.isAccepting) return void client.destroy();
    clients.add(client);
    const upstream = connect({ ...target, noDelay: true });
    upstream.on("data", (data) => {
      if (proxy.isDroppingCommitResponses && data.includes("COMMIT")) client.destroy();
    });
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(tcpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void tcpServer.close());
  url.host = `127.0.0.1:${tcpServer.address().port}`;
  return { proxy, databaseUrl: url.href };
}

/** Starts a second server that reaches the test's database through a proxy. */
async function startProxiedServer() {
  const { settings } = server.services;
  const { proxy, databaseUrl } = await startDatabaseProxy(settings.databaseUrl);
  const port = await findFreePort();
  const instance = await createServer({ ...settings, databaseUrl, port, logLevel: "silent" });
  onTestFinished(instance.close);
  await instance.listen({ runsJobs: false });
  const url = `http://127.0.0.1:${port}`;
  return { proxy, url, api: createApiClient(url, salesperson.token) };
}

it("keeps acknowledged writes, returns 503 during an outage and then recovers", async () => {
  const { proxy, url, api } = await startProxiedServer();
  for (const faultWriteCount of [25, 60]) {
    const injectFault = proxy.cutConnections;
    const errors = await verifyWritesAcrossFault({
      server,
      staff,
      url,
      faultWriteCount,
      injectFault,
    });
    for (const error of errors) expect(error.message).toContain("DATABASE_UNAVAILABLE");
    expectError(await api.get("/health"), "DATABASE_UNAVAILABLE");
    expectError(await api.get("/stores?limit=0"), "DATABASE_UNAVAILABLE");
    expectError(await api.post("/auth/login", salesperson), "DATABASE_UNAVAILABLE");
    await expect(connectSocket(url, salesperson.token)).rejects.toThrow("DATABASE_UNAVAILABLE");
    proxy.isAccepting = true;
    expect(await api.get("/health")).toMatchObject({ status: 200, body: { status: "ok" } });
  }
});

it("sends sync:required after an outage, and disconnects a session revoked during it", async () => {
  const { proxy, url } = await startProxiedServer();
  const connection = await connectSocket(url, salesperson.token);
  const revokedConnection = await connectSocket(url, teammate.token);
  proxy.cutConnections();
  const application = await salesperson.api.createPendingApplication();
  await teammate.api.post("/auth/logout");
  expect(connection.events).toEqual([]);

  proxy.isAccepting = true;
  await waitForEvent(connection, "sync:required", {});
  await waitForDisconnection(revokedConnection);
  await approver.api.decideApplication(application, "approved");
  await waitForEvent(connection, "store:updated", { storeId: application.storeId });
});

it("keeps a photo's files when the response to COMMIT is lost, and accepts the retry", async () => {
  const { proxy, api } = await startProxiedServer();
  const { id: storeId } = await api.createStore();
  const photo = { id: randomUUID() };
  proxy.isDroppingCommitResponses = true;
  expectError(await api.uploadPhoto(storeId, photo), "DATABASE_UNAVAILABLE");
  proxy.isDroppingCommitResponses = false;
  expect((await api.uploadPhoto(storeId, photo)).status).toBe(200);
  await expectConsistentRecords(server);
});
