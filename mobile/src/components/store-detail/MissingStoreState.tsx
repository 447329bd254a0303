import { canOwnStores } from "@awning/contract";
import type { ReactElement } from "react";
import { useProfile } from "../../hooks/useProfile";
import type { StoreDetailResult } from "../../hooks/store-detail/useStoreDetail";
import { navigateBack } from "../../lib/navigation";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { SkeletonRows } from "../ui/SkeletonRows";

type MissingStoreStateProps = Pick<StoreDetailResult, "isUnavailable" | "error" | "refetch">;

/** Replaces a store that is loading, failed to load or is no longer visible to the user. */
export function MissingStoreState({
  isUnavailable,
  error,
  refetch,
}: MissingStoreStateProps): ReactElement {
  const message = canOwnStores(useProfile())
    ? "It was transferred to someone else or deleted."
    : "You can see a store only while its application is waiting for approval.";
  if (!isUnavailable)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
  return (
    <EmptyState
      icon="eye-off"
      variant="neutral"
      title="This store is no longer available"
      message={message}
      action={{ label: "Go back", onPress: navigateBack }}
    />
  );
}
