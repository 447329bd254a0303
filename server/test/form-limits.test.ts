import { expect, it } from "vitest";
import { setUpConsole } from "./admin/console-client";
import { expectError } from "./support/assertions";

const { admin, salesperson } = setUpConsole();

function encodeMultipart(entries) {
  const parts = entries.map(
    ([name, value]) => `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
  );
  return new Blob([`${parts.join("")}--b--\r\n`], { type: "multipart/form-data; boundary=b" });
}

function encodeSearchParams(entries) {
  return new URLSearchParams(entries);
}

it.each([
  ["multipart", encodeMultipart],
  ["URL-encoded", encodeSearchParams],
])("limits the text and field count of a %s console form", async (_, encodeBody) => {
  async function submitArticle(markdown, extraEntries = []) {
    const fields = { kind: "richtext", title: "Fees", category: "Guides", markdown };
    const body = encodeBody([...Object.entries(fields), ...extraEntries]);
    const headers = { connection: "keep-alive" };
    return (await admin.openPage("/admin/articles/new", { method: "POST", headers, body })).status;
  }
  expect(await submitArticle("x".repeat(3_000_000))).toBe(413);
  expect(await submitArticle("Text", Array(3).fill(["a", "x".repeat(1_000_000)]))).toBe(413);
  expect(await submitArticle("Text", Array(20_000).fill(["a", "1"]))).toBe(413);
  expect(await submitArticle("𠮷".repeat(100_001))).toBe(400);
  expect(await submitArticle("𠮷".repeat(100_000))).toBe(200);
});

it("returns 413 for a photo form with 170,000 fields", async () => {
  const { id } = await salesperson.api.createStore();
  const body = encodeMultipart(Array(170_000).fill(["a", "1"]));
  expectError(await salesperson.api.post(`/stores/${id}/photos`, body), "PAYLOAD_TOO_LARGE");
});
