import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { hasPendingRecords, requeueRejectedRecords } from "@/database/repositories/sync-queue";

import { refillNumberBlocks } from "./number-reservation";
import type { SyncContext } from "./sync-context";
import { syncRecords } from "./sync-engine";
import { SyncScheduler } from "./sync-scheduler";

export interface RunningSync {
  scheduler: SyncScheduler;
  /** Resolves when the current run has ended; no other starts. */
  stop(): Promise<void>;
}

/** Keeps one account's database in sync: now, after each save and on each reconnection. */
export function startSync(context: SyncContext, network: NetworkAdapter): RunningSync {
  const { database } = context;
  let hasRequeuedRejectedRecords = false;

  const scheduler = new SyncScheduler(async () => {
    // Once per launch, since an updated server may accept what it rejected before.
    if (!hasRequeuedRejectedRecords) {
      await database.write(requeueRejectedRecords);
      hasRequeuedRejectedRecords = true;
    }
    await syncRecords(context);
    await refillNumberBlocks(context);
  });

  async function scheduleSyncIfPending(): Promise<void> {
    // If the read fails, so does the run, which reports it.
    if (await hasPendingRecords(database.reader).catch(() => true)) {
      scheduler.scheduleSync();
    }
  }

  const unsubscribeDatabase = database.subscribe(() => void scheduleSyncIfPending());
  const unsubscribeNetwork = network.subscribe((isOnline) => scheduler.setOnline(isOnline));

  return {
    scheduler,
    stop() {
      unsubscribeDatabase();
      unsubscribeNetwork();
      return scheduler.stop();
    },
  };
}
