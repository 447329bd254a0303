import { pushMessageSchema } from "@awning/contract";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createFakePushGateway } from "../../../dev/adapters/fake-push-gateway";
import { setNetworkConnected } from "../support/fake-device";
import { notificationSystem, pressSystemNotification } from "../support/fake-notifications";
import { createFakeServer } from "../support/fake-server";
import { addNotificationRoutes } from "../support/fake-server/notification-routes";
import { addApprovalRoutes } from "../support/fake-server/workflow-routes";
import { enterText, getButton, pressButton } from "../support/interactions";
import { createMemoryAdapters } from "../support/memory-adapters";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

const READ_ROUTE = "POST /notifications/read";
const MAX_RETRY_DELAY_MS = 30_000;
const TITLE_PATTERN = /North Tea House was rejected/;

let server;
let user;
let storeId;
let notifyUser;

beforeEach(() => {
  server = createFakeServer();
  addApprovalRoutes(server);
  notifyUser = addNotificationRoutes(server);
  user = server.addUser();
  storeId = server.addStore(user).id;
});

const openNotifications = () => renderApp({ server, user, initialUrl: "/notifications" });
const countUnreadRows = () => screen.queryAllByLabelText("Unread").length;

describe("list", () => {
  it("shows the empty state, and a new notification live", async () => {
    await openNotifications();
    expect(screen.getByText("No notifications")).toBeOnTheScreen();
    expect(screen.queryByText("Mark all read")).toBeNull();

    await applyChange(() => notifyUser(user));

    expect(screen.getByText("Maya Chen: The licence has expired.")).toBeOnTheScreen();
    expect(countUnreadRows()).toBe(1);
  });

  it("truncates neither the title nor the body", async () => {
    const title = "2 stores were transferred to Ana Costa";
    const body = `Sam Okafor: ${"The route changes. ".repeat(10)}\nStores: Kiosk and North Tea House`;
    notifyUser(user, { type: "transferred", title, body });
    await openNotifications();

    for (const text of [title, body]) {
      expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
    }
  });

  it("shows a failed load as an error, not as an empty list", async () => {
    server.failRequests("GET /notifications", "INTERNAL_ERROR", { count: Infinity });
    await openNotifications();
    await advanceTime(10_000);

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText("No notifications")).toBeNull();
  });

  it("groups rows by day", async () => {
    await openNotifications();
    jest.setSystemTime(new Date(2031, 0, 7, 12));
    for (const dayOfMonth of [2, 6, 7, 7]) {
      notifyUser(user, { createdAt: new Date(2031, 0, dayOfMonth, 9, 5).toISOString() });
    }
    await advanceTime();

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings).toEqual(["Notifications", "Today", "Yesterday", "2 Jan"]);
    expect(screen.getAllByText("Rejected · 09:05")).toHaveLength(4);
  });

  it("loads the next page", async () => {
    for (let index = 0; index < 51; index++) notifyUser(user);
    await openNotifications();

    await pressButton("Show more");

    expect(server.getRequests("GET /notifications").at(-1).query.cursor).toBeDefined();
    expect(screen.queryByText("Show more")).toBeNull();
  });

  it("marks all read, and leaves rows unread if the request fails", async () => {
    notifyUser(user);
    notifyUser(user);
    await openNotifications();
    server.failRequests(READ_ROUTE, "INTERNAL_ERROR");

    await pressButton("Mark all read");
    expect(screen.getByText("The server had a problem. Try again.")).toBeOnTheScreen();
    expect(countUnreadRows()).toBe(2);

    await pressButton("Mark all read");
    expect(countUnreadRows()).toBe(0);
    expect(user.unreadNotificationCount).toBe(0);
  });

  it("marks only the loaded rows read offline, and follows a read on another device", async () => {
    notifyUser(user);
    await openNotifications();
    await applyChange(() => setNetworkConnected(false));
    const laterNotification = notifyUser(user);
    await pressButton("Mark all read");
    expect(countUnreadRows()).toBe(0);
    await applyChange(() => setNetworkConnected(true));
    await advanceTime(10_000);
    expect([countUnreadRows(), user.unreadNotificationCount]).toEqual([1, 1]);

    laterNotification.read = true;
    user.unreadNotificationCount = 0;
    await applyChange(() => server.emitEvent("notification:read"));
    expect(countUnreadRows()).toBe(0);
    expect(screen.queryByText("Mark all read")).toBeNull();
  });
});

