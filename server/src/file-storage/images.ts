import { MAX_PHOTO_BYTES } from "@awning/contract";
import sharp from "sharp";
import { ApiError } from "../http/api-error";

const MAX_PIXEL_COUNT = 120_000_000;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const JPEG_QUALITY = 85;

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw new ApiError("UNSUPPORTED_MEDIA_TYPE", "file is not a readable JPEG, PNG or WebP image");
}

/** Returns an upright sRGB JPEG without metadata, whose longer side is at most `maxDimension`. */
export async function convertImage(content: Uint8Array, maxDimension: number): Promise<Buffer> {
  if (content.length > MAX_PHOTO_BYTES) {
    const message = `file size ${content.length} exceeds MAX_PHOTO_BYTES ${MAX_PHOTO_BYTES}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  if (content.length === 0) throwUnsupportedImage();
  // Phone cameras write JPEGs with harmless decoder warnings, which the default `failOn` refuses.
  const image = sharp(content, { failOn: "error", limitInputPixels: false, autoOrient: true });
  const { format, width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `image size ${width}x${height} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  return image
    .resize(maxDimension, maxDimension, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "#ffffff" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnsupportedImage);
}
