import { html } from "hono/html";
import libraryPackage from "pdfjs-dist/package.json" with { type: "json" };

/** Relative to the page. The version lets clients cache the library indefinitely. */
export const LIBRARY_PATH = `pdfjs-${libraryPackage.version}/`;

export function renderViewerPage(nonce: string | undefined): ReturnType<typeof html> {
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
