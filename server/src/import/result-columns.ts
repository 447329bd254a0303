import { getCellText, type Cell } from "../spreadsheets/cells";
import { writeWorkbook, type OutputColumn } from "../spreadsheets/write-workbook";
import { COLUMNS_BY_KIND } from "./columns";
import type { ImportResult } from "./import-file";
import { listRowErrors } from "./report";
import type { RowResult } from "./rows";

const ROW_NUMBER_HEADING = "Original row";
const ERROR_HEADING = "What to correct";

/** Writes the invalid rows with all their columns and their errors. It can be imported again. */
function writeInvalidRows({ kind, sheet, report, rowResults }: ImportResult): Promise<Buffer> {
  const { headings } = report.layout;
  const rows = rowResults.filter(({ errors }) => errors);
  const getCells = ({ rowNumber }: RowResult): Cell[] => sheet.rows[rowNumber - 1] ?? [];
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, getCells(row).length),
    headings.length,
  );
  const sourceColumns = Array.from(
    { length: columnCount },
    (_, index): OutputColumn<RowResult> => ({
      heading: headings[index] ?? "",
      getValue: (row) => getCellText(getCells(row)[index]),
      width: 20,
    }),
  ).filter(({ heading }) => heading !== ROW_NUMBER_HEADING && heading !== ERROR_HEADING);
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
