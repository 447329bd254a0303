import { LOCKOUT_MINUTES, loginRequestSchema } from "@awning/contract";
import { Hono, type MiddlewareHandler } from "hono";
import { createSignInRateLimiter } from "../../auth/rate-limit";
import {
  hasAdministrator,
  renewAdministratorSession,
  revokeAdministratorSession,
  signInAdministrator,
} from "../administrators";
import { deleteSessionToken, getSessionToken, setSessionToken } from "../cookies";
import type { AdminContext, AdminEnvironment } from "../environment";
import { handleForm, limitFormSize } from "../requests";
import { SessionExpiredPage } from "./SessionExpiredPage";
import { SignInPage } from "./SignInPage";

const SIGN_IN_PATH = "/admin/sign-in";
/** Admits only console paths, so that `next` cannot redirect to another site. */
const RETURN_PATH_PATTERN = /^\/admin(\/[\w-]+)+$/;

export const requireAdministrator: MiddlewareHandler<AdminEnvironment> = async (context, next) => {
  const { systemDatabase } = context.get("services");
  const token = getSessionToken(context);
  const administrator = token && (await renewAdministratorSession(systemDatabase, token));
  if (administrator) {
    context.set("administrator", administrator);
    return next();
  }
  const { method, path } = context.req;
  // After a redirect the browser would no longer hold the form's input.
  if (method === "POST") {
    context.status(401);
    return context.render(<SessionExpiredPage signInPath={SIGN_IN_PATH} />);
  }
  const canReturn = RETURN_PATH_PATTERN.test(path);
  return context.redirect(canReturn ? `${SIGN_IN_PATH}?next=${path}` : SIGN_IN_PATH, 303);
};

async function renderSignInPage(context: AdminContext): Promise<Response> {
  const { systemDatabase } = context.get("services");
  return context.render(<SignInPage hasAdministrator={await hasAdministrator(systemDatabase)} />);
}

/** A function, because each server has its own rate limit counters. */
export function createSignInRoutes(): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();

  routes.get("/sign-in", renderSignInPage);

  routes.post("/sign-in", createSignInRateLimiter(), limitFormSize(), (context) =>
    handleForm(context, {
      schema: loginRequestSchema,
      errorsByCode: {
        INVALID_CREDENTIALS: { password: "Wrong username or password." },
        ACCOUNT_LOCKED: {
          username: `This account is locked after too many attempts. Try again in ${LOCKOUT_MINUTES} minutes.`,
        },
      },
      renderForm: renderSignInPage,
      submitInput: async (credentials) => {
        const { systemDatabase } = context.get("services");
        setSessionToken(context, await signInAdministrator(systemDatabase, credentials));
        const returnPath = context.req.query("next") ?? "";
        return context.redirect(RETURN_PATH_PATTERN.test(returnPath) ? returnPath : "/admin", 303);
      },
    }),
  );

  routes.post("/sign-out", async (context) => {
    const { systemDatabase } = context.get("services");
    await revokeAdministratorSession(systemDatabase, getSessionToken(context));
    deleteSessionToken(context);
    return context.redirect(SIGN_IN_PATH, 303);
  });

  return routes;
}
