import {
  addPhotoQuerySchema,
  getFieldErrors,
  idParamsSchema,
  idSchema,
  MAX_PHOTO_BYTES,
  photoParamsSchema,
  photoQuerySchema,
  photoSchema,
} from "@awning/contract";
import type { MiddlewareHandler } from "hono";
import * as z from "zod";
import { createValidationError } from "../api-error";
import type { HttpEnvironment } from "../http/environment";
import { createJpegResponse, JPEG_RESPONSE } from "../http/jpeg-response";
import { limitBodySize, MULTIPART_OVERHEAD_BYTES } from "../http/middleware";
import { runWithMultipartForm, type MultipartForm } from "../http/multipart";
import { createRouter, defineRoute, describeJsonResponse } from "../http/routing";
import { addPhoto, readPhoto, removePhoto } from "./photo-operations";

const photoFormSchema = z.object({
  id: idSchema,
  file: z.string("Expected a file part").meta({ format: "binary" }),
});

/** JSON Schema, because the router would buffer the body in order to apply a zod schema. */
const PHOTO_FORM_CONTENT = {
  "multipart/form-data": {
    schema: z.toJSONSchema(photoFormSchema, { target: "openapi-3.0" }) as object,
  },
};

const limitPhotoFormSize: MiddlewareHandler<HttpEnvironment> = limitBodySize(
  MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
);

function parsePhotoForm({ fields, filePath }: MultipartForm): z.infer<typeof photoFormSchema> {
  const { data, error } = photoFormSchema.safeParse({ id: fields.get("id"), file: filePath });
  if (error) throw createValidationError(getFieldErrors(error));
  return data;
}

export const photoRoutes = createRouter();

photoRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/{id}/photos",
    summary: "Add a JPEG, PNG or WebP photo to a store",
    middleware: [limitPhotoFormSize],
    request: {
      params: idParamsSchema,
      query: addPhotoQuerySchema,
      body: { required: true, content: PHOTO_FORM_CONTENT },
    },
    responses: {
      200: describeJsonResponse(photoSchema, "The store already has a photo with this id"),
      201: describeJsonResponse(photoSchema, "Added"),
    },
  }),
  async (context) => {
    const storeId = context.req.valid("param").id;
    const result = await runWithMultipartForm(context.req.raw, "file", (form) => {
      const { id, file: filePath } = parsePhotoForm(form);
      return addPhoto(
        context.get("session"),
        storeId,
        id,
        filePath,
        context.req.valid("query").replaces,
      );
    });
    return context.json(result.value, result.isCreated ? 201 : 200);
  },
);

photoRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/stores/{id}/photos/{photoId}",
    summary: "Get a photo or its thumbnail",
    request: { params: photoParamsSchema, query: photoQuerySchema },
    responses: { 200: JPEG_RESPONSE },
  }),
  async (context) => {
    const { id, photoId } = context.req.valid("param");
    const { size } = context.req.valid("query");
    const content = await readPhoto(context.get("session"), id, photoId, size);
    return createJpegResponse(content, "private, max-age=31536000, immutable");
  },
);

photoRoutes.openapi(
  defineRoute({
    method: "delete",
    path: "/stores/{id}/photos/{photoId}",
    summary: "Remove a photo from a store; snapshots keep it",
    request: { params: photoParamsSchema },
    responses: { 204: { description: "The store does not have the photo" } },
  }),
  async (context) => {
    const { id, photoId } = context.req.valid("param");
    await removePhoto(context.get("session"), id, photoId);
    return context.body(null, 204);
  },
);
