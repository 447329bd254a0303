import { randomUUID } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";
import { generateZipBomb } from "../../../dev/server/seed/import-files";
import {
  MAX_QUEUED_TASK_COUNT,
  MAX_WORKER_COUNT,
  runWorkbookTask,
} from "../../src/admin/workbooks/run-task";
import { getImport } from "../../src/import/records";
import { MAX_FILE_BYTES } from "../../src/spreadsheets/limits";
import {
  createConsoleClient,
  expectFieldErrors,
  getRecordId,
  setUpConsole,
} from "../admin/console-client";
import { waitForAssertion } from "../support/assertions";
import { startChildProcess } from "../support/child-process";
import { listItems, queryRows, readServerState } from "../support/records";
import { waitForLockWaiters } from "../support/store-lock";
import { findFreePort } from "../support/test-environment";
import { buildCsv, buildStoreRow, buildWorkbook, readRecords } from "./files";

const { server, admin, salesperson } = setUpConsole();

const uploadStores = (content: Buffer) =>
  admin.submitForm("/admin/import/stores", { file: new File([content], "<b>华东.xlsx") });

/** Returns the import's page once its run has ended. */
async function waitForRun(page) {
  const { runId } = await waitForAssertion(async () => {
    const record = await getImport(server.database, getRecordId(page));
    expect(["checking", "importing"]).not.toContain(record.status);
    return record;
  });
  return { ...(await admin.openPage(page.path)), runId };
}

function submitAction({ path, runId }, action: string, fields = {}, client = admin) {
  return client.submitForm(`${path}/${action}`, { runId, ...fields });
}

function runTask(options) {
  const variables = { services: server.services, administrator: { command: "test" } };
  const request = { importId: randomUUID(), maxUserCount: 1 };
  return runWorkbookTask(variables, "issuePasswords", request, options);
}

async function readCompanyData() {
  const { imports, import_chunks, administrator_sessions, ...state } =
    await readServerState(server);
  return state;
}

/** Starts the import, and calls `interruptRun` after it has inserted its stores and before it commits. */
async function interruptImport(preview, client, interruptRun: () => Promise<unknown>) {
  await server.database.transaction().execute(async (transaction) => {
    await queryRows(transaction, "lock table audit_entries in share mode");
    expect((await submitAction(preview, "start", {}, client)).html).toContain("<progress");
    await waitForLockWaiters(server, 1);
    await interruptRun();
  });
  const query =
    "select from pg_stat_activity where datname = current_database() and application_name = 'awning-bulk'";
  await waitForAssertion(async () => expect(await queryRows(server.database, query)).toEqual([]));
}

it("asks for the sheet and an unrecognised column, previews, imports once and returns the invalid rows", async () => {
  const rows = [
    buildStoreRow(salesperson, { Name: "<i>Tea</i>", District: "Hillside" }),
    buildStoreRow(salesperson, { "Licence number": 913100001234567800 }),
  ];
  const data = [Object.keys(rows[0]).with(0, "店名"), ...rows.map(Object.values)];
  const sheetPage = await waitForRun(
    await uploadStores(await buildWorkbook({ East: [Object.keys(rows[0])], West: data })),
  );
  const columnPage = await waitForRun(
    await submitAction(sheetPage, "sheet", { sheetName: "West" }),
  );
  expect(columnPage.html).toContain("No column has the heading Name.");

  const preview = await waitForRun(await submitAction(columnPage, "columns", { name: "0" }));
  for (const text of [
    "&lt;i&gt;Tea",
    "&lt;b&gt;华东.xlsx",
    "New districts (1)",
    "has rounded",
    "Import 1 valid row",
  ]) {
    expect(preview.html).toContain(text);
  }
  expect((await submitAction(columnPage, "start")).html).toContain("out of date");
  expect(await listItems(salesperson, "/stores")).toEqual([]);

  const result = await waitForRun(await submitAction(preview, "start"));
  expect(result.html).toContain("Import finished");
  expect((await submitAction(result, "start")).html).toContain("out of date");
  expect(await listItems(salesperson, "/stores")).toMatchObject([{ name: "<i>Tea</i>" }]);
  expect(
    await queryRows(
      server.database,
      "select from import_chunks where import_id = $1",
      getRecordId(result),
    ),
  ).toEqual([]);
  const response = await admin.sendRequest(`${result.path}/invalid-rows`);
  expect(await readRecords(Buffer.from(await response.arrayBuffer()))).toMatchObject([
    {
      Name: rows[1].Name,
      "Licence number": "9.13100001234568E+17",
      "Original row": 3,
      "What to correct": expect.stringContaining("Licence number: "),
    },
  ]);
});

