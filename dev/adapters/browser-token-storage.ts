import type { TokenStorage } from "@awning/mobile/src/adapters/token-storage";

const STORAGE_KEY = "awning.tokens";

/** A browser has no keychain, so the development preview keeps the tokens in localStorage. */
export function createBrowserTokenStorage(): TokenStorage {
  return {
    readTokens: () => Promise.resolve(localStorage.getItem(STORAGE_KEY)),
    writeTokens(serializedTokens) {
      localStorage.setItem(STORAGE_KEY, serializedTokens);
      return Promise.resolve();
    },
  };
}
