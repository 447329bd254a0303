import { setNetworkConnected } from "../support/fake-device";
import { advanceTime, restartOffline, startApp } from "./start-app";

const SEEN_ROUTE = "POST /store-updates/seen";

function seedReturnedStore(server, user) {
  const storeId = server.addStore(user).id;
  server.submitApplication(storeId);
  server.closeApplication(storeId, "returned");
  return { storeId };
}

function markStoreSeen(app, storeId) {
  app.runtime.markQueue.addMarks("updateSeen", [app.findStore(storeId).unseenUpdate.id]);
}

it("keeps an update seen through a restart, a sign-out and failures, until the server has the mark", async () => {
  const { app, server, user, storeId } = await startApp(seedReturnedStore);
  await restartOffline(app);
  markStoreSeen(app, storeId);
  expect(app.findStore(storeId).unseenUpdate).toBeNull();
  await app.restartApp();
  expect(app.findStore(storeId).unseenUpdate).toBeNull();

  await app.signOut();
  setNetworkConnected(true);
  server.failRequests(SEEN_ROUTE, "INTERNAL_ERROR", { count: 3 });
  await app.signIn(user);
  await advanceTime();
  expect(app.findStore(storeId).unseenUpdate).toBeNull();
  expect(server.stores.get(storeId).unseenUpdate).not.toBeNull();

  await advanceTime(60_000);
  await app.restartApp();
  expect(server.stores.get(storeId).unseenUpdate).toBeNull();
  expect(server.getRequests(SEEN_ROUTE)).toHaveLength(4);
});

it("does not let a queued mark hide a later update of the same store", async () => {
  const { app, server, storeId } = await startApp(seedReturnedStore);
  setNetworkConnected(false);
  markStoreSeen(app, storeId);
  server.submitApplication(storeId);
  server.closeApplication(storeId, "approved");
  setNetworkConnected(true);
  await advanceTime();

  expect(app.findStore(storeId).unseenUpdate).toMatchObject({ kind: "application" });
});
