import type { Reader } from "@/database/database";
import { findRecord } from "@/database/records";
import { getClientDefaults, getDefaultScheduledAt, type JobInput } from "@/domain/jobs";

import { findClientDetail } from "./clients";

/** The job to edit, or the client or vehicle that a new job is for. */
export interface JobDraftSource {
  jobId?: string;
  clientId?: string;
  vehicleId?: string;
}

/** Returns the values that the job form opens with, or null if `jobId` is unknown. */
export async function findJobDraft(
  reader: Reader,
  { jobId, clientId, vehicleId }: JobDraftSource,
  now: Date,
): Promise<Partial<JobInput> | null> {
  if (jobId) {
    const job = await findRecord(reader, "job", jobId);
    return job?.data ?? null;
  }
  const vehicle = vehicleId ? await findRecord(reader, "vehicle", vehicleId) : undefined;
  const ownerId = vehicle?.data.clientId ?? clientId;
  const client = ownerId ? await findClientDetail(reader, ownerId) : null;
  return {
    scheduledAt: getDefaultScheduledAt(now),
    ...(client && getClientDefaults(client)),
    ...(vehicle && { vehicleIds: [vehicle.id] }),
  };
}
