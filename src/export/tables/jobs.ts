import { and } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import { attachJobStatuses } from "@/database/repositories/jobs/invoiced-jobs";
import { inspections } from "@/database/schema/diagnostics";
import { jobParts } from "@/database/schema/inventory";
import { jobs, photos, tasks, timelineEvents } from "@/database/schema/jobs";
import type { LocalDate } from "@/domain/dates";
import { calculateLineTotalCents } from "@/domain/document-totals";
import type {
  InspectionItem,
  Job,
  JobPartData,
  JobStatus,
  PhotoData,
  TaskData,
  TimelineEventData,
  VehicleData,
} from "@/domain/entities";
import {
  formatMeasurement,
  getInspectionDate,
  RATING_BADGES,
} from "@/domain/inspections/inspections";
import { JOB_STATUS_LABELS, JOB_TYPE_LABELS } from "@/domain/jobs/jobs";
import { PHOTO_KIND_LABELS } from "@/domain/media/photos";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import type { ExportTable } from "@/export/export-table";
import {
  attachRelatedRecords,
  CLIENT_COLUMN,
  findDataById,
  JOB_COLUMN,
  type RelatedRecords,
  VEHICLE_COLUMN,
} from "@/export/related-records";

type JobRow = Job & RelatedRecords & { status: JobStatus; vehicles: VehicleData[] };

/** A record that is listed under its job. `id` is the job's. */
type JobChildRow<Data> = RelatedRecords & { id: string; data: Data };

type InspectionRow = JobChildRow<InspectionItem> & { date: LocalDate };

const JOB_ORDER = {
  idColumn: jobs.id,
  sortColumn: jobs.sortAt,
  sortKind: "instant",
  condition: isNotDeleted(jobs),
} as const;

async function findJobRows(reader: Reader, ids: string[]): Promise<JobRow[]> {
  const records = await attachJobStatuses(reader, await findRecords(reader, "job", ids));
  const vehicleIds = records.flatMap(({ data }) => data.vehicleIds);
  const vehiclesById = await findDataById(reader, "vehicle", vehicleIds);
  return (await attachRelatedRecords(reader, records)).map((row) => ({
    ...row,
    vehicles: row.data.vehicleIds.flatMap((id) => vehiclesById.get(id) ?? []),
  }));
}

