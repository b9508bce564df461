import { and, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { deleteRecord, findRecord, findRecords, getRecord, saveRecord } from "@/database/records";
import { vehicleProgress } from "@/database/schema/jobs";
import { searchEntries } from "@/database/schema/search";
import { odometerReadings } from "@/database/schema/vehicles";
import { toLocalDate } from "@/domain/dates";
import type { VehicleProgressData, VehicleProgressStatus } from "@/domain/entities";
import { deriveVehicleStatus, type FleetVehicle, type FleetVehicleInput } from "@/domain/fleet";
import { deriveRecordId } from "@/domain/record-ids";
import type { TaskCounts } from "@/domain/tasks";
import { indexById, sumBy } from "@/utils/collections";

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

function indexByVehicleId<T extends { vehicleId: string }>(rows: { data: T }[]): Map<string, T> {
  return new Map(rows.map(({ data }) => [data.vehicleId, data]));
}

/** Lists a job's vehicles in the job's order, except those that have not been pulled yet. */
export async function listFleetVehicles(reader: Reader, jobId: string): Promise<FleetVehicle[]> {
  const { data: job } = await getRecord(reader, "job", jobId);
  const vehiclesById = indexById(await findRecords(reader, "vehicle", job.vehicleIds));
  const taskCountsByVehicleId = await countTasksByVehicle(reader, jobId);
  const progressByVehicleId = indexByVehicleId(
    await reader
      .select({ data: vehicleProgress.data })
      .from(vehicleProgress)
      .where(and(eq(vehicleProgress.jobId, jobId), isNotDeleted(vehicleProgress))),
  );
  const readingsByVehicleId = indexByVehicleId(
    await reader
      .select({ data: odometerReadings.data })
      .from(odometerReadings)
      .where(and(eq(odometerReadings.jobId, jobId), isNotDeleted(odometerReadings))),
  );

  return job.vehicleIds
    .flatMap((vehicleId) => vehiclesById.get(vehicleId) ?? [])
    .map((vehicle) => ({
      vehicle,
      status: deriveVehicleStatus(progressByVehicleId.get(vehicle.id)?.status, job.status),
      notes: progressByVehicleId.get(vehicle.id)?.notes,
      odometer: readingsByVehicleId.get(vehicle.id)?.odometer,
      ...(taskCountsByVehicleId.get(vehicle.id) ?? { taskCount: 0, doneTaskCount: 0 }),
    }));
}

/** Counts the tasks on all of a job's checklists, except those of skipped vehicles. */
export async function countJobTasks(reader: Reader, jobId: string): Promise<TaskCounts> {
  const { data: job } = await getRecord(reader, "job", jobId);
  const jobTasks = await listChecklistTasks(reader, { jobId });
  const doneJobTasks = jobTasks.filter(({ data }) => data.done);
  const fleet = job.type === "fleet_service" ? await listFleetVehicles(reader, jobId) : [];
  const servicedFleet = fleet.filter(({ status }) => status !== "skipped");
  return {
    taskCount: jobTasks.length + sumBy(servicedFleet, ({ taskCount }) => taskCount),
    doneTaskCount: doneJobTasks.length + sumBy(servicedFleet, ({ doneTaskCount }) => doneTaskCount),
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
  return previous;
}

/** Marking a vehicle done also checks off its remaining tasks, and starts a scheduled job. */
export async function setVehicleStatus(
  tx: Transaction,
  key: FleetVehicleKey,
  status: VehicleProgressStatus,
): Promise<VehicleStatusChange> {
  const { status: previousStatus } = await updateVehicleProgress(tx, key, { status });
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

/** A corrected reading keeps its date, so that readings taken since then still win. */
async function saveJobOdometer(
  tx: Transaction,
  { jobId, vehicleId }: FleetVehicleKey,
  odometer: number | undefined,
): Promise<void> {
  const id = deriveRecordId("odometerReading", jobId, vehicleId);
  const previous = await findRecord(tx, "odometerReading", id);
  if (odometer === undefined) {
    if (previous) await deleteRecord(tx, "odometerReading", id);
    return;
  }
  const { data: job } = await getRecord(tx, "job", jobId);
  const date = previous?.data.date ?? toLocalDate(job.completedAt ?? tx.getNow());
  await saveRecord(tx, "odometerReading", id, { jobId, vehicleId, date, odometer });
}

export async function saveFleetVehicle(
  tx: Transaction,
  key: FleetVehicleKey,
  { odometer, notes }: FleetVehicleInput,
): Promise<void> {
  await saveJobOdometer(tx, key, odometer);
  await updateVehicleProgress(tx, key, { notes });
}
