import { canOwnStores } from "@awning/contract";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { BrowserScreen } from "../../../src/components/shell/BrowserScreen";
import { TabBar } from "../../../src/components/shell/TabBar";
import { InsetBoundary } from "../../../src/components/ui/InsetBoundary";
import { useProfile } from "../../../src/hooks/useProfile";

export default function TabsLayout(): ReactElement {
  const profile = useProfile();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenLayout={({ children }) => (
        <InsetBoundary edge="bottom" isConsumed>
          {Platform.OS === "web" ? <BrowserScreen>{children}</BrowserScreen> : children}
        </InsetBoundary>
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={canOwnStores(profile)}>
        <Tabs.Screen name="stores" />
      </Tabs.Protected>
    </Tabs>
  );
}
