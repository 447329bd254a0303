/** A cell whose original value is lost. */
export interface InvalidCell {
  text: string;
  error: string;
}

/** An empty cell is "". */
export type Cell = string | InvalidCell;

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Index 0 is the spreadsheet's row 1. */
  rows: Cell[][];
}

const MAX_EXACT_DIGIT_COUNT = 15;
/** Scientific notation, or a number of over `MAX_EXACT_DIGIT_COUNT` digits with decimal places. */
const ROUNDED_NUMBER_PATTERN = /^(?:\d(?:[.,]\d+E\+?|E\+)\d{1,3}|\d{16,}[.,]00?)$/i;
const ERROR_VALUE_PATTERN =
  /^(?:#(?:N\/A|NAME\?|(?:NULL|DIV\/0|VALUE|REF|NUM|SPILL|CALC|ERROR)!)|Err:5\d\d|#{3,})$/;

export function getCellText(cell: Cell = ""): string {
  return typeof cell === "string" ? cell : cell.text;
}

export function countValues(row: Cell[]): number {
  return row.reduce((valueCount, cell) => valueCount + (cell === "" ? 0 : 1), 0);
}

/** Returns "A" for index 0 and "AA" for index 26. */
export function formatColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? "" : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function parseColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return columnNumber - 1;
}

export function createErrorCell(text: string): InvalidCell {
  return {
    text,
    error: `The cell holds the error ${text}. Correct its formula, or type the value.`,
  };
}

function createRoundedCell(text: string): InvalidCell {
  return {
    text,
    error: `The spreadsheet has rounded this number to ${text}. Format the column as text, and type the number again.`,
  };
}

export function convertText(rawText: string): Cell {
  const text = rawText.trim();
  if (ROUNDED_NUMBER_PATTERN.test(text)) return createRoundedCell(text);
  return ERROR_VALUE_PATTERN.test(text) ? createErrorCell(text) : text;
}

export function convertNumber(value: number): Cell {
  // A spreadsheet displays 15 digits, which hides the rounding error of a formula's result.
  const displayedValue = Number(value.toPrecision(MAX_EXACT_DIGIT_COUNT));
  return Math.abs(displayedValue) < 10 ** MAX_EXACT_DIGIT_COUNT
    ? String(displayedValue)
    : createRoundedCell(displayedValue.toExponential().toUpperCase());
}

/** No imported column holds a date, so a date is text, such as 3-12, that was converted. */
export function convertDate(value: Date): InvalidCell {
  // A spreadsheet displays a date that is out of range as number signs.
  const text = Number.isNaN(value.getTime()) ? "####" : value.toISOString().replace(/T.*/, "");
  return {
    text,
    error: `The spreadsheet has turned this into the date ${text}. Format the column as text, and type the value again.`,
  };
}

/** Returns text that `convertText` reads as invalid if `cell` is invalid. */
export function serializeCell(cell: Cell = ""): string {
  if (typeof cell === "string") return cell;
  return typeof convertText(cell.text) === "string" ? "#VALUE!" : cell.text;
}
