import { fork } from "node:child_process";
import { once } from "node:events";
import pLimit from "p-limit";
import type { AuditActor } from "../../audit/transaction";
import type { ProgressListener } from "../../import/table-import";
import type { Services } from "../../services";
import { SpreadsheetError } from "../../spreadsheets/limits";
import type { TaskInput, TaskName, TaskRequest, TaskResult, WorkerMessage } from "./tasks";

export const MAX_WORKER_COUNT = 2;
export const MAX_QUEUED_TASK_COUNT = 8;
const MAX_HEAP_MEGABYTES = 2048;
const TIMEOUT_MS = 15 * 60_000;

const WORKER_URL = new URL("worker.ts", import.meta.url);
const LOADER_URL = new URL("../../spreadsheets/loader.js", import.meta.url);

export interface TaskOptions {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
  timeoutMs?: number;
  maxHeapMegabytes?: number;
}

const limitConcurrency = pLimit(MAX_WORKER_COUNT);

async function runWorker(
  request: TaskRequest,
  {
    onProgress,
    signal,
    timeoutMs = TIMEOUT_MS,
    maxHeapMegabytes = MAX_HEAP_MEGABYTES,
  }: TaskOptions,
): Promise<unknown> {
  const worker = fork(WORKER_URL, {
    execArgv: [
      `--max-old-space-size=${maxHeapMegabytes}`,
      "--max-semi-space-size=64",
      "--import",
      LOADER_URL.href,
    ],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    signal,
    killSignal: "SIGKILL",
  });
  let outcome: WorkerMessage | undefined;
  worker.on("message", (message: WorkerMessage) => {
    if (message.kind === "progress") onProgress?.(message.progress);
    else outcome = message;
  });
  // Sending fails only if the worker has exited, which the close event reports.
  worker.on("spawn", () => worker.send(request, () => undefined));
  // A worker must not delay the server's exit.
  worker.unref();
  worker.channel?.unref();
  const timeout = setTimeout(() => worker.kill("SIGKILL"), timeoutMs).unref();
  await once(worker, "close")
    .catch((error: unknown) => {
      throw signal?.aborted ? new SpreadsheetError("This was cancelled.") : error;
    })
    .finally(() => clearTimeout(timeout));

  if (outcome?.kind === "result") return outcome.result;
  if (outcome?.kind === "error") {
    const error = outcome.error as Error;
    throw outcome.isSpreadsheetError ? new SpreadsheetError(error.message) : error;
  }
  if (worker.killed)
    throw new SpreadsheetError("This took too long and was stopped. Try it with fewer rows.");
  // V8 aborts at its heap limit, and the kernel sends SIGKILL when the machine has no memory left.
  if (worker.signalCode === "SIGABRT" || worker.signalCode === "SIGKILL") {
    throw new SpreadsheetError(
      "This needs more memory than the server allows. Try it with fewer rows.",
    );
  }
  throw new Error(
    `The worker of task ${request.name} exited with ${String(worker.signalCode ?? worker.exitCode)}`,
  );
}

/** Runs a task in a new process, which keeps its memory and CPU time out of the server's. */
export async function runWorkbookTask<Name extends TaskName>(
  { services, administrator }: { services: Services; administrator: AuditActor },
  name: Name,
  input: TaskInput<Name>,
  options: TaskOptions = {},
): Promise<TaskResult<Name>> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_TASK_COUNT) {
    throw new SpreadsheetError("The server is busy with other files. Try again in a minute.");
  }
  const { databaseUrl, companyTimeZone } = services.settings;
  const request = {
    name,
    input,
    settings: { databaseUrl, companyTimeZone },
    auditActor: administrator,
  };
  return (await limitConcurrency(() => runWorker(request, options))) as TaskResult<Name>;
}
