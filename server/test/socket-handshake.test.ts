import { afterEach, expect, it, vi } from "vitest";
import { Session } from "../src/database/session";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, waitForDisconnection, waitForEvent } from "./support/sockets";

const { server, salesperson, teammate } = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** Signs `user` out after the next handshake has read its session, and before it completes. */
async function signOutDuringHandshake(user, afterSignOut?) {
  const connection = await connectSocket(server.url, user.token);
  vi.spyOn(Session.prototype, "getActor").mockImplementationOnce(async function () {
    const actor = await this.getActor();
    await user.api.post("/auth/logout");
    await waitForDisconnection(connection);
    afterSignOut?.();
    return actor;
  });
}

it("refuses a handshake whose session is revoked before it completes", async () => {
  await signOutDuringHandshake(salesperson);
  await expect(
    connectSocket(server.url, salesperson.token).then(() => "connected"),
  ).rejects.toThrow("SESSION_EXPIRED");
});

it("keeps a socket whose handshake overlapped a revalidation, if a query then fails", async () => {
  await signOutDuringHandshake(teammate, () =>
    vi.spyOn(server.database, "selectFrom").mockImplementation(() => {
      throw new Error("Connection terminated");
    }),
  );
  const connection = await connectSocket(server.url, salesperson.token);
  const { id: storeId } = await salesperson.api.createStore();
  expect(connection.socket.connected).toBe(true);
  await waitForEvent(connection, "store:updated", { storeId });
});
