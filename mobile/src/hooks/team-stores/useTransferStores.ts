import type { StoreSummary, Transfer, TransferRequest, User } from "@awning/contract";
import {
  hashKey,
  skipToken,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { NetworkError } from "../../api/api-error";
import { queryKeys } from "../../api/query-keys";
import type { PagedData } from "../../api/query-options";
import { fetchStore } from "../../api/stores";
import {
  EMPTY_TEAM_CRITERIA,
  getTeamStoreListKey,
  TEAM_STORE_LISTS_KEY,
  transferStores,
} from "../../api/team";
import { createId } from "../../lib/create-id";
import { useUserRuntime } from "../../sync/sync-context";

const AFFECTED_QUERY_KEYS = [
  queryKeys.teamStores,
  queryKeys.teamMembers,
  queryKeys.storeDetails,
  queryKeys.approvals,
  queryKeys.profile,
];

function mapPages(
  data: PagedData<StoreSummary> | undefined,
  mapItems: (items: StoreSummary[], pageIndex: number) => StoreSummary[],
): PagedData<StoreSummary> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
    }
  );
}

/** Writes `transfers` to the cached team lists, so that they are correct without a refetch. */
function updateCachedOwners(
  queryClient: QueryClient,
  stores: StoreSummary[],
  transfers: Transfer[],
): void {
  const members = queryClient.getQueryData<{ items: User[] }>(queryKeys.teamMembers)?.items ?? [];
  const storeById = new Map(stores.map((store) => [store.id, store]));
  const movedStoreById = new Map<string, StoreSummary>();
  for (const { storeId, toUserId, at } of transfers) {
    const store = storeById.get(storeId);
    const owner = members.find(({ id }) => id === toUserId);
    if (!store || !owner) continue;
    movedStoreById.set(storeId, {
      ...store,
      ownerId: owner.id,
      ownerName: owner.name,
      updatedAt: at,
    });
  }
  queryClient.setQueriesData<PagedData<StoreSummary>>(
    { queryKey: TEAM_STORE_LISTS_KEY, type: "active" },
    (data) =>
      mapPages(data, (items) => items.map((store) => movedStoreById.get(store.id) ?? store)),
  );
  // `applyTeamChanges` requires the latest changes at the start of the unfiltered list.
  queryClient.setQueryData<PagedData<StoreSummary>>(
    getTeamStoreListKey(EMPTY_TEAM_CRITERIA),
    (data) =>
      mapPages(data, (items, pageIndex) => [
        ...(pageIndex === 0 ? movedStoreById.values() : []),
        ...items.filter(({ id }) => !movedStoreById.has(id)),
      ]),
  );
}

/**
 * For one selection of stores: every attempt with the same stores and target sends the same
 * batchId. `onTransferred` is also called when a request without a response proves to have committed.
 */
export function useTransferStores(
  stores: StoreSummary[],
  onTransferred: (request: TransferRequest) => void,
): UseMutationResult<Transfer[], Error, TransferRequest> {
  const { apiClient, queryClient, replica } = useUserRuntime();
  const [batchIdByRequestKey] = useState(() => new Map<string, string>());

  const mutation = useMutation({
    mutationFn: (request: TransferRequest) => {
      const requestKey = hashKey([request.toUserId, [...request.storeIds].sort()]);
      const batchId = batchIdByRequestKey.get(requestKey) ?? createId();
      batchIdByRequestKey.set(requestKey, batchId);
      return transferStores(apiClient, { ...request, batchId });
    },
    onSuccess: (transfers, request) => {
      updateCachedOwners(queryClient, stores, transfers);
      onTransferred(request);
    },
    onSettled: () => {
      void replica.synchronize();
      for (const queryKey of AFFECTED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    },
  });

  // A transfer is atomic, so one store's owner shows whether it committed. A reconnect refetches it.
  const unconfirmedRequest = mutation.error instanceof NetworkError ? mutation.variables : null;
  const storeId = unconfirmedRequest?.storeIds[0];
  const { data: store } = useQuery({
    queryKey: [...queryKeys.teamStores, "transferCheck", mutation.submittedAt, storeId],
    queryFn: storeId === undefined ? skipToken : () => fetchStore(apiClient, storeId),
  });
  const notifyTransferred = useEffectEvent(onTransferred);
  const ownerId = store?.ownerId;
  useEffect(() => {
    if (ownerId && ownerId === unconfirmedRequest?.toUserId) notifyTransferred(unconfirmedRequest);
  }, [ownerId, unconfirmedRequest]);

  return mutation;
}
