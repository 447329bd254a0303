import { beforeEach, describe, expect, it } from "vitest";
import { expectSameMembers } from "./support/assertions";
import { queryAsUser } from "./support/query-as-user";
import { applyStatusAction, getIds, queryRows, readServerState } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver, secondApprover, otherTeamSalesperson } =
  setUpTestServer();
const APPROVAL_STATEMENT = `update applications set status = 'approved', approver_id = $1,
  approver_name = 'Name', decided_at = now()`;
const TRANSFER_STATEMENT = `insert into transfers (store_id, from_user_id, to_user_id, by_user_id,
  batch_id, from_user_name, to_user_name, by_user_name)
  values ($1, $2, $3, get_user_id(), gen_random_uuid(), '', $4, '')`;

beforeEach(async () => {
  await queryRows(server.database, "truncate stores, daily_metrics, company_daily_metrics cascade");
});

async function readDistinctValues(user, table, column) {
  return getIds(await queryAsUser(server, user, `select distinct ${column} as id from ${table}`));
}

/** The statement must match no row, or fail on a privilege or policy. */
async function expectNoEffect(user, text, ...parameters) {
  const initialState = await readServerState(server);
  await queryAsUser(server, user, text, ...parameters).catch((error) =>
    expect(error.code).toBe("42501"),
  );
  expect(await readServerState(server), text).toEqual(initialState);
}

async function submitStoreWithPhoto({ api }) {
  const { id } = await api.createStore();
  await api.addPhoto(id);
  return api.submitStore(id);
}

describe("a query without a WHERE clause", () => {
  it("returns own stores, a leader's team's, and an approver's pending ones", async () => {
    const { storeId: pendingId } = await submitStoreWithPhoto(salesperson);
    const { storeId: otherTeamId } = await submitStoreWithPhoto(otherTeamSalesperson);
    const application = await submitStoreWithPhoto(teammate);
    const { storeId: decidedId } = await approver.api.decideApplication(application, "rejected");
    for (const [user, storeIds, snapshotStoreIds = storeIds] of [
      [salesperson, [pendingId]],
      [teammate, [decidedId]],
      [leader, [pendingId, decidedId]],
      [secondApprover, [pendingId, otherTeamId]],
      [approver, [pendingId, otherTeamId], [pendingId, otherTeamId, decidedId]],
    ]) {
      expectSameMembers(await readDistinctValues(user, "stores", "id"), storeIds);
      expectSameMembers(await readDistinctValues(user, "application_events", "store_id"), storeIds);
      for (const table of ["applications", "photos"]) {
        expectSameMembers(await readDistinctValues(user, table, "store_id"), snapshotStoreIds);
      }
    }
  });

  it("returns a transferred store's history to the new owner, not the previous one", async () => {
    const application = await submitStoreWithPhoto(salesperson);
    const { storeId } = await approver.api.decideApplication(application, "approved");
    await applyStatusAction(server, storeId, "suspend");
    await leader.api.transferStores([storeId], teammate.id);
    for (const table of ["applications", "photos", "transfers", "store_status_events"]) {
      expect(await readDistinctValues(teammate, table, "store_id")).toEqual([storeId]);
      expect(await readDistinctValues(salesperson, table, "store_id")).toEqual([]);
    }
    expect(await readDistinctValues(leader, "notifications", "user_id")).toEqual([leader.id]);
  });

  it("returns the team's metrics, and the company's to approvers only", async () => {
    await teammate.api.createStore();
    await otherTeamSalesperson.api.createStore();
    expect(await readDistinctValues(salesperson, "daily_metrics", "user_id")).toEqual([
      teammate.id,
    ]);
    const text = "select sum(new_stores)::integer from company_daily_metrics";
    expect(await queryAsUser(server, approver, text)).toEqual([{ sum: 2 }]);
    expect(await queryAsUser(server, leader, text)).toEqual([{ sum: null }]);
  });
});

describe("a write", () => {
  it("cannot approve the user's own application", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    for (const { id } of [salesperson, approver]) {
      await expectNoEffect(salesperson, APPROVAL_STATEMENT, id);
    }
    await expectNoEffect(salesperson, "update stores set status = 'active'");
    await expectNoEffect(leader, APPROVAL_STATEMENT, leader.id);
    await expectNoEffect(approver, APPROVAL_STATEMENT, secondApprover.id);
    const owner = await server.createUser({ roles: ["sales", "approver"], teamId: leader.teamId });
    await leader.api.transferStores([storeId], owner.id);
    await expectNoEffect(owner, APPROVAL_STATEMENT, owner.id);

    await queryAsUser(server, approver, APPROVAL_STATEMENT, approver.id);
    expect((await owner.api.getStore(storeId)).status).toBe("active");
  });

  it("cannot take, edit or delete another user's store", async () => {
    const { id } = await teammate.api.createStore();
    const buildTransfer = (target) => [TRANSFER_STATEMENT, id, teammate.id, target.id, target.name];
    for (const user of [salesperson, leader]) {
      await expectNoEffect(
        user,
        "update stores set owner_id = $1, owner_name = $2",
        user.id,
        user.name,
      );
      await expectNoEffect(user, "update stores set name = 'Taken'");
      await expectNoEffect(user, "delete from stores");
    }
    await expectNoEffect(salesperson, ...buildTransfer(salesperson));
    await expectNoEffect(leader, ...buildTransfer(otherTeamSalesperson));

    await queryAsUser(server, leader, ...buildTransfer(salesperson));
    expect(await readDistinctValues(salesperson, "stores", "id")).toEqual([id]);
  });

  it.each([
    "update stores set name = 'Edited while pending'",
    "update applications set snapshot = '{}'",
    "delete from photos",
    "delete from applications",
    "update application_events set note = 'Edited'",
    "delete from application_events",
    "update daily_metrics set approvals = 9",
    "select increment_metrics(get_user_id(), get_team_id(), current_date, 9)",
    "update users set roles = '{approver}'",
    "update teams set leader_id = get_user_id()",
    "insert into notifications (user_id, type, title, body) values (get_user_id(), 'rejected', '', '')",
  ])("by the owner has no effect: %s", async (text) => {
    await submitStoreWithPhoto(salesperson);
    await expectNoEffect(salesperson, text);
  });
});

describe("the request role", () => {
  it("reads only tables with row-level security, and no row without a session", async () => {
    await submitStoreWithPhoto(salesperson);
    const { requestDatabase } = server.services;
    const relations = await queryRows(
      requestDatabase,
      `select relname, row_security_active(oid) as "isSecured" from pg_class
       where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
         and has_any_column_privilege('awning_app', oid, 'select')`,
    );
    expect(relations).toContainEqual({ relname: "stores", isSecured: true });
    for (const { relname, isSecured } of relations) {
      expect(isSecured, relname).toBe(true);
      expect(await queryRows(requestDatabase, `select from ${relname}`), relname).toEqual([]);
    }
  });

  it("cannot read credentials", async () => {
    for (const source of [
      "password_hash from users",
      "* from sessions",
      "* from device_tokens",
      "* from administrators",
    ]) {
      await expect(queryAsUser(server, leader, `select ${source}`)).rejects.toThrow(
        "permission denied",
      );
    }
  });

  it("calls no SECURITY DEFINER function that lacks a fixed search_path", async () => {
    const text = `select distinct proconfig from pg_proc
      where pronamespace = 'public'::regnamespace and prosecdef`;
    for (const { proconfig } of await queryRows(server.database, text)) {
      expect(proconfig).toContain("search_path=public, pg_temp");
    }
  });
});
