import { formatDateTime, formatHours, formatLongDate } from "../../src/lib/format-date";
import { formatCount, formatPhone, joinDetails, truncateText } from "../../src/lib/format-text";
import { getInitials } from "../../src/lib/initials";

const NOW_MS = new Date(2027, 0, 7, 10, 30).getTime();

it.each([
  [new Date(2027, 0, 7, 0, 0), "today 00:00"],
  [new Date(2027, 0, 6, 23, 59), "yesterday 23:59"],
  [new Date(2027, 0, 5, 14, 30), "5 Jan 14:30"],
  [new Date(2026, 11, 31, 9, 5), "31 Dec 2026 09:05"],
])("formats %s as %s", (date, expectedText) => {
  expect(formatDateTime(date.toISOString(), NOW_MS)).toBe(expectedText);
});

it("formats a long date", () => {
  expect(formatLongDate(NOW_MS)).toBe("Thursday 7 January");
});

it("formats a duration in hours, and from 48 hours in days", () => {
  expect([0, 1, 47, 48, 288].map(formatHours)).toEqual([
    "< 1 h",
    "1 h",
    "47 h",
    "2 days",
    "12 days",
  ]);
});

it("groups only a phone number of 11 digits", () => {
  expect(["13800000142", "138000"].map(formatPhone)).toEqual(["138 0000 0142", "138000"]);
});

it("pluralises every count except 1", () => {
  expect([0, 1, 2].map((count) => formatCount(count, "store"))).toEqual([
    "0 stores",
    "1 store",
    "2 stores",
  ]);
  expect(formatCount(2, "person", "people")).toBe("2 people");
});

it.each([
  ["12 Canal", "12 Canal"],
  ["12 Canal Street", "12 Canal…"],
  ["中山路12号", "中山路12…"],
  ["𠮷𠮷𠮷𠮷𠮷", "𠮷𠮷𠮷𠮷…"],
])("truncates %s to the width of 8 Latin letters", (text, expectedText) => {
  expect(truncateText(text, 8)).toBe(expectedText);
});

it("omits empty details", () => {
  expect(joinDetails("Lin Wei", null, "", false, "version 2")).toBe("Lin Wei · version 2");
});

it.each([
  ["Golden Noodle House", "GN"],
  ["  starbucks ", "S"],
  ["Tom & Jerry's", "TJ"],
  ['"élan" (café)', "ÉC"],
  ["7 Eleven", "7E"],
  ["好邻居 便利店", "好"],
  ["𠮷野家", "𠮷"],
  ["김밥 천국", "김"],
  ["🍜 Noodle Bar", "NB"],
  ["👩🏽‍🍳🍜", "👩🏽‍🍳"],
  ["🇨🇳🇯🇵", "🇨🇳"],
  ["", "?"],
])("derives from %j the initials %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
