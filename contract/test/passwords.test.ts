import { expect, it } from "vitest";
import { changePasswordRequestSchema, loginRequestSchema } from "../src";
import { getFirstMessage } from "./support/properties";

it.each([
  ["abcdefg1", undefined],
  [`1${"a".repeat(31)}`, undefined],
  [`a1${"😀".repeat(30)}`, undefined],
  [" 密码 12 !? ", undefined],
  ["abcdef1", "Use 8–32 characters."],
  [`1${"a".repeat(32)}`, "Use 8–32 characters."],
  ["abcdefgh", "Use at least one letter and one digit."],
  ["1234567!", "Use at least one letter and one digit."],
  ["cafe\u0301-2024", "Choose a password that differs from your current one."],
])("validates the new password %j", (password, expectedMessage) => {
  const request = { current: "caf\u00e9-2024", new: password };
  expect(getFirstMessage(changePasswordRequestSchema, request)).toBe(expectedMessage);
});

it("trims and lower-cases the username but not the password", () => {
  expect(loginRequestSchema.parse({ username: " Lin.Wei ", password: " Se\u0301cret " })).toEqual({
    username: "lin.wei",
    password: " S\u00e9cret ",
  });
});
