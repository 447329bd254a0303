import {
  buildStoreSearchText,
  matchesSearchQuery,
  parseSearchQuery,
  storePageSchema,
} from "@awning/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { expectError, expectInvalidFields, expectSameMembers } from "./support/assertions";
import {
  createDecidedApplication,
  getIds,
  insertStores,
  listIds,
  readAllPages,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver, otherTeamSalesperson } = setUpTestServer();

it("lists the user's own stores, most recently changed first", async () => {
  const [firstId, secondId] = await insertStores(server, salesperson, 2, new Date("2024-01-01"));
  const photo = await salesperson.api.addPhoto(secondId);
  const { body } = await salesperson.api.get("/stores");
  expect(storePageSchema.parse(body)).toEqual(body);
  expect(body.items).toMatchObject([
    { id: secondId, photoCount: 1, coverPhotoPath: photo.path },
    { id: firstId, photoCount: 0, coverPhotoPath: null },
  ]);
});

it("returns nothing for a query of another user's stores (acceptance check 7)", async () => {
  const { storeId } = await salesperson.api.createPendingApplication();
  await otherTeamSalesperson.api.createStore();
  for (const user of [teammate, leader, approver]) {
    expect(await listIds(user, `/stores?ownerId=${salesperson.id}`)).toEqual([]);
  }
  expect(await listIds(leader, "/stores?scope=team")).toEqual([storeId]);
  for (const { id } of [teammate, otherTeamSalesperson]) {
    expect(await listIds(leader, `/stores?scope=team&ownerId=${id}`)).toEqual([]);
  }
});

it.each(["/stores", "/stores/counts"])("checks the scope of %s before validation", async (path) => {
  expectError(await salesperson.api.get(`${path}?scope=team`), "FORBIDDEN");
  expectError(await approver.api.get(`${path}?scope=team&status=open`), "FORBIDDEN");
  expectInvalidFields(await leader.api.get(`${path}?scope=team&status=open`), "status");
  expectInvalidFields(await salesperson.api.get(`${path}?scope=own&scope=team`), "scope");
});

it("filters and counts by both statuses, district and category", async () => {
  const { id: draftId } = await salesperson.api.createStore({
    name: "Quay Books",
    district: "Harbour",
  });
  const { storeId: pendingId } = await salesperson.api.createPendingApplication();
  const { storeId: activeId } = await createDecidedApplication(teammate, approver, "approved");
  for (const [filter, expectedIds] of [
    ["status=&application=&q=", [draftId, pendingId, activeId]],
    ["status=active,closed", [activeId]],
    ["application=none,approved", [draftId, activeId]],
    ["status=draft&application=pending,approved", [pendingId]],
    ["status=draft&q=quay", [draftId]],
    ["district=Harbour&category=Restaurant", [draftId]],
    ["category=Pharmacy", []],
  ]) {
    expectSameMembers(await listIds(leader, `/stores?scope=team&${filter}`), expectedIds);
    const { body } = await leader.api.get(`/stores/counts?scope=team&${filter}`);
    expect(body.totalCount).toBe(expectedIds.length);
  }
  expect((await salesperson.api.get("/stores/counts")).body).toEqual({
    totalCount: 2,
    countByStage: expect.objectContaining({ none: 1, pending: 1, approved: 0 }),
    countByStoreStatus: { draft: 2, active: 0, suspended: 0, closed: 0 },
    countByApplicationStatus: {
      none: 1,
      pending: 1,
      approved: 0,
      returned: 0,
      rejected: 0,
      withdrawn: 0,
    },
  });
});

it("pages through stores with one timestamp, and ends without an empty page", async () => {
  const storeIds = (await insertStores(server, salesperson, 60)).toSorted();
  const pages = await readAllPages(salesperson, "/stores?limit=20");
  expect(pages).toHaveLength(3);
  expect(getIds(pages.flat())).toEqual(storeIds.toReversed());
});

it("skips no store in id order when one changes between pages", async () => {
  const storeIds = (await insertStores(server, salesperson, 52)).toSorted();
  const { body: page } = await salesperson.api.get("/stores?order=id");
  await salesperson.api.updateStore(storeIds[51], { name: "Renamed" });
  const remainingIds = await listIds(salesperson, `/stores?order=id&cursor=${page.nextCursor}`);
  expect([getIds(page.items), remainingIds]).toEqual([storeIds.slice(0, 50), storeIds.slice(50)]);
  expectInvalidFields(await salesperson.api.get(`/stores?cursor=${page.nextCursor}`), "cursor");
});

it("refuses a limit outside 1 to 500", async () => {
  for (const limit of ["0", "501", "1.5", "all"]) {
    expectInvalidFields(await salesperson.api.get(`/stores?limit=${limit}`), "limit");
  }
});

it("finds the same stores as matchesSearchQuery, by their edited names", async () => {
  const names = ["Café Ø", "全家便利商店", "100% Juice", "a_b\\c", `Lu’s {"x",NULL}`, "ｶﾞｽﾄ 김밥"];
  const stores = [];
  for (const name of names) {
    const { id } = await salesperson.api.createStore();
    stores.push(await salesperson.api.updateStore(id, { name }));
  }
  const unit = fc.constantFrom(
    ...names.join(""),
    ..."%_\\  ",
    "CAFE",
    "便利",
    "138-0000-0142",
    "+86 ",
    "-",
    "lus",
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 3 }), async (query) => {
      const expectedStores = stores.filter((store) =>
        matchesSearchQuery(buildStoreSearchText(store), parseSearchQuery(query)),
      );
      const storeIds = await listIds(salesperson, `/stores?q=${encodeURIComponent(query)}`);
      expectSameMembers(storeIds, getIds(expectedStores));
    }),
    { seed: 1, numRuns: 300, examples: [["%"], ["_"], ["\\"], ["sunrise"], ["138-0000-0142"]] },
  );
});

it("saves and finds a store whose search text is too long for an index entry", async () => {
  const createText = (length, firstCodePoint) =>
    String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index * 29));
  const address = createText(200, 0xac01);
  const store = await salesperson.api.createStore({ address, name: createText(50, 0xc501) });
  const query = encodeURIComponent(address.slice(-3));
  expect(await listIds(leader, `/stores?scope=team&q=${query}`)).toEqual([store.id]);
});
