import {
  errorReportSchema,
  HOUR_MS,
  MAX_ERROR_REPORT_COUNT,
  type ErrorReport,
} from "@awning/contract";
import { CancelledError } from "@tanstack/react-query";
import { Platform } from "react-native";
import { createStore } from "zustand";
import { APP_VERSION } from "./app-version";
import { describeError } from "./error-description";
import { ExpectedError } from "./errors";
import { getServerTimeMs } from "./server-clock";

export const MAX_REPORTS_PER_HOUR = 20;

interface ErrorReportState {
  /** Not yet received by the server, oldest first. `startErrorUpload` persists and sends them. */
  queuedReports: ErrorReport[];
  /** Of the last hour, whether or not they were sent. */
  recentReports: ErrorReport[];
}

export const errorReportState = createStore<ErrorReportState>(() => ({
  queuedReports: [],
  recentReports: [],
}));

function isSameError(report: ErrorReport, other: ErrorReport): boolean {
  return (
    report.name === other.name && report.message === other.message && report.stack === other.stack
  );
}

/**
 * Queues `error` for the server's log, unless it is expected. Within an hour, a repeated error and
 * those beyond MAX_REPORTS_PER_HOUR are dropped. `source` is a constant that names the operation.
 */
export function reportError(error: unknown, source: string, isFatal = false): void {
  if (error instanceof ExpectedError || error instanceof CancelledError) return;
  const nowMs = getServerTimeMs();
  const report = errorReportSchema.parse({
    ...describeError(error),
    occurredAt: new Date(nowMs).toISOString(),
    appVersion: APP_VERSION,
    platform: Platform.OS,
    source,
    isFatal,
  });
  const state = errorReportState.getState();
  const recentReports = state.recentReports.filter(
    ({ occurredAt }) => Math.abs(nowMs - Date.parse(occurredAt)) < HOUR_MS,
  );
  const isOverLimit =
    recentReports.length >= MAX_REPORTS_PER_HOUR ||
    recentReports.some((other) => isSameError(report, other));
  if (isOverLimit && !isFatal) return;
  errorReportState.setState({
    queuedReports: [...state.queuedReports, report].slice(-MAX_ERROR_REPORT_COUNT),
    recentReports: [...recentReports, report],
  });
}

/** Returns a rejection handler that calls `reportError`. */
export function createErrorReporter(source: string): (error: unknown) => undefined {
  return (error) => {
    reportError(error, source);
  };
}
