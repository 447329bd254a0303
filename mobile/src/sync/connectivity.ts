import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { createApiClient } from "../api/client";
import { checkHealth } from "../api/config";
import { createErrorReporter } from "../lib/error-reporting";
import { addCleanup, createCoalescedTask, waitForDelay } from "../lib/tasks";

const PROBE_INTERVAL_MS = 3_000;

/** "Online" means that the API responds. Every request and the socket report their outcome here. */
export function reportReachability(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
}

export function probeServer(signal: AbortSignal): Promise<void> {
  const apiClient = createApiClient({ signal, onReachabilityResult: reportReachability });
  return checkHealth(apiClient).catch(createErrorReporter("health-check"));
}

function addForegroundListener(listener: () => void, signal: AbortSignal): void {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") listener();
  });
  addCleanup(signal, () => subscription.remove());
}

/** Calls `listener` when the API becomes reachable and when the app returns to the foreground. */
export function addResumeListener(listener: () => void, signal: AbortSignal): void {
  addForegroundListener(listener, signal);
  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (isOnline) listener();
  });
  addCleanup(signal, unsubscribe);
}

export function monitorConnectivity(signal: AbortSignal): void {
  const probeUntilOnline = createCoalescedTask(async () => {
    while (!signal.aborted && !onlineManager.isOnline()) {
      await waitForDelay(PROBE_INTERVAL_MS, signal);
      if (!onlineManager.isOnline()) await probeServer(signal);
    }
  });

  // NetInfo's own probe contacts a third-party host and cannot validate the response.
  NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });
  // Removes TanStack's default listener, which equates a browser's "online" event with reachability.
  onlineManager.setEventListener(() => undefined);
  reportReachability(true);
  addCleanup(signal, onlineManager.subscribe(probeUntilOnline));
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reportReachability(false);
    else if (!onlineManager.isOnline()) void probeServer(signal);
  });
  addCleanup(signal, unsubscribe);
}
