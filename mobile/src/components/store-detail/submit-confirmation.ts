import { getChangesSinceSubmission, type StoreDetail } from "@awning/contract";
import { findLatestApplication } from "../../lib/stores/history";

interface SubmitConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export const UNCHANGED_CONFIRMATION: SubmitConfirmation = {
  title: "Submit without changes?",
  message:
    "Nothing has changed since the last application. The approver will see the same details and photos.",
  confirmLabel: "Submit anyway",
};

/** Returns the question to ask before submitting `store`, or null if there is none. */
export function getSubmitConfirmation(
  store: StoreDetail,
  hasUnfinishedEdit: boolean,
): SubmitConfirmation | null {
  if (hasUnfinishedEdit) {
    return {
      ...UNCHANGED_CONFIRMATION,
      title: "Submit without your unfinished edit?",
      message: "Changes that you haven't saved won't be part of this application.",
    };
  }
  if (!store.latestApplication?.decidedAt) return null;
  if (!findLatestApplication(store)) {
    return {
      title: "Submit a new version?",
      message: "The approver will see the store as it is now.",
      confirmLabel: "Submit",
    };
  }
  return getChangesSinceSubmission(store) ? null : UNCHANGED_CONFIRMATION;
}
