import { SERVER_VERSION_HEADER } from "@awning/contract";
import { cors } from "hono/cors";
import packageJson from "../package.json" with { type: "json" };
import { createAdminRoutes } from "./admin/routes";
import { applicationRoutes } from "./applications/routes";
import { createPdfViewerRoutes } from "./articles/pdf-viewer/routes";
import { articleRoutes } from "./articles/routes";
import { createCompanySignInRoutes } from "./auth/company/routes";
import { createAuthRoutes } from "./auth/routes";
import { createNotFoundError } from "./api-error";
import { handleError } from "./http/error-handler";
import { createErrorReportRoutes } from "./http/error-report-routes";
import { healthRoutes } from "./http/health-routes";
import { logRequest } from "./http/middleware";
import { createRouter, SECURITY_SCHEME_NAME, type Router } from "./http/routing";
import { metricRoutes } from "./metrics/routes";
import { notificationRoutes } from "./notifications/routes";
import type { Services } from "./services";
import { storeActivityRoutes } from "./stores/activity-routes";
import { photoRoutes } from "./stores/photo-routes";
import { storeRoutes } from "./stores/routes";
import { storeSyncRoutes } from "./stores/sync-routes";
import { transferRoutes } from "./transfers/routes";
import { userRoutes } from "./users/routes";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const EXPOSED_HEADER_NAMES = ["Date", "ETag", "Retry-After", SERVER_VERSION_HEADER];

export function createApp(services: Services, allowedOrigins: string[]): Router {
  const app = createRouter();
  app.use((context, next) => {
    context.set("services", services);
    // Defaults: a header of the handler's response replaces them.
    context.env.outgoing.setHeader("Cache-Control", "no-store");
    context.env.outgoing.setHeader("X-Content-Type-Options", "nosniff");
    context.env.outgoing.setHeader(SERVER_VERSION_HEADER, packageJson.version);
    return next();
  });
  app.use(logRequest);
  if (allowedOrigins.length > 0) {
    app.use(
      cors({
        origin: allowedOrigins,
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
        exposeHeaders: EXPOSED_HEADER_NAMES,
      }),
    );
  }
  app.onError(handleError);
  app.notFound((context) =>
    handleError(createNotFoundError(`Route ${context.req.method} ${context.req.path}`), context),
  );

  app.route("/", healthRoutes);
  app.route("/", createErrorReportRoutes());
  app.route("/", createAuthRoutes());
  app.route("/", createCompanySignInRoutes(services));
  app.route("/", userRoutes);
  app.route("/", storeRoutes);
  app.route("/", storeSyncRoutes);
  app.route("/", storeActivityRoutes);
  app.route("/", photoRoutes);
  app.route("/", applicationRoutes);
  app.route("/", transferRoutes);
  app.route("/", notificationRoutes);
  app.route("/", metricRoutes);
  app.route("/", articleRoutes);
  app.route("/", createPdfViewerRoutes(allowedOrigins));
  app.route("/admin", createAdminRoutes(services.settings));

  app.openAPIRegistry.registerComponent("securitySchemes", SECURITY_SCHEME_NAME, {
    type: "http",
    scheme: "bearer",
  });
  app.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Awning API", version: packageJson.version },
  });
  return app;
}
