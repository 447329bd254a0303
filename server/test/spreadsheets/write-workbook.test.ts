import { unzipSync } from "fflate";
import { expect, it } from "vitest";
import { writeTemplate } from "../../src/import/template";
import { writeWorkbook } from "../../src/spreadsheets/write-workbook";
import { listElements } from "../../src/spreadsheets/xml";
import { readRecords } from "./files";

const readPart = (workbook, path) => Buffer.from(unzipSync(workbook)[path]).toString();

it("writes every string as a text cell, across several chunks", async () => {
  const texts = [
    '=HYPERLINK("http://example.com")',
    "+1",
    "-2",
    "@A1",
    "007",
    "</t>&amp;",
    "_x0041_",
    "全家\n😀",
    "$&",
  ];
  const rows = Array.from({ length: 5000 }, (_, index) => texts[index % texts.length]);
  const workbook = await writeWorkbook({
    name: "Data",
    columns: [{ heading: "Text", getValue: (text) => text }],
    rows,
  });

  expect((await readRecords(workbook)).map((record) => record.Text)).toEqual(rows);
  expect(readPart(workbook, "xl/worksheets/sheet1.xml")).not.toContain("<f>");
});

it("formats each column of a template as text", async () => {
  const template = await writeTemplate("stores");
  const styles = listElements(readPart(template, "xl/styles.xml").split("cellXfs")[1], "xf");
  const columns = listElements(readPart(template, "xl/worksheets/sheet1.xml"), "col");

  const textFormatId = "49";
  expect(columns.map(({ style }) => styles[style].numFmtId)).toEqual(Array(9).fill(textFormatId));
  expect(await readRecords(template)).toEqual([]);
});
