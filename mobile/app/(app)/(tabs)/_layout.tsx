import { canOwnStores } from "@awning/contract";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { usePlatformUi } from "../../../src/adapters/platform-ui";
import { DecisionToast } from "../../../src/components/shell/DecisionToast";
import { TabBar } from "../../../src/components/shell/TabBar";
import { InsetBoundary } from "../../../src/components/ui/InsetBoundary";
import { useProfile } from "../../../src/hooks/useProfile";

export default function TabsLayout(): ReactElement {
  const { ScreenLayout } = usePlatformUi();
  const profile = useProfile();
  return (
    <>
      <DecisionToast />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        screenLayout={({ children }) => (
          <InsetBoundary edge="bottom" isConsumed>
            <ScreenLayout>{children}</ScreenLayout>
          </InsetBoundary>
        )}
      >
        <Tabs.Screen name="index" />
        <Tabs.Protected guard={canOwnStores(profile)}>
          <Tabs.Screen name="stores" />
        </Tabs.Protected>
      </Tabs>
    </>
  );
}
