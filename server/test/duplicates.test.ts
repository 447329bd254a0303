import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { listStoreDuplicates } from "../src/admin/stores/queries";
import { MAX_CHECKS_PER_MINUTE } from "../src/duplicates/routes";
import { DEFAULT_STORE_FIELDS } from "./support/api-client";
import { expectError, expectInvalidFields } from "./support/assertions";
import { createImage } from "./support/images";
import { queryAsUser } from "./support/query-as-user";
import {
  applyStatusAction,
  createDecidedApplication,
  insertStores,
  queryRows,
} from "./support/records";
import { startUpgradedServer } from "./support/released-database";
import { setUpTestServer } from "./support/shared-server";

const CHECK_PATH = "/stores/duplicate-check";
const FIELDS = { ...DEFAULT_STORE_FIELDS, licenceNo: "9131-AB 77" };
const OTHER_FIELDS = {
  name: "Fresh Mart",
  address: "3 Ferry Road",
  contactPhone: "13900000777",
  licenceNo: "OTHER-0001",
};
const ALL_TEXT_FIELDS = ["licenceNo", "name", "address", "contactPhone"];

const {
  server,
  salesperson,
  teammate,
  leader,
  approver,
  otherTeamSalesperson: colleague,
} = setUpTestServer();

beforeEach(() => queryRows(server.database, "truncate stores cascade"));

async function getMatchedFields(request, user = salesperson) {
  const { status, body } = await user.api.post(CHECK_PATH, request);
  expect({ status, body }).toEqual({ status: 200, body: { matchedFields: expect.any(Array) } });
  return body.matchedFields;
}

async function getDuplicates({ id }, user = approver) {
  return (await user.api.get(`/applications/${id}`)).body.duplicates;
}

async function submitWithPhoto({ api }, fields) {
  const { id } = await api.createStore(fields);
  const photo = await api.addPhoto(id);
  return { ...(await api.submitStore(id)), photo };
}

describe("POST /stores/duplicate-check", () => {
  it("matches values as people type them, and accepts incomplete ones", async () => {
    await colleague.api.createPendingApplication(FIELDS);
    await colleague.api.createPendingApplication({
      name: "Кафе «Éclair»",
      address: "南京路（东）１８号",
      licenceNo: "AB-12.3",
    });
    for (const [request, expectedFields] of [
      [FIELDS, ALL_TEXT_FIELDS],
      [{ licenceNo: " ９１３１ａｂ／７７\u200b" }, ["licenceNo"]],
      [{ licenceNo: "9131_ab—77。" }, ["licenceNo"]],
      [{ contactPhone: "138 0000-0142" }, ["contactPhone"]],
      [{ name: "SUNRISE  tea", address: "18, Canal Street." }, ["name", "address"]],
      [{ name: "КАФЕ eclair", address: "南京路(东) 18号" }, ["name", "address"]],
      [{ name: FIELDS.name }, []],
      [{ name: FIELDS.name, address: "南京路（东）１８号" }, []],
      [{ name: "Sunrise Tea 1", address: "8 Canal Street" }, []],
      [{ licenceNo: "AB-12.3" }, []],
      [{ licenceNo: "9131AB7", contactPhone: "138 0000", name: "S", address: "" }, []],
      [{ licenceNo: "%%%%%%", contactPhone: "+", name: null, address: "a\0".repeat(300) }, []],
      [{}, []],
    ]) {
      expect(await getMatchedFields(request), JSON.stringify(request)).toEqual(expectedFields);
    }
  });

  it("counts only a colleague's pending, active or suspended store", async () => {
    await createDecidedApplication(salesperson, approver, "approved", FIELDS);
    await colleague.api.createStore(FIELDS);
    await createDecidedApplication(colleague, approver, "returned", FIELDS);
    await createDecidedApplication(colleague, approver, "rejected", FIELDS);
    await colleague.api.withdrawApplication(await colleague.api.createPendingApplication(FIELDS));
    expect(await getMatchedFields(FIELDS)).toEqual([]);

    const { storeId } = await createDecidedApplication(colleague, approver, "approved", FIELDS);
    expect(await getMatchedFields(FIELDS)).toEqual(ALL_TEXT_FIELDS);
    await applyStatusAction(server, storeId, "suspend");
    expect(await getMatchedFields(FIELDS)).toEqual(ALL_TEXT_FIELDS);
    await applyStatusAction(server, storeId, "close");
    expect(await getMatchedFields(FIELDS)).toEqual([]);
  });

  it("matches the working copy and the approved snapshot, but no earlier version", async () => {
    const application = await submitWithPhoto(colleague, FIELDS);
    await approver.api.decideApplication(application, "approved");
    await colleague.api.updateStore(application.storeId, OTHER_FIELDS);
    await colleague.api.delete(application.photo.path);
    const { storeId } = await submitWithPhoto(salesperson, FIELDS);
    expect(await getMatchedFields(FIELDS)).toEqual(ALL_TEXT_FIELDS);
    expect(await getMatchedFields(OTHER_FIELDS)).toEqual(ALL_TEXT_FIELDS);
    expect(await getMatchedFields({ storeId })).toEqual(["photoPaths"]);

    const secondVersion = await colleague.api.submitStore(application.storeId);
    await approver.api.decideApplication(secondVersion, "approved");

    expect(await getMatchedFields({ ...FIELDS, storeId })).toEqual([]);
  });

  it("treats another user's store as an unknown one, also in a batch", async () => {
    await submitWithPhoto(colleague, FIELDS);
    const { storeId } = await submitWithPhoto(salesperson, {
      ...OTHER_FIELDS,
      licenceNo: "9131ab77",
    });
    const ids = [storeId, randomUUID()];

    expect((await salesperson.api.post(`${CHECK_PATH}/batch`, { ids })).body).toEqual({
      items: [{ storeId, matchedFields: ["licenceNo", "photoPaths"] }],
    });
    for (const user of [teammate, leader]) {
      for (const id of ids) expect(await getMatchedFields({ storeId: id }, user)).toEqual([]);
      expect((await user.api.post(`${CHECK_PATH}/batch`, { ids })).body).toEqual({ items: [] });
    }
    const request = { ids: Array(101).fill(storeId) };
    expectInvalidFields(await salesperson.api.post(`${CHECK_PATH}/batch`, request), "ids");
  });

  it("denies access to an approver, and limits each user's rate", async () => {
    expectError(await approver.api.post(CHECK_PATH, FIELDS), "FORBIDDEN");
    for (let count = 0; count < MAX_CHECKS_PER_MINUTE; count++) await getMatchedFields({});

    for (const path of [CHECK_PATH, `${CHECK_PATH}/batch`]) {
      const response = await salesperson.api.post(path, { ids: [randomUUID()] });
      expectError(response, "RATE_LIMITED");
      expect(response.headers.has("retry-after")).toBe(true);
    }
    expect(await getMatchedFields({}, teammate)).toEqual([]);
  });
});

