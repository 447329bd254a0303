import { renderHook } from "@testing-library/react-native";
import { AdaptersContext } from "../../src/adapters/adapters";
import { createApiClient } from "../../src/api/client";
import { checkDuplicates, checkOwnStores } from "../../src/api/duplicates";
import { useQueuePosition } from "../../src/hooks/approvals/useQueuePosition";
import { useSession } from "../../src/state/session";
import { SyncProvider } from "../../src/sync/SyncProvider";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { createMemoryAdapters } from "../support/memory-adapters";
import { advanceTime, applyChange, persistSession } from "../support/render-app";

let server;
let user;
let colleagueStore;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
  colleagueStore = server.addStore(server.addUser(), { name: "Jade Tea", licenceNo: "9131-AB77" });
  server.submitApplication(colleagueStore.id);
});

function SessionGate({ children }) {
  return useSession((session) => session.status) === "loading" ? null : children;
}

it("keeps the queue position current, and returns none offline", async () => {
  const { id } = server.submitApplication(server.addStore(user).id);
  const adapters = createMemoryAdapters();
  await persistSession(server, user, adapters);
  const { result } = renderHook(() => useQueuePosition(id), {
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>
        <SyncProvider>
          <SessionGate>{children}</SessionGate>
        </SyncProvider>
      </AdaptersContext>
    ),
  });
  await advanceTime();
  await advanceTime();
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
