import { APP_REDIRECT_PATH } from "@awning/contract";

/**
 * Android delivers company sign-in's return link to the router as well as to the auth session.
 * Ignoring it here keeps Sign-in mounted, where the result is awaited.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(`/${APP_REDIRECT_PATH}`)) return path;
  return initial ? "/" : null;
}
