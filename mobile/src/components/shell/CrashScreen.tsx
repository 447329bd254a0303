import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

/** Replaces the app after an error in rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-triangle"
        variant="error"
        title="Something went wrong"
        message="Your saved stores and drafts are safe. If this keeps happening, tell your administrator."
        action={{ label: "Try again", onPress: retry }}
      />
    </ScrollScreen>
  );
}
