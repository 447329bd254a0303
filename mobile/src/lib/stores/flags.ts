import {
  getUnchangedFlags,
  matchesApprovedSnapshot,
  type Application,
  type StoreDetail,
  type StoreFieldName,
  type StoreSnapshot,
} from "@awning/contract";
import { SHORT_FIELD_LABELS } from "./field-labels";
import { findLatestApplication } from "./history";

export type FlagTarget = StoreFieldName | "photoPaths";

/** A field or photo that the approver marked for fixing. */
export interface FlagItem {
  /** The field's name or the photo's path. */
  key: string;
  target: FlagTarget;
  label: string;
  isChanged: boolean;
}

/** Numbers a photo as the screen shows it. A replacement has the index of the photo it replaced. */
function getPhotoLabel(path: string, submittedPaths: string[], currentPaths: string[]): string {
  if (currentPaths.includes(path)) return `Photo ${currentPaths.indexOf(path) + 1}`;
  const submittedIndex = submittedPaths.indexOf(path);
  const isReplaced = !submittedPaths.includes(currentPaths[submittedIndex] ?? path);
  return isReplaced ? `Photo ${submittedIndex + 1}` : "Removed photo";
}

/** Returns the flagged fields, then the flagged photos, each compared with `current`. */
export function listFlagItems(
  application: Application,
  current: StoreSnapshot = application.snapshot,
): FlagItem[] {
  const { snapshot, flaggedFields, flaggedPhotoPaths } = application;
  const unchangedFlags = getUnchangedFlags(application, current);
  const fieldItems = flaggedFields.map<FlagItem>((fieldName) => ({
    key: fieldName,
    target: fieldName,
    label: SHORT_FIELD_LABELS[fieldName],
    isChanged: !unchangedFlags.flaggedFields.includes(fieldName),
  }));
  const photoItems = snapshot.photoPaths
    .filter((path) => flaggedPhotoPaths.includes(path))
    .map<FlagItem>((path) => ({
      key: path,
      target: "photoPaths",
      label: getPhotoLabel(path, snapshot.photoPaths, current.photoPaths),
      isChanged: !unchangedFlags.flaggedPhotoPaths.includes(path),
    }));
  return [...fieldItems, ...photoItems];
}

/** Returns the latest application's items, or none if the store needs no fixing. */
export function listStoreFlagItems(store: StoreDetail): FlagItem[] {
  const application = findLatestApplication(store);
  if (!application || store.isArchived || matchesApprovedSnapshot(store)) return [];
  return listFlagItems(application, store);
}

/** `key` is a field's name or a photo's path. */
export function hasUnchangedFlag(items: readonly FlagItem[], key: string): boolean {
  return items.some((item) => item.key === key && !item.isChanged);
}

/** Returns "Address, Photo 3". */
export function formatFlagLabels(items: readonly FlagItem[]): string {
  return items.map((item) => item.label).join(", ");
}

/** Returns null if every flagged item of `application` differs in `current`. */
export function describeUnchangedFlags(
  application: Application,
  current: StoreSnapshot,
): string | null {
  const items = listFlagItems(application, current).filter((item) => !item.isChanged);
  return items.length > 0 ? `Marked but not changed: ${formatFlagLabels(items)}` : null;
}
