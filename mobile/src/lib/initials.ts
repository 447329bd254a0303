// Hermes has no Intl.Segmenter, so these patterns approximate grapheme clusters.
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
const SYMBOL_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|\S(?:\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d\S)*/u;
const CJK_PATTERN = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{3ffff}]/u;

/**
 * Returns the first letters of the first two words of `name`. A Chinese, Japanese or Korean
 * character stands alone, and a name without letters or digits gives its first symbol.
 */
export function getInitials(name: string): string {
  const letters = name
    .toUpperCase()
    .split(/\s+/)
    .flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []);
  const [firstLetter] = letters;
  if (firstLetter === undefined) return SYMBOL_PATTERN.exec(name)?.[0] ?? "?";
  const initials = letters.slice(0, 2).join("");
  return CJK_PATTERN.test(initials) ? firstLetter : initials;
}
