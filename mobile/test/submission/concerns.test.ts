import { listFlagItems } from "../../src/lib/stores/flags";
import { createOwnDuplicateFinder } from "../../src/lib/stores/own-duplicates";
import { listSubmissionConcerns } from "../../src/lib/stores/submission-concerns";
import { createRecords } from "../support/fake-server/records";

let records;
let user;
let storeId;

beforeEach(() => {
  records = createRecords(jest.fn());
  user = records.addUser();
  storeId = records.addStore(user, { photoPaths: ["a", "b", "c"], licenceNo: "TEST-0101" }).id;
});

function closeApplication(status, flags = {}) {
  records.submitApplication(storeId);
  return records.closeApplication(storeId, status, flags);
}

const getStore = (values = {}) => ({ ...records.stores.get(storeId), ...values });
const listTitles = (values = {}, submissionState = {}) =>
  listSubmissionConcerns({ store: getStore(values), ...submissionState }).map(({ title }) => title);

describe("listSubmissionConcerns", () => {
  it("finds none for a new or withdrawn store with a photo", () => {
    expect(listTitles()).toEqual([]);
    closeApplication("withdrawn");
    expect(listTitles()).toEqual([]);
  });

  it("lists every concern together", () => {
    closeApplication("returned", { flaggedFields: ["address"] });
    const submissionState = {
      hasUnfinishedEdit: true,
      colleagueMatchedFields: ["licenceNo", "contactPhone"],
      ownDuplicate: { storeName: "Jade Tea", matchedFields: ["contactPhone"] },
    };

    expect(listTitles({ photoPaths: [], photoCount: 0 }, submissionState)).toEqual([
      "You have an unfinished edit",
      "A colleague has registered this licence number and phone",
      "Same phone as your store Jade Tea",
      "Marked but not changed: Address",
      "No photos",
    ]);
  });

  it("compares the given values with a returned application", () => {
    closeApplication("returned", { flaggedFields: ["address"], flaggedPhotoPaths: ["c"] });

    expect(listTitles()).toEqual([
      "Marked but not changed: Address, Photo 3",
      "Nothing has changed since version 1",
    ]);
    expect(listTitles({ address: "2 Mill Lane" })).toEqual(["Marked but not changed: Photo 3"]);
    expect(listTitles({ address: "2 Mill Lane", photoPaths: ["a", "b", "d"] })).toEqual([]);
    expect(listTitles({ applications: [] })).toEqual(["Your changes weren't checked"]);
  });

  it("compares the given values with the approved snapshot, also after a rejected edit", () => {
    closeApplication("approved");
    expect(listTitles()).toEqual(["Nothing new to approve"]);
    expect(listTitles({ name: "Dock Tea" })).toEqual([]);

    records.editFields(storeId, { name: "Dock Tea" });
    closeApplication("rejected");
    expect(listTitles({ name: "North Tea House" })).toEqual(["Nothing new to approve"]);
  });
});

it.each([
  ["abc", ["Photo 2", "Photo 3"]],
  ["axc", ["Photo 2, changed", "Photo 3"]],
  ["ac", ["Removed photo, changed", "Photo 2"]],
  ["bc", ["Photo 1", "Photo 2"]],
])("numbers the flagged photos b and c as they stand in %s", (currentPaths, expectedLabels) => {
  const application = closeApplication("returned", { flaggedPhotoPaths: ["c", "b"] });

  const items = listFlagItems(application, getStore({ photoPaths: Array.from(currentPaths) }));

  const labels = items.map(({ label, isChanged }) => (isChanged ? `${label}, changed` : label));
  expect(labels).toEqual(expectedLabels);
});

it.each([
  ["a licence typed differently", { licenceNo: "ｔｅｓｔ 0101" }, ["licenceNo"]],
  ["a name alone", { name: "North Tea House" }, undefined],
  [
    "a name and address",
    { name: "north tea-house", address: "12, Canal Street" },
    ["name", "address"],
  ],
  ["the phone of a draft", { contactPhone: "13800000142" }, undefined],
  [
    "the phone of a submitted store",
    { contactPhone: "13800000142", latestApplication: {} },
    ["contactPhone"],
  ],
  ["an archived draft", { licenceNo: "TEST-0101", isArchived: true }, undefined],
])("applies the own-duplicate rule to %s", (_title, overrides, expectedFields) => {
  const fields = { name: "Jade Tea", address: "9 Ferry Road", contactPhone: "13900000001" };
  records.addStore(user, { ...fields, ...overrides });

  const duplicate = createOwnDuplicateFinder(records.stores.values())(getStore());

  expect(duplicate?.matchedFields).toEqual(expectedFields);
});
