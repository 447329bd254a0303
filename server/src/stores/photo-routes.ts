import {
  idParamsSchema,
  idSchema,
  MAX_PHOTO_BYTES,
  photoParamsSchema,
  photoQuerySchema,
  photoSchema,
} from "@awning/contract";
import * as z from "zod";
import { createJpegResponse, JPEG_RESPONSE } from "../http/jpeg-response";
import { authenticateEagerly, limitBodySize, MULTIPART_OVERHEAD_BYTES } from "../http/middleware";
import { createRouter, defineRoute, describeJsonResponse } from "../http/routing";
import { addPhoto, readPhoto, removePhoto } from "./photo-operations";

const photoFormSchema = z.object({
  id: idSchema,
  file: z.instanceof(File).meta({ type: "string", format: "binary" }),
});

export const photoRoutes = createRouter();

photoRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/{id}/photos",
    summary: "Add a JPEG, PNG or WebP photo to a store",
    middleware: [authenticateEagerly, limitBodySize(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)],
    request: {
      params: idParamsSchema,
      body: { required: true, content: { "multipart/form-data": { schema: photoFormSchema } } },
    },
    responses: {
      200: describeJsonResponse(photoSchema, "The store already has a photo with this id"),
      201: describeJsonResponse(photoSchema, "Added"),
    },
  }),
  async (context) => {
    const storeId = context.req.valid("param").id;
    const { id, file } = context.req.valid("form");
    const content = new Uint8Array(await file.arrayBuffer());
    const result = await addPhoto(context.get("session"), storeId, id, content);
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
