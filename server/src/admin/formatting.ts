export const MAX_EXCERPT_LENGTH = 200;

export function formatStoreCount(storeCount: number): string {
  return `${storeCount.toLocaleString("en")} ${storeCount === 1 ? "store" : "stores"}`;
}

export function truncateText(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join("")}…`;
}