describe("an application's duplicates", () => {
  it("are the 10 strongest among submitted and imported stores, without identities", async () => {
    const importedIds = await insertStores(server, teammate, 30);
    const importStatement = "update stores set imported_at = now() where id = any($1)";
    await queryRows(server.database, importStatement, importedIds);
    await colleague.api.createStore(FIELDS);
    await submitWithPhoto(colleague, OTHER_FIELDS);
    await createDecidedApplication(salesperson, approver, "rejected");
    const approved = await createDecidedApplication(colleague, approver, "approved", {
      ...FIELDS,
      name: "Jade Tea",
    });
    await colleague.api.addPhoto(approved.storeId, {
      content: await createImage({ color: "red" }),
    });
    const application = await submitWithPhoto(salesperson, FIELDS);

    const expectedDuplicates = [
      [["licenceNo", "contactPhone"], "active", "approved", false],
      [["photoPaths"], "draft", "pending", false],
      [["name", "address", "contactPhone"], "draft", "rejected", true],
      ...Array(7).fill([["contactPhone"], "draft", "none", false]),
    ].map(([matchedFields, storeStatus, applicationStatus, isSameOwner]) => ({
      matchedFields,
      storeStatus,
      applicationStatus,
      isSameOwner,
    }));
    expect(await getDuplicates(application)).toEqual(expectedDuplicates);
    const consoleRows = await listStoreDuplicates(server.database, application.storeId);
    expect(consoleRows).toMatchObject(
      expectedDuplicates.map(({ matchedFields }) => ({ matchedFields })),
    );
    expect(consoleRows[0]).toMatchObject({
      id: approved.storeId,
      name: "Jade Tea",
      ownerName: colleague.name,
    });
  });

  it("are empty over HTTP and in SQL unless the user may decide it", async () => {
    const options = { roles: ["sales", "approver"], teamId: leader.teamId };
    const [submitter, owner] = [await server.createUser(options), await server.createUser(options)];
    await colleague.api.createPendingApplication(FIELDS);
    const application = await submitter.api.createPendingApplication(FIELDS);
    await leader.api.transferStores([application.storeId], owner.id);
    const selectDuplicates = async (user) =>
      (
        await queryAsUser(
          server,
          user,
          "select list_application_duplicates($1) list",
          application.id,
        )
      )[0].list;

    expect(await selectDuplicates(approver)).toHaveLength(1);
    expect(await selectDuplicates(salesperson)).toEqual([]);
    for (const user of [submitter, owner, leader]) {
      expect(await getDuplicates(application, user)).toEqual([]);
      expect(await selectDuplicates(user)).toEqual([]);
    }
    await approver.api.decideApplication(application, "returned");
    expect(await getDuplicates(application)).toEqual([]);
  });
});

