import type { Adapters } from "./adapters";
import { DeviceDocumentView } from "./DeviceDocumentView";
import { createFilePhotoStorage } from "./photo-storage";
import { createSecureTokenStorage } from "./token-storage";

export function createDeviceAdapters(): Adapters {
  return {
    tokenStorage: createSecureTokenStorage(),
    photoStorage: createFilePhotoStorage(),
    DocumentView: DeviceDocumentView,
  };
}
