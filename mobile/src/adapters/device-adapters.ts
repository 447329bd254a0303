import type { Adapters } from "./adapters";
import { createFilePhotoStorage } from "./photo-storage";
import { createSecureTokenStorage } from "./token-storage";

export function createDeviceAdapters(): Adapters {
  return { tokenStorage: createSecureTokenStorage(), photoStorage: createFilePhotoStorage() };
}
