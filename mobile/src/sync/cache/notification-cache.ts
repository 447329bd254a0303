import type { MarkNotificationsReadRequest, Notification, Profile } from "@awning/contract";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { queryKeys } from "../../api/query-keys";
import type { PagedData } from "../../api/query-options";
import { restartQueries } from "../query-client";

/** Keeps `dataUpdatedAt`, which screens show as the time of the last download. */
function editQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  editData: (data: Data) => Data,
): void {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey, (data) => data && editData(data), { updatedAt });
}

export function listCachedUnreadIds(queryClient: QueryClient): string[] {
  const pages = queryClient.getQueryData<PagedData<Notification>>(queryKeys.notifications)?.pages;
  return (pages ?? []).flatMap(({ items }) => items.flatMap(({ id, read }) => (read ? [] : id)));
}

/** Applies the request to the cached list and to the unread badge. */
export function markCachedNotificationsRead(
  queryClient: QueryClient,
  { ids }: MarkNotificationsReadRequest,
): void {
  let markedCount = 0;

  function markIfRequested(notification: Notification): Notification {
    if (notification.read || (ids && !ids.includes(notification.id))) return notification;
    markedCount += 1;
    return { ...notification, read: true };
  }

  editQueryData<PagedData<Notification>>(queryClient, queryKeys.notifications, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.map(markIfRequested) })),
  }));
  editQueryData<Profile>(queryClient, queryKeys.profile, (profile) => ({
    ...profile,
    unreadNotificationCount: ids ? Math.max(0, profile.unreadNotificationCount - markedCount) : 0,
  }));
}

/** Refetches the list and the unread badge. It never rejects. */
export async function refetchNotifications(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    restartQueries(queryClient, { queryKey: queryKeys.notifications }),
    restartQueries(queryClient, { queryKey: queryKeys.profile }),
  ]);
}
