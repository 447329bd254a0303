import { Image } from "expo-image";
import { noContentSchema } from "../../src/api/client";
import { useSession } from "../../src/state/session";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { HttpError } from "../support/fake-server";
import { advanceTime, seedOneStore, startApp } from "./start-app";

it.each([
  ["there is no network", () => setNetworkConnected(false)],
  ["the server is slow", (server) => server.failRequests("*", "timeout", { count: Infinity })],
  ["the server fails", (server) => server.failRequests("*", "INTERNAL_ERROR", { count: Infinity })],
])("starts from the cached profile, config and list when %s", async (_, breakConnection) => {
  const { app, server, user, storeId } = await startApp(seedOneStore);
  breakConnection(server);
  await app.restartApp();

  expect(useSession.getState()).toMatchObject({ status: "signedIn", profile: { id: user.id } });
  expect(app.runtime.queryClient.getQueryData(["config"])).toEqual(server.config);
  expect(app.listStores()).toMatchObject([{ id: storeId }]);

  await advanceTime(60_000);
  expect(useSession.getState().status).toBe("signedIn");
  expect(app.listStores()).toHaveLength(1);
});

it("keeps the session after a 401 for a wrong current password", async () => {
  const { app, server } = await startApp();
  server.addRoute("POST /auth/password", () => {
    throw new HttpError("INVALID_CREDENTIALS");
  });
  const request = { method: "POST", path: "/auth/password", schema: noContentSchema };

  await expect(app.runtime.apiClient.sendRequest(request)).rejects.toMatchObject({
    code: "INVALID_CREDENTIALS",
  });
  expect(useSession.getState().status).toBe("signedIn");
});

it("signs out when the socket handshake reports an expired session, and keeps the drafts", async () => {
  const { app, server, user } = await startApp(seedOneStore);
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockClear();
  server.failRequests("POST /stores", "timeout");
  const storeId = await app.saveStore({ photoCount: 2 });
  server.expireSessions();
  await advanceTime(2_000);

  expect(useSession.getState()).toEqual({
    status: "signedOut",
    profile: null,
    signOutReason: "SESSION_EXPIRED",
  });
  expect(fakeAsyncStorage.findKeys("/cache/")).toEqual([]);
  expect(fakeAsyncStorage.findKeys("/replica/")).toEqual([]);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);

  await app.signIn(user);
  await advanceTime();
  expect(server.stores.get(storeId).photoCount).toBe(2);
});

it("does not fail a draft whose request finds the session expired", async () => {
  const { app, server, user } = await startApp();
  server.userIdByToken.clear();
  const storeId = await app.saveStore();
  await advanceTime();
  expect(useSession.getState().status).toBe("signedOut");

  await app.signIn(user);
  await advanceTime();
  expect(server.stores.has(storeId)).toBe(true);
});

it("signs out a deactivated account on its next request", async () => {
  const { server, user } = await startApp();
  user.active = false;
  setAppState("active");
  await advanceTime();

  expect(useSession.getState().signOutReason).toBe("ACCOUNT_DEACTIVATED");
  expect(server.getSocketCount()).toBe(0);
});

it("ignores a late 401 and late data for a replaced token", async () => {
  const { app, server, storeId } = await startApp(seedOneStore);
  const releaseStore = server.delayResponse("GET /stores/:id");
  server.addPhoto(storeId);
  await advanceTime(0);
  server.userIdByToken.clear();
  const releaseError = server.delayResponse("GET /me");
  setAppState("active");
  await advanceTime(0);

  const otherUser = server.addUser();
  await app.signOut();
  await app.signIn(otherUser);
  releaseStore();
  releaseError();
  await advanceTime();

  expect(useSession.getState()).toMatchObject({
    status: "signedIn",
    profile: { id: otherUser.id },
  });
  expect(app.listStores()).toEqual([]);
  expect([...fakeAsyncStorage.entries.values()].join()).not.toContain(storeId);
});

