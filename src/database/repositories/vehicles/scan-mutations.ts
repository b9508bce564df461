import { eq } from "drizzle-orm";

import type { Transaction } from "@/database/database";
import { deleteRecords, getRecord, saveRecord, updateRecord } from "@/database/records";
import { findJobDraft } from "@/database/repositories/jobs/job-drafts";
import { createJob } from "@/database/repositories/jobs/job-mutations";
import { addTasks, listJobTasks } from "@/database/repositories/jobs/tasks";
import { tasks } from "@/database/schema/jobs";
import type { DiagnosticScanData, Job } from "@/domain/entities";
import { createDefaultJobData } from "@/domain/jobs/jobs";
import {
  createCodeTasks,
  formatDiagnosisTitle,
  listScanCodes,
  type ScanDraft,
  subtractScanCodes,
} from "@/domain/obd/scans";

import { findScanJob, listScans } from "./scans";

/** Saves a scan and adds a task per code to its job. Returns that job, or null if there is none. */
export async function saveScan(tx: Transaction, { id, data }: ScanDraft): Promise<Job | null> {
  const job = await findScanJob(tx, data, tx.getNow());
  await saveRecord(tx, "diagnosticScan", id, { ...data, jobId: job?.id });
  if (job) await addTasks(tx, job.id, createCodeTasks(listScanCodes(data), data.vehicleId));
  return job;
}

/** Creates a job that has a task per code, and saves the scan on it. */
export async function createJobFromScan(tx: Transaction, { id, data }: ScanDraft): Promise<Job> {
  const vehicle = await getRecord(tx, "vehicle", data.vehicleId);
  const job = await createJob(tx, {
    ...createDefaultJobData(tx.getNow()),
    ...(await findJobDraft(tx, { vehicleId: vehicle.id }, tx.getNow())),
    clientId: vehicle.data.clientId,
    title: formatDiagnosisTitle(listScanCodes(data)),
  });
  await saveScan(tx, { id, data: { ...data, jobId: job.id } });
  return job;
}

/** Deletes the unfinished tasks for the codes of `previous` that no scan on the job has any longer. */
async function deleteObsoleteTasks(
  tx: Transaction,
  jobId: string,
  previous: DiagnosticScanData,
): Promise<void> {
  const { vehicleId } = previous;
  const jobScans = await listScans(tx, { vehicleId, jobId });
  const obsoleteCodes = subtractScanCodes(
    previous,
    jobScans.map(({ data }) => data),
  );
  const obsoleteTasks = (await listJobTasks(tx, jobId, eq(tasks.vehicleId, vehicleId))).filter(
    ({ data }) => !data.done && obsoleteCodes.some((code) => code === data.troubleCode),
  );
  await deleteRecords(tx, "task", obsoleteTasks);
}

/** Corrects a saved scan. The tasks on its job follow the codes that were added or removed. */
export async function updateScan(
  tx: Transaction,
  scanId: string,
  changes: Partial<DiagnosticScanData>,
): Promise<void> {
  const { data: previous } = await getRecord(tx, "diagnosticScan", scanId);
  const { data } = await updateRecord(tx, "diagnosticScan", scanId, changes);
  if (!data.jobId) return;
  await addTasks(
    tx,
    data.jobId,
    createCodeTasks(subtractScanCodes(data, [previous]), data.vehicleId),
  );
  await deleteObsoleteTasks(tx, data.jobId, previous);
}
