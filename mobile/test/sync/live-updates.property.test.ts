import { QueryObserver } from "@tanstack/react-query";
import axios from "axios";
import fc from "fast-check";
import { queryKeys } from "../../src/api/query-keys";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { assertCommands, createCommand, TRANSIENT_FAILURES } from "./commands";
import { advanceTime, seedStores, startApp } from "./start-app";

const CHANGED_STORE_COUNT = 6;
const delayMs = fc.constantFrom(0, 40, 300, 2_000);
// Mostly one store, so that its changes overlap.
const changeParameters = {
  storeIndex: fc.constantFrom(0, 0, 0, 1),
  delays: fc.array(fc.record({ requestDelayMs: delayMs, responseDelayMs: delayMs }), {
    maxLength: 4,
  }),
};

const commandArbitrary = fc.oneof(
  createCommand("update", 5, changeParameters),
  createCommand("transfer", 5, changeParameters),
  createCommand("refresh", 5, { delays: changeParameters.delays }),
  createCommand("transferAll", 1),
  // A later resynchronisation would hide a stale record from a single check at the end.
  createCommand("verify", 5),
  createCommand("fail", 3, {
    route: fc.constantFrom("*", "GET /stores", "GET /stores/:id", "GET /stores/counts"),
    failure: fc.constantFrom(...TRANSIENT_FAILURES),
    count: fc.constantFrom(1, 1, 4),
  }),
  createCommand("setNetwork", 1, { isConnected: fc.boolean() }),
  createCommand("disconnectSocket", 1),
  createCommand("foreground", 2),
  createCommand("restart", 1),
  createCommand("wait", 4, { durationMs: fc.constantFrom(0, 20, 100, 500, 4_000) }),
);

function getVersions(stores) {
  return stores.map(({ id, updatedAt }) => `${id} ${updatedAt}`).sort();
}

/** Returns a queue of delays, each of which applies to one later request. */
function interceptRequests() {
  const sendRequest = axios.defaults.adapter;
  const delays = [];
  const waitForDelay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
  axios.defaults.adapter = async (config) => {
    const { requestDelayMs = 0, responseDelayMs = 0 } = delays.shift() ?? {};
    await waitForDelay(requestDelayMs);
    const response = await sendRequest(config);
    await waitForDelay(responseDelayMs);
    return response;
  };
  return delays;
}

async function runCommands(commands, storeCount) {
  const { app, server, user, storeIds } = await startApp(seedStores(storeCount));
  const otherUser = server.addUser();
  const delays = interceptRequests();
  let detailObserver;

  function openFirstStore() {
    const { queryClient, storeCache } = app.runtime;
    detailObserver = new QueryObserver(queryClient, storeCache.getDetailQueryOptions(storeIds[0]));
    detailObserver.subscribe(() => {});
  }

  function transferStore(storeId) {
    const isOwned = server.stores.get(storeId).ownerId === user.id;
    server.transferStore(storeId, isOwned ? otherUser : user);
  }

  async function expectServerState() {
    await advanceTime(30_000);
    server.clearFailures();
    setNetworkConnected(true);
    await advanceTime(60_000);
    const ownStores = [...server.stores.values()].filter(({ ownerId }) => ownerId === user.id);
    expect(getVersions(app.listStores())).toEqual(getVersions(ownStores));
    expect(detailObserver.getCurrentResult().data).toEqual(
      ownStores.find(({ id }) => id === storeIds[0]) ?? null,
    );
  }

  const handlers = {
    update: (command) => server.updateStore(storeIds[command.storeIndex], {}),
    transfer: (command) => transferStore(storeIds[command.storeIndex]),
    transferAll: () => storeIds.slice(0, CHANGED_STORE_COUNT).forEach(transferStore),
    refresh() {
      void app.runtime.queryClient.refetchQueries({ queryKey: queryKeys.ownStores });
      void detailObserver.refetch();
    },
    verify: expectServerState,
    fail: ({ route, failure, count }) => server.failRequests(route, failure, { count }),
    setNetwork: ({ isConnected }) => setNetworkConnected(isConnected),
    disconnectSocket: () => server.disconnectSockets(),
    foreground: () => setAppState("active"),
    restart: () => app.restartApp().then(openFirstStore),
    wait: ({ durationMs }) => advanceTime(durationMs),
  };

  openFirstStore();
  for (const command of commands) {
    delays.push(...(command.delays ?? []));
    await handlers[command.kind](command);
    await advanceTime(10);
  }
  await expectServerState();
}

// A list of 110 stores is resynchronised incrementally.
it.each([CHANGED_STORE_COUNT, 110])(
  "brings a list of %i stores and an open detail to the server's state without a gesture",
  (storeCount) =>
    assertCommands(commandArbitrary, 40, (commands) => runCommands(commands, storeCount)),
  180_000,
);
