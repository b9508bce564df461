import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { JobActionButton } from "@/components/jobs/job-action-button";
import { JobDocumentsButton } from "@/components/jobs/job-documents-button";
import { JobMenu } from "@/components/jobs/job-menu";
import { JobStatusBadge } from "@/components/jobs/job-status-badge";
import { getJobSummary } from "@/components/jobs/job-summary";
import { JOB_TAB_OPTIONS, type JobTab, JobTabContent } from "@/components/jobs/job-tabs";
import { OverBudgetBanner } from "@/components/jobs/over-budget-banner";
import { JobCameraButton } from "@/components/photos/job-camera-button";
import { ChipRow } from "@/components/shared/chip-row";
import { Column } from "@/components/shared/column";
import { HeaderHeading } from "@/components/shared/header-heading";
import { QueryView } from "@/components/shared/query-view";
import { Row } from "@/components/shared/row";
import { Screen } from "@/components/shared/screen";
import { useJob } from "@/hooks/jobs/use-jobs";
import type { RootScreenProps } from "@/navigation/types";

export function JobDetailScreen({ navigation, route }: RootScreenProps<"JobDetail">) {
  const { jobId, tab = "tasks" } = route.params;
  const jobQuery = useJob(jobId);
  const selectTab = (nextTab: JobTab) => navigation.setParams({ tab: nextTab });
  const openBudget = () => selectTab("budget");

  return (
    <QueryView query={jobQuery} screenTitle="Job" notFoundTitle="Job not found">
      {(job) => (
        <Screen
          title="Job"
          scrollKey={tab}
          actions={
            <>
              <JobDocumentsButton job={job} />
              <JobMenu job={job} />
            </>
          }
          headerContent={
            <HeaderHeading
              {...getJobSummary(job)}
              title={job.data.title}
              badge={<JobStatusBadge job={job} />}
            />
          }
          headerTabs={
            <ChipRow
              accessibilityLabel="Job sections"
              options={JOB_TAB_OPTIONS}
              value={tab}
              onChange={selectTab}
            />
          }
          footer={
            <Row align="stretch">
              <JobCameraButton jobId={jobId} />
              <Column grow>
                <JobActionButton job={job} />
              </Column>
            </Row>
          }
        >
          <ConflictBanner recordId={jobId} />
          <OverBudgetBanner job={job} onPress={tab === "budget" ? undefined : openBudget} />
          <JobTabContent job={job} tab={tab} onOpenBudget={openBudget} />
        </Screen>
      )}
    </QueryView>
  );
}
