import { canOwnStores, type Profile } from "@awning/contract";
import { QueryObserver, type QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "../adapters/key-value-storage";
import type { PhotoStorage } from "../adapters/photo-storage";
import type { SessionEndCode } from "../api/api-error";
import { createApiClient, type ApiClient } from "../api/client";
import { getConfigQueryOptions } from "../api/config";
import { getProfileQueryOptions } from "../api/profile";
import { createErrorReporter } from "../lib/error-reporting";
import { AbortError } from "../lib/errors";
import { addCleanup } from "../lib/tasks";
import { createApplicationActions, type ApplicationActions } from "./application-actions";
import { loadCacheStorage } from "./cache/cache-storage";
import { createDetailPrefetcher } from "./cache/detail-prefetch";
import { persistQueries } from "./cache/query-persistence";
import { createStoreCache, type StoreCache } from "./cache/store-cache";
import { reportReachability } from "./connectivity";
import { startDraftQueue, type DraftQueue } from "./drafts/draft-queue";
import { loadDraftStorage, type DraftStorage } from "./drafts/draft-storage";
import { applyLiveUpdates } from "./live-updates";
import { recoverPickedPhotos, type InterruptedForm } from "./photos/form-photos";
import { createQueryClient } from "./query-client";
import type { Credentials } from "./session-tokens";
import { connectSocket } from "./socket";

/** Everything that belongs to one signed-in session. No part of it is shared between users. */
export interface UserRuntime extends DraftStorage {
  token: string;
  initialProfile: Profile;
  apiClient: ApiClient;
  queryClient: QueryClient;
  storeCache: StoreCache;
  draftQueue: DraftQueue;
  applicationActions: ApplicationActions;
  interruptedFormState: StoreApi<InterruptedForm | null>;
}

interface UserRuntimeOptions {
  credentials: Credentials;
  /** The profile from a sign-in response. Without it the cached profile is used. */
  profile: Profile | undefined;
  keyValueStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
  /** Stops every request, timer and listener of the runtime. */
  signal: AbortSignal;
  onProfileChange: (profile: Profile) => void;
  onSessionEnd: (code: SessionEndCode) => void;
}

/** Keeps the data that offline work needs up to date, whichever screen is open. */
function observeOfflineData(
  { apiClient, queryClient, storeCache, initialProfile }: UserRuntime,
  { signal, onProfileChange }: UserRuntimeOptions,
): void {
  const profileObserver = new QueryObserver(queryClient, getProfileQueryOptions(apiClient));
  const configObserver = new QueryObserver(queryClient, getConfigQueryOptions(apiClient));
  const listObserver = new QueryObserver(queryClient, storeCache.listQueryOptions);

  function applyProfile(profile: Profile): void {
    listObserver.setOptions({ ...storeCache.listQueryOptions, enabled: canOwnStores(profile) });
    onProfileChange(profile);
  }

  applyProfile(initialProfile);
  const unsubscribeFunctions = [
    profileObserver.subscribe(({ data }) => {
      if (data) applyProfile(data);
    }),
    configObserver.subscribe(() => undefined),
    listObserver.subscribe(createDetailPrefetcher(queryClient, storeCache)),
  ];
  for (const unsubscribe of unsubscribeFunctions) addCleanup(signal, unsubscribe);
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
  const cacheStorage = await loadCacheStorage(keyValueStorage, userId, signal);
  const draftStorage = await loadDraftStorage({
    userId,
    keyValueStorage,
    photoStorage,
    cacheStorage,
    signal,
  });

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

  const storeCache = createStoreCache({ userId, apiClient, queryClient, persistence });
  const runtime = {
    ...draftStorage,
    token,
    initialProfile,
    apiClient,
    queryClient,
    storeCache,
    draftQueue: startDraftQueue({ ...draftStorage, apiClient, storeCache, signal }),
    applicationActions: createApplicationActions(apiClient, storeCache, draftStorage),
    interruptedFormState: createStore<InterruptedForm | null>(() => null),
  };
  observeOfflineData(runtime, options);
  const socket = connectSocket(token, onSessionEnd, signal);
  applyLiveUpdates({ socket, queryClient, storeCache, signal });
  recoverPickedPhotos(draftStorage)
    .then((form) => runtime.interruptedFormState.setState(form))
    .catch(createErrorReporter("photo-recovery"));
  addCleanup(signal, () => queryClient.clear());
  return runtime;
}
