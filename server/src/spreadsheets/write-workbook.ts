import { unzipSync, Zip } from "fflate";
import writeXlsxFile from "write-excel-file/universal";
import {
  convertDateToSerialNumber,
  escapeXString,
  sanitizeTextContent,
} from "write-excel-file/utility";
import { formatColumnLetters } from "./cells";
import { SpreadsheetError } from "./limits";
import { listElements } from "./xml";
import { ZlibZipEntry } from "./zlib-zip-entry";

// write-excel-file holds about 7 KB per row in memory. So it writes only the headings and one row
// of styles, and the data rows are streamed into that workbook.

const NUMBER_FORMATS = {
  text: "@",
  integer: "0",
  decimal: "0.0",
  percentage: "0%",
  date: "yyyy-mm-dd",
  dateTime: "yyyy-mm-dd hh:mm",
};
const SHEET_PATH = "xl/worksheets/sheet1.xml";
const MAX_SHEET_ROW_COUNT = 1_048_576;
const DEFAULT_COLUMN_WIDTH = 16;
/** In characters. It leaves room for the filter button beside a heading. */
const HEADING_PADDING = 5;
/** Most text needs no escaping, which is slow. */
const PLAIN_TEXT_PATTERN = /^[\p{L}\d ,.@-]*$/u;
const XML_CHUNK_LENGTH = 256 * 1024;

/** A string is always a text cell, never a formula. A date is displayed with its UTC fields. */
type OutputValue = string | number | Date | null | undefined;

export interface OutputColumn<Row> {
  heading: string;
  getValue: (row: Row) => OutputValue;
  /** `text` by default. It also applies to what a user later types into the column. */
  format?: keyof typeof NUMBER_FORMATS;
  /** In characters. */
  width?: number;
}

export interface OutputSheet<Row> {
  name: string;
  columns: OutputColumn<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
}

async function writeEmptyWorkbook<Row>({ name, columns }: OutputSheet<Row>): Promise<Buffer> {
  const headingRow = columns.map(({ heading }) => ({
    value: heading,
    fontWeight: "bold" as const,
  }));
  const styleRow = columns.map(({ format = "text" }) => ({
    type: Number,
    format: NUMBER_FORMATS[format],
  }));
  const workbook = await writeXlsxFile([headingRow, styleRow], {
    sheet: name,
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } },
    columns: columns.map(({ heading, width = DEFAULT_COLUMN_WIDTH }) => ({
      width: Math.max(width, heading.length + HEADING_PADDING),
    })),
  }).toBlob();
  return Buffer.from(await workbook.arrayBuffer());
}

function buildCellXml(value: OutputValue, attributes: string): string {
  if (value === null || value === undefined || value === "") return "";
  if (typeof value === "string") {
    const text = PLAIN_TEXT_PATTERN.test(value) ? value : sanitizeTextContent(escapeXString(value));
    return `<c ${attributes} t="inlineStr"><is><t>${text}</t></is></c>`;
  }
  const number = value instanceof Date ? convertDateToSerialNumber(value) : value;
  return `<c ${attributes}><v>${number}</v></c>`;
}

/** Replaces the style row of `emptySheetXml` with the data rows. */
async function* generateSheetXml<Row>(
  emptySheetXml: string,
  { columns, rows }: OutputSheet<Row>,
): AsyncGenerator<string> {
  const [prefix = "", styleRowXml = "", suffix = ""] = emptySheetXml.split(/(<row r="2".*<\/row>)/);
  const styleIds = listElements(styleRowXml, "c").map(({ s: styleId = "0" }) => styleId);
  const letters = columns.map((_, index) => formatColumnLetters(index));
  let xml = prefix
    .replace(/<dimension [^>]*>/, "")
    .replace(/<col min="(\d+)"/g, (tag, number: string) => {
      return `${tag} style="${styleIds[Number(number) - 1] as string}"`;
    });
  let rowNumber = 1;
  for await (const row of rows) {
    if (++rowNumber > MAX_SHEET_ROW_COUNT) {
      throw new SpreadsheetError(
        `A sheet holds at most ${MAX_SHEET_ROW_COUNT.toLocaleString("en")} rows, and this one would have more.`,
      );
    }
    const cells = columns.map((column, index) => {
      const attributes = `r="${letters[index] as string}${rowNumber}" s="${styleIds[index] as string}"`;
      return buildCellXml(column.getValue(row), attributes);
    });
    xml += `<row r="${rowNumber}">${cells.join("")}</row>`;
    if (xml.length >= XML_CHUNK_LENGTH) {
      yield xml;
      xml = "";
    }
  }
  yield xml + suffix;
}

/** Returns a workbook of one sheet. Only its compressed content is held in memory. */
export async function writeWorkbook<Row>(sheet: OutputSheet<Row>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, content] of Object.entries(unzipSync(await writeEmptyWorkbook(sheet)))) {
    const entry = new ZlibZipEntry(path);
    archive.add(entry);
    if (path === SHEET_PATH) {
      const emptySheetXml = Buffer.from(content).toString();
      for await (const xml of generateSheetXml(emptySheetXml, sheet)) entry.push(Buffer.from(xml));
    } else {
      entry.push(content);
    }
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  return Buffer.concat(chunks);
}