export const jobExportTable: ExportTable<JobRow> = {
  title: "Jobs",
  columns: [
    { header: "Scheduled", kind: "instant", getValue: ({ data }) => data.scheduledAt },
    { header: "Job", kind: "text", getValue: ({ data }) => data.title },
    CLIENT_COLUMN,
    {
      header: "Vehicles",
      kind: "text",
      getValue: ({ vehicles }) => vehicles.map(formatVehicleName).join(", "),
    },
    { header: "Type", kind: "text", getValue: ({ data }) => JOB_TYPE_LABELS[data.type] },
    { header: "Status", kind: "text", getValue: ({ status }) => JOB_STATUS_LABELS[status] },
    { header: "Completed", kind: "instant", getValue: ({ data }) => data.completedAt },
    { header: "Budget", kind: "money", getValue: ({ data }) => data.budgetCents || undefined },
    { header: "Address", kind: "text", getValue: ({ data }) => data.address },
    { header: "PO number", kind: "text", getValue: ({ data }) => data.poNumber },
    { header: "Complaint", kind: "text", getValue: ({ data }) => data.complaint },
    { header: "Cause", kind: "text", getValue: ({ data }) => data.cause },
    { header: "Correction", kind: "text", getValue: ({ data }) => data.correction },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Scheduled", "Job", "Client", "Type", "Status"],
  ...JOB_ORDER,
  findRows: findJobRows,
};

export const taskExportTable: ExportTable<JobChildRow<TaskData>> = {
  title: "Job tasks",
  columns: [
    JOB_COLUMN,
    CLIENT_COLUMN,
    VEHICLE_COLUMN,
    { header: "Task", kind: "text", getValue: ({ data }) => data.title },
    { header: "Done", kind: "boolean", getValue: ({ data }) => data.done },
  ],
  ...JOB_ORDER,
  async findRows(reader, jobIds) {
    const rows = await reader
      .select({ id: tasks.jobId, data: tasks.data })
      .from(tasks)
      .where(and(isOneOf(tasks.jobId, jobIds), isNotDeleted(tasks)))
      .orderBy(tasks.order);
    return attachRelatedRecords(reader, rows);
  },
};

/** The details of each photo, without the image. */
export const photoExportTable: ExportTable<JobChildRow<PhotoData>> = {
  title: "Photo log",
  columns: [
    JOB_COLUMN,
    CLIENT_COLUMN,
    { header: "Taken", kind: "instant", getValue: ({ data }) => data.takenAt },
    { header: "Tag", kind: "text", getValue: ({ data }) => PHOTO_KIND_LABELS[data.kind] },
    { header: "Caption", kind: "text", getValue: ({ data }) => data.caption },
  ],
  ...JOB_ORDER,
  async findRows(reader, jobIds) {
    const rows = await reader
      .select({ id: photos.jobId, data: photos.data })
      .from(photos)
      .where(and(isOneOf(photos.jobId, jobIds), isNotDeleted(photos)))
      .orderBy(photos.createdAt);
    return attachRelatedRecords(reader, rows);
  },
};

export const jobPartExportTable: ExportTable<JobChildRow<JobPartData>> = {
  title: "Parts used",
  columns: [
    { header: "Date", kind: "date", getValue: ({ data }) => data.date },
    JOB_COLUMN,
    CLIENT_COLUMN,
    VEHICLE_COLUMN,
    { header: "Part", kind: "text", getValue: ({ data, part }) => data.name ?? part?.name },
    {
      header: "Part number",
      kind: "text",
      getValue: ({ data, part }) => data.partNumber ?? part?.partNumber,
    },
    { header: "Quantity", kind: "decimal", getValue: ({ data }) => data.qty },
    { header: "Cost", kind: "money", getValue: ({ data }) => data.unitCostCents },
    { header: "Price", kind: "money", getValue: ({ data }) => data.unitPriceCents },
    { header: "Amount", kind: "money", getValue: ({ data }) => calculateLineTotalCents(data) },
  ],
  pdfHeaders: ["Job", "Client", "Part", "Quantity", "Cost", "Amount"],
  ...JOB_ORDER,
  async findRows(reader, jobIds) {
    const rows = await reader
      .select({ id: jobParts.jobId, data: jobParts.data })
      .from(jobParts)
      .where(and(isOneOf(jobParts.jobId, jobIds), isNotDeleted(jobParts)))
      .orderBy(jobParts.createdAt);
    return attachRelatedRecords(reader, rows);
  },
};

export const timelineExportTable: ExportTable<JobChildRow<TimelineEventData>> = {
  title: "Job timelines",
  columns: [
    { header: "Time", kind: "instant", getValue: ({ data }) => data.at },
    JOB_COLUMN,
    CLIENT_COLUMN,
    { header: "Entry", kind: "text", getValue: ({ data }) => data.text },
  ],
  ...JOB_ORDER,
  async findRows(reader, jobIds) {
    const rows = await reader
      .select({ id: timelineEvents.jobId, data: timelineEvents.data })
      .from(timelineEvents)
      .where(and(isOneOf(timelineEvents.jobId, jobIds), isNotDeleted(timelineEvents)))
      .orderBy(timelineEvents.at);
    return attachRelatedRecords(reader, rows);
  },
};

export const inspectionExportTable: ExportTable<InspectionRow> = {
  title: "Inspections",
  columns: [
    { header: "Date", kind: "date", getValue: ({ date }) => date },
    JOB_COLUMN,
    CLIENT_COLUMN,
    VEHICLE_COLUMN,
    { header: "Section", kind: "text", getValue: ({ data }) => data.section },
    { header: "Item", kind: "text", getValue: ({ data }) => data.name },
    {
      header: "Rating",
      kind: "text",
      getValue: ({ data }) => data.rating && RATING_BADGES[data.rating].label,
    },
    { header: "Measurement", kind: "text", getValue: ({ data }) => formatMeasurement(data) },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Date", "Client", "Vehicle", "Item", "Rating", "Measurement"],
  ...JOB_ORDER,
  async findRows(reader, jobIds) {
    const rows = await reader
      .select({ id: inspections.jobId, data: inspections.data, createdAt: inspections.createdAt })
      .from(inspections)
      .where(and(isOneOf(inspections.jobId, jobIds), isNotDeleted(inspections)))
      .orderBy(inspections.createdAt);
    return (await attachRelatedRecords(reader, rows)).flatMap((row) => {
      const date = getInspectionDate(row);
      return row.data.items.map((item) => ({ ...row, date, data: item }));
    });
  },
};
