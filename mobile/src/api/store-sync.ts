import {
  storeDetailListSchema,
  storeSummaryListSchema,
  storeSyncResponseSchema,
  type StoreDetail,
  type StoreSummary,
  type StoreSyncBucket,
} from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";

const BATCH_REQUEST = { method: "POST", isLargeTransfer: true } as const;

export async function fetchChangedBuckets(
  apiClient: ApiClient,
  digests: number[],
): Promise<StoreSyncBucket[]> {
  const request = { path: "/stores/sync", body: { digests }, schema: storeSyncResponseSchema };
  return (await apiClient.sendRequest({ ...BATCH_REQUEST, ...request })).buckets;
}

export async function fetchOwnSummaries(
  apiClient: ApiClient,
  ids: string[],
): Promise<StoreSummary[]> {
  const request = { path: "/stores/summaries", body: { ids }, schema: storeSummaryListSchema };
  return (await apiClient.sendRequest({ ...BATCH_REQUEST, ...request })).items;
}

export async function fetchOwnDetails(apiClient: ApiClient, ids: string[]): Promise<StoreDetail[]> {
  const request = { path: "/stores/details", body: { ids }, schema: storeDetailListSchema };
  return (await apiClient.sendRequest({ ...BATCH_REQUEST, ...request })).items;
}

export function markUpdatesSeen(apiClient: ApiClient, ids: string[]): Promise<void> {
  const path = "/store-updates/seen";
  return apiClient.sendRequest({ method: "POST", path, body: { ids }, schema: noContentSchema });
}