describe("pressing a row", () => {
  it("marks only that notification read and opens its store", async () => {
    notifyUser(user, { title: "Another alert" });
    const notification = notifyUser(user, { storeId });
    const app = await openNotifications();

    await pressButton(TITLE_PATTERN);
    expect(app.getPathname()).toBe(`/stores/${storeId}`);
    expect(notification.read).toBe(true);

    await applyChange(() => router.back());
    expect(countUnreadRows()).toBe(1);
    await applyChange(() => router.back());
    expect(screen.getAllByLabelText("Notifications, 1 unread")).toHaveLength(2);
  });

  it.each([
    { roles: ["approver"], isOwner: false, expectedResource: "approvals" },
    { roles: ["sales", "approver"], isOwner: true, expectedResource: "stores" },
    { roles: ["leader"], isOwner: false, expectedResource: "stores" },
  ])(
    "opens an overdue alert in $expectedResource for $roles with isOwner $isOwner",
    async ({ roles, isOwner, expectedResource }) => {
      user.roles = roles;
      if (!isOwner) server.transferStore(storeId, server.addUser());
      const applicationId = server.submitApplication(storeId).id;
      notifyUser(user, { type: "overdue", title: "Kiosk is overdue", storeId, applicationId });
      const app = await openNotifications();

      await pressButton(/Kiosk is overdue/);

      const expectedId = expectedResource === "stores" ? storeId : applicationId;
      expect(app.getPathname()).toBe(`/${expectedResource}/${expectedId}`);
    },
  );

  it("opens the My Stores tab for a transfer of several stores", async () => {
    notifyUser(user, { type: "transferred", title: "2 stores were transferred to you" });
    const app = await openNotifications();

    await pressButton(/2 stores were transferred/);

    expect(app.getPathname()).toBe("/stores");
    expect(router.canDismiss()).toBe(false);
  });

  it("marks it read and explains if the store is no longer visible", async () => {
    const notification = notifyUser(user, { storeId });
    server.transferStore(storeId, server.addUser());
    await openNotifications();

    await pressButton(TITLE_PATTERN);

    expect(screen.getByText("This store is no longer available")).toBeOnTheScreen();
    expect(notification.read).toBe(true);
  });

  it("opens the cached store offline, and sends the read mark after a restart and a reconnect", async () => {
    const notification = notifyUser(user, { storeId });
    const app = await openNotifications();
    await applyChange(() => setNetworkConnected(false));
    const offlineApp = await app.restartApp("/notifications");

    await pressButton(TITLE_PATTERN);
    expect(screen.getByText("12 Canal Street")).toBeOnTheScreen();
    await applyChange(() => router.back());
    expect(countUnreadRows()).toBe(0);
    await applyChange(() => router.back());
    expect(screen.queryByLabelText(/unread/)).toBeNull();
    expect(notification.read).toBe(false);

    await offlineApp.restartApp("/notifications");
    server.failRequests(READ_ROUTE, "INTERNAL_ERROR", { count: 3 });
    await applyChange(() => setNetworkConnected(true));
    expect(countUnreadRows()).toBe(0);
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(notification.read).toBe(true);
  });
});

it("opens the lists that the badges count offline, although neither was opened before", async () => {
  user.roles = ["sales", "approver"];
  const app = await renderApp({ server, user });
  expect(server.getRequests("GET /notifications")).toEqual([]);
  expect(server.getRequests("GET /approvals")).toEqual([]);
  for (const name of ["Kiosk", "Corner Bakery"]) {
    await applyChange(() => {
      user.pendingApprovalCount += 1;
      server.submitApplication(server.addStore(server.addUser(), { name }).id);
      notifyUser(user);
    });
    await advanceTime();
  }
  await applyChange(() => setNetworkConnected(false));
  await app.restartApp("/notifications");

  expect(countUnreadRows()).toBe(2);

  await applyChange(() => router.navigate("/approvals"));
  await pressButton(/Corner Bakery/);
  expect(screen.getByText("12 Canal Street")).toBeOnTheScreen();
  expect(getButton("Approve")).toBeDisabled();
});

