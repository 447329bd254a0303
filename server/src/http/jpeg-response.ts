export const JPEG_RESPONSE = {
  description: "A JPEG image",
  content: { "image/jpeg": { schema: { type: "string", format: "binary" } } },
} as const;

export function createJpegResponse(content: Buffer, cacheControl: string): Response {
  return new Response(content, {
    headers: { "Content-Type": "image/jpeg", "Cache-Control": cacheControl, Vary: "Authorization" },
  });
}
