import { userListSchema } from "@awning/contract";
import { expect, it, vi } from "vitest";
import { createNotFoundError } from "../src/api-error";
import { createApiClient } from "./support/api-client";
import { expectError } from "./support/assertions";
import { createImage } from "./support/images";
import { deactivateUser, getIds, listItems, runConcurrently } from "./support/records";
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

it("rebuilds the directory once for concurrent requests, and again after a failure", async () => {
  const executeQuery = vi.spyOn(server.database, "executeQuery");
  executeQuery.mockRejectedValueOnce(createNotFoundError("The directory"));
  expect((await salesperson.api.get("/directory")).status).toBe(404);
  const responses = await runConcurrently(20, () => salesperson.api.get("/directory"));
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  expect(executeQuery).toHaveBeenCalledTimes(2);
  executeQuery.mockRestore();
});

it("returns 304 for the directory's current ETag, to a signed-in user only", async () => {
  const headers = { "if-none-match": (await leader.api.get("/directory")).headers.get("etag") };
  const getStatus = async (token) =>
    (await createApiClient(server.url, token, headers).get("/directory")).status;
  expect([await getStatus(leader.token), await getStatus("unknown")]).toEqual([304, 401]);
  await deactivateUser(server, teammate);
  expect(await getStatus(leader.token)).toBe(200);
});
