import { setTimeout as sleep } from "node:timers/promises";
import { updateRun, type ImportRun } from "../../import/records";
import type { ImportProgress } from "../../import/table-import";
import { SpreadsheetError } from "../../spreadsheets/limits";
import type { AdminContext } from "../environment";
import { runWorkbookTask } from "../workbooks/run-task";

const HEARTBEAT_INTERVAL_MS = 500;
const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. The server's log has the cause.";

/** Starts `run` in the background. Its progress and result are stored, so any process can show them. */
export function startRun({ services, administrator }: AdminContext["var"], run: ImportRun): void {
  const { systemDatabase, logger } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const logError = (error: unknown): void =>
    logger.error({ importId: run.id, err: error }, "Import failed");
  let latestProgress: ImportProgress | undefined;

  async function sendHeartbeats(): Promise<void> {
    while (!signal.aborted) {
      const columns = { progress: latestProgress && JSON.stringify(latestProgress) };
      const isCurrent = await updateRun(systemDatabase, run, columns).catch(() => true);
      if (!isCurrent) controller.abort();
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  async function saveFailure(error: unknown): Promise<void> {
    const isExpected = error instanceof SpreadsheetError;
    if (!isExpected) logError(error);
    const message = isExpected ? error.message : UNEXPECTED_ERROR_MESSAGE;
    await updateRun(systemDatabase, run, { status: "failed", error_message: message });
  }

  void sendHeartbeats();
  runWorkbookTask({ services, administrator }, "executeRun", run, {
    signal,
    onProgress: (progress) => (latestProgress = progress),
  })
    .finally(() => controller.abort())
    .catch(saveFailure)
    .catch(logError);
}
