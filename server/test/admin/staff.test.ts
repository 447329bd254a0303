import { randomUUID } from "node:crypto";
import { DEFAULT_PAGE_SIZE } from "@awning/contract";
import sharp from "sharp";
import { expect, it } from "vitest";
import { expectError, waitForAssertion } from "../support/assertions";
import { createImage } from "../support/images";
import { getIds, listItems, listUploadedFileNames } from "../support/records";
import { connectSocket, drainEvents, waitForEvent } from "../support/sockets";
import {
  buildStaffForm,
  expectFieldErrors,
  getGeneratedPassword,
  getRowTitles,
  setUpConsole,
} from "./console-client";

const { server, admin, leader, salesperson, approver, secondApprover } = setUpConsole();

function editUser({ id, name, email, teamId }, fields) {
  return admin.editForm(`/admin/staff/${id}`, buildStaffForm({ name, email, teamId, ...fields }));
}

it("creates a user from unnormalised input and shows a working password once", async () => {
  const fields = {
    teamId: leader.teamId,
    name: " Noor Haddad ",
    username: " Noor ",
    phone: "139 0000-0142",
    roles: ["sales", "approver"],
    avatar: new File([], ""),
  };
  const page = await admin.submitForm("/admin/staff/new", buildStaffForm(fields));
  const password = getGeneratedPassword(page);

  const { body } = await server.api.post("/auth/login", { username: "noor", password });
  expect(body.user).toMatchObject({
    name: "Noor Haddad",
    phone: "13900000142",
    roles: fields.roles,
    avatarUrl: null,
    isPasswordTemporary: true,
  });
  expect(page.path).toBe(`/admin/staff/${body.user.id}`);
  expect((await admin.openPage(page.path)).html).not.toContain(password);
});

it("keeps the input of an invalid form and names each invalid field", async () => {
  const form = buildStaffForm({
    teamId: "",
    phone: "139",
    email: "noor",
    roles: [],
    username: " ",
  });
  const page = await admin.submitForm("/admin/staff/new", form);
  expectFieldErrors(page, {
    phone: "Enter all 11 digits.",
    email: "Enter an address such as name@example.com.",
    teamId: "Choose a team.",
    roles: "Choose at least one role.",
    username: "Enter a username.",
  });
  for (const value of [form.name, form.employeeNo, form.phone, form.email]) {
    expect(page.html).toContain(`value="${value}"`);
  }
});

it.each(["username", "employeeNo", "authSubject"])("refuses a duplicate %s", async (fieldName) => {
  const fields = { teamId: leader.teamId, [fieldName]: "duplicate" };
  const expectedErrors = { [fieldName]: expect.stringContaining("Someone else has this") };
  await admin.submitForm("/admin/staff/new", buildStaffForm(fields));
  expectFieldErrors(
    await admin.submitForm("/admin/staff/new", buildStaffForm(fields)),
    expectedErrors,
  );
  expectFieldErrors(await editUser(salesperson, fields), expectedErrors);
});

it("refuses an unknown team", async () => {
  expectFieldErrors(await editUser(salesperson, { teamId: randomUUID() }), {
    teamId: "Choose a team.",
  });
});

it("refuses an e-mail address that was pasted with a mail app's punctuation", async () => {
  for (const email of ["lin@example.com;", "mailto:lin@example.com", "<lin@example.com>"]) {
    expectFieldErrors(await editUser(salesperson, { email }), {
      email: "Enter an address such as name@example.com.",
    });
  }
});

it("searches without regard to case or accents, and pages the results", async () => {
  const { id: teamId } = await server.createTeam();
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++) {
    await server.createUser({ teamId, name: `Søren Müller ${100 + index}`, active: index > 0 });
  }
  const firstPage = await admin.openPage("/admin/staff?q=MULLER+soren");
  expect(getRowTitles(firstPage)).toHaveLength(DEFAULT_PAGE_SIZE);
  expect(firstPage.html).toContain('href="?q=MULLER+soren&amp;page=2"');
  expect(getRowTitles(await admin.openPage("/admin/staff?q=MULLER+soren&page=2"))).toEqual([
    "Søren Müller 150",
  ]);
  expect(
    getRowTitles(await admin.openPage(`/admin/staff?teamId=${teamId}&status=deactivated`)),
  ).toEqual(["Søren Müller 100"]);
  expect((await admin.openPage("/admin/staff?q=%25")).html).toContain("No matches");
});

it("sets, keeps and removes an avatar", async () => {
  const avatarPath = `/users/${salesperson.id}/avatar`;
  const image = await createImage({ width: 1200, height: 900, format: "png" });
  await editUser(salesperson, { avatar: new File([image], "portrait.png") });
  await editUser(salesperson, { name: "Lin Weiming" });
  const page = await editUser(salesperson, { avatar: new File(["text"], "portrait.jpg") });
  expectFieldErrors(page, { avatar: expect.stringContaining("isn't a readable") }, 415);

  const { body: avatar } = await leader.api.get(avatarPath);
  expect(await sharp(avatar).metadata()).toMatchObject({ format: "jpeg", width: 400, height: 300 });
  expect((await admin.sendRequest(`/admin/staff/${salesperson.id}/avatar`)).status).toBe(200);

  await editUser(salesperson, { removeAvatar: "true" });
  expectError(await leader.api.get(avatarPath), "NOT_FOUND");
  await waitForAssertion(async () => expect(await listUploadedFileNames(server)).toEqual([]));
});

it("moves a user's stores with the user, and makes both leaders refetch", async () => {
  const newLeader = await server.createUser({ roles: ["sales", "leader"] });
  const store = await salesperson.api.createStore();
  const connections = await Promise.all(
    [salesperson, leader, newLeader].map((user) => connectSocket(server.url, user.token)),
  );

  await editUser(salesperson, { teamId: newLeader.teamId, name: "Lin Weiming" });

  for (const connection of connections) await waitForEvent(connection, "sync:required", {});
  expect(await listItems(leader, "/stores?scope=team")).toEqual([]);
  expect(await listItems(newLeader, "/stores?scope=team")).toMatchObject([
    { id: store.id, ownerName: "Lin Weiming" },
  ]);
  expect(getIds(await listItems(salesperson, "/stores"))).toEqual([store.id]);
});

it("stops the events and requests of a role that was removed", async () => {
  const connection = await connectSocket(server.url, approver.token);
  const controlConnection = await connectSocket(server.url, secondApprover.token);

  await editUser(approver, { roles: ["sales"] });
  const { id: applicationId, storeId } = await salesperson.api.createPendingApplication();

  await waitForEvent(controlConnection, "application:updated", { applicationId, storeId });
  expect(await drainEvents(server, connection)).toEqual([["sync:required", {}]]);
  expectError(await approver.api.get("/approvals"), "FORBIDDEN");
});