describe("push", () => {
  async function openAppWithGateway(permission = undefined) {
    const pushGateway = createFakePushGateway("device-token-1", permission);
    const adapters = { ...createMemoryAdapters(), pushGateway };
    const app = await renderApp({ server, user, adapters });
    async function sendPush(recipient = user) {
      const notification = notifyUser(recipient, { storeId });
      await applyChange(() => pushGateway.emitMessage(pushMessageSchema.parse(notification)));
      return notification;
    }
    return { app, sendPush };
  }

  it("asks for no permission and registers no device without a gateway", async () => {
    await renderApp({ server, user });

    expect(notificationSystem.promptCount).toBe(0);
    expect(server.getRequests("POST /devices")).toEqual([]);
  });

  it("dismisses alerts at sign-out and registers the token again for the next session", async () => {
    const { sendPush } = await openAppWithGateway();
    await sendPush();
    expect(notificationSystem.displayedRequests).toHaveLength(1);

    await applyChange(() => router.navigate("/me"));
    await pressButton("Sign Out");
    await pressButton("Sign out");
    await sendPush();
    expect(notificationSystem.displayedRequests).toEqual([]);

    const nextUser = server.addUser();
    await enterText("Work username", nextUser.username);
    await enterText("Password", nextUser.password);
    await pressButton("Sign in");
    const requests = server.getRequests("POST /devices");
    const body = { token: "device-token-1", platform: "ios" };
    expect(requests).toMatchObject([{ body }, { body }]);
    expect(server.userIdByToken.get(requests[1].token)).toBe(nextUser.id);
    expect(notificationSystem.promptCount).toBe(1);
  });

  it("retries the registration after an offline start until it succeeds", async () => {
    const { app } = await openAppWithGateway();
    await applyChange(() => setNetworkConnected(false));
    await app.restartApp();
    server.clearRequests();
    server.failRequests("POST /devices", "DATABASE_UNAVAILABLE");

    await applyChange(() => setNetworkConnected(true));
    await advanceTime(3 * MAX_RETRY_DELAY_MS);

    expect(server.getRequests("POST /devices")).toHaveLength(2);
  });

  it("displays a message, updates the badge without the socket, and handles a press once", async () => {
    const { app, sendPush } = await openAppWithGateway();
    server.isEmittingEvents = false;
    const { id, title, body } = await sendPush();
    expect(notificationSystem.displayedRequests).toMatchObject([{ content: { title, body } }]);
    expect(screen.getAllByLabelText("Notifications, 1 unread")).toHaveLength(2);
    const [request] = notificationSystem.displayedRequests;

    await applyChange(() => pressSystemNotification(request));
    expect(app.getPathname()).toBe(`/stores/${storeId}`);
    await applyChange(() => router.back());
    await applyChange(() => pressSystemNotification(request));

    expect(app.getPathname()).toBe("/");
    expect(server.getRequests(READ_ROUTE)).toMatchObject([{ body: { ids: [id] } }]);
  });

  it("opens the store of the message that started the app, and not again after a restart", async () => {
    const notification = notifyUser(user, { storeId });
    pressSystemNotification({ content: { data: notification } });

    const { app } = await openAppWithGateway();
    expect(app.getPathname()).toBe(`/stores/${storeId}`);
    expect(notification.read).toBe(true);

    app.unmount();
    await openAppWithGateway();
    expect(getButton("New store")).toBeOnTheScreen();
  });

  it("ignores a message and a response that are for another user", async () => {
    const { app, sendPush } = await openAppWithGateway();

    const notification = await sendPush(server.addUser());
    await applyChange(() => pressSystemNotification({ content: { data: notification } }));

    expect(notificationSystem.displayedRequests).toEqual([]);
    expect(app.getPathname()).toBe("/");
  });

  it.each(["system", "gateway"])(
    "keeps badges live if the %s denies permission",
    async (source) => {
      notificationSystem.isPromptAccepted = source !== "system";
      const { sendPush } = await openAppWithGateway(source === "gateway" ? "denied" : "granted");

      await sendPush();

      expect(notificationSystem.displayedRequests).toEqual([]);
      expect(screen.getAllByLabelText("Notifications, 1 unread")).toHaveLength(2);
    },
  );
});
