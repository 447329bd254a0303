import { randomUUID } from "node:crypto";
import { articleListSchema, articleSchema } from "@awning/contract";
import { expect, it } from "vitest";
import { createArticle, deleteArticle, updateArticle } from "../src/articles/operations";
import { runAuditedTransaction } from "../src/audit/transaction";
import { expectError, expectSameMembers } from "./support/assertions";
import { getIds, listItems, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, drainEvents } from "./support/sockets";

const { server, salesperson } = setUpTestServer();
const TEXT_ARTICLE = { category: "Guides", title: "Visits", kind: "richtext", markdown: "Text" };
const PDF_CONTENT = Buffer.from("%PDF-1.7 content");

function publishArticle(fields = {}) {
  return createArticle(server.services, { ...TEXT_ARTICLE, ...fields });
}

it("returns 404 for an unknown article, and for the file of a rich-text article", async () => {
  for (const path of [randomUUID(), `${randomUUID()}/file`, `${await publishArticle()}/file`]) {
    expectError(await salesperson.api.get(`/articles/${path}`), "NOT_FOUND");
  }
});

it("shows articles to signed-in users only", async () => {
  const id = await publishArticle({ kind: "pdf", file: PDF_CONTENT });
  for (const path of ["/articles", `/articles/${id}`, `/articles/${id}/file`]) {
    expectError(await server.api.get(path), "SESSION_EXPIRED");
  }
  expect(await queryRows(server.services.requestDatabase, "table articles")).toEqual([]);
});

it("lists articles without bodies, by category and by title search", async () => {
  const cafeId = await publishArticle({ category: "Pricing", title: "Café rates: 5% off" });
  const chineseId = await publishArticle({
    category: "Pricing",
    title: "便利店费率",
    markdown: "cafe",
  });
  const findIds = async (query) =>
    getIds(await listItems(salesperson, `/articles?${new URLSearchParams(query)}`));

  const { items } = articleListSchema.parse((await salesperson.api.get("/articles")).body);
  expect(new Set(items.map((article) => article.body))).toEqual(new Set([null]));
  expectSameMembers(await findIds({ category: "Pricing" }), [cafeId, chineseId]);
  expect(await findIds({ q: " RATES cafe" })).toEqual([cafeId]);
  expect(await findIds({ q: "%" })).toEqual([cafeId]);
  expect(await findIds({ q: "便利" })).toEqual([chineseId]);
  expect(await findIds({ q: "cafe", category: "Guides" })).toEqual([]);
});

it("escapes raw HTML and renders no link for a javascript: URL", async () => {
  const id = await publishArticle({
    markdown: "<img src=x onerror=alert(1)> *a* [b](javascript:alert(1))",
  });
  expect(articleSchema.parse((await salesperson.api.get(`/articles/${id}`)).body)).toMatchObject({
    kind: "richtext",
    fileUrl: null,
    body: "<p>&lt;img src=x onerror=alert(1)&gt; <em>a</em> [b](javascript:alert(1))</p>\n",
  });
});

it("serves a PDF at the article's fileUrl", async () => {
  const id = await publishArticle({ kind: "pdf", file: PDF_CONTENT });
  const { body: article } = await salesperson.api.get(`/articles/${id}`);
  expect(article).toMatchObject({ kind: "pdf", body: null });

  const { headers, body } = await salesperson.api.get(article.fileUrl);
  expect(headers.get("content-type")).toBe("application/pdf");
  expect(headers.get("content-length")).toBe(String(PDF_CONTENT.length));
  expect(body).toEqual(PDF_CONTENT);
});

it("stores one spelling of a new category that concurrent articles have", async () => {
  await Promise.all(["Risk", "risk", "RISK"].map((category) => publishArticle({ category })));
  const articles = await listItems(salesperson, "/articles?category=Risk");
  expect(articles).toMatchObject(Array(3).fill({ category: articles[0].category }));
});

it("makes connected apps refetch after each change", async () => {
  const connection = await connectSocket(server.url, salesperson.token);
  const id = await publishArticle();
  const administrator = await server.createAdministrator();
  for (const changeArticle of [updateArticle, deleteArticle]) {
    await runAuditedTransaction(server.services, administrator, (context) =>
      changeArticle(context, id, { ...TEXT_ARTICLE, title: "Renamed" }),
    );
  }
  expect(await drainEvents(server, connection)).toEqual(Array(3).fill(["sync:required", {}]));
});
