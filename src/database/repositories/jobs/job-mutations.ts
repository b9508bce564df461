import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  deleteRecords,
  findRecord,
  getRecord,
  updateRecord,
} from "@/database/records";
import type { BlueprintData, Job, JobData } from "@/domain/entities";
import { estimateDurationMinutes, type JobInput } from "@/domain/jobs/jobs";
import { createStepTasks, getTaskKey, type NewTask } from "@/domain/jobs/tasks";
import { RuleError } from "@/domain/rule-error";

import { attachJobStatuses } from "./invoiced-jobs";
import { reconcileJobMaintenance } from "./job-maintenance";
import { addTasks, listJobTasks } from "./tasks";

/** Creates a job with its checklist. */
export async function createJob(
  tx: Transaction,
  data: JobData,
  newTasks: readonly NewTask[] = [],
): Promise<Job> {
  const job = await createRecord(tx, "job", data);
  await addTasks(tx, job.id, newTasks);
  return job;
}

async function findBlueprintData(
  reader: Reader,
  { blueprintId }: JobInput,
): Promise<BlueprintData | undefined> {
  return blueprintId ? (await findRecord(reader, "blueprint", blueprintId))?.data : undefined;
}

async function listStepTasks(reader: Reader, job: JobInput): Promise<NewTask[]> {
  const blueprint = await findBlueprintData(reader, job);
  return createStepTasks(blueprint?.steps ?? [], job);
}

/** What a job copies from its blueprint, so that later edits to the blueprint do not reprice it. */
function getBlueprintCopies(
  blueprint: BlueprintData | undefined,
): Pick<JobData, "flatRateLineItems" | "maintenanceTemplateIds"> {
  return {
    flatRateLineItems: blueprint?.lineItems ?? [],
    maintenanceTemplateIds: blueprint?.maintenanceTemplateIds ?? [],
  };
}

/**
 * Follows a change of blueprint, type or vehicles: adds the steps that now apply, and removes those
 * that no longer do. Tasks that are done or that the owner added are kept.
 */
async function updateStepTasks(tx: Transaction, previous: Job, input: JobInput): Promise<void> {
  const previousKeys = new Set((await listStepTasks(tx, previous.data)).map(getTaskKey));
  const stepTasks = await listStepTasks(tx, input);
  const stepKeys = new Set(stepTasks.map(getTaskKey));
  const existingTasks = await listJobTasks(tx, previous.id);
  const existingKeys = new Set(existingTasks.map(({ data }) => getTaskKey(data)));

  const obsoleteTasks = existingTasks.filter(({ data }) => {
    const key = getTaskKey(data);
    return !data.done && previousKeys.has(key) && !stepKeys.has(key);
  });
  const newTasks = stepTasks.filter((task) => {
    const key = getTaskKey(task);
    return !previousKeys.has(key) && !existingKeys.has(key);
  });
  await deleteRecords(tx, "task", obsoleteTasks);
  await addTasks(tx, previous.id, newTasks);
}

function hasDifferentServices(previous: JobData, next: JobData): boolean {
  return (
    previous.vehicleIds.join() !== next.vehicleIds.join() ||
    previous.maintenanceTemplateIds.join() !== next.maintenanceTemplateIds.join()
  );
}

/** Updates the job `jobId`, or creates one when it is undefined. */
export async function saveJob(tx: Transaction, input: JobInput, jobId?: string): Promise<Job> {
  const blueprint = await findBlueprintData(tx, input);
  const durationMinutes = input.durationMinutes ?? estimateDurationMinutes(input, blueprint);
  const fields = { ...input, durationMinutes };
  if (!jobId) {
    const data: JobData = { ...getBlueprintCopies(blueprint), ...fields, status: "scheduled" };
    return createJob(tx, data, await listStepTasks(tx, input));
  }

  const [previous] = await attachJobStatuses(tx, [await getRecord(tx, "job", jobId)]);
  if (previous.status === "invoiced" && previous.data.clientId !== input.clientId) {
    throw new RuleError("This job is invoiced. Void its invoice before changing the client.");
  }
  await updateStepTasks(tx, previous, input);
  const job = await updateRecord(tx, "job", jobId, {
    ...(previous.data.blueprintId !== input.blueprintId && getBlueprintCopies(blueprint)),
    ...fields,
    ...(previous.data.address !== input.address && { lat: undefined, lng: undefined }),
  });
  if (hasDifferentServices(previous.data, job.data)) await reconcileJobMaintenance(tx, jobId);
  return job;
}
