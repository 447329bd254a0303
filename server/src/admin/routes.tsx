import { HTTP_STATUS_BY_ERROR_CODE } from "@awning/contract";
import { Hono, type MiddlewareHandler } from "hono";
import { except } from "hono/combine";
import { csrf } from "hono/csrf";
import { jsxRenderer } from "hono/jsx-renderer";
import { secureHeaders } from "hono/secure-headers";
import { createNotFoundError } from "../api-error";
import { convertToApiError } from "../http/error-handler";
import type { Settings } from "../settings";
import { articleRoutes } from "./articles/routes";
import { assetRoutes } from "./asset-routes";
import { auditRoutes } from "./audit/routes";
import { ErrorPage } from "./components/ErrorPage";
import type { AdminEnvironment } from "./environment";
import { exportRoutes } from "./export/routes";
import { importRoutes } from "./import/routes";
import { createLookupRoutes } from "./lookup-values/routes";
import { overviewRoutes } from "./overview/routes";
import { reassignmentRoutes } from "./reassignment/routes";
import { createSignInRoutes, requireAdministrator } from "./sign-in/routes";
import { accessRoutes } from "./staff/access-routes";
import { staffRoutes } from "./staff/routes";
import { storeRoutes } from "./stores/routes";
import { teamRoutes } from "./teams/routes";

const addSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
    imgSrc: ["'self'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
  },
  // Under the default, no-referrer, browsers send "Origin: null", which fails the CSRF check.
  referrerPolicy: "same-origin",
  // HSTS applies to the whole host, so it belongs to the proxy that terminates TLS.
  strictTransportSecurity: false,
  xFrameOptions: "DENY",
});

function createCsrfProtection(publicUrl: string): MiddlewareHandler {
  const { protocol } = new URL(publicUrl);
  return except(
    // Browsers send one of these headers with every POST. Other clients have no ambient cookie.
    ({ req }) => !req.raw.headers.has("origin") && !req.raw.headers.has("sec-fetch-site"),
    // A proxy may replace Host, and the server may have other names than the one in PUBLIC_URL.
    csrf({
      origin: (origin, { req }) =>
        origin === publicUrl || origin === `${protocol}//${new URL(req.url).host}`,
    }),
  );
}

/** Returns the console, to be mounted at /admin. */
export function createAdminRoutes({
  publicUrl,
}: Pick<Settings, "publicUrl">): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();
  routes.onError((error, context) => {
    const apiError = convertToApiError(error);
    context.status(HTTP_STATUS_BY_ERROR_CODE[apiError.code]);
    return context.render(<ErrorPage error={apiError} />);
  });
  routes.use(addSecurityHeaders, jsxRenderer(), createCsrfProtection(publicUrl));
  routes.route("/assets", assetRoutes);
  routes.route("/", createSignInRoutes());

  routes.use(requireAdministrator);
  routes.route("/", overviewRoutes);
  routes.route("/staff", staffRoutes);
  routes.route("/staff/:id", accessRoutes);
  routes.route("/teams", teamRoutes);
  routes.route("/categories", createLookupRoutes("category", "Categories"));
  routes.route("/districts", createLookupRoutes("district", "Districts"));
  routes.route("/articles", articleRoutes);
  routes.route("/stores", storeRoutes);
  routes.route("/", reassignmentRoutes);
  routes.route("/import", importRoutes);
  routes.route("/export", exportRoutes);
  routes.route("/audit", auditRoutes);
  routes.all("*", (context) => {
    if (context.req.path === "/admin/") return context.redirect("/admin");
    throw createNotFoundError(`Page ${context.req.path}`);
  });
  return routes;
}
