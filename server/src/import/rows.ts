import { getFieldErrors } from "@awning/contract";
import type * as z from "zod";
import { getCellText, type Cell, type Sheet } from "../spreadsheets/cells";
import type { SheetLayout } from "./layout";
import { foldText } from "./names";

export type RowErrors<Key extends string = string> = Partial<Record<Key, string>>;

export interface SourceRow<Key extends string = string> {
  /** The number that the spreadsheet displays. */
  rowNumber: number;
  values: Record<Key, string>;
  /** Errors of cells whose value is lost. */
  cellErrors?: RowErrors<Key>;
}

export type RowOutcome = "created" | "updated" | "unchanged" | "invalid";

export interface RowResult<Key extends string = string> {
  rowNumber: number;
  outcome: RowOutcome;
  /** The values as they were understood or, if the row is invalid, as they were read. */
  values: Record<Key, string | null>;
  errors?: RowErrors<Key>;
}

const SHIFTED_ROW_ERROR =
  "This row has more values than there are headings, so some are in the wrong column. In CSV, put quotation marks around a value that contains the separator.";

/** Returns the CSV rows that an unquoted separator has split into more than `headingCount` values. */
function findShiftedRows(dataRows: Cell[][], headingCount: number): Set<Cell[]> {
  const rows = dataRows.filter((cells) => cells.some(Boolean));
  const longRows = rows.filter((cells) => cells.length > headingCount);
  // Some programs end every data row with a separator.
  return new Set(
    longRows.length === rows.length
      ? longRows.filter((cells) => cells.slice(headingCount).some(Boolean))
      : longRows,
  );
}

/** Skips rows that are empty in every imported column, and repetitions of the heading row. */
export function extractRows(sheet: Sheet, layout: SheetLayout): SourceRow[] {
  const headingCells = sheet.rows[layout.headingRowIndex] ?? [];
  const columns = Object.entries(layout.columnIndexes)
    .map(([key, index]) => ({ key, index: index ?? -1 }))
    .toSorted((left, right) => left.index - right.index);
  const getCell = (cells: Cell[], index: number): Cell => (index < 0 ? "" : (cells[index] ?? ""));
  const csvRows = sheet.name === null ? sheet.rows.slice(layout.headingRowIndex + 1) : [];
  const shiftedRows = findShiftedRows(csvRows, headingCells.length);
  const sourceRows: SourceRow[] = [];
  sheet.rows.forEach((cells, rowIndex) => {
    if (rowIndex <= layout.headingRowIndex) return;
    if (columns.every(({ index }) => getCell(cells, index) === "")) return;
    if (columns.every(({ index }) => getCell(cells, index) === getCell(headingCells, index)))
      return;
    const row: SourceRow = { rowNumber: rowIndex + 1, values: {} };
    if (shiftedRows.has(cells)) {
      row.cellErrors = { [columns.at(-1)?.key as string]: SHIFTED_ROW_ERROR };
    }
    for (const { key, index } of columns) {
      const cell = getCell(cells, index);
      row.values[key] = getCellText(cell);
      if (typeof cell !== "string") row.cellErrors = { ...row.cellErrors, [key]: cell.error };
    }
    sourceRows.push(row);
  });
  return sourceRows;
}

/** Applies the rules for typed input. A cell's own error replaces the rule's, since it is the cause. */
export function parseRow<Key extends string, Values>(
  schema: z.ZodType<Values>,
  { values, cellErrors }: SourceRow<Key>,
): { data: Values; errors?: undefined } | { data?: undefined; errors: RowErrors<Key> } {
  const { success, data, error } = schema.safeParse(values);
  if (success && !cellErrors) return { data };
  return { errors: { ...(error && getFieldErrors(error)), ...cellErrors } };
}

export function createInvalidResult<Key extends string>(
  { rowNumber, values }: SourceRow<Key>,
  errors: RowErrors<Key>,
): RowResult<Key> {
  return { rowNumber, outcome: "invalid", values, errors };
}

/** A row that repeats an earlier row has its errors, or is unchanged. One that contradicts it is invalid. */
export function compareRepeatedRow<Key extends string>(
  row: SourceRow<Key>,
  values: RowResult<Key>["values"],
  earlierResult: Pick<RowResult<Key>, "rowNumber" | "values" | "errors">,
  recordName: string,
): RowResult<Key> {
  const differentKey = (Object.keys(values) as Key[]).find(
    (key) => foldText(values[key] ?? "") !== foldText(earlierResult.values[key] ?? ""),
  );
  if (!differentKey) {
    return earlierResult.errors
      ? createInvalidResult(row, earlierResult.errors)
      : { rowNumber: row.rowNumber, outcome: "unchanged", values };
  }
  const message = `Row ${earlierResult.rowNumber} is the same ${recordName} but has another value here. Keep one of the two rows.`;
  return createInvalidResult(row, { [differentKey]: message } as RowErrors<Key>);
}
