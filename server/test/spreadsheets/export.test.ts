import { expect, it, vi } from "vitest";
import { exportWorkbook } from "../../src/export/export-workbook";
import {
  applyStatusAction,
  createDecidedApplication,
  deactivateUser,
  queryRows,
  readServerState,
  setApplicationAge,
} from "../support/records";
import { setUpTestServer } from "../support/shared-server";
import { buildCounts, buildStoreRow, importRows, readRecords } from "./files";

const { server, leader, salesperson, teammate, otherTeamSalesperson, approver } = setUpTestServer({
  variables: { COMPANY_TIME_ZONE: "Asia/Shanghai" },
});

async function exportFile(kind, range = {}, saveWorkbook = vi.fn()) {
  const request = { kind, ...range };
  const rowCount = await exportWorkbook(
    server.services,
    { command: "test" },
    request,
    saveWorkbook,
  );
  return { workbook: saveWorkbook.mock.lastCall[0], rowCount };
}

const exportRecords = async (kind, range?) => readRecords((await exportFile(kind, range)).workbook);
const getTeamName = async (user) => (await user.api.get("/me")).body.teamName;

function moveUser(user, teamId: string) {
  return queryRows(server.database, "update users set team_id = $2 where id = $1", user.id, teamId);
}

function setApplicationTimes({ id }, submittedAt: string, decidedAt: string) {
  const text = "update applications set submitted_at = $2, decided_at = $3 where id = $1";
  return queryRows(server.database, text, id, submittedAt, decidedAt);
}

it("exports a store's approved values and its first approval date in the company's time zone", async () => {
  const application = await createDecidedApplication(salesperson, approver, "approved");
  const { storeId } = application;
  await setApplicationTimes(application, "2020-03-01T00:00Z", "2020-03-01T16:30Z");
  await salesperson.api.updateStore(storeId, { name: "=1+1", licenceNo: "0091310000123456789" });
  await approver.api.decideApplication(await salesperson.api.submitStore(storeId), "approved");
  await salesperson.api.updateStore(storeId, { name: "Unapproved name", licenceNo: null });

  expect(
    (await exportRecords("stores")).find((record) => record.Owner === salesperson.username),
  ).toMatchObject({
    Name: "=1+1",
    "Contact phone": "13800000142",
    "Licence number": "0091310000123456789",
    Owner: salesperson.username,
    "Owner name": "Lin Wei",
    Team: await getTeamName(salesperson),
    Status: "Active",
    "Application status": "Edited",
    "Unapproved changes": "Yes",
    "First approval date": new Date("2020-03-02"),
    "Import date": null,
  });
});

it.each(["staff", "stores"])("imports exported %s as entirely unchanged", async (kind) => {
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved", {
    name: `#N/A`,
  });
  await salesperson.api.updateStore(storeId, { address: "2 Mill Lane" });
  await applyStatusAction(server, storeId, "close");
  await teammate.api.createStore({ name: "A  &  <B> _x0041_", licenceNo: "9.13E+17" });
  await importRows(server, "stores", [buildStoreRow(leader)]);
  await deactivateUser(server, teammate);
  await server.createUser({ email: leader.email, employee_no: `00${kind.length}` });

  const { workbook, rowCount } = await exportFile(kind);

  expect(
    await queryRows(server.database, `select from ${kind === "staff" ? "users" : kind}`),
  ).toHaveLength(rowCount);
  expect((await importRows(server, kind, workbook)).counts).toEqual(
    buildCounts({ unchanged: rowCount }),
  );
});

it("exports the applications that were submitted or decided in an inclusive range", async () => {
  const { id: storeId } = await salesperson.api.createStore();
  for (const [decision, submittedAt, decidedAt] of [
    ["returned", "2021-04-30 10:00", "2021-04-30 23:59:59"],
    ["approved", "2021-04-30 22:30", "2021-05-01 00:00"],
    ["approved", "2021-05-31 23:59:59", "2021-06-01 00:00"],
    ["rejected", "2021-06-01 00:00", "2021-06-01 01:00"],
  ]) {
    const application = await approver.api.decideApplication(
      await salesperson.api.submitStore(storeId),
      decision,
    );
    await setApplicationTimes(application, `${submittedAt}+08`, `${decidedAt}+08`);
  }
  const teamName = await getTeamName(salesperson);
  await moveUser(salesperson, otherTeamSalesperson.teamId);

  expect(
    await exportRecords("applications", { from: "2021-05-01", to: "2021-05-31" }),
  ).toMatchObject([
    {
      Version: 2,
      Submitter: "Lin Wei",
      Team: teamName,
      "Team when decided": teamName,
      Decision: "Approved",
      Decided: new Date("2021-05-01"),
      Hours: 1.5,
      "First approval": "Yes",
      "Decided in period": "Yes",
    },
    { Version: 3, "First approval": "No", "Decided in period": "No" },
  ]);
});

it("exports the figures of Data Overview, also for a person who changed team", async () => {
  for (const [decision, age] of [
    ["approved", "7 hours"],
    ["approved", "100 minutes"],
    ["rejected", "1 hour"],
  ]) {
    const application = await salesperson.api.createPendingApplication();
    await setApplicationAge(server, application, age);
    await approver.api.decideApplication(application, decision);
  }
  await moveUser(salesperson, otherTeamSalesperson.teamId);
  await createDecidedApplication(salesperson, approver, "approved");
  await queryRows(
    server.database,
    "update daily_metrics set date = date - current_date + '2022-02-15'::date",
  );

  const records = await exportRecords("metrics", { from: "2022-02-01", to: "2022-02-28" });

  for (const [user, expectedApprovalCount] of [
    [leader, 2],
    [otherTeamSalesperson, 1],
  ]) {
    const teamName = await getTeamName(user);
    const { ranking } = (await user.api.get("/metrics?period=month&date=2022-02-15")).body;
    expect(ranking[0]).toMatchObject({ name: "Lin Wei", approvals: expectedApprovalCount });
    expect(records.filter((record) => record.Team === teamName)).toMatchObject(
      ranking
        .toSorted((left, right) => left.name.localeCompare(right.name))
        .map((entry) => ({
          Name: entry.name,
          "New stores": entry.newStores,
          Submissions: entry.submissions,
          Approvals: entry.approvals,
          Rejections: entry.rejections,
          "Approval rate": entry.approvalRate,
          "Average approval hours": entry.averageApprovalHours,
        })),
    );
  }
  expect(await exportRecords("metrics")).toEqual(
    expect.arrayContaining(records.filter((record) => record.Approvals > 0)),
  );
});

it("audits no export whose workbook cannot be saved", async () => {
  const initialState = await readServerState(server);
  const saveWorkbook = vi.fn().mockRejectedValue(new Error("Injected"));

  await expect(exportFile("staff", {}, saveWorkbook)).rejects.toThrow("Injected");

  expect(await readServerState(server)).toEqual(initialState);
});
