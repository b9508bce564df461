import type { Reader, Transaction } from "@/database/database";
import { createRecord, deleteRecord, getRecord, updateRecord } from "@/database/records";
import {
  listJobTimeEntries,
  startTimer,
  stopTimer,
} from "@/database/repositories/schedule/time-entries";
import type { Job, TimeEntry } from "@/domain/entities";
import { getJobStatusChanges, isJobDone, type ManualJobStatus } from "@/domain/jobs/jobs";
import { RuleError } from "@/domain/rule-error";
import { isTimerRunning } from "@/domain/schedule/time-entries";

import { attachJobStatuses } from "./invoiced-jobs";
import { reconcileJobMaintenance } from "./job-maintenance";

/** What `revertJobStatus` needs to undo a change. */
export interface JobStatusChange {
  previousJob: Job;
  timelineEventId?: string;
}

/** Completion has no event: the timeline reads it from `completedAt`. */
const STATUS_EVENT_TEXTS = {
  scheduled: "Moved back to scheduled",
  in_progress: "Work started",
  cancelled: "Job cancelled",
} as const;

async function stopJobTimers(tx: Transaction, jobId: string): Promise<void> {
  const entries = await listJobTimeEntries(tx, jobId);
  for (const { id } of entries.filter(isTimerRunning)) {
    await stopTimer(tx, id);
  }
}

/**
 * Stops the job's timers. Unless it is already done, marks it completed and records its services.
 * Every completion goes through here.
 */
export async function completeJob(tx: Transaction, jobId: string): Promise<void> {
  await stopJobTimers(tx, jobId);
  const { data } = await getRecord(tx, "job", jobId);
  if (isJobDone(data.status)) return;
  await updateRecord(
    tx,
    "job",
    jobId,
    getJobStatusChanges(data, "completed", tx.getNow().toISOString()),
  );
  await reconcileJobMaintenance(tx, jobId);
}

async function getUninvoicedJob(reader: Reader, jobId: string): Promise<Job> {
  const [job] = await attachJobStatuses(reader, [await getRecord(reader, "job", jobId)]);
  if (job.status === "invoiced") {
    throw new RuleError("This job is invoiced. Void its invoice before changing its status.");
  }
  return job;
}

export async function setJobStatus(
  tx: Transaction,
  jobId: string,
  status: ManualJobStatus,
): Promise<JobStatusChange> {
  const previousJob = await getUninvoicedJob(tx, jobId);
  if (status === "completed") {
    await completeJob(tx, jobId);
    return { previousJob };
  }

  const now = tx.getNow().toISOString();
  if (status !== "in_progress") await stopJobTimers(tx, jobId);
  await updateRecord(tx, "job", jobId, getJobStatusChanges(previousJob.data, status, now));
  await reconcileJobMaintenance(tx, jobId);
  const event = { jobId, kind: "status", text: STATUS_EVENT_TEXTS[status], at: now };
  const { id: timelineEventId } = await createRecord(tx, "timelineEvent", event);
  return { previousJob, timelineEventId };
}

/** A timer that the change stopped stays stopped. */
export async function revertJobStatus(
  tx: Transaction,
  { previousJob, timelineEventId }: JobStatusChange,
): Promise<void> {
  const job = await getUninvoicedJob(tx, previousJob.id);
  const { status, completedAt, scheduledAt } = previousJob.data;
  await updateRecord(tx, "job", job.id, { status, completedAt, scheduledAt });
  await reconcileJobMaintenance(tx, job.id);
  if (timelineEventId) await deleteRecord(tx, "timelineEvent", timelineEventId);
}

/** Recording work on a job starts it. A job in any other status is left as it is. */
export async function startScheduledJob(tx: Transaction, jobId: string): Promise<void> {
  const [job] = await attachJobStatuses(tx, [await getRecord(tx, "job", jobId)]);
  if (job.status === "scheduled") await setJobStatus(tx, jobId, "in_progress");
}

/** Starts a timer, and with it the job `jobId`. */
export async function startWork(tx: Transaction, jobId: string | undefined): Promise<TimeEntry> {
  if (jobId) await startScheduledJob(tx, jobId);
  return startTimer(tx, jobId);
}
