import { DEFAULT_PAGE_SIZE, pickStoreFields } from "@awning/contract";
import { expect, it } from "vitest";
import { DEFAULT_STORE_FIELDS } from "../support/api-client";
import { createDecidedApplication, insertStores, queryRows } from "../support/records";
import { connectSocket, drainEvents } from "../support/sockets";
import { expectFieldErrors, getPageText, getRowTitles, setUpConsole } from "./console-client";

const { server, admin, salesperson, otherTeamSalesperson, approver } = setUpConsole();

async function searchStores(query: Record<string, string>) {
  return getRowTitles(await admin.openPage(`/admin/stores?${new URLSearchParams(query)}`));
}

function changeStatus(storeId: string, action: string, reason = "Licence check.") {
  return admin.editForm(`/admin/stores/${storeId}`, { action, reason });
}

it("finds stores of every team by the app's search rule", async () => {
  await salesperson.api.createStore({ name: "Café Nord", contactPhone: "13712345678" });
  await createDecidedApplication(otherTeamSalesperson, approver, "approved", {
    name: "全家便利 Cafe",
  });

  expect(await searchStores({ q: "CAFE " })).toEqual(["全家便利 Cafe", "Café Nord"]);
  expect(await searchStores({ q: "cafe", status: "draft" })).toEqual(["Café Nord"]);
  expect(await searchStores({ q: "便利" })).toEqual(["全家便利 Cafe"]);
  expect(await searchStores({ q: "137-1234-5678" })).toEqual(["Café Nord"]);
  expect(await searchStores({ q: "%" })).toEqual([]);
});

it("finds stores by their owner's name, and by text that is too long for the index", async () => {
  const owner = await server.createUser({ name: "Søren Müller" });
  await owner.api.createStore({ name: "Seoul Grill", address: `${"닭".repeat(190)} Quay` });
  expect(await searchStores({ q: "muller soren" })).toEqual(["Seoul Grill"]);
  expect(await searchStores({ q: "quay", ownerId: owner.id })).toEqual(["Seoul Grill"]);
  expect(await searchStores({ q: "quay", ownerId: salesperson.id })).toEqual([]);
});

it("shows the approved values of an edited store, and marks the unapproved ones", async () => {
  const { api } = salesperson;
  const { id } = await api.createStore({ name: "Jade Garden" });
  const approvedPhoto = await api.addPhoto(id);
  await approver.api.decideApplication(await api.submitStore(id), "approved");
  await api.updateStore(id, { name: "Lucky Arcade" });
  const addedPhoto = await api.addPhoto(id, { replaces: approvedPhoto.id });
  await api.post(`/stores/${id}/notes`, { id: crypto.randomUUID(), text: "Ask for Mr Zhou." });

  const page = await admin.openPage(`/admin/stores/${id}`);
  expect(page.html).toContain("<h1>Jade Garden</h1>");
  for (const text of [
    "Jade Garden Not approved: Lucky Arcade",
    "Removal not approved Added, not approved",
    "Store name: Jade Garden → Lucky Arcade Version 1 approved",
    "Ask for Mr Zhou.",
  ]) {
    expect(getPageText(page)).toContain(text);
  }
  for (const { path } of [approvedPhoto, addedPhoto]) {
    expect(page.html).toContain(`href="/admin${path}"`);
    expect((await admin.sendRequest(`/admin${path}`)).headers.get("content-type")).toBe(
      "image/jpeg",
    );
  }
  expect(await searchStores({ q: "arcade" })).toEqual(["Jade Garden"]);
  expect((await admin.openPage("/admin/stores?q=jade")).html).toContain('class="chip edited"');
});

it("shows an imported store as imported, and links its duplicate", async () => {
  const licenceNo = "9131 0000 0077";
  const store = await salesperson.api.createStore({ licenceNo });
  const text = "update stores set status = 'active', approved_snapshot = $2 where id = $1";
  await queryRows(server.database, text, store.id, { ...pickStoreFields(store), photoPaths: [] });
  const { storeId } = await otherTeamSalesperson.api.createPendingApplication({ licenceNo });
  const { html } = await admin.openPage(`/admin/stores/${store.id}`);
  expect(html).toContain('class="chip imported"');
  expect(html).toContain(`href="/admin/stores/${storeId}"`);
});

it("links an edited duplicate under its approved name, and not as approved", async () => {
  const fields = { name: "Plum House", contactPhone: "13655550001" };
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved", fields);
  await salesperson.api.updateStore(storeId, { name: "Plum Casino" });
  const { id } = await otherTeamSalesperson.api.createStore({ ...fields, name: "Pear House" });
  const text = getPageText(await admin.openPage(`/admin/stores/${id}`));
  expect(text).toContain("Plum House Lin Wei · Same phone edited active");
});