describe("in SQL", () => {
  it("the request role learns field names, and cannot identify the matching store", async () => {
    await createDecidedApplication(colleague, approver, "approved", FIELDS);
    const { storeId } = await salesperson.api.createPendingApplication(FIELDS);
    const checkQuery = "select check_duplicates(null, null, '13800000142', null, null) fields";
    expect(await queryAsUser(server, salesperson, checkQuery)).toEqual([
      { fields: ["contactPhone"] },
    ]);
    expect(await queryAsUser(server, approver, checkQuery)).toEqual([{ fields: [] }]);
    expect(await queryRows(server.services.requestDatabase, checkQuery)).toEqual([{ fields: [] }]);

    for (const user of [salesperson, approver]) {
      const keyQuery = "select id from stores where match_keys @> '{contactPhone:13800000142}'";
      expect(await queryAsUser(server, user, keyQuery)).toEqual([{ id: storeId }]);
      for (const call of [
        `list_store_duplicates('${storeId}')`,
        "find_matching_stores('{}', null)",
      ]) {
        await expect(queryAsUser(server, user, `select from ${call}`)).rejects.toThrow(
          "permission denied",
        );
      }
    }
  });

  it("normalisation does not depend on the collation", async () => {
    const rows = await queryRows(
      server.database,
      `select normalize_match_text($1::text collate "C") as c,
        normalize_match_text($1::text collate "default") as default`,
      "İI-Çａ Ж·Ω 全家、１",
    );
    expect(rows).toEqual([{ c: "iicaжω全家1", default: "iicaжω全家1" }]);
  });

  it("indexes values that grow when they are decomposed", async () => {
    const fields = { name: "ﷺ".repeat(50), address: "ﷺ".repeat(200), licenceNo: "ﷺ".repeat(50) };
    await colleague.api.createPendingApplication(fields);
    expect(await getMatchedFields(fields)).toEqual(["licenceNo", "name", "address"]);
  });
});

it("finds the approved and the edited values of a store from release 1.0.0", async () => {
  const [teamId, ownerId, approverId, storeId] = Array.from({ length: 4 }, () => randomUUID());
  const upgradedServer = await startUpgradedServer((client) =>
    client.query(`
      insert into teams (id, name) values ('${teamId}', 'East');
      insert into users (id, username, password_hash, name, employee_no, phone, email, team_id, roles)
      values ('${ownerId}', 'a', '', 'A', 'A', '', 'a@example.com', '${teamId}', '{sales}'),
        ('${approverId}', 'b', '', 'B', 'B', '', 'b@example.com', '${teamId}', '{approver}');
      insert into stores (id, owner_id, creator_id, team_id, owner_name, search_text, name, category,
        contact_name, contact_phone, address, district, licence_no)
      values ('${storeId}', '${ownerId}', '${ownerId}', '${teamId}', 'A', '', 'Fresh Mart',
        'Grocery', 'Zhou Min', '13900000777', '3 Ferry Road', 'Harbour', 'OTHER-0001');
      insert into applications (store_id, submitter_id, submitter_name, version, status, approver_id,
        approver_name, decided_at, snapshot)
      values ('${storeId}', '${ownerId}', 'A', 1, 'approved', '${approverId}', 'B', now(),
        '${JSON.stringify({ ...FIELDS, photoPaths: [] })}')`),
  );
  onTestFinished(() => upgradedServer.close());
  const user = await upgradedServer.createUser();

  expect(await getMatchedFields(FIELDS, user)).toEqual(ALL_TEXT_FIELDS);
  expect(await getMatchedFields(OTHER_FIELDS, user)).toEqual(ALL_TEXT_FIELDS);
});
