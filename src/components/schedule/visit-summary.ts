import { getJobSummary } from "@/components/jobs/job-summary";
import type { VisitListItem } from "@/database/repositories/schedule/visits";

/** The line under a visit's title: that of its job, or the client's name if it has none. */
export function getVisitSummary({ job, client }: VisitListItem): {
  subtitle?: string;
  plate?: string;
} {
  return job ? getJobSummary(job) : { subtitle: client?.data.name };
}
