import {
  pdfViewerEventSchema,
  type PdfViewerCommand,
  type PdfViewerFailure,
} from "@awning/contract";
import { useQueryClient } from "@tanstack/react-query";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { DocumentViewHandle } from "../../adapters/document-view";
import { getApiUrl } from "../../api/api-url";
import { getAuthorizationHeaders, REQUEST_TIMEOUT_MS } from "../../api/client";
import { queryKeys } from "../../api/query-keys";
import { parseJson } from "../../lib/parse-json";
import { useUserRuntime } from "../../sync/sync-context";
import { openArticleLink } from "./article-links";
import { useIsOnline } from "../useIsOnline";

export type ArticleFailure = PdfViewerFailure | "offline";

export interface PdfPosition {
  pageNumber: number;
  pageCount: number;
  zoomFactor: number;
}

type PdfViewerState =
  | { status: "loading"; percentage: number }
  | ({ status: "open" } & PdfPosition)
  | { status: "failed"; failure: ArticleFailure };

const INITIAL_STATE: PdfViewerState = { status: "loading", percentage: 0 };

interface PdfViewer {
  state: PdfViewerState;
  /** The view's `key`: each attempt loads the viewer page again. */
  attemptIndex: number;
  handleMessage: (message: string) => void;
  handleViewError: () => void;
  retryLoading: () => void;
  setPage: (pageNumber: number) => void;
  setZoom: (zoomFactor: number) => void;
}

/** Controls the server's viewer page in `viewRef`, and has it open the PDF at API path `filePath`. */
export function usePdfViewer(
  viewRef: RefObject<DocumentViewHandle | null>,
  filePath: string,
): PdfViewer {
  const { token } = useUserRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isOpen = state.status === "open";

  function startAttempt(): void {
    setState(INITIAL_STATE);
    setAttemptIndex(attemptIndex + 1);
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && !isOpen) startAttempt();
  }

  // The page's requests bypass the API client, which detects connectivity and an ended session.
  function checkSession(): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
  }

  function reportFailure(failure: PdfViewerFailure): void {
    setState({ status: "failed", failure });
    checkSession();
  }

  // Each progress event replaces `state`, so the timeout counts only the time without progress.
  const reportTimeout = useEffectEvent(() => reportFailure("networkError"));
  useEffect(() => {
    if (state.status !== "loading") return;
    const timer = setTimeout(() => reportTimeout(), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, attemptIndex]);

  function sendCommand(command: PdfViewerCommand): void {
    viewRef.current?.postMessage(JSON.stringify(command));
  }

  function handleMessage(message: string): void {
    const event = parseJson(message, pdfViewerEventSchema);
    switch (event?.type) {
      case "ready":
        setState({ status: "loading", percentage: 0 });
        sendCommand({
          type: "open",
          url: getApiUrl(filePath),
          headers: getAuthorizationHeaders(token),
        });
        break;
      case "progress":
        setState({ status: "loading", percentage: event.percentage });
        break;
      case "page":
        setState((current) => ({
          status: "open",
          pageNumber: event.pageNumber,
          pageCount: event.pageCount,
          zoomFactor: current.status === "open" ? current.zoomFactor : 1,
        }));
        break;
      case "link":
        openArticleLink(event.url);
        break;
      case "failure":
        reportFailure(event.failure);
    }
  }

  return {
    state: isOnline || isOpen ? state : { status: "failed", failure: "offline" },
    attemptIndex,
    handleMessage,
    handleViewError: () => reportFailure("networkError"),
    retryLoading: () => (isOnline ? startAttempt() : checkSession()),
    setPage: (pageNumber) => sendCommand({ type: "setPage", pageNumber }),
    setZoom: (zoomFactor) => {
      setState((current) => ({ ...current, zoomFactor }));
      sendCommand({ type: "setZoom", zoomFactor });
    },
  };
}
