// Renders the PNG files of this directory from mark.svg: node mobile/assets/generate-icons.mjs
import { join } from "node:path";
import sharp from "sharp";

const NAVY = "#143d5e";
const TRANSPARENT = "#00000000";

// markRatio is the mark's side divided by the image's. Android masks an adaptive icon to its
// central 61% and a splash icon to a circle, and uses only the alpha of a notification icon.
const ICONS = [
  { fileName: "icon.png", size: 1024, markRatio: 0.72, background: NAVY },
  { fileName: "adaptive-icon.png", size: 1024, markRatio: 0.48, background: TRANSPARENT },
  { fileName: "splash-icon.png", size: 1024, markRatio: 0.66, background: TRANSPARENT },
  { fileName: "favicon.png", size: 48, markRatio: 0.84, background: NAVY },
  {
    fileName: "notification-icon.png",
    size: 96,
    markRatio: 1,
    background: TRANSPARENT,
    isWhite: true,
  },
];

for (const { fileName, size, markRatio, background, isWhite } of ICONS) {
  const mark = sharp(join(import.meta.dirname, "mark.svg")).resize(Math.round(size * markRatio));
  if (isWhite) mark.linear(0, 255);
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input: await mark.toBuffer() },
  ]);
  // The App Store refuses an icon that has an alpha channel.
  if (background !== TRANSPARENT) icon.removeAlpha();
  await icon.png({ compressionLevel: 9 }).toFile(join(import.meta.dirname, fileName));
}
