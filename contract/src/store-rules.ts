import type { ApplicationSummary } from "./applications";
import type { ErrorCode } from "./errors";
import { diffSnapshots, type SnapshotDiff, type StoreSnapshot } from "./snapshot";
import type { LatestApplicationStatus, StoreDetail, StoreStatus, StoreSummary } from "./stores";

export const HOUR_MS = 3_600_000;
export const OVERDUE_HOURS = 24;
const REJECTION_RESUBMISSION_WINDOW_MS = 30 * 24 * HOUR_MS;

/** The part of a store that determines what its owner may do. */
export interface StoreState {
  status: StoreStatus;
  latestApplication: Pick<ApplicationSummary, "status"> | null;
}

export type StoreAction = "submit" | "edit" | "editAndResubmit" | "withdraw";

type StoreWithApplications = StoreSnapshot & Pick<StoreDetail, "applications">;

export function getLatestApplicationStatus(store: StoreState): LatestApplicationStatus {
  return store.latestApplication?.status ?? "none";
}

export function isStoreReadOnly(store: Pick<StoreState, "status">): boolean {
  return store.status === "suspended" || store.status === "closed";
}

/** Returns why the owner cannot edit, change photos or submit, or null if they can. */
export function getModificationError(store: StoreState): ErrorCode | null {
  if (isStoreReadOnly(store)) return "STORE_READ_ONLY";
  return getLatestApplicationStatus(store) === "pending" ? "APPLICATION_PENDING" : null;
}

/** Returns why the owner cannot delete the store, or null if they can. */
export function getDeletionError(store: StoreState): ErrorCode | null {
  if (isStoreReadOnly(store)) return "STORE_READ_ONLY";
  return store.latestApplication === null ? null : "STORE_HAS_APPLICATIONS";
}

/** Returns the owner's actions, the primary one first. */
export function getAllowedActions(
  store: StoreState,
  isChangedSinceApproval: boolean,
): StoreAction[] {
  const applicationStatus = getLatestApplicationStatus(store);
  if (applicationStatus === "pending") return ["withdraw"];
  if (isStoreReadOnly(store)) return [];
  if (applicationStatus === "returned" || applicationStatus === "rejected") {
    return ["editAndResubmit", "submit"];
  }
  return applicationStatus === "approved" && !isChangedSinceApproval
    ? ["edit", "submit"]
    : ["submit", "edit"];
}

/** True if the latest application was returned, or was rejected in the 30 days before `nowMs`. */
export function requiresResubmission(
  store: Pick<StoreSummary, "status" | "latestApplication">,
  nowMs: number,
): boolean {
  const application = store.latestApplication;
  if (!application?.decidedAt || isStoreReadOnly(store)) return false;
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

/** Returns null if the store equals its last approved snapshot or was never approved. */
export function getChangesSinceApproval(store: StoreWithApplications): SnapshotDiff | null {
  const application = store.applications.find(({ status }) => status === "approved");
  return application ? diffSnapshots(application.snapshot, store) : null;
}

/** Returns null if the store equals its latest snapshot or was never submitted. */
export function getChangesSinceSubmission(store: StoreWithApplications): SnapshotDiff | null {
  const [application] = store.applications;
  return application ? diffSnapshots(application.snapshot, store) : null;
}
