import type { Article } from "@awning/contract";
import { format } from "date-fns/format";
import { ALLOWED_LINK_PREFIXES } from "../../hooks/articles/article-links";
import type { Theme } from "../../theme/theme";
import { MAX_FONT_SCALE } from "../../theme/typography";

const BASE_FONT_SIZE = 16;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src https: data:; base-uri 'none'; form-action 'none'";
const ALLOWED_LINK_SELECTOR = ["#", ...ALLOWED_LINK_PREFIXES]
  .map((prefix) => `a[href^="${prefix}" i]`)
  .join();

interface ArticleAppearance {
  theme: Theme;
  fontScale: number;
  bottomInset: number;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createStyleSheet({ theme, fontScale, bottomInset }: ArticleAppearance): string {
  const { scheme, colors, foregrounds, tints, radii, sizes, spacing } = theme;
  return `
    html {
      color-scheme: ${scheme}; background: ${colors.background}; color: ${foregrounds.primary};
      font: ${BASE_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE)}px/1.55 -apple-system, Roboto, Helvetica, sans-serif;
      -webkit-text-size-adjust: 100%; overflow-wrap: break-word;
    }
    body { margin: 0; padding: ${spacing.xs}px ${sizes.gutter}px ${spacing.xxl + bottomInset}px; }
    h1, h2, h3, h4, h5, h6 { margin: 1.4em 0 0.4em; font-size: 1rem; line-height: 1.25; }
    h1 { font-size: 1.3rem; }
    h2 { font-size: 1.15rem; }
    header { margin-bottom: 1rem; border-bottom: 1px solid ${colors.outline}; }
    header h1 { margin: 0; font-size: 1.5rem; }
    header p { margin-top: 0.4em; font-size: 0.85rem; color: ${foregrounds.secondary}; }
    p, ul, ol, pre, blockquote, table { margin: 0 0 1rem; }
    ul, ol { padding-inline-start: 1.5em; }
    li { margin: 0.35em 0; }
    li[dir] { margin-inline-start: 1.5em; }
    a { color: inherit; text-decoration: none; pointer-events: none; }
    ${ALLOWED_LINK_SELECTOR} { color: ${foregrounds.brand}; text-decoration: underline; pointer-events: auto; }
    img { max-width: 100%; border-radius: ${radii.control}px; }
    hr { margin: 1.5rem 0; border: 0; border-top: 1px solid ${colors.outline}; }
    blockquote, pre { padding: ${spacing.md}px ${spacing.lg}px; border-radius: ${radii.panel}px; }
    blockquote { background: ${tints.brand}; }
    blockquote > :last-child { margin-bottom: 0; }
    pre, code { background: ${tints.neutral}; font-family: ui-monospace, monospace; }
    pre { white-space: pre-wrap; unicode-bidi: plaintext; }
    code { font-size: 0.9em; }
    table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.9rem; }
    th, td {
      padding: ${spacing.sm}px ${spacing.md}px; border: 1px solid ${colors.outline};
      background: ${colors.surface}; text-align: start; vertical-align: top;
    }
    th { background: ${tints.neutral}; }`;
}

/** Returns a complete page. `article.body` is HTML, in which the server has escaped the text. */
export function createArticleHtml(article: Article, appearance: ArticleAppearance): string {
  const title = escapeHtml(article.title);
  // A wide table scrolls sideways, which a keyboard can do only if the table takes focus.
  const body = (article.body ?? "").replaceAll("<table", '<table tabindex="0"');
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${createStyleSheet(appearance)}</style>
      </head>
      <body>
        <main>
          <header dir="auto">
            <h1>${title}</h1>
            <p>Published ${format(article.publishedAt, "d MMMM yyyy")}</p>
          </header>
          ${body}
        </main>
      </body>
    </html>`;
}
