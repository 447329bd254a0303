import { randomUUID } from "node:crypto";
import { unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";
import writeXlsxFile from "write-excel-file/node";
import { formatRowErrors } from "../../src/import/command-output";
import { importFile } from "../../src/import/import-file";

/** Test files share this counter. With a fixed digit count, names sort in creation order. */
let sequenceNumber = 100_000;

export function buildStaffRow(values = {}) {
  const number = ++sequenceNumber;
  return {
    Name: `Person ${number}`,
    "Employee number": `N${number}`,
    Phone: "13900000001",
    "E-mail": `person${number}@example.com`,
    Team: "Imported team",
    Roles: "Salesperson",
    Username: "",
    ...values,
  };
}

export function buildStoreRow(owner, values = {}) {
  return {
    Name: `Kiosk ${++sequenceNumber}`,
    Category: "Grocery",
    "Contact name": "Zhou Min",
    "Contact phone": "13800000142",
    Address: "18 Canal Street",
    District: "Harbour",
    Owner: owner.username,
    "Licence number": "",
    Status: "",
    ...values,
  };
}

export function buildCsv(rows) {
  return Buffer.from(Papa.unparse(rows));
}

export function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(sheets).toBuffer();
}

export function editWorkbookPart(workbook: Buffer, path: string, editXml: (xml: string) => string) {
  const parts = unzipSync(workbook);
  parts[path] = Buffer.from(editXml(Buffer.from(parts[path]).toString()));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

/** Returns the first sheet's rows as objects, by heading. */
export async function readRecords(workbook: Buffer | string) {
  const [headings, ...rows] = await readSheet(workbook);
  return rows.map((row) =>
    Object.fromEntries(headings.map((heading, index) => [heading, row[index]])),
  );
}

/** Imports the valid `rows`, or a file's content, in this process. `errors` has the command's lines. */
export async function importRows(server, kind, rows, options = {}) {
  const importId = randomUUID();
  const fileName = "rows.csv";
  const result = await importFile(
    server.services,
    { command: "test" },
    {
      importId,
      kind,
      fileName,
      content: Buffer.isBuffer(rows) ? rows : buildCsv(rows),
      selection: {},
      isDryRun: false,
      skipsInvalidRows: true,
      saveResult: (transaction) =>
        transaction
          .insertInto("imports")
          .values({ id: importId, kind, status: "imported", file_name: fileName })
          .execute(),
      ...options,
    },
  );
  return { ...result.report, importId, errors: formatRowErrors(result) };
}

export function buildCounts(counts) {
  return { created: 0, updated: 0, unchanged: 0, invalid: 0, ...counts };
}
