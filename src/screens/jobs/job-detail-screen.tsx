import { JobActionButton } from "@/components/jobs/job-action-button";
import { JobMenu } from "@/components/jobs/job-menu";
import { JobOverview } from "@/components/jobs/job-overview";
import { JobStatusBadge } from "@/components/jobs/job-status-badge";
import { getJobSummary } from "@/components/jobs/job-summary";
import { HeaderHeading } from "@/components/shared/header-heading";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { useJob } from "@/hooks/jobs/use-jobs";
import type { RootScreenProps } from "@/navigation/types";

export function JobDetailScreen({ route }: RootScreenProps<"JobDetail">) {
  const jobQuery = useJob(route.params.jobId);

  return (
    <QueryView query={jobQuery} screenTitle="Job" notFoundTitle="Job not found">
      {(job) => (
        <Screen
          title="Job"
          actions={<JobMenu job={job} />}
          headerContent={
            <HeaderHeading
              {...getJobSummary(job)}
              title={job.data.title}
              badge={<JobStatusBadge job={job.data} />}
            />
          }
          footer={<JobActionButton job={job} />}
        >
          <JobOverview job={job} />
        </Screen>
      )}
    </QueryView>
  );
}
