import { createContext, use } from "react";
import { useStore } from "zustand";
import type { SessionManager } from "./session-manager";
import type { UserRuntime } from "./user-runtime";

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error("useSessionManager was called outside SyncProvider");
  return sessionManager;
}

/** For signed-in screens. It still returns in the renders between sign-out and unmount. */
export function useUserRuntime(): UserRuntime {
  const runtime = useStore(useSessionManager().runtimeState);
  if (!runtime) throw new Error("useUserRuntime was called before any user signed in");
  return runtime;
}
