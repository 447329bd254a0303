import { notificationPageSchema, pushMessageSchema } from "@awning/contract";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createServer } from "../src/server";
import { expectInvalidFields, waitForAssertion } from "./support/assertions";
import {
  createDecidedApplication,
  deactivateUser,
  getIds,
  listIds,
  listItems,
  listRecipientIds,
  queryRows,
  readAllPages,
  runConcurrently,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, drainEvents, waitForEvent } from "./support/sockets";

const sendMessages = vi.fn();
const { server, salesperson, teammate, leader, approver } = setUpTestServer({
  variables: { LOG_LEVEL: "silent" },
  createInstance: (settings) => createServer(settings, { pushSender: { sendMessages } }),
});

beforeEach(() => void sendMessages.mockReset());

function createRejection(owner = salesperson) {
  return createDecidedApplication(owner, approver, "rejected");
}

async function getUnreadCount({ api }) {
  return (await api.get("/me")).body.unreadNotificationCount;
}

async function registerDevice({ api }, token) {
  expect((await api.post("/devices", { token, platform: "android" })).status).toBe(204);
}

describe("a decision", () => {
  it.each(["returned", "rejected"])("notifies the owner and the leader when %s", async (type) => {
    const { id, storeId, reason } = await createDecidedApplication(salesperson, approver, type);
    expect(await listRecipientIds(server, id)).toEqual(getIds([salesperson, leader]).toSorted());
    const page = notificationPageSchema.parse((await leader.api.get("/notifications")).body);
    expect(page.items).toMatchObject([
      { type, storeId, applicationId: id, read: false, body: `${approver.name}: ${reason}` },
    ]);
  });

  it("notifies nobody of an approval", async () => {
    const { id } = await createDecidedApplication(salesperson, approver, "approved");
    expect(await listRecipientIds(server, id)).toEqual([]);
  });

  it("notifies an owner who is the leader once", async () => {
    expect(await listRecipientIds(server, (await createRejection(leader)).id)).toEqual([leader.id]);
  });

  it("notifies the current owner, and no deactivated leader", async () => {
    const application = await salesperson.api.createPendingApplication();
    await leader.api.transferStores([application.storeId], teammate.id);
    await deactivateUser(server, leader);
    await approver.api.decideApplication(application, "returned");
    expect(await listRecipientIds(server, application.id)).toEqual([teammate.id]);
  });

  it("succeeds when every recipient is deactivated", async () => {
    const application = await leader.api.createPendingApplication();
    await deactivateUser(server, leader);
    expect((await approver.api.decideApplication(application, "rejected")).status).toBe("rejected");
  });
});

describe("the list", () => {
  it("pages newest first through tied timestamps", async () => {
    await runConcurrently(4, () => createRejection());
    await queryRows(server.database, "update notifications set created_at = '2024-01-01'");
    const { id } = await createRejection();
    const notifications = (await readAllPages(salesperson, "/notifications?limit=2")).flat();
    expect(notifications).toHaveLength(5);
    expect(notifications).toEqual(await listItems(salesperson, "/notifications"));
    expect(notifications[0].applicationId).toBe(id);
  });

  it("marks only the user's own notifications as read", async () => {
    await runConcurrently(3, () => createRejection());
    const [ownId] = await listIds(salesperson, "/notifications");
    const ids = [ownId, ...(await listIds(leader, "/notifications"))];
    expect((await salesperson.api.post("/notifications/read", { ids })).status).toBe(204);
    await salesperson.api.post("/notifications/read", { ids: [] });
    expect(await getUnreadCount(salesperson)).toBe(2);
    await salesperson.api.post("/notifications/read", { markAll: true });
    expect([await getUnreadCount(salesperson), await getUnreadCount(leader)]).toEqual([0, 3]);
  });

  it("sends notification:read to the user's devices when a notification becomes read", async () => {
    await createRejection();
    const connection = await connectSocket(server.url, salesperson.token);
    for (const { api } of [leader, salesperson, salesperson]) {
      await api.post("/notifications/read", { markAll: true });
    }
    expect(await drainEvents(server, connection)).toEqual([["notification:read", {}]]);
  });

  it.each(["returned", "rejected"])(
    "marks a %s store's notifications as read on resubmission",
    async (type) => {
      await createRejection();
      const { storeId } = await createDecidedApplication(salesperson, approver, type);
      const connection = await connectSocket(server.url, leader.token);
      await salesperson.api.submitStore(storeId);
      expect([await getUnreadCount(salesperson), await getUnreadCount(leader)]).toEqual([1, 1]);
      await waitForEvent(connection, "notification:read", {});
    },
  );

  it("requires exactly one of ids and markAll", async () => {
    for (const request of [{}, { markAll: false }, { ids: [], markAll: true }]) {
      expectInvalidFields(await salesperson.api.post("/notifications/read", request), "ids");
    }
  });
});

describe("push", () => {
  it("is sent after commit, to the session's latest token and that token's latest user", async () => {
    await registerDevice(leader, "shared-phone");
    await registerDevice(salesperson, "replaced-token");
    await registerDevice(salesperson, "shared-phone");
    sendMessages.mockImplementation(() => listItems(salesperson, "/notifications"));
    await createRejection();
    await waitForAssertion(() => expect(sendMessages).toHaveResolved());
    const [notification] = await sendMessages.mock.results[0].value;
    const message = pushMessageSchema.parse(notification);
    expect(sendMessages).toHaveBeenCalledExactlyOnceWith([
      { deviceToken: "shared-phone", platform: "android", message },
    ]);
  });

  it("neither delays nor fails a decision when the sender blocks and then rejects", async () => {
    await registerDevice(salesperson, "phone");
    const logError = vi.spyOn(server.services.logger, "error");
    const sendStart = new Promise((resolve) => {
      sendMessages.mockImplementation(() => new Promise((_, reject) => resolve(reject)));
    });
    expect((await createRejection()).status).toBe("rejected");
    const rejectSend = await sendStart;
    rejectSend(new Error("The push vendor is unavailable"));
    await waitForAssertion(() => expect(logError).toHaveBeenCalledOnce());
    expect(await getUnreadCount(salesperson)).toBe(1);
  });
});
