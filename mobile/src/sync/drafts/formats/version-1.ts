// The draft format of release 1.0.0. Frozen: it must import nothing that can change.
import * as z from "zod";

const fieldsSchema = z.object({
  name: z.string(),
  category: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  address: z.string(),
  district: z.string(),
  licenceNo: z.string().nullable(),
});

const storeVersionSchema = z.object({ revision: z.int(), fields: fieldsSchema });

const draftSchema = z.object({
  formatVersion: z.literal(1),
  storeId: z.string(),
  savedAt: z.string(),
  base: storeVersionSchema.nullable(),
});

export const queuedDraftSchemaV1 = draftSchema.extend({
  fields: fieldsSchema,
  photoChanges: z.array(
    z.object({
      kind: z.enum(["addPhoto", "removePhoto"]),
      photoId: z.string(),
      isAcknowledged: z.boolean(),
      failureCode: z.string().nullable(),
    }),
  ),
  isDeleted: z.boolean(),
  sentRequest: z
    .discriminatedUnion("kind", [
      z.object({ kind: z.literal("createStore"), fields: fieldsSchema }),
      z.object({ kind: z.literal("updateStore"), fields: fieldsSchema, revision: z.int() }),
      z.object({ kind: z.literal("deleteStore") }),
      z.object({ kind: z.literal("addPhoto"), photoId: z.string() }),
      z.object({ kind: z.literal("removePhoto"), photoId: z.string() }),
      z.object({ kind: z.literal("fetchStore") }),
    ])
    .nullable(),
  failure: z.object({ code: z.string(), serverVersion: storeVersionSchema.nullable() }).nullable(),
});
export type QueuedDraftV1 = z.infer<typeof queuedDraftSchemaV1>;

export const localDraftSchemaV1 = draftSchema.extend({
  values: fieldsSchema.extend({ licenceNo: z.string() }),
  addedPhotoIds: z.array(z.string()),
  removedPhotoIds: z.array(z.string()),
  isPickerOpen: z.boolean(),
});
export type LocalDraftV1 = z.infer<typeof localDraftSchemaV1>;
