import type { Application } from "@awning/contract";
import { router, useNavigation } from "expo-router";
import { fetchNextApplication } from "../../api/approvals";
import { ignoreError } from "../../lib/tasks";
import { useApiClient } from "../useApiClient";

/**
 * Returns a function that replaces this screen with the next pending application. It returns to
 * the queue if there is none or the lookup fails.
 */
export function useOpenNextApplication(current: Application | undefined): () => Promise<void> {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  return async () => {
    const next = await fetchNextApplication(apiClient, current).catch(ignoreError);
    if (!navigation.isFocused()) return;
    if (next) router.replace(`/approvals/${next.id}`);
    else router.dismissTo("/approvals");
  };
}
