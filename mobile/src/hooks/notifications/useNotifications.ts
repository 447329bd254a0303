import type { Notification } from "@awning/contract";
import {
  onlineManager,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";
import { getNotificationsQueryOptions, markNotificationsRead } from "../../api/notifications";
import {
  listCachedUnreadIds,
  markCachedNotificationsRead,
  refetchNotifications,
} from "../../sync/cache/notification-cache";
import { useUserRuntime } from "../../sync/sync-context";
import type { UserRuntime } from "../../sync/user-runtime";

/** The loaded notifications, newest first, with the read marks that are still queued. */
export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  const { apiClient, markQueue } = useUserRuntime();
  const readIds = useStore(markQueue.state, (marks) => marks.notificationRead);
  return useInfiniteQuery({
    ...getNotificationsQueryOptions(apiClient),
    select: ({ pages }) =>
      pages
        .flatMap((page) => page.items)
        .map((item) => (readIds.includes(item.id) ? { ...item, read: true } : item)),
  });
}

function enqueueReadMarks({ queryClient, markQueue }: UserRuntime, ids: string[]): void {
  markCachedNotificationsRead(queryClient, { ids });
  markQueue.addMarks("notificationRead", ids);
}

/** The row and the badge change at once, offline too. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const runtime = useUserRuntime();
  return (notificationId) => enqueueReadMarks(runtime, [notificationId]);
}

/** Offline it marks the loaded ones: a deferred `markAll` would include later notifications. */
export function useMarkAllNotificationsRead(): () => Promise<void> {
  const runtime = useUserRuntime();
  const { apiClient, queryClient } = runtime;
  return async () => {
    const loadedIds = listCachedUnreadIds(queryClient);
    if (!onlineManager.isOnline() && loadedIds.length > 0) {
      enqueueReadMarks(runtime, loadedIds);
      return;
    }
    await markNotificationsRead(apiClient, { markAll: true });
    markCachedNotificationsRead(queryClient, { markAll: true });
    void refetchNotifications(queryClient);
  };
}
