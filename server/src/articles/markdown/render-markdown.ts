import MarkdownIt from "markdown-it";
import cjkFriendlyPlugin from "markdown-it-cjk-friendly";
import { resolveHeadingLinks } from "./heading-links";
import { setTextDirections } from "./text-direction";

/** Increment it when `renderMarkdown` changes: the server stores its result. */
export const HTML_VERSION = 2;

// With `html: false`, raw HTML is escaped. The renderer also refuses `javascript:` links.
const renderer = new MarkdownIt({ html: false, linkify: true, breaks: true }).use(
  cjkFriendlyPlugin,
);
renderer.core.ruler.push("heading_links", resolveHeadingLinks);
renderer.core.ruler.push("text_direction", setTextDirections);

export function renderMarkdown(markdown: string): string {
  return renderer.render(markdown);
}