it("hides one user's drafts from the next user, and uploads them when the first returns", async () => {
  const { app, server, user } = await startApp();
  setNetworkConnected(false);
  await app.saveStore({ photoCount: 1 });
  await app.saveStore({ photoCount: 1 });
  await app.signOut();
  setNetworkConnected(true);
  await app.signIn(server.addUser());
  await advanceTime(60_000);
  expect(app.listStores()).toEqual([]);
  expect(server.stores.size).toBe(0);

  await app.signOut();
  await app.signIn(user);
  await advanceTime();
  const expectedStore = { ownerId: user.id, photoCount: 1 };
  expect([...server.stores.values()]).toMatchObject([expectedStore, expectedStore]);
});

it("signs out offline at once, and revokes the token after a restart and a reconnect", async () => {
  const { app, server } = await startApp();
  const { token } = app.runtime;
  setNetworkConnected(false);
  await app.signOut();
  await app.restartApp();
  expect(useSession.getState().status).toBe("signedOut");
  expect(server.userIdByToken.has(token)).toBe(true);

  setNetworkConnected(true);
  await advanceTime(0);
  expect(server.userIdByToken.has(token)).toBe(false);
  expect(await app.adapters.tokenStorage.readTokens()).not.toContain(token);
});

it("keeps one retry timer for a revocation, however often the app resumes", async () => {
  const { app, server } = await startApp();
  server.failRequests("POST /auth/logout", "INTERNAL_ERROR", { count: Infinity });
  await app.signOut();
  for (let index = 0; index < 20; index += 1) {
    setAppState("active");
    await advanceTime();
  }
  server.clearRequests();
  await advanceTime(60_000);

  expect(server.getRequests("POST /auth/logout").length).toBeLessThan(6);
});

it("starts no second queue for a sign-in that completes after the activity has ended", async () => {
  const { app, server, user } = await startApp();
  await app.signOut();
  app.stopApp();
  await app.signIn(user);
  await advanceTime();
  expect(useSession.getState().status).toBe("loading");

  await app.restartApp();
  await advanceTime();
  expect(useSession.getState().status).toBe("signedIn");
  expect(server.getSocketCount()).toBe(1);
});

it("clears the cached images after a termination during sign-out", async () => {
  const { app } = await startApp();
  await app.adapters.tokenStorage.writeTokens('{"credentials":null,"tokensToRevoke":[]}');
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockClear();
  await app.restartApp();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

it("opens the session and its drafts although storage cannot read a chunk of the list", async () => {
  const { app } = await startApp();
  setNetworkConnected(false);
  const storeId = await app.saveStore();
  const [key] = fakeAsyncStorage.findKeys("/summaries/");
  fakeAsyncStorage.entries.set(key, " ".repeat(3 * 1024 * 1024));
  await app.restartApp();

  expect(useSession.getState().status).toBe("signedIn");
  expect(app.listStores()).toMatchObject([{ id: storeId }]);
});

describe("unreadable secure storage", () => {
  async function restartWithReadError(appState) {
    const { app } = await startApp();
    const readTokens = jest
      .spyOn(app.adapters.tokenStorage, "readTokens")
      .mockRejectedValue(new Error("readTokens failed"));
    setAppState(appState);
    await app.restartApp();
    return { app, readTokens };
  }

  it.each([
    ["active", 5_000],
    ["background", 600_000],
  ])("is retried while the app is %s for %i ms", async (appState, durationMs) => {
    const { readTokens } = await restartWithReadError(appState);
    await advanceTime(durationMs);
    expect(useSession.getState().status).toBe("loading");

    readTokens.mockRestore();
    await advanceTime();
    expect(useSession.getState().status).toBe("signedIn");
  });

  it("opens Sign-in if it persists in the foreground, and keeps the token for the next start", async () => {
    const { app, readTokens } = await restartWithReadError("active");
    await advanceTime(15_000);
    expect(useSession.getState().status).toBe("signedOut");

    readTokens.mockRestore();
    await app.restartApp();
    expect(useSession.getState().status).toBe("signedIn");
  });
});

it("updates the profile and the list after sync:required grants the sales role", async () => {
  const { app, server, user } = await startApp((_, account) => {
    account.roles = ["approver"];
  });
  server.isEmittingEvents = false;
  server.addStore(user);
  user.roles = ["sales", "approver"];
  server.emitEvent("sync:required");
  await advanceTime();
  expect(useSession.getState().profile.roles).toEqual(user.roles);
  expect(app.listStores()).toHaveLength(1);
});
