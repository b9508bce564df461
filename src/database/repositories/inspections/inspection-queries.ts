import { and, desc, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecord, findRecords, getRecord, getRecordColumns } from "@/database/records";
import {
  findClientSnapshot,
  readBusinessSnapshot,
} from "@/database/repositories/billing/document-snapshots";
import { findJobOdometers } from "@/database/repositories/jobs/job-odometers";
import { inspections } from "@/database/schema/diagnostics";
import { jobs } from "@/database/schema/jobs";
import { createVehicleSnapshot } from "@/domain/billing/document-snapshots";
import type { Inspection, InspectionItem, Job, Quote, Vehicle } from "@/domain/entities";
import { createChecklistItems } from "@/domain/inspections/inspection-checklist";
import {
  getInspectionDate,
  type InspectionItemDetail,
  type InspectionKey,
  type InspectionReport,
} from "@/domain/inspections/inspections";
import { RuleError } from "@/domain/rule-error";
import { indexById, selectByIds } from "@/utils/collections";

import { findInspection } from "./inspections";

export interface VehicleInspection {
  vehicle: Vehicle;
  /** Undefined until the first change to the checklist. */
  inspection?: Inspection;
}

export interface InspectionDetail extends VehicleInspection {
  key: InspectionKey;
  job: Job;
  items: InspectionItemDetail[];
  /** The quote made from the findings, unless it is deleted. */
  quote?: Quote;
}

async function attachPhotos(
  reader: Reader,
  items: readonly InspectionItem[],
): Promise<InspectionItemDetail[]> {
  const records = await findRecords(
    reader,
    "photo",
    items.flatMap(({ photoIds }) => photoIds),
  );
  const photosById = indexById(
    records
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ id, data }) => ({ id, remoteId: data.remoteId })),
  );
  return items.map((item) => ({
    ...item,
    photos: item.photoIds.flatMap((id) => photosById.get(id) ?? []),
  }));
}

/** Returns null when the job or the vehicle does not exist. */
export async function findInspectionDetail(
  reader: Reader,
  key: InspectionKey,
): Promise<InspectionDetail | null> {
  const job = await findRecord(reader, "job", key.jobId);
  const vehicle = await findRecord(reader, "vehicle", key.vehicleId);
  if (!job || !vehicle) return null;
  const inspection = await findInspection(reader, key);
  const items = await attachPhotos(reader, inspection?.data.items ?? createChecklistItems());
  const quoteId = inspection?.data.quoteId;
  const quote = quoteId ? await findRecord(reader, "quote", quoteId) : undefined;
  return { key, job, vehicle, inspection, items, quote: quote?.deletedAt ? undefined : quote };
}

/** Lists each of a job's vehicles, in the job's order, with its inspection. */
export async function listJobInspections(
  reader: Reader,
  jobId: string,
): Promise<VehicleInspection[]> {
  const { vehicleIds } = (await getRecord(reader, "job", jobId)).data;
  const vehicles = await findRecords(reader, "vehicle", vehicleIds);
  const records = await reader
    .select(getRecordColumns(inspections))
    .from(inspections)
    .where(and(eq(inspections.jobId, jobId), isNotDeleted(inspections)));
  const inspectionsByVehicleId = new Map(records.map((record) => [record.data.vehicleId, record]));
  return selectByIds(vehicles, vehicleIds).map((vehicle) => ({
    vehicle,
    inspection: inspectionsByVehicleId.get(vehicle.id),
  }));
}

/** Lists a vehicle's inspections, newest first, except those of deleted jobs. */
export function listVehicleInspections(
  reader: Reader,
  vehicleId: string,
  page: Page,
): Promise<Inspection[]> {
  return reader
    .select(getRecordColumns(inspections))
    .from(inspections)
    .innerJoin(jobs, eq(jobs.id, inspections.jobId))
    .where(and(eq(inspections.vehicleId, vehicleId), isNotDeleted(inspections), isNotDeleted(jobs)))
    .orderBy(desc(inspections.createdAt), inspections.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function getInspectionReport(
  reader: Reader,
  key: InspectionKey,
): Promise<InspectionReport> {
  const detail = await findInspectionDetail(reader, key);
  if (!detail?.inspection) throw new RuleError("This inspection was deleted.");
  const { job, vehicle, inspection, items } = detail;
  const odometersByVehicleId = await findJobOdometers(reader, job.id);
  return {
    date: getInspectionDate(inspection),
    business: await readBusinessSnapshot(reader),
    client: await findClientSnapshot(reader, job.data.clientId),
    vehicle: { ...createVehicleSnapshot(vehicle), odometer: odometersByVehicleId.get(vehicle.id) },
    items,
    notes: inspection.data.notes,
  };
}
