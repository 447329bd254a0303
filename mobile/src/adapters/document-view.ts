import type { ComponentType, Ref } from "react";

export interface DocumentViewHandle {
  /** Dispatches a `message` event in the page. */
  postMessage(message: string): void;
}

export interface DocumentViewProps {
  /** For screen readers. */
  title: string;
  /** Scripts run in a page that is loaded from `uri`, and never in `html`. */
  source: { html: string } | { uri: string };
  /** The view never navigates away from `source`: it reports any link but a `#fragment`. */
  onLinkPress: (url: string) => void;
  onMessage?: (message: string) => void;
  /** The page could not be loaded, or the system ended its process. Remount the view to retry. */
  onError: () => void;
  ref?: Ref<DocumentViewHandle>;
}

/** Fills its parent with a web page. */
export type DocumentView = ComponentType<DocumentViewProps>;
