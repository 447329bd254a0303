import fc from "fast-check";
import { expect, it } from "vitest";
import { phoneSchema } from "../src";
import { assertProperty, getFirstMessage } from "./support/properties";

it.each([
  "138 0000-0142",
  "(138) 0000.0142",
  "+86 138 0000 0142",
  "(0086) 138-0000-0142",
  "8613800000142",
  "（１３８）００００－０１４２",
  "\u202a138\u00a00000\u20110142\u202c",
])("normalises %j", (input) => {
  expect(phoneSchema.parse(input)).toBe("13800000142");
});

it.each([
  [" - ", "Enter the phone number."],
  ["1380000014", "Enter all 11 digits."],
  ["+44 138 0000 0142", "Enter 11 digits, without the country code."],
  ["861380000014", "Enter 11 digits, without the country code."],
  ["+1380000014", "Enter 11 digits, without the country code."],
  ["138OOOO0142", "Use digits only."],
])("refuses %j", (input, expectedMessage) => {
  expect(getFirstMessage(phoneSchema, input)).toBe(expectedMessage);
});

it("returns the same 11 digits for any width and any separators", () => {
  const position = fc.record({
    digit: fc.nat(9),
    zeroCode: fc.constantFrom(0x30, 0xff10),
    separator: fc.constantFrom("", ..." -.()[]–—\u3000\u200b\u200e\n"),
  });
  assertProperty(
    fc.property(fc.array(position, { minLength: 11, maxLength: 11 }), (positions) => {
      const input = positions
        .map(({ digit, zeroCode, separator }) => String.fromCharCode(zeroCode + digit) + separator)
        .join("");
      expect(phoneSchema.parse(input)).toBe(positions.map(({ digit }) => digit).join(""));
    }),
  );
});
