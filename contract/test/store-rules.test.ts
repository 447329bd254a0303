import { expect, it } from "vitest";
import {
  getAllowedActions,
  getDeletionError,
  getDisplayStatus,
  getModificationError,
  getStoreStage,
  getWaitingHours,
  HOUR_MS,
  isOverdue,
  LATEST_APPLICATION_STATUSES,
  requiresResubmission,
  STORE_STATUSES,
} from "../src";

const EVENT_TIME = "2024-03-01T00:00:00.000Z";
const EVENT_TIME_MS = Date.parse(EVENT_TIME);
const DAY_MS = 24 * HOUR_MS;

function createStore(status, applicationStatus, overrides = {}) {
  const application = { status: applicationStatus, decidedAt: EVENT_TIME };
  return {
    status,
    latestApplication: applicationStatus === "none" ? null : application,
    hasApprovedSnapshot: status === "active" || status === "suspended",
    hasUnapprovedChanges: false,
    isArchived: false,
    ...overrides,
  };
}

it.each([
  ["draft", "none", false, ["submit", "edit"]],
  ["draft", "pending", false, ["withdraw"]],
  ["draft", "returned", false, ["editAndResubmit", "submit"]],
  ["active", "rejected", true, ["editAndResubmit", "submit"]],
  ["active", "rejected", false, ["edit", "submit"]],
  ["active", "none", false, ["edit", "submit"]],
  ["draft", "withdrawn", false, ["submit", "edit"]],
  ["active", "approved", false, ["edit", "submit"]],
  ["active", "approved", true, ["submit", "edit"]],
  ["suspended", "approved", true, []],
  ["suspended", "pending", false, ["withdraw"]],
  ["closed", "none", false, []],
])("offers a %s, %s store (changed: %s) %j", (status, applicationStatus, isChanged, expected) => {
  expect(
    getAllowedActions(createStore(status, applicationStatus, { hasUnapprovedChanges: isChanged })),
  ).toEqual(expected);
});

it.each(STORE_STATUSES)("offers Submit on a %s store exactly when it is accepted", (status) => {
  for (const applicationStatus of LATEST_APPLICATION_STATUSES) {
    const store = createStore(status, applicationStatus);
    const isOffered = getAllowedActions(store).includes("submit");
    expect(isOffered, applicationStatus).toBe(getModificationError(store) === null);
  }
});

it.each([
  ["draft", "none", null],
  ["draft", "pending", "STORE_HAS_APPLICATIONS"],
  ["draft", "withdrawn", "STORE_HAS_APPLICATIONS"],
  ["active", "none", "STORE_HAS_APPLICATIONS"],
  ["closed", "none", "STORE_READ_ONLY"],
])("gives the deletion of a %s, %s store the error %s", (status, applicationStatus, expected) => {
  expect(getDeletionError(createStore(status, applicationStatus))).toBe(expected);
});

it.each([
  ["draft", "returned", 400 * DAY_MS, true],
  ["draft", "rejected", 30 * DAY_MS, true],
  ["draft", "rejected", 30 * DAY_MS + 1, false],
  ["active", "approved", 0, false],
  ["active", "returned", 0, false],
  ["draft", "none", 0, false],
  ["suspended", "returned", 0, false],
  ["closed", "rejected", 0, false],
])("requires resubmission of %s, %s after %i ms: %s", (status, application, ageMs, expected) => {
  const store = createStore(status, application);
  expect(requiresResubmission(store, EVENT_TIME_MS + ageMs)).toBe(expected);
});

it.each([
  [-HOUR_MS, 0, false],
  [HOUR_MS - 1, 0, false],
  [DAY_MS, 24, false],
  [DAY_MS + 1, 24, true],
])("reports %i ms as %i waiting hours, overdue: %s", (ageMs, expectedHours, expectedOverdue) => {
  expect(getWaitingHours(EVENT_TIME, EVENT_TIME_MS + ageMs)).toBe(expectedHours);
  expect(isOverdue(EVENT_TIME, EVENT_TIME_MS + ageMs)).toBe(expectedOverdue);
});

it("does not require resubmission of an archived store", () => {
  expect(
    requiresResubmission(createStore("draft", "returned", { isArchived: true }), EVENT_TIME_MS),
  ).toBe(false);
});

it.each([
  ["draft", "none", {}, "none", "none"],
  ["draft", "none", { isArchived: true }, "none", "inactive"],
  ["closed", "none", {}, "none", "inactive"],
  ["draft", "rejected", { isArchived: true }, "rejected", "rejected"],
  ["active", "none", {}, "imported", "approved"],
  ["active", "none", { hasUnapprovedChanges: true }, "edited", "none"],
  ["active", "approved", {}, "approved", "approved"],
  ["active", "approved", { hasUnapprovedChanges: true }, "edited", "none"],
  ["active", "withdrawn", { hasUnapprovedChanges: true }, "edited", "none"],
  ["active", "pending", { hasUnapprovedChanges: true }, "pending", "pending"],
  ["suspended", "approved", { hasUnapprovedChanges: true }, "edited", "inactive"],
])(
  "displays a %s, %s store with %j as %s, in stage %s",
  (status, application, overrides, ...expected) => {
    const store = createStore(status, application, overrides);
    expect([getDisplayStatus(store), getStoreStage(store)]).toEqual(expected);
  },
);
