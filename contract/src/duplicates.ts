import * as z from "zod";
import {
  createIdListSchema,
  createListSchema,
  createTolerantArraySchema,
  idSchema,
  optionalIdSchema,
} from "./common";
import { storeFieldsInputSchema, type StoreFieldName } from "./store-fields";
import { LATEST_APPLICATION_STATUSES, storeStatusSchema } from "./stores";

export const MAX_DUPLICATE_CHECK_STORE_COUNT = 100;
/** The limit of the SQL function `list_store_duplicates`. */
export const MAX_DUPLICATE_COUNT = 10;

/** Strongest first. `name` and `address` only match together. */
export const MATCHED_FIELDS = [
  "licenceNo",
  "photoPaths",
  "name",
  "address",
  "contactPhone",
] as const;
export type MatchedField = (typeof MATCHED_FIELDS)[number];

const MATCHED_FIELD_LABELS: Record<MatchedField, string> = {
  licenceNo: "licence number",
  photoPaths: "photo",
  name: "name",
  address: "address",
  contactPhone: "phone",
};

const matchedFieldsSchema = createTolerantArraySchema(z.enum(MATCHED_FIELDS), MATCHED_FIELDS);

/** Text that the store form would refuse, such as half a phone number, parses to null. */
function createPartialInputSchema(
  fieldName: StoreFieldName,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((text) => storeFieldsInputSchema.shape[fieldName].safeParse(text).data ?? null);
}

export const duplicateCheckRequestSchema = z.object({
  name: createPartialInputSchema("name"),
  address: createPartialInputSchema("address"),
  contactPhone: createPartialInputSchema("contactPhone"),
  licenceNo: createPartialInputSchema("licenceNo"),
  storeId: optionalIdSchema.meta({
    description: "Also checks this store's photos. Ignored unless the user owns the store.",
  }),
});
export type DuplicateCheckRequest = Partial<z.infer<typeof duplicateCheckRequestSchema>>;

export const duplicateCheckSchema = z.object({ matchedFields: matchedFieldsSchema });
export type DuplicateCheck = z.infer<typeof duplicateCheckSchema>;

export const duplicateCheckBatchRequestSchema = createIdListSchema(MAX_DUPLICATE_CHECK_STORE_COUNT);

const storeDuplicateCheckSchema = duplicateCheckSchema.extend({ storeId: idSchema });
export type StoreDuplicateCheck = z.infer<typeof storeDuplicateCheckSchema>;
export const duplicateCheckListSchema = createListSchema(storeDuplicateCheckSchema);

/** All that an approver learns about a matching store. */
export const duplicateSchema = z
  .object({
    matchedFields: matchedFieldsSchema,
    storeStatus: storeStatusSchema,
    applicationStatus: z
      .enum(LATEST_APPLICATION_STATUSES)
      .meta({ description: "`none` for an imported store that was never submitted." }),
    isSameOwner: z.boolean(),
  })
  .meta({ id: "Duplicate" });
export type Duplicate = z.infer<typeof duplicateSchema>;

/** A chain's branches can share a phone, but not a licence or a photo. */
export function isStrongMatch({ matchedFields }: DuplicateCheck): boolean {
  return matchedFields.includes("licenceNo") || matchedFields.includes("photoPaths");
}

/** Returns "licence number, photo and phone". */
export function formatMatchedFields(matchedFields: readonly MatchedField[]): string {
  const labels = matchedFields.map((field) => MATCHED_FIELD_LABELS[field]);
  const lastLabel = labels.pop() ?? "";
  return labels.length === 0 ? lastLabel : `${labels.join(", ")} and ${lastLabel}`;
}
