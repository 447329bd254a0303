import { expect, it } from "vitest";
import { renderMarkdown } from "../src/articles/markdown/render-markdown";

const renderOnOneLine = (markdown) => renderMarkdown(markdown).replaceAll("\n", "");

it.each([
  ["**注意：**请先核对", "<p><strong>注意：</strong>请先核对</p>"],
  ["必ず**「許可証」**を確認", "<p>必ず<strong>「許可証」</strong>を確認</p>"],
  ["First line\nSecond line", "<p>First line<br>Second line</p>"],
])("renders %j as typed", (markdown, expectedHtml) => {
  expect(renderOnOneLine(markdown)).toBe(expectedHtml);
});

it.each([
  ["#fees", "Fees"],
  ["#Fees", "**Fees**"],
  ["#2-fees--rates", "2. Fees & rates"],
  ["<#Fees & rates>", "Fees & rates"],
  ["#cafe", "Café"],
  ["#费用说明", "费用：说明"],
])("links %s to the heading %s", (fragment, heading) => {
  expect(renderOnOneLine(`[Link](${fragment})\n\n## Other\n\n## ${heading}`)).toContain(
    '<p><a href="#heading-1">Link</a></p><h2>Other</h2><h2 id="heading-1">',
  );
});

it("numbers repeated headings, and removes the address of a link without a heading", () => {
  expect(
    renderOnOneLine("# Fees\n# Fees\n[A](#fees-1)[B](#fees)[C](#FEES)[D](#top)[E](#rates)"),
  ).toBe(
    '<h1 id="heading-2">Fees</h1><h1 id="heading-1">Fees</h1><p><a href="#heading-1">A</a>' +
      '<a href="#heading-2">B</a><a href="#heading-2">C</a><a href="#top">D</a><a>E</a></p>',
  );
});

it.each([
  ["# الرسوم\n\nFees", '<h1 dir="rtl">الرسوم</h1><p>Fees</p>'],
  ["Visa مقبولة في المتجر.", '<p dir="rtl">Visa مقبولة في المتجر.</p>'],
  ["שלום means hello", "<p>שלום means hello</p>"],
  ["请联系 عبد الله", "<p>请联系 عبد الله</p>"],
  [
    "- صورة الرخصة\n- 100\n- Licence",
    '<ul dir="rtl"><li>صورة الرخصة</li><li>100</li><li dir="ltr">Licence</li></ul>',
  ],
])("gives each block of %j the direction of most of its words", (markdown, expectedHtml) => {
  expect(renderOnOneLine(markdown)).toBe(expectedHtml);
});
