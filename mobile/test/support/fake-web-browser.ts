import { Linking, Platform } from "react-native";
import { setAppState } from "./fake-device";

const linkListeners = new Set();
let finishAuthSession;

/**
 * The native half of expo-web-browser. iOS has an auth session of its own. Android only opens a tab,
 * and the library's JavaScript waits for a link or for the app to return to the foreground.
 */
export const fakeWebBrowser = {
  openAuthSessionAsync: jest.fn(() => new Promise((resolve) => (finishAuthSession = resolve))),
  openBrowserAsync: jest.fn(async () => {
    setAppState("background");
    return { type: "opened" };
  }),
};

export function getOpenedUrls() {
  return Object.values(fakeWebBrowser).flatMap(({ mock }) =>
    mock.calls.map(([url]) => new URL(url)),
  );
}

export function sendSystemLink(url: string) {
  for (const listener of [...linkListeners]) listener({ url });
  setAppState("active");
}

export function redirectToApp(url: string) {
  if (Platform.OS === "ios") finishAuthSession({ type: "success", url });
  else sendSystemLink(url);
}

export function leaveBrowser() {
  if (Platform.OS === "ios") finishAuthSession({ type: "cancel" });
  else setAppState("active");
}

export function resetWebBrowser() {
  for (const mock of Object.values(fakeWebBrowser)) mock.mockClear();
  jest.spyOn(Linking, "addEventListener").mockImplementation((_, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
}
