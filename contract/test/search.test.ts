import fc from "fast-check";
import { expect, it } from "vitest";
import { buildStoreSearchText, matchesSearchQuery, parseSearchQuery } from "../src";
import { assertProperty, STORE_FIELDS } from "./support/properties";

function matchesName(name, query) {
  const searchText = buildStoreSearchText({ ...STORE_FIELDS, name });
  return matchesSearchQuery(searchText, parseSearchQuery(query));
}

const nameArbitrary = fc.oneof(
  fc.string({ unit: "grapheme", maxLength: 12 }),
  fc.string({ unit: fc.constantFrom(..."aZ éØßİıΣςЙё全家ｶﾞガㄱㅏ각'’%_\\ﬁ™😀"), maxLength: 12 }),
);

it.each([
  ["Café Central", "cafe"],
  ["Cafe Central", "CAFÉ"],
  ["全家便利商店", "便利"],
  ["North Tea", "tea north "],
  ["North Tea", "ｔｅａ\u3000ＮＯＲＴＨ"],
  ["Lu’s Bakery", "lu's"],
  ["Lu's Bakery", "lu´s"],
  ['Bar "Luna"', "“luna”"],
  ["Søstrene", "sostrene"],
  ["Łódź Straße", "lodz strasse"],
  ["Điện Máy", "dien may"],
  ["BİM Fırın", "bim firin"],
  ["ΟΔΟΣ", "οδος"],
  ["ガスト", "ｶﾞｽﾄ"],
  ["김밥", "김바"],
  ["100% Juice", "%"],
  ["Maxim's", "maxims"],
  ["Maxims", "maxim’s"],
  ["セブン-イレブン", "セブンイレブン"],
  ["عبد الله", "عبدالله"],
  ["H & M", "h&m"],
  ["North Tea", ""],
])("finds %j by %j", (name, query) => {
  expect(matchesName(name, query)).toBe(true);
});

it.each([
  "zhou",
  "0142",
  "138-0000-0142",
  "+86 138 0000 0142",
  "138-00",
  "138 00",
  "canal",
  "riverside",
  "lic-77",
  "tea canal",
])("finds a store by its other fields with %j", (query) => {
  expect(matchesName("North Tea", query)).toBe(true);
});

it.each([
  "%",
  "_",
  ".*",
  "n_rth",
  "north coffee",
  "teazhou",
  "0142-18",
  "138 0000 0018",
  "restaurant",
])("does not find North Tea by %j", (query) => {
  expect(matchesName("North Tea", query)).toBe(false);
});

it("finds a name by any part of it", () => {
  assertProperty(
    fc.property(nameArbitrary, fc.nat(6), fc.nat(8), (name, startIndex, length) =>
      matchesName(name, [...name].slice(startIndex, startIndex + length).join("")),
    ),
  );
});

it("finds a name by its words in reverse order, in lower case and decomposed", () => {
  assertProperty(
    fc.property(nameArbitrary, (name) =>
      matchesName(name, name.split(" ").toReversed().join("  ").toLowerCase().normalize("NFD")),
    ),
  );
});
