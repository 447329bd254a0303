import * as z from "zod";
import {
  createIdListSchema,
  createTolerantArraySchema,
  idSchema,
  MAX_PAGE_SIZE,
  timestampSchema,
} from "./common";
import { STORE_FIELD_NAMES, storeFieldNameSchema } from "./store-fields";
import { createTextSchema } from "./text";

export const MAX_NOTE_LENGTH = 500;

const fieldEditSchema = z.object({
  field: storeFieldNameSchema,
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
});

/** A change to the fields of a store that has an approved snapshot. */
export const storeEditSchema = z
  .object({
    id: idSchema,
    actorName: z.string(),
    at: timestampSchema,
    changes: createTolerantArraySchema(fieldEditSchema, STORE_FIELD_NAMES, "field"),
  })
  .meta({ id: "StoreEdit" });
export type StoreEdit = z.infer<typeof storeEditSchema>;

export const storeNoteSchema = z
  .object({ id: idSchema, authorName: z.string(), at: timestampSchema, text: z.string() })
  .meta({ id: "StoreNote" });
export type StoreNote = z.infer<typeof storeNoteSchema>;

export const createNoteRequestSchema = z.object({
  id: idSchema,
  text: createTextSchema({
    minLength: 1,
    maxLength: MAX_NOTE_LENGTH,
    requiredMessage: "Write a note.",
    isMultiline: true,
  }),
});
export type CreateNoteRequest = z.infer<typeof createNoteRequestSchema>;

/** Someone else's change to a store's application status, store status or owner. */
export const storeUpdateSchema = z
  .object({
    id: idSchema,
    kind: z.enum(["application", "transfer", "storeStatus"]),
    actorName: z.string(),
    at: timestampSchema,
    flaggedFields: createTolerantArraySchema(storeFieldNameSchema, STORE_FIELD_NAMES),
    flaggedPhotoCount: z.int(),
  })
  .meta({ id: "StoreUpdate" });
export type StoreUpdate = z.infer<typeof storeUpdateSchema>;

/** `ids` are those of updates, so a late request cannot mark a newer update of the same store. */
export const markUpdatesSeenRequestSchema = createIdListSchema(MAX_PAGE_SIZE);

export const storeOwnershipSchema = z.object({
  isTransferred: z
    .boolean()
    .meta({ description: "True if the user owned the store and someone else owns it now." }),
});
export type StoreOwnership = z.infer<typeof storeOwnershipSchema>;
