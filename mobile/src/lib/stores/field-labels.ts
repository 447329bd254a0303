import type { StoreFieldName } from "@awning/contract";
import { formatPhone } from "../format-text";

export const STORE_FIELD_LABELS: Record<StoreFieldName, string> = {
  name: "Store name",
  category: "Category",
  district: "District",
  address: "Address",
  contactPhone: "Contact phone",
  contactName: "Contact name",
  licenceNo: "Licence number",
};

export function formatFieldValue(fieldName: StoreFieldName, value: string | null): string {
  if (!value) return "Not provided";
  return fieldName === "contactPhone" ? formatPhone(value) : value;
}
