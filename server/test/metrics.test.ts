import { DECISIONS, getAllowedMetricScopes, HOUR_MS, metricsSchema } from "@awning/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { expectError, expectInvalidFields, expectSameMembers } from "./support/assertions";
import { expectMetricsEqualRecount } from "./support/consistency";
import { deactivateUser, insertStores, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const TIME_ZONE = "America/New_York";
const { server, salesperson, teammate, leader, approver, otherTeamSalesperson } = setUpTestServer({
  variables: { COMPANY_TIME_ZONE: TIME_ZONE },
});

async function insertDecision(owner, status, decidedAt, waitingHours = 1) {
  const submittedAt = new Date(Date.parse(decidedAt) - waitingHours * HOUR_MS);
  const [storeId] = await insertStores(server, owner, 1, submittedAt);
  await queryRows(
    server.database,
    `insert into applications (store_id, submitter_id, submitted_at, status, approver_id,
       decided_at, submitter_name, approver_name, version, snapshot)
     values ($1, $2, $3, $4, $5, $6, '', '', 1, '{}')`,
    ...[storeId, owner.id, submittedAt, status, approver.id, decidedAt],
  );
}

async function getMetrics({ api }, query) {
  return metricsSchema.parse((await api.get(`/metrics?${query}`)).body);
}

it("divides the period's sums, counts no return as a rejection, and gives null for 0 / 0", async () => {
  await insertDecision(salesperson, "approved", "2020-06-02T16:00Z", 26);
  for (const status of ["approved", "approved", "rejected", "returned"]) {
    await insertDecision(salesperson, status, "2020-06-03T16:00Z", 2);
  }
  const week = await getMetrics(salesperson, "period=week&date=2020-06-03");
  expect(week).toMatchObject({ startDate: "2020-06-01", endDate: "2020-06-07" });
  expect(week.totals).toEqual({
    newStores: 5,
    submissions: 5,
    approvals: 3,
    rejections: 1,
    approvalRate: 0.75,
    averageApprovalHours: 10,
  });
  const { trend } = await getMetrics(salesperson, "period=day&date=2020-06-03");
  expect(trend.slice(4)).toMatchObject([
    { startDate: "2020-06-01", submissions: 1, approvalRate: null, averageApprovalHours: null },
    { startDate: "2020-06-02", submissions: 0, approvalRate: 1, averageApprovalHours: 26 },
    { startDate: "2020-06-03", submissions: 4, approvalRate: 2 / 3, averageApprovalHours: 2 },
  ]);
});

it.each([
  ["a week", "week", "2021-06-07T00:00-04:00", "2021-05-31"],
  ["a leap-year February", "month", "2024-03-01T00:00-05:00", "2024-02-01"],
  ["a year", "month", "2022-01-01T00:00-05:00", "2021-12-01"],
  ["a week that spans two years", "week", "2025-01-06T00:00-05:00", "2024-12-30"],
  ["the day before daylight saving", "day", "2024-03-10T00:00-05:00", "2024-03-09"],
  ["a 23-hour day", "day", "2024-03-11T00:00-04:00", "2024-03-10"],
  ["a week with a 25-hour Sunday", "week", "2024-11-04T00:00-05:00", "2024-10-28"],
])("ends %s at midnight in the company time zone", async (_, period, boundary, previousDate) => {
  await insertDecision(salesperson, "approved", new Date(Date.parse(boundary) - 1).toISOString());
  await insertDecision(salesperson, "rejected", boundary);
  const date = boundary.slice(0, 10);
  const { trend } = await getMetrics(salesperson, `period=${period}&date=${date}`);
  expect(trend.slice(5)).toMatchObject([
    { startDate: previousDate, approvals: 1, rejections: 0 },
    { startDate: date, approvals: 0, rejections: 1 },
  ]);
});

it("ranks by approvals, then by lower average hours, and equal members share a rank", async () => {
  const createMember = (name, columns?) =>
    server.createUser({ name, teamId: leader.teamId, ...columns });
  const formerMember = await createMember("Former");
  await createMember("New");
  await createMember("Deactivated without figures", { active: false });
  await createMember("Approver only", { roles: ["approver"] });
  for (const [user, hours] of [
    [leader, 9],
    [leader, 9],
    [salesperson, 2],
    [teammate, 2],
    [formerMember, 3],
  ]) {
    await insertDecision(user, "approved", "2019-05-06T20:00Z", hours);
  }
  await deactivateUser(server, formerMember);
  const { ranking } = await getMetrics(salesperson, "date=2019-05-06");
  expect(ranking.map(({ rank, name }) => `${rank} ${name}`)).toEqual([
    "1 Sam Okafor",
    "2 Ana Costa",
    "2 Lin Wei",
    "4 Former",
    "5 New",
  ]);
});

it("defaults to each role's scope, and refuses a wider one before validation", async () => {
  for (const user of [salesperson, teammate, otherTeamSalesperson]) {
    await insertDecision(user, "approved", "2018-04-02T16:00Z");
  }
  for (const [user, scope, approvals, memberCount] of [
    [salesperson, "own", 1, 3],
    [leader, "team", 2, 3],
    [approver, "company", 3, 0],
    [await server.createUser({ roles: ["sales", "approver"] }), "own", 0, 1],
  ]) {
    const metrics = await getMetrics(user, "date=2018-04-02");
    expect(metrics).toMatchObject({ scope, totals: { approvals } });
    expect(metrics.ranking).toHaveLength(memberCount);
  }
  expect((await getMetrics(leader, "date=2018-04-02&scope=own")).totals.approvals).toBe(0);
  expect(getAllowedMetricScopes({ roles: ["approver"] })).toEqual(["company"]);
  expect((await getMetrics(approver, "scope=own")).scope).toBe("own");
  expectError(await leader.api.get("/metrics?scope=company"), "FORBIDDEN");
  expectError(await salesperson.api.get("/metrics?scope=team&period=year"), "FORBIDDEN");
  const response = await salesperson.api.get("/metrics?scope=all&period=year&date=2023-02-29");
  expectInvalidFields(response, "scope", "period", "date");
});

it("defaults to today in the company time zone", async () => {
  const getCurrentDate = () => new Date().toLocaleDateString("sv", { timeZone: TIME_ZONE });
  const initialDate = getCurrentDate();
  const { startDate, endDate, currentDate } = await getMetrics(salesperson, "");
  expect([initialDate, getCurrentDate()]).toContain(currentDate);
  expect([startDate, endDate]).toEqual([currentDate, currentDate]);
});

it("equals a recount from the records after random operations", async () => {
  const members = [salesperson, teammate, leader];
  const operations = {
    delete: (store, owner) => owner.api.delete(`/stores/${store.id}`),
    submit: (store, owner) => owner.api.post(`/stores/${store.id}/applications`),
    withdraw: (store, owner) =>
      owner.api.post(`/applications/${store.latestApplication?.id}/withdraw`),
    transfer: (store, _, { id }) =>
      leader.api.post("/transfers", { storeIds: [store.id], toUserId: id }),
  };
  for (const decision of DECISIONS) {
    operations[decision] = (store) =>
      approver.api.postDecision(store.latestApplication ?? {}, { decision, reason: "Checked" });
  }
  const successfulNames = new Set();
  const step = fc.record({
    name: fc.oneof(fc.constant("submit"), {
      arbitrary: fc.constantFrom(...Object.keys(operations)),
      weight: 3,
    }),
    memberIndex: fc.nat(2),
  });

  async function runStoreHistory([creatorIndex, steps]) {
    const { id } = await members[creatorIndex].api.createStore();
    for (const { name, memberIndex } of steps) {
      const store = await leader.api.getStore(id);
      const owner = members.find((member) => member.id === store.ownerId);
      const { status } = await operations[name](store, owner, members[memberIndex]);
      expect(status).toBeLessThan(500);
      if (status < 300) successfulNames.add(name);
      if (status === 204) return;
    }
  }

  const history = fc.tuple(fc.nat(2), fc.array(step, { minLength: 4, maxLength: 10 }));
  await fc.assert(
    fc.asyncProperty(fc.array(history, { minLength: 2, maxLength: 5 }), async (histories) => {
      await Promise.all(histories.map(runStoreHistory));
      await expectMetricsEqualRecount(server);
    }),
    { seed: 4, numRuns: 8 },
  );
  expectSameMembers([...successfulNames], Object.keys(operations));
});
