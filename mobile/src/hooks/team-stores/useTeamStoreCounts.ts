import type { StoreCounts } from "@awning/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getTeamStoreCountsQueryOptions, type TeamStoreCriteria } from "../../api/team";
import { convertToServerTime } from "../../lib/server-clock";
import type { StoreFilterCounts } from "../../lib/stores/filter";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";

function useCounts(criteria: TeamStoreCriteria, lastChangeTimeMs: number): StoreCounts | undefined {
  const options = getTeamStoreCountsQueryOptions(useApiClient(), criteria);
  const { data, dataUpdatedAt, isError } = useQuery({
    ...options,
    placeholderData: keepPreviousData,
  });
  const canRefetch = useIsOnline() && !isError;
  return canRefetch || convertToServerTime(dataUpdatedAt) >= lastChangeTimeMs ? data : undefined;
}

/** Returns undefined for counts that are older than `lastChangeTimeMs` and cannot be refetched. */
export function useTeamStoreCounts(
  criteria: TeamStoreCriteria,
  lastChangeTimeMs: number,
): StoreFilterCounts | undefined {
  const { filter } = criteria;
  const groupCounts = useCounts(
    { ...criteria, filter: { ...filter, groups: [] } },
    lastChangeTimeMs,
  );
  const statusCounts = useCounts(
    { ...criteria, filter: { ...filter, storeStatuses: [] } },
    lastChangeTimeMs,
  );
  if (!groupCounts || !statusCounts) return undefined;

  const { totalCount } = groupCounts;
  const countByGroup: StoreFilterCounts["countByGroup"] = groupCounts.countByStage;
  const selectedCount = filter.groups.reduce((sum, group) => sum + (countByGroup[group] ?? 0), 0);
  return {
    matchCount: filter.groups.length === 0 ? totalCount : selectedCount,
    totalCount,
    countByGroup,
    countByStoreStatus: statusCounts.countByStoreStatus,
  };
}
