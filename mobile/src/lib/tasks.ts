import { createErrorReporter } from "./error-reporting";

type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener("abort", finishWaiting);
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWaiting);
      resolve();
    }
  });
}

export function addCleanup(signal: AbortSignal, cleanUp: () => void): void {
  signal.addEventListener("abort", () => cleanUp());
}

/**
 * Returns a trigger that starts `task` at once if it is idle. Any number of triggers during a run
 * cause exactly one further run.
 */
export function createCoalescedTask(task: () => Promise<unknown>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task().catch(createErrorReporter("background-task"));
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}

/** Like `createCoalescedTask`, but two runs start at least `minIntervalMs` apart. */
export function createThrottledTask(
  task: () => Promise<unknown>,
  minIntervalMs: number,
  signal: AbortSignal,
): () => void {
  return createCoalescedTask(() => Promise.all([task(), waitForDelay(minIntervalMs, signal)]));
}

/** Returns a trigger that calls `callback` after `delayMs`, once for all triggers until then. */
export function createDelayedTrigger(
  callback: () => void,
  delayMs: number,
  signal: AbortSignal,
): () => void {
  let delay: Promise<void> | undefined;
  return () => {
    delay ??= waitForDelay(delayMs, signal).then(() => {
      delay = undefined;
      if (!signal.aborted) callback();
    });
  };
}
