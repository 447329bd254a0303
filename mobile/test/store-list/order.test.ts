import { renderHook } from "@testing-library/react-native";
import { useRecycledKeys } from "../../src/hooks/ui/useRecycledKeys";
import { useStableOrder } from "../../src/hooks/ui/useStableOrder";
import { applyTeamChanges } from "../../src/lib/stores/saved-team-list";
import { sortStores } from "../../src/lib/stores/sort";

it.each([
  [
    [
      "9 5th Avenue",
      "350 5th Ave",
      "Canal Street",
      "2 Canal Street",
      "Unit 30, 9 Canal Street",
      "No. 10 Canal St.",
      "12, Canal Street",
      "12A canal street, 2nd floor",
      "Golden Mall, 14-16 Canal Street",
      "112 Canal Street Shop 1",
      "3 Canal Street East",
      "Hauptstraße 5, 10115 Berlin",
      "Hauptstrasse 40",
      "Via Roma, 7, Milano",
      "Via Roma 21",
    ],
  ],
  [
    [
      "中山路2号301室",
      "上海市黄浦区中山路9号",
      "中山路十二号",
      "中山路３０号",
      "黄浦区 中山路 88 号",
      "中山路一百零二号",
      "中山路120号",
    ],
  ],
])("sorts addresses by street, then by house number (%#)", (expectedAddresses) => {
  const stores = expectedAddresses.map((address) => ({ address })).reverse();

  expect(sortStores(stores, "address").map(({ address }) => address)).toEqual(expectedAddresses);
});

it.each([
  ["keeps a changed item in place", "cabd", "abcd"],
  ["inserts a new item at its index", "xabcd", "xabcd"],
  ["appends the items that replace removed ones", "cdef", "cdef"],
])("useStableOrder %s", (_, nextIds, expectedIds) => {
  const { result, rerender } = renderHook(
    (ids: string) =>
      useStableOrder(
        Array.from(ids, (id) => ({ id })),
        "",
      ),
    { initialProps: "abcd" },
  );

  rerender(nextIds);

  expect(result.current.map(({ id }) => id).join("")).toBe(expectedIds);
});

it("discards a cached team filter that is older than every loaded change", () => {
  const teamList = {
    stores: [{ id: "a", updatedAt: new Date(2_000).toISOString() }],
    isComplete: false,
    savedAtMs: 4_000,
  };
  const filteredList = { stores: [{ id: "a" }, { id: "b" }], isComplete: true };

  expect(applyTeamChanges({ ...filteredList, savedAtMs: 1_000 }, teamList)).toBeUndefined();
  expect(applyTeamChanges({ ...filteredList, savedAtMs: 3_000 }, teamList)).toEqual([
    ...teamList.stores,
    { id: "b" },
  ]);
});

it("reuses row keys for a new resetKey, and keeps each item's key until then", () => {
  const createProps = (ids, resetKey) => ({ items: ids.map((id) => ({ id })), resetKey });
  const { result, rerender } = renderHook(
    ({ items, resetKey }) => Object.fromEntries(useRecycledKeys(items, 2, resetKey)),
    { initialProps: createProps(["a", "b", "c"], "") },
  );
  const { a: firstKey, b: secondKey } = result.current;
  expect(firstKey).not.toBe(secondKey);

  rerender(createProps(["d", "a", "b", "c"], ""));
  expect(result.current).toEqual({ a: firstKey, b: secondKey });

  rerender(createProps(["c", "d", "a"], "query"));
  expect(result.current).toEqual({ c: firstKey, d: secondKey });
});
