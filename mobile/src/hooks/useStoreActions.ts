import { playHaptic } from "../lib/haptics";
import { showToast } from "../state/toast";
import { useSubmitApplication } from "./useSubmitApplication";
import { useWithdrawApplication } from "./useWithdrawApplication";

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
  const submission = useSubmitApplication(storeId);
  const withdrawal = useWithdrawApplication(storeId);
  return {
    async submitStore() {
      await submission.mutateAsync();
      announceSuccess("Application submitted");
    },
    async withdrawStore(applicationId) {
      await withdrawal.mutateAsync(applicationId);
      announceSuccess("Application withdrawn");
    },
  };
}
