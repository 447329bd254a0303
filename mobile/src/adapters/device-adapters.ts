import type { Adapters } from "./adapters";
import { DeviceDocumentView } from "./DeviceDocumentView";
import { prefetchDeviceImage } from "./image-prefetch";
import { createDeviceKeyValueStorage } from "./key-value-storage";
import { createSystemNotificationPresenter } from "./notification-presenter";
import { createFilePhotoStorage } from "./photo-storage";
import { DEVICE_UI } from "./platform-ui";
import { createSecureTokenStorage } from "./token-storage";
import { addDeviceErrorListener } from "./uncaught-errors";

export function createDeviceAdapters(): Adapters {
  return {
    tokenStorage: createSecureTokenStorage(),
    keyValueStorage: createDeviceKeyValueStorage(),
    photoStorage: createFilePhotoStorage(),
    platformUi: DEVICE_UI,
    prefetchImage: prefetchDeviceImage,
    DocumentView: DeviceDocumentView,
    notificationPresenter: createSystemNotificationPresenter(),
    addUncaughtErrorListener: addDeviceErrorListener,
  };
}
