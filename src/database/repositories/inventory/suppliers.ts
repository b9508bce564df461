import { and, desc, eq, gt, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecord, findRecords, getRecordColumns } from "@/database/records";
import { purchases } from "@/database/schema/inventory";
import type { Part, Purchase, PurchaseData, Supplier } from "@/domain/entities";
import { indexById } from "@/utils/collections";

export interface PartSupplier extends Supplier {
  isPreferred: boolean;
  lastPurchase?: PurchaseData;
}

export interface SupplierPurchase extends Purchase {
  part?: Part;
}

/** The part's preferred supplier, then the others that it was bought from, most recent first. */
export async function listPartSuppliers(reader: Reader, partId: string): Promise<PartSupplier[]> {
  const preferredId = (await findRecord(reader, "part", partId))?.data.supplierId;
  const latestKey = sql`max(${purchases.date} || ${purchases.createdAt})`;
  // Beside max(), SQLite reads `data` from the row that holds the maximum.
  const rows = await reader
    .select({ data: purchases.data, latestKey })
    .from(purchases)
    .where(and(eq(purchases.partId, partId), isNotDeleted(purchases), gt(purchases.scaledQty, 0)))
    .groupBy(purchases.supplierId)
    .orderBy(desc(latestKey));
  const lastPurchases = new Map(rows.map(({ data }) => [data.supplierId, data]));
  const supplierIds = [...new Set([preferredId, ...lastPurchases.keys()])].filter(
    (id) => id !== undefined,
  );
  const suppliersById = indexById(await findRecords(reader, "supplier", supplierIds));

  return supplierIds.flatMap((id) => {
    const supplier = suppliersById.get(id);
    if (!supplier || supplier.deletedAt) return [];
    return { ...supplier, isPreferred: id === preferredId, lastPurchase: lastPurchases.get(id) };
  });
}

/** Lists the purchases from, and the returns to, a supplier, newest first. */
export async function listSupplierPurchases(
  reader: Reader,
  supplierId: string,
  page: Page,
): Promise<SupplierPurchase[]> {
  const records = await reader
    .select(getRecordColumns(purchases))
    .from(purchases)
    .where(and(eq(purchases.supplierId, supplierId), isNotDeleted(purchases)))
    .orderBy(desc(purchases.date), desc(purchases.createdAt), purchases.id)
    .limit(page.limit)
    .offset(page.offset);
  const partIds = records.map(({ data }) => data.partId);
  const partsById = indexById(await findRecords(reader, "part", partIds));
  return records.map((record) => ({ ...record, part: partsById.get(record.data.partId) }));
}
