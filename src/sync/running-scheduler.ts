import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import type { Database, Transaction } from "@/database/database";

import { SyncScheduler } from "./sync-scheduler";

export interface RunningScheduler {
  scheduler: SyncScheduler;
  /** Resolves when the current run has ended; no other starts. */
  stop(): Promise<void>;
}

interface SyncQueue {
  /** Runs once per launch, since an updated server may accept what it rejected before. */
  requeueRejected(tx: Transaction): Promise<void>;
  runSync(): Promise<void>;
  /** Whether a commit that changed `tableNames` calls for a run. */
  needsSync(tableNames: ReadonlySet<string>): boolean | Promise<boolean>;
}

/** Syncs `queue` now, after each commit that calls for it and on each reconnection. */
export function startScheduler(
  database: Database,
  network: NetworkAdapter,
  queue: SyncQueue,
): RunningScheduler {
  let hasRequeued = false;
  const scheduler = new SyncScheduler(async () => {
    if (!hasRequeued) {
      await database.write(queue.requeueRejected);
      hasRequeued = true;
    }
    await queue.runSync();
  });

  async function handleCommit(tableNames: ReadonlySet<string>): Promise<void> {
    if (await queue.needsSync(tableNames)) scheduler.scheduleSync();
  }

  const unsubscribeDatabase = database.subscribe((tableNames) => void handleCommit(tableNames));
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
