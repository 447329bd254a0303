import { runInNewContext } from "node:vm";
import { PDF_VIEWER_PATH } from "@awning/contract";
import { expect, it } from "vitest";
import { LIBRARY_PATH } from "../src/articles/pdf-viewer/page";
import { setUpTestServer } from "./support/shared-server";

const { server } = setUpTestServer();

it("serves the page without a token, and lets no origin frame it by default", async () => {
  const { status, headers } = await server.api.get(PDF_VIEWER_PATH);

  expect(status).toBe(200);
  expect(headers.get("content-security-policy").split("; ")).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "connect-src 'self'",
      "frame-ancestors 'none'",
      expect.stringMatching(/^script-src 'self' 'nonce-\S+' 'wasm-unsafe-eval'$/),
    ]),
  );
});

it.each([
  ["legacy/build/pdf.worker.min.mjs", "text/javascript"],
  ["cmaps/Adobe-GB1-UCS2.bcmap", "application/octet-stream"],
  ["standard_fonts/LiberationSans-Regular.ttf", "font/ttf"],
  ["wasm/openjpeg.wasm", "application/wasm"],
])("serves %s as immutable %s", async (path, expectedType) => {
  const { status, headers } = await server.api.get(PDF_VIEWER_PATH + LIBRARY_PATH + path);

  expect(status).toBe(200);
  expect(headers.get("content-type")).toContain(expectedType);
  expect(headers.get("cache-control")).toContain("immutable");
});

it.each(["routes.ts", "static/..%2Froutes.ts", `${LIBRARY_PATH}..%2Fhono/package.json`])(
  "returns 404 for %s, which is outside the served directories",
  async (path) => {
    const { status, headers } = await server.api.get(PDF_VIEWER_PATH + path);

    expect(status).toBe(404);
    expect(headers.get("cache-control")).toBe("no-store");
  },
);

it.each([
  [74, [{ type: "failure", failure: "outdatedWebView" }]],
  [117, [{ type: "failure", failure: "outdatedWebView" }]],
  [118, []],
])("makes Android System WebView %i report %j", async (version, expectedEvents) => {
  const userAgent = `Mozilla/5.0 (Linux; Android 10; K; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/${version}.0.0.0 Mobile Safari/537.36`;
  const response = await fetch(server.url + PDF_VIEWER_PATH, {
    headers: { "User-Agent": userAgent },
  });
  const [, script = ""] =
    /<script nonce="[^"]+">(.*?)<\/script>/s.exec(await response.text()) ?? [];
  const events = [];

  runInNewContext(script, {
    ReactNativeWebView: { postMessage: (text) => events.push(JSON.parse(text)) },
  });

  expect(response.status).toBe(200);
  expect(events).toEqual(expectedEvents);
});
