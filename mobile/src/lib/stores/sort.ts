import type { StoreSummary } from "@awning/contract";
import { createNameRanker } from "../name-order";
import { buildAddressSortKey } from "./address-order";

export const STORE_SORT_ORDERS = ["lastChange", "name", "address", "longestWait"] as const;
export type StoreSortOrder = (typeof STORE_SORT_ORDERS)[number];

type StoreComparator = (left: StoreSummary, right: StoreSummary) => number;

const rankStoreNames = createNameRanker();
const rankAddressKeys = createNameRanker();
const addressKeyByStore = new WeakMap<StoreSummary, string>();

/** ISO 8601 times in UTC sort as text. */
function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function compareLastChange(left: StoreSummary, right: StoreSummary): number {
  return compareText(right.updatedAt, left.updatedAt) || compareText(left.id, right.id);
}

function getPendingSince({ latestApplication }: StoreSummary): string | null {
  return latestApplication?.status === "pending" ? latestApplication.submittedAt : null;
}

function comparePendingSince(left: StoreSummary, right: StoreSummary): number {
  const leftTime = getPendingSince(left);
  const rightTime = getPendingSince(right);
  if (leftTime && rightTime) return compareText(leftTime, rightTime);
  return Number(leftTime === null) - Number(rightTime === null);
}

function getAddressKey(store: StoreSummary): string {
  const key = addressKeyByStore.get(store) ?? buildAddressSortKey(store.address);
  addressKeyByStore.set(store, key);
  return key;
}

function createComparator(
  stores: readonly StoreSummary[],
  sortOrder: StoreSortOrder,
): StoreComparator {
  if (sortOrder === "lastChange") return compareLastChange;
  if (sortOrder === "longestWait") return comparePendingSince;
  if (sortOrder === "address") {
    const rankByKey = rankAddressKeys(stores.map(getAddressKey));
    const rankByStore = new Map(
      stores.map((store) => [store, rankByKey.get(getAddressKey(store))]),
    );
    return (left, right) => (rankByStore.get(left) ?? 0) - (rankByStore.get(right) ?? 0);
  }
  const rankByName = rankStoreNames(stores.map(({ name }) => name));
  return (left, right) => (rankByName.get(left.name) ?? 0) - (rankByName.get(right.name) ?? 0);
}

/** Returns a sorted copy. Ties, and stores that are not waiting, are ordered by last change. */
export function sortStores<Store extends StoreSummary>(
  stores: readonly Store[],
  sortOrder: StoreSortOrder,
): Store[] {
  const compareStores = createComparator(stores, sortOrder);
  return [...stores].sort(
    (left, right) => compareStores(left, right) || compareLastChange(left, right),
  );
}
