import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { BrowserScreen } from "../../src/components/shell/BrowserScreen";
import { ScreenErrorBoundary } from "../../src/components/shell/CrashScreen";
import { usePushNotifications } from "../../src/hooks/notifications/usePushNotifications";
import { useReopenInterruptedForm } from "../../src/hooks/store-form/useInterruptedForm";
import { useReducedMotion } from "../../src/hooks/ui/useReducedMotion";

export const unstable_settings = {
  // Puts the tabs below a screen that a link opened, so that the system back action reaches Home.
  anchor: "(tabs)",
  screenErrorBoundary: ScreenErrorBoundary,
};

/** The root layout admits only a signed-in user to the routes of this directory. */
export default function SignedInLayout(): ReactElement {
  const isMotionReduced = useReducedMotion();
  useReopenInterruptedForm();
  usePushNotifications();
  if (Platform.OS === "web") {
    return (
      <Stack
        // Only this presentation keeps the covered screen in the layout.
        screenOptions={{ headerShown: false, presentation: "transparentModal" }}
        screenLayout={({ children }) => <BrowserScreen>{children}</BrowserScreen>}
      />
    );
  }
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "ios_from_right" }}
    />
  );
}
