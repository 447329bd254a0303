import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False without a network, and also while the API does not respond. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
