import { and, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { deleteRecord, findRecord, getRecord, saveRecord, updateRecord } from "@/database/records";
import { listJobMaintenanceRecords } from "@/database/repositories/maintenance/maintenance-records";
import { odometerReadings } from "@/database/schema/vehicles";
import { toLocalDate } from "@/domain/dates";
import { deriveRecordId } from "@/domain/record-ids";

/** Maps each vehicle's id to the miles read on the job `jobId`. */
export async function findJobOdometers(
  reader: Reader,
  jobId: string,
): Promise<Map<string, number>> {
  const rows = await reader
    .select({ data: odometerReadings.data })
    .from(odometerReadings)
    .where(and(eq(odometerReadings.jobId, jobId), isNotDeleted(odometerReadings)));
  return new Map(rows.map(({ data }) => [data.vehicleId, data.odometer]));
}

/** Copies a changed reading to the maintenance records that the job has already written. */
async function updateRecordOdometers(
  tx: Transaction,
  { jobId, vehicleId }: { jobId: string; vehicleId: string },
  odometer: number,
): Promise<void> {
  const records = await listJobMaintenanceRecords(tx, jobId);
  for (const { id } of records.filter(
    ({ data, deletedAt }) => data.vehicleId === vehicleId && !deletedAt,
  )) {
    await updateRecord(tx, "maintenanceRecord", id, { odometer });
  }
}

/** A corrected reading keeps its date, so that readings taken since then still win. */
export async function saveJobOdometer(
  tx: Transaction,
  { jobId, vehicleId }: { jobId: string; vehicleId: string },
  odometer: number | undefined,
): Promise<void> {
  const id = deriveRecordId("odometerReading", jobId, vehicleId);
  const previous = await findRecord(tx, "odometerReading", id);
  const previousOdometer = previous?.deletedAt ? undefined : previous?.data.odometer;
  if (odometer === previousOdometer) return;
  await updateRecordOdometers(tx, { jobId, vehicleId }, odometer ?? 0);
  if (odometer === undefined) {
    await deleteRecord(tx, "odometerReading", id);
    return;
  }
  const { data: job } = await getRecord(tx, "job", jobId);
  const date = previous?.data.date ?? toLocalDate(job.completedAt ?? tx.getNow());
  await saveRecord(tx, "odometerReading", id, { jobId, vehicleId, date, odometer });
}
