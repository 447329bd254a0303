import type { Adapters } from "@awning/mobile/src/adapters/adapters";
import { prefetchBrowserImage } from "./browser-image-prefetch";
import { createBrowserKeyValueStorage } from "./browser-key-value-storage";
import { createBrowserNotificationPresenter } from "./browser-notification-presenter";
import { createBrowserPhotoStorage } from "./browser-photo-storage";
import { createBrowserTokenStorage } from "./browser-token-storage";
import { BROWSER_UI } from "./browser-ui";
import { addBrowserErrorListener } from "./browser-uncaught-errors";
import { BrowserDocumentView } from "./BrowserDocumentView";

export function createBrowserAdapters(): Adapters {
  return {
    tokenStorage: createBrowserTokenStorage(),
    keyValueStorage: createBrowserKeyValueStorage(),
    photoStorage: createBrowserPhotoStorage(),
    platformUi: BROWSER_UI,
    prefetchImage: prefetchBrowserImage,
    DocumentView: BrowserDocumentView,
    notificationPresenter: createBrowserNotificationPresenter(),
    addUncaughtErrorListener: addBrowserErrorListener,
  };
}