it("names the cause of a refused file and changes no data", async () => {
  const initialData = await readCompanyData();
  expectFieldErrors(await admin.submitForm("/admin/import/stores", { file: new File([], "") }), {
    file: "Choose an .xlsx or CSV file.",
  });
  const sizeErrors = { file: expect.stringContaining("larger than 20 MB") };
  expectFieldErrors(await uploadStores(Buffer.alloc(MAX_FILE_BYTES + 1)), sizeErrors, 413);
  expect((await waitForRun(await uploadStores(generateZipBomb()))).html).toContain(
    "unpacks to more than 300 MB",
  );
  expect(await readCompanyData()).toEqual(initialData);
});

it("changes no data when an import is cancelled", async () => {
  const preview = await waitForRun(await uploadStores(buildCsv([buildStoreRow(salesperson)])));
  const initialData = await readCompanyData();

  await interruptImport(preview, admin, () => submitAction(preview, "discard"));

  expect(await readCompanyData()).toEqual(initialData);
  expect((await admin.openPage(preview.path)).status).toBe(404);
});

it("changes no data when the importing server is killed, and another process can retry", async () => {
  const port = String(await findFreePort());
  const child = startChildProcess(process.execPath, ["--import", "tsx", "server/src/main.ts"], {
    ...server.variables,
    PORT: port,
    LOG_LEVEL: "info",
  });
  onTestFinished(() => child.stop());
  const preview = await waitForRun(await uploadStores(buildCsv([buildStoreRow(salesperson)])));
  await child.waitForOutput("Server listening");
  const otherClient = createConsoleClient(`http://127.0.0.1:${port}`);
  await otherClient.signIn(await server.createAdministrator());
  const initialData = await readCompanyData();

  // The worker shares the server's standard error, so this also waits for the worker to exit.
  await interruptImport(preview, otherClient, () => child.terminateCommand("SIGKILL"));

  expect(await readCompanyData()).toEqual(initialData);
  await queryRows(server.database, "update imports set updated_at = now() - interval '1 minute'");
  const failure = await waitForRun(preview);
  expect(failure.html).toContain("The server stopped");
  expect((await waitForRun(await submitAction(failure, "check"))).html).toContain("Import 1 row");
});

it("downloads an export, and rejects a reversed date range", async () => {
  const fields = { kind: "metrics", from: "2026-01-01", to: "2026-01-31" };
  const response = await admin.sendRequest("/admin/export", {
    method: "POST",
    body: new URLSearchParams(fields),
  });

  expect(response.headers.get("content-disposition")).toContain(
    "awning-figures-2026-01-01-to-2026-01-31.xlsx",
  );
  expect(await readRecords(Buffer.from(await response.arrayBuffer()))).toContainEqual(
    expect.objectContaining({ Name: "Lin Wei", Approvals: 0 }),
  );
  expectFieldErrors(await admin.submitForm("/admin/export", { ...fields, to: "2025-12-31" }), {
    to: "The last day can't be before the first day.",
  });
});

it.each([
  [{ timeoutMs: 0 }, "took too long"],
  [{ maxHeapMegabytes: 8 }, "needs more memory"],
  [{ signal: AbortSignal.abort() }, "cancelled"],
])("stops a worker with the options %j", async (options, expectedMessage) => {
  await expect(runTask(options)).rejects.toThrow(expectedMessage);
});

it("refuses a task while every worker is busy and the queue is full", async () => {
  const controller = new AbortController();
  const results = Promise.allSettled(
    Array.from({ length: MAX_WORKER_COUNT + MAX_QUEUED_TASK_COUNT }, () =>
      runTask({ signal: controller.signal }),
    ),
  );

  await expect(runTask({})).rejects.toThrow("busy with other files");

  controller.abort();
  for (const { reason } of await results) expect(reason.message).toBe("This was cancelled.");
});
