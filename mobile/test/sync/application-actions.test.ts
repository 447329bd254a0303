import { getErrorMessage } from "../../src/api/error-messages";
import { StoreChangedError } from "../../src/sync/application-actions";
import { setNetworkConnected } from "../support/fake-device";
import { advanceTime, seedOneStore, startApp } from "./start-app";

const SUBMIT_ROUTE = "POST /stores/:id/applications";

async function startWithoutEvents() {
  const context = await startApp(seedOneStore);
  context.server.isEmittingEvents = false;
  return { ...context, actions: context.app.runtime.applicationActions };
}

it("sends one id for a retry and a double tap, and a new id for the next version", async () => {
  const { actions, server, storeId } = await startWithoutEvents();
  server.failRequests(SUBMIT_ROUTE, "networkError");
  await expect(actions.submitApplication(storeId)).rejects.toThrow();
  const [{ id }] = await Promise.all([
    actions.submitApplication(storeId),
    actions.submitApplication(storeId),
  ]);
  expect(server.getRequests(SUBMIT_ROUTE).map(({ body }) => body.id)).toEqual([id, id, id]);

  await actions.withdrawApplication(storeId, id);
  expect(await actions.submitApplication(storeId)).toMatchObject({ status: "pending", version: 2 });
});

it("succeeds if the submission was committed and its response lost", async () => {
  const { actions, server, storeId } = await startWithoutEvents();
  server.failRequests(SUBMIT_ROUTE, "lostResponse");

  expect(await actions.submitApplication(storeId)).toMatchObject({ status: "pending" });
});

it("times out after 15 s and then shows the store's true state", async () => {
  const { actions, app, server, storeId } = await startWithoutEvents();
  server.failRequests(SUBMIT_ROUTE, "lateResponse");
  const onError = jest.fn(getErrorMessage);
  actions.submitApplication(storeId).catch(onError);
  await advanceTime(14_999);
  expect(onError).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(onError).toHaveReturnedWith("The server took too long to answer. Try again.");
  expect(app.findStore(storeId).latestApplication.status).toBe("pending");
});

it("shows the decision when a withdrawal is too late", async () => {
  const { actions, app, server, storeId } = await startWithoutEvents();
  const { id } = await actions.submitApplication(storeId);
  server.closeApplication(storeId, "approved");

  await expect(actions.withdrawApplication(storeId, id)).rejects.toMatchObject({
    code: "APPLICATION_ALREADY_DECIDED",
  });
  expect(app.findStore(storeId).status).toBe("active");
});

it("refuses to submit a store that has a queued draft", async () => {
  const { actions, app, storeId } = await startWithoutEvents();
  setNetworkConnected(false);
  await app.saveStore({ storeId, photoCount: 1 });

  await expect(actions.submitApplication(storeId)).rejects.toThrow("has a queued draft");
});

it("submits without a confirmation if only the store's version changed", async () => {
  const { actions, server, user, storeId } = await startWithoutEvents();
  server.addNote(storeId, user, "Call first.");

  expect(await actions.submitApplication(storeId)).toMatchObject({ status: "pending" });
});

it.each([
  ["field", (server, storeId) => server.editFields(storeId, { name: "Theirs" })],
  ["photo", (server, storeId) => server.addPhoto(storeId)],
])("submits a %s from another device only on the second attempt", async (_, changeStore) => {
  const { actions, server, storeId } = await startWithoutEvents();
  changeStore(server, storeId);

  await expect(actions.submitApplication(storeId)).rejects.toBeInstanceOf(StoreChangedError);
  expect(await actions.submitApplication(storeId)).toMatchObject({ version: 1 });
});
