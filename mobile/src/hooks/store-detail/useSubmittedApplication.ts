import type { ApplicationDetail, StoreDetail } from "@awning/contract";
import { type QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getApplicationQueryOptions } from "../../api/applications";
import { queryKeys } from "../../api/query-keys";
import { useUserRuntime } from "../../sync/sync-context";

function findCachedApplication(
  queryClient: QueryClient,
  applicationId: string,
): ApplicationDetail | undefined {
  const applications = queryClient
    .getQueriesData<StoreDetail | null>({ queryKey: queryKeys.storeDetails })
    .flatMap(([, store]) => store?.applications ?? []);
  const application = applications.find(({ id }) => id === applicationId);
  if (!application) return undefined;
  const priorApplications = applications.filter(
    ({ storeId, version }) => storeId === application.storeId && version < application.version,
  );
  return { ...application, priorApplications };
}

/** Starts from the copy in a loaded store's detail, so that it opens at once and offline. */
export function useSubmittedApplication(applicationId: string): UseQueryResult<ApplicationDetail> {
  const { apiClient, queryClient } = useUserRuntime();
  return useQuery({
    ...getApplicationQueryOptions(apiClient, applicationId),
    initialData: () => findCachedApplication(queryClient, applicationId),
    initialDataUpdatedAt: 0,
  });
}
