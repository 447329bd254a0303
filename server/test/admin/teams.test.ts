import { expect, it } from "vitest";
import { expectError } from "../support/assertions";
import { getIds, queryRows } from "../support/records";
import { connectSocket, drainEvents, waitForEvent } from "../support/sockets";
import { buildStaffForm, expectFieldErrors, getRowTitles, setUpConsole } from "./console-client";

const { server, admin, leader, salesperson, teammate } = setUpConsole();

function chooseLeader(leaderId: string, teamId = leader.teamId) {
  return admin.editForm(`/admin/teams/${teamId}`, { name: teamId, leaderId });
}

function setRoles(user, roles: string[], teamId = user.teamId) {
  return admin.editForm(`/admin/staff/${user.id}`, buildStaffForm({ teamId, roles }));
}

/** Checks `teams.leader_id`, and that no other member has the leader role. */
async function expectLeader(teamId: string, leaderId: string | null) {
  const [team] = await queryRows(server.database, "select * from teams where id = $1", teamId);
  const roleQuery = "select id from users where team_id = $1 and 'leader' = any(roles)";
  expect(team.leader_id).toBe(leaderId);
  expect(getIds(await queryRows(server.database, roleQuery, teamId))).toEqual(
    leaderId ? [leaderId] : [],
  );
}

it("adds and renames teams, and refuses a name that is taken in any letter case", async () => {
  const expectedErrors = { name: "Another team has this name." };
  const renameTeam = (name: string) =>
    admin.editForm(`/admin/teams/${leader.teamId}`, { name, leaderId: leader.id });
  expect(getRowTitles(await admin.submitForm("/admin/teams", { name: "North" }))).toContain(
    "North",
  );
  expectFieldErrors(await admin.submitForm("/admin/teams", { name: " North" }), expectedErrors);
  expectFieldErrors(await renameTeam("NORTH"), expectedErrors);

  const connection = await connectSocket(server.url, salesperson.token);
  await renameTeam("South");
  await waitForEvent(connection, "sync:required", {});
  expect((await salesperson.api.get("/me")).body.teamName).toBe("South");
});

it("moves the role and the team's events to a new leader", async () => {
  const formerLeaderConnection = await connectSocket(server.url, leader.token);
  const newLeaderConnection = await connectSocket(server.url, teammate.token);

  await chooseLeader(teammate.id);
  const { id: storeId } = await salesperson.api.createStore();

  await expectLeader(leader.teamId, teammate.id);
  await waitForEvent(newLeaderConnection, "store:updated", { storeId });
  expect((await drainEvents(server, formerLeaderConnection)).flat()).not.toContain("store:updated");
  expectError(await leader.api.get("/team/members"), "FORBIDDEN");
});

it("refuses a leader who is deactivated or in another team", async () => {
  const deactivatedMember = await server.createUser({ teamId: leader.teamId, active: false });
  for (const user of [deactivatedMember, await server.createUser()]) {
    expectFieldErrors(await chooseLeader(user.id), {
      leaderId: expect.stringContaining("active member"),
    });
  }
  await expectLeader(leader.teamId, leader.id);
});

it("makes a former leader with no other role a salesperson", async () => {
  const user = await server.createUser({ roles: ["leader"] });
  await chooseLeader("", user.teamId);
  expect((await user.api.get("/me")).body.roles).toEqual(["sales"]);
});

it("gives the leader role from the staff form only if the team has no leader", async () => {
  expectFieldErrors(await setRoles(teammate, ["sales", "leader"]), {
    roles: expect.stringContaining("already has a leader"),
  });
  await setRoles(leader, ["leader", "approver"]);
  await expectLeader(leader.teamId, leader.id);

  await setRoles(leader, ["sales"]);
  await expectLeader(leader.teamId, null);

  const deactivatedMember = await server.createUser({ teamId: leader.teamId, active: false });
  expectFieldErrors(await setRoles(deactivatedMember, ["leader"]), {
    roles: expect.stringContaining("Reactivate"),
  });
  await setRoles(teammate, ["sales", "leader"]);
  await expectLeader(leader.teamId, teammate.id);
});

it("ends the leadership of a leader who moves to another team", async () => {
  const otherLeader = await server.createUser({ roles: ["sales", "leader"] });
  const page = await setRoles(leader, ["sales", "leader"], otherLeader.teamId);
  expect(page.html).toContain("now has no leader");
  await expectLeader(leader.teamId, null);
  await expectLeader(otherLeader.teamId, otherLeader.id);
});

it("accepts one of several concurrent leader assignments", async () => {
  await chooseLeader("");
  const members = [leader, salesperson, teammate];
  const pages = await Promise.all(members.map((user) => setRoles(user, ["sales", "leader"])));
  const statuses = pages.map((page) => page.status);
  expect(statuses.toSorted()).toEqual([200, 400, 400]);
  await expectLeader(leader.teamId, members[statuses.indexOf(200)].id);
});
