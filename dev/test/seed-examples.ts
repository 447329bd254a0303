import { getDisplayStatus } from "@awning/contract";
import { expect } from "vitest";

async function listItems(client, path: string, body?: unknown) {
  return (await (body ? client.post(path, body) : client.get(path))).body.items;
}

async function listStoreIds(client) {
  return (await listItems(client, "/stores?limit=100")).map(({ id }) => id);
}

async function expectSalesExamples({ sales1 }) {
  const stores = await listItems(sales1, "/stores/details", { ids: await listStoreIds(sales1) });
  const filterStores = (status) => stores.filter((store) => getDisplayStatus(store) === status);
  expect(filterStores("edited")).toMatchObject([{ edits: [{ actorName: "Lin Wei" }] }]);
  expect(filterStores("imported")).toHaveLength(1);
  expect(filterStores("none")).toHaveLength(4);
  expect(filterStores("returned")).toHaveLength(2);
  for (const { applications, photoPaths } of filterStores("returned")) {
    expect(applications[0]).toMatchObject({
      flaggedFields: ["address"],
      flaggedPhotoPaths: [photoPaths[2]],
    });
  }
  expect(stores.filter((store) => store.isArchived)).toHaveLength(1);
  const authorNames = stores.flatMap((store) => store.notes).map((note) => note.authorName);
  expect(new Set(authorNames)).toEqual(new Set(["Lin Wei", "Sam Okafor", "Ana Costa"]));
  const updateKinds = stores.flatMap((store) => store.unseenUpdate?.kind ?? []);
  expect(updateKinds.sort()).toEqual([...Array(4).fill("application"), "transfer"]);
}

async function expectApproverExamples({ approver1 }) {
  const items = await listItems(approver1, "/approvals");
  expect(items.flatMap((item) => item.claim?.approverName ?? [])).toEqual(["Tomás Varga"]);
  expect(items).toContainEqual(
    expect.objectContaining({ version: 2, submissionNote: expect.any(String) }),
  );
  const responses = await Promise.all(items.map(({ id }) => approver1.get(`/applications/${id}`)));
  expect(responses.flatMap(({ body }) => body.duplicates)).toMatchObject([
    { matchedFields: ["licenceNo", "photoPaths"], isSameOwner: false },
    { matchedFields: ["contactPhone"], isSameOwner: true },
  ]);
}

async function expectOnlyPlannedMatches(clients) {
  const matches = [];
  for (const username of ["sales1", "sales2", "sales3", "leader1", "leader2", "approver3"]) {
    const client = clients[username];
    const ids = await listStoreIds(client);
    for (const { matchedFields } of await listItems(client, "/stores/duplicate-check/batch", {
      ids,
    }))
      if (matchedFields.length > 0) matches.push([username, ...matchedFields]);
  }
  expect(matches).toEqual([
    ["sales1", "licenceNo", "photoPaths", "contactPhone"],
    ["sales2", "licenceNo", "photoPaths"],
    ["sales3", "licenceNo", "photoPaths"],
  ]);
}

/** `clients` has a signed-in API client for each username of a newly seeded database. */
export async function expectSeedExamples(clients) {
  await expectSalesExamples(clients);
  await expectApproverExamples(clients);
  await expectOnlyPlannedMatches(clients);
}
