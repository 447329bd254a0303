import type { StoreEdit } from "./store-activity";
import type { StoreDetail, TimelineEntry } from "./stores";

/** The API lists edits apart, because app 1.0.0 rejects an unknown timeline kind. */
export type TimelineItem = TimelineEntry | (StoreEdit & { kind: "edit" });

/** Merges the store's timeline and edits, newest first. */
export function listTimelineItems({
  timeline,
  edits,
}: Pick<StoreDetail, "timeline" | "edits">): TimelineItem[] {
  const editItems = edits.map<TimelineItem>((edit) => ({ ...edit, kind: "edit" }));
  return [...timeline, ...editItems].sort(
    (left, right) => Date.parse(right.at) - Date.parse(left.at),
  );
}
