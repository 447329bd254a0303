import type { ImportKind } from "../database/schema/imports";
import { writeWorkbook } from "../spreadsheets/write-workbook";
import { COLUMNS_BY_KIND, IMPORT_LABELS } from "./columns";

/** Its columns are formatted as text, so that a spreadsheet keeps long numbers and leading zeros. */
export function writeTemplate(kind: ImportKind): Promise<Buffer> {
  const columns = Object.values(COLUMNS_BY_KIND[kind]).map((column) => ({
    ...column,
    getValue: () => null,
  }));
  return writeWorkbook({ name: IMPORT_LABELS[kind], columns, rows: [] });
}
