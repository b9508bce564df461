import { getTableName } from "drizzle-orm";

import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { requeueRejectedMedia } from "@/database/repositories/media-files";
import { mediaFiles } from "@/database/schema/media";
import { syncCheckpoint } from "@/database/schema/sync";
import { SyncScheduler } from "@/sync/sync-scheduler";

import type { MediaContext } from "./media-context";
import { uploadPendingMedia } from "./media-upload";

export interface RunningUploads {
  scheduler: SyncScheduler;
  /** Resolves when the current upload has ended; no other starts. */
  stop(): Promise<void>;
}

// The checkpoint records a server restore.
const QUEUE_TABLE_NAMES = [getTableName(mediaFiles), getTableName(syncCheckpoint)];

/** Uploads have their own scheduler, so that a slow or failing file never delays record sync. */
export function startMediaUploads(context: MediaContext, network: NetworkAdapter): RunningUploads {
  let isFirstRun = true;
  const scheduler = new SyncScheduler(async () => {
    if (isFirstRun) {
      await context.database.write(requeueRejectedMedia);
      isFirstRun = false;
    }
    await uploadPendingMedia(context);
  });

  const subscriptions = [
    context.database.subscribe((changedTableNames) => {
      if (QUEUE_TABLE_NAMES.some((tableName) => changedTableNames.has(tableName))) {
        scheduler.scheduleSync();
      }
    }),
    network.subscribe((isOnline) => scheduler.setOnline(isOnline)),
  ];

  return {
    scheduler,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return scheduler.stop();
    },
  };
}
