import fc from "fast-check";
import { compareNames, createNameRanker } from "../../src/lib/name-order";
import { sortStores } from "../../src/lib/stores/sort";

it("ranks each of a sequence of lists as a full sort does", () => {
  const namesArbitrary = fc.array(fc.string({ unit: fc.constantFrom(..."aBé19店"), maxLength: 2 }));
  const property = fc.property(fc.array(namesArbitrary), (nameLists) => {
    const rankNames = createNameRanker();
    for (const names of nameLists) {
      expect([...rankNames(names).keys()]).toEqual([...new Set(names)].sort(compareNames));
    }
  });
  fc.assert(property, { seed: 1 });
});

it("compares only the changed name when 4,000 stores are sorted again", () => {
  const stores = Array.from({ length: 4000 }, (_, index) => ({
    name: `Kiosk ${(index * 1777) % 4000}`,
  }));
  sortStores(stores, "name");
  const compareGetter = jest.spyOn(Intl.Collator.prototype, "compare", "get");

  const sortedStores = sortStores([{ name: "Kiosk 2b" }, ...stores.slice(1)], "name");

  expect(sortedStores.slice(1, 4).map(({ name }) => name)).toEqual([
    "Kiosk 2",
    "Kiosk 2b",
    "Kiosk 3",
  ]);
  expect(compareGetter).toHaveBeenCalledTimes(12);
  compareGetter.mockRestore();
});
