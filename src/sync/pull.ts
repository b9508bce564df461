import { hasErrorCode } from "@/api/api-error";
import { pullBulkPage, pullRecords } from "@/api/sync-api";
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from "@/database/repositories/sync/sync-checkpoint";
import { requeueAllRecords } from "@/database/repositories/sync/sync-queue";

import { runFirstSync } from "./first-sync";
import { storePage } from "./page-storage";
import { PageStream } from "./page-stream";
import type { SyncContext } from "./sync-context";

async function pullPages({ database, apiClient }: SyncContext): Promise<void> {
  const checkpoint = await getSyncCheckpoint(database.reader);
  const cursor = checkpoint.cursor ?? undefined;
  if (checkpoint.lastSyncedAt === null) {
    const stream = new PageStream((since) => pullBulkPage(apiClient, since), cursor);
    await runFirstSync(database, stream);
  } else {
    const stream = new PageStream((since) => pullRecords(apiClient, since), cursor);
    await stream.forEachPage((page) => database.write((tx) => storePage(tx, page)));
  }
}

/** Applies everything that the server has after the stored cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  try {
    await pullPages(context);
  } catch (error) {
    if (!hasErrorCode(error, "cursor_invalid")) {
      throw error;
    }
    // The server was restored from a backup. What a full pull does not confirm is pushed again.
    await context.database.write(async (tx) => {
      await requeueAllRecords(tx);
      await updateSyncCheckpoint(tx, { cursor: null, pulledCount: 0, needsMediaReupload: true });
    });
    await pullPages(context);
  }
}
