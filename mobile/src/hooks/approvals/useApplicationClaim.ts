import { CLAIM_DURATION_MS, type ApplicationClaim } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { claimApplication, releaseClaim } from "../../api/approvals";
import { queryKeys } from "../../api/query-keys";
import { createErrorReporter } from "../../lib/error-reporting";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";

const RENEWAL_INTERVAL_MS = CLAIM_DURATION_MS / 3;

/**
 * Claims the application, renews the claim while the screen has focus, and releases it when the
 * screen closes. Returns the current claim, which may be another approver's.
 */
export function useApplicationClaim(
  applicationId: string,
  isDecidable: boolean,
): ApplicationClaim | undefined {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  const canClaim = useIsOnline() && isDecidable;
  const { data } = useQuery({
    queryKey: [...queryKeys.applicationClaims, applicationId],
    queryFn: () => claimApplication(apiClient, applicationId),
    enabled: canClaim && isFocused,
    refetchInterval: RENEWAL_INTERVAL_MS,
    gcTime: 0,
  });

  const releaseOwnClaim = useEffectEvent(() => {
    if (canClaim)
      releaseClaim(apiClient, applicationId).catch(createErrorReporter("claim-release"));
  });
  useEffect(() => () => releaseOwnClaim(), []);

  return canClaim ? data : undefined;
}
