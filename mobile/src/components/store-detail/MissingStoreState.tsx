import type { ReactElement } from "react";
import { navigateBack } from "../../lib/navigation";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { SkeletonRows } from "../ui/SkeletonRows";

interface MissingStoreStateProps {
  isUnavailable: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Replaces a store that is loading, failed to load or is no longer visible to the user. */
export function MissingStoreState({
  isUnavailable,
  error,
  refetch,
}: MissingStoreStateProps): ReactElement {
  if (!isUnavailable)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
  return (
    <EmptyState
      icon="eye-off"
      variant="neutral"
      title="This store is no longer available"
      message="It was transferred to someone else or deleted."
      action={{ label: "Go back", onPress: navigateBack }}
    />
  );
}
