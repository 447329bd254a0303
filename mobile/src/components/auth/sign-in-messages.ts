import { LOCKOUT_MINUTES } from "@awning/contract";
import { ApiError } from "../../api/api-error";
import { getErrorMessage } from "../../api/error-messages";
import { formatCount } from "../../lib/format-text";
import { MINUTE_MS } from "../../lib/server-clock";

/** The wrong password that starts a lock also has `lockedUntil`. `attemptTimeMs` is server time. */
export function getSignInErrorMessage(error: Error, attemptTimeMs: number): string {
  if (!(error instanceof ApiError) || !error.details.lockedUntil) return getErrorMessage(error);
  const remainingMinutes = Math.ceil(
    (Date.parse(error.details.lockedUntil) - attemptTimeMs) / MINUTE_MS,
  );
  const duration = formatCount(Math.min(LOCKOUT_MINUTES, Math.max(1, remainingMinutes)), "minute");
  const cause =
    error.code === "ACCOUNT_LOCKED"
      ? "This account is locked."
      : "Wrong password again, so this account is now locked.";
  return `${cause} Try again in ${duration} or ask your administrator.`;
}
