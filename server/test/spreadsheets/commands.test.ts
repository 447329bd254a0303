import { mkdtemp, readdir, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { runWithConnection } from "../../src/database/connect";
import { startChildProcess } from "../support/child-process";
import { createTestEnvironment } from "../support/test-environment";
import { buildCsv, buildStaffRow, readRecords } from "./files";

let environment;
let directory: string;

beforeAll(async () => {
  environment = await createTestEnvironment();
  directory = await mkdtemp(join(tmpdir(), "awning-commands-"));
});

afterAll(() => Promise.all([environment.destroy(), rm(directory, { recursive: true })]));

function runNpm(...parameters: string[]) {
  const { DATABASE_URL, COMPANY_TIME_ZONE } = environment.variables;
  return startChildProcess("npm", ["run", "--silent", ...parameters], {
    DATABASE_URL,
    COMPANY_TIME_ZONE,
  }).completion;
}

async function queryDatabase(text: string) {
  return (
    await runWithConnection(environment.variables.DATABASE_URL, (client) => client.query(text))
  ).rows;
}

it("imports into an empty database, delivers the passwords once and exports", async () => {
  const [filePath, passwordsPath, exportPath] = ["staff.csv", "passwords.xlsx", "export.xlsx"].map(
    (name) => join(directory, name),
  );
  const validRow = buildStaffRow();
  await writeFile(
    filePath,
    `Staff list\n\n${buildCsv([validRow, buildStaffRow({ Phone: "139" })])}`,
  );
  const runImport = (...options: string[]) => runNpm("import", "--", "staff", filePath, ...options);
  const buildOutput = (created: number, unchanged: number) =>
    `row 5, Phone: Enter all 11 digits.\ncreated ${created}, updated 0, unchanged ${unchanged}, invalid 1\n`;

  expect(await runImport()).toMatchObject({ exitCode: 1, stdout: buildOutput(0, 0) });
  expect(
    await runImport("--skip-invalid", "--dry-run", "--passwords", passwordsPath),
  ).toMatchObject({ exitCode: 0, stdout: buildOutput(1, 0) });
  await writeFile(exportPath, "");
  expect(await runImport("--skip-invalid", "--passwords", exportPath)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Cannot write --passwords"),
  });
  expect([await queryDatabase("table users"), await readdir(directory)]).toEqual([
    [],
    ["export.xlsx", "staff.csv"],
  ]);

  expect(await runImport("--skip-invalid")).toMatchObject({
    exitCode: 0,
    stdout: buildOutput(1, 0),
    stderr: expect.stringContaining("Staff without a password yet: 1."),
  });
  expect(await runImport("--skip-invalid", "--passwords", passwordsPath)).toMatchObject({
    exitCode: 0,
    stdout: buildOutput(0, 1),
  });
  expect(await readRecords(passwordsPath)).toMatchObject([
    { Name: validRow.Name, "Temporary password": expect.stringMatching(/^\w{16}$/) },
  ]);
  expect((await stat(passwordsPath)).mode & 0o777).toBe(0o600);

  expect(await runNpm("export", "--", "staff", exportPath)).toMatchObject({ exitCode: 0 });
  expect(await readRecords(exportPath)).toEqual([
    { ...validRow, Username: validRow["Employee number"].toLowerCase(), Status: "Active" },
  ]);
  expect(
    await queryDatabase(
      "select actor_name, subject_name from audit_entries where action like 'file.%' order by sequence_number",
    ),
  ).toEqual([
    { actor_name: "npm run import", subject_name: "staff from staff.csv" },
    { actor_name: "npm run import", subject_name: "staff from staff.csv" },
    { actor_name: "npm run import", subject_name: "temporary passwords" },
    { actor_name: "npm run export", subject_name: "staff" },
  ]);
}, 180_000);

it.each([
  ["import -- teams a.csv", "Usage: npm run import"],
  ["import -- staff missing.csv", "Cannot read"],
  ["import -- staff a.csv --passwords b.csv", "--passwords: The file's name must end in .xlsx"],
  ["export metrics a.xlsx --from=2026-02-01", "npm took --from as its own option"],
  ["export -- metrics a.xlsx --from 2026-02-30 --to 2026-03-01", "--from: Enter a date"],
])("exits 1 with a message for npm run %s", async (command, expectedMessage) => {
  expect(await runNpm(...command.split(" "))).toMatchObject({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringMatching(`^${expectedMessage}`),
  });
});
