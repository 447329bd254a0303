import { beforeEach, expect, it } from "vitest";
import { upsertAdministrator } from "../../src/admin/administrators";
import { createDecidedApplication, insertStores, queryRows } from "../support/records";
import { buildStaffForm, getGeneratedPassword, getPageText, setUpConsole } from "./console-client";

const { server, admin, leader, salesperson, teammate, approver } = setUpConsole();

beforeEach(() => queryRows(server.database, "truncate audit_entries").then(() => undefined));

function listEntries() {
  return queryRows(server.database, "select * from audit_entries order by sequence_number");
}

it("records each change once with its actor, and no password", async () => {
  const [storeId] = await insertStores(server, salesperson, 3);
  const userPath = `staff/${(await server.createUser({ locked_until: "2999-01-01" })).id}`;
  const article = { kind: "richtext", title: "Visits", category: "Guides", markdown: "Text" };
  const articlePath = (await admin.submitForm("/admin/articles/new", article)).path.slice(
    "/admin/".length,
  );
  const changes = [
    ["article.updated", articlePath, { ...article, title: "Calls" }],
    ["article.deleted", `${articlePath}/remove`],
    ["user.created", "staff/new", buildStaffForm({ teamId: leader.teamId })],
    ["user.updated", userPath, buildStaffForm({ teamId: leader.teamId })],
    ["user.unlocked", `${userPath}/unlock`],
    ["user.passwordReset", `${userPath}/reset-password`],
    ["user.deactivated", `${userPath}/deactivate`],
    ["user.reactivated", `${userPath}/reactivate`],
    ["team.created", "teams", { name: "North" }],
    ["team.updated", `teams/${leader.teamId}`, { name: "South", leaderId: teammate.id }],
    ["store.statusChanged", `stores/${storeId}`, { action: "close", reason: "Shop sold" }],
    ["store.reassigned", `stores/${storeId}/reassign`, { newOwner: leader.username }],
    ["user.storesReassigned", `staff/${salesperson.id}/reassign`, { newOwner: leader.username }],
    ["category.created", "categories", { name: "bakery" }],
    ["category.updated", "categories", { name: "Bakery" }],
    ["district.updated", "districts/retire", { name: "Harbour" }],
    ["district.updated", "districts/restore", { name: "Harbour" }],
  ];
  const passwords = [];
  for (const [, path, fields] of changes) {
    const sendForm = /[\da-f-]{36}/.test(path) ? admin.editForm : admin.submitForm;
    passwords.push(getGeneratedPassword(await sendForm(`/admin/${path}`, fields)) ?? []);
  }
  const command = "npm run admin:create";
  passwords.push((await upsertAdministrator(server.database, { command }, "alice")).password);

  const entries = await listEntries();
  const username = expect.stringMatching(/^administrator\d+$/);
  expect(entries.map((entry) => [entry.action, entry.actor_name])).toEqual([
    ["article.created", username],
    ...changes.map(([action]) => [action, username]),
    ["administrator.created", command],
  ]);
  expect(passwords.flat()).toHaveLength(3);
  for (const secret of [...passwords.flat(), "$argon2"]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
});

it("records neither a refused form nor an unchanged one", async () => {
  await admin.editForm(`/admin/staff/${salesperson.id}`, { username: leader.username });
  await admin.editForm(`/admin/staff/${salesperson.id}`);
  await admin.editForm(`/admin/teams/${leader.teamId}`);
  expect(await listEntries()).toEqual([]);
  expect((await admin.openPage("/admin/audit")).html).toContain("No changes yet");
});

it("shows old and new values, and filters by name and action", async () => {
  await admin.editForm(`/admin/staff/${salesperson.id}`, { roles: ["sales", "approver"] });
  await admin.submitForm("/admin/teams", { name: "West" });
  for (const query of ["q=lin+wei", "action=user.updated"]) {
    const text = getPageText(await admin.openPage(`/admin/audit?${query}`));
    expect(text).toContain("Roles: Salesperson → Salesperson, Approver");
    expect(text).not.toMatch(/West|Phone/);
  }
});

it("links from the excerpt of a long value to the whole value", async () => {
  const markdown = `${"Text ".repeat(100)}End`;
  await admin.submitForm("/admin/articles/new", {
    kind: "richtext",
    title: "A",
    category: "B",
    markdown,
  });
  const { html } = await admin.openPage("/admin/audit");
  expect(html).not.toContain(markdown);
  const [, path] = /href="([^"]+)">Show in full/.exec(html);
  expect((await admin.openPage(path)).html).toContain(markdown);
});

it("names an edited store by its approved name", async () => {
  const { storeId, snapshot } = await createDecidedApplication(salesperson, approver, "approved");
  await salesperson.api.updateStore(storeId, { name: "Lucky Arcade" });
  await admin.editForm(`/admin/stores/${storeId}`, { action: "suspend", reason: "Licence check" });
  await admin.editForm(`/admin/stores/${storeId}/reassign`, { newOwner: teammate.username });
  expect(await listEntries()).toMatchObject(Array(2).fill({ subject_name: snapshot.name }));
});
