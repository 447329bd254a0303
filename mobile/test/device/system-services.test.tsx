import { pushMessageSchema, userListSchema } from "@awning/contract";
import { render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Linking, Platform, RefreshControl } from "react-native";
import { createFakePushGateway } from "../../../dev/adapters/fake-push-gateway";
import { createDeviceAdapters } from "../../src/adapters/device-adapters";
import { MAX_CRASH_DELAY_MS } from "../../src/adapters/uncaught-errors";
import { FatalErrorBoundary } from "../../src/components/shell/FatalErrorBoundary";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { notificationSystem, pressSystemNotification } from "../support/fake-notifications";
import { keychain } from "../support/fake-secure-store";
import { createFakeServer } from "../support/fake-server";
import { addNotificationRoutes } from "../support/fake-server/notification-routes";
import { pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

let server;
let user;
let storeId;
let adapters;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ name: "Lin Wei" });
  storeId = server.addStore(user).id;
  adapters = createDeviceAdapters();
});

const openUrl = (initialUrl) => renderApp({ server, user, adapters, initialUrl });

it("loads a missed change on pull to refresh and on return from the background", async () => {
  const getRefreshProps = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  await openUrl("/stores");
  server.isEmittingEvents = false;

  server.updateStore(storeId, { name: "Jade Flowers", revision: 2 });
  server.latencyMs = 1_500;
  await applyChange(() => getRefreshProps().onRefresh());
  expect(getRefreshProps().refreshing).toBe(true);
  server.latencyMs = 0;
  await advanceTime();
  expect(getRefreshProps().refreshing).toBe(false);
  expect(screen.getByText("Jade Flowers")).toBeOnTheScreen();

  await applyChange(() => setAppState("background"));
  server.updateStore(storeId, { name: "Lotus Bakery", revision: 3 });
  await applyChange(() => setAppState("active"));
  expect(screen.getByText("Lotus Bakery")).toBeOnTheScreen();
});

it("opens the dialer and the mail app, although canOpenURL is false as on Android 11", async () => {
  jest.spyOn(Linking, "canOpenURL").mockResolvedValue(false);
  const openExternalUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  server.addRoute("GET /directory", () => userListSchema.parse({ items: [user] }));
  await openUrl("/directory");
  await pressButton(/Lin Wei/);

  await pressButton("Call");
  await pressButton(/user1@awning.test/);

  expect(openExternalUrl.mock.calls).toEqual([[`tel:${user.phone}`], [`mailto:${user.email}`]]);
});

it("opens a notification that is tapped in the background, and clears the phone at sign-out", async () => {
  const imageCacheSpies = ["clearMemoryCache", "clearDiskCache"].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const notifyUser = addNotificationRoutes(server);
  adapters.pushGateway = createFakePushGateway("device-token");
  const app = await openUrl("/me");
  const [token] = server.userIdByToken.keys();
  const readStoredText = () => [...keychain.values(), ...fakeAsyncStorage.entries.values()].join();
  expect([...keychain.values()].join()).toContain(token);
  expect(readStoredText()).toContain("North Tea House");

  await applyChange(() => setAppState("background"));
  await applyChange(() =>
    adapters.pushGateway.emitMessage(pushMessageSchema.parse(notifyUser(user, { storeId }))),
  );
  await applyChange(() => pressSystemNotification(notificationSystem.displayedRequests[0]));
  await applyChange(() => setAppState("active"));
  expect(app.getPathname()).toBe(`/stores/${storeId}`);

  for (const name of ["Back", "Sign Out", "Sign out"]) await pressButton(name);
  for (const text of [token, "North Tea House", "Lin Wei"])
    expect(readStoredText()).not.toContain(text);
  for (const spy of imageCacheSpies) expect(spy).toHaveBeenCalledTimes(1);
  expect(notificationSystem.displayedRequests).toEqual([]);
  expect(server.errorReports).toEqual([]);
});

describe("uncaught errors", () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    ErrorUtils.setGlobalHandler(defaultHandler.mockReset());
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
  });

  afterEach(() => {
    ErrorUtils.setGlobalHandler(originalHandler);
    delete globalThis.HermesInternal;
  });

  it("stores a rejection and a crash before the process ends, and sends both after a restart", async () => {
    setNetworkConnected(false);
    const app = await renderApp({ server, adapters });
    let entriesAtExit;
    defaultHandler.mockImplementation(() => (entriesAtExit = new Map(fakeAsyncStorage.entries)));
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    await applyChange(() => onUnhandled(1, new RangeError("Invalid time value")));
    await applyChange(() =>
      ErrorUtils.reportFatalError(new TypeError("undefined is not a function")),
    );
    expect(defaultHandler).toHaveBeenLastCalledWith(expect.any(TypeError), true);
    fakeAsyncStorage.entries = entriesAtExit;
    await app.restartApp();
    await applyChange(() => setNetworkConnected(true));

    expect(server.errorReports).toMatchObject([
      { source: "unhandled-rejection", name: "RangeError", isFatal: false },
      { source: "uncaught-error", name: "TypeError", isFatal: true, platform: Platform.OS },
    ]);
  });

  it("rethrows a render error above the router's boundaries outside React", () => {
    const error = new Error("render failed");
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    function FailingProvider() {
      throw error;
    }
    render(<FailingProvider />, { wrapper: FatalErrorBoundary });
    consoleError.mockRestore();

    expect(() => jest.runOnlyPendingTimers()).toThrow(error);
  });

  it("ends the process although storage does not respond", async () => {
    const removeListener = adapters.addUncaughtErrorListener(() => new Promise(() => {}));

    ErrorUtils.reportFatalError(new Error());
    await jest.advanceTimersByTimeAsync(MAX_CRASH_DELAY_MS);

    expect(defaultHandler).toHaveBeenCalledTimes(1);
    removeListener();
  });
});
