import type { Adapters } from "./adapters";
import { DeviceDocumentView } from "./DeviceDocumentView";
import { createDeviceKeyValueStorage } from "./key-value-storage";
import { createSystemNotificationPresenter } from "./notification-presenter";
import { createFilePhotoStorage } from "./photo-storage";
import { createSecureTokenStorage } from "./token-storage";
import { addDeviceErrorListener } from "./uncaught-errors";

export function createDeviceAdapters(): Adapters {
  return {
    tokenStorage: createSecureTokenStorage(),
    keyValueStorage: createDeviceKeyValueStorage(),
    photoStorage: createFilePhotoStorage(),
    DocumentView: DeviceDocumentView,
    notificationPresenter: createSystemNotificationPresenter(),
    addUncaughtErrorListener: addDeviceErrorListener,
  };
}
