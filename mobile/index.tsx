import { registerRootComponent } from "expo";
import { App } from "./App";
import { createDeviceAdapters } from "./src/adapters/device-adapters";
import { startErrorUpload } from "./src/sync/error-upload";

const adapters = createDeviceAdapters();

startErrorUpload(adapters);
registerRootComponent(() => <App adapters={adapters} />);
