import { STORE_FIELD_LABELS, type StoreFieldName } from "@awning/contract";
import { formatPhone, truncateText } from "../format-text";

const MAX_ROW_ADDRESS_WIDTH = 60;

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

/** For a row. A line limit would instead cut the text that follows the address. */
export function shortenAddress(address: string): string {
  return truncateText(address, MAX_ROW_ADDRESS_WIDTH);
}
