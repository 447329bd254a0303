import { MAX_PHOTO_DIMENSION } from "@awning/contract";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { StorageError } from "../../lib/storage-error";
import type { PickedPhoto } from "./photo-picker";

const COMPRESSION_QUALITY = 0.8;
const TRANSPARENT_MIME_TYPES = ["image/png", "image/webp", "image/gif"];

/**
 * Resolves to the URI of a temporary upright JPEG of at most MAX_PHOTO_DIMENSION on each side. A
 * source that may be transparent becomes WebP instead: the JPEG encoder would turn transparency
 * black, whereas the server turns it white.
 */
export async function compressPhoto({ uri, mimeType = "" }: PickedPhoto): Promise<string> {
  const format = TRANSPARENT_MIME_TYPES.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // Decoding applies the EXIF orientation, which the picker's width and height may not reflect.
    image = await context.renderAsync();
    const { width, height } = image;
    const scale = MAX_PHOTO_DIMENSION / Math.max(width, height);
    if (scale < 1) {
      // An omitted side can become 0 on Android, and fractional on iOS, which blurs that edge.
      const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
      context.resize({ width: scaleLength(width), height: scaleLength(height) });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    const result = await image
      .saveAsync({ format, compress: COMPRESSION_QUALITY })
      .catch((error: unknown) => {
        throw new StorageError("the compressed photo", error);
      });
    return result.uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
