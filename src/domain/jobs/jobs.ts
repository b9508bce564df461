import dayjs from "dayjs";

import type { VehicleSummary } from "@/domain/clients/clients";
import type { Instant } from "@/domain/dates";
import { calculateSubtotalCents } from "@/domain/document-totals";
import type {
  BlueprintData,
  Client,
  JobData,
  JobStatus,
  JobType,
  LineItem,
} from "@/domain/entities";
import { formatMoney } from "@/domain/money";

/** The fields of a job that its form edits. */
export type JobInput = Pick<
  JobData,
  | "clientId"
  | "vehicleIds"
  | "type"
  | "title"
  | "blueprintId"
  | "budgetCents"
  | "scheduledAt"
  | "durationMinutes"
  | "address"
  | "poNumber"
  | "notes"
> & {
  /** When absent, the job takes its blueprint's. */
  maintenanceTemplateIds?: string[];
};

/** The account of a repair that is printed for the client. */
export type RepairNotes = Pick<JobData, "complaint" | "cause" | "correction">;

export const REPAIR_NOTE_FIELDS = [
  { name: "complaint", label: "Complaint", prompt: "What the client noticed" },
  { name: "cause", label: "Cause", prompt: "What you found" },
  { name: "correction", label: "Correction", prompt: "What you did about it" },
] as const satisfies { name: keyof RepairNotes; label: string; prompt: string }[];

export const JOB_TYPES = [
  "standard",
  "custom",
  "fleet_service",
  "fleet_ops",
] as const satisfies JobType[];

export const JOB_TYPE_LABELS: Record<JobType, string> = {
  standard: "Standard Service",
  custom: "Custom Work",
  fleet_service: "Fleet Service",
  fleet_ops: "Fleet Operations",
};

export const JOB_STATUSES: JobStatus[] = [
  "scheduled",
  "in_progress",
  "completed",
  "invoiced",
  "cancelled",
];

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  scheduled: "Scheduled",
  in_progress: "In progress",
  completed: "Completed",
  invoiced: "Invoiced",
  cancelled: "Cancelled",
};

export const OPEN_JOB_STATUSES: JobStatus[] = ["scheduled", "in_progress"];

export type JobStatusFilter = JobStatus | "open" | "all";

/** A job enters and leaves "invoiced" only through its invoices. */
export type ManualJobStatus = Exclude<JobStatus, "invoiced">;

/** The statuses that the user can move a job to from each status. */
export const JOB_STATUS_TRANSITIONS: Record<JobStatus, ManualJobStatus[]> = {
  scheduled: ["in_progress", "completed", "cancelled"],
  in_progress: ["completed", "scheduled", "cancelled"],
  completed: ["in_progress", "cancelled"],
  invoiced: [],
  cancelled: ["scheduled"],
};

export function isFleetType(type: JobType): boolean {
  return type === "fleet_service" || type === "fleet_ops";
}

export function usesBlueprint(type: JobType): boolean {
  return type === "standard" || type === "fleet_service";
}

/** A job that is not cancelled is invoiced exactly while it has an invoice that is not void. */
export function deriveJobStatus(
  storedStatus: JobStatus,
  { hasInvoice }: { hasInvoice: boolean },
): JobStatus {
  if (storedStatus === "cancelled") return storedStatus;
  if (hasInvoice) return "invoiced";
  return storedStatus === "invoiced" ? "completed" : storedStatus;
}

export function isJobDone(status: JobStatus): boolean {
  return status === "completed" || status === "invoiced";
}

/**
 * The changes that move `job` to `status`. `completedAt` is present exactly while a job is done.
 * Starting a job without a date schedules it for `now`, which puts it on Today.
 */
export function getJobStatusChanges(
  job: JobData,
  status: JobStatus,
  now: Instant,
): Pick<JobData, "status" | "completedAt" | "scheduledAt"> {
  return {
    status,
    completedAt: isJobDone(status) ? (job.completedAt ?? now) : undefined,
    scheduledAt: job.scheduledAt ?? (status === "in_progress" ? now : undefined),
  };
}

/** What a job takes from its client: the address, and the vehicle if there is only one. */
export function getClientDefaults(
  client: Client & VehicleSummary,
): Pick<JobInput, "clientId" | "vehicleIds" | "address"> {
  const onlyVehicle = client.vehicleCount === 1 ? client.featuredVehicle : undefined;
  return {
    clientId: client.id,
    vehicleIds: onlyVehicle ? [onlyVehicle.id] : [],
    address: client.data.address ?? "",
  };
}

/** The time suggested for a new job: the next full hour, but never later than today. */
export function getDefaultScheduledAt(now: Date): Instant {
  const currentHour = dayjs(now).startOf("hour");
  const nextHour = currentHour.add(1, "hour");
  return (nextHour.isSame(now, "day") ? nextHour : currentHour).toISOString();
}

/** The fields of a blank job, to which a caller adds at least a client and a title. */
export function createDefaultJobData(now: Date): Omit<JobData, "clientId" | "title"> {
  return {
    vehicleIds: [],
    type: "custom",
    status: "scheduled",
    budgetCents: 0,
    scheduledAt: getDefaultScheduledAt(now),
    address: "",
    flatRateLineItems: [],
    maintenanceTemplateIds: [],
  };
}

/** A blueprint's duration is for one vehicle, and Fleet Service repeats it for each. */
export function estimateDurationMinutes(
  job: Pick<JobData, "type" | "vehicleIds">,
  blueprint: BlueprintData | undefined,
): number | undefined {
  const repeatCount = job.type === "fleet_service" ? Math.max(job.vehicleIds.length, 1) : 1;
  return blueprint?.durationMinutes ? blueprint.durationMinutes * repeatCount : undefined;
}

/** "$89.00 flat rate", or undefined when there are no flat-rate lines. */
export function formatFlatRate(
  flatRateLineItems: readonly LineItem[],
  type: JobType,
): string | undefined {
  if (flatRateLineItems.length === 0) return undefined;
  const price = formatMoney(calculateSubtotalCents(flatRateLineItems));
  return type === "fleet_service" ? `${price} per vehicle` : `${price} flat rate`;
}
