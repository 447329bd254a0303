import { useSessionManager } from "../../sync/sync-context";

/** The returned function signs out at once, also offline. It keeps the drafts and never rejects. */
export function useSignOut(): () => Promise<void> {
  return useSessionManager().signOut;
}
