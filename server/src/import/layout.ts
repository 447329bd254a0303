import {
  countValues,
  formatColumnLetters,
  getCellText,
  type Cell,
  type Sheet,
} from "../spreadsheets/cells";
import { SpreadsheetError } from "../spreadsheets/limits";
import type { ImportColumn, ImportColumns } from "./columns";
import { foldLabel } from "./names";

/** The heading row is one of a sheet's first rows that have a value. */
const MAX_HEADING_CANDIDATE_COUNT = 50;
const MIN_RECOGNIZED_HEADING_COUNT = 2;
const MAX_HEADING_LENGTH = 100;

/** A sheet's column index by column key. Null means that the sheet has no such column. */
export type ColumnIndexes = Partial<Record<string, number | null>>;

/** The user's choices, which replace what is recognised. */
export interface LayoutSelection {
  sheetName?: string;
  columnIndexes?: ColumnIndexes;
}

export interface SheetLayout {
  /** Empty for a CSV file. */
  sheetNames: string[];
  sheetName: string | null;
  /** The sheets that have every required column, if there are several and none was selected. */
  ambiguousSheetNames: string[];
  headingRowIndex: number;
  headings: string[];
  columnIndexes: ColumnIndexes;
  /** Sentences about the missing and the ambiguous columns. */
  columnErrors: string[];
}

/** Turns "Status (optional)" into "Status". */
function removeAnnotation(heading: string): string {
  return heading.replace(/(?<=\S)\s*[(（[].*/s, "");
}

function getHeadings(row: Cell[] = []): string[] {
  return row.map((cell) => getCellText(cell).slice(0, MAX_HEADING_LENGTH).replace(/\s+/g, " "));
}

function findColumnIndexes(headings: string[], { heading, aliases = [] }: ImportColumn): number[] {
  const findIndexes = (texts: string[], names: string[]): number[] => {
    const expectedTexts = names.map(foldLabel);
    return texts.flatMap((text, index) => (expectedTexts.includes(foldLabel(text)) ? index : []));
  };
  const exactIndexes = findIndexes(headings, [heading]);
  return exactIndexes.length > 0
    ? exactIndexes
    : findIndexes(headings.map(removeAnnotation), [heading, ...aliases]);
}

export function isHeadingRecognized(heading: string, columns: ImportColumns): boolean {
  return Object.values(columns).some((column) => findColumnIndexes([heading], column).length > 0);
}

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))] as Item;
}

/** Returns the row with the most required headings or, without any, the first wide enough row. */
function findHeadingRow(
  { rows }: Sheet,
  requiredColumns: ImportColumn[],
): { rowIndex: number; recognizedCount: number } {
  const candidates = [];
  for (const [rowIndex, row] of rows.entries()) {
    const valueCount = countValues(row);
    if (valueCount === 0) continue;
    const headings = getHeadings(row);
    const recognizedCount = requiredColumns.filter(
      (column) => findColumnIndexes(headings, column).length > 0,
    ).length;
    candidates.push({ rowIndex, recognizedCount, valueCount });
    if (recognizedCount === requiredColumns.length) break;
    if (candidates.length === MAX_HEADING_CANDIDATE_COUNT) break;
  }
  const bestCandidate = findMaximum(candidates, ({ recognizedCount }) => recognizedCount);
  return bestCandidate.recognizedCount >= MIN_RECOGNIZED_HEADING_COUNT
    ? bestCandidate
    : findMaximum(candidates, ({ valueCount }) => Math.min(valueCount, requiredColumns.length));
}

function mapColumns(
  headings: string[],
  columns: ImportColumns,
  selectedIndexes: ColumnIndexes = {},
): Pick<SheetLayout, "columnIndexes" | "columnErrors"> {
  const columnIndexes: ColumnIndexes = {};
  const columnErrors: string[] = [];
  const missingHeadings: string[] = [];
  for (const [key, column] of Object.entries(columns)) {
    const selectedIndex = selectedIndexes[key];
    const indexes =
      selectedIndex === undefined
        ? findColumnIndexes(headings, column)
        : [selectedIndex]
            .filter((index) => index !== null)
            .filter((index) => index < headings.length);
    columnIndexes[key] = indexes.length === 1 ? indexes[0] : null;
    if (indexes.length > 1) {
      const letters = indexes.map(formatColumnLetters).join(" and ");
      columnErrors.push(`Columns ${letters} could each be ${column.heading}.`);
    } else if (indexes.length === 0 && !column.isOptional) {
      missingHeadings.push(column.heading);
    }
  }
  if (missingHeadings.length > 0) {
    const list = new Intl.ListFormat("en-GB", { type: "disjunction" }).format(missingHeadings);
    columnErrors.unshift(`No column has the heading ${list}.`);
  }
  return { columnIndexes, columnErrors };
}

/** Finds the sheet, the heading row and the columns that hold a table of `columns`. */
export function findLayout(
  sheets: Sheet[],
  columns: ImportColumns,
  selection: LayoutSelection,
): { sheet: Sheet; layout: SheetLayout } {
  const requiredColumns = Object.values(columns).filter((column) => !column.isOptional);
  const sheetNames = sheets.flatMap(({ name }) => name ?? []);
  const candidates = sheets
    .filter(({ name }) => selection.sheetName === undefined || name === selection.sheetName)
    .map((sheet) => ({ sheet, ...findHeadingRow(sheet, requiredColumns) }));
  if (candidates.length === 0) {
    const advice =
      sheetNames.length > 0 ? `It has: ${sheetNames.join(", ")}.` : "It is a CSV file.";
    throw new SpreadsheetError(
      `This file has no sheet “${String(selection.sheetName)}”. ${advice}`,
    );
  }
  const completeSheetNames = candidates
    .filter(({ recognizedCount }) => recognizedCount === requiredColumns.length)
    .flatMap(({ sheet }) => sheet.name ?? []);
  const { sheet, rowIndex } = findMaximum(candidates, ({ recognizedCount }) => recognizedCount);
  const headings = getHeadings(sheet.rows[rowIndex]);
  return {
    sheet,
    layout: {
      sheetNames,
      sheetName: sheet.name,
      ambiguousSheetNames: completeSheetNames.length > 1 ? completeSheetNames : [],
      headingRowIndex: rowIndex,
      headings,
      ...mapColumns(headings, columns, selection.columnIndexes),
    },
  };
}

export function isLayoutComplete({ ambiguousSheetNames, columnErrors }: SheetLayout): boolean {
  return ambiguousSheetNames.length === 0 && columnErrors.length === 0;
}

export function listIgnoredHeadings({ headings, columnIndexes }: SheetLayout): string[] {
  const usedIndexes = Object.values(columnIndexes);
  return headings.filter((heading, index) => heading !== "" && !usedIndexes.includes(index));
}
