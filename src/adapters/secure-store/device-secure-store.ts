import * as SecureStore from "expo-secure-store";

import type { SecureStoreAdapter } from "./secure-store-adapter";

// Tokens must be writable while the phone is locked, and must not reach a second phone through
// a backup: the server revokes a session whose refresh token is reused.
const options: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceSecureStore: SecureStoreAdapter = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
};
