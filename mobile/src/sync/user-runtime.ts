import type { Profile } from "@awning/contract";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "../adapters/key-value-storage";
import type { PhotoStorage } from "../adapters/photo-storage";
import { createApiClient, type ApiClient } from "../api/client";
import { getProfileQueryOptions } from "../api/profile";
import { createErrorReporter } from "../lib/error-reporting";
import { AbortError } from "../lib/errors";
import { addCleanup } from "../lib/tasks";
import { createApplicationActions, type ApplicationActions } from "./application-actions";
import { startBackgroundWork, type BackgroundWorkOptions } from "./background-work";
import { loadCacheStorage } from "./cache/cache-storage";
import { createOtherStoreCache, type OtherStoreCache } from "./cache/other-store-cache";
import { persistQueries } from "./cache/query-persistence";
import { reportReachability } from "./connectivity";
import { startDraftQueue, type DraftQueue } from "./drafts/draft-queue";
import { loadDraftStorage, type DraftStorage } from "./drafts/draft-storage";
import { loadMarkQueue, type MarkQueue } from "./mark-queue";
import { recoverPickedPhotos, type InterruptedForm } from "./photos/form-photos";
import { createQueryClient } from "./query-client";
import { loadStoreReplica, type StoreReplica } from "./replica/store-replica";
import type { Credentials } from "./session-tokens";

/** Everything that belongs to one signed-in session. No part of it is shared between users. */
export interface UserRuntime extends DraftStorage {
  token: string;
  initialProfile: Profile;
  apiClient: ApiClient;
  queryClient: QueryClient;
  replica: StoreReplica;
  otherStoreCache: OtherStoreCache;
  markQueue: MarkQueue;
  draftQueue: DraftQueue;
  applicationActions: ApplicationActions;
  interruptedFormState: StoreApi<InterruptedForm | null>;
}

interface UserRuntimeOptions extends Pick<
  BackgroundWorkOptions,
  "prefetchImage" | "signal" | "onProfileChange" | "onSessionEnd"
> {
  credentials: Credentials;
  /** The profile from a sign-in response. Without it the cached profile is used. */
  profile: Profile | undefined;
  keyValueStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
}

export async function startUserRuntime(options: UserRuntimeOptions): Promise<UserRuntime> {
  const { credentials, profile, keyValueStorage, photoStorage, signal, onSessionEnd } = options;
  const { userId, token } = credentials;
  const apiClient = createApiClient({
    token,
    signal,
    onSessionEnd,
    onReachabilityResult: reportReachability,
  });
  const cachesPromise = Promise.all([
    loadCacheStorage(keyValueStorage, userId, signal),
    loadStoreReplica({ userId, apiClient, keyValueStorage, signal }),
  ]);
  async function evictCache(): Promise<boolean> {
    const [queryCache, storeReplica] = await cachesPromise;
    return (await queryCache.evictQueries()) || storeReplica.evictTier();
  }
  const [[cacheStorage, replica], draftStorage, markQueue] = await Promise.all([
    cachesPromise,
    loadDraftStorage({ userId, keyValueStorage, photoStorage, evictCache, signal }),
    loadMarkQueue(keyValueStorage, userId),
  ]);

  const queryClient = createQueryClient();
  const persistence = persistQueries(queryClient, cacheStorage, signal);
  const profileOptions = getProfileQueryOptions(apiClient);
  const initialProfile = await queryClient.query(
    profile
      ? { ...profileOptions, queryFn: () => profile }
      : { ...profileOptions, staleTime: "static" },
  );
  await persistence.flushWrites();
  if (signal.aborted) throw new AbortError(`Session of userId ${userId} ended during start-up`);

  const otherStoreCache = createOtherStoreCache({ replica, queryClient, persistence, signal });
  const runtime = {
    ...draftStorage,
    token,
    initialProfile,
    apiClient,
    queryClient,
    replica,
    otherStoreCache,
    markQueue,
    draftQueue: startDraftQueue({
      ...draftStorage,
      apiClient,
      queryClient,
      replica,
      otherStoreCache,
      signal,
    }),
    applicationActions: createApplicationActions(apiClient, replica, draftStorage),
    interruptedFormState: createStore<InterruptedForm | null>(() => null),
  };
  options.onProfileChange(initialProfile);
  startBackgroundWork({ ...options, ...runtime, cacheStorage, persistence });
  recoverPickedPhotos(draftStorage)
    .then((form) => runtime.interruptedFormState.setState(form))
    .catch(createErrorReporter("photo-recovery"));
  addCleanup(signal, () => queryClient.clear());
  return runtime;
}
