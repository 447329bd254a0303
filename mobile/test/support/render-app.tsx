import path from "node:path";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { useLayoutEffect } from "react";
import { AdaptersContext } from "../../src/adapters/adapters";
import { startErrorUpload } from "../../src/sync/error-upload";
import { createMemoryAdapters } from "./memory-adapters";
import { resetProcessState } from "./reset-native-fakes";

const APP_DIRECTORY = path.join(__dirname, "../../app");

/** Advances the fake clock, and runs the promises and renders that become due. */
export async function advanceTime(durationMs = 1_000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a change from outside the app, such as a server event, and lets the app react to it. */
export async function applyChange(change: () => unknown) {
  await act(async () => {
    await change();
  });
  await advanceTime();
}

export async function persistSession(server, user, adapters) {
  const credentials = { userId: user.id, token: server.createSession(user) };
  await adapters.tokenStorage.writeTokens(JSON.stringify({ credentials, tokensToRevoke: [] }));
}

/** Renders the real routes. With `user` the app starts signed in. */
export async function renderApp({
  server,
  user = undefined,
  initialUrl = "/",
  adapters = createMemoryAdapters(),
}) {
  if (user) await persistSession(server, user, adapters);
  const view = renderRouter(APP_DIRECTORY, {
    initialUrl,
    wrapper: function EntryPoint({ children }) {
      useLayoutEffect(() => startErrorUpload(adapters), []);
      return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
    },
  });
  // The first step restores the session; the second completes the first screen's requests.
  await advanceTime();
  await advanceTime();
  return {
    ...view,
    adapters,
    /** Terminates the app and starts it again with the same storage. */
    restartApp(nextUrl = "/") {
      view.unmount();
      resetProcessState();
      return renderApp({ server, adapters, initialUrl: nextUrl });
    },
  };
}
