import { renderHook } from "@testing-library/react-native";
import { AdaptersContext } from "../../src/adapters/adapters";
import { useSession } from "../../src/state/session";
import { SyncProvider } from "../../src/sync/SyncProvider";
import { createMemoryAdapters } from "./memory-adapters";
import { advanceTime, persistSession } from "./render-app";

function SessionGate({ children }) {
  return useSession((session) => session.status) === "loading" ? null : children;
}

/** Renders `useHook` in a session of `user`, without the router. */
export async function renderSessionHook(server, user, useHook, initialProps = undefined) {
  const adapters = createMemoryAdapters();
  await persistSession(server, user, adapters);
  const view = renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>
        <SyncProvider>
          <SessionGate>{children}</SessionGate>
        </SyncProvider>
      </AdaptersContext>
    ),
  });
  await advanceTime();
  await advanceTime();
  return view;
}
