import type { QueryState } from "@/components/shared/query-view";
import { sumJobExpenses } from "@/database/repositories/expenses/expenses";
import { jobPartTables, listJobParts } from "@/database/repositories/jobs/job-parts";
import { listJobTimeEntries } from "@/database/repositories/schedule/time-entries";
import { expenses } from "@/database/schema/expenses";
import { timeEntries } from "@/database/schema/time";
import type { Job } from "@/domain/entities";
import { calculateJobBudget, type JobBudget } from "@/domain/jobs/job-budget";
import { isTimerRunning } from "@/domain/schedule/time-entries";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useTimerClock } from "@/hooks/time/use-timer-clock";

/** While one of the job's timers runs, the caller re-renders once a minute. */
export function useJobBudget(job: Job): QueryState<JobBudget> {
  const {
    data: costRecords,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ["jobs", "costs", job.id],
    tables: [timeEntries, expenses, ...jobPartTables],
    queryFn: async (reader) => ({
      timeEntries: await listJobTimeEntries(reader, job.id),
      parts: await listJobParts(reader, job.id),
      expensesCents: await sumJobExpenses(reader, job.id),
    }),
  });
  const now = useTimerClock(costRecords?.timeEntries.find(isTimerRunning)?.data.start, "minute");
  const data = costRecords && calculateJobBudget(job.data.budgetCents, costRecords, now);
  return { data, isError, refetch };
}
