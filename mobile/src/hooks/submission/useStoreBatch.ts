import { useRef, useState } from "react";
import { isTransientApiError, NetworkError } from "../../api/api-error";
import { getErrorMessage } from "../../api/error-messages";
import { reportError } from "../../lib/error-reporting";
import { AbortError } from "../../lib/errors";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { useFallbackToast } from "../ui/useFallbackToast";

export type BatchResult =
  | { status: "queued" | "running" | "succeeded" }
  | { status: "failed"; message: string; isRetryable: boolean };

export interface BatchProgress {
  totalCount: number;
  succeededCount: number;
  failedCount: number;
}

export interface BatchTask {
  processStore: (store: StoreListItem) => Promise<unknown>;
  formatOutcome: (progress: BatchProgress) => string;
}

export interface StoreBatch {
  isOpen: boolean;
  /** The stores as they were when the sheet opened. */
  listedStores: readonly StoreListItem[];
  resultByStoreId: ReadonlyMap<string, BatchResult>;
  /** Of the current run or, after it, of the last one. */
  progress: BatchProgress | null;
  isRunning: boolean;
  /** During a run, the sheet shows that run instead of `stores`. */
  openSheet: (stores: readonly StoreListItem[]) => void;
  closeSheet: () => void;
  /** Closes the sheet if every store succeeds. Never rejects. */
  startRun: (stores: readonly StoreListItem[], task: BatchTask) => Promise<void>;
  /** Takes effect after the current store. */
  stopRun: () => void;
}

function createFailure(error: unknown): BatchResult {
  const isRetryable = error instanceof NetworkError || isTransientApiError(error);
  return { status: "failed", message: getErrorMessage(error), isRetryable };
}

/** Resolves to null if the session has ended. */
async function runTask(task: BatchTask, store: StoreListItem): Promise<BatchResult | null> {
  try {
    await task.processStore(store);
    return { status: "succeeded" };
  } catch (error) {
    reportError(error, "store-batch");
    return error instanceof AbortError ? null : createFailure(error);
  }
}

/** Applies one action to stores in turn. A run continues after a failure, and with its sheet closed. */
export function useStoreBatch(onRunEnd?: () => void): StoreBatch {
  const [isOpen, setIsOpen] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const [listedStores, setListedStores] = useState<readonly StoreListItem[]>([]);
  const [resultByStoreId, setResultByStoreId] = useState(() => new Map<string, BatchResult>());
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const runControllerRef = useRef<AbortController>(null);
  const showFallbackToast = useFallbackToast(isOpen);

  function setResults(stores: readonly StoreListItem[], result: BatchResult): void {
    const entries = stores.map(({ id }) => [id, result] as const);
    setResultByStoreId((results) => new Map([...results, ...entries]));
  }

  async function startRun(stores: readonly StoreListItem[], task: BatchTask): Promise<void> {
    const controller = new AbortController();
    const counts = { totalCount: stores.length, succeededCount: 0, failedCount: 0 };
    runControllerRef.current = controller;
    setIsRunning(true);
    setResults(stores, { status: "queued" });
    setProgress({ ...counts });
    for (const store of stores) {
      if (controller.signal.aborted) break;
      setResults([store], { status: "running" });
      const result = await runTask(task, store);
      if (!result) return;
      counts[result.status === "failed" ? "failedCount" : "succeededCount"] += 1;
      setResults([store], result);
      setProgress({ ...counts });
    }
    setIsRunning(false);
    onRunEnd?.();
    playHaptic(counts.failedCount > 0 ? "error" : "success");
    if (counts.failedCount > 0) showFallbackToast(task.formatOutcome(counts));
    else showToast(task.formatOutcome(counts));
    if (counts.succeededCount === counts.totalCount) setIsOpen(false);
  }

  function openSheet(stores: readonly StoreListItem[]): void {
    setIsOpen(true);
    if (isRunning) return;
    setListedStores(stores);
    setResultByStoreId(new Map());
    setProgress(null);
  }

  return {
    isOpen,
    listedStores,
    resultByStoreId,
    progress,
    isRunning,
    openSheet,
    closeSheet: () => setIsOpen(false),
    startRun,
    stopRun: () => runControllerRef.current?.abort(),
  };
}
