// Drafts never expire, so each schema here reads every format and outputs the current one.
import * as z from "zod";
import { getServerTimeMs } from "../../lib/server-clock";
import { upgradeLocalDraft, upgradeQueuedDraft } from "./formats/upgrade-to-version-2";
import { localDraftSchemaV1, queuedDraftSchemaV1 } from "./formats/version-1";
import {
  localDraftSchemaV2,
  noteDraftSchemaV2,
  noteInputSchemaV2,
  queuedDraftSchemaV2,
  submissionDraftSchemaV2,
} from "./formats/version-2";

export { UNKNOWN_VERSION } from "./formats/version-2";

export const queuedDraftSchema = z.union([
  queuedDraftSchemaV2,
  queuedDraftSchemaV1.transform(upgradeQueuedDraft),
]);
export const localDraftSchema = z.union([
  localDraftSchemaV2,
  localDraftSchemaV1.transform(upgradeLocalDraft),
]);
export const noteDraftSchema = noteDraftSchemaV2;
export const noteInputSchema = noteInputSchemaV2;
export const submissionDraftSchema = submissionDraftSchemaV2;

export type QueuedDraft = z.infer<typeof queuedDraftSchema>;
export type LocalDraft = z.infer<typeof localDraftSchema>;
export type NoteDraft = z.infer<typeof noteDraftSchema>;
export type NoteInput = z.infer<typeof noteInputSchema>;
export type SubmissionDraft = z.infer<typeof submissionDraftSchema>;

export type FieldValues = LocalDraft["baseFields"];
export type FieldChanges = QueuedDraft["fieldChanges"];
export type PhotoChange = QueuedDraft["photoChanges"][number];
export type DraftRequest = NonNullable<QueuedDraft["sentRequest"]>;
export type DraftFailure = NonNullable<QueuedDraft["failure"]>;
export type PickerRequest = NonNullable<LocalDraft["pickerRequest"]>;
export type QueuedNote = NoteDraft["notes"][number];

export function createDraftHeader(
  storeId: string,
): Pick<QueuedDraft, "formatVersion" | "storeId" | "savedAt"> {
  return { formatVersion: 2, storeId, savedAt: new Date(getServerTimeMs()).toISOString() };
}
