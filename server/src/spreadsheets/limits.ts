/** A failure that the user can correct. `message` is shown to them. */
export class SpreadsheetError extends Error {}

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
/** Non-empty rows of one sheet, besides its heading row. */
export const MAX_ROW_COUNT = 200_000;
/** An exported sheet of `MAX_ROW_COUNT` stores has about 180 MB of XML. */
export const MAX_UNPACKED_BYTES = 300 * MEGABYTE;
/** Cells from A1 to the last row and column with a value, all of which the reader allocates. */
export const MAX_CELL_COUNT = 30_000_000;

export const FILE_SIZE_MESSAGE = `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`;
export const UNPACKED_SIZE_MESSAGE = `This workbook is too large: it unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Split it into smaller files.`;

/** `rowCount` includes the heading row. */
export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT + 1) return;
  throw new SpreadsheetError(
    `This file has more than ${MAX_ROW_COUNT.toLocaleString("en")} rows. Split it into smaller files.`,
  );
}
