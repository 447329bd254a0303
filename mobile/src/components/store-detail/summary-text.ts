import type {
  Application,
  ApplicationSummary,
  QueuePosition,
  TimelineEntry,
} from "@awning/contract";
import { formatDateTime, formatDay, formatHours } from "../../lib/format-date";
import { joinDetails, preventWrapping } from "../../lib/format-text";
import { formatWaitingTime } from "../../lib/stores/status-labels";

export interface ApplicationState {
  /** A store's list item has no names. */
  application: ApplicationSummary & Partial<Pick<Application, "submitterName" | "approverName">>;
  queuePosition?: QueuePosition;
  /** Only the timeline has the time of a withdrawal. */
  timeline?: readonly TimelineEntry[];
}

/** Returns "Lin Wei · today 10:02". */
export function formatActorAndTime(
  { actorName, at }: Pick<TimelineEntry, "actorName" | "at">,
  nowMs: number,
): string {
  return joinDetails(actorName, formatDateTime(at, nowMs));
}

/** Returns "Version 1 was approved on 12 Dec" or "Version 2 was rejected today". */
export function formatOutcome(
  { version, status, decidedAt }: ApplicationSummary,
  nowMs: number,
): string {
  const outcome = `Version ${version} was ${status}`;
  return decidedAt ? `${outcome} ${formatDay(decidedAt, nowMs).replace(/^\d/, "on $&")}` : outcome;
}

function formatQueuePosition(position: QueuePosition): string {
  const { aheadCount, medianDecisionHours, isInReview } = position;
  if (isInReview) return "Being reviewed";
  return joinDetails(
    aheadCount === 0 ? "First in the queue" : `${aheadCount} ahead of it`,
    medianDecisionHours !== null &&
      `usually decided in ${preventWrapping(formatHours(Math.round(medianDecisionHours)))}`,
  );
}

export function getApplicationNote(
  { application, queuePosition, timeline }: ApplicationState,
  nowMs: number,
): { text: string | null; caption?: string } {
  const { id, status, reason, submittedAt, submitterName, decidedAt, approverName } = application;
  if (decidedAt) {
    const decision = { actorName: approverName ?? "Decided", at: decidedAt };
    return { text: reason, caption: formatActorAndTime(decision, nowMs) };
  }
  if (status === "withdrawn") {
    const withdrawal = timeline?.find(
      (entry) =>
        entry.kind === "application" && entry.applicationId === id && entry.toStatus === status,
    );
    return {
      text: "It left the queue before a decision.",
      caption: withdrawal && `Withdrawn by ${formatActorAndTime(withdrawal, nowMs)}`,
    };
  }
  const waitingText = formatWaitingTime(submittedAt, nowMs);
  const submissionTime = formatDateTime(submittedAt, nowMs);
  if (queuePosition) {
    const caption = joinDetails(waitingText, `submitted ${submissionTime}`);
    return { text: formatQueuePosition(queuePosition), caption };
  }
  const submitterText = submitterName ? `Submitted by ${submitterName}` : "Submitted";
  return { text: waitingText, caption: joinDetails(submitterText, submissionTime) };
}
