import type { ApplicationOutcome } from "@awning/contract";
import { hasErrorCode, NetworkError } from "../../api/api-error";
import { getErrorMessage } from "../../api/error-messages";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { formatDecision } from "../../lib/stores/status-labels";

const ALREADY_DECIDED_MESSAGE = "Already decided by another approver";
export const OFFLINE_DECISION_MESSAGE = "You need a connection to decide.";

export function getDecisionErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "The server didn't confirm your decision.";
  return hasErrorCode(error, "APPLICATION_ALREADY_DECIDED")
    ? ALREADY_DECIDED_MESSAGE
    : getErrorMessage(error);
}

/** Describes a withdrawal or another approver's decision. */
export function describeOutcome(
  { status, approverName, decidedAt }: ApplicationOutcome,
  nowMs: number,
): { title: string; message: string } {
  if (!approverName || !decidedAt) {
    return { title: "This application was withdrawn", message: "It no longer needs a decision." };
  }

  return {
    title: ALREADY_DECIDED_MESSAGE,
    message: joinDetails(formatDecision(status, approverName), formatDateTime(decidedAt, nowMs)),
  };
}
