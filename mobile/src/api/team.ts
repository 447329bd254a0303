import {
  MAX_TRANSFER_STORE_COUNT,
  storeCountsSchema,
  storePageSchema,
  transferListSchema,
  userListSchema,
  type Page,
  type StoreCounts,
  type StoreFilterQuery,
  type StoreSummary,
  type TransferRequest,
  type User,
} from "@awning/contract";
import type { ApiClient, ApiRequest } from "./client";
import { queryKeys } from "./query-keys";
import {
  createPagedQueryOptions,
  createQueryOptions,
  type ApiQueryOptions,
  type PagedQueryOptions,
} from "./query-options";

export type TeamStoreCriteria = Omit<Required<StoreFilterQuery>, "scope" | "stage">;

export const TEAM_STORE_LISTS_KEY = [...queryKeys.teamStores, "list"];

/** Omits empty criteria, which the server would reject or ignore. */
function buildParams(criteria: TeamStoreCriteria): ApiRequest<unknown>["params"] {
  const entries = Object.entries(criteria)
    .map(([name, value]) => [name, [value].flat().sort().join(",")] as const)
    .filter(([, value]) => value !== "");
  return { scope: "team", ...Object.fromEntries(entries) };
}

export function getTeamMembersQueryOptions(
  apiClient: ApiClient,
): ApiQueryOptions<{ items: User[] }> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.teamMembers,
    path: "/team/members",
    schema: userListSchema,
  });
}

export function getTeamStoresQueryOptions(
  apiClient: ApiClient,
  criteria: TeamStoreCriteria,
): PagedQueryOptions<StoreSummary> {
  const params = buildParams(criteria);
  return createPagedQueryOptions(apiClient, {
    queryKey: [...TEAM_STORE_LISTS_KEY, params],
    path: "/stores",
    params,
    schema: storePageSchema,
  });
}

export function getTeamStoreCountsQueryOptions(
  apiClient: ApiClient,
  criteria: TeamStoreCriteria,
): ApiQueryOptions<StoreCounts> {
  const params = buildParams(criteria);
  return createQueryOptions(apiClient, {
    queryKey: [...queryKeys.teamStores, "counts", params],
    path: "/stores/counts",
    params,
    schema: storeCountsSchema,
  });
}

/** Returns as many of the stores that match `criteria` as one transfer can move. */
export function fetchTransferableStores(
  apiClient: ApiClient,
  criteria: TeamStoreCriteria,
): Promise<Page<StoreSummary>> {
  return apiClient.sendRequest({
    path: "/stores",
    params: { ...buildParams(criteria), limit: MAX_TRANSFER_STORE_COUNT },
    schema: storePageSchema,
    isLargeTransfer: true,
  });
}

export async function transferStores(apiClient: ApiClient, body: TransferRequest): Promise<void> {
  await apiClient.sendRequest({
    method: "POST",
    path: "/transfers",
    body,
    schema: transferListSchema,
  });
}
