import type { StoreSummary } from "@awning/contract";
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import type { PagedData } from "../../api/query-options";
import { getTeamStoresQueryOptions, type TeamStoreCriteria } from "../../api/team";
import { useApiClient } from "../useApiClient";
import { useRefetchActiveQueries } from "../useRefetchActiveQueries";
import { useStableOrder } from "../ui/useStableOrder";

const NO_STORES: StoreSummary[] = [];

interface TeamStoresResult {
  /** Keeps the previous criteria's stores as placeholder data while it loads. */
  query: UseInfiniteQueryResult<StoreSummary[]>;
  /** The query's stores, in an order that live changes do not affect. */
  stores: StoreSummary[];
  /** Refetches stores, counts and members, then resets the order. */
  refreshStores: () => Promise<void>;
}

function flattenPages({ pages }: PagedData<StoreSummary>): StoreSummary[] {
  return pages.flatMap((page) => page.items);
}

export function useTeamStores(criteria: TeamStoreCriteria): TeamStoresResult {
  const refetchActiveQueries = useRefetchActiveQueries();
  const [refreshCount, setRefreshCount] = useState(0);
  const query = useInfiniteQuery({
    ...getTeamStoresQueryOptions(useApiClient(), criteria),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
  const orderKey = hashKey([criteria, query.isFetchedAfterMount, refreshCount]);
  const stores = useStableOrder(query.data ?? NO_STORES, orderKey);

  async function refreshStores(): Promise<void> {
    await refetchActiveQueries();
    setRefreshCount((count) => count + 1);
  }

  return { query, stores, refreshStores };
}
