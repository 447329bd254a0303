import {
  diffSnapshots,
  formatMatchedFields,
  getLatestApplicationStatus,
  matchesApprovedSnapshot,
  type MatchedField,
  type StoreDetail,
  type StoreSummary,
} from "@awning/contract";
import { describeUnchangedFlags } from "./flags";
import { findLatestApplication } from "./history";
import type { OwnDuplicate } from "./own-duplicates";

/** A reason to ask before submitting. None of them prevents it. */
export interface SubmissionConcern {
  kind:
    | "unfinishedEdit"
    | "colleagueDuplicate"
    | "ownDuplicate"
    | "unchangedFlags"
    | "unchangedSinceApproval"
    | "unchangedSinceSubmission"
    | "unknownChanges"
    | "noPhotos";
  title: string;
}

export interface SubmissionState {
  /** With the values to submit. A summary suffices unless it was returned or rejected. */
  store: StoreSummary | StoreDetail;
  /** Undefined while the duplicate check has no result. */
  colleagueMatchedFields?: readonly MatchedField[];
  ownDuplicate?: OwnDuplicate | null;
  hasUnfinishedEdit?: boolean;
}

export function formatColleagueMatch(matchedFields: readonly MatchedField[]): string {
  // "This phone" means the device in every other message.
  const suffix = matchedFields[0] === "contactPhone" ? " number" : "";
  return `A colleague has registered this ${formatMatchedFields(matchedFields)}${suffix}`;
}

export function formatOwnDuplicate({ storeName, matchedFields }: OwnDuplicate): string {
  return `Same ${formatMatchedFields(matchedFields)} as your store ${storeName}`;
}

function equalsApprovedSnapshot(store: StoreSummary | StoreDetail): boolean {
  // `hasUnapprovedChanges` does not reflect a form's values.
  return "approvedSnapshot" in store && store.approvedSnapshot
    ? !diffSnapshots(store.approvedSnapshot, store)
    : matchesApprovedSnapshot(store);
}

function listChangeConcerns(store: StoreSummary | StoreDetail): SubmissionConcern[] {
  if (equalsApprovedSnapshot(store))
    return [{ kind: "unchangedSinceApproval", title: "Nothing new to approve" }];
  const status = getLatestApplicationStatus(store);
  if (status !== "returned" && status !== "rejected") return [];
  const application = "applications" in store && findLatestApplication(store);
  if (!application) return [{ kind: "unknownChanges", title: "Your changes weren't checked" }];

  const concerns: SubmissionConcern[] = [];
  const flagText = describeUnchangedFlags(application, store);
  if (flagText) concerns.push({ kind: "unchangedFlags", title: flagText });
  if (!diffSnapshots(application.snapshot, store)) {
    const title = `Nothing has changed since version ${application.version}`;
    concerns.push({ kind: "unchangedSinceSubmission", title });
  }
  return concerns;
}

export function listSubmissionConcerns({
  store,
  colleagueMatchedFields = [],
  ownDuplicate,
  hasUnfinishedEdit,
}: SubmissionState): SubmissionConcern[] {
  const concerns: SubmissionConcern[] = [];
  if (hasUnfinishedEdit)
    concerns.push({ kind: "unfinishedEdit", title: "You have an unfinished edit" });
  if (colleagueMatchedFields.length > 0) {
    const title = formatColleagueMatch(colleagueMatchedFields);
    concerns.push({ kind: "colleagueDuplicate", title });
  }
  if (ownDuplicate)
    concerns.push({ kind: "ownDuplicate", title: formatOwnDuplicate(ownDuplicate) });
  concerns.push(...listChangeConcerns(store));
  if (store.photoCount === 0) concerns.push({ kind: "noPhotos", title: "No photos" });
  return concerns;
}
