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

/** Replaces line breaks and runs of spaces with one space, for a truncated preview. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

/** Cuts `text` after `maxLength` code points, and then adds an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = Array.from(text).slice(0, maxLength).join("");
  return prefix === text ? text : `${prefix.trimEnd()}…`;
}
