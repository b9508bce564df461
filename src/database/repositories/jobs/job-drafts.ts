import type { Reader } from "@/database/database";
import { findRecord, getRecord } from "@/database/records";
import { findClientDetail } from "@/database/repositories/clients/clients";
import { countMinutesBetween, type Instant } from "@/domain/dates";
import type { AppointmentData } from "@/domain/entities";
import { getClientDefaults, getDefaultScheduledAt, type JobInput } from "@/domain/jobs/jobs";

import { findServiceBlueprint } from "./blueprints";

/** The job to edit, or the records that a new job starts from. */
export interface JobDraftSource {
  jobId?: string;
  clientId?: string;
  vehicleId?: string;
  blueprintId?: string;
  /** The service that the job is booked for. */
  maintenanceTemplateId?: string;
  /** The appointment that the new job replaces. */
  appointmentId?: string;
  scheduledAt?: Instant;
}

function getAppointmentDefaults(appointment: AppointmentData): Partial<JobInput> {
  const { title, start, end, address, notes } = appointment;
  return {
    title,
    notes,
    scheduledAt: start,
    durationMinutes: countMinutesBetween(start, end),
    ...(address && { address }),
  };
}

/** Selects the service, and a blueprint that performs that service alone if there is one. */
async function getServiceDefaults(reader: Reader, templateId: string): Promise<Partial<JobInput>> {
  const template = await getRecord(reader, "maintenanceTemplate", templateId);
  const blueprint = await findServiceBlueprint(reader, templateId);
  return {
    title: blueprint?.data.title ?? template.data.name,
    blueprintId: blueprint?.id,
    maintenanceTemplateIds: [templateId],
  };
}

/** Returns the values that the job form opens with, or null if `jobId` is unknown. */
export async function findJobDraft(
  reader: Reader,
  {
    jobId,
    clientId,
    vehicleId,
    blueprintId,
    maintenanceTemplateId,
    appointmentId,
    scheduledAt,
  }: JobDraftSource,
  now: Date,
): Promise<Partial<JobInput> | null> {
  if (jobId) {
    const job = await findRecord(reader, "job", jobId);
    return job?.data ?? null;
  }
  const vehicle = vehicleId ? await findRecord(reader, "vehicle", vehicleId) : undefined;
  const appointment = appointmentId
    ? await findRecord(reader, "appointment", appointmentId)
    : undefined;
  const ownerId = vehicle?.data.clientId ?? appointment?.data.clientId ?? clientId;
  const client = ownerId ? await findClientDetail(reader, ownerId) : null;
  const blueprint = blueprintId ? await findRecord(reader, "blueprint", blueprintId) : undefined;
  return {
    scheduledAt: scheduledAt ?? getDefaultScheduledAt(now),
    poNumber: client?.data.poNumber,
    ...(client && getClientDefaults(client)),
    ...(vehicle && { vehicleIds: [vehicle.id] }),
    ...(blueprint && {
      blueprintId,
      title: blueprint.data.title,
      maintenanceTemplateIds: blueprint.data.maintenanceTemplateIds,
    }),
    ...(maintenanceTemplateId && (await getServiceDefaults(reader, maintenanceTemplateId))),
    ...(appointment && getAppointmentDefaults(appointment.data)),
  };
}
