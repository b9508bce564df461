import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { formatShortDate } from "@/domain/date-format";
import { countDaysBetween, type LocalDate, toLocalDate } from "@/domain/dates";
import { useJobs } from "@/hooks/jobs/use-jobs";
import { joinDetails } from "@/utils/text";

const PREVIEW_JOB_COUNT = 3;

interface ReadyToInvoiceSectionProps {
  today: LocalDate;
}

function formatCompletion({ data }: JobListItem, today: LocalDate): string | undefined {
  if (!data.completedAt) return undefined;
  const date = toLocalDate(data.completedAt);
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return "finished today";
  return `finished ${dayCount === 1 ? "yesterday" : formatShortDate(date, today)}`;
}

export function ReadyToInvoiceSection({ today }: ReadyToInvoiceSectionProps) {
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
            subtitle={joinDetails([job.client?.data.name, formatCompletion(job, today)])}
            unsynced={job.syncState !== "synced"}
            onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
