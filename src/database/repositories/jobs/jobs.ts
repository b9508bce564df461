import { and, asc, desc, eq, inArray, type SQL } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecord, findRecords, getRecordColumns } from "@/database/records";
import { matchEveryTermWithRelated } from "@/database/repositories/search-conditions";
import {
  attachHealthScores,
  type VehicleListItem,
} from "@/database/repositories/vehicles/vehicle-health";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { searchEntries } from "@/database/schema/search";
import type { LocalDate } from "@/domain/dates";
import type { Client, Job, JobStatus, JobType, Vehicle } from "@/domain/entities";
import { type JobStatusFilter, OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import { indexById, selectByIds } from "@/utils/collections";

import { attachJobStatuses } from "./invoiced-jobs";

export interface JobFilter {
  search?: string;
  status?: JobStatusFilter;
  type?: JobType;
  clientId?: string;
}

/** `client` and `firstVehicle` are undefined until those records have been pulled. */
export interface JobListItem extends Job {
  /** Unlike `data.status`, this accounts for the job's invoices. */
  status: JobStatus;
  client?: Client;
  firstVehicle?: Vehicle;
}

export interface JobDetail extends JobListItem {
  vehicles: VehicleListItem[];
}

export async function buildJobListItems(reader: Reader, jobRecords: Job[]): Promise<JobListItem[]> {
  const clientIds = jobRecords.map(({ data }) => data.clientId);
  const vehicleIds = jobRecords.flatMap(({ data }) => data.vehicleIds.slice(0, 1));
  const clientsById = indexById(await findRecords(reader, "client", clientIds));
  const vehiclesById = indexById(await findRecords(reader, "vehicle", vehicleIds));
  return (await attachJobStatuses(reader, jobRecords)).map((job) => ({
    ...job,
    client: clientsById.get(job.data.clientId),
    firstVehicle: vehiclesById.get(job.data.vehicleIds[0]),
  }));
}

function matchStatus(status: JobStatusFilter): SQL | undefined {
  if (status === "all") return undefined;
  return inArray(searchEntries.status, status === "open" ? OPEN_JOB_STATUSES : [status]);
}

/** Lists open jobs earliest first, and jobs of any other status latest first. */
export async function listJobs(
  reader: Reader,
  { search = "", status = "all", type, clientId }: JobFilter,
  page: Page,
): Promise<JobListItem[]> {
  const applyDirection = status === "open" ? asc : desc;
  const jobRecords = await reader
    .select(getRecordColumns(jobs))
    .from(searchEntries)
    .innerJoin(jobs, eq(jobs.id, searchEntries.recordId))
    .where(
      and(
        eq(searchEntries.entity, "job"),
        clientId ? eq(searchEntries.clientId, clientId) : undefined,
        matchStatus(status),
        type && eq(searchEntries.type, type),
        matchEveryTermWithRelated(search, "client"),
      ),
    )
    .orderBy(applyDirection(searchEntries.sortKey), applyDirection(searchEntries.recordId))
    .limit(page.limit)
    .offset(page.offset);
  return buildJobListItems(reader, jobRecords);
}

/** Lists the jobs that include the vehicle `vehicleId`, latest first. */
export async function listVehicleJobs(
  reader: Reader,
  vehicleId: string,
  page: Page,
): Promise<JobListItem[]> {
  const jobRecords = await reader
    .select(getRecordColumns(jobs))
    .from(jobVehicles)
    .innerJoin(jobs, eq(jobs.id, jobVehicles.jobId))
    .where(eq(jobVehicles.vehicleId, vehicleId))
    .orderBy(desc(jobs.sortAt), desc(jobs.id))
    .limit(page.limit)
    .offset(page.offset);
  return buildJobListItems(reader, jobRecords);
}

export async function hasJobs(reader: Reader): Promise<boolean> {
  const rows = await reader.select({ id: jobs.id }).from(jobs).where(isNotDeleted(jobs)).limit(1);
  return rows.length > 0;
}

export async function findJobDetail(
  reader: Reader,
  jobId: string,
  today: LocalDate,
): Promise<JobDetail | null> {
  const job = await findRecord(reader, "job", jobId);
  if (!job || job.deletedAt) return null;
  const [listItem] = await buildJobListItems(reader, [job]);
  const { vehicleIds } = job.data;
  const vehicles = selectByIds(await findRecords(reader, "vehicle", vehicleIds), vehicleIds);
  return { ...listItem, vehicles: await attachHealthScores(reader, vehicles, today) };
}
