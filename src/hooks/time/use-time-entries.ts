import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { startWork } from "@/database/repositories/jobs/job-status";
import {
  listJobTimeEntries,
  listRunningTimers,
  saveTimeEntry,
  stopTimer,
} from "@/database/repositories/schedule/time-entries";
import {
  type DailyTimeTotals,
  getTimeTotals,
  listDailyTimeTotals,
  listTimesheetRows,
  type TimesheetRow,
  type TimeTotals,
} from "@/database/repositories/schedule/time-totals";
import { jobs } from "@/database/schema/jobs";
import { timeEntries } from "@/database/schema/time";
import type { DateRange } from "@/domain/dates";
import type { TimeEntry } from "@/domain/entities";
import type { TimeEntryInput } from "@/domain/schedule/time-entries";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

const tables = [timeEntries];

export function useRunningTimers(): UseQueryResult<TimeEntry[]> {
  return useLocalQuery({ queryKey: ["time", "running"], tables, queryFn: listRunningTimers });
}

export function useJobTimeEntries(jobId: string): UseQueryResult<TimeEntry[]> {
  return useLocalQuery({
    queryKey: ["time", "job", jobId],
    tables,
    queryFn: (reader) => listJobTimeEntries(reader, jobId),
  });
}

export function useTimeTotals(range: DateRange): UseQueryResult<TimeTotals> {
  return useLocalQuery({
    queryKey: ["time", "totals", range],
    tables,
    keepsPreviousData: true,
    queryFn: (reader) => getTimeTotals(reader, range),
  });
}

export function useDailyTimeTotals(range: DateRange): UseQueryResult<DailyTimeTotals[]> {
  return useLocalQuery({
    queryKey: ["time", "daily", range],
    tables,
    keepsPreviousData: true,
    queryFn: (reader) => listDailyTimeTotals(reader, range),
  });
}

export function useTimesheet(range: DateRange): UseInfiniteQueryResult<TimesheetRow[]> {
  return useLocalPagedQuery({
    queryKey: ["time", "timesheet", range],
    tables: [timeEntries, jobs],
    queryFn: (reader, page) => listTimesheetRows(reader, range, page),
  });
}

/** `mutate` takes the job's id, or undefined for general time. */
export function useStartTimer(): UseMutationResult<TimeEntry, Error, string | undefined> {
  const { haptics } = useAdapters();
  return useLocalMutation(startWork, { onSuccess: () => haptics.notifySelection() });
}

export function useStopTimer(): UseMutationResult<void, Error, string> {
  const { haptics } = useAdapters();
  return useLocalMutation(stopTimer, { onSuccess: () => haptics.notifySuccess() });
}

export function useSaveTimeEntry(
  entryId?: string,
): UseMutationResult<TimeEntry, Error, TimeEntryInput> {
  return useLocalMutation((tx, input: TimeEntryInput) => saveTimeEntry(tx, input, entryId));
}
