import { and, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { findRecord, findRecords, getRecord, saveRecord } from "@/database/records";
import { vehicleProgress } from "@/database/schema/jobs";
import { searchEntries } from "@/database/schema/search";
import type { VehicleProgressData, VehicleProgressStatus } from "@/domain/entities";
import {
  deriveVehicleStatus,
  findNextPendingVehicle,
  type FleetVehicle,
  type FleetVehicleInput,
} from "@/domain/jobs/fleet";
import { isJobDone } from "@/domain/jobs/jobs";
import type { TaskCounts } from "@/domain/jobs/tasks";
import { deriveRecordId } from "@/domain/record-ids";
import { RuleError } from "@/domain/rule-error";
import { selectByIds, sumBy } from "@/utils/collections";

import { listServicedVehicleIds, reconcileJobMaintenance } from "./job-maintenance";
import { findJobOdometers, saveJobOdometer } from "./job-odometers";
import { startScheduledJob } from "./job-status";
import { countTasksByVehicle, listChecklistTasks, setTasksDone } from "./tasks";

export interface FleetVehicleKey {
  jobId: string;
  vehicleId: string;
}

/** What `revertVehicleStatus` needs to undo a change. */
export interface VehicleStatusChange {
  previousStatus: VehicleProgressStatus;
  completedTaskIds: string[];
}

/** Lists the ids of all of a client's vehicles, in the order of the vehicle list. */
export async function listClientVehicleIds(reader: Reader, clientId: string): Promise<string[]> {
  const rows = await reader
    .select({ id: searchEntries.recordId })
    .from(searchEntries)
    .where(and(eq(searchEntries.clientId, clientId), eq(searchEntries.entity, "vehicle")))
    .orderBy(searchEntries.sortKey, searchEntries.recordId);
  return rows.map(({ id }) => id);
}

/** Lists a job's vehicles in the job's order, except those that have not been pulled yet. */
export async function listFleetVehicles(reader: Reader, jobId: string): Promise<FleetVehicle[]> {
  const { data: job } = await getRecord(reader, "job", jobId);
  const vehicles = await findRecords(reader, "vehicle", job.vehicleIds);
  const taskCountsByVehicleId = await countTasksByVehicle(reader, jobId);
  const progressRows = await reader
    .select({ data: vehicleProgress.data })
    .from(vehicleProgress)
    .where(and(eq(vehicleProgress.jobId, jobId), isNotDeleted(vehicleProgress)));
  const progressByVehicleId = new Map(progressRows.map(({ data }) => [data.vehicleId, data]));
  const odometersByVehicleId = await findJobOdometers(reader, jobId);

  return selectByIds(vehicles, job.vehicleIds).map((vehicle) => ({
    vehicle,
    status: deriveVehicleStatus(progressByVehicleId.get(vehicle.id)?.status, job.status),
    notes: progressByVehicleId.get(vehicle.id)?.notes,
    odometer: odometersByVehicleId.get(vehicle.id),
    ...(taskCountsByVehicleId.get(vehicle.id) ?? { taskCount: 0, doneTaskCount: 0 }),
  }));
}

export async function findNextVehicleId(
  reader: Reader,
  { jobId, vehicleId }: FleetVehicleKey,
): Promise<string | undefined> {
  const fleet = await listFleetVehicles(reader, jobId);
  const vehicleIndex = fleet.findIndex(({ vehicle }) => vehicle.id === vehicleId);
  return findNextPendingVehicle(fleet, vehicleIndex)?.vehicle.id;
}

/** Counts the tasks on all of a job's checklists, except those of skipped vehicles. */
export async function countJobTasks(reader: Reader, jobId: string): Promise<TaskCounts> {
  const job = await getRecord(reader, "job", jobId);
  const jobTasks = await listChecklistTasks(reader, { jobId });
  const doneJobTasks = jobTasks.filter(({ data }) => data.done);
  const checklists = [{ taskCount: jobTasks.length, doneTaskCount: doneJobTasks.length }];
  if (job.data.type === "fleet_service") {
    const countsByVehicleId = await countTasksByVehicle(reader, jobId);
    const vehicleIds = await listServicedVehicleIds(reader, job);
    checklists.push(...vehicleIds.flatMap((id) => countsByVehicleId.get(id) ?? []));
  }
  return {
    taskCount: sumBy(checklists, ({ taskCount }) => taskCount),
    doneTaskCount: sumBy(checklists, ({ doneTaskCount }) => doneTaskCount),
  };
}

/** Returns the progress as it was before `changes`. */
async function updateVehicleProgress(
  tx: Transaction,
  { jobId, vehicleId }: FleetVehicleKey,
  changes: Partial<VehicleProgressData>,
): Promise<VehicleProgressData> {
  const id = deriveRecordId("vehicleProgress", jobId, vehicleId);
  const record = await findRecord(tx, "vehicleProgress", id);
  const previous: VehicleProgressData = record?.data ?? { jobId, vehicleId, status: "pending" };
  const next = { ...previous, ...changes };
  // An unchanged record is not rewritten, as that could overwrite another device's edit.
  if (next.status !== previous.status || next.notes !== previous.notes) {
    await saveRecord(tx, "vehicleProgress", id, next);
  }
  if ((next.status === "skipped") !== (previous.status === "skipped")) {
    await reconcileJobMaintenance(tx, jobId);
  }
  return previous;
}

/** Marking a vehicle done also checks off its remaining tasks, and starts a scheduled job. */
export async function setVehicleStatus(
  tx: Transaction,
  key: FleetVehicleKey,
  status: VehicleProgressStatus,
): Promise<VehicleStatusChange> {
  const { status: previousStatus } = await updateVehicleProgress(tx, key, { status });
  const { data: job } = await getRecord(tx, "job", key.jobId);
  if (status === "pending" && previousStatus !== "skipped" && isJobDone(job.status)) {
    throw new RuleError("This job is finished. Mark it in progress to reopen a vehicle.");
  }
  const vehicleTasks = status === "done" ? await listChecklistTasks(tx, key) : [];
  const completedTaskIds = vehicleTasks.filter(({ data }) => !data.done).map(({ id }) => id);
  await setTasksDone(tx, completedTaskIds, true);
  if (status === "done") await startScheduledJob(tx, key.jobId);
  return { previousStatus, completedTaskIds };
}

export async function revertVehicleStatus(
  tx: Transaction,
  key: FleetVehicleKey,
  { previousStatus, completedTaskIds }: VehicleStatusChange,
): Promise<void> {
  await updateVehicleProgress(tx, key, { status: previousStatus });
  await setTasksDone(tx, completedTaskIds, false);
}

export async function saveFleetVehicle(
  tx: Transaction,
  key: FleetVehicleKey,
  { odometer, notes }: FleetVehicleInput,
): Promise<void> {
  await saveJobOdometer(tx, key, odometer);
  await updateVehicleProgress(tx, key, { notes });
}
