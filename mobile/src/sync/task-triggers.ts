import { createCoalescedTask, waitForDelay } from "../lib/tasks";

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
