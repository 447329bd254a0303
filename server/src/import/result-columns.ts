import { getCellText, serializeCell, type Cell } from "../spreadsheets/cells";
import { writeWorkbook, type OutputColumn } from "../spreadsheets/write-workbook";
import { COLUMNS_BY_KIND } from "./columns";
import type { ImportResult } from "./import-file";
import { isHeadingRecognized } from "./layout";
import { listRowErrors } from "./report";
import type { RowResult } from "./rows";

const ROW_NUMBER_HEADING = "Original row";
const ERROR_HEADING = "What to correct";

/** Returns a heading under which a later import reads or ignores the column as this one did. */
function getOutputHeading({ kind, report }: ImportResult, columnIndex: number): string {
  const columns = COLUMNS_BY_KIND[kind];
  const { columnIndexes, headings } = report.layout;
  const [, column] =
    Object.entries(columns).find(([key]) => columnIndexes[key] === columnIndex) ?? [];
  if (column) return column.heading;
  const heading = headings[columnIndex] ?? "";
  return isHeadingRecognized(heading, columns) ? `Ignored: ${heading}` : heading;
}

/** Writes the invalid rows with all their columns and their errors. It can be imported again. */
function writeInvalidRows(result: ImportResult): Promise<Buffer> {
  const { kind, sheet, report, rowResults } = result;
  const { headings, columnIndexes } = report.layout;
  const rows = rowResults.filter(({ errors }) => errors);
  const getCells = ({ rowNumber }: RowResult): Cell[] => sheet.rows[rowNumber - 1] ?? [];
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, getCells(row).length),
    headings.length,
  );
  const sourceColumns = Array.from({ length: columnCount }, (_, index): OutputColumn<RowResult> => {
    const formatCell = Object.values(columnIndexes).includes(index) ? serializeCell : getCellText;
    return {
      heading: getOutputHeading(result, index),
      getValue: (row) => formatCell(getCells(row)[index]),
      width: 20,
    };
  }).filter(({ heading }) => heading !== ROW_NUMBER_HEADING && heading !== ERROR_HEADING);
  const formatErrors = (row: RowResult): string =>
    listRowErrors(row, COLUMNS_BY_KIND[kind])
      .map(({ heading, message }) => `${heading}: ${message}`)
      .join(" ");
  return writeWorkbook({
    name: "Invalid rows",
    columns: [
      ...sourceColumns,
      { heading: ROW_NUMBER_HEADING, getValue: (row) => row.rowNumber, format: "integer" },
      { heading: ERROR_HEADING, getValue: formatErrors, width: 100 },
    ],
    rows,
  });
}

/** Returns the columns of `imports` that hold `result`. */
export async function buildResultColumns(
  result: ImportResult,
): Promise<{ report: string; invalid_rows_workbook: Buffer | null }> {
  return {
    report: JSON.stringify(result.report),
    invalid_rows_workbook: result.report.counts.invalid > 0 ? await writeInvalidRows(result) : null,
  };
}
