import fc from "fast-check";
import { expect, it, onTestFinished, vi } from "vitest";
import {
  createTextSchema,
  decisionRequestSchema,
  getFieldErrors,
  optionalReasonSchema,
  storeFieldsInputSchema,
} from "../src";
import { assertProperty, getFirstMessage, STORE_FIELDS } from "./support/properties";

const { name: nameSchema, licenceNo: licenceSchema } = storeFieldsInputSchema.shape;

it.each([
  ["  North Tea\u3000", "North Tea"],
  ["Cafe\u0301", "Caf\u00e9"],
  ["North\r\nTea", "North Tea"],
  ["North\tTea\u2028Bar", "North Tea Bar"],
  ["\ufeff全家", "全家"],
  ["<b>&'\"%_\\", "<b>&'\"%_\\"],
  ["👩\u200d🍳 Tea", "👩\u200d🍳 Tea"],
])("normalises %j to %j", (input, expected) => {
  expect(nameSchema.parse(input)).toBe(expected);
});

it.each([
  ["", "Enter the store name."],
  [" \u200b\u200e ", "Enter the store name."],
  ["😀", "Use at least 2 characters."],
  ["e\u0301", "Use at least 2 characters."],
  ["😀".repeat(51), "Use at most 50 characters. This has 51."],
])("refuses the name %j", (input, expectedMessage) => {
  expect(getFirstMessage(nameSchema, input)).toBe(expectedMessage);
});

it.each(["\0", "\u001b", "\u007f", "\u009f", "\ud800", "\udc00"])("refuses %j", (character) => {
  expect(getFirstMessage(nameSchema, `North${character}Tea`)).toMatch(/hidden character/);
});

it.each([
  ["name", 50],
  ["contactName", 50],
  ["address", 200],
  ["licenceNo", 50],
])("limits %s to %i code points", (fieldName, maxLength) => {
  const schema = storeFieldsInputSchema.shape[fieldName];
  expect(schema.safeParse("𠮷".repeat(maxLength)).success).toBe(true);
  expect(schema.safeParse("a".repeat(maxLength + 1)).success).toBe(false);
});

it("requires every store field except the licence number", () => {
  const emptyFields = Object.fromEntries(Object.keys(STORE_FIELDS).map((name) => [name, ""]));
  const { licenceNo, ...requiredFields } = STORE_FIELDS;
  const { error } = storeFieldsInputSchema.safeParse(emptyFields);
  expect(Object.keys(getFieldErrors(error))).toEqual(Object.keys(requiredFields));
});

it.each([undefined, null, "", "  ", "\u200b"])("parses the optional value %j to null", (input) => {
  expect(licenceSchema.parse(input)).toBeNull();
});

it("keeps line breaks in a reason", () => {
  expect(optionalReasonSchema.parse(" First\r\nSecond\n")).toBe("First\nSecond");
});

it.each([
  ["approved", undefined, true],
  ["approved", "OK", true],
  ["approved", "a".repeat(201), false],
  ["returned", undefined, false],
  ["returned", " abcd ", false],
  ["rejected", "执照已过期", true],
  ["rejected", "😀".repeat(4), false],
  ["rejected", "😀".repeat(200), true],
])("validates the reason of a decision (case %#)", (decision, reason, isValid) => {
  expect(decisionRequestSchema.safeParse({ decision, reason, version: 1 }).success).toBe(isValid);
});

it("accepts its own output unchanged, and that output survives UTF-8 encoding", () => {
  const character = fc.oneof(
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom(..." \t\r\n\0e\u0301\u0085\u2000\ufeff\ud800"),
  );
  assertProperty(
    fc.property(fc.string({ unit: character }), fc.boolean(), (input, isMultiline) => {
      const schema = createTextSchema({ minLength: 0, maxLength: 50, isMultiline });
      const { success, data: text } = schema.safeParse(input);
      fc.pre(success);
      expect(schema.parse(text)).toBe(text);
      expect(Buffer.from(text).toString()).toBe(text);
      expect(text).not.toContain("\0");
    }),
  );
});

it("refuses text far over the limit without normalising it", () => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  const text = "\u0301\u0316".repeat(1000);
  const { error } = storeFieldsInputSchema.safeParse({ name: text, contactPhone: text });
  expect(getFieldErrors(error)).toMatchObject({
    name: "Use at most 50 characters. This has 2000.",
    contactPhone: "Use digits only.",
  });
  expect(normalize).not.toHaveBeenCalled();
});

it("refuses a long run of combining marks without normalising it, also within the limit", () => {
  const schema = createTextSchema({ minLength: 1, maxLength: 100_000 });
  expect(schema.safeParse(`a${"\u0301\u0316".repeat(5)}`).success).toBe(true);
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  for (const marks of ["\u0301\u0316", "\u0301\uff9e"]) {
    expect(getFirstMessage(schema, `a${marks.repeat(16)}`)).toMatch(/too many accents/);
  }
  expect(normalize).not.toHaveBeenCalled();
});
