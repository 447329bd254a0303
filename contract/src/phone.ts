import { createNormalizedSchema, INVISIBLE_CHARACTER_PATTERN } from "./text";

export const PHONE_DIGIT_COUNT = 11;

const PHONE_SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30fc.\u3002\u00b7()[\]\u3010\u3011]/g;
const COUNTRY_CODE_PATTERN = new RegExp(`^(\\+|00)?86(?=\\d{${PHONE_DIGIT_COUNT}}$)`);

/** Converts full-width digits, and removes separators, format characters and the country code 86. */
export function normalizePhone(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(PHONE_SEPARATOR_PATTERN, "")
    .replace(COUNTRY_CODE_PATTERN, "");
}

function getPhoneError(phone: string): string | null {
  if (phone === "") return "Enter the phone number.";
  if (!/^\+?\d*$/.test(phone)) return "Use digits only.";
  if (phone.startsWith("+") || phone.length > PHONE_DIGIT_COUNT) {
    return `Enter ${PHONE_DIGIT_COUNT} digits, without the country code.`;
  }
  return phone.length < PHONE_DIGIT_COUNT ? `Enter all ${PHONE_DIGIT_COUNT} digits.` : null;
}

export const phoneSchema = createNormalizedSchema(normalizePhone, getPhoneError).meta({
  description: `${PHONE_DIGIT_COUNT} digits. Spaces, dashes, dots, brackets and +86 are ignored.`,
});
