import type { RequestListener } from "node:http";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import type { InteractionResults } from "oidc-provider";
import { CALLBACK_PATH, OIDC_SCOPE } from "../../../server/src/auth/company/oidc-client";
import type { Services } from "../../../server/src/services";
import type { OidcSettings } from "../../../server/src/settings";
import type { ClaimBuilder, ClaimSets } from "./claims";
import { renderErrorPage, renderLoginPage } from "./pages";
import { createProvider } from "./provider";

/** Returns a provider that signs in any e-mail address, with the subject `local:<address>`. */
export function createProviderListener(
  { settings, systemDatabase }: Services,
  oidc: OidcSettings,
  buildClaims: ClaimBuilder,
): RequestListener {
  const claimsBySubject = new Map<string, ClaimSets>();
  const provider = createProvider(oidc, settings.publicUrl + CALLBACK_PATH, claimsBySubject);
  const basePath = new URL(oidc.issuer).pathname;
  const app = new Hono<{ Bindings: HttpBindings }>().basePath(basePath);

  async function createLoginResult(
    email: string,
    isVerified: boolean,
  ): Promise<InteractionResults> {
    const accountId = `local:${email.toLowerCase()}`;
    claimsBySubject.set(accountId, buildClaims(email, isVerified));
    const grant = new provider.Grant({ accountId, clientId: oidc.clientId });
    grant.addOIDCScope(OIDC_SCOPE);
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  app.onError((error, context) => context.html(renderErrorPage(error.message), 400));

  app.get("/login/:uid", async (context) => {
    await provider.interactionDetails(context.env.incoming, context.env.outgoing);
    const users = await systemDatabase
      .selectFrom("users")
      .select(["name", "email", "active"])
      .orderBy("employee_no")
      .execute();
    return context.html(renderLoginPage(users));
  });

  app.post("/login/:uid", async (context) => {
    const { email, isUnverified } = await context.req.parseBody();
    const result =
      typeof email === "string"
        ? await createLoginResult(email, !isUnverified)
        : { error: "access_denied" };
    const { incoming, outgoing } = context.env;
    return context.redirect(await provider.interactionResult(incoming, outgoing, result), 303);
  });

  const handleLoginRequest = getRequestListener(app.fetch);
  const handleProtocolRequest = provider.callback();
  return (request, response) => {
    const { url = "" } = request;
    if (url.startsWith(`${basePath}/login/`)) {
      void handleLoginRequest(request, response);
    } else {
      // oidc-provider derives its mount path from the difference between originalUrl and url.
      Object.assign(request, { originalUrl: url, url: url.slice(basePath.length) });
      void handleProtocolRequest(request, response);
    }
  };
}
