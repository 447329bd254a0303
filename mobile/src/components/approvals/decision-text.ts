import { hasErrorCode, NetworkError } from "../../api/api-error";
import { getErrorMessage } from "../../api/error-messages";

export const ALREADY_DECIDED_MESSAGE = "Already decided by another approver";
export const OFFLINE_DECISION_MESSAGE = "You need a connection to decide.";

export function getDecisionErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "The server didn't confirm your decision.";
  return hasErrorCode(error, "APPLICATION_ALREADY_DECIDED")
    ? ALREADY_DECIDED_MESSAGE
    : getErrorMessage(error);
}
