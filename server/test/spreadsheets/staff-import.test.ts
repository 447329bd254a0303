import { expect, it } from "vitest";
import { runAuditedTransaction } from "../../src/audit/transaction";
import { countPasswords, revokeIssuedPasswords } from "../../src/import/imported-users";
import { issuePasswords } from "../../src/import/issue-passwords";
import { deleteExpiredImports } from "../../src/import/records";
import { createApiClient } from "../support/api-client";
import { queryRows, readServerState } from "../support/records";
import { setUpTestServer } from "../support/shared-server";
import { buildCounts, buildStaffRow, buildStoreRow, importRows, readRecords } from "./files";

const { server, salesperson } = setUpTestServer();
const AUDIT_ACTOR = { command: "test" };

const importStaff = (rows, options?) => importRows(server, "staff", rows, options);
const downloadPasswords = (importId, options?) =>
  issuePasswords(server.services, AUDIT_ACTOR, { importId, maxUserCount: 10, ...options });
const signIn = (record) =>
  server.api.post("/auth/login", {
    username: record.Username,
    password: record["Temporary password"],
  });

async function readUser(row) {
  const [user] = await queryRows(
    server.database,
    `select users.*, teams.name as team, leader_id is not distinct from users.id as is_leader
    from users join teams on teams.id = team_id where employee_no = $1`,
    row["Employee number"],
  );
  return user;
}

it("creates people and teams, then updates by employee number and keeps an omitted username", async () => {
  const rows = [
    buildStaffRow({ "Employee number": "007A", Team: "North", Roles: "team-leader AND sales" }),
    buildStaffRow({ Team: "north", Roles: "Sales person，Approver", Username: "Noor.H" }),
  ];
  const initialState = await readServerState(server);
  const expectedReport = { counts: buildCounts({ created: 2 }), newNames: { team: ["North"] } };
  expect(await importStaff(rows, { isDryRun: true })).toMatchObject(expectedReport);
  expect(await readServerState(server)).toEqual(initialState);

  expect(await importStaff(rows)).toMatchObject(expectedReport);
  expect(await readUser(rows[0])).toMatchObject({
    username: "007a",
    roles: ["sales", "leader"],
    is_leader: true,
  });

  const { counts } = await importStaff([
    rows[0],
    { ...rows[1], Phone: "139 0000 0009", Username: "" },
  ]);
  expect(counts).toEqual(buildCounts({ updated: 1, unchanged: 1 }));
  expect(await readUser(rows[1])).toMatchObject({
    username: "noor.h",
    phone: "13900000009",
    team: "North",
    roles: ["sales", "approver"],
  });
});

it("reports the console's errors by row, and creates no team for an invalid row", async () => {
  const leaderRow = buildStaffRow({ Team: "South", Roles: "Team leader" });
  const { counts, errors, newNames } = await importStaff([
    leaderRow,
    buildStaffRow({ Team: "South", Roles: "Team leader" }),
    buildStaffRow({ Team: "Unused", "E-mail": salesperson.email, Username: salesperson.username }),
    buildStaffRow({ Roles: "Manager", "E-mail": "none" }),
    { ...leaderRow, Name: "Another name" },
  ]);

  expect([counts, newNames]).toEqual([
    buildCounts({ created: 1, invalid: 4 }),
    { team: ["South"] },
  ]);
  expect(errors).toEqual(
    [
      "row 3, Roles: South already has a leader.",
      "row 4, E-mail: Someone else has this e-mail address.",
      "row 4, Username: Someone else has this username.",
      "row 5, E-mail: Enter an address",
      "row 5, Roles: “Manager” isn't a role.",
      "row 6, Name: Row 2 is the same person",
    ].map((text) => expect.stringContaining(text)),
  );
  expect(await queryRows(server.database, "select from teams where name = 'Unused'")).toEqual([]);
});

it("replaces a leader who moves to lead another team, whatever the order of the rows", async () => {
  const [member, leader] = ["Salesperson", "Team leader"].map((Roles) =>
    buildStaffRow({ Team: "Coast", Roles }),
  );
  await importStaff([member, leader]);
  const rows = [
    { ...member, Roles: "Team leader" },
    { ...leader, Team: "Hills" },
  ];

  expect((await importStaff(rows)).counts).toEqual(buildCounts({ updated: 2 }));
  expect(await Promise.all(rows.map(readUser))).toMatchObject([
    { team: "Coast", is_leader: true },
    { team: "Hills", is_leader: true },
  ]);
  expect((await importStaff(rows)).counts).toEqual(buildCounts({ unchanged: 2 }));
});

