import type { Profile } from "@awning/contract";
import { InfiniteQueryObserver } from "@tanstack/react-query";
import { getApprovalsQueryOptions } from "../../api/approvals";
import { getNotificationsQueryOptions } from "../../api/notifications";
import type { PagedQueryOptions } from "../../api/query-options";
import { addCleanup } from "../../lib/tasks";
import { addProfileListener, type ProfileListenerOptions } from "../profile-listener";

/** Keeps a list loaded while its badge shows a count, so that it also opens offline. */
export function observeCountedLists(options: ProfileListenerOptions): void {
  const { apiClient, queryClient, signal } = options;

  function observeList<Item>(
    queryOptions: PagedQueryOptions<Item>,
    countName: keyof Profile & `${string}Count`,
  ): void {
    // Live updates refetch it once the socket is connected.
    const listOptions = { ...queryOptions, refetchOnMount: false, enabled: false };
    const observer = new InfiniteQueryObserver(queryClient, listOptions);
    addProfileListener(options, (profile) =>
      observer.setOptions({ ...listOptions, enabled: profile[countName] > 0 }),
    );
    const unsubscribe = observer.subscribe(() => undefined);
    addCleanup(signal, unsubscribe);
  }

  observeList(getNotificationsQueryOptions(apiClient), "unreadNotificationCount");
  observeList(getApprovalsQueryOptions(apiClient, "pending"), "pendingApprovalCount");
}
