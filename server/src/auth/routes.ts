import {
  authMethodsSchema,
  changePasswordRequestSchema,
  loginRequestSchema,
  loginResponseSchema,
  profileSchema,
} from "@awning/contract";
import {
  createRouter,
  definePublicRoute,
  defineRoute,
  describeJsonBody,
  describeJsonResponse,
  type Router,
} from "../http/routing";
import { getProfile } from "./profile-query";
import { createSignInRateLimiter } from "./rate-limit";
import { changePassword, revokeSession, signInWithPassword } from "./sessions";

/** A function, unlike other routers, because each server has its own rate limit counters. */
export function createAuthRoutes(): Router {
  const routes = createRouter();

  routes.openapi(
    definePublicRoute({
      method: "get",
      path: "/auth/methods",
      summary: "List the available sign-in methods",
      responses: { 200: describeJsonResponse(authMethodsSchema, "The methods") },
    }),
    (context) =>
      context.json({ isCompanySignInEnabled: context.get("services").settings.oidc !== null }, 200),
  );

  routes.openapi(
    definePublicRoute({
      method: "post",
      path: "/auth/login",
      summary: "Sign in with a username and password",
      middleware: createSignInRateLimiter(),
      request: { body: describeJsonBody(loginRequestSchema) },
      responses: { 200: describeJsonResponse(loginResponseSchema, "A new session") },
    }),
    async (context) =>
      context.json(
        await signInWithPassword(context.get("services"), context.req.valid("json")),
        200,
      ),
  );

  routes.openapi(
    defineRoute({
      method: "post",
      path: "/auth/password",
      summary: "Change the password and revoke the user's other sessions",
      middleware: createSignInRateLimiter(),
      request: { body: describeJsonBody(changePasswordRequestSchema) },
      responses: { 204: { description: "Changed" } },
    }),
    async (context) => {
      await changePassword(context.get("session"), context.req.valid("json"));
      return context.body(null, 204);
    },
  );

  routes.openapi(
    defineRoute({
      method: "post",
      path: "/auth/logout",
      summary: "Revoke this session",
      responses: { 204: { description: "Revoked" } },
    }),
    async (context) => {
      await revokeSession(context.get("session"));
      return context.body(null, 204);
    },
  );

  routes.openapi(
    defineRoute({
      method: "get",
      path: "/me",
      summary: "Get the signed-in user and their badge counts",
      responses: { 200: describeJsonResponse(profileSchema, "The profile") },
    }),
    async (context) => context.json(await getProfile(context.get("session")), 200),
  );

  return routes;
}
