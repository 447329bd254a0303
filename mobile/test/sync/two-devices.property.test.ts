import { pickStoreFields } from "@awning/contract";
import fc from "fast-check";
import { NetworkError } from "../../src/api/api-error";
import { createApiClient } from "../../src/api/client";
import { createApplicationActions } from "../../src/sync/application-actions";
import { startDraftQueue } from "../../src/sync/drafts/draft-queue";
import { loadDraftStorage } from "../../src/sync/drafts/draft-storage";
import { openFormSession } from "../../src/sync/drafts/form-session";
import { EMPTY_STORE_MARKS } from "../../src/sync/drafts/store-marks";
import { createListItems } from "../../src/sync/drafts/store-view";
import { findConflict } from "../../src/sync/drafts/sync-state";
import { createQueryClient } from "../../src/sync/query-client";
import { loadStoreReplica } from "../../src/sync/replica/store-replica";
import { createFakeServer } from "../support/fake-server";
import { createMemoryAdapters } from "../support/memory-adapters";
import { assertCommands, createCommand, TRANSIENT_FAILURES } from "./commands";
import { advanceTime } from "./start-app";

const FIELD_NAMES = ["name", "address", "licenceNo"];

const deviceIndex = fc.nat(1);
const typeParameters = { deviceIndex, fieldName: fc.constantFrom(...FIELD_NAMES) };
const commandArbitrary = fc.oneof(
  createCommand("typeAndSave", 8, typeParameters),
  createCommand("typeValue", 4, typeParameters),
  createCommand("saveForm", 3, { deviceIndex }),
  createCommand("discardForm", 1, { deviceIndex }),
  createCommand("resolveConflicts", 4, { deviceIndex, sideMask: fc.nat(7) }),
  createCommand("discardDraft", 2, { deviceIndex }),
  createCommand("submitStore", 2, { deviceIndex }),
  createCommand("synchronize", 3, { deviceIndex }),
  createCommand("setNetwork", 2, { deviceIndex, isConnected: fc.constantFrom(true, true, false) }),
  createCommand("restart", 2, { deviceIndex }),
  createCommand("fail", 3, {
    route: fc.constantFrom("PUT /stores", "GET /stores/:id"),
    failure: fc.constantFrom(...TRANSIENT_FAILURES),
  }),
  createCommand("wait", 8, { durationMs: fc.constantFrom(0, 60, 400, 4_000, 31_000) }),
);

function createMemoryStorage() {
  const entries = new Map();
  return {
    listKeys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)),
    readValues: async (keys) => keys.map((key) => entries.get(key) ?? null),
    writeEntries: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    deleteKeys: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

/** One phone's replica, queue and form, with a storage and a network of its own. */
function createDevice(server, user, storeId) {
  const keyValueStorage = createMemoryStorage();
  const { photoStorage } = createMemoryAdapters();
  let controller = new AbortController();

  const device = {
    isConnected: true,
    runtime: null,
    form: null,
    stop: () => controller.abort(),
    async restart() {
      device.stop();
      controller = new AbortController();
      const { signal } = controller;
      const { sendRequest } = createApiClient({ token: server.createSession(user), signal });
      const apiClient = {
        sendRequest: (request) =>
          device.isConnected ? sendRequest(request) : Promise.reject(new NetworkError()),
      };
      const options = { userId: user.id, apiClient, keyValueStorage, photoStorage, signal };
      const replica = await loadStoreReplica(options);
      const storage = await loadDraftStorage(options);
      const queryClient = createQueryClient();
      const otherStoreCache = { updateStore() {} };
      device.form = null;
      device.runtime = {
        ...storage,
        replica,
        draftQueue: startDraftQueue({
          ...options,
          ...storage,
          replica,
          queryClient,
          otherStoreCache,
        }),
        applicationActions: createApplicationActions(apiClient, replica, storage),
      };
    },
    getStore() {
      const { replica, queuedDrafts } = device.runtime;
      return createListItems([replica.getSummary(storeId)], {
        owner: user,
        draftByStoreId: queuedDrafts.state.getState(),
        marks: EMPTY_STORE_MARKS,
        isListLoaded: true,
      })[0];
    },
    /** Opens the form, or brings the open one up to date as its screen does. */
    showForm() {
      const session =
        device.form?.session ?? openFormSession(device.runtime, storeId, device.getStore());
      device.form ??= { session, values: { ...session.initialValues } };
      session.applyStoreUpdate(device.getStore(), (name, value) => {
        device.form.values[name] = value;
      });
      return device.form;
    },
  };
  return device;
}

const eventCounts = { choices: 0, discards: 0, submissions: 0, blockedSubmissions: 0 };

