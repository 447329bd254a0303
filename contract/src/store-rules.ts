import type { ApplicationSummary } from "./applications";
import type { ErrorCode } from "./errors";
import { diffSnapshots, type SnapshotDiff, type StoreSnapshot } from "./snapshot";
import type { LatestApplicationStatus, StoreDetail, StoreStage, StoreSummary } from "./stores";

export const HOUR_MS = 3_600_000;
export const OVERDUE_HOURS = 24;
const REJECTION_RESUBMISSION_WINDOW_MS = 30 * 24 * HOUR_MS;

/** The part of a store that determines what its owner may do. */
export interface StoreState extends Pick<
  StoreSummary,
  "status" | "hasApprovedSnapshot" | "hasUnapprovedChanges" | "isArchived"
> {
  latestApplication: Pick<ApplicationSummary, "status"> | null;
}

export type StoreAction = "submit" | "edit" | "editAndResubmit" | "withdraw";

/** The value of a store's application chip. */
export type DisplayStatus = LatestApplicationStatus | "edited" | "imported";

export function getLatestApplicationStatus(
  store: Pick<StoreState, "latestApplication">,
): LatestApplicationStatus {
  return store.latestApplication?.status ?? "none";
}

export function isStoreReadOnly(store: Pick<StoreState, "status">): boolean {
  return store.status === "suspended" || store.status === "closed";
}

export function matchesApprovedSnapshot(store: StoreState): boolean {
  return store.hasApprovedSnapshot && !store.hasUnapprovedChanges;
}

/** Returns `approved` or `imported` only for a store that equals its approved snapshot. */
export function getDisplayStatus(store: StoreState): DisplayStatus {
  const status = getLatestApplicationStatus(store);
  if (status === "pending" || status === "returned" || status === "rejected") return status;
  if (store.hasUnapprovedChanges) return "edited";
  return status === "none" && store.hasApprovedSnapshot ? "imported" : status;
}

/**
 * `none` is "Not submitted", which includes edited stores. Such a store is `inactive` instead if it
 * is archived, suspended or closed. The column `stores.stage` holds the same value for the indexes.
 */
export function getStoreStage(store: StoreState): StoreStage {
  const status = getDisplayStatus(store);
  if (status === "imported") return "approved";
  if (status !== "none" && status !== "edited") return status;
  return store.isArchived || isStoreReadOnly(store) ? "inactive" : "none";
}

/** Returns why the owner cannot edit, change photos or submit, or null if they can. */
export function getModificationError(store: StoreState): ErrorCode | null {
  if (isStoreReadOnly(store)) return "STORE_READ_ONLY";
  return getLatestApplicationStatus(store) === "pending" ? "APPLICATION_PENDING" : null;
}

/** Returns why the owner cannot delete the store, or null if they can. */
export function getDeletionError(store: StoreState): ErrorCode | null {
  if (isStoreReadOnly(store)) return "STORE_READ_ONLY";
  return store.latestApplication || store.hasApprovedSnapshot ? "STORE_HAS_APPLICATIONS" : null;
}

/** Returns why the owner cannot archive or resume the store, or null if they can. */
export function getArchiveError(store: StoreState): ErrorCode | null {
  if (getLatestApplicationStatus(store) === "pending") return "APPLICATION_PENDING";
  return store.hasApprovedSnapshot ? "STORE_ALREADY_APPROVED" : null;
}

/** Returns the owner's actions, the primary one first. */
export function getAllowedActions(store: StoreState): StoreAction[] {
  const applicationStatus = getLatestApplicationStatus(store);
  if (applicationStatus === "pending") return ["withdraw"];
  if (isStoreReadOnly(store)) return [];
  if (matchesApprovedSnapshot(store)) return ["edit", "submit"];
  return applicationStatus === "returned" || applicationStatus === "rejected"
    ? ["editAndResubmit", "submit"]
    : ["submit", "edit"];
}

/** "Needs fixing": the latest application was returned, or rejected in the 30 days before `nowMs`. */
export function requiresResubmission(
  store: StoreState & Pick<StoreSummary, "latestApplication">,
  nowMs: number,
): boolean {
  const application = store.latestApplication;
  if (!application?.decidedAt || isStoreReadOnly(store)) return false;
  if (store.isArchived || matchesApprovedSnapshot(store)) return false;
  return (
    application.status === "returned" ||
    (application.status === "rejected" &&
      nowMs - Date.parse(application.decidedAt) <= REJECTION_RESUBMISSION_WINDOW_MS)
  );
}

/** Returns whole hours; 0 if `nowMs` is before `submittedAt`. */
export function getWaitingHours(submittedAt: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(submittedAt)) / HOUR_MS));
}

export function isOverdue(submittedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(submittedAt) > OVERDUE_HOURS * HOUR_MS;
}

/** Returns the company's record of the store or, if it was never approved, the working copy. */
export function getApprovedValues(
  store: StoreSnapshot & Pick<StoreDetail, "approvedSnapshot">,
): StoreSnapshot {
  return store.approvedSnapshot ?? store;
}

/** Returns null if the store equals its last approved snapshot or was never approved. */
export function getChangesSinceApproval(
  store: StoreSnapshot & Pick<StoreDetail, "approvedSnapshot">,
): SnapshotDiff | null {
  return store.approvedSnapshot && diffSnapshots(store.approvedSnapshot, store);
}