it("swaps the leaders of two teams, and does not move a leader to a team that keeps its own", async () => {
  const [bayLeader, capeLeader] = ["Bay", "Cape"].map((Team) =>
    buildStaffRow({ Team, Roles: "Team leader" }),
  );
  await importStaff([bayLeader, capeLeader]);
  const rows = [
    { ...bayLeader, Team: "Cape" },
    { ...capeLeader, Team: "Bay" },
  ];

  const { errors } = await importStaff([rows[0], buildStaffRow({ Team: "Bay", Roles: "Leader" })]);
  expect(errors).toEqual([
    expect.stringContaining("row 2, Roles: Cape already has a leader."),
    expect.stringContaining("row 3, Roles: Bay already has a leader."),
  ]);
  expect(await readUser(bayLeader)).toMatchObject({ team: "Bay", is_leader: true });

  expect((await importStaff(rows)).counts).toEqual(buildCounts({ updated: 2 }));
  expect(await Promise.all(rows.map(readUser))).toMatchObject([
    { team: "Cape", is_leader: true, roles: ["leader"] },
    { team: "Bay", is_leader: true, roles: ["leader"] },
  ]);
});

it("reports the repetition of a rejected row as invalid", async () => {
  const row = buildStaffRow({ "E-mail": salesperson.email });
  const { counts, errors } = await importStaff([row, row]);

  expect(counts).toEqual(buildCounts({ invalid: 2 }));
  expect(errors[1]).toBe("row 3, E-mail: Someone else has this e-mail address.");
});

it("rejects only the row that would orphan stores", async () => {
  const owner = buildStaffRow({ Team: "Leaderless" });
  await importStaff([owner]);
  await importRows(server, "stores", [buildStoreRow(await readUser(owner))]);

  const { counts, errors } = await importStaff([
    buildStaffRow({ Team: "Plains" }),
    { ...owner, Roles: "Approver" },
  ]);

  expect(counts).toEqual(buildCounts({ created: 1, invalid: 1 }));
  expect(errors).toEqual([expect.stringMatching(`^row 3, Roles: .* the stores of ${owner.Name}`)]);
  expect((await readUser(owner)).roles).toEqual(["sales"]);
});

it("issues each temporary password once, and none if the workbook cannot be saved", async () => {
  const { importId } = await importStaff([buildStaffRow(), buildStaffRow()]);
  const saveWorkbook = () => Promise.reject(new Error("Injected"));
  await expect(downloadPasswords(importId, { saveWorkbook })).rejects.toThrow("Injected");

  const firstWorkbook = await downloadPasswords(importId, { maxUserCount: 1 });
  const laterWorkbooks = await Promise.all([
    downloadPasswords(importId),
    downloadPasswords(importId),
  ]);

  const records = (
    await Promise.all([firstWorkbook, ...laterWorkbooks].filter(Boolean).map(readRecords))
  ).flat();
  expect(records).toHaveLength(2);
  const storedText = JSON.stringify(await readServerState(server));
  for (const record of records) {
    expect((await signIn(record)).body.user).toMatchObject({
      name: record.Name,
      isPasswordTemporary: true,
    });
    expect(storedText).not.toContain(record["Temporary password"]);
  }
});

it("replaces issued passwords, except those that their users have changed", async () => {
  const { importId } = await importStaff([buildStaffRow(), buildStaffRow()]);
  const [changedRecord, unusedRecord] = await readRecords(await downloadPasswords(importId));
  const api = createApiClient(server.url, (await signIn(changedRecord)).body.token);
  await api.post("/auth/password", {
    current: changedRecord["Temporary password"],
    new: "chosen-password-1",
  });

  await runAuditedTransaction(server.services, AUDIT_ACTOR, (context) =>
    revokeIssuedPasswords(context, { id: importId, fileName: "rows.csv" }),
  );

  expect((await signIn(unusedRecord)).status).toBe(401);
  expect((await api.get("/me")).status).toBe(200);
  expect(await readRecords(await downloadPasswords(importId))).toMatchObject([
    { Username: unusedRecord.Username },
  ]);
});

it("moves pending passwords to a repeated import, and keeps that import past its expiry", async () => {
  const rows = [buildStaffRow()];
  const importIds = [(await importStaff(rows)).importId, (await importStaff(rows)).importId];
  await queryRows(server.database, "update imports set updated_at = now() - interval '31 days'");

  await deleteExpiredImports(server.database);

  expect(
    await queryRows(server.database, "select id from imports where id = any($1)", importIds),
  ).toEqual([{ id: importIds[1] }]);
  expect(await countPasswords(server.database, importIds[1])).toEqual({
    pendingCount: 1,
    issuedCount: 0,
  });
});
