import { JobPartsTab } from "@/components/inventory/job-parts-tab";
import { JobPhotosTab } from "@/components/photos/job-photos-tab";
import { JobTimeTab } from "@/components/time/job-time-tab";
import { JobTimelineTab } from "@/components/timeline/job-timeline-tab";
import type { JobDetail } from "@/database/repositories/jobs/jobs";

import { JobBudgetTab } from "./job-budget-tab";
import { JobTasksTab } from "./job-tasks-tab";

export const JOB_TAB_OPTIONS = [
  { value: "tasks", label: "Tasks" },
  { value: "time", label: "Time" },
  { value: "parts", label: "Parts" },
  { value: "photos", label: "Photos" },
  { value: "timeline", label: "Timeline" },
  { value: "budget", label: "Budget" },
] as const;

export type JobTab = (typeof JOB_TAB_OPTIONS)[number]["value"];

interface JobTabContentProps {
  job: JobDetail;
  tab: JobTab;
  onOpenBudget: () => void;
}

export function JobTabContent({ job, tab, onOpenBudget }: JobTabContentProps) {
  switch (tab) {
    case "tasks":
      return <JobTasksTab job={job} onOpenBudget={onOpenBudget} />;
    case "time":
      return <JobTimeTab jobId={job.id} />;
    case "parts":
      return <JobPartsTab jobId={job.id} />;
    case "photos":
      return <JobPhotosTab jobId={job.id} />;
    case "timeline":
      return <JobTimelineTab jobId={job.id} />;
    case "budget":
      return <JobBudgetTab job={job} />;
  }
}
