import type { DocumentViewProps } from "@awning/mobile/src/adapters/document-view";
import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react";

const FRAME_STYLE = { flex: 1, width: "100%", minHeight: 0, border: 0 };

function scrollToElement(frameDocument: Document, elementId: string): void {
  frameDocument.defaultView?.scrollTo(0, frameDocument.getElementById(elementId)?.offsetTop ?? 0);
}

/** A browser does not report a frame's load errors, so `onError` is never called. */
export function BrowserDocumentView({
  title,
  source,
  onLinkPress,
  onMessage,
  ref,
}: DocumentViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const origin = "uri" in source ? new URL(source.uri).origin : window.origin;

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, origin),
  }));

  useEffect(() => {
    function receiveMessage(event: MessageEvent<string>): void {
      const isFromFrame = event.source === frameRef.current?.contentWindow;
      if (isFromFrame && event.origin === origin) onMessage?.(event.data);
    }
    window.addEventListener("message", receiveMessage);
    return () => window.removeEventListener("message", receiveMessage);
  }, [origin, onMessage]);

  function interceptLinks(): void {
    frameRef.current?.contentDocument?.addEventListener("click", (event) => {
      const link = (event.target as Element).closest("a");
      if (!link) return;
      event.preventDefault();
      const href = link.getAttribute("href") ?? "";
      // A `srcdoc` frame would resolve a fragment against the parent's address.
      if (href.startsWith("#")) scrollToElement(link.ownerDocument, href.slice(1));
      else onLinkPress(href);
    });
  }

  return (
    <iframe
      ref={frameRef}
      title={title}
      style={FRAME_STYLE}
      {...("uri" in source
        ? { src: source.uri, sandbox: "allow-scripts allow-same-origin" }
        : { srcDoc: source.html, sandbox: "allow-same-origin", onLoad: interceptLinks })}
    />
  );
}
