import {
  createEmptyStoreCounts,
  getStoreStage,
  requiresResubmission,
  STORE_STATUSES,
  type StoreStage,
  type StoreStatus,
  type StoreSummary,
} from "@awning/contract";
import { toggleValue } from "../toggle-value";

/** The value of a filter chip. A store has one stage, and can also be in the two other groups. */
export type StoreGroup = StoreStage | "updates" | "needsFixing";

/** In chip order: unfinished work comes first. An `inactive` store is listed only under All. */
export const STAGE_GROUPS = [
  "pending",
  "none",
  "approved",
  "returned",
  "rejected",
  "withdrawn",
] as const satisfies StoreStage[];
export const OWN_STORE_GROUPS = ["updates", "needsFixing", ...STAGE_GROUPS] as const;
export type SelectableGroup = (typeof OWN_STORE_GROUPS)[number];

export const FILTERED_FIELD_NAMES = ["district", "category"] as const;

/** A store passes if it has a selected value of each property. An empty property passes all. */
export interface StoreFilter {
  groups: SelectableGroup[];
  storeStatuses: StoreStatus[];
  district: string;
  category: string;
}

/** Groups and store statuses are each counted without their own selection. */
export interface StoreFilterCounts {
  /** The stores that pass the whole filter. */
  matchCount: number;
  /** The stores that pass if no group is selected. */
  totalCount: number;
  countByGroup: Partial<Record<StoreGroup, number>>;
  countByStoreStatus: Record<StoreStatus, number>;
}

export const EMPTY_STORE_FILTER: StoreFilter = {
  groups: [],
  storeStatuses: [],
  district: "",
  category: "",
};

/** The values of the `filter` parameter of /stores. */
export const STORE_FILTER_PRESETS = {
  all: EMPTY_STORE_FILTER,
  updates: { ...EMPTY_STORE_FILTER, groups: ["updates"] },
  needsFixing: { ...EMPTY_STORE_FILTER, groups: ["needsFixing"] },
  pending: { ...EMPTY_STORE_FILTER, groups: ["pending"] },
  notSubmitted: { ...EMPTY_STORE_FILTER, groups: ["none"] },
} satisfies Record<string, StoreFilter>;

export type StoreFilterPreset = keyof typeof STORE_FILTER_PRESETS;

export function isStoreFilterPreset(name: unknown): name is StoreFilterPreset {
  return typeof name === "string" && Object.hasOwn(STORE_FILTER_PRESETS, name);
}

export function countActiveFilters(filter: StoreFilter): number {
  const fieldCount = FILTERED_FIELD_NAMES.filter((fieldName) => filter[fieldName] !== "").length;
  return filter.groups.length + filter.storeStatuses.length + fieldCount;
}

/** Returns the selected group if there is exactly one. */
export function getSingleGroup({ groups }: StoreFilter): SelectableGroup | undefined {
  return groups.length === 1 ? groups[0] : undefined;
}

export function toggleGroup(filter: StoreFilter, group: SelectableGroup): StoreFilter {
  return { ...filter, groups: toggleValue(OWN_STORE_GROUPS, filter.groups, group) };
}

export function toggleStoreStatus(filter: StoreFilter, status: StoreStatus): StoreFilter {
  return { ...filter, storeStatuses: toggleValue(STORE_STATUSES, filter.storeStatuses, status) };
}

function isInGroup(store: StoreSummary, group: StoreGroup, nowMs: number): boolean {
  if (group === "updates") return store.unseenUpdate !== null;
  if (group === "needsFixing") return requiresResubmission(store, nowMs);
  return getStoreStage(store) === group;
}

function matchesGroups(store: StoreSummary, { groups }: StoreFilter, nowMs: number): boolean {
  return groups.length === 0 || groups.some((group) => isInGroup(store, group, nowMs));
}

function matchesStoreStatuses(store: StoreSummary, { storeStatuses }: StoreFilter): boolean {
  return storeStatuses.length === 0 || storeStatuses.includes(store.status);
}

function matchesFields(store: StoreSummary, { district, category }: StoreFilter): boolean {
  return (!district || store.district === district) && (!category || store.category === category);
}

/** Returns `stores` itself if `filter` is empty. */
export function filterStores<Store extends StoreSummary>(
  stores: Store[],
  filter: StoreFilter,
  nowMs: number,
): Store[] {
  if (countActiveFilters(filter) === 0) return stores;
  return stores.filter(
    (store) =>
      matchesGroups(store, filter, nowMs) &&
      matchesStoreStatuses(store, filter) &&
      matchesFields(store, filter),
  );
}

export function countStores(
  stores: readonly StoreSummary[],
  filter: StoreFilter,
  nowMs: number,
): StoreFilterCounts {
  const { countByStage, countByStoreStatus } = createEmptyStoreCounts();
  const countByGroup = { ...countByStage, updates: 0, needsFixing: 0 };
  const counts = { matchCount: 0, totalCount: 0, countByGroup, countByStoreStatus };
  for (const store of stores) {
    if (!matchesFields(store, filter)) continue;
    const isInSelectedGroup = matchesGroups(store, filter, nowMs);
    if (isInSelectedGroup) countByStoreStatus[store.status] += 1;
    if (!matchesStoreStatuses(store, filter)) continue;
    if (isInSelectedGroup) counts.matchCount += 1;
    counts.totalCount += 1;
    countByGroup[getStoreStage(store)] += 1;
    if (isInGroup(store, "updates", nowMs)) countByGroup.updates += 1;
    if (isInGroup(store, "needsFixing", nowMs)) countByGroup.needsFixing += 1;
  }
  return counts;
}
