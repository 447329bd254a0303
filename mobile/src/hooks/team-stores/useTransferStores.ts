import type { StoreSummary, TransferRequest, User } from "@awning/contract";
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
import { TEAM_STORE_LISTS_KEY, transferStores } from "../../api/team";
import { createId } from "../../lib/create-id";
import { useUserRuntime } from "../../sync/sync-context";

const AFFECTED_QUERY_KEYS = [
  queryKeys.teamStores,
  queryKeys.teamMembers,
  queryKeys.storeDetails,
  queryKeys.approvals,
  queryKeys.profile,
];

/** Writes the new owner to the cached team lists, so that they are correct before their refetch. */
function updateCachedOwners(
  queryClient: QueryClient,
  { storeIds, toUserId }: TransferRequest,
): void {
  const members = queryClient.getQueryData<{ items: User[] }>(queryKeys.teamMembers);
  const owner = members?.items.find(({ id }) => id === toUserId);
  if (!owner) return;
  const updateStore = (store: StoreSummary): StoreSummary =>
    storeIds.includes(store.id) ? { ...store, ownerId: owner.id, ownerName: owner.name } : store;
  queryClient.setQueriesData<PagedData<StoreSummary>>(
    { queryKey: TEAM_STORE_LISTS_KEY, type: "active" },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateStore) })),
      },
  );
}

/**
 * For one selection of stores: every attempt with the same stores and target sends the same
 * batchId. `onTransferred` is also called when a request without a response proves to have committed.
 */
export function useTransferStores(
  onTransferred: (request: TransferRequest) => void,
): UseMutationResult<void, Error, TransferRequest> {
  const { apiClient, queryClient, replica } = useUserRuntime();
  const [batchIdByRequestKey] = useState(() => new Map<string, string>());

  const mutation = useMutation({
    mutationFn: (request: TransferRequest) => {
      const requestKey = hashKey([request.toUserId, [...request.storeIds].sort()]);
      const batchId = batchIdByRequestKey.get(requestKey) ?? createId();
      batchIdByRequestKey.set(requestKey, batchId);
      return transferStores(apiClient, { ...request, batchId });
    },
    onSuccess: (_, request) => {
      updateCachedOwners(queryClient, request);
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
