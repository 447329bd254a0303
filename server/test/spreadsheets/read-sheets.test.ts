import { readFile } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { generateZipBomb } from "../../../dev/server/seed/import-files";
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from "../../src/spreadsheets/limits";
import { readSheets } from "../../src/spreadsheets/read-sheets";
import { buildWorkbook, editWorkbookPart } from "./files";

const SHEET_PATH = "xl/worksheets/sheet1.xml";

const readRows = async (content) => (await readSheets(Buffer.from(content)))[0].rows;
const matchError = (text: string) =>
  expect.objectContaining({ error: expect.stringContaining(text) });

async function buildRawWorkbook(rowsXml: string) {
  return editWorkbookPart(
    await buildWorkbook({ Data: [["x"]] }),
    SHEET_PATH,
    () => `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  );
}

describe("CSV", () => {
  it.each([",", ";", "\t"])(
    "reads the delimiter %j below a title row, with a BOM and mixed line ends",
    async (delimiter) => {
      const text = `\ufeffStores, east; 2026\r\n\r\nA|B|C\n 全家 |"1, Canal St; ""Rear"""|007\r`;
      expect(await readRows(text.replaceAll("|", delimiter))).toMatchObject({
        2: ["A", "B", "C"],
        3: ["全家", '1, Canal St; "Rear"', "007"],
      });
    },
  );

  it("reads a delimiter line and text markers as a spreadsheet displays them", async () => {
    expect(await readRows(`sep=;\n="007";'0123;'Tis Tea;1001.0;13800000142,00;2.0`)).toEqual([
      ["007", "0123", "'Tis Tea", "1001", "13800000142", "2.0"],
    ]);
  });

  it("marks rounded numbers and error values, and keeps similar text", async () => {
    expect(await readRows('9.13E+17,"1,38E+10",#N/A,12E45,#1 Tea!')).toEqual([
      [matchError("rounded"), matchError("rounded"), matchError("#N/A"), "12E45", "#1 Tea!"],
    ]);
  });

  it("marks a long number with decimal places, and a number that was saved as number signs", async () => {
    expect(await readRows("913100001234567000.00,########,913100001234567000")).toEqual([
      [matchError("rounded"), matchError("####"), "913100001234567000"],
    ]);
  });

  it("names the row of an unclosed quotation mark", async () => {
    await expect(readRows('A,B\n"two\nlines",1\n"Best,2\nC,3')).rejects.toThrow(
      /^Row 3 has a stray/,
    );
  });

  it("accepts MAX_ROW_COUNT rows and refuses one more", async () => {
    const text = "Heading\n" + "1\n".repeat(MAX_ROW_COUNT);
    expect((await readRows(text))[MAX_ROW_COUNT]).toEqual(["1"]);
    await expect(readRows(text + "1")).rejects.toThrow("more than 200,000 rows");
  });
});

describe("workbook", () => {
  it("reads a workbook that LibreOffice saved", async () => {
    const rows = await readRows(await readFile(new URL("libreoffice-staff.xlsx", import.meta.url)));
    expect(rows).toEqual([
      ["Staff, January", "", "", "", "", "", ""],
      ["", "", "", "", "", "", ""],
      ["Name", "Employee number", "Phone", "E-mail", "Team", "Roles", "Username"],
      ["Lin Wei", "00123", "13900000001", "lin@example.com", "华东", "Salesperson", "lin.wei"],
      ["Tomás Varga", "00124", "13900000002", "tomas@example.com", "华东", "Team leader", ""],
      [
        "Ana Costa",
        matchError("9.13E+17"),
        matchError("#N/A"),
        "ana@example.com",
        "West",
        "Approver",
        "",
      ],
    ]);
  });

  it("reads numbers as they are displayed, and marks dates and numbers of over 15 digits", async () => {
    const row = [
      13800000142,
      { value: 42, format: "00000" },
      { value: 42, format: '"E-"0000' },
      { value: 42, format: "\\S000_ ;@" },
      { value: 42, format: "0.00" },
      0.1 + 0.2,
      true,
      999999999999999,
      1e15,
      { value: new Date(0), format: "d-mmm" },
    ];
    expect(await readRows(await buildWorkbook({ Data: [row] }))).toEqual([
      [
        "13800000142",
        "00042",
        "E-0042",
        "S042",
        "42",
        "0.3",
        "TRUE",
        "999999999999999",
        matchError("rounded"),
        matchError("date"),
      ],
    ]);
  });

  it.each(["", "x:"])(
    "reads rich text and formulas with the namespace prefix %j",
    async (prefix) => {
      const workbook = await buildRawWorkbook(`<row r="2">
      <c r="A2" t="inlineStr"><is><r><t>Café </t></r><r><rPr><b/></rPr><t>北</t></r></is></c>
      <c r="B2"><f>1+1</f><v>1.3800000142E10</v></c>
      <c r="C2" t="str"><f>""</f><v></v></c>
      <c t="e" r="D2"><f t="shared" si="0"/><v>#BUSY!</v></c>
      <c r="E2"><f>A2</f><v/></c></row>`);
      const content = editWorkbookPart(workbook, SHEET_PATH, (xml) =>
        xml.replace(/<\/?/g, `$&${prefix}`),
      );
      expect((await readRows(content))[1]).toEqual([
        "Café 北",
        "13800000142",
        "",
        matchError("#BUSY!"),
        matchError("no saved result"),
      ]);
    },
  );

  it("skips hidden and empty sheets", async () => {
    const workbook = await buildWorkbook({ Old: [["a"]], Empty: [[]], Current: [["b"]] });
    const content = editWorkbookPart(workbook, "xl/workbook.xml", (xml) =>
      xml.replace('name="Old"', '$& state="hidden"'),
    );
    expect(await readSheets(content)).toEqual([{ name: "Current", rows: [["b"]] }]);
  });

  it("refuses a sheet over the row or cell limit", async () => {
    const buildRowXml = (number, column = "A") =>
      `<row r="${number}"><c r="${column}${number}"><v>1</v></c></row>`;
    const rowsXml = Array.from({ length: MAX_ROW_COUNT + 2 }, (_, index) => buildRowXml(index + 1));
    await expect(readSheets(await buildRawWorkbook(rowsXml.join("")))).rejects.toThrow(
      "more than 200,000 rows",
    );
    await expect(readSheets(await buildRawWorkbook(buildRowXml(1048576, "XFD")))).rejects.toThrow(
      "column XFD and row 1048576",
    );
  });
});

it.each([
  ["an empty file", Buffer.from(" ,\n"), "is empty"],
  ["a file over MAX_FILE_BYTES", Buffer.alloc(MAX_FILE_BYTES + 1), "larger than 20 MB"],
  ["Latin-1", Buffer.from("Café,Bar", "latin1"), "save it as .xlsx"],
  ["UTF-16", Buffer.from("\ufeffName", "utf16le"), "save it as .xlsx"],
  [".xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "save it as .xlsx"],
  ["a truncated archive", generateZipBomb().subarray(0, 500), "is damaged"],
  ["an archive that unpacks to gigabytes", generateZipBomb(), "unpacks to more than 300 MB"],
  ["an archive that understates its size", generateZipBomb(1000), "is damaged"],
])("refuses %s", async (_, content, expectedMessage) => {
  await expect(readSheets(content)).rejects.toThrow(expectedMessage);
});
