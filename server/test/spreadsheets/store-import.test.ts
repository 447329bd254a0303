import { getDisplayStatus } from "@awning/contract";
import { expect, it } from "vitest";
import { buildResultColumns } from "../../src/import/result-columns";
import { expectError } from "../support/assertions";
import { deactivateUser, listItems, queryRows, readServerState } from "../support/records";
import { setUpTestServer } from "../support/shared-server";
import { connectSocket, drainEvents } from "../support/sockets";
import { waitForLockWaiters } from "../support/store-lock";
import { buildCounts, buildStoreRow, buildWorkbook, importRows, readRecords } from "./files";

const { server, salesperson, teammate, approver } = setUpTestServer();

const importStores = (rows, options?) => importRows(server, "stores", rows, options);
const listStores = async () =>
  (await listItems(salesperson, "/stores")).toSorted((left, right) =>
    left.name.localeCompare(right.name),
  );

it("imports active stores and drafts with one event, and without figures or notifications", async () => {
  const connection = await connectSocket(server.url, salesperson.token);
  const { counts } = await importStores([
    buildStoreRow(salesperson, {
      Name: " Café Nord ",
      "Contact phone": "+86 138-0000-0142",
      "Licence number": "0091310",
    }),
    buildStoreRow(salesperson, { Name: "全家便利商店", Status: "DRAFT" }),
  ]);

  expect(counts).toEqual(buildCounts({ created: 2 }));
  expect(await drainEvents(server, connection)).toEqual([["sync:required", {}]]);
  const [activeStore, draft] = await listStores();
  expect(activeStore).toMatchObject({
    name: "Café Nord",
    contactPhone: "13800000142",
    licenceNo: "0091310",
    status: "active",
  });
  expect([activeStore, draft].map(getDisplayStatus)).toEqual(["imported", "none"]);
  expect(await listItems(salesperson, "/stores?q=cafe")).toMatchObject([{ id: activeStore.id }]);
  expectError(await salesperson.api.delete(`/stores/${activeStore.id}`), "STORE_HAS_APPLICATIONS");
  expect((await salesperson.api.delete(`/stores/${draft.id}`)).status).toBe(204);
  expect(
    await queryRows(
      server.database,
      "select from daily_metrics where user_id = $1",
      salesperson.id,
    ),
  ).toEqual([]);
  expect(await listItems(salesperson, "/notifications")).toEqual([]);
});

it("creates each unknown list value of the valid rows once, and uses the list's spelling", async () => {
  const { newNames } = await importStores([
    buildStoreRow(salesperson, { Name: "AA", Category: "Florist", District: "old  town" }),
    buildStoreRow(salesperson, { Name: "BB", Category: "FLORİST", District: "Hillside" }),
    buildStoreRow(salesperson, { Name: "", Category: "Unused" }),
  ]);

  expect(newNames).toEqual({ category: ["Florist"], district: ["Hillside"] });
  expect(await listStores()).toMatchObject([
    { category: "Florist", district: "Old Town" },
    { category: "Florist", district: "Hillside" },
  ]);
  expect((await salesperson.api.get("/config")).body.categories).toEqual([
    "Florist",
    "Grocery",
    "Pharmacy",
    "Restaurant",
  ]);
});

it("finds an owner by username, employee number or e-mail, and reports each invalid cell", async () => {
  const owner = await server.createUser({ name: "Noor", username: "k2", employee_no: "K1" });
  await server.createUser({ name: "Omar", employee_no: "K2" });
  await server.createUser({ email: owner.email, active: false });
  await deactivateUser(server, teammate);
  const identifiers = [
    "k1",
    owner.email.toUpperCase(),
    "K2",
    "nobody",
    teammate.username,
    approver.username,
  ];
  const { counts, errors } = await importStores([
    ...identifiers.map((username) => buildStoreRow({ username })),
    buildStoreRow(salesperson, {
      Name: "x",
      "Contact phone": "#REF!",
      "Licence number": "9.13E+17",
      Status: "closed",
    }),
  ]);

  expect(counts).toEqual(buildCounts({ created: 2, invalid: 5 }));
  expect(await listItems(owner, "/stores")).toHaveLength(2);
  expect(errors).toEqual(
    [
      "row 4, Owner: “K2” could be",
      "row 5, Owner: No one has",
      "row 6, Owner: Ana Costa is deactivated",
      "row 7, Owner: Maya Chen isn't a salesperson",
      "row 8, Name: Use at least 2 characters.",
      "row 8, Contact phone: The cell holds the error #REF!",
      "row 8, Licence number: The spreadsheet has rounded",
      "row 8, Status: Use Active or Draft",
    ].map((text) => expect.stringContaining(text)),
  );
});

