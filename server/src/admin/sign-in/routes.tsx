import { loginRequestSchema } from "@awning/contract";
import { Hono, type MiddlewareHandler } from "hono";
import { ApiError } from "../../api-error";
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

/** Rethrows `error`, as a field error that gives the remaining time if it reports a lock. */
function throwLockError(error: unknown): never {
  if (!(error instanceof ApiError) || !error.details?.lockedUntil) throw error;
  const minuteCount = Math.ceil((Date.parse(error.details.lockedUntil) - Date.now()) / 60_000);
  const remainingTime = new Intl.RelativeTimeFormat("en").format(
    Math.max(1, minuteCount),
    "minute",
  );
  const username = `This account is locked after too many wrong passwords. Try again ${remainingTime}.`;
  throw new ApiError(error.code, error.message, { fields: { username } });
}

/** A function, because each server has its own rate limit counters. */
export function createSignInRoutes(): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();

  routes.get("/sign-in", renderSignInPage);

  routes.post("/sign-in", createSignInRateLimiter(), limitFormSize(), (context) =>
    handleForm(context, {
      schema: loginRequestSchema,
      errorsByCode: { INVALID_CREDENTIALS: { password: "Wrong username or password." } },
      renderForm: renderSignInPage,
      submitInput: async (credentials) => {
        const { systemDatabase } = context.get("services");
        const token = await signInAdministrator(systemDatabase, credentials).catch(throwLockError);
        setSessionToken(context, token);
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
