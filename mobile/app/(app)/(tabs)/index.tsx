import { canOwnStores } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ApproverHome } from "../../../src/components/home/ApproverHome";
import { BlockedDraftSection } from "../../../src/components/home/BlockedDraftSection";
import { SalesHome } from "../../../src/components/home/SalesHome";
import { IconButton } from "../../../src/components/ui/IconButton";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../src/components/ui/ScrollScreen";
import { useNow } from "../../../src/hooks/useNow";
import { useProfile } from "../../../src/hooks/useProfile";
import { useRefetchActiveQueries } from "../../../src/hooks/useRefetchActiveQueries";
import { formatLongDate } from "../../../src/lib/format-date";
import { joinDetails } from "../../../src/lib/format-text";

export default function HomeScreen(): ReactElement {
  const profile = useProfile();
  const refetchActiveQueries = useRefetchActiveQueries();
  const subtitle = joinDetails(profile.name, profile.teamName, formatLongDate(useNow()));
  const unreadCount = profile.unreadNotificationCount;
  const notificationsButton = (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
      badgeCount={unreadCount}
      onPress={() => router.navigate("/notifications")}
    />
  );
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          variant="tab"
          title="Home"
          subtitle={subtitle}
          actions={notificationsButton}
        />
      }
      onRefresh={refetchActiveQueries}
    >
      {canOwnStores(profile) ? <SalesHome /> : <ApproverHome />}
      {!canOwnStores(profile) && <BlockedDraftSection />}
    </ScrollScreen>
  );
}
