import { MAX_PHOTO_DIMENSION } from "@awning/contract";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a temporary upright JPEG of at most MAX_PHOTO_DIMENSION on each side. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    // Decoding applies the EXIF orientation, which the picker's width and height may not reflect.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
      context.resize(
        width >= height ? { width: MAX_PHOTO_DIMENSION } : { height: MAX_PHOTO_DIMENSION },
      );
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
