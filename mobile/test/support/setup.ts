import { setMaxListeners } from "node:events";
import { AppState } from "react-native";
import { addAppStateListener } from "./fake-device";
import { resetNativeFakes } from "./reset-native-fakes";
import { failOnViewReparenting } from "./view-flattening";

process.env.EXPO_PUBLIC_API_URL = "https://api.awning.test";

// A session's AbortSignal has more listeners than Node's default warning threshold of 10.
setMaxListeners(100);

jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./fake-async-storage").fakeAsyncStorage,
);
jest.mock("@react-native-community/netinfo", () => require("./fake-device").fakeNetInfo);
jest.mock("expo-image-picker", () => require("./fake-photos").fakeImagePicker);
jest.mock("expo-image-manipulator", () => require("./fake-photos").fakeImageManipulator);
jest.mock("expo-notifications", () => require("./fake-notifications").fakeNotifications);
jest.mock("expo-secure-store", () => require("./fake-secure-store").fakeSecureStore);
jest.mock("react-native-webview", () => require("./fake-web-view"));
jest.mock("socket.io-client", () => ({ io: jest.fn() }));

// jest-expo's mock returns no random bytes, which would make every UUID identical.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require("node:crypto").createHash(algorithm).update(text).digest(encoding),
}));

failOnViewReparenting();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, "addEventListener").mockImplementation(addAppStateListener);
  resetNativeFakes();
});
