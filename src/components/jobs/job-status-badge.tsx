import { Badge } from "@/components/shared/badge";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import type { JobStatus } from "@/domain/entities";
import { JOB_STATUS_LABELS } from "@/domain/jobs/jobs";
import type { Tone } from "@/theme/colors";

export const JOB_STATUS_TONES: Record<JobStatus, Tone> = {
  scheduled: "warning",
  in_progress: "info",
  completed: "success",
  invoiced: "success",
  cancelled: "neutral",
};

interface JobStatusBadgeProps {
  job: JobListItem;
}

export function JobStatusBadge({ job }: JobStatusBadgeProps) {
  const isUnscheduled = job.status === "scheduled" && !job.data.scheduledAt;

  return (
    <Badge
      label={isUnscheduled ? "To schedule" : JOB_STATUS_LABELS[job.status]}
      tone={JOB_STATUS_TONES[job.status]}
    />
  );
}