it("recognises a store by its current, imported and approved values", async () => {
  const row = buildStoreRow(salesperson, { Status: "Draft" });
  await importStores([row]);
  const [{ id }] = await listStores();
  for (const name of ["First approval", "Second approval"]) {
    await salesperson.api.updateStore(id, { name });
    await approver.api.decideApplication(await salesperson.api.submitStore(id), "approved");
  }
  await salesperson.api.updateStore(id, { name: "Intermediate edit" });
  const store = await salesperson.api.updateStore(id, { name: "Working copy" });

  const names = [
    row.Name,
    "First approval",
    "SECOND approval",
    "Working copy",
    "Intermediate edit",
  ];
  const { counts } = await importStores(
    names.map((Name) => ({ ...row, Name, Owner: teammate.username })),
  );

  expect(counts).toEqual(buildCounts({ created: 1, unchanged: 4 }));
  expect(await salesperson.api.getStore(id)).toEqual(store);
});

it("imports a repeated row once, and rejects a repetition with other values", async () => {
  const row = buildStoreRow(salesperson);
  const { counts, errors } = await importStores([row, row, { ...row, Owner: teammate.username }]);

  expect(counts).toEqual(buildCounts({ created: 1, unchanged: 1, invalid: 1 }));
  expect(errors).toEqual([expect.stringContaining("row 4, Owner: Row 2 is the same store")]);
});

it("creates each store once when one file is imported concurrently", async () => {
  const rows = [buildStoreRow(salesperson), buildStoreRow(salesperson)];
  const results = await Promise.all([importStores(rows), importStores(rows)]);

  expect(results.map(({ counts }) => counts.created).toSorted()).toEqual([0, 2]);
  expect(await listStores()).toHaveLength(2);
});

it("uses a list value that is added concurrently", async () => {
  let pendingImport;
  await server.database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto("lookup_values")
      .values({ kind: "district", name: "Docks" })
      .execute();
    pendingImport = importStores([buildStoreRow(salesperson, { District: "DOCKS" })]);
    await waitForLockWaiters(server, 1);
  });

  expect((await pendingImport).newNames.district).toEqual([]);
  expect(await listStores()).toMatchObject([{ district: "Docks" }]);
});

it("writes invalid rows that import with the selected columns, and only once corrected", async () => {
  const date = { value: new Date("2027-03-12"), format: "d-mmm" };
  const rows = [{ Owner: "recruit" }, { Address: date }].map((values) =>
    buildStoreRow(salesperson, {
      ...values,
      "Licence number": "Expired",
      Status: "Gold",
      状态: "Draft",
    }),
  );
  let workbook;
  await importStores(
    await buildWorkbook({ Data: [Object.keys(rows[0]), ...rows.map(Object.values)] }),
    {
      selection: { columnIndexes: { status: 9, licenceNo: null } },
      saveResult: async (_, result) => {
        workbook = (await buildResultColumns(result)).invalid_rows_workbook;
      },
    },
  );
  const owner = await server.createUser({ username: "recruit" });

  expect((await importStores(workbook)).errors).toEqual([expect.stringMatching(/^row 3, Address/)]);
  expect(await listItems(owner, "/stores")).toMatchObject([{ status: "draft", licenceNo: null }]);
  expect((await readRecords(workbook))[1]).toMatchObject({
    "Ignored: Status": "Gold",
    "What to correct": expect.stringContaining("the date 2027-03-12"),
  });
});

it("writes nothing in a dry run, with an unskipped invalid row, or after a late failure", async () => {
  const rows = [
    buildStoreRow(salesperson, { Category: "Unsaved" }),
    buildStoreRow({ username: "" }),
  ];
  const initialState = await readServerState(server);

  expect((await importStores(rows, { isDryRun: true })).counts).toEqual(
    buildCounts({ created: 1, invalid: 1 }),
  );
  await importStores(rows, { skipsInvalidRows: false });
  await expect(
    importStores(rows, { saveResult: () => Promise.reject(new Error("Injected")) }),
  ).rejects.toThrow("Injected");

  expect(await readServerState(server)).toEqual(initialState);
});
