import { openAsBlob } from "node:fs";
import { MAX_PHOTO_BYTES } from "@awning/contract";
import pLimit from "p-limit";
import sharp, { type Metadata } from "sharp";
import { ApiError } from "../api-error";

const MAX_PIXEL_COUNT = 120_000_000;
/** Admits a progressive 24-megapixel JPEG. The allocator retains a multiple of this amount. */
const MAX_DECODER_BYTES = 128 * 1024 * 1024;
/** Images that need more are converted one at a time. */
const MAX_CONCURRENT_DECODER_BYTES = 24 * 1024 * 1024;
/** About how many full-width rows libvips holds while it shrinks an image. */
const BUFFERED_ROW_COUNT = 2000;
/** The first 12 bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const ACCEPTED_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const JPEG_QUALITY = 85;

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

const limitLargeConversions = pLimit(1);

/** Memory follows the header, not the file's size: some encodings cannot be decoded row by row. */
function estimateDecoderBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = metadata;
  const pixelBytes = channels * (depth === "ushort" ? 2 : 1);
  const rowBufferBytes = width * BUFFERED_ROW_COUNT * pixelBytes;
  // Lossless WebP data and alpha planes are decoded whole.
  if (format === "webp") return rowBufferBytes + width * height * (channels + 1);
  if (!isProgressive) return rowBufferBytes;
  if (format === "png") return rowBufferBytes + width * height * pixelBytes;
  // libjpeg keeps a 2-byte coefficient per sample. sharp also reports 4:2:2 as 4:2:0.
  return rowBufferBytes + width * height * 2 * (chromaSubsampling === "4:2:0" ? 2 : channels);
}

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
  const metadata = await image.metadata().catch(throwUnsupportedImage);
  const { space, width, height } = metadata;
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `image size ${width}x${height} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  const decoderBytes = estimateDecoderBytes(metadata);
  if (decoderBytes > MAX_DECODER_BYTES) {
    const message = `image size ${width}x${height} needs ${decoderBytes} bytes in this encoding, which exceeds MAX_DECODER_BYTES ${MAX_DECODER_BYTES}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  // sharp applies a greyscale ICC profile only to 8-bit samples.
  if (space === "grey16") image.pipelineColourspace("b-w");
  const encodeImage = (): Promise<Buffer> =>
    image
      .resize(maxDimension, maxDimension, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "#ffffff" })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(throwUnsupportedImage);
  return decoderBytes > MAX_CONCURRENT_DECODER_BYTES
    ? limitLargeConversions(encodeImage)
    : encodeImage();
}
