import type { Notification } from "@awning/contract";
import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { getNotificationsQueryOptions, markNotificationsRead } from "../../api/notifications";
import {
  markCachedNotificationsRead,
  refetchNotifications,
} from "../../sync/cache/notification-cache";
import { useUserRuntime } from "../../sync/sync-context";
import { useApiClient } from "../useApiClient";

const MAX_MARK_READ_RETRY_COUNT = 3;

/** The loaded notifications, newest first. */
export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  return useInfiniteQuery({
    ...getNotificationsQueryOptions(useApiClient()),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** The row and the badge change at once. Offline, the request waits in memory for the reconnect. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { apiClient, queryClient } = useUserRuntime();
  return useMutation({
    networkMode: "online",
    retry: MAX_MARK_READ_RETRY_COUNT,
    // A paused mutation without an observer restarts its garbage collection timer every `gcTime`.
    gcTime: Infinity,
    mutationFn: (id: string) => markNotificationsRead(apiClient, { ids: [id] }),
    onMutate: (id) => markCachedNotificationsRead(queryClient, { ids: [id] }),
    onSettled: () => void refetchNotifications(queryClient),
  }).mutate;
}

/** Rejects offline: a deferred request would also mark the notifications that arrive meanwhile. */
export function useMarkAllNotificationsRead(): () => Promise<void> {
  const { apiClient, queryClient } = useUserRuntime();
  return async () => {
    await markNotificationsRead(apiClient, { markAll: true });
    markCachedNotificationsRead(queryClient, { markAll: true });
    void refetchNotifications(queryClient);
  };
}
