import type { ReactElement } from "react";
import { getErrorMessage } from "../../api/error-messages";
import { useIsOnline } from "../../hooks/useIsOnline";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  const action = { label: "Try again", onPress: onRetry };
  return isOnline ? (
    <EmptyState
      icon="alert-circle"
      variant="error"
      title="Couldn't load this"
      message={getErrorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      variant="neutral"
      title="You're offline"
      message="This isn't saved on your phone yet. It will load when you're back online."
      action={action}
    />
  );
}
