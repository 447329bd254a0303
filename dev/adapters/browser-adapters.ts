import type { Adapters } from "@awning/mobile/src/adapters/adapters";
import { createBrowserNotificationPresenter } from "./browser-notification-presenter";
import { createBrowserPhotoStorage } from "./browser-photo-storage";
import { createBrowserTokenStorage } from "./browser-token-storage";
import { BrowserDocumentView } from "./BrowserDocumentView";

export function createBrowserAdapters(): Adapters {
  return {
    tokenStorage: createBrowserTokenStorage(),
    photoStorage: createBrowserPhotoStorage(),
    DocumentView: BrowserDocumentView,
    notificationPresenter: createBrowserNotificationPresenter(),
  };
}
