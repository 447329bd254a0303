import { MutationCache, QueryCache, QueryClient, type QueryFilters } from "@tanstack/react-query";
import { isTransientApiError } from "../api/api-error";
import { createErrorReporter } from "../lib/error-reporting";

const MAX_QUERY_RETRY_COUNT = 2;
/** The app stays online while the server returns errors, so no reconnect would refetch. */
const FAILED_QUERY_REFETCH_INTERVAL_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: createErrorReporter("query") }),
    mutationCache: new MutationCache({ onError: createErrorReporter("mutation") }),
    defaultOptions: {
      // In "always" mode an offline request fails instead of pausing, so no spinner hangs and no
      // mutation is sent later without the user. Live updates refetch on reconnect and foreground.
      queries: {
        networkMode: "always",
        refetchOnWindowFocus: false,
        refetchInterval: ({ state }) =>
          isTransientApiError(state.error) && FAILED_QUERY_REFETCH_INTERVAL_MS,
        retry: (retryCount, error) =>
          retryCount < MAX_QUERY_RETRY_COUNT && isTransientApiError(error),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Unlike `invalidateQueries` alone, also restarts a first load, whose response may be outdated. */
export async function restartQueries(
  queryClient: QueryClient,
  filters: QueryFilters = {},
): Promise<void> {
  await queryClient.cancelQueries({ ...filters, type: "active" });
  await queryClient.invalidateQueries(filters);
}
