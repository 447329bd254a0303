import { errorResponseSchema, getFieldErrors, MAX_JSON_BODY_BYTES } from "@awning/contract";
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import type * as z from "zod";
import { createValidationError } from "../api-error";
import type { HttpEnvironment } from "./environment";
import {
  ignoreEmptyBody,
  limitBodySize,
  requireSession,
  type AuthorizationRule,
} from "./middleware";

export const SECURITY_SCHEME_NAME = "sessionToken";

export type Router = OpenAPIHono<HttpEnvironment>;

interface JsonContent<Schema> {
  content: { "application/json": { schema: Schema } };
}

export function createRouter(): Router {
  return new OpenAPIHono<HttpEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(getFieldErrors(result.error));
    },
  });
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { "application/json": { schema } } };
}

/** Defines a route that needs no token. */
export function definePublicRoute<const Route extends RouteConfig>(route: Route): Route {
  const hasJsonBody = route.request?.body?.content["application/json"] !== undefined;
  return {
    ...route,
    middleware: [
      route.middleware ?? [],
      hasJsonBody ? [ignoreEmptyBody, limitBodySize(MAX_JSON_BODY_BYTES)] : [],
    ].flat(),
    responses: { ...route.responses, default: describeJsonResponse(errorResponseSchema, "Error") },
  };
}

/** Defines a route for signed-in users, optionally restricted by `isAuthorized`. */
export function defineRoute<const Route extends RouteConfig>(
  route: Route,
  isAuthorized?: AuthorizationRule,
): Route {
  return definePublicRoute({
    ...route,
    security: [{ [SECURITY_SCHEME_NAME]: [] }],
    middleware: [requireSession(isAuthorized), route.middleware ?? []].flat(),
  });
}
