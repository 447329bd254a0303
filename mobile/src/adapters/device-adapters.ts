import type { Adapters } from "./adapters";
import { DeviceDocumentView } from "./DeviceDocumentView";
import { createSystemNotificationPresenter } from "./notification-presenter";
import { createFilePhotoStorage } from "./photo-storage";
import { createSecureTokenStorage } from "./token-storage";

export function createDeviceAdapters(): Adapters {
  return {
    tokenStorage: createSecureTokenStorage(),
    photoStorage: createFilePhotoStorage(),
    DocumentView: DeviceDocumentView,
    notificationPresenter: createSystemNotificationPresenter(),
  };
}
