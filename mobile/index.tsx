import { registerRootComponent } from "expo";
import { App } from "./App";
import { createDeviceAdapters } from "./src/adapters/device-adapters";

const adapters = createDeviceAdapters();

registerRootComponent(() => <App adapters={adapters} />);
