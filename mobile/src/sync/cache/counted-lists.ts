import type { Profile } from "@awning/contract";
import { InfiniteQueryObserver, QueryObserver, type QueryClient } from "@tanstack/react-query";
import { getApprovalsQueryOptions } from "../../api/approvals";
import type { ApiClient } from "../../api/client";
import { getNotificationsQueryOptions } from "../../api/notifications";
import { getProfileQueryOptions } from "../../api/profile";
import type { PagedQueryOptions } from "../../api/query-options";
import { addCleanup } from "../../lib/tasks";

interface CountedListOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  signal: AbortSignal;
}

/** Keeps a list loaded while its badge shows a count, so that it also opens offline. */
export function observeCountedLists({ apiClient, queryClient, signal }: CountedListOptions): void {
  const profileObserver = new QueryObserver(queryClient, {
    ...getProfileQueryOptions(apiClient),
    enabled: false,
  });

  function observeList<Item>(
    listOptions: PagedQueryOptions<Item>,
    countName: keyof Profile & `${string}Count`,
  ): void {
    const getOptions = (): PagedQueryOptions<Item> => ({
      ...listOptions,
      // Live updates refetch it once the socket is connected.
      refetchOnMount: false,
      enabled: Boolean(profileObserver.getCurrentResult().data?.[countName]),
    });
    const listObserver = new InfiniteQueryObserver(queryClient, getOptions());
    const updateOptions = (): void => listObserver.setOptions(getOptions());
    addCleanup(signal, profileObserver.subscribe(updateOptions));
    addCleanup(
      signal,
      listObserver.subscribe(() => undefined),
    );
  }

  observeList(getNotificationsQueryOptions(apiClient), "unreadNotificationCount");
  observeList(getApprovalsQueryOptions(apiClient, "pending"), "pendingApprovalCount");
}
