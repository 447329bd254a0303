import { getDisplayStatus, isStoreReadOnly } from "@awning/contract";
import type { StoreView } from "../../sync/drafts/store-view";
import { formatActorAndTime, formatOutcome } from "./summary-text";

interface StoreStateText {
  label: string;
  title: string;
  note?: { text: string | null; caption?: string };
}

function getReadOnlyText(store: StoreView, nowMs: number): StoreStateText {
  const entry = store.timeline.find(
    (candidate) => candidate.kind === "storeStatus" && candidate.toStatus === store.status,
  );
  return {
    label: "Set by an administrator",
    title: store.status === "closed" ? "Store closed" : "Store suspended",
    note: { text: store.statusReason, caption: entry && formatActorAndTime(entry, nowMs) },
  };
}

function getEditedText(store: StoreView, nowMs: number): StoreStateText {
  const approval = [store.latestApplication, ...store.applications].find(
    (application) => application?.status === "approved",
  );
  // A queued change and a change of photos have no recorded edit.
  const edit = store.edits.find(
    ({ at }) => !store.hasQueuedDraft && at > (approval?.decidedAt ?? ""),
  );
  return {
    label: approval ? formatOutcome(approval, nowMs) : "Application",
    title: "Changes not submitted",
    note: {
      text: "The company uses the approved details until these changes are approved.",
      caption: edit && `Edited by ${formatActorAndTime(edit, nowMs)}`,
    },
  };
}

/** Returns null if the latest application describes the store's state. */
export function getStoreStateText(store: StoreView, nowMs: number): StoreStateText | null {
  if (isStoreReadOnly(store)) return getReadOnlyText(store, nowMs);
  const { latestApplication } = store;
  if (store.isArchived) {
    return {
      label: latestApplication ? formatOutcome(latestApplication, nowMs) : "Never submitted",
      title: "No longer pursued",
      note: { text: "It stays under All and in search." },
    };
  }
  const status = getDisplayStatus(store);
  if (status === "edited") return getEditedText(store, nowMs);
  if (status === "imported") {
    return {
      label: "No application needed",
      title: "Imported",
      note: { text: "The company already uses these details. Only changes need approval." },
    };
  }
  return status === "none" ? { label: "Application", title: "Not submitted yet" } : null;
}
