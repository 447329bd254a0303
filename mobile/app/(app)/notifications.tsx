import type { ReactElement } from "react";
import { NotificationList } from "../../src/components/notifications/NotificationList";
import { Screen } from "../../src/components/ui/Screen";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";
import { TextButton } from "../../src/components/ui/TextButton";
import { useMarkAllNotificationsRead } from "../../src/hooks/notifications/useNotifications";
import { useProfile } from "../../src/hooks/useProfile";

export default function NotificationsScreen(): ReactElement {
  const { unreadNotificationCount } = useProfile();
  const markAllRead = useMarkAllNotificationsRead();
  const actions = unreadNotificationCount > 0 && (
    <TextButton isInHeader label="Mark all read" onPress={markAllRead} />
  );
  return (
    <Screen header={<ScreenHeader title="Notifications" actions={actions} />}>
      <NotificationList />
    </Screen>
  );
}
