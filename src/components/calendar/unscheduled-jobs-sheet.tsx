import { useState } from "react";

import { getJobSummary } from "@/components/jobs/job-summary";
import { DetailLine } from "@/components/shared/detail-line";
import { EmptyState } from "@/components/shared/empty-state";
import { ListRow } from "@/components/shared/list-row";
import { PagedList } from "@/components/shared/paged-list";
import { Sheet } from "@/components/shared/sheet";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { formatDateTime } from "@/domain/date-format";
import type { Instant } from "@/domain/dates";
import { createVisitInterval } from "@/domain/schedule/calendar";
import type { TimeInterval } from "@/domain/schedule/calendar-layout";
import { useUnscheduledJobs } from "@/hooks/calendar/use-scheduling";
import { useToday } from "@/hooks/time/use-today";

import { RescheduleSheet } from "./reschedule-sheet";

interface UnscheduledJobsSheetProps {
  start: Instant;
  onSaved: (interval: TimeInterval) => void;
  onClose: () => void;
}

/** Lists the jobs without a date, then confirms `start` as the time of the selected one. */
export function UnscheduledJobsSheet({ start, onSaved, onClose }: UnscheduledJobsSheetProps) {
  const [selectedJob, setSelectedJob] = useState<JobListItem>();

  if (selectedJob) {
    const { title, durationMinutes } = selectedJob.data;
    const interval = createVisitInterval(start, durationMinutes);
    return (
      <RescheduleSheet
        visit={{ id: selectedJob.id, kind: "job", title, ...interval }}
        onSaved={onSaved}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet visible title="Jobs to schedule" scrollable={false} onClose={onClose}>
      <UnscheduledJobList start={start} onSelect={setSelectedJob} />
    </Sheet>
  );
}

interface UnscheduledJobListProps {
  start: Instant;
  onSelect: (job: JobListItem) => void;
}

function UnscheduledJobList({ start, onSelect }: UnscheduledJobListProps) {
  const today = useToday();
  const jobsQuery = useUnscheduledJobs();

  return (
    <PagedList
      query={jobsQuery}
      grouped
      header={<DetailLine icon="schedule" label="Time" value={formatDateTime(start, today)} />}
      renderItem={(job) => (
        <ListRow
          icon="build"
          title={job.data.title}
          {...getJobSummary(job)}
          onPress={() => onSelect(job)}
        />
      )}
      empty={
        <EmptyState
          icon="event-available"
          title="Every job has a date"
          message="A job that you save without a date waits here until you book it."
        />
      }
    />
  );
}
