import type { Sheet } from "./cells";
import { FILE_SIZE_MESSAGE, MAX_FILE_BYTES, SpreadsheetError } from "./limits";
import { readCsv } from "./read-csv";
import { readWorkbook } from "./read-workbook";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

/** Returns the visible sheets that have a value. The content decides the format, not the file name. */
export async function readSheets(content: Buffer): Promise<[Sheet, ...Sheet[]]> {
  if (content.length > MAX_FILE_BYTES) throw new SpreadsheetError(FILE_SIZE_MESSAGE);
  const isWorkbook = ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length));
  const sheets = isWorkbook ? await readWorkbook(content) : [readCsv(content)];
  const [firstSheet, ...otherSheets] = sheets.filter(({ rows }) =>
    rows.some((row) => row.some(Boolean)),
  );
  if (!firstSheet) throw new SpreadsheetError("This file is empty.");
  return [firstSheet, ...otherSheets];
}
