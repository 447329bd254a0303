import { openAsBlob } from "node:fs";
import { MAX_PHOTO_BYTES } from "@awning/contract";
import sharp from "sharp";
import { ApiError } from "../api-error";

const MAX_PIXEL_COUNT = 120_000_000;
/** The first 12 bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const ACCEPTED_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const JPEG_QUALITY = 85;

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw new ApiError("UNSUPPORTED_MEDIA_TYPE", "file is not a readable JPEG, PNG or WebP image");
}

/**
 * Returns an upright sRGB JPEG without metadata, whose longer side is at most `maxDimension`.
 * `source` is an image's content, or a file path, which sharp decodes without loading it whole.
 */
export async function convertImage(
  source: Uint8Array | string,
  maxDimension: number,
): Promise<Buffer> {
  const content = typeof source === "string" ? await openAsBlob(source) : new Blob([source]);
  if (content.size > MAX_PHOTO_BYTES) {
    const message = `file size ${content.size} exceeds MAX_PHOTO_BYTES ${MAX_PHOTO_BYTES}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  // Checked first, because reading the metadata of an SVG, TIFF or HEIF file runs its parser.
  const signature = Buffer.from(await content.slice(0, 12).arrayBuffer()).toString("hex");
  if (!ACCEPTED_SIGNATURE_PATTERN.test(signature)) throwUnsupportedImage();
  // Phone cameras write JPEGs with harmless decoder warnings, which the default `failOn` refuses.
  const image = sharp(source, { failOn: "error", limitInputPixels: false, autoOrient: true });
  const { space, width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `image size ${width}x${height} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  // sharp applies a greyscale ICC profile only to 8-bit samples.
  if (space === "grey16") image.pipelineColourspace("b-w");
  return image
    .resize(maxDimension, maxDimension, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "#ffffff" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnsupportedImage);
}
