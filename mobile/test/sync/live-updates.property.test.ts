import axios from "axios";
import fc from "fast-check";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { assertCommands, createCommand, TRANSIENT_FAILURES } from "./commands";
import { advanceTime, seedStores, startApp } from "./start-app";

const STORE_COUNT = 6;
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
    route: fc.constantFrom("*", "POST /stores/sync", "GET /stores/:id", "POST /stores/details"),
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
  return stores.map(({ id, syncVersion }) => `${id} ${syncVersion}`).sort();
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

async function runCommands(commands) {
  const { app, server, user, storeIds } = await startApp(seedStores(STORE_COUNT));
  const otherUser = server.addUser();
  const delays = interceptRequests();
  const openFirstStore = () => app.runtime.replica.openDetail(storeIds[0]);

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
    const { openDetailById } = app.runtime.replica.state.getState();
    expect(openDetailById.get(storeIds[0])?.syncVersion).toBe(
      ownStores.find(({ id }) => id === storeIds[0])?.syncVersion,
    );
  }

  const handlers = {
    update: (command) => server.updateStore(storeIds[command.storeIndex], {}),
    transfer: (command) => transferStore(storeIds[command.storeIndex]),
    transferAll: () => storeIds.forEach(transferStore),
    refresh: () => void app.runtime.replica.synchronize(),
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

it(
  "brings the list and an open detail to the server's state without a gesture",
  () => assertCommands(commandArbitrary, 60, runCommands),
  180_000,
);
