import { storeDetailSchema } from "@awning/contract";
import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { NetworkError } from "../../mobile/src/api/api-error";
import { errorReportState } from "../../mobile/src/lib/error-reporting";
import { DEFAULT_STORE_FIELDS } from "../../server/test/support/api-client";
import { createBackup, restoreBackup } from "../../server/test/support/backup";
import { getIds, queryRows } from "../../server/test/support/records";
import { setUpTestServer } from "../../server/test/support/shared-server";
import { startDevice } from "./replica-device";

// The API client and error reports read only the platform's name and the app's version.
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-constants", () => ({ default: {} }));
// Small pages let a few stores need several.
vi.mock("@awning/contract", async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_SUMMARY_BATCH_SIZE: 10,
  MAX_DETAIL_BATCH_SIZE: 10,
}));

const INITIAL_STORE_COUNT = 24;
const { server } = setUpTestServer();

function createCommand(kind, parameters = {}) {
  return fc.record({ kind: fc.constant(kind), ...parameters });
}

const storeParameters = { storeIndex: fc.nat(3), isEventLost: fc.boolean() };
const changeArbitrary = fc.oneof(
  ...["create", "edit", "addNote", "delete", "transfer", "transferAwayAndBack"].map((kind) =>
    createCommand(kind, storeParameters),
  ),
  createCommand("decide", {
    ...storeParameters,
    decision: fc.constantFrom("approved", "returned"),
  }),
  createCommand("submit", storeParameters),
  createCommand("renameOwner"),
);
const commandArbitrary = fc.oneof(
  { weight: 5, arbitrary: changeArbitrary },
  createCommand("changeDuringRound", { responseIndex: fc.nat(3), change: changeArbitrary }),
  createCommand("changeDuringWrite", { ...storeParameters, change: changeArbitrary }),
  createCommand("commitOutOfOrder"),
  createCommand("failPage", { responseIndex: fc.nat(6) }),
  createCommand("crash", { writeCount: fc.oneof(fc.nat(5), fc.nat(60)) }),
  createCommand("createBackup"),
  createCommand("restoreBackup"),
  createCommand("verify"),
);

/** The first byte selects the bucket and the last the chunk. Several stores share each. */
function createStoreId(index) {
  return `0${index % 5}${crypto.randomUUID().slice(2, -2)}0${index % 7}`;
}

const runQuery = (text, ...parameters) => queryRows(server.database, text, ...parameters);

