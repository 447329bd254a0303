import { expect, it, onTestFinished } from "vitest";
import { queryRows } from "./support/records";
import { startUpgradedServer } from "./support/released-database";

it("renders the articles of release 1.0.0 again, and merges their categories", async () => {
  const server = await startUpgradedServer((client) =>
    client.query(`
      insert into articles (category, title, search_text, kind, markdown, html)
      select 'Guides', 'Text', 'text', 'richtext', '**注意：**请先核对', '<p>**注意：**请先核对</p>'
      from generate_series(1, 101);
      insert into articles (category, title, search_text, kind, file_id, published_at) values
        ('guides', 'PDF', 'pdf', 'pdf', gen_random_uuid(), '2020-01-01'),
        ('études', 'PDF', 'pdf', 'pdf', gen_random_uuid(), '2020-01-02'),
        ('Études', 'PDF', 'pdf', 'pdf', gen_random_uuid(), '2020-01-01')`),
  );
  onTestFinished(server.close);

  const rows = await queryRows(
    server.database,
    "select category, markdown, html, count(*)::int from articles group by 1, 2, 3 order by 4",
  );

  expect(rows).toEqual([
    { category: "Guides", markdown: null, html: null, count: 1 },
    { category: "Études", markdown: null, html: null, count: 2 },
    {
      category: "Guides",
      markdown: "**注意：**请先核对",
      html: "<p><strong>注意：</strong>请先核对</p>\n",
      count: 101,
    },
  ]);
});
