import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

/** Holds one secret string: the serialised session tokens. */
export interface TokenStorage {
  /** Resolves to null if nothing is stored. Rejects if the storage is unavailable. */
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
}

const STORAGE_KEY = "awning.tokens";
/** iOS keeps keychain items after the app is deleted, but not this key. */
const INSTALLATION_KEY = "awning/hasWrittenTokens";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureTokenStorage(): TokenStorage {
  return {
    async readTokens() {
      const serializedTokens = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
      return (await AsyncStorage.getItem(INSTALLATION_KEY)) ? serializedTokens : null;
    },
    async writeTokens(serializedTokens) {
      await SecureStore.setItemAsync(STORAGE_KEY, serializedTokens, OPTIONS);
      await AsyncStorage.setItem(INSTALLATION_KEY, "true");
    },
  };
}
