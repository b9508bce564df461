import type { NumberKind, SetNextNumberRequest } from "@/api/api-types";
import { reserveNumbers, setNextNumber } from "@/api/numbers-api";
import { getSettings } from "@/database/repositories/settings";
import {
  addNumberBlock,
  getReservedNumbers,
  NUMBER_KINDS,
  saveStartNumber,
} from "@/database/repositories/sync/number-blocks";
import { isSetupComplete } from "@/domain/settings";

import type { SyncContext } from "./sync-context";

/** The size of one block, so a single reservation always restores it. */
const MIN_RESERVED_COUNT = 20;

async function refillNumbersOfKind(
  { database, apiClient }: SyncContext,
  kind: NumberKind,
): Promise<void> {
  const { remainingCount } = await getReservedNumbers(database.reader, kind);
  if (remainingCount < MIN_RESERVED_COUNT) {
    const block = await reserveNumbers(apiClient, kind);
    await database.write((tx) => addNumberBlock(tx, kind, block));
  }
}

export async function refillNumberBlocks(context: SyncContext): Promise<void> {
  // A reservation before set-up would stop the owner from choosing a first number inside it.
  if (!isSetupComplete(await getSettings(context.database.reader))) {
    return;
  }
  for (const kind of NUMBER_KINDS) {
    await refillNumbersOfKind(context, kind);
  }
}

/** Moves the server's counter, then reserves from it, so that this device gets `nextNumber`. */
export async function changeNextNumber(
  context: SyncContext,
  request: SetNextNumberRequest,
): Promise<void> {
  const reserved = await getReservedNumbers(context.database.reader, request.kind);
  // An interrupted set-up repeats its request, which the server would refuse as reserved.
  if (reserved.nextNumber === request.nextNumber) {
    return;
  }
  await setNextNumber(context.apiClient, request);
  await context.database.write((tx) => saveStartNumber(tx, request.kind, request.nextNumber));
  // The change has taken effect. If this reservation fails, the next sync repeats it.
  await refillNumbersOfKind(context, request.kind).catch(() => undefined);
}
