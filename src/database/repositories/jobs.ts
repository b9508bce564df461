import { and, asc, desc, eq, gte, inArray, lt, ne, type SQL } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import {
  createRecord,
  findRecord,
  findRecords,
  getRecord,
  getRecordColumns,
  updateRecord,
} from "@/database/records";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { searchEntries } from "@/database/schema/search";
import { type LocalDate, toInstantRange } from "@/domain/dates";
import type { Client, Job, JobType, Vehicle } from "@/domain/entities";
import {
  getJobStatusChanges,
  type JobInput,
  type JobStatusFilter,
  type ManualJobStatus,
  OPEN_JOB_STATUSES,
} from "@/domain/jobs";
import { RuleError } from "@/domain/rule-error";
import { indexById } from "@/utils/collections";

import { matchEveryTerm } from "./search-conditions";
import { attachHealthScores, type VehicleListItem } from "./vehicle-health";

export interface JobFilter {
  search?: string;
  status?: JobStatusFilter;
  type?: JobType;
  clientId?: string;
}

/** `client` and `firstVehicle` are undefined until those records have been pulled. */
export interface JobListItem extends Job {
  client?: Client;
  firstVehicle?: Vehicle;
}

export interface JobDetail extends JobListItem {
  vehicles: VehicleListItem[];
}

async function attachClientsAndVehicles(reader: Reader, jobRecords: Job[]): Promise<JobListItem[]> {
  const clientIds = jobRecords.map(({ data }) => data.clientId);
  const vehicleIds = jobRecords.flatMap(({ data }) => data.vehicleIds.slice(0, 1));
  const clientsById = indexById(await findRecords(reader, "client", clientIds));
  const vehiclesById = indexById(await findRecords(reader, "vehicle", vehicleIds));
  return jobRecords.map((job) => ({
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
        matchEveryTerm(search),
      ),
    )
    .orderBy(applyDirection(searchEntries.sortKey), applyDirection(searchEntries.recordId))
    .limit(page.limit)
    .offset(page.offset);
  return attachClientsAndVehicles(reader, jobRecords);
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
  return attachClientsAndVehicles(reader, jobRecords);
}

/** Lists the jobs scheduled on the local `date` in time order, except the cancelled ones. */
export async function listStops(reader: Reader, date: LocalDate): Promise<JobListItem[]> {
  const { startInstant, endInstant } = toInstantRange({ startDate: date, endDate: date });
  const jobRecords = await reader
    .select(getRecordColumns(jobs))
    .from(jobs)
    .where(
      and(
        gte(jobs.scheduledAt, startInstant),
        lt(jobs.scheduledAt, endInstant),
        ne(jobs.status, "cancelled"),
        isNotDeleted(jobs),
      ),
    )
    .orderBy(jobs.scheduledAt, jobs.createdAt);
  return attachClientsAndVehicles(reader, jobRecords);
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
  const client = await findRecord(reader, "client", job.data.clientId);
  const vehiclesById = indexById(await findRecords(reader, "vehicle", job.data.vehicleIds));
  const vehicles = job.data.vehicleIds.flatMap((vehicleId) => vehiclesById.get(vehicleId) ?? []);
  return {
    ...job,
    client,
    vehicles: await attachHealthScores(reader, vehicles, today),
    firstVehicle: vehicles.at(0),
  };
}

/** Updates the job `jobId`, or creates one when it is undefined. */
export async function saveJob(tx: Transaction, input: JobInput, jobId?: string): Promise<Job> {
  if (!jobId) {
    return createRecord(tx, "job", {
      ...input,
      status: "scheduled",
      flatRateLineItems: [],
      maintenanceTemplateIds: [],
    });
  }
  const { data: previous } = await getRecord(tx, "job", jobId);
  if (previous.status === "invoiced" && previous.clientId !== input.clientId) {
    throw new RuleError("This job is invoiced. Void its invoice before changing the client.");
  }
  const coordinateChanges =
    previous.address === input.address ? {} : { lat: undefined, lng: undefined };
  return updateRecord(tx, "job", jobId, { ...input, ...coordinateChanges });
}

async function getUninvoicedJob(reader: Reader, jobId: string): Promise<Job> {
  const job = await getRecord(reader, "job", jobId);
  if (job.data.status === "invoiced") {
    throw new RuleError("This job is invoiced. Void its invoice before changing its status.");
  }
  return job;
}

/** Returns the job as it was before the change, which `revertJobStatus` takes. */
export async function setJobStatus(
  tx: Transaction,
  jobId: string,
  status: ManualJobStatus,
): Promise<Job> {
  const job = await getUninvoicedJob(tx, jobId);
  const changes = getJobStatusChanges(job.data, status, tx.getNow().toISOString());
  await updateRecord(tx, "job", jobId, changes);
  return job;
}

export async function revertJobStatus(tx: Transaction, previous: Job): Promise<void> {
  const job = await getUninvoicedJob(tx, previous.id);
  const { status, completedAt } = previous.data;
  await updateRecord(tx, "job", job.id, { status, completedAt });
}
