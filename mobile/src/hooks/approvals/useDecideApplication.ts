import type { Application, DecisionRequest } from "@awning/contract";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { TimeoutError } from "../../api/api-error";
import { decideApplication, getOutcomeQueryOptions } from "../../api/approvals";
import { queryKeys } from "../../api/query-keys";
import { playHaptic } from "../../lib/haptics";
import { APPLICATION_STATUS_LABELS } from "../../lib/stores/status-labels";
import { createErrorReporter } from "../../lib/error-reporting";
import { showToast } from "../../state/toast";
import { useApiClient } from "../useApiClient";
import { useOpenNextApplication } from "./useOpenNextApplication";
import { useProfile } from "../useProfile";

const AFFECTED_QUERY_KEYS = [
  queryKeys.applications,
  queryKeys.approvals,
  queryKeys.profile,
  queryKeys.metrics,
];

/** Sends a decision, and stays pending until the next application has opened. */
export function useDecideApplication(
  application: Application,
): UseMutationResult<void, Error, DecisionRequest> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const userId = useProfile().id;
  const openNextApplication = useOpenNextApplication(application.id);
  const outcomeQueryOptions = getOutcomeQueryOptions(apiClient, application.id);

  /** A request whose response was lost succeeds if the outcome shows its effect. */
  async function sendDecision(request: DecisionRequest): Promise<void> {
    try {
      const outcome = await decideApplication(apiClient, application.id, request);
      queryClient.setQueryData(outcomeQueryOptions.queryKey, outcome);
    } catch (error) {
      // A second request could double the wait. The refetch after a reconnect shows the outcome.
      if (error instanceof TimeoutError) throw error;
      const outcome = await queryClient
        .query(outcomeQueryOptions)
        .catch(createErrorReporter("decision-outcome"));
      if (outcome?.approverId !== userId || outcome.status !== request.decision) throw error;
    } finally {
      for (const queryKey of AFFECTED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    }
  }

  return useMutation({
    mutationFn: sendDecision,
    onSuccess: (_, { decision }) => {
      playHaptic("success");
      showToast(`${APPLICATION_STATUS_LABELS[decision]}: ${application.snapshot.name}`);
      return openNextApplication();
    },
    onError: () => playHaptic("error"),
  });
}