async function runCommands(commands) {
  const { salesperson, teammate, leader, approver } = await server.createStaff();
  const { api } = salesperson;
  const storeIds = Array.from({ length: INITIAL_STORE_COUNT }, (_, index) => createStoreId(index));
  await Promise.all(storeIds.map((id) => api.createStore({ id })));
  const device = await startDevice(salesperson);
  let nameNumber = 0;
  const createName = () => `Name ${++nameNumber}`;
  const readStore = async (id) => (await leader.api.get(`/stores/${id}`)).body;
  const transferStore = (id, owner) =>
    leader.api.post("/transfers", { storeIds: [id], toUserId: owner.id });

  // The server may refuse any of these, depending on the store's state.
  const changeHandlers = {
    create: (id) => api.post("/stores", { ...DEFAULT_STORE_FIELDS, id }),
    edit: async (id) => api.put("/stores", { ...(await readStore(id)), name: createName() }),
    addNote: (id) =>
      leader.api.post(`/stores/${id}/notes`, { id: crypto.randomUUID(), text: "Call." }),
    delete: (id) => api.delete(`/stores/${id}`),
    transfer: async (id) =>
      transferStore(id, (await readStore(id)).ownerId === teammate.id ? salesperson : teammate),
    transferAwayAndBack: (id) =>
      transferStore(id, teammate).then(() => transferStore(id, salesperson)),
    submit: (id) => api.post(`/stores/${id}/applications`),
    async decide(id, { decision }) {
      await changeHandlers.submit(id);
      const { latestApplication } = await readStore(id);
      if (latestApplication)
        await approver.api.postDecision(latestApplication, { decision, reason: "Checked." });
    },
    renameOwner: () =>
      runQuery("update users set name = $1 where id = $2", createName(), salesperson.id),
  };

  /** Resolves to the event's download, which queues behind a response that is being delayed. */
  async function applyChange(change, storeId = storeIds[change.storeIndex]) {
    await changeHandlers[change.kind](storeId, change);
    return { download: storeId && !change.isEventLost && device.replica.downloadStore(storeId) };
  }

  /** A delivered event updates or removes its store without a round. */
  async function verifyChange(change) {
    const { download } = await applyChange(change);
    if (!download) return;
    const store = await download;
    const summary = device.replica.getSummary(storeIds[change.storeIndex]);
    expect(summary?.syncVersion).toBe(store?.syncVersion);
  }

  async function runRoundWithHook(responseIndex, hook) {
    device.responseHooks[responseIndex] = hook;
    await device.runRound();
    device.responseHooks = [];
  }

  async function expectServerState() {
    await device.runRound();
    const rows = await runQuery(
      "select id from stores where owner_id = $1 order by 1",
      salesperson.id,
    );
    const { items } = (await api.post("/stores/details", { ids: getIds(rows) })).body;
    const expectedStores = getIds(rows).map((id) =>
      storeDetailSchema.parse(items.find((item) => item.id === id)),
    );
    const readReplica = ({ state, loadDetail }) =>
      Promise.all([...state.getState().summaryById.keys()].sort().map(loadDetail));
    expect(await readReplica(device.replica)).toEqual(expectedStores);

    await device.replica.flushWrites();
    device.isOffline = true;
    await device.restartApp();
    expect(await readReplica(device.replica)).toEqual(expectedStores);
    device.isOffline = false;
  }

  const handlers = {
    async changeDuringRound({ responseIndex, change }) {
      let result;
      await changeHandlers.renameOwner();
      await runRoundWithHook(responseIndex * 2, async () => (result = await applyChange(change)));
      await result?.download;
    },
    async changeDuringWrite({ storeIndex, change }) {
      const storeId = storeIds[storeIndex];
      const applyResponse = device.replica.beginWrite(storeId);
      const { status, body } = await changeHandlers.edit(storeId);
      const { download } = await applyChange(change, storeId);
      const expectedStore = download ? await download : body;
      if (status !== 200) return;
      await applyResponse(body);
      expect(device.replica.getSummary(storeId)?.syncVersion).toBe(expectedStore?.syncVersion);
    },
    commitOutOfOrder: () =>
      server.database.transaction().execute(async (transaction) => {
        const text = "update stores set name = $1 where id = $2";
        await queryRows(transaction, text, createName(), storeIds.at(-1));
        await changeHandlers.edit(storeIds.at(-2));
        await device.runRound();
      }),
    async failPage({ responseIndex }) {
      await changeHandlers.renameOwner();
      await runRoundWithHook(responseIndex, () =>
        Promise.reject(new NetworkError("Response lost")),
      );
    },
    async crash({ writeCount }) {
      device.remainingWriteCount = writeCount;
      await device.runRound();
      await device.replica.flushWrites();
      await device.restartApp();
    },
    createBackup: () => createBackup(server),
    restoreBackup: () => restoreBackup(server),
    verify: expectServerState,
  };

  try {
    await createBackup(server);
    for (const command of commands) await (handlers[command.kind] ?? verifyChange)(command);
    await expectServerState();
    expect(errorReportState.getState().queuedReports).toEqual([]);
  } finally {
    device.stopApp();
  }
}

it("equals the server after the next round, also after an offline restart", async () => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", server.url);
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: "max" });
  await fc.assert(fc.asyncProperty(commandsArbitrary, runCommands), {
    seed: 20270108,
    numRuns: 20,
    endOnFailure: true,
  });
}, 300_000);
