import type { BulkPage } from "@/api/sync-api";
import type { Database, Transaction } from "@/database/database";
import { deferIndexes, restoreIndexes } from "@/database/deferred-indexes";
import { rebuildProjections } from "@/database/projections/projection-rebuild";
import { discardOutdatedNumberBlocks } from "@/database/repositories/sync/number-blocks";

import { storeBulkPage } from "./page-storage";
import type { PageStream } from "./page-stream";

/** Bounds how long a download blocks the database, and how much of it a killed app repeats. */
export const COMMIT_INTERVAL_MS = 2000;

/**
 * Stores `firstPage` and the pages that arrive within `COMMIT_INTERVAL_MS`, and returns the last.
 * Ids are random, so a commit per page would rewrite most of each primary key index every time.
 */
async function storeAvailablePages(
  tx: Transaction,
  firstPage: BulkPage,
  stream: PageStream<BulkPage>,
): Promise<BulkPage> {
  const deadlineMs = performance.now() + COMMIT_INTERVAL_MS;
  let page = firstPage;
  for (;;) {
    await storeBulkPage(tx, page);
    const nextPage = await stream.readPageWithin(deadlineMs - performance.now());
    if (!nextPage) return page;
    page = nextPage;
  }
}

/**
 * Stores every page of `stream`. No screen reads records before the first sync ends, so indexes
 * and projections are built once, in the transaction that sets `lastSyncedAt`.
 */
export async function runFirstSync(
  database: Database,
  stream: PageStream<BulkPage>,
): Promise<void> {
  await stream.forEachPage((page) =>
    database.writeBulk(async (tx) => {
      if (page.hasMore) {
        await deferIndexes(tx);
      }
      const { hasMore } = await storeAvailablePages(tx, page, stream);
      if (!hasMore) {
        await restoreIndexes(tx);
        await rebuildProjections(tx);
        await discardOutdatedNumberBlocks(tx);
      }
    }),
  );
}
