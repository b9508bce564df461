import type { Reader } from "@/database/database";
import { findRecord } from "@/database/records";
import { getClientDefaults, getDefaultScheduledAt, type JobInput } from "@/domain/jobs";

import { findClientDetail } from "./clients";

/** The job to edit, or the records that a new job starts from. */
export interface JobDraftSource {
  jobId?: string;
  clientId?: string;
  vehicleId?: string;
  blueprintId?: string;
}

/** Returns the values that the job form opens with, or null if `jobId` is unknown. */
export async function findJobDraft(
  reader: Reader,
  { jobId, clientId, vehicleId, blueprintId }: JobDraftSource,
  now: Date,
): Promise<Partial<JobInput> | null> {
  if (jobId) {
    const job = await findRecord(reader, "job", jobId);
    return job?.data ?? null;
  }
  const vehicle = vehicleId ? await findRecord(reader, "vehicle", vehicleId) : undefined;
  const ownerId = vehicle?.data.clientId ?? clientId;
  const client = ownerId ? await findClientDetail(reader, ownerId) : null;
  const blueprint = blueprintId ? await findRecord(reader, "blueprint", blueprintId) : undefined;
  return {
    scheduledAt: getDefaultScheduledAt(now),
    poNumber: client?.data.poNumber,
    ...(client && getClientDefaults(client)),
    ...(vehicle && { vehicleIds: [vehicle.id] }),
    ...(blueprint && { blueprintId, title: blueprint.data.title }),
  };
}
