import { STORE_FIELD_LABELS, type StoreFieldName } from "@awning/contract";
import { formatPhone } from "../format-text";

/** For chips and one-line summaries. */
export const SHORT_FIELD_LABELS: Record<StoreFieldName, string> = {
  ...STORE_FIELD_LABELS,
  name: "Name",
  contactName: "Contact",
  contactPhone: "Phone",
  licenceNo: "Licence",
};

export function formatFieldValue(fieldName: StoreFieldName, value: string | null): string {
  if (!value) return "Not provided";
  return fieldName === "contactPhone" ? formatPhone(value) : value;
}
