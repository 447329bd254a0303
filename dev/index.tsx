// Fast Refresh on the web requires this to be the first import.
import "@expo/metro-runtime";
import { App } from "@awning/mobile/App";
import { createDeviceAdapters } from "@awning/mobile/src/adapters/device-adapters";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createBrowserAdapters } from "./adapters/browser-adapters";
import { connectFakePushGateway } from "./adapters/push-connection";

const adapters = {
  ...(Platform.OS === "web" ? createBrowserAdapters() : createDeviceAdapters()),
  pushGateway: connectFakePushGateway(),
};

registerRootComponent(() => <App adapters={adapters} />);
