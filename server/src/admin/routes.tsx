import { HTTP_STATUS_BY_ERROR_CODE } from "@awning/contract";
import { Hono } from "hono";
import { csrf } from "hono/csrf";
import { jsxRenderer } from "hono/jsx-renderer";
import { secureHeaders } from "hono/secure-headers";
import { createNotFoundError } from "../http/api-error";
import { convertToApiError } from "../http/error-handler";
import type { Settings } from "../settings";
import { articleRoutes } from "./articles/routes";
import { assetRoutes } from "./asset-routes";
import { ErrorPage } from "./components/ErrorPage";
import type { AdminEnvironment } from "./environment";
import { createLookupRoutes } from "./lookup-values/routes";
import { overviewRoutes } from "./overview/routes";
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

/** Returns the console, to be mounted at /admin. */
export function createAdminRoutes({ publicUrl }: Settings): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();
  routes.onError((error, context) => {
    const apiError = convertToApiError(error);
    context.status(HTTP_STATUS_BY_ERROR_CODE[apiError.code]);
    return context.render(<ErrorPage error={apiError} />);
  });
  // Behind a reverse proxy the request's URL differs from the origin that the browser sends.
  routes.use(addSecurityHeaders, jsxRenderer(), csrf({ origin: publicUrl }));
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
  routes.all("*", (context) => {
    if (context.req.path === "/admin/") return context.redirect("/admin");
    throw createNotFoundError(`Page ${context.req.path}`);
  });
  return routes;
}
