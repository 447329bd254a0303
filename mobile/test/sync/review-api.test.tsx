import { createApiClient } from "../../src/api/client";
import { checkDuplicates, checkOwnStores } from "../../src/api/duplicates";
import { useQueuePosition } from "../../src/hooks/approvals/useQueuePosition";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { advanceTime, applyChange } from "../support/render-app";
import { renderSessionHook } from "../support/render-session-hook";

let server;
let user;
let colleagueStore;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
  colleagueStore = server.addStore(server.addUser(), { name: "Jade Tea", licenceNo: "9131-AB77" });
  server.submitApplication(colleagueStore.id);
});

it("keeps the queue position current, and returns none offline", async () => {
  const { id } = server.submitApplication(server.addStore(user).id);
  const { result } = await renderSessionHook(server, user, useQueuePosition, id);
  expect(result.current).toEqual({ aheadCount: 1, medianDecisionHours: null, isInReview: false });

  server.closeApplication(colleagueStore.id, "approved");
  await advanceTime(30_000);
  expect(result.current.aheadCount).toBe(0);

  await applyChange(() => server.setClaim(id, server.addUser({ roles: ["approver"] })));
  expect(result.current.isInReview).toBe(true);

  await applyChange(() => setNetworkConnected(false));
  expect(result.current).toBeUndefined();
});

it("checks typed values, and any number of own stores", async () => {
  const token = server.createSession(user);
  const apiClient = createApiClient({ token, onReachabilityResult: jest.fn() });
  const storeIds = Array.from({ length: 101 }, () => server.addStore(user).id);

  const values = { licenceNo: "9131 ab77", contactPhone: "138" };
  expect(await checkDuplicates(apiClient, values)).toEqual(["licenceNo"]);
  expect(await checkOwnStores(apiClient, storeIds)).toEqual(
    new Map(storeIds.map((id) => [id, ["contactPhone"]])),
  );
});
