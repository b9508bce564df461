import type { ApiClient } from "@/api/api-client";
import { startFakeBackend } from "@dev/fake-backend/fake-backend";
import type { Account } from "@dev/fake-backend/state";
import { connectToDatabase } from "@dev/stack/postgres";
import { registerApiAccount } from "@test/sync/api-account";

import { startRealServer } from "../real-server";

/** A backend with one account, whose sync state can be backed up and restored. */
export interface RestorableServer {
  apiClient: ApiClient;
  clearRecords(): Promise<void>;
  /** Replaces the previous backup. */
  createBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
  close(): Promise<void>;
}

type AccountSyncState = Pick<Account, "records" | "lastSequence" | "writeTokens">;

const RECORD_COLUMNS =
  "account_id, id, sequence, entity, revision, ancestor_revisions, created_at, updated_at, deleted_at, data";
const CLEAR_SCRIPT = "DELETE FROM records; DELETE FROM write_log;";
const SETUP_SCRIPT = `
  CREATE TEMPORARY TABLE records_backup (LIKE records);
  CREATE TEMPORARY TABLE write_log_backup (LIKE write_log);`;
const BACKUP_SCRIPT = `
  DELETE FROM records_backup;
  DELETE FROM write_log_backup;
  INSERT INTO records_backup SELECT * FROM records;
  INSERT INTO write_log_backup SELECT * FROM write_log;`;
const RESTORE_SCRIPT = `
  ${CLEAR_SCRIPT}
  INSERT INTO records (${RECORD_COLUMNS}) SELECT ${RECORD_COLUMNS} FROM records_backup;
  INSERT INTO write_log SELECT * FROM write_log_backup;`;

function copySyncState({ records, lastSequence, writeTokens }: AccountSyncState): AccountSyncState {
  return { records: new Map(records), lastSequence, writeTokens: [...writeTokens] };
}

export async function startRestorableFakeBackend(): Promise<RestorableServer> {
  const { url, state, close } = await startFakeBackend();
  const { apiClient } = await registerApiAccount(url);
  const [account] = state.accountsByEmail.values();
  const emptyState = copySyncState(account);
  let backup = emptyState;

  async function replaceSyncState(syncState: AccountSyncState): Promise<void> {
    Object.assign(account, copySyncState(syncState));
  }

  return {
    apiClient,
    clearRecords: () => replaceSyncState(emptyState),
    async createBackup() {
      backup = copySyncState(account);
    },
    restoreBackup: () => replaceSyncState(backup),
    close,
  };
}

export async function startRestorableRealServer(): Promise<RestorableServer> {
  const server = await startRealServer();
  const { apiClient } = await registerApiAccount(server.url);
  const postgres = await connectToDatabase(server.databaseUrl);

  async function runScript(script: string): Promise<void> {
    await postgres.query(script);
  }

  await runScript(SETUP_SCRIPT);
  return {
    apiClient,
    clearRecords: () => runScript(CLEAR_SCRIPT),
    createBackup: () => runScript(BACKUP_SCRIPT),
    restoreBackup: () => runScript(RESTORE_SCRIPT),
    async close() {
      await postgres.end();
      await server.close();
    },
  };
}
