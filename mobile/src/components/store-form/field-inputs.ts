import { normalizePhone, PHONE_DIGIT_COUNT, type StoreFieldName } from "@awning/contract";
import type { TextFieldProps } from "../ui/TextField";

interface FieldInput extends Pick<TextFieldProps, "autoCapitalize" | "inputMode"> {
  /** Makes it a select field, with this list of the server's config as its options. */
  optionListName?: "categories" | "districts";
  formatCounter?: (text: string) => string;
}

function formatDigitCount(phone: string): string {
  return `${normalizePhone(phone).replace(/\D/g, "").length} of ${PHONE_DIGIT_COUNT}`;
}

// In form order. No maxLength: it would cut a pasted value before its separators are removed.
export const FIELD_INPUTS: Record<StoreFieldName, FieldInput> = {
  name: { autoCapitalize: "words" },
  category: { optionListName: "categories" },
  district: { optionListName: "districts" },
  address: { autoCapitalize: "words" },
  contactPhone: { inputMode: "tel", formatCounter: formatDigitCount },
  contactName: { autoCapitalize: "words" },
  licenceNo: { autoCapitalize: "characters", formatCounter: () => "Optional" },
};

export const FORM_FIELD_NAMES = Object.keys(FIELD_INPUTS) as StoreFieldName[];
