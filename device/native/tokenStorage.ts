// Keeps the tokens in the iOS keychain or the Android keystore.
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../types";

const TOKENS_KEY = "tokens";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const serializedTokens = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return serializedTokens ? JSON.parse(serializedTokens) : null;
  },
  saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
