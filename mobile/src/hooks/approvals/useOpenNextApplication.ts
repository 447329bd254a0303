import { router, useNavigation } from "expo-router";
import { claimNextApplication } from "../../api/approvals";
import { createErrorReporter } from "../../lib/error-reporting";
import { useApiClient } from "../useApiClient";

/**
 * Returns a function that replaces this screen with the next unclaimed application. It returns to
 * the queue if there is none or the lookup fails.
 */
export function useOpenNextApplication(currentId: string): () => Promise<void> {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  return async () => {
    const nextId = navigation.isFocused()
      ? await claimNextApplication(apiClient, currentId).catch(
          createErrorReporter("next-application"),
        )
      : null;
    if (!navigation.isFocused()) return;
    if (nextId) router.replace(`/approvals/${nextId}`);
    else router.dismissTo("/approvals");
  };
}
