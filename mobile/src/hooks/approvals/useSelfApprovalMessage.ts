import type { Application } from "@awning/contract";
import { useOwnStores } from "../store-list/useOwnStores";
import { useProfile } from "../useProfile";

/** Returns why the user may not decide `application`, or null if they may. */
export function useSelfApprovalMessage(application: Application | undefined): string | null {
  const userId = useProfile().id;
  const { stores } = useOwnStores();
  if (application?.submitterId === userId) {
    return "You submitted this, so another approver must decide.";
  }
  return stores.some(({ id }) => id === application?.storeId)
    ? "You own this store, so another approver must decide."
    : null;
}
