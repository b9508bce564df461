import type { Coordinates } from "@/domain/coordinates";
import type { Instant } from "@/domain/dates";
import type { Appointment, Job, JobStatus } from "@/domain/entities";
import type { SyncState } from "@/domain/records";

import { calculateEnd } from "./time-entries";

/** The length of a visit whose job has no `durationMinutes`. */
export const DEFAULT_VISIT_MINUTES = 60;

/** A booked time at a client: a job's own, or an appointment. */
export interface Visit {
  /** The id of the job or appointment that stores the time. */
  id: string;
  kind: "job" | "appointment";
  title: string;
  start: Instant;
  end: Instant;
  clientId: string;
  /** Undefined for an appointment that belongs to no job. */
  jobId?: string;
  /** Empty if there is none. */
  address: string;
  coordinates?: Coordinates;
  /** Always "scheduled" for an appointment. */
  status: JobStatus;
  syncState: SyncState;
}

type VisitSite = Pick<Visit, "address" | "coordinates">;

function toVisitSite({ address, lat, lng }: Partial<Coordinates & { address: string }>): VisitSite {
  return {
    address: address ?? "",
    coordinates: lat === undefined || lng === undefined ? undefined : { lat, lng },
  };
}

/** Undefined if `job` is not scheduled. */
export function toJobVisit(job: Job & { status: JobStatus }): Visit | undefined {
  const { title, clientId, scheduledAt, durationMinutes } = job.data;
  if (!scheduledAt) return undefined;
  return {
    id: job.id,
    kind: "job",
    title,
    start: scheduledAt,
    end: calculateEnd(scheduledAt, durationMinutes || DEFAULT_VISIT_MINUTES),
    clientId,
    jobId: job.id,
    ...toVisitSite(job.data),
    status: job.status,
    syncState: job.syncState,
  };
}

/** An appointment without a title or an address takes that of its `job`. */
export function toAppointmentVisit({ id, data, syncState }: Appointment, job?: Job): Visit {
  return {
    id,
    kind: "appointment",
    title: data.title || job?.data.title || "Appointment",
    start: data.start,
    end: data.end,
    clientId: data.clientId,
    jobId: data.jobId,
    ...toVisitSite(job && !data.address ? job.data : data),
    status: "scheduled",
    syncState,
  };
}
