import type { LoginResponse, Profile } from "@awning/contract";
import { Image } from "expo-image";
import { createStore, type StoreApi } from "zustand";
import type { Adapters } from "../adapters/adapters";
import type { SessionEndCode } from "../api/api-error";
import { createMutex, ignoreError } from "../lib/tasks";
import { useSession } from "../state/session";
import { clearCacheStorage } from "./cache/cache-storage";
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
}

export function createSessionManager({ tokenStorage, photoStorage }: Adapters): SessionManager {
  const runtimeState = createStore<UserRuntime | null>(() => null);
  const runExclusive = createMutex();
  let sessionTokens: SessionTokens | undefined;
  let sessionController = new AbortController();

  async function openSession(credentials: Credentials, profile?: Profile): Promise<void> {
    sessionController.abort();
    sessionController = new AbortController();
    const { signal } = sessionController;
    const runtime = await startUserRuntime({
      credentials,
      profile,
      photoStorage,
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

  function endSession(signOutReason: SessionEndCode | null): Promise<void> {
    sessionController.abort();
    useSession.setState({ status: "signedOut", profile: null, signOutReason });
    return runExclusive(async () => {
      await Promise.allSettled([
        sessionTokens?.replaceCredentials(null),
        clearCacheStorage(),
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
      ]);
    });
  }

  async function restoreSession(signal: AbortSignal): Promise<void> {
    sessionTokens = await loadSessionTokens(tokenStorage, signal);
    const credentials = sessionTokens.getCredentials();
    // With neither a cached profile nor a connection this fails; the token stays for the next start.
    await (credentials ? openSession(credentials) : clearCacheStorage()).catch(ignoreError);
    if (!signal.aborted && useSession.getState().status === "loading") {
      sessionController.abort();
      useSession.setState({ status: "signedOut" });
    }
  }

  return {
    runtimeState,
    start() {
      const controller = new AbortController();
      monitorConnectivity(controller.signal);
      runExclusive(() => restoreSession(controller.signal)).catch(ignoreError);
      return () => {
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
  };
}
