import { canOwnStores } from "@awning/contract";
import { QueryObserver } from "@tanstack/react-query";
import { getProfileQueryOptions } from "../../api/profile";
import { createErrorReporter } from "../../lib/error-reporting";
import { addCleanup } from "../../lib/tasks";
import type { DraftActions } from "./draft-actions";
import type { DraftQueueOptions } from "./draft-upload";

/** Retries the drafts that failed with FORBIDDEN when the user starts with or regains the sales role. */
export function retryOnRoleChange(
  { apiClient, queryClient, queuedDrafts, signal }: DraftQueueOptions,
  retryDraft: DraftActions["retryDraft"],
): void {
  const options = { ...getProfileQueryOptions(apiClient), enabled: false };
  const observer = new QueryObserver(queryClient, options);
  let hasRole = false;

  function applyProfile(): void {
    const { data: profile } = observer.getCurrentResult();
    const hadRole = hasRole;
    hasRole = profile !== undefined && canOwnStores(profile);
    if (hadRole || !hasRole) return;
    for (const { storeId, failure } of queuedDrafts.state.getState().values())
      if (failure?.code === "FORBIDDEN")
        retryDraft(storeId).catch(createErrorReporter("draft-retry"));
  }

  applyProfile();
  addCleanup(signal, observer.subscribe(applyProfile));
}
