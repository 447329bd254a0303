import type { ImportColumns } from "./columns";
import type { SheetLayout } from "./layout";
import type { RowOutcome, RowResult } from "./rows";
import type { NewNames, TableImport } from "./table-import";

const SAMPLE_ROW_COUNT = 10;
const MAX_LISTED_ERROR_COUNT = 5_000;
const MAX_LISTED_VALUE_LENGTH = 200;

export interface RowError {
  rowNumber: number;
  heading: string;
  value: string;
  message: string;
}

export type RowCounts = Record<RowOutcome, number>;

/** It has no rows unless `isLayoutComplete(layout)`. */
export interface ImportReport {
  layout: SheetLayout;
  counts: RowCounts;
  newNames: NewNames;
  /** The first rows. `values` is in the order of the table's columns. */
  sampleRows: { rowNumber: number; outcome: RowOutcome; values: string[] }[];
  errors: RowError[];
  errorCount: number;
}

function truncateValue(value: string | null | undefined): string {
  return value?.slice(0, MAX_LISTED_VALUE_LENGTH) ?? "";
}

export function listRowErrors(
  { rowNumber, values, errors }: RowResult,
  columns: ImportColumns,
): RowError[] {
  if (!errors) return [];
  return Object.entries(columns).flatMap(([key, { heading }]) => {
    const message = errors[key];
    return message ? { rowNumber, heading, value: truncateValue(values[key]), message } : [];
  });
}

export function buildReport(
  layout: SheetLayout,
  columns: ImportColumns,
  { results, newNames }: Pick<TableImport, "results" | "newNames">,
): ImportReport {
  const counts = { created: 0, updated: 0, unchanged: 0, invalid: 0 };
  for (const { outcome } of results) counts[outcome]++;
  const errors = results.flatMap((result) => listRowErrors(result, columns));
  return {
    layout,
    counts,
    newNames,
    sampleRows: results.slice(0, SAMPLE_ROW_COUNT).map(({ rowNumber, outcome, values }) => ({
      rowNumber,
      outcome,
      values: Object.keys(columns).map((key) => truncateValue(values[key])),
    })),
    errors: errors.slice(0, MAX_LISTED_ERROR_COUNT),
    errorCount: errors.length,
  };
}
