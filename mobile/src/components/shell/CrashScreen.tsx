import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { reportError } from "../../lib/error-reporting";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

/** Replaces one screen after an error in rendering. The user can still leave it. */
export function ScreenErrorBoundary(boundaryProps: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...boundaryProps} header={<ScreenHeader />} />;
}

/** Replaces the whole app after an error outside a screen. */
export function CrashScreen({
  error,
  retry,
  header,
}: ErrorBoundaryProps & { header?: ReactElement }): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => reportError(error, "render"), [error]);
  return (
    <ScrollScreen header={header}>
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
