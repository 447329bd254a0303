import { randomUUID } from "node:crypto";
import { getDisplayStatus, storeDetailSchema } from "@awning/contract";
import { expect, it, onTestFinished } from "vitest";
import { hashToken } from "../src/database/tokens";
import { createApiClient, DEFAULT_STORE_FIELDS } from "./support/api-client";
import { listIds } from "./support/records";
import { startUpgradedServer } from "./support/released-database";

const [TEAM_ID, OWNER_ID, APPROVER_ID] = [randomUUID(), randomUUID(), randomUUID()];

/** `applications` lists each version's status and the store name in its snapshot. */
const STORES = [
  { name: "Draft", applications: [], approvedName: undefined, displayStatus: "none" },
  {
    name: "Tea",
    applications: [
      ["approved", "Bar"],
      ["approved", "Tea"],
    ],
    approvedName: "Tea",
    displayStatus: "approved",
  },
  {
    name: "Bar",
    applications: [["approved", "Tea"]],
    approvedName: "Tea",
    displayStatus: "edited",
  },
  {
    name: "Tea",
    photoPaths: ["/photo"],
    applications: [["approved", "Tea"]],
    approvedName: "Tea",
    displayStatus: "edited",
  },
  {
    name: "Bar",
    applications: [
      ["approved", "Tea"],
      ["rejected", "Bar"],
    ],
    approvedName: "Tea",
    displayStatus: "rejected",
  },
].map((store) => ({ id: randomUUID(), photoPaths: [], ...store }));

async function insertAccounts(client) {
  await client.query("insert into teams (id, name) values ($1, 'East')", [TEAM_ID]);
  await client.query(
    `insert into users (id, username, password_hash, name, employee_no, phone, email, team_id, roles)
     select id, role, '', role, role, '', role, $1, array[role]
     from unnest($2::uuid[], array['sales', 'approver']) account (id, role)`,
    [TEAM_ID, [OWNER_ID, APPROVER_ID]],
  );
  await client.query("insert into sessions values ($1, $2)", [hashToken("token"), OWNER_ID]);
}

async function insertStore(client, { id, name, photoPaths, applications }) {
  await client.query(
    `insert into stores (id, owner_id, creator_id, team_id, owner_name, search_text, name,
       photo_paths, category, contact_name, contact_phone, address, district)
     values ($1, $2, $2, $3, 'sales', '', $4, $5, 'Restaurant', 'Zhou Min', '13800000142',
       '18 Canal Street', 'Riverside')`,
    [id, OWNER_ID, TEAM_ID, name, photoPaths],
  );
  for (const [index, [status, snapshotName]] of applications.entries()) {
    const snapshot = { ...DEFAULT_STORE_FIELDS, name: snapshotName, photoPaths: [] };
    await client.query(
      `insert into applications (store_id, submitter_id, submitter_name, version, status,
         approver_id, approver_name, decided_at, snapshot)
       values ($1, $2, 'sales', $3, $4, $5, 'approver', now(), $6)`,
      [id, OWNER_ID, index + 1, status, APPROVER_ID, snapshot],
    );
  }
}

it("derives the approved snapshots and search text of a database of release 1.0.0", async () => {
  let releasedRows;
  const server = await startUpgradedServer(async (client) => {
    await insertAccounts(client);
    for (const store of STORES) await insertStore(client, store);
    await client.query(`insert into articles (category, title, search_text, kind, markdown, html)
      values ('Policy', 'Merchant''s fees', 'merchant''s fees', 'richtext', '', '')`);
    releasedRows = (await client.query("select id, updated_at from stores")).rows;
  });
  onTestFinished(server.close);

  const api = createApiClient(server.url, "token");
  for (const { id, name, approvedName, displayStatus } of STORES) {
    const store = storeDetailSchema.parse(await api.getStore(id));
    const updatedAt = releasedRows.find((row) => row.id === id).updated_at.toISOString();
    expect(store).toMatchObject({ name, updatedAt, edits: [], unseenUpdate: null });
    expect(store.approvedSnapshot?.name).toBe(approvedName);
    expect(getDisplayStatus(store)).toBe(displayStatus);
  }
  expect(await listIds({ api }, "/stores?q=canal-street")).toHaveLength(STORES.length);
  expect(await listIds({ api }, "/articles?q=merchants")).toHaveLength(1);
});
