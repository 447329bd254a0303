import type { StateCore, Token } from "markdown-it";
import { getPlainText } from "./tokens";

/** Chinese has no spaces, so each of its characters counts as a word. */
const WORD_PATTERN = /\p{sc=Han}|\p{L}[^\s\p{sc=Han}]*/gu;
const RIGHT_TO_LEFT_PATTERN = /^[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;

/** Returns, for each block's opening token, its right-to-left words less its other words. */
function computeDirectionScores(tokens: Token[]): Map<Token, number> {
  const scoreByBlock = new Map<Token, number>();
  const openBlocks: { token: Token; startScore: number }[] = [];
  let score = 0;
  for (const token of tokens) {
    for (const [word] of getPlainText(token).matchAll(WORD_PATTERN)) {
      score += RIGHT_TO_LEFT_PATTERN.test(word) ? 1 : -1;
    }
    if (token.nesting === 1) openBlocks.push({ token, startScore: score });
    const closedBlock = token.nesting === -1 && openBlocks.pop();
    if (closedBlock) scoreByBlock.set(closedBlock.token, score - closedBlock.startScore);
  }
  return scoreByBlock;
}

/**
 * Gives each block the direction of most of its words, or its parent's in a tie. `dir="auto"` goes
 * by the first letter, which is wrong for an Arabic sentence that starts with a Latin brand name.
 */
export function setTextDirections({ tokens }: StateCore): void {
  const scoreByBlock = computeDirectionScores(tokens);
  const directions: string[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) directions.pop();
    if (token.nesting !== 1) continue;
    const score = scoreByBlock.get(token) ?? 0;
    const parentDirection = directions.at(-1) ?? "ltr";
    const majorityDirection = score > 0 ? "rtl" : "ltr";
    const direction = score === 0 ? parentDirection : majorityDirection;
    if (direction !== parentDirection) token.attrSet("dir", direction);
    directions.push(direction);
  }
}
