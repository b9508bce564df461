import type { JobData, TaskData } from "@/domain/entities";
import { formatCount } from "@/utils/text";

export type NewTask = Pick<TaskData, "title" | "vehicleId" | "troubleCode">;

export interface TaskCounts {
  taskCount: number;
  doneTaskCount: number;
}

/** Rounds down, so that 100 means that every task is done. */
export function calculatePercentDone({ taskCount, doneTaskCount }: TaskCounts): number {
  return taskCount === 0 ? 0 : Math.floor((doneTaskCount * 100) / taskCount);
}

/** "2 of 6 tasks", or undefined when there are none. */
export function formatTaskCounts({ taskCount, doneTaskCount }: TaskCounts): string | undefined {
  return taskCount > 0 ? `${doneTaskCount} of ${formatCount(taskCount, "task")}` : undefined;
}

/** One task per step. Fleet Service repeats the steps for each vehicle. */
export function createStepTasks(
  steps: readonly string[],
  job: Pick<JobData, "type" | "vehicleIds">,
): NewTask[] {
  if (job.type !== "fleet_service") return steps.map((title) => ({ title }));
  return job.vehicleIds.flatMap((vehicleId) => steps.map((title) => ({ title, vehicleId })));
}

/** Equal for tasks that are the same step on the same vehicle. */
export function getTaskKey({ vehicleId = "", title }: NewTask): string {
  return `${vehicleId}/${title}`;
}
