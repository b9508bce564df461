import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { updateRecord } from "@/database/records";
import { countJobTasks } from "@/database/repositories/jobs/fleet";
import {
  addTasks,
  type ChecklistKey,
  listChecklistTasks,
  moveTask,
  type TaskMove,
} from "@/database/repositories/jobs/tasks";
import { jobs, tasks, vehicleProgress } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import type { Task, TaskData } from "@/domain/entities";
import type { TaskCounts } from "@/domain/jobs/tasks";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useChecklistTasks(checklist: ChecklistKey): UseQueryResult<Task[]> {
  return useLocalQuery({
    queryKey: ["tasks", "checklist", checklist],
    tables: [jobs, tasks],
    queryFn: (reader) => listChecklistTasks(reader, checklist),
  });
}

export function useJobTaskCounts(jobId: string): UseQueryResult<TaskCounts> {
  return useLocalQuery({
    queryKey: ["tasks", "counts", jobId],
    tables: [jobs, tasks, vehicles, vehicleProgress],
    queryFn: (reader) => countJobTasks(reader, jobId),
  });
}

/** Appends one task per title passed to `mutate`. */
export function useAddTasks({
  jobId,
  vehicleId,
}: ChecklistKey): UseMutationResult<void, Error, string[]> {
  return useLocalMutation((tx, titles: string[]) => {
    const newTasks = titles.map((title) => ({ title, vehicleId }));
    return addTasks(tx, jobId, newTasks);
  });
}

export function useUpdateTask(taskId: string): UseMutationResult<Task, Error, Partial<TaskData>> {
  return useLocalMutation((tx, changes: Partial<TaskData>) =>
    updateRecord(tx, "task", taskId, changes),
  );
}

export function useMoveTask(checklist: ChecklistKey): UseMutationResult<void, Error, TaskMove> {
  return useLocalMutation((tx, move: TaskMove) => moveTask(tx, checklist, move));
}
