import { JobForm } from "@/components/jobs/job-form";
import { QueryView } from "@/components/shared/query-view";
import type { Job } from "@/domain/entities";
import { useJobDraft } from "@/hooks/jobs/use-jobs";
import type { RootScreenProps } from "@/navigation/types";

export function JobFormScreen({ navigation, route }: RootScreenProps<"JobForm">) {
  const { jobId, appointmentId } = route.params;
  const draftQuery = useJobDraft(route.params);

  function handleSaved(job: Job) {
    if (jobId) {
      navigation.goBack();
    } else {
      navigation.replace("JobDetail", { jobId: job.id });
    }
  }

  return (
    <QueryView
      query={draftQuery}
      screenTitle={jobId ? "Edit job" : "New job"}
      notFoundTitle="Job not found"
    >
      {(draft) => (
        <JobForm jobId={jobId} appointmentId={appointmentId} draft={draft} onSaved={handleSaved} />
      )}
    </QueryView>
  );
}
