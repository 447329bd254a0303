import * as z from "zod";

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])\p{Cc}/u;
const LONE_SURROGATE_PATTERN =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;
/** Over the limit of Unicode's stream-safe format. Normalising a run takes quadratic time. */
const LONG_MARK_RUN_PATTERN = /(?:\p{M}|[\uff9e\uff9f]){31}/u;
/** Allows for decomposed letters, surrogate pairs and separators that normalisation removes. */
const MAX_CODE_UNITS_PER_CHARACTER = 8;

/** Zero-width, bidirectional and variation characters, which pasted text often carries. */
export const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}|[\ufe00-\ufe0f]/gu;

export interface TextRule {
  minLength: number;
  maxLength: number;
  /** Shown when the text is empty and `minLength` is positive. */
  requiredMessage?: string;
  isMultiline?: boolean;
}

export function countCodePoints(text: string): number {
  let count = 0;
  for (let index = 0; index < text.length; count++) {
    index += (text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1;
  }
  return count;
}

/** Trims and NFC-normalises `text`. In single-line text, a line break or tab becomes a space. */
export function normalizeText(text: string, isMultiline = false): string {
  const unifiedText = text.replace(LINE_BREAK_PATTERN, "\n");
  const trimmedText = (isMultiline ? unifiedText : unifiedText.replace(/[\n\t]/g, " ")).trim();
  return LONG_MARK_RUN_PATTERN.test(trimmedText) ? trimmedText : trimmedText.normalize("NFC");
}

function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, "").trim() === "";
}

function getTextError(text: string, rule: TextRule): string | null {
  if (CONTROL_CHARACTER_PATTERN.test(text) || LONE_SURROGATE_PATTERN.test(text)) {
    return "This has a hidden character that can't be saved. Type it again.";
  }
  if (rule.minLength > 0 && isBlank(text)) return rule.requiredMessage ?? "Fill in this field.";
  const length = countCodePoints(text);
  if (length < rule.minLength) return `Use at least ${rule.minLength} characters.`;
  if (length > rule.maxLength) {
    return `Use at most ${rule.maxLength} characters. This has ${length}.`;
  }
  return LONG_MARK_RUN_PATTERN.test(text) ? "This has too many accents on one letter." : null;
}

/**
 * Returns a string schema that applies `normalize` and then reports the result of `getError`. Text
 * far over `maxLength` reaches `getError` as it is: Unicode normalisation can take quadratic time.
 */
export function createNormalizedSchema(
  normalize: (text: string) => string,
  getError: (text: string) => string | null,
  maxLength = 100,
): z.ZodString {
  const maxInputLength = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  return z
    .string()
    .overwrite((text) => (text.trim().length > maxInputLength ? text : normalize(text)))
    .superRefine((text, context) => {
      const message = getError(text);
      if (message !== null) context.addIssue({ code: "custom", message });
    });
}

/** Lengths are counted in code points, after normalisation. */
export function createTextSchema(rule: TextRule): z.ZodString {
  return createNormalizedSchema(
    (text) => normalizeText(text, rule.isMultiline),
    (text) => getTextError(text, rule),
    rule.maxLength,
  ).meta({ minLength: rule.minLength, maxLength: rule.maxLength });
}

/** Absent, null and blank input all parse to null. */
export function createOptionalTextSchema(
  rule: Pick<TextRule, "maxLength" | "isMultiline">,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return createTextSchema({ ...rule, minLength: 0 })
    .nullish()
    .transform((text) => (text && !isBlank(text) ? text : null));
}
