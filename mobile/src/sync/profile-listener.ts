import type { Profile } from "@awning/contract";
import { QueryObserver, type QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../api/client";
import { getProfileQueryOptions } from "../api/profile";
import { addCleanup } from "../lib/tasks";

export interface ProfileListenerOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  signal: AbortSignal;
}

/** Calls `listener` with the cached profile, now and after each change of its query. */
export function addProfileListener(
  { apiClient, queryClient, signal }: ProfileListenerOptions,
  listener: (profile: Profile) => void,
): void {
  const options = { ...getProfileQueryOptions(apiClient), enabled: false };
  const observer = new QueryObserver(queryClient, options);

  function notifyListener(): void {
    const { data } = observer.getCurrentResult();
    if (data) listener(data);
  }

  notifyListener();
  addCleanup(signal, observer.subscribe(notifyListener));
}
