import { expect, it } from "vitest";
import { STAFF_COLUMNS } from "../../src/import/columns";
import { formatNotes } from "../../src/import/command-output";
import { findLayout, isLayoutComplete, listIgnoredHeadings } from "../../src/import/layout";
import { extractRows } from "../../src/import/rows";

const HEADINGS = ["Name", "Employee number", "Phone", "E-mail", "Team", "Roles"];
const VALUES = ["Lin Wei", "E1", "13900000001", "lin@example.com", "East", "Approver"];

const findStaffLayout = (rows, selection = {}) =>
  findLayout([{ name: null, rows }], STAFF_COLUMNS, selection).layout;

it("finds headings in any order, case and width below title rows", () => {
  const headings = [
    "",
    "ROLE",
    "Notes",
    "Team *",
    "email",
    "Ｐｈｏｎｅ",
    "Employee\nNo.",
    "name",
    "Username (optional)",
  ];
  const layout = findStaffLayout([["Staff list"], ["Name:", "Ana", "Team:", "East"], [], headings]);

  expect(layout).toMatchObject({
    headingRowIndex: 3,
    columnIndexes: { roles: 1, team: 3, email: 4, phone: 5, employeeNo: 6, name: 7, username: 8 },
  });
  expect(listIgnoredHeadings(layout)).toEqual(["Notes"]);
});

it("reports missing and repeated headings, and prefers a heading to its alias", () => {
  expect(findStaffLayout([[...HEADINGS.slice(2), "team", "Mobile"]]).columnErrors).toEqual([
    "No column has the heading Name or Employee number.",
    "Columns C and E could each be Team.",
  ]);
});

it("uses selected columns when no heading is recognised", () => {
  const rows = [["员工名单"], ["姓名", "工号", "电话", "邮箱", "团队", "角色"], VALUES];
  const columnIndexes = {
    name: 0,
    employeeNo: 1,
    phone: 2,
    email: 3,
    team: 4,
    roles: 5,
    username: null,
  };

  expect(isLayoutComplete(findStaffLayout(rows))).toBe(false);
  expect(findStaffLayout(rows, { columnIndexes })).toMatchObject({
    headingRowIndex: 1,
    columnIndexes,
  });
  expect(
    isLayoutComplete(findStaffLayout(rows, { columnIndexes: { ...columnIndexes, name: 6 } })),
  ).toBe(false);
});

it("finds the one sheet that has the columns, and does not guess among several", () => {
  const sheets = [
    { name: "Notes", rows: [["Read me"]] },
    { name: "East", rows: [HEADINGS] },
    { name: "West", rows: [HEADINGS] },
  ];
  const { layout } = findLayout(sheets.slice(0, 2), STAFF_COLUMNS, {});
  expect(layout).toMatchObject({ sheetName: "East", ambiguousSheetNames: [] });
  expect(formatNotes({ layout, newNames: {} })).toEqual(["Ignored sheets: Notes"]);
  expect(findLayout(sheets, STAFF_COLUMNS, {}).layout.ambiguousSheetNames).toEqual([
    "East",
    "West",
  ]);
  expect(findLayout(sheets, STAFF_COLUMNS, { sheetName: "West" }).layout).toMatchObject({
    sheetName: "West",
    ambiguousSheetNames: [],
  });
  expect(() => findLayout(sheets, STAFF_COLUMNS, { sheetName: "North" })).toThrow(
    "It has: Notes, East, West.",
  );
});

it("skips empty rows and repeated headings, and marks a CSV row with too many values", () => {
  const rows = [HEADINGS, [""], VALUES, HEADINGS, [...VALUES, "Salesperson"]];
  const [firstRow, ...otherRows] = extractRows({ name: null, rows }, findStaffLayout(rows));

  expect(firstRow).toEqual({
    rowNumber: 3,
    values: expect.objectContaining({ name: "Lin Wei", username: "" }),
  });
  expect(otherRows).toMatchObject([
    { rowNumber: 5, cellErrors: { roles: expect.stringContaining("more values") } },
  ]);
});

it("marks a CSV row whose excess value is empty, unless every row ends with a separator", () => {
  const listErrors = (...dataRows) => {
    const rows = [[...HEADINGS, "Username"], ...dataRows];
    return extractRows({ name: null, rows }, findStaffLayout(rows)).map((row) => row.cellErrors);
  };

  expect(listErrors([...VALUES, ""], [...VALUES, "Salesperson", ""])).toEqual([
    undefined,
    { username: expect.stringContaining("more values") },
  ]);
  expect(listErrors([...VALUES, "", ""], [...VALUES, "lin", ""], [""])).toEqual([
    undefined,
    undefined,
  ]);
});
