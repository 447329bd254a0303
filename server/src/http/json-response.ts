import type { TypedResponse } from "hono";
import type { JsonText } from "../database/json-text";

type JsonResponse<Value> = Response & TypedResponse<Value, 200, "json">;

/** Like `context.json`, for a value that is already encoded. */
export function createJsonResponse<Value>(text: JsonText<Value>): JsonResponse<Value> {
  const headers = { "Content-Type": "application/json" };
  return new Response(text, { headers }) as JsonResponse<Value>;
}