/** Every typed value is unique, so the model can follow what the user decided about each one. */
async function runCommands(commands) {
  jest.clearAllTimers();
  const server = createFakeServer();
  const user = server.addUser();
  const { id: storeId } = server.addStore(user, { licenceNo: "L-0" });
  const devices = [0, 1].map(() => createDevice(server, user, storeId));
  const savedValues = new Set();
  const discardedValues = new Set();
  /** For each value, those that the user saw and preferred it to. */
  const overwrittenValues = new Map();
  const violations = [];

  function overwrites(value, otherValue, visitedValues = new Set()) {
    if (value === otherValue) return true;
    if (visitedValues.has(value)) return false;
    visitedValues.add(value);
    const candidates = overwrittenValues.get(value) ?? [];
    return candidates.some((candidate) => overwrites(candidate, otherValue, visitedValues));
  }

  const { updateStore } = server;
  server.updateStore = (id, changes) => {
    for (const name of FIELD_NAMES) {
      const [oldValue, value] = [server.stores.get(id)[name], changes[name]];
      if (value === oldValue) continue;
      if (!savedValues.has(value) || discardedValues.has(value))
        violations.push(`uploaded ${value}`);
      if (!overwrites(value, oldValue)) violations.push(`${value} dropped ${oldValue}`);
    }
    return updateStore(id, changes);
  };

  const handlers = {
    typeValue(device, { fieldName }) {
      const { session, values } = device.showForm();
      const value = `${fieldName} ${overwrittenValues.size}`;
      const conflict = findConflict(device.getStore().syncState, fieldName);
      overwrittenValues.set(value, [values[fieldName], conflict?.serverValue]);
      values[fieldName] = value;
      session.autosaveValues(values);
      return advanceTime(0);
    },
    async saveForm(device) {
      const { session, values } = device.showForm();
      for (const name of FIELD_NAMES) savedValues.add(values[name]);
      await session.saveStore({ ...values });
      device.form = null;
      expect(device.getStore()).toMatchObject(values);
    },
    async typeAndSave(device, command) {
      await handlers.typeValue(device, command);
      await handlers.saveForm(device);
    },
    async discardForm(device) {
      await device.showForm().session.discardChanges();
      device.form = null;
    },
    async resolveConflicts(device, { sideMask }) {
      const conflicts = device.getStore().syncState?.conflicts;
      if (!conflicts) return;
      const choices = conflicts.map((conflict, index) => {
        const side = (sideMask >> index) % 2 === 0 ? "local" : "server";
        overwrittenValues.get(conflict.localValue).push(conflict.serverValue);
        if (side === "server") discardedValues.add(conflict.localValue);
        return { ...conflict, side };
      });
      device.form = null;
      eventCounts.choices += 1;
      await device.runtime.draftQueue.resolveConflicts(storeId, choices);
    },
    async discardDraft(device) {
      const store = device.getStore();
      if (store.syncState?.kind !== "conflict") return;
      const summary = device.runtime.replica.getSummary(storeId);
      for (const name of FIELD_NAMES)
        if (store[name] !== summary[name]) discardedValues.add(store[name]);
      device.form = null;
      eventCounts.discards += 1;
      await device.runtime.draftQueue.discardDraft(storeId);
    },
    async submitStore(device) {
      const store = device.getStore();
      if (store.hasQueuedDraft) return;
      const shownStore = { ...pickStoreFields(store), photoPaths: [] };
      const applicationCount = server.stores.get(storeId).applications.length;
      device.runtime.applicationActions
        .submitApplication(storeId, { shownStore })
        .catch((error) => {
          if (error.diff) eventCounts.blockedSubmissions += 1;
        });
      await advanceTime(60_000);
      const { applications } = server.stores.get(storeId);
      if (applications.length === applicationCount) return;
      eventCounts.submissions += 1;
      expect(applications[0].snapshot).toEqual(shownStore);
      server.closeApplication(storeId, "returned");
      for (const { runtime } of devices) void runtime.replica.synchronize();
    },
    synchronize: (device) => void device.runtime.replica.synchronize(),
    setNetwork: (device, { isConnected }) => Object.assign(device, { isConnected }),
    restart: (device) => device.restart(),
    fail: (_, { route, failure }) => server.failRequests(route, failure),
    wait: (_, { durationMs }) => advanceTime(durationMs),
  };

  for (const device of devices) {
    await device.restart();
    await device.runtime.replica.synchronize();
    await device.runtime.replica.flushWrites();
  }
  server.latencyMs = 50;
  for (const command of commands)
    await handlers[command.kind](devices[command.deviceIndex], command);

  server.clearFailures();
  for (const device of [...devices, ...devices]) {
    device.isConnected = true;
    handlers.synchronize(device);
    await advanceTime(60_000);
    await handlers.resolveConflicts(device, { sideMask: 0 });
    await advanceTime(60_000);
  }
  for (const device of devices) {
    expect(device.getStore().hasQueuedDraft).toBeUndefined();
    device.stop();
  }
  // A value that the user overwrote stays overwritten if they then discard the later one.
  const finalValues = [
    ...FIELD_NAMES.map((name) => server.stores.get(storeId)[name]),
    ...discardedValues,
  ];
  const droppedValues = [...savedValues].filter(
    (value) => !finalValues.some((finalValue) => overwrites(finalValue, value)),
  );
  expect({ violations, droppedValues }).toEqual({ violations: [], droppedValues: [] });
}

it("drops no saved value and uploads no discarded one without the user's choice", async () => {
  await assertCommands(commandArbitrary, 150, runCommands);
  for (const eventCount of Object.values(eventCounts)) expect(eventCount).toBeGreaterThan(5);
});
