import type pg from "pg";
import { HTML_VERSION, renderMarkdown } from "./markdown/render-markdown";

const BATCH_SIZE = 100;

/** Renders the articles of another HTML_VERSION again. Concurrent calls and edits are safe. */
export async function migrateArticleHtml(client: pg.ClientBase): Promise<void> {
  for (;;) {
    const { rows } = await client.query<{ id: string; markdown: string }>(
      "SELECT id, markdown FROM articles WHERE kind = 'richtext' AND html_version <> $1 LIMIT $2",
      [HTML_VERSION, BATCH_SIZE],
    );
    if (rows.length === 0) return;
    for (const { id, markdown } of rows) {
      await client.query(
        "UPDATE articles SET html = $1, html_version = $2 WHERE id = $3 AND markdown = $4",
        [renderMarkdown(markdown), HTML_VERSION, id, markdown],
      );
    }
  }
}
