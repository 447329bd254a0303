import type { Profile } from "@awning/contract";
import { QueryObserver, type QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { PrefetchImage } from "../adapters/image-prefetch";
import type { SessionEndCode } from "../api/api-error";
import type { ApiClient } from "../api/client";
import { getConfigQueryOptions } from "../api/config";
import { markNotificationsRead } from "../api/notifications";
import { getProfileQueryOptions } from "../api/profile";
import { markUpdatesSeen } from "../api/store-sync";
import { addCleanup } from "../lib/tasks";
import type { CacheStorage } from "./cache/cache-storage";
import { observeCountedLists } from "./cache/counted-lists";
import { refetchNotifications } from "./cache/notification-cache";
import type { OtherStoreCache } from "./cache/other-store-cache";
import type { QueryPersistence } from "./cache/query-persistence";
import { applyLiveUpdates } from "./live-updates";
import { startMarkUpload, type MarkQueue } from "./mark-queue";
import type { StoreReplica } from "./replica/store-replica";
import { startThumbnailPrefetch } from "./replica/thumbnail-prefetch";
import { connectSocket } from "./socket";

export interface BackgroundWorkOptions {
  token: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  cacheStorage: CacheStorage;
  persistence: QueryPersistence;
  replica: StoreReplica;
  otherStoreCache: OtherStoreCache;
  markQueue: MarkQueue;
  prefetchImage: PrefetchImage;
  /** Stops every request, timer and listener. */
  signal: AbortSignal;
  onProfileChange: (profile: Profile) => void;
  onSessionEnd: (code: SessionEndCode) => void;
}

/** Keeps the data that offline work needs active, whichever screen is open. */
function observeOfflineData(options: BackgroundWorkOptions): void {
  const { apiClient, queryClient, signal, onProfileChange } = options;
  // Live updates refetch both once the socket is connected.
  const profileOptions = { ...getProfileQueryOptions(apiClient), refetchOnMount: false };
  const configOptions = { ...getConfigQueryOptions(apiClient), refetchOnMount: false };
  const unsubscribeFunctions = [
    new QueryObserver(queryClient, profileOptions).subscribe(({ data }) => {
      if (data) onProfileChange(data);
    }),
    new QueryObserver(queryClient, configOptions).subscribe(() => undefined),
  ];
  for (const unsubscribe of unsubscribeFunctions) addCleanup(signal, unsubscribe);
}

function uploadMarks(options: BackgroundWorkOptions): void {
  const { apiClient, queryClient, replica, markQueue, signal } = options;

  function hideSeenUpdates(): void {
    replica.hideUpdates(markQueue.state.getState().updateSeen);
  }

  async function sendSeenMarks(ids: string[]): Promise<void> {
    await markUpdatesSeen(apiClient, ids);
    // Once the queue drops the ids, only the stored summaries hide them after a restart.
    await replica.flushWrites();
  }

  async function sendReadMarks(ids: string[]): Promise<void> {
    await markNotificationsRead(apiClient, { ids });
    await refetchNotifications(queryClient);
  }

  hideSeenUpdates();
  addCleanup(signal, markQueue.state.subscribe(hideSeenUpdates));
  startMarkUpload(markQueue, "updateSeen", sendSeenMarks, signal);
  startMarkUpload(markQueue, "notificationRead", sendReadMarks, signal);
}

/** Starts everything that keeps a session's cached data up to date. */
export function startBackgroundWork(options: BackgroundWorkOptions): void {
  const { token, persistence, replica, signal, onSessionEnd } = options;
  observeOfflineData(options);
  observeCountedLists(options);
  uploadMarks(options);
  applyLiveUpdates({ ...options, socket: connectSocket(token, onSessionEnd, signal) });
  startThumbnailPrefetch(options);
  // Timers stop in the background, where the system may terminate the app.
  const subscription = AppState.addEventListener("change", () => {
    void persistence.flushWrites();
    void replica.flushWrites();
  });
  addCleanup(signal, () => subscription.remove());
}
