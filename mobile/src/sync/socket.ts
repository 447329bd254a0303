import type { ServerToClientEvents } from "@awning/contract";
import { onlineManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";
import * as z from "zod";
import { SESSION_END_CODES, type SessionEndCode } from "../api/api-error";
import { getApiUrl } from "../api/api-url";
import { REQUEST_TIMEOUT_MS } from "../api/client";
import { getRetryDelayMs } from "../lib/backoff";
import { addCleanup } from "../lib/tasks";
import { addResumeListener, probeServer, reportReachability } from "./connectivity";

export type LiveSocket = Socket<ServerToClientEvents>;

const sessionEndErrorSchema = z.object({ data: z.object({ code: z.enum(SESSION_END_CODES) }) });

/** Keeps a socket connected until `signal` aborts. */
export function connectSocket(
  token: string,
  onSessionEnd: (code: SessionEndCode) => void,
  signal: AbortSignal,
): LiveSocket {
  const { origin, pathname } = new URL(getApiUrl("/socket.io"));
  // socket.io does not reconnect after a server-side disconnect or a refused handshake, so one
  // backoff here covers every cause.
  const socket: LiveSocket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ["websocket"],
    timeout: REQUEST_TIMEOUT_MS,
    reconnection: false,
    forceNew: true,
  });
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnectIfScheduled(): void {
    if (reconnectTimer === undefined) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    socket.connect();
  }

  function scheduleReconnect(): void {
    if (signal.aborted) return;
    failureCount += 1;
    // A proxy may block WebSockets only, so an HTTP probe decides whether the app is offline.
    if (onlineManager.isOnline()) void probeServer(signal);
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(reconnectIfScheduled, getRetryDelayMs(failureCount));
  }

  socket.on("connect", () => {
    failureCount = 0;
    reportReachability(true);
  });
  socket.on("disconnect", scheduleReconnect);
  socket.on("connect_error", (error) => {
    const sessionEndError = sessionEndErrorSchema.safeParse(error).data;
    if (sessionEndError) onSessionEnd(sessionEndError.data.code);
    else scheduleReconnect();
  });
  addResumeListener(reconnectIfScheduled, signal);
  addCleanup(signal, () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  });
  return socket;
}
