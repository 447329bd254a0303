import { APP_REDIRECT_PATH } from "@awning/contract";
import { useReturnLink } from "../src/state/return-link";

/** Passes company sign-in's return link to Sign-in, which stays mounted, instead of to the router. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(`/${APP_REDIRECT_PATH}`)) return path;
  useReturnLink.setState(path);
  return initial ? "/" : null;
}
