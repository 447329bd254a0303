import { parseColumnLetters } from "./cells";
import { assertRowCount, MAX_CELL_COUNT, SpreadsheetError } from "./limits";
import { listElements, parseAttributes } from "./xml";

// read-excel-file has no size limit, reads an error cell or an uncalculated formula as empty, and
// ignores number formats and merged cells. These functions read them from the sheet's XML.

/** A noncharacter that starts the text of an error cell. Alone, it is an uncalculated formula. */
export const ERROR_MARKER = "\ufdd0";
const ESCAPED_ERROR_MARKER = "_xFDD0_";

const FORMULA = String.raw`<f\b[^<>]*?(?:/>|>[^<]*</f>)\s*`;
const VALUE_CELL_PATTERN = new RegExp(
  String.raw`\br="([A-Z]+)(\d+)"[^<>]*>\s*(?:${FORMULA})?<(?:is>|v>[^<])`,
  "g",
);
const UNCALCULATED_CELL_PATTERN = new RegExp(
  String.raw`<c\s([^<>]*)>\s*${FORMULA}(<v\s*/>|<v></v>)?\s*</c>`,
  "g",
);

/** In a number format: quotation marks, escapes, padding, and the sections for other than positive numbers. */
const FORMAT_SYNTAX_PATTERN = /&quot;|\\|_.|;.*/g;

/** The rows that a merged cell covers in its first column. */
export interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** Matches a cell that has `attribute`, and captures its attributes and its value. */
function createCellPattern(attribute: string): RegExp {
  return new RegExp(
    String.raw`<c\s([^<>]*\b${attribute}[^<>]*)>\s*(?:${FORMULA})?<v>([^<]*)</v>\s*</c>`,
    "g",
  );
}

function buildTextCell(attributes: string, text: string): string {
  return `<c r="${parseAttributes(attributes).r ?? ""}" t="str"><v>${text}</v></c>`;
}

export function removeNamespacePrefix(xml: string): string {
  const prefix = /<(\w+:)?worksheet\b/.exec(xml)?.[1];
  return prefix ? xml.replaceAll(`<${prefix}`, "<").replaceAll(`</${prefix}`, "</") : xml;
}

export function assertSheetSize(xml: string): void {
  let valueRowCount = 0;
  let lastRow = "";
  let lastColumn = "A";
  for (const [, column = "", row = ""] of xml.matchAll(VALUE_CELL_PATTERN)) {
    if (row !== lastRow) assertRowCount(++valueRowCount);
    lastRow = row;
    if (column.length > 1 && parseColumnLetters(column) > parseColumnLetters(lastColumn)) {
      lastColumn = column;
    }
  }
  if (Number(lastRow) * (parseColumnLetters(lastColumn) + 1) > MAX_CELL_COUNT) {
    throw new SpreadsheetError(
      `This workbook is too large: it has values as far as column ${lastColumn} and row ${lastRow}. Delete the rows and columns that you don't need.`,
    );
  }
}

/** Rewrites error cells and uncalculated formulas as text that starts with `ERROR_MARKER`. */
export function markErrorCells(xml: string): string {
  if (!xml.includes('t="e"') && !/<f\b/.test(xml)) return xml;
  return xml
    .replace(createCellPattern('t="e"'), (_, attributes: string, value: string) =>
      buildTextCell(attributes, ESCAPED_ERROR_MARKER + value),
    )
    .replace(UNCALCULATED_CELL_PATTERN, (cell, attributes: string, emptyValue?: string) => {
      const isEmptyText = emptyValue !== undefined && attributes.includes('t="str"');
      return isEmptyText ? cell : buildTextCell(attributes, ESCAPED_ERROR_MARKER);
    });
}

/** Returns the display of 0, such as 00000 or E-0000, for each style that formats identifiers. */
export function getIdentifierMaskByStyle(stylesXml: string): Map<string, string> {
  const formatById = new Map(
    listElements(stylesXml, "numFmt").map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  const maskByStyle = new Map<string, string>();
  listElements(stylesXml.split("cellXfs")[1] ?? "", "xf").forEach(({ numFmtId }, styleIndex) => {
    const mask = formatById.get(numFmtId)?.replace(FORMAT_SYNTAX_PATTERN, "") ?? "";
    if (/^(?:[A-Z]+-?|0)0+$/i.test(mask)) maskByStyle.set(String(styleIndex), mask);
  });
  return maskByStyle;
}

/** Rewrites a number that is displayed with leading letters or zeros as that text. */
export function applyIdentifierMasks(xml: string, maskByStyle: Map<string, string>): string {
  if (maskByStyle.size === 0) return xml;
  const pattern = createCellPattern(`s="(?:${[...maskByStyle.keys()].join("|")})"`);
  return xml.replace(pattern, (cell, attributes: string, value: string) => {
    const { s: style = "", t: type = "n" } = parseAttributes(attributes);
    const mask = maskByStyle.get(style);
    if (!mask || type !== "n" || !/^\d{1,15}$/.test(value)) return cell;
    const text = mask.replace(/0+$/, (zeros) => value.padStart(zeros.length, "0"));
    return buildTextCell(attributes, text);
  });
}

export function listMergedRanges(xml: string): MergedRange[] {
  const references = xml.matchAll(/<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g);
  return Array.from(references, ([, column = "", firstRow, lastRow]) => ({
    columnIndex: parseColumnLetters(column),
    firstRowIndex: Number(firstRow) - 1,
    lastRowIndex: Number(lastRow) - 1,
  }));
}
