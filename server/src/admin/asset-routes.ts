import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename } from "node:path";
import { Hono } from "hono";
import { etag } from "hono/etag";

const CONTENT_TYPE_BY_MODULE_PATH = {
  "./assets/theme.css": "text/css; charset=utf-8",
  "./assets/layout.css": "text/css; charset=utf-8",
  "./assets/tables.css": "text/css; charset=utf-8",
  "./assets/content.css": "text/css; charset=utf-8",
  "./assets/forms.css": "text/css; charset=utf-8",
  "./assets/import.css": "text/css; charset=utf-8",
  "./assets/forms.js": "text/javascript; charset=utf-8",
  "./assets/chevron.svg": "image/svg+xml",
  "./assets/icon.svg": "image/svg+xml",
  "@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf": "font/ttf",
  "@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf": "font/ttf",
};

const moduleLoader = createRequire(import.meta.url);

export const assetRoutes = new Hono();

for (const [modulePath, contentType] of Object.entries(CONTENT_TYPE_BY_MODULE_PATH)) {
  const filePath = moduleLoader.resolve(modulePath);
  assetRoutes.get(`/${basename(filePath)}`, etag(), async (context) =>
    context.body(await readFile(filePath), 200, {
      "Content-Type": contentType,
      "Cache-Control": "public, max-age=300",
    }),
  );
}
