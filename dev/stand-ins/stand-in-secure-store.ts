import type { SecureStoreAdapter } from "@/adapters/secure-store/secure-store-adapter";

export function createStandInSecureStore(): SecureStoreAdapter {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** Keeps the browser preview signed in across page reloads. */
export const localStorageSecureStore: SecureStoreAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
