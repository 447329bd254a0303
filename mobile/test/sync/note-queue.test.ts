import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { advanceTime, seedOneStore, startApp } from "./start-app";

const NOTE_ROUTE = "POST /stores/:id/notes";

let app;
let server;
let user;
let storeId;

beforeEach(async () => {
  ({ app, server, user, storeId } = await startApp(seedOneStore));
});

const addNote = (text, store = app.findStore(storeId)) =>
  app.runtime.draftQueue.addNote(store, text);
const getServerTexts = (id = storeId) => server.stores.get(id).notes.map(({ text }) => text);
const getQueuedNotes = () => app.runtime.noteDrafts.state.getState().get(storeId)?.notes;

it("uploads offline notes on a pending store once and in order, despite a lost response", async () => {
  server.submitApplication(storeId);
  setNetworkConnected(false);
  await addNote(" First ");
  await addNote("Second");
  await app.restartApp();
  server.failRequests(NOTE_ROUTE, "lostResponse");
  setNetworkConnected(true);
  await advanceTime(10_000);

  expect(getServerTexts()).toEqual(["Second", "First"]);
  expect((await app.runtime.replica.loadDetail(storeId)).notes).toHaveLength(2);
  expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
});

it("defers a note until its store is created, and drops it with a store that never is", async () => {
  setNetworkConnected(false);
  const [keptId, deletedId] = [await app.saveStore(), await app.saveStore()];
  for (const id of [keptId, deletedId]) await addNote("Call first.", app.findStore(id));
  await app.deleteStore(deletedId);
  server.failRequests("POST /stores", "INTERNAL_ERROR");
  setNetworkConnected(true);
  await advanceTime(10_000);

  expect(getServerTexts(keptId)).toEqual(["Call first."]);
  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(1);
  expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
});

it("uploads a leader's note on a member's store without listing that store", async () => {
  await app.signOut();
  await app.signIn(server.addUser({ roles: ["leader"] }));
  await addNote("Visit together.", server.stores.get(storeId));
  await advanceTime();

  expect(getServerTexts()).toEqual(["Visit together."]);
  expect(app.listStores()).toEqual([]);
});

it("uploads a note during a field conflict", async () => {
  server.editFields(storeId, { name: "Theirs" });
  await app.saveStore({ storeId, name: "Mine" });
  await advanceTime();
  await addNote("Call first.");
  await advanceTime();

  expect(app.findStore(storeId).syncState.kind).toBe("conflict");
  expect(getServerTexts()).toEqual(["Call first."]);
});

it("submits a store whose note is still queued", async () => {
  server.failRequests(NOTE_ROUTE, "INTERNAL_ERROR", { count: Infinity });
  await addNote("Call first.");
  const application = await app.runtime.applicationActions.submitApplication(storeId);

  expect(application.status).toBe("pending");
  expect(getQueuedNotes()).toHaveLength(1);
});

it("keeps a note on a transferred store, and uploads it when the store returns", async () => {
  server.transferStore(storeId, server.addUser());
  await addNote("Call first.");
  await advanceTime(60_000);
  expect(getQueuedNotes()).toMatchObject([{ text: "Call first.", failure: { code: "NOT_FOUND" } }]);
  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(1);

  server.transferStore(storeId, user);
  await advanceTime();
  expect(getServerTexts()).toEqual(["Call first."]);
});

it("uploads a forbidden note when the sales role returns", async () => {
  const setRoles = (roles) => {
    user.roles = roles;
    server.emitEvent("sync:required");
    return advanceTime();
  };
  server.failRequests(NOTE_ROUTE, "FORBIDDEN");
  await addNote("Call first.");
  await setRoles(["approver"]);
  expect(getQueuedNotes()).toMatchObject([{ failure: { code: "FORBIDDEN" } }]);

  await setRoles(["sales"]);
  expect(getServerTexts()).toEqual(["Call first."]);
});
