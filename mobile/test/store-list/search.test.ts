import { buildStoreSearchText, matchesSearchQuery, parseSearchQuery } from "@awning/contract";
import fc from "fast-check";
import { formatFieldValue } from "../../src/lib/stores/field-labels";
import { searchStores } from "../../src/lib/stores/search";
import { findFieldMatches, splitAtRanges } from "../../src/lib/stores/search-matches";
import { createStoreFields } from "../support/fake-server";

function createStore(fields) {
  return createStoreFields({ name: "Kiosk", address: "1 Hill Road", ...fields });
}

/** Returns each matched field's text, with brackets around its matches. */
function describeMatches(store, query) {
  const matches = findFieldMatches(store, parseSearchQuery(query));
  return [...new Set(matches.map(({ fieldName }) => fieldName))].map((fieldName) =>
    splitAtRanges(
      formatFieldValue(fieldName, store[fieldName]),
      matches.filter((match) => match.fieldName === fieldName),
    )
      .map((part, index) => (index % 2 === 0 ? part : `[${part}]`))
      .join(""),
  );
}

it.each([
  [
    "12 Canal Street",
    [
      { address: "12 Canal Street" },
      { address: "Unit 3, 12 Canal Street" },
      { address: "112 Canal Street" },
      { address: "120 Canal Street" },
      { address: "69 Canal Street", contactPhone: "13800000122" },
    ],
  ],
  [
    "tea",
    [
      { name: "Tea" },
      { name: "Steam Tea House" },
      { address: "5 Tea Lane" },
      { name: "Teak Furniture" },
      { contactName: "Teagan Fox" },
      { name: "Steak House" },
      { address: "2 Plateau Road" },
    ],
  ],
  ["tea north", [{ name: "North Tea" }, { name: "Jade Tea", district: "North" }]],
  ["中山路12", [{ address: "上海市中山路12号" }, { address: "中山路120号" }]],
  ["maxims", [{ name: "Maxim’s" }, { name: "Maxim's Cakes" }, { name: "Maxim Sport" }]],
])("ranks the results of %j", (query, expectedFields) => {
  const expectedStores = expectedFields.map(createStore);

  expect(searchStores([createStore({}), ...expectedStores].reverse(), query)).toEqual(
    expectedStores,
  );
});

it("keeps the order of results with equal ranks", () => {
  const stores = ["Jade Tea", "Amber Tea", "North Tea"].map((name) => createStore({ name }));

  expect(searchStores(stores, "tea")).toEqual(stores);
});

it.each([
  ["12 canal street", { address: "112 Canal Street" }, ["1[12 Canal Street]"]],
  ["12 canal street", { address: "120 Canal Street" }, ["[12]0 [Canal Street]"]],
  ["tea", { name: "Steam Tea", contactName: "Teagan" }, ["Steam [Tea]"]],
  ["cafe", { name: "🍜 Cafe\u0301 Rouge" }, ["🍜 [Cafe\u0301] Rouge"]],
  ["strasse", { address: "Hauptstraße 5" }, ["Haupt[straße] 5"]],
  ["maxims", { name: "Maxim's Cakes" }, ["[Maxim's] Cakes"]],
  ["セブンイレブン", { name: "ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ 渋谷" }, ["[ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ] 渋谷"]],
  ["عبدالله", { contactName: "عبد الله" }, ["[عبد الله]"]],
  ["+86 138 0000 0142", {}, ["[138 0000 0142]"]],
  ["kio mei", {}, ["[Kio]sk", "[Mei] Lin"]],
  ["%", { name: "100% Juice" }, ["100[%] Juice"]],
])("locates %j in %j", (query, fields, expectedTexts) => {
  const store = createStore(fields);

  expect(searchStores([store], query)).toEqual([store]);
  expect(describeMatches(store, query)).toEqual(expectedTexts);
});

it("finds exactly the stores that the shared rule matches, and locates a match in each", () => {
  const unit = fc.constantFrom(..."aÉeßs1２ -'店ブ김𠮷");
  const text = fc.string({ unit, minLength: 1, maxLength: 8 });
  const fields = fc.record({ name: text, address: text, contactName: text });
  const property = fc.property(
    fields.map(createStore),
    fc.string({ unit, maxLength: 3 }),
    (store, query) => {
      const searchQuery = parseSearchQuery(query);
      const isMatch = matchesSearchQuery(buildStoreSearchText(store), searchQuery);
      expect(searchStores([store], query)).toEqual(isMatch ? [store] : []);
      if (isMatch && searchQuery.words.length > 0)
        expect(describeMatches(store, query)).not.toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
