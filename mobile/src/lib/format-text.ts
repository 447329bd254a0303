/** CJK characters and emoji start here, and are about twice as wide as a Latin letter. */
const FIRST_WIDE_CHARACTER = "\u2e80";

/** Groups 11 digits as "138 0000 0142". Any other `phone` is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})(\d{4})$/, "$1 $2 $3");
}

/** Returns "1 store" or "3 stores". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` as "Lin Wei · East Team". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Makes the spaces of `text` non-breaking, so that a number stays on the line of its unit. */
export function preventWrapping(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

/** Replaces line breaks and runs of spaces with one space, for a truncated preview. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

/** Cuts `text` at the width of `maxWidth` Latin letters, and then adds an ellipsis. */
export function truncateText(text: string, maxWidth: number): string {
  if (text.length * 2 <= maxWidth) return text;
  let prefix = "";
  let width = 0;
  for (const character of text) {
    width += character < FIRST_WIDE_CHARACTER ? 1 : 2;
    if (width > maxWidth) return `${prefix.trimEnd()}…`;
    prefix += character;
  }
  return text;
}
