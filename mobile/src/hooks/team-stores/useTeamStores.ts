import type { StoreSummary } from "@awning/contract";
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import type { PagedData } from "../../api/query-options";
import {
  EMPTY_TEAM_CRITERIA,
  getTeamStoresQueryOptions,
  type TeamStoreCriteria,
} from "../../api/team";
import { convertToServerTime } from "../../lib/server-clock";
import { filterStores } from "../../lib/stores/filter";
import { applyTeamChanges, type SavedTeamList } from "../../lib/stores/saved-team-list";
import { searchStores } from "../../lib/stores/search";
import { useStableOrder } from "../ui/useStableOrder";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { useNow } from "../useNow";
import { useRefetchActiveQueries } from "../useRefetchActiveQueries";

const NO_STORES: StoreSummary[] = [];

type TeamStoresQuery = UseInfiniteQueryResult<StoreSummary[]>;

export interface TeamStoresResult {
  /** Keeps the previous criteria's stores as placeholder data while it loads. */
  query: TeamStoresQuery;
  /** In an order that live changes do not affect. Undefined if the phone has no valid list. */
  stores: StoreSummary[] | undefined;
  /** The time of the team's latest known change, by the server's clock. */
  lastChangeTimeMs: number;
  /** Refetches stores, counts and members, then resets the order. */
  refreshStores: () => Promise<void>;
}

function flattenPages({ pages }: PagedData<StoreSummary>): StoreSummary[] {
  return pages.flatMap((page) => page.items);
}

function useTeamStoresQuery(criteria: TeamStoreCriteria): TeamStoresQuery {
  return useInfiniteQuery({
    ...getTeamStoresQueryOptions(useApiClient(), criteria),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

function getSavedList(query: TeamStoresQuery): SavedTeamList | undefined {
  if (!query.data || query.isPlaceholderData) return undefined;
  const savedAtMs = convertToServerTime(query.dataUpdatedAt);
  return { stores: query.data, isComplete: !query.hasNextPage, savedAtMs };
}

function applyCriteria(
  stores: StoreSummary[] | undefined,
  { ownerId, query, filter }: TeamStoreCriteria,
  nowMs: number,
): StoreSummary[] | undefined {
  const ownedStores = stores?.filter((store) => !ownerId || store.ownerId === ownerId);
  return ownedStores && filterStores(searchStores(ownedStores, query), filter, nowMs);
}

/** Also keeps the unfiltered list current, which corrects the other cached lists while offline. */
export function useTeamStores(criteria: TeamStoreCriteria): TeamStoresResult {
  const refetchActiveQueries = useRefetchActiveQueries();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const [refreshCount, setRefreshCount] = useState(0);
  const teamQuery = useTeamStoresQuery(EMPTY_TEAM_CRITERIA);
  const query = useTeamStoresQuery(criteria);
  const matches =
    isOnline && !query.isError
      ? query.data
      : applyCriteria(
          applyTeamChanges(getSavedList(query), getSavedList(teamQuery)),
          criteria,
          nowMs,
        );
  const orderKey = hashKey([criteria, query.isFetchedAfterMount, refreshCount]);
  const stores = useStableOrder(matches ?? NO_STORES, orderKey);
  const lastChangedStore = teamQuery.data?.[0];

  async function refreshStores(): Promise<void> {
    await refetchActiveQueries();
    setRefreshCount((count) => count + 1);
  }

  return {
    query,
    stores: matches && stores,
    lastChangeTimeMs: lastChangedStore ? Date.parse(lastChangedStore.updatedAt) : 0,
    refreshStores,
  };
}
