import { and, count, eq, isNull, max, or, type SQL } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { findRecords, getRecord, getRecordColumns, writeRecords } from "@/database/records";
import { tasks } from "@/database/schema/jobs";
import type { Job, Task } from "@/domain/entities";
import type { NewTask, TaskCounts } from "@/domain/jobs/tasks";
import { deriveRecordId } from "@/domain/record-ids";
import { indexById } from "@/utils/collections";

/** Names one checklist: a job's own, or that of one vehicle on a Fleet Service job. */
export interface ChecklistKey {
  jobId: string;
  vehicleId?: string;
}

export interface TaskMove {
  taskId: string;
  /** Positions to move by; negative moves up. */
  offset: number;
}

/** Lists the tasks of the job `jobId` that match `condition`, in checklist order. */
export function listJobTasks(reader: Reader, jobId: string, condition?: SQL): Promise<Task[]> {
  return reader
    .select(getRecordColumns(tasks))
    .from(tasks)
    .where(and(eq(tasks.jobId, jobId), isNotDeleted(tasks), condition))
    .orderBy(tasks.order, tasks.id);
}

/** Only Fleet Service gives each vehicle a checklist. A removed vehicle's tasks are on none. */
function matchJobChecklist({ data }: Job): SQL | undefined {
  if (data.type === "fleet_service") return isNull(tasks.vehicleId);
  return or(isNull(tasks.vehicleId), isOneOf(tasks.vehicleId, data.vehicleIds));
}

export async function listChecklistTasks(
  reader: Reader,
  { jobId, vehicleId }: ChecklistKey,
): Promise<Task[]> {
  const condition = vehicleId
    ? eq(tasks.vehicleId, vehicleId)
    : matchJobChecklist(await getRecord(reader, "job", jobId));
  return listJobTasks(reader, jobId, condition);
}

/** Counts a job's tasks by vehicle id. The key is null for tasks that have no vehicle. */
export async function countTasksByVehicle(
  reader: Reader,
  jobId: string,
): Promise<Map<string | null, TaskCounts>> {
  const rows = await reader
    .select({
      vehicleId: tasks.vehicleId,
      taskCount: count(),
      doneTaskCount: sumColumn(tasks.done),
    })
    .from(tasks)
    .where(and(eq(tasks.jobId, jobId), isNotDeleted(tasks)))
    .groupBy(tasks.vehicleId);
  return new Map(rows.map(({ vehicleId, ...counts }) => [vehicleId, counts]));
}

/** Appends `newTasks` to a job. A trouble code that the job already has a task for adds nothing. */
export async function addTasks(
  tx: Transaction,
  jobId: string,
  newTasks: readonly NewTask[],
): Promise<void> {
  if (newTasks.length === 0) return;
  const [{ lastOrder }] = await tx
    .select({ lastOrder: max(tasks.order) })
    .from(tasks)
    .where(eq(tasks.jobId, jobId));
  const firstOrder = (lastOrder ?? -1) + 1;

  const writesById = indexById(
    newTasks.map((task, index) => ({
      id: task.troubleCode
        ? deriveRecordId("task", jobId, task.vehicleId ?? "", task.troubleCode)
        : tx.createId(),
      data: { ...task, jobId, done: false, order: firstOrder + index },
    })),
  );
  for (const { id, deletedAt } of await findRecords(tx, "task", [...writesById.keys()])) {
    if (!deletedAt) writesById.delete(id);
  }
  await writeRecords(tx, "task", [...writesById.values()]);
}

/** A move past either end of the checklist does nothing. */
export async function moveTask(
  tx: Transaction,
  checklist: ChecklistKey,
  { taskId, offset }: TaskMove,
): Promise<void> {
  const orderedTasks = await listChecklistTasks(tx, checklist);
  const sourceIndex = orderedTasks.findIndex(({ id }) => id === taskId);
  const targetIndex = sourceIndex + offset;
  if (sourceIndex < 0 || targetIndex < 0 || targetIndex >= orderedTasks.length) return;

  const firstOrder = orderedTasks[0].data.order;
  const [movedTask] = orderedTasks.splice(sourceIndex, 1);
  orderedTasks.splice(targetIndex, 0, movedTask);
  // Renumbering also separates tasks to which two devices gave the same order.
  const writes = orderedTasks.flatMap(({ id, data }, index) => {
    const order = firstOrder + index;
    return order === data.order ? [] : [{ id, data: { ...data, order } }];
  });
  await writeRecords(tx, "task", writes);
}

export async function setTasksDone(
  tx: Transaction,
  taskIds: readonly string[],
  done: boolean,
): Promise<void> {
  const writes = (await findRecords(tx, "task", taskIds))
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ id, data }) => ({ id, data: { ...data, done } }));
  await writeRecords(tx, "task", writes);
}
