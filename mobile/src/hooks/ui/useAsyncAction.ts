import { useRef, useState } from "react";
import { getErrorMessage } from "../../api/error-messages";
import { reportError } from "../../lib/error-reporting";
import { showToast } from "../../state/toast";

interface AsyncAction {
  isRunning: boolean;
  runAction: () => void;
}

/**
 * Tracks the promise that `action` returns, if any. Calls are ignored until it settles, and a
 * rejection is shown as a toast.
 */
export function useAsyncAction(action: (() => unknown) | undefined): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that follows setIsRunning.
  const isRunningRef = useRef(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    result
      .catch((error: unknown) => {
        reportError(error, "user-action");
        showToast(getErrorMessage(error), "error");
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, runAction };
}
