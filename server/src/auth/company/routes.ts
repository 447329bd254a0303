import {
  companySignInExchangeRequestSchema,
  companySignInQuerySchema,
  loginResponseSchema,
} from "@awning/contract";
import * as z from "zod";
import {
  createRouter,
  definePublicRoute,
  describeJsonBody,
  describeJsonResponse,
  type Router,
} from "../../http/routing";
import type { Services } from "../../services";
import { createSignInRateLimiter } from "../rate-limit";
import { createSession } from "../sessions";
import { handleBrowserError } from "./error-page";
import { CALLBACK_PATH, OidcClient } from "./oidc-client";
import { completeCompanySignIn, startCompanySignIn } from "./operations";
import { consumeCode } from "./sign-in-state";

/** Returns an empty router when OIDC is not configured. */
export function createCompanySignInRoutes(services: Services): Router {
  const routes = createRouter();
  const { oidc, publicUrl } = services.settings;
  if (!oidc) return routes;
  const oidcClient = new OidcClient(oidc, publicUrl);
  routes.onError(handleBrowserError);

  routes.openapi(
    definePublicRoute({
      method: "get",
      path: "/auth/company",
      summary: "Start company sign-in in a browser",
      request: { query: companySignInQuerySchema },
      responses: { 302: { description: "To the provider, or to redirectUri with `error`" } },
    }),
    async (context) =>
      context.redirect(await startCompanySignIn(services, oidcClient, context.req.valid("query"))),
  );

  routes.openapi(
    definePublicRoute({
      method: "get",
      path: CALLBACK_PATH,
      summary: "Receive the provider's authorization response",
      request: { query: z.object({ state: z.string() }) },
      responses: { 302: { description: "To the app's redirectUri with `code` or `error`" } },
    }),
    async (context) => {
      const { state } = context.req.valid("query");
      const { search } = new URL(context.req.url);
      return context.redirect(await completeCompanySignIn(services, oidcClient, state, search));
    },
  );

  routes.openapi(
    definePublicRoute({
      method: "post",
      path: "/auth/company/exchange",
      summary: "Exchange a company sign-in code for a session",
      middleware: createSignInRateLimiter(),
      request: { body: describeJsonBody(companySignInExchangeRequestSchema) },
      responses: { 200: describeJsonResponse(loginResponseSchema, "A new session") },
    }),
    async (context) => {
      const { userId, subject } = await consumeCode(
        services.systemDatabase,
        context.req.valid("json"),
      );
      const credential = { column: "auth_subject", value: subject } as const;
      return context.json(await createSession(services, userId, credential), 200);
    },
  );

  return routes;
}
