import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import { useUserRuntime } from "../../sync/sync-context";

interface StoreActions {
  submitStore: () => Promise<void>;
  withdrawStore: (applicationId: string) => Promise<void>;
}

function announceSuccess(message: string): void {
  playHaptic("success");
  showToast(message);
}

/** Submits and withdraws, with feedback on success. A failure rejects. */
export function useStoreActions(storeId: string): StoreActions {
  const { applicationActions } = useUserRuntime();
  return {
    async submitStore() {
      await applicationActions.submitApplication(storeId);
      announceSuccess("Application submitted");
    },
    async withdrawStore(applicationId) {
      await applicationActions.withdrawApplication(storeId, applicationId);
      announceSuccess("Application withdrawn");
    },
  };
}
