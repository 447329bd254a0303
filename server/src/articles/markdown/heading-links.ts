import { normalizeSearchText } from "@awning/contract";
import type { StateCore, Token } from "markdown-it";
import { getPlainText } from "./tokens";

/** A browser scrolls to the top for these. */
const TOP_FRAGMENT_PATTERN = /^#(top)?$/i;

/** Editors derive a fragment from a heading in different ways, but all keep letters and digits. */
function getHeadingKey(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, "");
}

/** A repeated heading is numbered as on GitHub: `#fees`, `#fees-1`. */
function indexHeadings(tokens: Token[]): Map<string, Token> {
  const headingByKey = new Map<string, Token>();
  const countByKey = new Map<string, number>();
  for (const [index, token] of tokens.entries()) {
    if (token.type !== "heading_open") continue;
    const key = getHeadingKey(getPlainText(tokens[index + 1]));
    const count = countByKey.get(key) ?? 0;
    countByKey.set(key, count + 1);
    if (key) headingByKey.set(count === 0 ? key : `${key}${count}`, token);
  }
  return headingByKey;
}

/** Points each `#fragment` link to its heading. A link without one loses its address. */
export function resolveHeadingLinks({ tokens, md }: StateCore): void {
  const headingByKey = indexHeadings(tokens);
  let targetCount = 0;
  for (const link of tokens.flatMap((token) => token.children ?? [])) {
    const href = String(link.attrGet("href"));
    if (!href.startsWith("#")) continue;
    const heading = headingByKey.get(getHeadingKey(md.utils.lib.mdurl.decode(href, "")));
    if (heading) {
      // A generated id cannot collide with one of the page that embeds the article.
      const id = heading.attrGet("id") ?? `heading-${++targetCount}`;
      heading.attrSet("id", id);
      link.attrSet("href", `#${id}`);
    } else if (!TOP_FRAGMENT_PATTERN.test(href)) {
      link.attrs = null;
    }
  }
}
