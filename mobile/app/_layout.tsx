import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { AppFrame } from "../src/components/shell/AppFrame";
import { NavigationTheme } from "../src/components/shell/NavigationTheme";
import { useIsOnline } from "../src/hooks/useIsOnline";
import { useSession } from "../src/state/session";
import { SyncProvider } from "../src/sync/SyncProvider";
import { FONT_SOURCES } from "../src/theme/typography";

export { CrashScreen as ErrorBoundary } from "../src/components/shell/CrashScreen";

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Feather.font });
  const isSessionLoaded = useSession((session) => session.status !== "loading");
  // After a font error the app continues with the system font.
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);
  return (
    <NavigationTheme>
      <SyncProvider>{isReady && <RootNavigator />}</SyncProvider>
    </NavigationTheme>
  );
}

function RootNavigator(): ReactElement {
  const isSignedIn = useSession((session) => session.status === "signedIn");
  const isPasswordTemporary = useSession(
    (session) => session.profile?.isPasswordTemporary ?? false,
  );
  const isOnline = useIsOnline();
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppFrame hasOfflineBanner={isSignedIn && !isOnline}>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn && !isPasswordTemporary}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && isPasswordTemporary}>
          <Stack.Screen name="(auth)/new-password" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
