import fc from "fast-check";
import { expect, it } from "vitest";
import { diffSnapshots, getChangesSinceApproval, STORE_FIELD_NAMES } from "../src";
import { assertProperty, STORE_FIELDS } from "./support/properties";

const SNAPSHOT = { ...STORE_FIELDS, photoPaths: ["/a", "/b"] };

it("returns null for the same fields and photos in another order", () => {
  expect(diffSnapshots(SNAPSHOT, { ...SNAPSHOT, photoPaths: ["/b", "/a"] })).toBeNull();
});

it("lists changed fields, added photos and removed photos", () => {
  const current = { ...SNAPSHOT, licenceNo: null, photoPaths: ["/b", "/c"] };
  expect(diffSnapshots(SNAPSHOT, current)).toEqual({
    fieldChanges: [{ fieldName: "licenceNo", previousValue: "LIC-77", currentValue: null }],
    addedPhotoPaths: ["/c"],
    removedPhotoPaths: ["/a"],
  });
});

it("returns a diff that transforms the previous snapshot into the current one", () => {
  const snapshotArbitrary = fc.record({
    ...Object.fromEntries(STORE_FIELD_NAMES.map((name) => [name, fc.constantFrom("a", "b")])),
    photoPaths: fc.subarray(["/a", "/b", "/c"]),
  });
  assertProperty(
    fc.property(snapshotArbitrary, snapshotArbitrary, (previous, current) => {
      const diff = diffSnapshots(previous, current);
      const { fieldChanges = [], addedPhotoPaths = [], removedPhotoPaths = [] } = diff ?? {};
      const photoPaths = [...previous.photoPaths, ...addedPhotoPaths]
        .filter((path) => !removedPhotoPaths.includes(path))
        .toSorted();
      const entries = fieldChanges.map((change) => [change.fieldName, change.currentValue]);
      expect({ ...previous, ...Object.fromEntries(entries), photoPaths }).toEqual(current);
    }),
  );
});

it("compares a store with its approved snapshot", () => {
  const store = { ...SNAPSHOT, name: "Third", approvedSnapshot: { ...SNAPSHOT, name: "Second" } };
  expect(getChangesSinceApproval(store).fieldChanges).toEqual([
    { fieldName: "name", previousValue: "Second", currentValue: "Third" },
  ]);
  expect(getChangesSinceApproval({ ...store, approvedSnapshot: null })).toBeNull();
});
