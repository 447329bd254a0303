import { createRequire } from "node:module";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { PDF_VIEWER_PATH } from "@awning/contract";
import { serveStatic } from "@hono/node-server/serve-static";
import type { MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { NONCE, secureHeaders } from "hono/secure-headers";
import { createRouter, type Router } from "../../http/routing";
import { LIBRARY_PATH, renderViewerPage } from "./page";

const STATIC_DIRECTORY = fileURLToPath(new URL("static", import.meta.url));
const LIBRARY_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve("pdfjs-dist/package.json"),
);

function createSecurityHeaders(allowedOrigins: string[]): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      // The nonce admits the import map. The image decoders are WebAssembly.
      scriptSrc: ["'self'", NONCE, "'wasm-unsafe-eval'"],
      connectSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: allowedOrigins.length > 0 ? allowedOrigins : ["'none'"],
    },
    xFrameOptions: false,
    strictTransportSecurity: false,
  });
}

/** Android's WebView cannot render a PDF, so the app loads this pdf.js page. It holds no data. */
export function createPdfViewerRoutes(allowedOrigins: string[]): Router {
  const routes = createRouter();

  function serveDirectory(relativePath: string, root: string, cacheControl: string): void {
    const pathPrefix = PDF_VIEWER_PATH + relativePath;
    routes.get(
      `${pathPrefix}*`,
      serveStatic({
        root,
        rewriteRequestPath: (path) => path.slice(pathPrefix.length),
        onFound: (_, context) => context.header("Cache-Control", cacheControl),
      }),
    );
  }

  routes.use(`${PDF_VIEWER_PATH}*`, createSecurityHeaders(allowedOrigins), compress());
  routes.get(PDF_VIEWER_PATH, (context) =>
    context.html(
      renderViewerPage(context.get("secureHeadersNonce"), context.req.header("User-Agent")),
    ),
  );
  serveDirectory("static/", STATIC_DIRECTORY, "no-cache");
  serveDirectory(LIBRARY_PATH, LIBRARY_DIRECTORY, "public, max-age=31536000, immutable");
  return routes;
}
