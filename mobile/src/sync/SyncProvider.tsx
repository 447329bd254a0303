import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { useStore } from "zustand";
import { useAdapters } from "../adapters/adapters";
import { useSession } from "../state/session";
import { createQueryClient } from "./query-client";
import { createSessionManager } from "./session-manager";
import { SessionManagerContext } from "./sync-context";

/** Restores the session, runs its background work, and provides the current user's QueryClient. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const [sessionManager] = useState(() => createSessionManager(adapters));
  const [publicQueryClient] = useState(createQueryClient);
  const runtime = useStore(sessionManager.runtimeState);
  const isSignedIn = useSession((session) => session.status === "signedIn");

  useEffect(() => sessionManager.start(), [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <QueryClientProvider client={isSignedIn && runtime ? runtime.queryClient : publicQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionManagerContext>
  );
}
