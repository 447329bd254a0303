import { errorReportSchema, MAX_ERROR_REPORT_COUNT } from "@awning/contract";
import * as z from "zod";
import type { Adapters } from "../adapters/adapters";
import { createApiClient } from "../api/client";
import { sendErrorReports } from "../api/error-reports";
import { errorReportState, reportError } from "../lib/error-reporting";
import { parseJson } from "../lib/parse-json";
import { addCleanup, createCoalescedTask, createMutex } from "../lib/tasks";
import { addResumeListener } from "./connectivity";

const STORAGE_KEY = "awning/errorReports";
export const REPORT_RETRY_DELAY_MS = 60_000;

/**
 * Reports uncaught errors, and keeps every report in storage until the server has it. An entry
 * point calls it before rendering, so that it outlives a crashed tree. Returns a stop function.
 */
export function startErrorUpload({
  keyValueStorage,
  addUncaughtErrorListener,
}: Adapters): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const apiClient = createApiClient({ signal });
  const runExclusive = createMutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function restoreReports(): Promise<void> {
    const [text] = await keyValueStorage.readValues([STORAGE_KEY]);
    const storedReports = parseJson(text, z.array(errorReportSchema)) ?? [];
    if (storedReports.length === 0) return;
    errorReportState.setState(({ queuedReports }) => ({
      queuedReports: [...storedReports, ...queuedReports].slice(-MAX_ERROR_REPORT_COUNT),
    }));
  }

  function writeReports(): Promise<void> {
    const text = JSON.stringify(errorReportState.getState().queuedReports);
    return keyValueStorage.writeEntries([[STORAGE_KEY, text]]);
  }

  // Reporting a failure here would start another write. The reports are still sent from memory.
  async function runStorageTask(task: () => Promise<void>): Promise<void> {
    await Promise.allSettled([runExclusive(task)]);
  }

  const uploadReports = createCoalescedTask(async () => {
    clearTimeout(retryTimer);
    const reports = errorReportState.getState().queuedReports;
    if (reports.length === 0 || signal.aborted) return;
    retryTimer = setTimeout(uploadReports, REPORT_RETRY_DELAY_MS);
    await sendErrorReports(apiClient, reports);
    errorReportState.setState(({ queuedReports }) => ({
      queuedReports: queuedReports.filter((report) => !reports.includes(report)),
    }));
  });

  let storageTask = runStorageTask(restoreReports);
  const unsubscribe = errorReportState.subscribe(() => {
    storageTask = runStorageTask(writeReports);
    uploadReports();
  });
  const removeErrorListener = addUncaughtErrorListener((error, source, isFatal) => {
    reportError(error, source, isFatal);
    return storageTask;
  });
  addResumeListener(uploadReports, signal);
  addCleanup(signal, unsubscribe);
  addCleanup(signal, removeErrorListener);
  return () => controller.abort();
}
