import { and, gte, lt, ne } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords, getRecordColumns } from "@/database/records";
import { buildJobListItems, type JobListItem } from "@/database/repositories/jobs/jobs";
import { invoices } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { geocodes } from "@/database/schema/geocodes";
import { jobs } from "@/database/schema/jobs";
import { appointments } from "@/database/schema/schedule";
import { vehicles } from "@/database/schema/vehicles";
import { addDays, type DateRange, type InstantRange, toInstantRange } from "@/domain/dates";
import type { Client } from "@/domain/entities";
import { toAppointmentVisit, toJobVisit, type Visit } from "@/domain/schedule/visits";
import { indexById } from "@/utils/collections";

import { findGeocodes } from "./geocodes";

/** Bounds the index scan for visits that begin before a range and reach into it. */
const MAX_VISIT_DAYS = 7;

export const visitTables = [jobs, appointments, clients, vehicles, invoices, geocodes];

/** `client` and `job` are undefined until those records have been pulled. */
export interface VisitListItem extends Visit {
  client?: Client;
  job?: JobListItem;
  /** True once the geocoder has reported no match for `address`. */
  isAddressUnknown?: boolean;
}

async function listJobVisits(reader: Reader, starts: InstantRange): Promise<VisitListItem[]> {
  const jobRecords = await reader
    .select(getRecordColumns(jobs))
    .from(jobs)
    .where(
      and(
        gte(jobs.scheduledAt, starts.startInstant),
        lt(jobs.scheduledAt, starts.endInstant),
        ne(jobs.status, "cancelled"),
        isNotDeleted(jobs),
      ),
    )
    .orderBy(jobs.scheduledAt, jobs.createdAt);
  return (await buildJobListItems(reader, jobRecords)).flatMap((job) => {
    const visit = toJobVisit(job);
    return visit ? { ...visit, job, client: job.client } : [];
  });
}

async function listAppointmentVisits(
  reader: Reader,
  starts: InstantRange,
): Promise<VisitListItem[]> {
  const records = await reader
    .select(getRecordColumns(appointments))
    .from(appointments)
    .where(
      and(
        gte(appointments.start, starts.startInstant),
        lt(appointments.start, starts.endInstant),
        isNotDeleted(appointments),
      ),
    )
    .orderBy(appointments.start, appointments.createdAt);
  const jobIds = records.flatMap(({ data }) => data.jobId ?? []);
  const jobRecords = await findRecords(reader, "job", jobIds);
  const jobsById = indexById(await buildJobListItems(reader, jobRecords));
  const clientIds = records.map(({ data }) => data.clientId);
  const clientsById = indexById(await findRecords(reader, "client", clientIds));

  return records.flatMap((appointment) => {
    const { jobId, clientId } = appointment.data;
    const job = jobId ? jobsById.get(jobId) : undefined;
    if (job?.deletedAt || job?.status === "cancelled") return [];
    return { ...toAppointmentVisit(appointment, job), job, client: clientsById.get(clientId) };
  });
}

async function attachGeocodes(reader: Reader, visits: VisitListItem[]): Promise<VisitListItem[]> {
  const addresses = visits.map(({ address }) => address);
  const geocodesByAddress = await findGeocodes(reader, addresses);
  return visits.map((visit) => {
    const geocode = geocodesByAddress.get(visit.address);
    if (visit.coordinates || !geocode) return visit;
    const { coordinates } = geocode;
    return coordinates ? { ...visit, coordinates } : { ...visit, isAddressUnknown: true };
  });
}

/**
 * Lists the jobs and appointments that overlap `range`, in time order. A cancelled or deleted job
 * is omitted together with its appointments.
 */
export async function listVisits(reader: Reader, range: DateRange): Promise<VisitListItem[]> {
  const { startInstant } = toInstantRange(range);
  const starts = toInstantRange({ ...range, startDate: addDays(range.startDate, -MAX_VISIT_DAYS) });
  const visits = [
    ...(await listJobVisits(reader, starts)),
    ...(await listAppointmentVisits(reader, starts)),
  ]
    .filter(({ end }) => end > startInstant)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  return attachGeocodes(reader, visits);
}
