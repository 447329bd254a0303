import {
  MAX_TRANSFER_STORE_COUNT,
  storeCountsSchema,
  storePageSchema,
  transferListSchema,
  userListSchema,
  type Page,
  type StoreCounts,
  type StoreSummary,
  type Transfer,
  type TransferRequest,
  type User,
} from "@awning/contract";
import type { QueryKey } from "@tanstack/react-query";
import { EMPTY_STORE_FILTER, type StoreFilter } from "../lib/stores/filter";
import type { ApiClient, ApiRequest } from "./client";
import { queryKeys } from "./query-keys";
import {
  createPagedQueryOptions,
  createQueryOptions,
  type ApiQueryOptions,
  type PagedQueryOptions,
} from "./query-options";

export interface TeamStoreCriteria {
  /** The empty string selects the whole team. */
  ownerId: string;
  query: string;
  /** Its groups must be stages. */
  filter: StoreFilter;
}

export const EMPTY_TEAM_CRITERIA: TeamStoreCriteria = {
  ownerId: "",
  query: "",
  filter: EMPTY_STORE_FILTER,
};

export const TEAM_STORE_LISTS_KEY = [...queryKeys.teamStores, "list"];

/** Omits empty criteria, which the server would reject or ignore. */
function buildParams({ ownerId, query, filter }: TeamStoreCriteria): ApiRequest<unknown>["params"] {
  const { storeStatuses, groups, district, category } = filter;
  const params = { ownerId, q: query, status: storeStatuses, stage: groups, district, category };
  const entries = Object.entries(params)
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

export function getTeamStoreListKey(criteria: TeamStoreCriteria): QueryKey {
  return [...TEAM_STORE_LISTS_KEY, buildParams(criteria)];
}

export function getTeamStoresQueryOptions(
  apiClient: ApiClient,
  criteria: TeamStoreCriteria,
): PagedQueryOptions<StoreSummary> {
  return createPagedQueryOptions(apiClient, {
    queryKey: getTeamStoreListKey(criteria),
    path: "/stores",
    params: buildParams(criteria),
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

export async function transferStores(
  apiClient: ApiClient,
  body: TransferRequest,
): Promise<Transfer[]> {
  const { items } = await apiClient.sendRequest({
    method: "POST",
    path: "/transfers",
    body,
    schema: transferListSchema,
  });
  return items;
}
