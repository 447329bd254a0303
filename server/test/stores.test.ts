import { randomUUID } from "node:crypto";
import { storeDetailSchema } from "@awning/contract";
import { describe, expect, it } from "vitest";
import { DEFAULT_STORE_FIELDS } from "./support/api-client";
import { expectError, expectInvalidFields } from "./support/assertions";
import { TEST_CATEGORIES, TEST_DISTRICTS } from "./support/fixtures";
import { createDecidedApplication, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

function postStore(user, fields = {}) {
  return user.api.post("/stores", { id: randomUUID(), ...DEFAULT_STORE_FIELDS, ...fields });
}

describe("POST /stores", () => {
  it("creates a draft with normalised fields and ignores server-owned fields", async () => {
    const id = randomUUID();
    const { status, body } = await postStore(salesperson, {
      id: id.toUpperCase(),
      name: " Cafe\u0301\n<b>全家</b> ",
      contactPhone: "１３８ 0000-0142",
      licenceNo: " ",
      status: "active",
      ownerId: teammate.id,
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      id,
      name: "Caf\u00e9 <b>全家</b>",
      contactPhone: "13800000142",
      licenceNo: null,
      status: "draft",
      ownerId: salesperson.id,
      ownerName: salesperson.name,
      teamId: salesperson.teamId,
      revision: 1,
      latestApplication: null,
      timeline: [],
    });
    expect(storeDetailSchema.parse(await salesperson.api.getStore(id))).toEqual(body);
  });

  it("returns 200 and changes nothing for the owner's repeat, and 409 for another user's", async () => {
    const store = await salesperson.api.createStore();
    const request = { id: store.id, name: "Other name" };
    expect(await postStore(salesperson, request)).toMatchObject({ status: 200, body: store });
    expectError(await postStore(teammate, request), "ID_CONFLICT");
    expectError(await postStore(leader, request), "ID_CONFLICT");
  });

  it("names every invalid field", async () => {
    const fields = { id: "1", name: "A", contactPhone: "138", address: undefined };
    expectInvalidFields(await postStore(salesperson, fields), ...Object.keys(fields));
    const unlistedValues = { category: "Harbour", district: "Nowhere" };
    expectInvalidFields(await postStore(salesperson, unlistedValues), "category", "district");
  });

  it("accepts a retired category, which /config does not list", async () => {
    await queryRows(
      server.database,
      "insert into lookup_values values ('category', 'Video', true)",
    );
    expect((await postStore(salesperson, { category: "Video" })).status).toBe(201);
    expect((await salesperson.api.get("/config")).body).toEqual({
      timeZone: "Asia/Shanghai",
      categories: TEST_CATEGORIES,
      districts: TEST_DISTRICTS,
    });
  });

  it("requires the sales or leader role, before validation", async () => {
    expectError(await postStore(approver), "FORBIDDEN");
    expectError(await postStore(approver, { name: "" }), "FORBIDDEN");
    expect((await postStore(await server.createUser({ roles: ["leader"] }))).status).toBe(201);
  });
});

describe("GET /stores/:id", () => {
  it("shows a store to its leader, and to an approver only while it is pending", async () => {
    const { id } = await salesperson.api.createStore();
    const users = [leader, approver, teammate, await server.createUser({ roles: ["leader"] })];
    const getStatuses = () =>
      Promise.all(users.map(async ({ api }) => (await api.get(`/stores/${id}`)).status));
    expect(await getStatuses()).toEqual([200, 404, 404, 404]);
    const application = await salesperson.api.submitStore(id);
    expect(await getStatuses()).toEqual([200, 200, 404, 404]);
    await approver.api.decideApplication(application, "approved");
    expect(await getStatuses()).toEqual([200, 404, 404, 404]);
  });

  it("responds to a hidden store exactly as to a deleted one", async () => {
    const path = `/stores/${(await salesperson.api.createStore()).id}`;
    const hiddenResponse = await teammate.api.get(path);
    expect((await salesperson.api.delete(path)).status).toBe(204);
    expect((await salesperson.api.get(path)).body).toEqual(hiddenResponse.body);
  });
});

describe("PUT /stores", () => {
  it("advances the revision only for a change, and refuses only a stale change", async () => {
    const store = await salesperson.api.createStore();
    const body = await salesperson.api.updateStore(store.id, { name: "Sunset Tea" });
    expect(body).toMatchObject({ name: "Sunset Tea", revision: 2, createdAt: store.createdAt });
    expect(body.updatedAt > store.updatedAt).toBe(true);
    for (const revision of [1, 2]) {
      const response = await salesperson.api.put("/stores", { ...body, revision });
      expect(response).toMatchObject({ status: 200, body });
    }
    expectError(await salesperson.api.put("/stores", store), "REVISION_CONFLICT");
  });

  it("checks validation, then visibility, then ownership, then state", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    const request = { ...DEFAULT_STORE_FIELDS, id: storeId, revision: 1, name: "Sunset Tea" };
    expectInvalidFields(await teammate.api.put("/stores", { ...request, name: "" }), "name");
    expectError(await teammate.api.put("/stores", request), "NOT_FOUND");
    expectError(await leader.api.put("/stores", request), "FORBIDDEN");
    expectError(await approver.api.put("/stores", request), "FORBIDDEN");
    expectError(await salesperson.api.put("/stores", request), "APPLICATION_PENDING");
  });

  it("changes neither the statuses nor the snapshot of an approved store", async () => {
    const application = await createDecidedApplication(salesperson, approver, "approved");
    const store = await salesperson.api.updateStore(application.storeId, { name: "Sunset Tea" });
    expect(store).toMatchObject({ status: "active", applications: [application] });
  });
});

it("refuses to delete a store for anyone but the owner, and after any submission", async () => {
  const { id } = await salesperson.api.createStore();
  expectError(await teammate.api.delete(`/stores/${id}`), "NOT_FOUND");
  expectError(await leader.api.delete(`/stores/${id}`), "FORBIDDEN");
  await salesperson.api.withdrawApplication(await salesperson.api.submitStore(id));
  expectError(await salesperson.api.delete(`/stores/${id}`), "STORE_HAS_APPLICATIONS");
});
