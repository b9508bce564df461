import { and, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { findRecords, getRecord, type RecordWrite, writeRecords } from "@/database/records";
import { listJobMaintenanceRecords } from "@/database/repositories/maintenance/maintenance-records";
import { vehicleProgress } from "@/database/schema/jobs";
import { toLocalDate } from "@/domain/dates";
import type { Job } from "@/domain/entities";
import { deriveRecordId } from "@/domain/record-ids";
import { indexById } from "@/utils/collections";

import { findJobOdometers } from "./job-odometers";

/** The job's vehicles that were not skipped. */
export async function listServicedVehicleIds(reader: Reader, job: Job): Promise<string[]> {
  const rows = await reader
    .select({ data: vehicleProgress.data })
    .from(vehicleProgress)
    .where(and(eq(vehicleProgress.jobId, job.id), isNotDeleted(vehicleProgress)));
  const statuses = new Map(rows.map(({ data }) => [data.vehicleId, data.status]));
  return job.data.vehicleIds.filter((vehicleId) => statuses.get(vehicleId) !== "skipped");
}

async function listExpectedRecords(
  reader: Reader,
  jobId: string,
): Promise<RecordWrite<"maintenanceRecord">[]> {
  const job = await getRecord(reader, "job", jobId);
  const { completedAt, maintenanceTemplateIds } = job.data;
  if (!completedAt) return [];

  const templates = await findRecords(reader, "maintenanceTemplate", maintenanceTemplateIds);
  const activeTemplates = templates.filter(
    ({ deletedAt }) => !deletedAt || deletedAt > completedAt,
  );
  const odometers = await findJobOdometers(reader, jobId);
  const vehicleIds = await listServicedVehicleIds(reader, job);
  return vehicleIds.flatMap((vehicleId) =>
    activeTemplates.map(({ id: templateId, data: { service } }) => ({
      id: deriveRecordId("maintenanceRecord", jobId, vehicleId, templateId),
      data: {
        jobId,
        vehicleId,
        templateId,
        service,
        date: toLocalDate(completedAt),
        odometer: odometers.get(vehicleId) ?? 0,
      },
    })),
  );
}

/**
 * Gives a completed job one record per service and serviced vehicle, and any other job none. A
 * record that already exists is not rewritten, so the owner's corrections to it stay.
 */
export async function reconcileJobMaintenance(tx: Transaction, jobId: string): Promise<void> {
  const expectedRecords = await listExpectedRecords(tx, jobId);
  const storedRecords = await listJobMaintenanceRecords(tx, jobId);
  const expectedById = indexById(expectedRecords);
  const storedById = indexById(storedRecords);

  const additions = expectedRecords
    .filter(({ id }) => storedById.get(id)?.deletedAt !== null)
    .map(({ id, data }) => ({ id, data: { ...data, notes: storedById.get(id)?.data.notes } }));
  const deletions = storedRecords
    .filter(({ id, deletedAt }) => !deletedAt && !expectedById.has(id))
    .map(({ id, data }) => ({ id, data, isDeleted: true }));
  const writes = [...additions, ...deletions];
  if (writes.length > 0) await writeRecords(tx, "maintenanceRecord", writes);
}
