import sharp from "sharp";

export function createImage({ width = 64, height = 48, color = "#2b7468", format = "jpeg" } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
}
