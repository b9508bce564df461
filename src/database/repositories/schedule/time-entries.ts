import { and, eq, isNull, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { definePreparedQuery } from "@/database/prepared-query";
import { createRecord, getRecord, getRecordColumns, updateRecord } from "@/database/records";
import { getSettings } from "@/database/repositories/settings";
import { timeEntries } from "@/database/schema/time";
import type { TimeEntry } from "@/domain/entities";
import { RuleError } from "@/domain/rule-error";
import {
  calculateEnd,
  getDefaultTimeTerms,
  getStopChanges,
  type TimeEntryInput,
} from "@/domain/schedule/time-entries";

/** Lists the running timers, oldest first. Offline devices can each have started one. */
export function listRunningTimers(reader: Reader): Promise<TimeEntry[]> {
  return reader
    .select(getRecordColumns(timeEntries))
    .from(timeEntries)
    .where(and(isNull(timeEntries.end), isNotDeleted(timeEntries)))
    .orderBy(timeEntries.start);
}

const selectJobTimeEntries = definePreparedQuery((reader) =>
  reader
    .select(getRecordColumns(timeEntries))
    .from(timeEntries)
    .where(and(eq(timeEntries.jobId, sql.placeholder("jobId")), isNotDeleted(timeEntries)))
    .orderBy(timeEntries.start),
);

/** Lists a job's time entries, oldest first, running timers included. */
export function listJobTimeEntries(reader: Reader, jobId: string): Promise<TimeEntry[]> {
  return selectJobTimeEntries(reader, { jobId });
}

/** Does nothing to a timer that has already stopped. */
export async function stopTimer(tx: Transaction, entryId: string): Promise<void> {
  const { data } = await getRecord(tx, "timeEntry", entryId);
  if (data.end !== undefined) return;
  await updateRecord(
    tx,
    "timeEntry",
    entryId,
    getStopChanges(data.start, tx.getNow().toISOString()),
  );
}

/** Stops every known timer, then starts one. Without `jobId` it measures general time. */
export async function startTimer(tx: Transaction, jobId?: string): Promise<TimeEntry> {
  for (const { id } of await listRunningTimers(tx)) {
    await stopTimer(tx, id);
  }
  return createRecord(tx, "timeEntry", {
    ...getDefaultTimeTerms(jobId, await getSettings(tx)),
    jobId,
    start: tx.getNow().toISOString(),
    minutes: 0,
  });
}

/** Updates the entry `entryId`, or creates one when it is undefined. */
export async function saveTimeEntry(
  tx: Transaction,
  { minutes, ...fields }: TimeEntryInput,
  entryId?: string,
): Promise<TimeEntry> {
  if (!entryId) {
    const duration = { minutes: minutes ?? 0, end: calculateEnd(fields.start, minutes ?? 0) };
    return createRecord(tx, "timeEntry", { ...fields, ...duration });
  }

  const { data: previous } = await getRecord(tx, "timeEntry", entryId);
  // Another device can stop a timer while its form is open, and the save must not restart it.
  const end = minutes === undefined ? previous.end : calculateEnd(fields.start, minutes);
  if (end === undefined && fields.start > tx.getNow().toISOString()) {
    throw new RuleError("A running timer can't start in the future. Pick an earlier time.");
  }
  return updateRecord(tx, "timeEntry", entryId, {
    ...fields,
    ...(end !== undefined && getStopChanges(fields.start, end)),
  });
}
