import type { Token } from "markdown-it";

/** Returns the text of an inline token without its markup and link addresses. */
export function getPlainText(token: Token | undefined): string {
  const texts = token?.children?.map(({ tag, content }) => (tag === "br" ? " " : content));
  return texts?.join("") ?? "";
}
