import { createApiClient, type ApiClient } from "../api/client";
import { reportReachability } from "../sync/connectivity";
import { useUserRuntime } from "../sync/sync-context";

/** For the routes that need no session. */
export const publicApiClient = createApiClient({ onReachabilityResult: reportReachability });

/** Returns the client that sends the signed-in user's token. */
export function useApiClient(): ApiClient {
  return useUserRuntime().apiClient;
}
