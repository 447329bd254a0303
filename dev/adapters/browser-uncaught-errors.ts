import type { AddUncaughtErrorListener } from "@awning/mobile/src/adapters/uncaught-errors";

export const addBrowserErrorListener: AddUncaughtErrorListener = (listener) => {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener(
    "error",
    (event) => void listener(event.error, "uncaught-error", false),
    options,
  );
  window.addEventListener(
    "unhandledrejection",
    (event) => void listener(event.reason, "unhandled-rejection", false),
    options,
  );
  return () => controller.abort();
};
