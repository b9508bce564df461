import { eq } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { findRecords } from "@/database/records";
import { calendarMirror } from "@/database/schema/calendar-mirror";
import type { Instant } from "@/domain/dates";

type MirrorState = "enabled" | "disabling" | "disabled";

const ROW_ID = 1;

export async function getMirrorState(reader: Reader): Promise<MirrorState> {
  const [row] = await reader.select().from(calendarMirror);
  if (!row) return "disabled";
  return row.isEnabled ? "enabled" : "disabling";
}

export async function setMirrorEnabled(tx: Transaction, isEnabled: boolean): Promise<void> {
  await tx
    .insert(calendarMirror)
    .values({ id: ROW_ID, isEnabled })
    .onConflictDoUpdate({ target: calendarMirror.id, set: { isEnabled } });
}

/** Has no effect if mirroring was enabled again during the removal. */
export async function markEventsRemoved(tx: Transaction): Promise<void> {
  await tx.delete(calendarMirror).where(eq(calendarMirror.isEnabled, false));
}

/** Maps each of `visitIds` that this device holds, even as a deleted record, to its `updatedAt`. */
export async function findVisitUpdateTimes(
  reader: Reader,
  visitIds: string[],
): Promise<Map<string, Instant>> {
  const records = [
    ...(await findRecords(reader, "job", visitIds)),
    ...(await findRecords(reader, "appointment", visitIds)),
  ];
  return new Map(records.map(({ id, updatedAt }) => [id, updatedAt]));
}
