import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/shared/badge";
import { Column } from "@/components/shared/column";
import { RecordCard } from "@/components/shared/record-card";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { formatDate, formatTime } from "@/domain/date-format";
import { type Instant, type LocalDate, toLocalDate } from "@/domain/dates";
import { useJobBudget } from "@/hooks/jobs/use-job-budget";

import { JOB_STATUS_TONES, JobStatusBadge } from "./job-status-badge";
import { getJobSummary, type JobContext } from "./job-summary";

interface JobCardProps {
  job: JobListItem;
  today: LocalDate;
  context?: JobContext;
}

/** The jobs list shows the time of today's jobs. A service history shows only dates. */
function formatTimeOrDate(instant: Instant, today: LocalDate, context?: JobContext): string {
  const date = toLocalDate(instant);
  return date === today && !context ? formatTime(instant) : formatDate(date, today);
}

export const JobCard = memo(function JobCard({ job, today, context }: JobCardProps) {
  const navigation = useNavigation();
  const { title, scheduledAt, completedAt } = job.data;
  const shownAt = scheduledAt ?? completedAt;

  return (
    <RecordCard
      tone={JOB_STATUS_TONES[job.status]}
      title={title}
      subtitle={getJobSummary(job, context).subtitle}
      value={shownAt ? formatTimeOrDate(shownAt, today, context) : "No date"}
      valueVariant="bodyStrong"
      badge={
        <Column gap="xs" align="flex-end">
          <JobStatusBadge job={job} />
          {job.data.budgetCents > 0 && <OverBudgetBadge job={job} />}
        </Column>
      }
      unsynced={job.syncState !== "synced"}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
    />
  );
});

function OverBudgetBadge({ job }: Pick<JobCardProps, "job">) {
  const { data: budget } = useJobBudget(job);

  return budget?.isOverBudget ? <Badge label="Over budget" tone="danger" /> : null;
}
