import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { hasPendingRecords, requeueRejectedRecords } from "@/database/repositories/sync/sync-queue";

import { refillNumberBlocks } from "./number-reservation";
import { type RunningScheduler, startScheduler } from "./running-scheduler";
import type { SyncContext } from "./sync-context";
import { syncRecords } from "./sync-engine";

/** Keeps one account's database in sync: now, after each save and on each reconnection. */
export function startSync(context: SyncContext, network: NetworkAdapter): RunningScheduler {
  const { database } = context;
  return startScheduler(database, network, {
    requeueRejected: requeueRejectedRecords,
    async runSync() {
      await syncRecords(context);
      await refillNumberBlocks(context);
    },
    // If the read fails, so does the run, which reports it.
    needsSync: () => hasPendingRecords(database.reader).catch(() => true),
  });
}
