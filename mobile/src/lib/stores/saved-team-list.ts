import type { StoreSummary } from "@awning/contract";

/** The loaded pages of one cached team list, by `updatedAt` descending. */
export interface SavedTeamList {
  stores: StoreSummary[];
  isComplete: boolean;
  /** By the server's clock. */
  savedAtMs: number;
}

/**
 * Each filter's list is cached at its own time, so `filteredList` can be older than `teamList`, the
 * unfiltered one. Returns its stores with all later changes applied, to be filtered again, or
 * undefined if `teamList` does not have all of those changes.
 */
export function applyTeamChanges(
  filteredList: SavedTeamList | undefined,
  teamList: SavedTeamList | undefined,
): StoreSummary[] | undefined {
  if (!teamList || (filteredList && filteredList.savedAtMs >= teamList.savedAtMs)) {
    return filteredList?.stores;
  }
  if (teamList.isComplete) return teamList.stores;
  const oldestStore = teamList.stores.at(-1);
  if (!filteredList || !oldestStore || Date.parse(oldestStore.updatedAt) > filteredList.savedAtMs) {
    return undefined;
  }
  const currentIds = new Set(teamList.stores.map(({ id }) => id));
  return [...teamList.stores, ...filteredList.stores.filter(({ id }) => !currentIds.has(id))];
}
