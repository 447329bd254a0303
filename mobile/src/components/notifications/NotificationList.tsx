import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useNotifications } from "../../hooks/notifications/useNotifications";
import { useNow } from "../../hooks/useNow";
import { useOpenNotification } from "../../hooks/notifications/useOpenNotification";
import { formatDay } from "../../lib/format-date";
import { groupItems } from "../../lib/group-items";
import { loadNextPage } from "../../lib/pagination";
import { refetchNotifications } from "../../sync/cache/notification-cache";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { NextPageButton } from "../ui/NextPageButton";
import { QueryState } from "../ui/QueryState";
import { NotificationRow } from "./NotificationRow";

const EMPTY_STATE = (
  <EmptyState
    icon="bell"
    title="No notifications"
    message="Alerts about stores and applications will appear here."
  />
);

function formatDayHeading(createdAt: string, nowMs: number): string {
  return formatDay(createdAt, nowMs).replace(/^./, (letter) => letter.toUpperCase());
}

export function NotificationList(): ReactElement {
  const query = useNotifications();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const nowMs = useNow();
  return (
    <QueryState query={query} isEmpty={(notifications) => notifications.length === 0}>
      {(notifications) => (
        <CardList
          sections={groupItems(notifications, ({ createdAt }) =>
            formatDayHeading(createdAt, nowMs),
          )}
          getKey={({ id }) => id}
          renderRow={(item) => <NotificationRow notification={item} onPress={openNotification} />}
          onRefresh={() => refetchNotifications(queryClient)}
          onEndReached={() => void loadNextPage(query)}
          ListEmptyComponent={EMPTY_STATE}
          ListFooterComponent={<NextPageButton query={query} />}
        />
      )}
    </QueryState>
  );
}
