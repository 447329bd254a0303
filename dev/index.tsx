// Fast Refresh on the web requires this to be the first import.
import "@expo/metro-runtime";
import { App } from "@awning/mobile/App";
import type * as DeviceAdapters from "@awning/mobile/src/adapters/device-adapters";
import { startErrorUpload } from "@awning/mobile/src/sync/error-upload";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createBrowserAdapters } from "./adapters/browser-adapters";
import { completeSignInPopup, isSignInReturnPage } from "./adapters/browser-sign-in-popup";
import { connectFakePushGateway } from "./adapters/push-connection";

/** Loaded on demand, because importing expo-notifications in a browser logs a warning. */
function loadDeviceAdapters(): typeof DeviceAdapters {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the entry must be synchronous
  return require("@awning/mobile/src/adapters/device-adapters") as typeof DeviceAdapters;
}

function startApp(): void {
  const adapters = {
    ...(Platform.OS === "web"
      ? createBrowserAdapters()
      : loadDeviceAdapters().createDeviceAdapters()),
    pushGateway: connectFakePushGateway(),
  };

  startErrorUpload(adapters);
  registerRootComponent(() => <App adapters={adapters} />);
}

if (Platform.OS === "web" && isSignInReturnPage()) completeSignInPopup();
else startApp();
