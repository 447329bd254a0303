import * as SecureStore from "expo-secure-store";

/** Holds one secret string: the serialised session tokens. */
export interface TokenStorage {
  /** Resolves to null if nothing is stored. Rejects if the storage is unavailable. */
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
}

const STORAGE_KEY = "awning.tokens";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureTokenStorage(): TokenStorage {
  return {
    readTokens: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
    writeTokens: (serializedTokens) =>
      SecureStore.setItemAsync(STORAGE_KEY, serializedTokens, OPTIONS),
  };
}
