import * as z from "zod";

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])\p{Cc}/u;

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
  return Array.from(text).length;
}

/** Trims and NFC-normalises `text`. In single-line text, a line break or tab becomes a space. */
export function normalizeText(text: string, isMultiline = false): string {
  const unifiedText = text.replace(LINE_BREAK_PATTERN, "\n");
  return (isMultiline ? unifiedText : unifiedText.replace(/[\n\t]/g, " ")).trim().normalize("NFC");
}

function isLoneSurrogate(codePoint: string): boolean {
  return codePoint.length === 1 && codePoint >= "\ud800" && codePoint <= "\udfff";
}

function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, "").trim() === "";
}

function getTextError(text: string, rule: TextRule): string | null {
  const codePoints = Array.from(text);
  if (CONTROL_CHARACTER_PATTERN.test(text) || codePoints.some(isLoneSurrogate)) {
    return "This has a hidden character that can't be saved. Type it again.";
  }
  if (rule.minLength > 0 && isBlank(text)) return rule.requiredMessage ?? "Fill in this field.";
  if (codePoints.length < rule.minLength) return `Use at least ${rule.minLength} characters.`;
  if (codePoints.length > rule.maxLength) {
    return `Use at most ${rule.maxLength} characters. This has ${codePoints.length}.`;
  }
  return null;
}

/** Returns a string schema that applies `normalize` and then reports the result of `getError`. */
export function createNormalizedSchema(
  normalize: (text: string) => string,
  getError: (text: string) => string | null,
): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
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
