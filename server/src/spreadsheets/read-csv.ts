import Papa from "papaparse";
import { convertText, countValues, type Cell, type Sheet } from "./cells";
import { assertRowCount, SpreadsheetError } from "./limits";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64 * 1024;
/** Excel's limit, which bounds the memory that a file of empty lines takes. */
const MAX_LINE_COUNT = 1_048_576;
/** Excel reads this line as a setting and does not display it as a row. */
const DELIMITER_LINE_PATTERN = /^sep=.\n/i;
/** Programs write `="007"` or `'007` to keep digits as text, and `1001.00` for a whole number. */
const DECORATED_VALUE_PATTERN = /^="(.*)"$|^'(\+?\d+)$|^(\d{3,15})[.,]00?$/;

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch {
    throw new SpreadsheetError(
      "This file is neither an .xlsx workbook nor CSV in UTF-8. Open it in your spreadsheet program and save it as .xlsx, without a password.",
    );
  }
}

/** Returns the most delimiters that rows of one length have together. Title rows do not count. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const scoreByLength = new Map<number, number>();
  for (const { length } of Papa.parse<string[]>(sample, { delimiter }).data) {
    scoreByLength.set(length, (scoreByLength.get(length) ?? 0) + length - 1);
  }
  return Math.max(...scoreByLength.values());
}

/** Papa Parse's own guess fails when there are title rows above the table. */
function selectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(content: Uint8Array): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, "\n").replace(DELIMITER_LINE_PATTERN, "");
  const rows: Cell[][] = [];
  let valueRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text),
    newline: "\n",
    step: ({ data, errors }) => {
      if (errors.length > 0) {
        throw new SpreadsheetError(
          `Row ${rows.length + 1} has a stray or unclosed quotation mark ("), so the rows after it can't be told apart. Correct it, or save the file as .xlsx.`,
        );
      }
      const row = data.map((value) =>
        convertText(value.replace(DECORATED_VALUE_PATTERN, "$1$2$3")),
      );
      if (countValues(row) > 0) assertRowCount(++valueRowCount);
      if (rows.push(row) > MAX_LINE_COUNT) assertRowCount(rows.length);
    },
  });
  return { name: null, rows };
}
