import { expect, it } from "vitest";
import { createDecidedApplication, readServerState } from "../support/records";
import { expectFieldErrors, getRecordId, readForm, setUpConsole } from "./console-client";

const { server, admin, leader, salesperson, teammate, approver } = setUpConsole();
const ARTICLE = { kind: "richtext", title: "Visits", category: "Guides", markdown: "One\nTwo" };

async function openForm(path: string) {
  return readForm(await admin.openPage(path));
}

/** Opens the form, runs `changeRecord`, and expects the form to be refused without a write. */
async function submitStaleForm(path: string, fields: object, changeRecord: () => Promise<unknown>) {
  const form = await openForm(path);
  await changeRecord();
  const { administrator_sessions, ...records } = await readServerState(server);
  const page = await admin.submitForm(path, { ...form, ...fields });
  expect(page.status, path).toBe(409);
  expect(await readServerState(server)).toMatchObject(records);
  return page;
}

it("does not restore a removed role, also when the refused form is sent again", async () => {
  const user = await server.createUser({ roles: ["sales", "approver"] });
  const path = `/admin/staff/${user.id}`;
  const page = await submitStaleForm(path, { phone: "13911112222" }, () =>
    admin.editForm(path, { roles: ["sales"] }),
  );
  expect(page.html).toContain("Roles: Salesperson<");

  expect((await admin.submitForm(path, readForm(page))).html).toContain("Changes saved.");
  expect((await user.api.get("/me")).body).toMatchObject({
    phone: "13911112222",
    roles: ["sales"],
  });
});

it("refuses a form without a version, as in a tab that release 1.0.0 served", async () => {
  const user = await server.createUser({ roles: ["sales", "approver"] });
  const path = `/admin/staff/${user.id}`;
  const page = await submitStaleForm(path, { phone: "13911112222", recordVersion: [] }, () =>
    admin.editForm(path, { roles: ["sales"] }),
  );
  expect(page.html).toContain("Roles: Salesperson<");
  expect(readForm(page).phone).toBe("13911112222");
});

it("names a concurrent change when the form is refused for an invalid field", async () => {
  const path = `/admin/staff/${salesperson.id}`;
  const form = await openForm(path);
  await admin.editForm(path, { name: "Lin Weiming" });
  const page = await admin.submitForm(path, { ...form, phone: "139" });
  expectFieldErrors(page, { phone: "Enter all 11 digits." });
  expect(page.html).toContain("Full name: Lin Weiming");
  expect(readForm(page)).toMatchObject({ name: "Lin Weiming", phone: "139" });
});

it("does not restore a team's previous leader", async () => {
  const path = `/admin/teams/${leader.teamId}`;
  const page = await submitStaleForm(path, { name: "Harbour" }, () =>
    admin.editForm(path, { leaderId: teammate.id }),
  );
  expect(readForm(page)).toMatchObject({ name: "Harbour", leaderId: teammate.id });
});

it("does not restore an article's previous text, or remove a changed article", async () => {
  const { path } = await admin.submitForm("/admin/articles/new", ARTICLE);
  const page = await submitStaleForm(path, { title: "Calls", markdown: "One\r\nTwo" }, () =>
    admin.editForm(path, { markdown: "Three" }),
  );
  expect(readForm(page)).toMatchObject({ title: "Calls", markdown: "Three" });
  await submitStaleForm(`${path}/remove`, {}, () => admin.editForm(path, { markdown: "Four" }));
});

it("offers the text of a removed article as a new article", async () => {
  const { path } = await admin.submitForm("/admin/articles/new", ARTICLE);
  const form = await openForm(path);
  await admin.editForm(`${path}/remove`);
  const page = await admin.submitForm(path, { ...form, markdown: "Rewritten" });
  expect(page.html).toContain('action="/admin/articles/new"');
  const articleId = getRecordId(await admin.submitForm("/admin/articles/new", readForm(page)));
  expect((await leader.api.get(`/articles/${articleId}`)).body.body).toContain("Rewritten");
});

it("refuses a stale status change or reassignment, and keeps the reason", async () => {
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved");
  const path = `/admin/stores/${storeId}`;
  const fields = { action: "close", newOwner: leader.username, reason: "Shop sold" };
  for (const [formPath, changeRecord] of [
    [path, () => admin.editForm(path, { action: "suspend", reason: "Licence check" })],
    [`${path}/reassign`, () => leader.api.transferStores([storeId], teammate.id)],
    [`/admin/staff/${teammate.id}/reassign`, () => teammate.api.createStore()],
  ]) {
    expect(readForm(await submitStaleForm(formPath, fields, changeRecord)).reason).toBe(
      "Shop sold",
    );
  }
});

it("refuses a stale change of access", async () => {
  const path = `/admin/staff/${salesperson.id}`;
  for (const action of ["deactivate", "reactivate", "unlock", "reset-password"]) {
    await submitStaleForm(`${path}/${action}`, {}, () => admin.editForm(path, { name: action }));
  }
});
