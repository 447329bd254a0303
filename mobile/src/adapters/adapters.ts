import { createContext, use } from "react";
import type { DocumentView } from "./document-view";
import type { PrefetchImage } from "./image-prefetch";
import type { KeyValueStorage } from "./key-value-storage";
import type { NotificationPresenter } from "./notification-presenter";
import type { PhotoStorage } from "./photo-storage";
import type { PlatformUi } from "./platform-ui";
import type { PushGateway } from "./push-gateway";
import type { TokenStorage } from "./token-storage";
import type { AddUncaughtErrorListener } from "./uncaught-errors";

/** The platform services that an entry point passes to `<App>`. */
export interface Adapters {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
  prefetchImage: PrefetchImage;
  platformUi: PlatformUi;
  DocumentView: DocumentView;
  notificationPresenter: NotificationPresenter;
  addUncaughtErrorListener: AddUncaughtErrorListener;
  /** Without it the app asks for no notification permission, and badges follow the socket alone. */
  pushGateway?: PushGateway;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error("useAdapters was called outside AdaptersContext");
  return adapters;
}
