import { expect, it } from "vitest";
import { expectError } from "./support/assertions";
import { applyStatusAction, createDecidedApplication, listItems } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

async function createActiveStoreId() {
  return (await createDecidedApplication(salesperson, approver, "approved")).storeId;
}

it("records each action, restores the previous status, and notifies of a suspension", async () => {
  const storeId = await createActiveStoreId();
  for (const [action, note, status, statusReason] of [
    ["suspend", "Licence review", "suspended", "Licence review"],
    ["close", "Shop sold", "closed", "Shop sold"],
    ["reopen", "Sale cancelled", "suspended", "Licence review"],
    ["reactivate", "Review passed", "active", null],
    ["close", "Shop sold", "closed", "Shop sold"],
    ["reopen", "Sale cancelled", "active", null],
  ]) {
    await applyStatusAction(server, storeId, action, note);
    const store = await salesperson.api.getStore(storeId);
    expect(store).toMatchObject({ status, statusReason, revision: 1 });
    expect(store.timeline[0]).toMatchObject({ kind: "storeStatus", toStatus: status, note });
  }
  for (const user of [salesperson, leader]) {
    expect(await listItems(user, "/notifications")).toMatchObject([
      { type: "suspended", storeId, body: "Licence review" },
    ]);
  }
});

it.each(["suspend", "close"])("allows only a transfer after %s", async (action) => {
  const { api } = salesperson;
  const storeId = await createActiveStoreId();
  const photo = await api.addPhoto(storeId);
  await applyStatusAction(server, storeId, action);
  for (const response of [
    await api.put("/stores", { ...(await api.getStore(storeId)), name: "Renamed" }),
    await api.uploadPhoto(storeId),
    await api.delete(photo.path),
    await api.post(`/stores/${storeId}/applications`),
    await api.delete(`/stores/${storeId}`),
  ]) {
    expectError(response, "STORE_READ_ONLY");
  }
  await leader.api.transferStores([storeId], teammate.id);
  expect((await teammate.api.getStore(storeId)).ownerId).toBe(teammate.id);
});

it("reopens a draft as a draft, and refuses to suspend it or close it while pending", async () => {
  const { id } = await salesperson.api.createStore();
  await applyStatusAction(server, id, "close");
  await applyStatusAction(server, id, "reopen");
  await salesperson.api.submitStore(id);
  for (const [action, code] of [
    ["suspend", "VALIDATION_FAILED"],
    ["close", "APPLICATION_PENDING"],
  ]) {
    await expect(applyStatusAction(server, id, action)).rejects.toMatchObject({ code });
  }
  expect((await salesperson.api.getStore(id)).status).toBe("draft");
});

it("keeps a suspension through an approval", async () => {
  const application = await salesperson.api.submitStore(await createActiveStoreId());
  await applyStatusAction(server, application.storeId, "suspend");
  await approver.api.decideApplication(application, "approved");
  expect((await salesperson.api.getStore(application.storeId)).status).toBe("suspended");
});
