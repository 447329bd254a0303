import { userListSchema } from "@awning/contract";
import { expect, it } from "vitest";
import { expectError } from "./support/assertions";
import { createImage } from "./support/images";
import { deactivateUser, getIds, listItems } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

it("lists the active staff of every team, without account fields", async () => {
  await deactivateUser(server, teammate);
  const { body } = await salesperson.api.get("/directory");
  expect(userListSchema.parse(body)).toEqual(body);
  expect(getIds(body.items)).toEqual(expect.arrayContaining(getIds([salesperson, approver])));
  expect(getIds(body.items)).not.toContain(teammate.id);
});

it("lists a team, deactivated members included, for its leader only", async () => {
  await deactivateUser(server, teammate);
  expect(await listItems(leader, "/team/members")).toMatchObject([
    { id: teammate.id, active: false },
    { id: salesperson.id, active: true },
    { id: leader.id, active: true },
  ]);
  expectError(await salesperson.api.get("/team/members"), "FORBIDDEN");
});

it("takes the leader from the team, not from the user's roles", async () => {
  await server.createUser({ roles: ["leader"], teamId: leader.teamId });
  expectError(await leader.api.get("/team/members"), "FORBIDDEN");
});

it("serves an avatar at avatarUrl, and 404 for a user without one", async () => {
  const content = await createImage();
  const fileId = await server.services.fileStorage.writeFile(content);
  const user = await server.createUser({ avatar_file_id: fileId });
  const response = await salesperson.api.get((await user.api.get("/me")).body.avatarUrl);
  expect([response.headers.get("content-type"), response.body]).toEqual(["image/jpeg", content]);
  expectError(await user.api.get(`/users/${salesperson.id}/avatar`), "NOT_FOUND");
});

it("serves a current directory after a user or a team changes", async () => {
  const findEntry = async () =>
    (await listItems(salesperson, "/directory")).find(({ id }) => id === teammate.id);
  const renameRow = (table, id, name) =>
    server.database.updateTable(table).set({ name }).where("id", "=", id).execute();
  expect(await findEntry()).toMatchObject({ name: teammate.name });
  await renameRow("users", teammate.id, "Ana Silva");
  expect(await findEntry()).toMatchObject({ name: "Ana Silva" });
  await renameRow("teams", teammate.teamId, "Harbour");
  expect(await findEntry()).toMatchObject({ teamName: "Harbour" });
  await deactivateUser(server, teammate);
  expect(await findEntry()).toBeUndefined();
});
