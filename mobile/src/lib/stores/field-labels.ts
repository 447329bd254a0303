import type { StoreFieldName } from "@awning/contract";
import { formatPhone } from "../format-text";

export function formatFieldValue(fieldName: StoreFieldName, value: string | null): string {
  if (!value) return "Not provided";
  return fieldName === "contactPhone" ? formatPhone(value) : value;
}