it("lists each match on exactly one page", async () => {
  await insertStores(server, salesperson, DEFAULT_PAGE_SIZE + 2);
  const pages = [await searchStores({ q: "kiosk" }), await searchStores({ q: "kiosk", page: "2" })];
  expect(pages.map((titles) => titles.length)).toEqual([DEFAULT_PAGE_SIZE, 2]);
  expect(new Set(pages.flat()).size).toBe(DEFAULT_PAGE_SIZE + 2);
});

it("suspends, closes, reopens and reactivates a store, and records each reason", async () => {
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved");
  const statusByAction = {
    suspend: "suspended",
    close: "closed",
    reopen: "suspended",
    reactivate: "active",
  };
  for (const [action, status] of Object.entries(statusByAction)) {
    const page = await changeStatus(storeId, action, `Reason to\r\n${action} `);
    const store = await salesperson.api.getStore(storeId);
    expect([store.status, store.timeline[0].note]).toEqual([status, `Reason to\n${action}`]);
    expect(page.html).toContain(store.timeline[0].note);
  }
});

it("explains a refused status change and keeps the reason", async () => {
  const { storeId } = await salesperson.api.createPendingApplication();
  expectFieldErrors(await changeStatus(storeId, "close", " "), { reason: "Give a reason." });
  expect((await changeStatus(storeId, "suspend")).html).toContain("suspend a store that is draft");

  const page = await changeStatus(storeId, "close");
  expect(page.status).toBe(409);
  expect(page.html).toContain("until its pending application is decided or withdrawn");
  expect(page.html).toContain("Licence check.</textarea>");
  expect((await salesperson.api.getStore(storeId)).status).toBe("draft");
});

it.each(["categories", "districts"])("adds, retires and restores %s", async (listName) => {
  const connection = await connectSocket(server.url, salesperson.token);
  const name = "Bar / Café & 茶";
  for (const [pathSuffix, isListed] of [
    ["", true],
    ["/retire", false],
    ["/restore", true],
  ]) {
    await admin.submitForm(`/admin/${listName}${pathSuffix}`, { name });
    expect((await salesperson.api.get("/config")).body[listName].includes(name)).toBe(isListed);
    expect(await drainEvents(server, connection)).toEqual([["sync:required", {}]]);
  }
  const page = await admin.submitForm(`/admin/${listName}`, { name });
  expectFieldErrors(page, { name: expect.stringContaining("already in the list") });
});

it.each([
  ["categories", "category"],
  ["districts", "district"],
])("corrects letter case in %s for every store, without editing any", async (listName, field) => {
  const { api } = salesperson;
  const fields = { [field]: "bakery" };
  await admin.submitForm(`/admin/${listName}`, { name: "bakery" });
  const approved = await createDecidedApplication(salesperson, approver, "approved", fields);
  const edited = await createDecidedApplication(salesperson, approver, "approved", fields);
  const returned = await createDecidedApplication(salesperson, approver, "returned", fields);
  const pending = await api.createPendingApplication(fields);
  for (const { storeId } of [edited, returned])
    await api.updateStore(storeId, DEFAULT_STORE_FIELDS);
  const readStores = () =>
    Promise.all([approved, edited, returned, pending].map(({ storeId }) => api.getStore(storeId)));
  const previousStores = await readStores();

  await admin.submitForm(`/admin/${listName}`, { name: "Bakery" });

  const stores = await readStores();
  for (const [index, { syncVersion, ...previousStore }] of previousStores.entries()) {
    expect(stores[index]).toMatchObject(
      JSON.parse(
        JSON.stringify(previousStore).replaceAll(`"${field}":"bakery"`, `"${field}":"Bakery"`),
      ),
    );
    expect(stores[index].syncVersion).not.toBe(syncVersion);
  }
  // Drafts that a phone queued before the correction.
  expect((await api.put("/stores", previousStores[0])).body).toEqual(stores[0]);
  expect((await api.createStore(fields))[field]).toBe("Bakery");
});

it("orders districts alphabetically under any database locale", async () => {
  const names = ["Çankaya", "de Pijp", "Ward 2", "Ward 10", "Zeytinburnu"];
  for (const name of names.toReversed()) await admin.submitForm("/admin/districts", { name });
  const { districts } = (await salesperson.api.get("/config")).body;
  expect(districts.filter((name) => names.includes(name))).toEqual(names);
});
