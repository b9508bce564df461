import { randomUUID } from "node:crypto";

import { WebSocket } from "ws";

import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";
import { initializeDatabase } from "@/database/database";
import { countPendingUploads } from "@/database/repositories/media/media-files";
import { hasPendingRecords } from "@/database/repositories/sync/sync-queue";
import { connectLiveUpdates } from "@/sync/live-updates";
import type { MediaContext } from "@/sync/media/media-context";
import { startMediaUploads } from "@/sync/media/start-media-uploads";
import { startSync } from "@/sync/start-sync";
import type { SchedulerState, SyncScheduler } from "@/sync/sync-scheduler";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInNetwork } from "@dev/stand-ins/stand-in-network";
import { createStandInPhotoPicker } from "@dev/stand-ins/stand-in-photo-picker";
import { openNodeSqlite } from "@test/storage/node-sqlite";
import { waitUntil } from "@test/wait-until";

import type { ApiAccount } from "./api-account";

const UNLIMITED_PAGE_COUNT = 2 ** 30;

/** An open app without screens: its sync, uploads and WebSocket run on their real timers. */
export interface LiveDevice extends MediaContext {
  /** The scheduler's state after each failed run, oldest first. */
  syncFailures: SchedulerState[];
  uploadFailures: SchedulerState[];
  /** Every WebSocket that the device has opened. */
  sockets: WebSocket[];
  /** Whether the last sync succeeded and nothing is queued. */
  isUpToDate(): Promise<boolean>;
  /** While storage is full, a write that needs another page fails with SQLITE_FULL. */
  setStorageFull(isFull: boolean): Promise<void>;
  stop(): Promise<void>;
}

function collectFailures(scheduler: SyncScheduler): SchedulerState[] {
  const failures: SchedulerState[] = [];
  scheduler.store.subscribe((state) => {
    if (state.error) failures.push(state);
  });
  return failures;
}

function limitPageCount(connection: SqliteConnection, isLimited: boolean): Promise<void> {
  // SQLite raises a limit of 1 to the current page count.
  const pageCount = isLimited ? 1 : UNLIMITED_PAGE_COUNT;
  return connection.executeScript(`PRAGMA max_page_count = ${pageCount}`);
}

/** Resolves once the first sync has ended and the WebSocket is open. */
export async function startLiveDevice(
  baseUrl: string,
  { apiClient, tokens }: ApiAccount,
): Promise<LiveDevice> {
  const connection = openNodeSqlite(":memory:");
  const database = await initializeDatabase(connection, { createId: randomUUID });
  const adapters = {
    createId: randomUUID,
    files: createStandInFiles(),
    photoPicker: createStandInPhotoPicker(),
  };
  const context = { accountId: tokens.accountId, adapters, apiClient, database };
  const network = createStandInNetwork();
  const sync = startSync(context, network);
  const uploads = startMediaUploads(context, network);

  const sockets: WebSocket[] = [];
  class RecordedSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  const disconnectSocket = connectLiveUpdates({
    server: { baseUrl, Socket: RecordedSocket },
    getSessionToken: () => tokens.sessionToken,
    requestSync: () => void sync.scheduler.requestSync(),
  });

  const device: LiveDevice = {
    ...context,
    syncFailures: collectFailures(sync.scheduler),
    uploadFailures: collectFailures(uploads.scheduler),
    sockets,
    isUpToDate: async () =>
      sync.scheduler.store.getState().phase === "idle" &&
      !(await hasPendingRecords(database.reader)) &&
      (await countPendingUploads(database.reader)) === 0,
    setStorageFull: (isFull) => limitPageCount(connection, isFull),
    async stop() {
      disconnectSocket();
      await Promise.all([sync.stop(), uploads.stop()]);
      await database.close();
    },
  };
  await waitUntil(() => sockets.at(-1)?.readyState === WebSocket.OPEN && device.isUpToDate());
  return device;
}
