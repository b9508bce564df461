import { useNavigation } from "@react-navigation/native";

import { getJobSummary } from "@/components/jobs/job-summary";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { useJobs } from "@/hooks/jobs/use-jobs";

const PREVIEW_JOB_COUNT = 3;

export function ReadyToInvoiceSection() {
  const navigation = useNavigation();
  const { data: jobs = [] } = useJobs({ status: "completed" });

  function showCompletedJobs() {
    navigation.navigate("Tabs", { screen: "Jobs", params: { status: "completed" } });
  }

  if (jobs.length === 0) return null;

  return (
    <Section title="Ready to invoice" action={{ label: "See all", onPress: showCompletedJobs }}>
      <ListGroup>
        {jobs.slice(0, PREVIEW_JOB_COUNT).map((job) => (
          <ListRow
            key={job.id}
            title={job.data.title}
            subtitle={getJobSummary(job).subtitle}
            unsynced={job.syncState !== "synced"}
            onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
