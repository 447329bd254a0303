import type { QueuePosition } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { getQueuePositionQueryOptions } from "../../api/applications";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";

/** An event reports a claim, but not its expiry or a decision on a colleague's application. */
const POLL_INTERVAL_MS = 30_000;

/**
 * Pass the id of a pending application, or undefined to request nothing. Returns undefined while
 * loading, offline and after a failure, because an earlier position would mislead.
 */
export function useQueuePosition(applicationId: string | undefined): QueuePosition | undefined {
  const isEnabled = useIsOnline() && applicationId !== undefined;
  const { data, isError } = useQuery({
    ...getQueuePositionQueryOptions(useApiClient(), applicationId ?? ""),
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: POLL_INTERVAL_MS,
  });
  return isEnabled && !isError ? data : undefined;
}
