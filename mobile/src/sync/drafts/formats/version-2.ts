// The draft format of release 1.1.0. Frozen: it must import nothing that can change. Field names
// and failure codes are plain strings, so a new store field or error code needs no new format.
import * as z from "zod";

/** No store has this `revision` or `syncVersion`. */
export const UNKNOWN_VERSION = 0;

const fieldValueSchema = z.string().nullable();
const fieldValuesSchema = z.record(z.string(), fieldValueSchema);

/** The fields that the user changed. `baseValue` is the value that the user chose to overwrite. */
const fieldChangesSchema = z.record(
  z.string(),
  z.object({ baseValue: fieldValueSchema, value: fieldValueSchema }),
);

const photoChangeSchema = z.object({
  kind: z.enum(["addPhoto", "removePhoto"]),
  photoId: z.string(),
  /** The photo whose position an added photo takes. */
  replacedPhotoId: z.string().nullable(),
  isAcknowledged: z.boolean(),
  failureCode: z.string().nullable(),
});

/** A permanent error, with the store's version at that time, or null if it was not visible. */
const failureSchema = z.object({ code: z.string(), syncVersion: z.int().nullable() });

/** What the phone knew of a store when the user deleted it. Anything else is a conflict. */
const deletionSchema = z.object({
  syncVersion: z.int(),
  knownFields: z.array(fieldValuesSchema),
  /** The ids of its photos and notes, or null after an upgrade from version 1. */
  knownIds: z.array(z.string()).nullable(),
});

const requestSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("createStore"), fields: fieldValuesSchema }),
  z.object({ kind: z.literal("updateStore"), fields: fieldValuesSchema, revision: z.int() }),
  z.object({ kind: z.literal("deleteStore"), syncVersion: z.int() }),
  z.object({
    kind: z.literal("addPhoto"),
    photoId: z.string(),
    replacedPhotoId: z.string().nullable(),
  }),
  z.object({ kind: z.literal("removePhoto"), photoId: z.string() }),
  z.object({ kind: z.literal("fetchStore") }),
]);

const draftSchema = z.object({
  formatVersion: z.literal(2),
  storeId: z.string(),
  savedAt: z.string(),
});

/** The saved changes to one store that are not on the server yet. */
export const queuedDraftSchemaV2 = draftSchema.extend({
  /** The server's last known version of the store. Null until the store has been created there. */
  base: z.object({ revision: z.int(), fields: fieldValuesSchema }).nullable(),
  fieldChanges: fieldChangesSchema,
  photoChanges: z.array(photoChangeSchema),
  deletion: deletionSchema.nullable(),
  /** Persisted before it is sent, and replayed unchanged until the server responds. */
  sentRequest: requestSchema.nullable(),
  failure: failureSchema.nullable(),
});
export type QueuedDraftV2 = z.infer<typeof queuedDraftSchemaV2>;

/** The autosaved input of a form on which the user has not pressed Save. */
export const localDraftSchemaV2 = draftSchema.extend({
  isNewStore: z.boolean(),
  /** What the form showed in its other fields. It is read only if the store is absent. */
  baseFields: fieldValuesSchema,
  /** Each `value` is the text as typed. */
  fieldChanges: fieldChangesSchema,
  photoChanges: z.array(photoChangeSchema),
  /** Set while the camera or the library is open for this form. */
  pickerRequest: z.object({ maxCount: z.int(), replacedPhotoId: z.string().nullable() }).nullable(),
});
export type LocalDraftV2 = z.infer<typeof localDraftSchemaV2>;

/** The notes on one store that are not on the server yet, oldest first. */
export const noteDraftSchemaV2 = draftSchema.extend({
  /** They identify the store after it has become invisible. */
  storeFields: fieldValuesSchema,
  notes: z.array(
    z.object({
      id: z.string(),
      text: z.string(),
      savedAt: z.string(),
      failure: failureSchema.nullable(),
    }),
  ),
});

/** The text typed for a store's next submission. It outlasts Save, which ends a local draft. */
export const submissionDraftSchemaV2 = draftSchema.extend({
  /** The store's latest application when it was typed. */
  applicationId: z.string().nullable(),
  note: z.string(),
});

/** The autosaved text of a note on which the user has not pressed Save. */
export const noteInputSchemaV2 = draftSchema.extend({ text: z.string() });
