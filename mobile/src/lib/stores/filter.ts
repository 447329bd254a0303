import type { LatestApplicationStatus, StoreCounts, StoreStatus } from "@awning/contract";

/** A store passes if it has one of the selected values of each group. An empty group passes all. */
export interface StoreFilter {
  applicationStatuses: LatestApplicationStatus[];
  /** One more value of the application group: "Needs fixing". */
  requiresResubmission: boolean;
  storeStatuses: StoreStatus[];
}

/** Each group is counted without its own selection; `totalCount` is the application group's sum. */
export interface StoreFilterCounts extends StoreCounts {
  /** Without it, "Needs fixing" is not offered. */
  resubmissionCount?: number;
}

export const EMPTY_STORE_FILTER: StoreFilter = {
  applicationStatuses: [],
  requiresResubmission: false,
  storeStatuses: [],
};

/** The values of the `filter` parameter of /stores. */
export const STORE_FILTER_PRESETS = {
  all: EMPTY_STORE_FILTER,
  needsFixing: { ...EMPTY_STORE_FILTER, requiresResubmission: true },
  pending: { ...EMPTY_STORE_FILTER, applicationStatuses: ["pending"] },
  notSubmitted: { ...EMPTY_STORE_FILTER, applicationStatuses: ["none"] },
} satisfies Record<string, StoreFilter>;

export type StoreFilterPreset = keyof typeof STORE_FILTER_PRESETS;

export function isStoreFilterPreset(name: unknown): name is StoreFilterPreset {
  return typeof name === "string" && Object.hasOwn(STORE_FILTER_PRESETS, name);
}

export function countApplicationFilters(filter: StoreFilter): number {
  return filter.applicationStatuses.length + Number(filter.requiresResubmission);
}

export function countActiveFilters(filter: StoreFilter): number {
  return countApplicationFilters(filter) + filter.storeStatuses.length;
}

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toggleApplicationStatus(
  filter: StoreFilter,
  status: LatestApplicationStatus,
): StoreFilter {
  return { ...filter, applicationStatuses: toggleValue(filter.applicationStatuses, status) };
}

export function toggleStoreStatus(filter: StoreFilter, status: StoreStatus): StoreFilter {
  return { ...filter, storeStatuses: toggleValue(filter.storeStatuses, status) };
}
