import { Mutex } from "async-mutex";

import type { Adapters } from "@/adapters/adapters";
import { type ApiClient, createApiClient } from "@/api/api-client";
import type { SessionTokens } from "@/api/api-types";
import { createAuthenticatedClient } from "@/api/authenticated-client";
import type { Database } from "@/database/database";
import type { MediaContext } from "@/sync/media/media-context";
import { startMediaUploads } from "@/sync/media/start-media-uploads";
import { startSync } from "@/sync/start-sync";
import type { SyncScheduler } from "@/sync/sync-scheduler";

import { saveStoredSession, type StoredSession } from "./stored-session";

export type SessionAdapters = Pick<
  Adapters,
  | "calendar"
  | "createId"
  | "deleteDatabase"
  | "deviceName"
  | "files"
  | "location"
  | "network"
  | "openDatabase"
  | "photoPicker"
  | "secureStore"
  | "server"
>;

/** Everything that belongs to one signed-in account. No part is reused for another account. */
export interface ActiveSession {
  accountId: string;
  email: string;
  database: Database;
  apiClient: ApiClient;
  syncScheduler: SyncScheduler;
  mediaContext: MediaContext;
  uploadScheduler: SyncScheduler;
  getTokens(): SessionTokens;
  /** Replaces the e-mail address in the stored session. */
  saveEmail(email: string): Promise<void>;
  /** Aborts running requests and resolves once sync has stopped. The database stays open. */
  disconnect(): Promise<void>;
}

export function activateSession(
  adapters: SessionAdapters,
  { email: initialEmail, ...initialTokens }: StoredSession,
  database: Database,
): ActiveSession {
  let email = initialEmail;
  let tokens: SessionTokens = initialTokens;
  const getTokens = () => tokens;
  // `email` and `tokens` share one stored item, so concurrent saves would overwrite each other.
  const storageMutex = new Mutex();
  const abortController = new AbortController();

  const apiClient = createAuthenticatedClient(
    createApiClient({ ...adapters.server, signal: abortController.signal }),
    {
      getTokens,
      saveTokens: (refreshedTokens) =>
        storageMutex.runExclusive(async () => {
          // Stored before use: using a refresh token invalidates its predecessor.
          await saveStoredSession(adapters.secureStore, { email, ...refreshedTokens });
          tokens = refreshedTokens;
        }),
    },
  );
  const sync = startSync({ database, apiClient }, adapters.network);
  const mediaContext = { accountId: tokens.accountId, adapters, apiClient, database };
  const uploads = startMediaUploads(mediaContext, adapters.network);

  return {
    accountId: tokens.accountId,
    email,
    database,
    apiClient,
    syncScheduler: sync.scheduler,
    mediaContext,
    uploadScheduler: uploads.scheduler,
    getTokens,
    saveEmail: (newEmail) =>
      storageMutex.runExclusive(async () => {
        await saveStoredSession(adapters.secureStore, { email: newEmail, ...tokens });
        email = newEmail;
      }),
    async disconnect() {
      abortController.abort();
      await Promise.all([sync.stop(), uploads.stop()]);
    },
  };
}
