import { createContext, use } from "react";
import type { DocumentView } from "./document-view";
import type { PhotoStorage } from "./photo-storage";
import type { TokenStorage } from "./token-storage";

/** The platform services that an entry point passes to `<App>`. */
export interface Adapters {
  tokenStorage: TokenStorage;
  photoStorage: PhotoStorage;
  DocumentView: DocumentView;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error("useAdapters was called outside AdaptersContext");
  return adapters;
}
