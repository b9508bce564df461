import { and, eq, lt } from "drizzle-orm";

import type { NumberBlock, NumberKind } from "@/api/api-types";
import type { Reader, Transaction } from "@/database/database";
import { getSettings, updateSettings } from "@/database/repositories/settings";
import { numberBlocks } from "@/database/schema/sync";
import { syncedTables } from "@/database/schema/synced-tables";
import { formatDocumentNumber } from "@/domain/billing/document-number";
import { sumBy } from "@/utils/collections";

export const NUMBER_KINDS = numberBlocks.kind.enumValues;

export interface ReservedNumbers {
  remainingCount: number;
  /** The counter that this device takes next; undefined when none is left. */
  nextNumber: number | undefined;
}

function listNumberBlocks(reader: Reader, kind: NumberKind) {
  return reader
    .select()
    .from(numberBlocks)
    .where(eq(numberBlocks.kind, kind))
    .orderBy(numberBlocks.lastNumber);
}

export async function getReservedNumbers(
  reader: Reader,
  kind: NumberKind,
): Promise<ReservedNumbers> {
  const blocks = await listNumberBlocks(reader, kind);
  return {
    remainingCount: sumBy(blocks, (block) => block.lastNumber - block.nextNumber + 1),
    nextNumber: blocks.at(0)?.nextNumber,
  };
}

export async function addNumberBlock(
  tx: Transaction,
  kind: NumberKind,
  { firstNumber, lastNumber }: NumberBlock,
): Promise<void> {
  await tx
    .insert(numberBlocks)
    .values({ kind, nextNumber: firstNumber, lastNumber })
    .onConflictDoNothing();
}

async function takeCounter(tx: Transaction, kind: NumberKind): Promise<number | undefined> {
  const [block] = await listNumberBlocks(tx, kind);
  if (!block) {
    return undefined;
  }
  const isBlock = and(eq(numberBlocks.kind, kind), eq(numberBlocks.lastNumber, block.lastNumber));
  if (block.nextNumber === block.lastNumber) {
    await tx.delete(numberBlocks).where(isBlock);
  } else {
    await tx
      .update(numberBlocks)
      .set({ nextNumber: block.nextNumber + 1 })
      .where(isBlock);
  }
  return block.nextNumber;
}

/** A deleted document counts, because it can be restored. */
async function isNumberInUse(reader: Reader, kind: NumberKind, number: string): Promise<boolean> {
  const table = syncedTables[kind];
  return (await reader.$count(table, eq(table.number, number))) > 0;
}

/**
 * Consumes the lowest reserved number that no document has, or returns undefined if none is left.
 * The caller saves the document in the same transaction, so a failed save consumes nothing.
 */
export async function takeDocumentNumber(
  tx: Transaction,
  kind: NumberKind,
  prefix: string,
): Promise<string | undefined> {
  const counter = await takeCounter(tx, kind);
  if (counter === undefined) {
    return undefined;
  }
  const number = formatDocumentNumber(prefix, counter);
  return (await isNumberInUse(tx, kind, number)) ? takeDocumentNumber(tx, kind, prefix) : number;
}

export async function discardNumberBlocks(tx: Transaction): Promise<void> {
  await tx.delete(numberBlocks);
}

/** The server accepts only a start number above every reserved one, so no block spans it. */
async function discardBlocksBelow(
  tx: Transaction,
  kind: NumberKind,
  startNumber: number,
): Promise<void> {
  await tx
    .delete(numberBlocks)
    .where(and(eq(numberBlocks.kind, kind), lt(numberBlocks.lastNumber, startNumber)));
}

/** Applies a new "Next number" here, and records it in the settings for the other devices. */
export async function saveStartNumber(
  tx: Transaction,
  kind: NumberKind,
  startNumber: number,
): Promise<void> {
  await discardBlocksBelow(tx, kind, startNumber);
  await updateSettings(tx, { numbering: { [`${kind}StartNumber`]: startNumber } });
}

/** Discards the blocks that were reserved before another device changed "Next number". */
export async function discardOutdatedNumberBlocks(tx: Transaction): Promise<void> {
  const { numbering } = await getSettings(tx);
  for (const kind of NUMBER_KINDS) {
    await discardBlocksBelow(tx, kind, numbering[`${kind}StartNumber`] ?? 0);
  }
}
