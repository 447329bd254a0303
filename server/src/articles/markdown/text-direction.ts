import type { StateCore, Token } from "markdown-it";
import { getPlainText } from "./tokens";

/** Chinese has no spaces, so each of its characters counts as a word. */
const WORD_PATTERN = /\p{sc=Han}|\p{L}[^\s\p{sc=Han}]*/gu;
const RIGHT_TO_LEFT_PATTERN = /^[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;

/** Returns, for each block's opening token, its right-to-left words less its other words. */
function computeWordBalances(tokens: Token[]): Map<Token, number> {
  const balanceByBlock = new Map<Token, number>();
  const openBlocks: { token: Token; startBalance: number }[] = [];
  let balance = 0;
  for (const token of tokens) {
    for (const [word] of getPlainText(token).matchAll(WORD_PATTERN)) {
      balance += RIGHT_TO_LEFT_PATTERN.test(word) ? 1 : -1;
    }
    if (token.nesting === 1) openBlocks.push({ token, startBalance: balance });
    const closedBlock = token.nesting === -1 && openBlocks.pop();
    if (closedBlock) balanceByBlock.set(closedBlock.token, balance - closedBlock.startBalance);
  }
  return balanceByBlock;
}

/**
 * Gives each block the direction of most of its words, or its parent's in a tie. `dir="auto"` goes
 * by the first letter, which is wrong for an Arabic sentence that starts with a Latin brand name.
 */
export function setTextDirections({ tokens }: StateCore): void {
  const balanceByBlock = computeWordBalances(tokens);
  const directions: string[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) directions.pop();
    if (token.nesting !== 1) continue;
    const balance = balanceByBlock.get(token) ?? 0;
    const parentDirection = directions.at(-1) ?? "ltr";
    const majorityDirection = balance > 0 ? "rtl" : "ltr";
    const direction = balance === 0 ? parentDirection : majorityDirection;
    if (direction !== parentDirection) token.attrSet("dir", direction);
    directions.push(direction);
  }
}
