import { eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { findRecords, getRecord } from "@/database/records";
import {
  findClientSnapshot,
  readBusinessSnapshot,
  readVehicleSnapshots,
} from "@/database/repositories/billing/document-snapshots";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type {
  BillToSnapshot,
  BusinessSnapshot,
  MaintenanceTemplateData,
  VehicleSnapshot,
} from "@/domain/entities";
import type {
  MaintenanceRecordInput,
  ServiceSchedule,
} from "@/domain/maintenance/service-intervals";
import { deriveRecordId } from "@/domain/record-ids";
import type { EntityData } from "@/domain/records";

import { listMaintenanceRecords } from "./maintenance-records";
import { listVehicleServices } from "./vehicle-services";

/** A maintenance record, or a job in the same shape. */
export type ServiceHistoryEntry = MaintenanceRecordInput;

export interface ServiceHistory {
  date: LocalDate;
  business: BusinessSnapshot;
  client?: BillToSnapshot;
  vehicle: VehicleSnapshot;
  services: (ServiceSchedule & { template: MaintenanceTemplateData })[];
  records: ServiceHistoryEntry[];
  completedJobs: ServiceHistoryEntry[];
}

/** Maps each of `jobIds` to the data of its `entity` record for the vehicle, if it has one. */
async function findDataByJobId<E extends "vehicleProgress" | "odometerReading">(
  reader: Reader,
  entity: E,
  jobIds: string[],
  vehicleId: string,
): Promise<Map<string | undefined, EntityData<E>>> {
  const jobIdsByRecordId = new Map(
    jobIds.map((jobId) => [deriveRecordId(entity, jobId, vehicleId), jobId]),
  );
  const records = await findRecords(reader, entity, [...jobIdsByRecordId.keys()]);
  const activeRecords = records.filter(({ deletedAt }) => !deletedAt);
  return new Map(activeRecords.map(({ id, data }) => [jobIdsByRecordId.get(id), data]));
}

/** Lists the finished jobs on which the vehicle was not skipped, latest first. */
async function listCompletedJobs(
  reader: Reader,
  vehicleId: string,
): Promise<ServiceHistoryEntry[]> {
  const rows = await reader
    .select({ id: jobs.id, data: jobs.data })
    .from(jobVehicles)
    .innerJoin(jobs, eq(jobs.id, jobVehicles.jobId))
    .where(eq(jobVehicles.vehicleId, vehicleId));
  const jobIds = rows.map(({ id }) => id);
  const progressByJobId = await findDataByJobId(reader, "vehicleProgress", jobIds, vehicleId);
  const readingsByJobId = await findDataByJobId(reader, "odometerReading", jobIds, vehicleId);

  return rows
    .flatMap(({ id, data: { completedAt, title, correction } }) => {
      if (!completedAt || progressByJobId.get(id)?.status === "skipped") return [];
      const odometer = readingsByJobId.get(id)?.odometer ?? 0;
      return { date: toLocalDate(completedAt), service: title, notes: correction, odometer };
    })
    .sort((left, right) => right.date.localeCompare(left.date));
}

export async function getServiceHistory(
  reader: Reader,
  vehicleId: string,
  today: LocalDate,
): Promise<ServiceHistory> {
  const { clientId } = (await getRecord(reader, "vehicle", vehicleId)).data;
  const [vehicle] = await readVehicleSnapshots(reader, [vehicleId]);
  const records = await listMaintenanceRecords(reader, [vehicleId]);
  return {
    date: today,
    business: await readBusinessSnapshot(reader),
    client: await findClientSnapshot(reader, clientId),
    vehicle,
    services: await listVehicleServices(reader, vehicleId),
    records: records.map(({ data }) => data),
    completedJobs: await listCompletedJobs(reader, vehicleId),
  };
}
