import { JOB_STATUS_TONES } from "@/components/jobs/job-status-badge";
import type { BadgeProps } from "@/components/shared/badge";
import { JOB_STATUS_LABELS } from "@/domain/jobs/jobs";
import type { Visit } from "@/domain/schedule/visits";

export function getVisitBadge({ kind, jobId, status }: Visit): BadgeProps {
  if (kind === "job") return { label: JOB_STATUS_LABELS[status], tone: JOB_STATUS_TONES[status] };
  return { label: jobId ? "Return visit" : "Appointment", tone: "neutral" };
}
