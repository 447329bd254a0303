import { onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { useSession } from "../../src/state/session";
import { setNetworkConnected } from "../support/fake-device";
import { advanceTime, seedOneStore, startApp } from "./start-app";

it.each([
  [200, { captive: true, "user-portal-url": "https://portal.test" }],
  [401, { code: "Unauthorized", message: "Sign in to the gateway" }],
  [404, { code: "no_route", message: "No route matched" }],
])("is offline while a proxy responds with %i and %j, and then uploads", async (status, data) => {
  const { app, server, storeId } = await startApp(seedOneStore);
  const serverAdapter = axios.defaults.adapter;
  axios.defaults.adapter = async () => ({ status, data });
  await app.saveStore({ storeId, name: "Mine" });
  await advanceTime(10_000);
  expect(onlineManager.isOnline()).toBe(false);
  expect(useSession.getState().status).toBe("signedIn");
  expect(app.findStore(storeId).syncState.kind).toBe("waiting");

  axios.defaults.adapter = serverAdapter;
  await advanceTime(5_000);
  expect(server.stores.get(storeId).name).toBe("Mine");
});

it("keeps the backoff of an upload that a proxy drops while the API stays reachable", async () => {
  const route = "POST /stores/:id/photos";
  const { app, server, storeId } = await startApp(seedOneStore);
  server.failRequests(route, "networkError", { count: Infinity });
  await app.saveStore({ storeId, photoCount: 1 });
  await advanceTime(300_000);
  expect(server.getRequests(route).length).toBeLessThan(26);

  server.clearFailures();
  await advanceTime(3_000);
  setNetworkConnected(false);
  setNetworkConnected(true);
  await advanceTime(0);
  expect(server.stores.get(storeId).photoCount).toBe(1);
});

it("times out a stalled upload although the phone's clock was set back during it", async () => {
  const { app, server, storeId } = await startApp(seedOneStore);
  const sendRequest = jest.spyOn(axios.defaults, "adapter");
  server.failRequests("POST /stores/:id/photos", "timeout");
  await app.saveStore({ storeId, photoCount: 1 });
  await advanceTime(0);
  jest.setSystemTime(Date.now() - 3_600_000);
  sendRequest.mock.lastCall[0].onUploadProgress({ upload: true, loaded: 1 });
  await advanceTime(30_000);

  expect(server.stores.get(storeId).photoCount).toBe(1);
});
