import { errorResponseSchema, storeFieldsSchema } from "@awning/contract";
import * as z from "zod";

/** Drafts never expire, so a new version must keep reading every earlier one. */
export const DRAFT_FORMAT_VERSION = 1;

const storeVersionSchema = z.object({ revision: z.int(), fields: storeFieldsSchema });
export type StoreVersion = z.infer<typeof storeVersionSchema>;

const failureCodeSchema = z.enum([
  ...errorResponseSchema.shape.code.options,
  "UNKNOWN_CODE",
  "PHOTO_FILE_MISSING",
  "UNREADABLE_RESPONSE",
  "UNEXPECTED_ERROR",
]);
export type FailureCode = z.infer<typeof failureCodeSchema>;

const draftRequestSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("createStore"), fields: storeFieldsSchema }),
  z.object({ kind: z.literal("updateStore"), fields: storeFieldsSchema, revision: z.int() }),
  z.object({ kind: z.literal("deleteStore") }),
  z.object({ kind: z.literal("addPhoto"), photoId: z.string() }),
  z.object({ kind: z.literal("removePhoto"), photoId: z.string() }),
  // Photo responses do not include the store, so it is fetched before the draft is dropped.
  z.object({ kind: z.literal("fetchStore") }),
]);
export type DraftRequest = z.infer<typeof draftRequestSchema>;

const photoChangeSchema = z.object({
  kind: z.enum(["addPhoto", "removePhoto"]),
  photoId: z.string(),
  isAcknowledged: z.boolean(),
  failureCode: failureCodeSchema.nullable(),
});
export type PhotoChange = z.infer<typeof photoChangeSchema>;

const draftBaseSchema = z.object({
  formatVersion: z.literal(DRAFT_FORMAT_VERSION),
  storeId: z.string(),
  savedAt: z.string(),
  /** The version that the edit started from. Null for a store that is not on the server yet. */
  base: storeVersionSchema.nullable(),
});

/** Everything that the user saved for one store and that is not on the server yet. */
export const queuedDraftSchema = draftBaseSchema.extend({
  fields: storeFieldsSchema,
  photoChanges: z.array(photoChangeSchema),
  isDeleted: z.boolean(),
  /** Persisted before it is sent, and replayed unchanged until the server responds. */
  sentRequest: draftRequestSchema.nullable(),
  /** A refusal. It stops this draft until the user acts. */
  failure: z
    .object({ code: failureCodeSchema, serverVersion: storeVersionSchema.nullable() })
    .nullable(),
});
export type QueuedDraft = z.infer<typeof queuedDraftSchema>;

/** The autosaved content of a form on which the user has not pressed Save. */
export const localDraftSchema = draftBaseSchema.extend({
  values: storeFieldsSchema.extend({ licenceNo: z.string() }),
  addedPhotoIds: z.array(z.string()),
  removedPhotoIds: z.array(z.string()),
  /** True while the camera or the library is open for this form. */
  isPickerOpen: z.boolean(),
});
export type LocalDraft = z.infer<typeof localDraftSchema>;
export type StoreFormValues = LocalDraft["values"];
