import { getTableName } from "drizzle-orm";

import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { requeueRejectedMedia } from "@/database/repositories/media/media-files";
import { mediaFiles } from "@/database/schema/media";
import { syncCheckpoint } from "@/database/schema/sync";

import { type RunningScheduler, startScheduler } from "../running-scheduler";
import type { MediaContext } from "./media-context";
import { uploadPendingMedia } from "./media-upload";

// The checkpoint records a server restore.
const QUEUE_TABLE_NAMES = [getTableName(mediaFiles), getTableName(syncCheckpoint)];

/** Uploads have their own scheduler, so that a slow or failing file never delays record sync. */
export function startMediaUploads(
  context: MediaContext,
  network: NetworkAdapter,
): RunningScheduler {
  return startScheduler(context.database, network, {
    requeueRejected: requeueRejectedMedia,
    runSync: () => uploadPendingMedia(context),
    needsSync: (tableNames) => QUEUE_TABLE_NAMES.some((tableName) => tableNames.has(tableName)),
  });
}
