import { errorResponseSchema } from "@awning/contract";
import { getErrorCodeMessage } from "../../api/error-messages";

const MESSAGE_BY_FAILURE_CODE: Partial<Record<string, string>> = {
  PHOTO_FILE_MISSING: "This photo is no longer on this phone.",
  UNREADABLE_RESPONSE: "Update Awning, then retry. Your changes are still on this phone.",
  UNEXPECTED_ERROR: "Something went wrong in Awning. Your changes are still on this phone.",
  ROLE_MISSING: "Your role no longer lets you add or change stores. Ask your administrator.",
  NOT_FOUND: "This store is no longer available to you.",
  STORE_TRANSFERRED: "This store was transferred to someone else.",
  STORE_DELETED: "This store no longer exists.",
  STORE_SUSPENDED: "This store is suspended, so it can't be changed.",
  STORE_CLOSED: "This store is closed, so it can't be changed.",
  STORE_HAS_APPLICATIONS: "This store has been submitted, so it can't be deleted.",
  APPLICATION_PENDING: "This store is waiting for approval.",
};

export function getFailureMessage(code: string): string {
  const errorCode = errorResponseSchema.shape.code.safeParse(code).data ?? "UNKNOWN_CODE";
  return MESSAGE_BY_FAILURE_CODE[code] ?? getErrorCodeMessage(errorCode);
}

/** Explains why a store's form cannot be saved. */
export function getLockMessage(code: string): string {
  const message = getFailureMessage(code);
  return code === "APPLICATION_PENDING"
    ? `${message} Withdraw the application to edit it.`
    : message;
}
