import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { getRetryDelayMs } from "../lib/backoff";
import { addResumeListener } from "../sync/connectivity";

const MAX_TIMED_RETRY_COUNT = 2;

export interface ImageRetry {
  /** The `key` of the image: it never retries by itself, so each attempt mounts a new one. */
  attemptIndex: number;
  /** Stays true during a retry. */
  hasFailed: boolean;
  handleLoad: () => void;
  handleError: () => void;
}

/** Loads a failed image again: twice after a backoff, and whenever the app resumes. */
export function useImageRetry(): ImageRetry {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (failureCount === 0) return;
    const controller = new AbortController();
    const retryLoad = (): void => setAttemptIndex((index) => index + 1);
    const hasTimedRetry = failureCount <= MAX_TIMED_RETRY_COUNT && onlineManager.isOnline();
    const timer = hasTimedRetry ? setTimeout(retryLoad, getRetryDelayMs(failureCount)) : undefined;
    addResumeListener(retryLoad, controller.signal);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [failureCount]);

  return {
    attemptIndex,
    hasFailed: failureCount > 0,
    handleLoad: () => setFailureCount(0),
    handleError: () => setFailureCount((count) => count + 1),
  };
}
