import * as z from "zod";
import { phoneSchema } from "./phone";
import { createOptionalTextSchema, createTextSchema } from "./text";

/** Maximum length of a category or district name. */
export const MAX_LOOKUP_VALUE_LENGTH = 50;

/** Validates and normalises user input. The store form and the server both use it. */
export const storeFieldsInputSchema = z.object({
  name: createTextSchema({ minLength: 2, maxLength: 50, requiredMessage: "Enter the store name." }),
  category: createTextSchema({
    minLength: 1,
    maxLength: MAX_LOOKUP_VALUE_LENGTH,
    requiredMessage: "Choose a category.",
  }),
  contactName: createTextSchema({
    minLength: 1,
    maxLength: 50,
    requiredMessage: "Enter the contact's name.",
  }),
  contactPhone: phoneSchema,
  address: createTextSchema({
    minLength: 1,
    maxLength: 200,
    requiredMessage: "Enter the address.",
  }),
  district: createTextSchema({
    minLength: 1,
    maxLength: MAX_LOOKUP_VALUE_LENGTH,
    requiredMessage: "Choose a district.",
  }),
  licenceNo: createOptionalTextSchema({ maxLength: 50 }),
});

/** The fields as stored. It applies no input rule, so a stricter rule cannot hide old records. */
export const storeFieldsSchema = z.object({
  name: z.string(),
  category: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  address: z.string(),
  district: z.string(),
  licenceNo: z.string().nullable(),
});
export type StoreFields = z.infer<typeof storeFieldsSchema>;
export type StoreFieldName = keyof StoreFields;

export const storeFieldNameSchema = storeFieldsSchema.keyof();
export const STORE_FIELD_NAMES: readonly StoreFieldName[] = storeFieldNameSchema.options;

export const STORE_FIELD_LABELS: Record<StoreFieldName, string> = {
  name: "Store name",
  category: "Category",
  district: "District",
  address: "Address",
  contactPhone: "Contact phone",
  contactName: "Contact name",
  licenceNo: "Licence number",
};

export function pickStoreFields(source: StoreFields): StoreFields {
  const { name, category, contactName, contactPhone, address, district, licenceNo } = source;
  return { name, category, contactName, contactPhone, address, district, licenceNo };
}

export function areStoreFieldsEqual(left: StoreFields, right: StoreFields): boolean {
  return STORE_FIELD_NAMES.every((fieldName) => left[fieldName] === right[fieldName]);
}
