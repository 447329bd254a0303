import { LOCKOUT_MINUTES, MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from "@awning/contract";
import { StorageError } from "../lib/storage-error";
import {
  ApiError,
  AuthSessionError,
  GatewayError,
  NetworkError,
  TimeoutError,
  UnreadableResponseError,
  type ApiErrorCode,
  type AuthSessionErrorCode,
} from "./api-error";

const MESSAGE_BY_ERROR_CODE: Record<ApiErrorCode, string> = {
  VALIDATION_FAILED: "Some details weren't accepted. Check them and try again.",
  INVALID_CREDENTIALS: "Wrong username or password.",
  SESSION_EXPIRED: "Your session has expired. Sign in again. Your drafts are kept.",
  ACCOUNT_LOCKED: `This account is locked. Try again in ${LOCKOUT_MINUTES} minutes or ask your administrator.`,
  ACCOUNT_DEACTIVATED: "This account has been deactivated. Ask your administrator.",
  FORBIDDEN: "You don't have permission to do this.",
  SELF_APPROVAL: "You can't decide on your own application.",
  NOT_FOUND: "This is no longer available to you.",
  APPLICATION_PENDING: "This store has an application waiting for approval.",
  APPLICATION_ALREADY_DECIDED: "This application has already been decided.",
  APPLICATION_WITHDRAWN: "This application was withdrawn.",
  APPLICATION_VERSION_MISMATCH: "A newer version of this application was submitted.",
  REVISION_CONFLICT: "This store was edited on another device.",
  ID_CONFLICT: "This record now belongs to someone else.",
  STORE_HAS_APPLICATIONS: "A store that has been submitted or imported can't be deleted.",
  STORE_READ_ONLY: "This store is suspended or closed, so it can't be changed.",
  STORE_NOT_APPROVED: "This store has no approved details to go back to.",
  STORE_ALREADY_APPROVED: "This store has already been approved.",
  PHOTO_LIMIT_EXCEEDED: `You can add up to ${MAX_PHOTO_COUNT} photos.`,
  INVALID_TRANSFER_TARGET: "Choose an active member of your team.",
  ALREADY_OWNER: "That member already owns one of these stores.",
  PAYLOAD_TOO_LARGE: `A photo can be at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB.`,
  UNSUPPORTED_MEDIA_TYPE: "This file can't be read as a photo.",
  RATE_LIMITED: "Too many attempts. Wait a moment and try again.",
  INTERNAL_ERROR: "The server had a problem. Try again.",
  DATABASE_UNAVAILABLE: "The server is unavailable right now. Try again shortly.",
  UNKNOWN_CODE: "The server didn't accept this. Update Awning to see why.",
};

const MESSAGE_BY_AUTH_SESSION_ERROR_CODE: Record<AuthSessionErrorCode, string> = {
  OIDC_CANCELLED: "Company sign-in was cancelled. Try again or use your password.",
  OIDC_UNAVAILABLE:
    "Company sign-in is unavailable right now. Use your password or try again later.",
  ACCOUNT_NOT_FOUND: "Your company account isn't set up in Awning. Ask your administrator.",
  ACCOUNT_DEACTIVATED: MESSAGE_BY_ERROR_CODE.ACCOUNT_DEACTIVATED,
  BROWSER_LEFT: "Company sign-in isn't finished. Continue in your browser or start again.",
  CODE_EXPIRED: "Company sign-in took too long. Try again.",
};

export function getErrorCodeMessage(code: ApiErrorCode): string {
  return MESSAGE_BY_ERROR_CODE[code];
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getErrorCodeMessage(error.code);
  if (error instanceof AuthSessionError) return MESSAGE_BY_AUTH_SESSION_ERROR_CODE[error.code];
  if (error instanceof UnreadableResponseError)
    return "Update Awning. This version can't read the server's answer.";
  if (error instanceof GatewayError) return getErrorCodeMessage("DATABASE_UNAVAILABLE");
  if (error instanceof TimeoutError) return "The server took too long to answer. Try again.";
  if (error instanceof NetworkError) return "No network. Check your connection and try again.";
  if (error instanceof StorageError) {
    return "Couldn't save on this phone. Free up some space and try again.";
  }
  return "Something went wrong. Try again.";
}
