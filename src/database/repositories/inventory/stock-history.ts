import { and, eq, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecords } from "@/database/records";
import { jobParts, purchases, stockCounts } from "@/database/schema/inventory";
import type { Job, JobPart, Purchase, StockCount, Supplier } from "@/domain/entities";
import { indexById, selectByIds } from "@/utils/collections";

export type StockMovement =
  | (Purchase & { kind: "purchase"; supplier?: Supplier })
  | (StockCount & { kind: "count" })
  | (JobPart & { kind: "use"; job?: Job });

function selectMovementKeys(
  reader: Reader,
  table: typeof purchases | typeof stockCounts | typeof jobParts,
  partId: string,
) {
  return reader
    .select({ id: table.id, date: table.date, createdAt: table.createdAt })
    .from(table)
    .where(and(eq(table.partId, partId), isNotDeleted(table)));
}

async function findPurchaseMovements(reader: Reader, ids: string[]): Promise<StockMovement[]> {
  const records = await findRecords(reader, "purchase", ids);
  const supplierIds = records.flatMap(({ data }) => data.supplierId ?? []);
  const suppliersById = indexById(await findRecords(reader, "supplier", supplierIds));
  return records.map((record) => ({
    ...record,
    kind: "purchase",
    supplier: record.data.supplierId ? suppliersById.get(record.data.supplierId) : undefined,
  }));
}

async function findCountMovements(reader: Reader, ids: string[]): Promise<StockMovement[]> {
  const records = await findRecords(reader, "stockCount", ids);
  return records.map((record) => ({ ...record, kind: "count" }));
}

async function findUseMovements(reader: Reader, ids: string[]): Promise<StockMovement[]> {
  const records = await findRecords(reader, "jobPart", ids);
  const jobIds = records.map(({ data }) => data.jobId);
  const jobsById = indexById(await findRecords(reader, "job", jobIds));
  return records.map((record) => ({
    ...record,
    kind: "use",
    job: jobsById.get(record.data.jobId),
  }));
}

/** Lists a part's purchases, returns, counts and uses, newest first. */
export async function listStockMovements(
  reader: Reader,
  partId: string,
  page: Page,
): Promise<StockMovement[]> {
  const keys = await selectMovementKeys(reader, purchases, partId)
    .unionAll(selectMovementKeys(reader, stockCounts, partId))
    .unionAll(selectMovementKeys(reader, jobParts, partId))
    .orderBy(sql`date desc, created_at desc, id`)
    .limit(page.limit)
    .offset(page.offset);
  const ids = keys.map(({ id }) => id);
  const movements = [
    ...(await findPurchaseMovements(reader, ids)),
    ...(await findCountMovements(reader, ids)),
    ...(await findUseMovements(reader, ids)),
  ];
  return selectByIds(movements, ids);
}
