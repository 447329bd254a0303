import * as z from "zod";
import { createQueryParameterSchema, idSchema } from "./common";

export const MAX_PHOTO_COUNT = 9;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** Limit of the longer side, in pixels. */
export const MAX_PHOTO_DIMENSION = 1600;
export const THUMBNAIL_DIMENSION = 320;

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });
export const photoQuerySchema = z.object({
  size: createQueryParameterSchema(z.literal("thumbnail").optional()),
});

export const addPhotoQuerySchema = z.object({
  replaces: createQueryParameterSchema(idSchema.optional()).meta({
    description: "The id of a photo to remove. The new photo takes its position.",
  }),
});

export const photoSchema = z.object({ id: idSchema, path: z.string() }).meta({ id: "Photo" });
export type Photo = z.infer<typeof photoSchema>;

export function buildPhotoPath(storeId: string, photoId: string): string {
  return `/stores/${storeId}/photos/${photoId}`;
}

export function getPhotoId(photoPath: string): string {
  return photoPath.slice(photoPath.lastIndexOf("/") + 1);
}
