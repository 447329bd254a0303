import type { PdfViewerEvent } from "@awning/contract";
import { html, raw } from "hono/html";
import libraryPackage from "pdfjs-dist/package.json" with { type: "json" };

/** Relative to the page. The version lets clients cache the library indefinitely. */
export const LIBRARY_PATH = `pdfjs-${libraryPackage.version}/`;

/** The oldest version that pdf.js's legacy build supports. */
const MIN_WEB_VIEW_VERSION = 118;
const OUTDATED_EVENT: PdfViewerEvent = { type: "failure", failure: "outdatedWebView" };

function isOutdatedWebView(userAgent: string): boolean {
  return (
    userAgent.includes("; wv)") &&
    Number(/ Chrome\/(\d+)/.exec(userAgent)?.[1]) < MIN_WEB_VIEW_VERSION
  );
}

export function renderViewerPage(
  nonce: string | undefined,
  userAgent = "",
): ReturnType<typeof html> {
  // The viewer's own script cannot report this: such a WebView may fail to load its modules.
  if (isOutdatedWebView(userAgent)) {
    return html`<!doctype html>
      <script nonce="${nonce}">
        ReactNativeWebView.postMessage(JSON.stringify(${raw(JSON.stringify(OUTDATED_EVENT))}));
      </script>`;
  }
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>PDF</title>
        <link rel="stylesheet" href="${LIBRARY_PATH}legacy/web/pdf_viewer.css" />
        <link rel="stylesheet" href="static/viewer.css" />
        <script type="importmap" nonce="${nonce}">
          {
            "imports": {
              "pdfjs-dist/": "./${LIBRARY_PATH}",
              "pdfjs-dist/legacy/build/pdf.mjs": "./${LIBRARY_PATH}legacy/build/pdf.min.mjs"
            }
          }
        </script>
        <script type="module" src="static/viewer.js"></script>
      </head>
      <body>
        <div id="container" role="document" tabindex="0"><div class="pdfViewer"></div></div>
      </body>
    </html>`;
}
