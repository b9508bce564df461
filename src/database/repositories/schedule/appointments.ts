import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  updateRecord,
} from "@/database/records";
import { saveJob } from "@/database/repositories/jobs/job-mutations";
import type { Appointment, Job } from "@/domain/entities";
import type { JobInput } from "@/domain/jobs/jobs";
import { RuleError } from "@/domain/rule-error";
import type { AppointmentInput } from "@/domain/schedule/calendar";

/** A job's first visit is stored on the job, and a cancelled job's visits are shown nowhere. */
async function validateReturnVisit(reader: Reader, jobId: string): Promise<void> {
  const job = await findRecord(reader, "job", jobId);
  if (job?.data.status === "cancelled") {
    throw new RuleError("That job is cancelled. Reopen it before you book a return visit.");
  }
  if (job?.data.status === "scheduled" && !job.data.scheduledAt) {
    throw new RuleError("That job has no date yet. Schedule it before you book a return visit.");
  }
}

/** Updates the appointment `appointmentId`, or creates one when it is undefined. */
export async function saveAppointment(
  tx: Transaction,
  input: AppointmentInput,
  appointmentId?: string,
): Promise<Appointment> {
  if (input.jobId) await validateReturnVisit(tx, input.jobId);
  if (!appointmentId) return createRecord(tx, "appointment", input);

  const previous = await getRecord(tx, "appointment", appointmentId);
  return updateRecord(tx, "appointment", appointmentId, {
    ...input,
    ...(previous.data.address !== input.address && { lat: undefined, lng: undefined }),
  });
}

/** The appointment is deleted, so that the visit's time is stored only on the new job. */
export async function convertAppointmentToJob(
  tx: Transaction,
  appointmentId: string,
  input: JobInput,
): Promise<Job> {
  await deleteRecord(tx, "appointment", appointmentId);
  return saveJob(tx, input);
}
