import type { KeyValueStorage } from "../adapters/key-value-storage";
import { clockOffsetState } from "../lib/server-clock";
import { addCleanup, createCoalescedTask } from "../lib/tasks";

const STORAGE_KEY = "awning/clockOffsetMs";

/** Restores the offset to the server's clock, and stores each change until `signal` aborts. */
export async function persistClockOffset(
  storage: KeyValueStorage,
  signal: AbortSignal,
): Promise<void> {
  const writeOffset = createCoalescedTask(() =>
    storage.writeEntries([[STORAGE_KEY, String(clockOffsetState.getState())]]),
  );
  const [text] = await storage.readValues([STORAGE_KEY]);
  if (signal.aborted) return;
  clockOffsetState.setState(Number(text) || 0);
  addCleanup(signal, clockOffsetState.subscribe(writeOffset));
}
