import {
  getAllowedActions,
  getDisplayStatus,
  getLatestApplicationStatus,
  type StoreAction,
} from "@awning/contract";
import type { StoreView } from "../../sync/drafts/store-view";

export type BarAction = StoreAction | "undoChanges" | "resume";

/** Returns at most two actions, the main one first. The header's pencil always offers Edit. */
export function listBarActions(store: StoreView): BarAction[] {
  const actions = getAllowedActions(store);
  if (!actions.includes("submit")) return actions;
  if (store.isArchived) return ["resume", "submit"];
  return getDisplayStatus(store) === "edited" ? ["submit", "undoChanges"] : actions;
}

function getOnlineVerb(store: StoreView): string {
  if (getLatestApplicationStatus(store) === "pending") return "withdraw";
  if (store.isArchived) return "resume or submit";
  return store.hasUnapprovedChanges ? "undo or submit" : "submit";
}

/** Returns why the actions that need the server are disabled, or null. */
export function getDisabledReason(store: StoreView, isOnline: boolean): string | null {
  const verb = getOnlineVerb(store);
  if (!isOnline) return `You need a connection to ${verb}.`;
  if (getLatestApplicationStatus(store) === "pending" || !store.hasQueuedDraft) return null;
  const { syncState } = store;
  if (syncState?.kind === "conflict") return `Choose what to keep before you ${verb}.`;
  if (syncState?.kind !== "failed") return `You can ${verb} when the upload has finished.`;
  return syncState.subject === "deletion"
    ? `Choose “Keep store” before you ${verb}.`
    : `Fix the upload problem before you ${verb}.`;
}
