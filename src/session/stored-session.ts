import { z } from "zod/v3";

import type { SecureStoreAdapter } from "@/adapters/secure-store/secure-store-adapter";

const STORAGE_KEY = "session";

const storedSessionSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  sessionToken: z.string(),
  refreshToken: z.string(),
});

/** What opens the app without a connection. One item, so that it is replaced atomically. */
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function loadStoredSession(
  secureStore: SecureStoreAdapter,
): Promise<StoredSession | undefined> {
  const json = await secureStore.getItem(STORAGE_KEY);
  if (json === null) {
    return undefined;
  }
  try {
    return storedSessionSchema.parse(JSON.parse(json));
  } catch {
    // Signing in replaces an unreadable item, and finds the account's database intact.
    return undefined;
  }
}

export function saveStoredSession(
  secureStore: SecureStoreAdapter,
  session: StoredSession,
): Promise<void> {
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStore: SecureStoreAdapter): Promise<void> {
  return secureStore.deleteItem(STORAGE_KEY);
}
