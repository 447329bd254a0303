import type { SnapshotDiff } from "@awning/contract";
import { useState } from "react";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import { StoreChangedError, type SubmitOptions } from "../../sync/application-actions";
import { useUserRuntime } from "../../sync/sync-context";

/** A submission that was not sent, because the store differs from what the user saw. */
export interface BlockedSubmission {
  diff: SnapshotDiff;
  /** Submits the store with `diff` included. */
  options: SubmitOptions;
}

export interface StoreActions {
  blockedSubmission: BlockedSubmission | null;
  cancelSubmission: () => void;
  /** Resolves to false if it set `blockedSubmission` instead. */
  submitStore: (options: SubmitOptions) => Promise<boolean>;
  withdrawStore: (applicationId: string) => Promise<void>;
  restoreStore: (revision: number) => Promise<void>;
  setArchived: (isArchived: boolean) => Promise<void>;
}

function announceSuccess(message: string): void {
  playHaptic("success");
  showToast(message);
}

/** The owner's online actions, with feedback on success. A failure rejects. */
export function useStoreActions(storeId: string): StoreActions {
  const { applicationActions } = useUserRuntime();
  const [blockedSubmission, setBlockedSubmission] = useState<BlockedSubmission | null>(null);
  return {
    blockedSubmission,
    cancelSubmission: () => setBlockedSubmission(null),
    async submitStore(options) {
      try {
        await applicationActions.submitApplication(storeId, options);
      } catch (error) {
        if (!(error instanceof StoreChangedError)) throw error;
        setBlockedSubmission({
          diff: error.diff,
          options: { ...options, shownStore: error.store },
        });
        return false;
      }
      setBlockedSubmission(null);
      announceSuccess("Application submitted");
      return true;
    },
    async withdrawStore(applicationId) {
      await applicationActions.withdrawApplication(storeId, applicationId);
      announceSuccess("Application withdrawn");
    },
    async restoreStore(revision) {
      await applicationActions.restoreStore(storeId, revision);
      announceSuccess("Approved details restored");
    },
    async setArchived(isArchived) {
      await applicationActions.setStoreArchived(storeId, isArchived);
      announceSuccess(isArchived ? "You stopped pursuing this store" : "Store resumed");
    },
  };
}
