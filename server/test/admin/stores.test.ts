import { DEFAULT_PAGE_SIZE } from "@awning/contract";
import { expect, it } from "vitest";
import { createDecidedApplication, insertStores } from "../support/records";
import { connectSocket, drainEvents } from "../support/sockets";
import { expectFieldErrors, getRowTitles, setUpConsole } from "./console-client";

const { server, admin, salesperson, otherTeamSalesperson, approver } = setUpConsole();

async function searchStores(query: Record<string, string>) {
  return getRowTitles(await admin.openPage(`/admin/stores?${new URLSearchParams(query)}`));
}

function changeStatus(storeId: string, action: string, reason = "Licence check.") {
  return admin.submitForm(`/admin/stores/${storeId}`, { action, reason });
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
  const page = await admin.submitForm(`/admin/${listName}`, { name: name.toLowerCase() });
  expectFieldErrors(page, { name: expect.stringContaining("already in the list") });
});
