import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { usePlatformUi } from "../../src/adapters/platform-ui";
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
  const { ScreenLayout, stackPresentation } = usePlatformUi();
  const isMotionReduced = useReducedMotion();
  useReopenInterruptedForm();
  usePushNotifications();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        presentation: stackPresentation,
        animation: isMotionReduced ? "none" : "ios_from_right",
      }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    />
  );
}
