import { zipSync } from "fflate";
import readXlsxFile, { type CellValue } from "read-excel-file/node";
import {
  convertDate,
  convertNumber,
  convertText,
  createErrorCell,
  type Cell,
  type Sheet,
} from "./cells";
import { SpreadsheetError } from "./limits";
import {
  applyIdentifierMasks,
  assertSheetSize,
  ERROR_MARKER,
  getIdentifierMaskByStyle,
  listMergedRanges,
  markErrorCells,
  removeNamespacePrefix,
  type MergedRange,
} from "./sheet-xml";
import {
  getPartText,
  listSheetReferences,
  unpackWorkbook,
  type WorkbookParts,
} from "./unpack-workbook";

const EMPTY_SHEET_XML = Buffer.from("<worksheet><sheetData/></worksheet>");

const UNCALCULATED_CELL: Cell = {
  text: "#N/A",
  error:
    "This formula has no saved result. Open the file in your spreadsheet program and save it again.",
};

function convertValue(value: CellValue | null): Cell {
  if (value === null) return "";
  if (typeof value === "number") return convertNumber(value);
  if (typeof value === "boolean") return String(value).toUpperCase();
  if (value instanceof Date) return convertDate(value);
  if (!value.startsWith(ERROR_MARKER)) return convertText(value);
  return value === ERROR_MARKER ? UNCALCULATED_CELL : createErrorCell(value.slice(1));
}

/** Rewrites the sheets in `parts`, and returns each one's merged ranges. A hidden sheet is emptied. */
function prepareSheets(parts: WorkbookParts): MergedRange[][] {
  const maskByStyle = getIdentifierMaskByStyle(getPartText(parts, "xl/styles.xml"));
  return listSheetReferences(parts).map(({ path, isHidden }) => {
    const content = (isHidden ? undefined : parts.get(path)) ?? EMPTY_SHEET_XML;
    // Only ASCII markup is rewritten, so Latin-1 keeps the bytes and halves the memory.
    const xml = removeNamespacePrefix(content.toString("latin1"));
    assertSheetSize(xml);
    const preparedXml = applyIdentifierMasks(markErrorCells(xml), maskByStyle);
    parts.set(path, preparedXml === xml ? content : Buffer.from(preparedXml, "latin1"));
    return listMergedRanges(xml);
  });
}

async function prepareWorkbook(
  content: Buffer,
): Promise<{ archive: Buffer; mergedRangesBySheet: MergedRange[][] }> {
  const parts = await unpackWorkbook(content);
  const mergedRangesBySheet = prepareSheets(parts);
  const { buffer } = zipSync(Object.fromEntries(parts), { level: 0 });
  return { archive: Buffer.from(buffer), mergedRangesBySheet };
}

/** A cell that is merged across rows, such as a team beside its members, applies to each of them. */
function fillMergedCells(rows: Cell[][], ranges: MergedRange[]): void {
  for (const { columnIndex, firstRowIndex, lastRowIndex } of ranges) {
    const cell = rows[firstRowIndex]?.[columnIndex];
    if (!cell) continue;
    for (const row of rows.slice(firstRowIndex, lastRowIndex + 1)) {
      if (row.some(Boolean)) row[columnIndex] = cell;
    }
  }
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    const { archive, mergedRangesBySheet } = await prepareWorkbook(content);
    return (await readXlsxFile(archive)).map(({ sheet: name, data }, sheetIndex) => {
      // A chart sheet has no data.
      const rows = (data as typeof data | undefined)?.map((row) => row.map(convertValue)) ?? [];
      fillMergedCells(rows, mergedRangesBySheet[sheetIndex] ?? []);
      return { name, rows };
    });
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError(
      "This file is damaged, or isn't an .xlsx workbook. Open it in your spreadsheet program and save it as .xlsx.",
      { cause: error },
    );
  }
}
