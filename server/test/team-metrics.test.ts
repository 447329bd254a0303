import { expect, it } from "vitest";
import {
  createDecidedApplication,
  deactivateUser,
  insertStores,
  queryRows,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

async function getMetrics({ api }, query = "") {
  return (await api.get(`/metrics?period=month&${query}`)).body;
}

function updateUser({ id }, columns) {
  return server.database.updateTable("users").set(columns).where("id", "=", id).execute();
}

function listMetricRows({ id }) {
  return queryRows(server.database, "select * from daily_metrics where user_id = $1", id);
}

it("keeps a finished period of both teams when members move, with or without figures", async () => {
  const newLeader = await server.createUser({ roles: ["leader"] });
  await createDecidedApplication(salesperson, approver, "approved");
  await queryRows(
    server.database,
    "update daily_metrics set date = '2020-12-15'::date + (date - current_date)",
  );
  const readDecember = () =>
    Promise.all(
      [leader, newLeader].map(async (user) => {
        const { totals, ranking } = await getMetrics(user, "date=2020-12-01");
        return { totals, ranking };
      }),
    );
  const expectedMetrics = await readDecember();
  expect(expectedMetrics[0].totals.approvals).toBe(1);

  for (const user of [salesperson, teammate]) await updateUser(user, { team_id: newLeader.teamId });
  expect(await readDecember()).toEqual(expectedMetrics);
  expect((await getMetrics(salesperson, "date=2020-12-01")).totals.approvals).toBe(1);

  await deactivateUser(server, salesperson);
  expect(await readDecember()).toEqual(expectedMetrics);
});

it("ranks a member who became an approver for the periods in which they have figures", async () => {
  await insertStores(server, salesperson, 2, new Date("2021-03-15"));
  await updateUser(salesperson, { roles: ["approver"] });
  const { ranking } = await getMetrics(leader, "date=2021-03-01");
  expect(ranking).toContainEqual(expect.objectContaining({ userId: salesperson.id, newStores: 2 }));
  expect((await getMetrics(leader, "date=2021-04-01")).ranking).toHaveLength(2);
});

it("gives no one the first rank in a period without approvals", async () => {
  expect((await getMetrics(leader)).ranking.map(({ rank }) => rank)).toEqual([3, 3, 3]);
  await createDecidedApplication(salesperson, approver, "approved");
  expect((await getMetrics(leader)).ranking.map(({ rank }) => rank)).toEqual([1, 2, 2]);
});

it("credits a submission and its decision to the submitter's team at the time of each", async () => {
  const application = await salesperson.api.createPendingApplication();
  await updateUser(salesperson, { team_id: approver.teamId });
  await approver.api.decideApplication(application, "approved");
  const rows = await listMetricRows(salesperson);
  expect(rows.find((row) => row.submissions).team_id).toBe(leader.teamId);
  expect(rows.find((row) => row.approvals).team_id).toBe(approver.teamId);
  const text = "select submitter_team_id from applications where id = $1";
  expect(await queryRows(server.database, text, application.id)).toEqual([
    { submitter_team_id: leader.teamId },
  ]);
});

it("subtracts a deleted draft from its own day and team after a change of both", async () => {
  const [storeId] = await server.database.transaction().execute(async (database) => {
    await queryRows(database, "set local timezone = 'Pacific/Pago_Pago'");
    return insertStores({ database }, salesperson, 1, new Date("2022-05-10T10:00Z"));
  });
  await updateUser(salesperson, { team_id: approver.teamId });
  await salesperson.api.delete(`/stores/${storeId}`);
  expect(await listMetricRows(salesperson)).toMatchObject([{ new_stores: 0 }]);
});

it("counts neither the import of a store nor its deletion", async () => {
  const [{ id }] = await queryRows(
    server.database,
    `insert into stores (id, owner_id, creator_id, team_id, owner_name, imported_at, search_text,
       name, category, contact_name, contact_phone, address, district)
     values (gen_random_uuid(), $1, $1, $2, $3, now(), '', '', '', '', '', '', '') returning id`,
    ...[salesperson.id, salesperson.teamId, salesperson.name],
  );
  expect((await salesperson.api.delete(`/stores/${id}`)).status).toBe(204);
  expect(await listMetricRows(salesperson)).toEqual([]);
});
