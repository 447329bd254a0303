/** @import { PdfViewerCommand, PdfViewerEvent } from "@awning/contract" */

/** @type {Window & { ReactNativeWebView?: { postMessage(message: string): void } }} */
const viewWindow = window;

/** @param {PdfViewerEvent} event */
export function sendEvent(event) {
  const message = JSON.stringify(event);
  if (viewWindow.ReactNativeWebView) viewWindow.ReactNativeWebView.postMessage(message);
  // The frame-ancestors policy restricts the parent's origin.
  else if (window.parent !== window) window.parent.postMessage(message, "*");
}

/** @param {(command: PdfViewerCommand) => void} runCommand */
export function listenForCommands(runCommand) {
  window.addEventListener(
    "message",
    ({ source, data }) => {
      // A message from a native WebView has no source.
      if (source === null || source === window.parent) runCommand(JSON.parse(data));
    },
    // Android dispatches the event on `document`, and it does not bubble. iOS uses `window`.
    { capture: true },
  );
  sendEvent({ type: "ready" });
}
