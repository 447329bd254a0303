import type { Application, ApplicationDetail, StoreDetail } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { getApplicationQueryOptions } from "../../api/applications";
import { queryKeys } from "../../api/query-keys";
import { useUserRuntime } from "../../sync/sync-context";

interface SubmittedApplicationResult {
  data: ApplicationDetail | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function findApplication(
  applications: Application[],
  applicationId: string,
): ApplicationDetail | undefined {
  const application = applications.find(({ id }) => id === applicationId);
  if (!application) return undefined;
  const priorApplications = applications.filter(
    ({ storeId, version }) => storeId === application.storeId && version < application.version,
  );
  return { ...application, priorApplications };
}

/** Uses the copy in a loaded store's detail, so that it opens at once and offline. */
export function useSubmittedApplication(applicationId: string): SubmittedApplicationResult {
  const { apiClient, queryClient, replica } = useUserRuntime();
  const openDetailById = useStore(replica.state, (state) => state.openDetailById);
  const ownApplications = [...openDetailById.values()].flatMap((detail) =>
    detail === "reading" ? [] : (detail?.applications ?? []),
  );
  const ownApplication = findApplication(ownApplications, applicationId);
  const { data, error, refetch } = useQuery({
    ...getApplicationQueryOptions(apiClient, applicationId),
    enabled: !ownApplication,
  });
  if (ownApplication) return { data: ownApplication, error: null, refetch: replica.synchronize };
  const otherApplications = queryClient
    .getQueriesData<StoreDetail | null>({ queryKey: queryKeys.storeDetails })
    .flatMap(([, store]) => store?.applications ?? []);
  return { data: data ?? findApplication(otherApplications, applicationId), error, refetch };
}
