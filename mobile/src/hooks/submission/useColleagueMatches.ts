import type { MatchedField } from "@awning/contract";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { getOwnStoreCheckQueryOptions } from "../../api/duplicates";
import { useApiClient } from "../useApiClient";

const CHECK_TIMEOUT_MS = 1_000;

type MatchedFieldsByStoreId = Map<string, MatchedField[]>;

interface ColleagueMatches {
  /** Omits a store whose check has failed or is in flight. */
  matchedFieldsByStoreId: MatchedFieldsByStoreId;
  isChecking: boolean;
}

function combineResults(results: UseQueryResult<MatchedFieldsByStoreId>[]): ColleagueMatches {
  return {
    matchedFieldsByStoreId: new Map(results.flatMap(({ data }) => [...(data ?? [])])),
    isChecking: results.some(({ isPending }) => isPending),
  };
}

/**
 * Checks own stores against colleagues' stores. Each group is checked once, so a store that is added
 * later needs its own. `isChecking` stays false once a check has exceeded CHECK_TIMEOUT_MS.
 */
export function useColleagueMatches(storeIdGroups: readonly string[][]): ColleagueMatches {
  const apiClient = useApiClient();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { matchedFieldsByStoreId, isChecking } = useQueries({
    queries: storeIdGroups.map((storeIds) => getOwnStoreCheckQueryOptions(apiClient, storeIds)),
    combine: combineResults,
  });
  useEffect(() => {
    if (!isChecking) return;
    const timer = setTimeout(() => setHasTimedOut(true), CHECK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isChecking]);
  return { matchedFieldsByStoreId, isChecking: isChecking && !hasTimedOut };
}
