import type { BatchProgress } from "../../hooks/submission/useStoreBatch";
import { joinDetails } from "../../lib/format-text";

export interface BatchLabels {
  title: string;
  description?: string;
  offline: string;
  /** "Submitting" */
  running: string;
  /** A row's note. */
  succeeded: string;
  formatAction: (storeCount: number) => string;
  formatSuccess: (storeCount: number) => string;
  formatFailure: (storeCount: number) => string;
}

export function formatBatchOutcome(
  labels: BatchLabels,
  { succeededCount, failedCount }: BatchProgress,
): string {
  return joinDetails(
    succeededCount > 0 && labels.formatSuccess(succeededCount),
    failedCount > 0 && labels.formatFailure(failedCount),
  );
}
