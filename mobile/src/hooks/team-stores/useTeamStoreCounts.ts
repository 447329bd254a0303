import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { StoreCounts } from "@awning/contract";
import { getTeamStoreCountsQueryOptions, type TeamStoreCriteria } from "../../api/team";
import { useApiClient } from "../useApiClient";

interface TeamStoreCounts {
  /** Each status group is counted without its own selection. */
  counts: StoreCounts | undefined;
  /** The number of stores that match all of the criteria. */
  resultCount: number | undefined;
}

function useCounts(criteria: TeamStoreCriteria): StoreCounts | undefined {
  const options = getTeamStoreCountsQueryOptions(useApiClient(), criteria);
  return useQuery({ ...options, placeholderData: keepPreviousData }).data;
}

export function useTeamStoreCounts(criteria: TeamStoreCriteria): TeamStoreCounts {
  const applicationCounts = useCounts({ ...criteria, application: [] });
  const storeCounts = useCounts({ ...criteria, status: [] });
  if (!applicationCounts || !storeCounts) return { counts: undefined, resultCount: undefined };

  const { totalCount, countByApplicationStatus } = applicationCounts;
  return {
    counts: { ...applicationCounts, countByStoreStatus: storeCounts.countByStoreStatus },
    resultCount:
      criteria.application.length === 0
        ? totalCount
        : criteria.application.reduce((sum, status) => sum + countByApplicationStatus[status], 0),
  };
}
