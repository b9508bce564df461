import { useNavigation } from "@react-navigation/native";

import { useDeleteAction } from "@/components/records/use-delete-action";
import type { IconName } from "@/components/shared/icon";
import { MenuButton } from "@/components/shared/menu-button";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { JOB_STATUS_TRANSITIONS, type ManualJobStatus } from "@/domain/jobs/jobs";
import { useSetJobStatus } from "@/hooks/jobs/use-jobs";

const STATUS_ACTIONS: Record<ManualJobStatus, { label: string; icon: IconName }> = {
  scheduled: { label: "Move back to scheduled", icon: "event" },
  in_progress: { label: "Mark in progress", icon: "play-arrow" },
  completed: { label: "Mark completed", icon: "check" },
  cancelled: { label: "Cancel job", icon: "event-busy" },
};

interface JobMenuProps {
  job: JobListItem;
}

export function JobMenu({ job }: JobMenuProps) {
  const navigation = useNavigation();
  const setJobStatus = useSetJobStatus(job.id);
  const deleteAction = useDeleteAction({
    entity: "job",
    id: job.id,
    noun: "Job",
    description: job.status === "invoiced" ? "Its invoice is kept." : undefined,
  });

  const statusActions = JOB_STATUS_TRANSITIONS[job.status].map((status) => ({
    ...STATUS_ACTIONS[status],
    onPress: () => setJobStatus.mutate(status),
  }));

  return (
    <MenuButton
      title={job.data.title}
      actions={[
        {
          label: "Edit job",
          icon: "edit",
          onPress: () => navigation.navigate("JobForm", { jobId: job.id }),
        },
        ...statusActions,
        deleteAction,
      ]}
    />
  );
}
