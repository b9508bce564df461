import { and, isNull } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { updateRecord } from "@/database/records";
import { getSettings } from "@/database/repositories/settings";
import { takeDocumentNumber } from "@/database/repositories/sync/number-blocks";
import { syncedTables } from "@/database/schema/synced-tables";
import type { DocumentInput, DocumentKind } from "@/domain/billing/documents";
import { calculateDocumentTotals, type DocumentTotals } from "@/domain/document-totals";
import type { DocumentContent } from "@/domain/entities";

import { type DocumentSnapshots, readDocumentSnapshots } from "./document-snapshots";

/** Adds the snapshots and totals to an editor's `input`. The snapshots of `issuedContent` are kept. */
export async function buildDocumentFields<Input extends DocumentInput & { jobId?: string }>(
  reader: Reader,
  input: Input,
  issuedContent?: DocumentContent,
): Promise<Omit<Input, "vehicleIds"> & DocumentSnapshots & DocumentTotals> {
  const { vehicleIds, ...fields } = input;
  const { clientId, jobId, lineItems, discountCents, taxRate } = input;
  const snapshots = await readDocumentSnapshots(
    reader,
    { clientId, jobId, vehicleIds },
    issuedContent,
  );
  const totals = calculateDocumentTotals({
    lineItems,
    discountCents,
    taxRatePercent: taxRate,
    taxExempt: snapshots.taxExempt,
  });
  return { ...fields, ...snapshots, ...totals };
}

/** Returns undefined when the device has no reserved number left. */
export async function takeNextDocumentNumber(
  tx: Transaction,
  kind: DocumentKind,
): Promise<string | undefined> {
  const { numbering } = await getSettings(tx);
  return takeDocumentNumber(tx, kind, numbering[`${kind}Prefix`]);
}

/** The documents that were saved with no reserved number left, earliest first. */
export async function listUnnumberedDocumentIds(
  reader: Reader,
  kind: DocumentKind,
): Promise<string[]> {
  const table = syncedTables[kind];
  const rows = await reader
    .select({ id: table.id })
    .from(table)
    .where(and(isNull(table.number), isNotDeleted(table)))
    .orderBy(table.createdAt);
  return rows.map(({ id }) => id);
}

/** Numbers the unnumbered documents in order of creation, as far as the reserved numbers last. */
export async function assignDocumentNumbers(tx: Transaction, kind: DocumentKind): Promise<void> {
  for (const documentId of await listUnnumberedDocumentIds(tx, kind)) {
    const number = await takeNextDocumentNumber(tx, kind);
    if (!number) return;
    await updateRecord(tx, kind, documentId, { number });
  }
}
