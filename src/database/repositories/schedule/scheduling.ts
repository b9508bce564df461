import { and, inArray, isNull } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { getRecord, getRecordColumns, updateRecord } from "@/database/records";
import { buildJobListItems, type JobListItem } from "@/database/repositories/jobs/jobs";
import { jobs } from "@/database/schema/jobs";
import { countMinutesBetween } from "@/domain/dates";
import type { AppointmentData, JobData } from "@/domain/entities";
import { OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import type { VisitTime } from "@/domain/schedule/calendar";

/** The fields in which a job or an appointment stores its time. */
export type StoredVisitTime =
  | { kind: "job"; id: string; fields: Pick<JobData, "scheduledAt" | "durationMinutes"> }
  | { kind: "appointment"; id: string; fields: Pick<AppointmentData, "start" | "end"> };

/** Changes only the time of a job or an appointment. Returns the previous one, for undo. */
export async function rescheduleVisit(
  tx: Transaction,
  { kind, id, start, end }: VisitTime,
): Promise<StoredVisitTime> {
  if (kind === "appointment") {
    const { data } = await getRecord(tx, kind, id);
    await updateRecord(tx, kind, id, { start, end });
    return { kind, id, fields: { start: data.start, end: data.end } };
  }
  const { scheduledAt, durationMinutes } = (await getRecord(tx, kind, id)).data;
  await updateRecord(tx, kind, id, {
    scheduledAt: start,
    durationMinutes: countMinutesBetween(start, end),
  });
  return { kind, id, fields: { scheduledAt, durationMinutes } };
}

export async function restoreVisitTime(
  tx: Transaction,
  { kind, id, fields }: StoredVisitTime,
): Promise<void> {
  await updateRecord(tx, kind, id, fields);
}

/** Lists the open jobs that have no date: those in progress first, then the oldest. */
export async function listUnscheduledJobs(reader: Reader, page: Page): Promise<JobListItem[]> {
  const jobRecords = await reader
    .select(getRecordColumns(jobs))
    .from(jobs)
    .where(
      and(isNull(jobs.scheduledAt), inArray(jobs.status, OPEN_JOB_STATUSES), isNotDeleted(jobs)),
    )
    .orderBy(jobs.status, jobs.sortAt)
    .limit(page.limit)
    .offset(page.offset);
  return buildJobListItems(reader, jobRecords);
}
