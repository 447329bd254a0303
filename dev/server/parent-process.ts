import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;
const INITIAL_PARENT_PID = process.ppid;

/**
 * npm forwards SIGTERM to the script's shell, which may exit without forwarding it. `exec` in the
 * script would avoid that, but Windows does not have it.
 */
export async function waitForParentExit(): Promise<void> {
  while (process.ppid === INITIAL_PARENT_PID) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
