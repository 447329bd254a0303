import type { LoginResponse, Profile } from "@awning/contract";
import { Image } from "expo-image";
import { createStore, type StoreApi } from "zustand";
import type { Adapters } from "../adapters/adapters";
import type { SessionEndCode } from "../api/api-error";
import { createErrorReporter, reportError } from "../lib/error-reporting";
import { createMutex } from "../lib/tasks";
import { useSession } from "../state/session";
import { clearCacheStorage } from "./cache/cache-storage";
import { persistClockOffset } from "./clock-persistence";
import { monitorConnectivity } from "./connectivity";
import { loadSessionTokens, type Credentials, type SessionTokens } from "./session-tokens";
import { startUserRuntime, type UserRuntime } from "./user-runtime";

export interface SessionManager {
  /** Keeps the stopped runtime after a sign-out, for screens that render once more. */
  runtimeState: StoreApi<UserRuntime | null>;
  /** Restores the stored session. Returns a function that stops all background work. */
  start(): () => void;
  startSession: (loginResponse: LoginResponse) => Promise<void>;
  signOut: () => Promise<void>;
  replaceCodeVerifier: SessionTokens["replaceCodeVerifier"];
}

export function createSessionManager({
  tokenStorage,
  keyValueStorage,
  photoStorage,
  prefetchImage,
}: Adapters): SessionManager {
  const runtimeState = createStore<UserRuntime | null>(() => null);
  const runExclusive = createMutex();
  let sessionTokens: SessionTokens | undefined;
  let sessionController = new AbortController();
  let isRunning = false;

  async function openSession(credentials: Credentials, profile?: Profile): Promise<void> {
    // JavaScript outlives an Android activity, whose successor opens the stored session itself.
    if (!isRunning) return;
    sessionController.abort();
    sessionController = new AbortController();
    const { signal } = sessionController;
    const runtime = await startUserRuntime({
      credentials,
      profile,
      keyValueStorage,
      photoStorage,
      prefetchImage,
      signal,
      onProfileChange: (nextProfile) => useSession.setState({ profile: nextProfile }),
      onSessionEnd(code) {
        if (!signal.aborted) void endSession(code);
      },
    });
    if (signal.aborted) return;
    runtimeState.setState(runtime, true);
    useSession.setState({ status: "signedIn", signOutReason: null });
  }

  /** Never rejects. */
  async function clearCachedData(): Promise<void> {
    const results = await Promise.allSettled([
      clearCacheStorage(keyValueStorage),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    for (const result of results) {
      if (result.status === "rejected") reportError(result.reason, "sign-out");
    }
  }

  function endSession(signOutReason: SessionEndCode | null): Promise<void> {
    sessionController.abort();
    useSession.setState({ status: "signedOut", profile: null, signOutReason });
    return runExclusive(async () => {
      await Promise.all([
        sessionTokens?.replaceCredentials(null).catch(createErrorReporter("sign-out")),
        clearCachedData(),
      ]);
    });
  }

  async function restoreSession(signal: AbortSignal): Promise<void> {
    [sessionTokens] = await Promise.all([
      loadSessionTokens(tokenStorage, signal),
      persistClockOffset(keyValueStorage, signal).catch(createErrorReporter("clock-read")),
    ]);
    const credentials = sessionTokens.getCredentials();
    // With neither a cached profile nor a connection this fails; the token stays for the next start.
    await (credentials ? openSession(credentials) : clearCachedData()).catch(
      createErrorReporter("session-restore"),
    );
    if (!signal.aborted && useSession.getState().status === "loading") {
      sessionController.abort();
      useSession.setState({ status: "signedOut" });
    }
  }

  return {
    runtimeState,
    start() {
      const controller = new AbortController();
      isRunning = true;
      monitorConnectivity(controller.signal);
      runExclusive(() => restoreSession(controller.signal)).catch(
        createErrorReporter("session-restore"),
      );
      return () => {
        isRunning = false;
        controller.abort();
        sessionController.abort();
        useSession.setState(useSession.getInitialState());
      };
    },
    startSession: ({ token, user }) =>
      runExclusive(async () => {
        const credentials = { userId: user.id, token };
        await sessionTokens?.replaceCredentials(credentials);
        await openSession(credentials, user);
      }),
    signOut: () => endSession(null),
    replaceCodeVerifier: async (codeVerifier) => sessionTokens?.replaceCodeVerifier(codeVerifier),
  };
}
