/** Resolves once the error is stored. It never rejects. */
export type UncaughtErrorListener = (
  error: unknown,
  source: "uncaught-error" | "unhandled-rejection",
  isFatal: boolean,
) => Promise<void>;

/** Returns a function that removes `listener`. */
export type AddUncaughtErrorListener = (listener: UncaughtErrorListener) => () => void;

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled: (id: number, error: unknown) => void;
    }): void;
  };
}

export const MAX_CRASH_DELAY_MS = 1_000;

export const addDeviceErrorListener: AddUncaughtErrorListener = (listener) => {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  // The default handler ends the process for a fatal error, so it waits for the listener's write.
  ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, MAX_CRASH_DELAY_MS));
    void Promise.race([listener(error, "uncaught-error", isFatal), timeout]).then(() =>
      defaultHandler(error, isFatal),
    );
  });
  // React Native tracks rejections only in development, and this call replaces its tracker.
  (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, error) {
      void listener(error, "unhandled-rejection", false);
      defaultHandler(error, false);
    },
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
};
