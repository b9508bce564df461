import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionSheet } from "@/components/shared/action-sheet";
import type { IconName } from "@/components/shared/icon";
import { IconButton } from "@/components/shared/icon-button";
import type { JobListItem } from "@/database/repositories/jobs";
import { JOB_STATUS_TRANSITIONS, type ManualJobStatus } from "@/domain/jobs";
import { useDeleteRecord } from "@/hooks/database/use-record";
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
  const [isOpen, setIsOpen] = useState(false);
  const setJobStatus = useSetJobStatus(job.id);
  const deleteJob = useDeleteRecord("job", "Job deleted");

  const statusActions = JOB_STATUS_TRANSITIONS[job.status].map((status) => ({
    ...STATUS_ACTIONS[status],
    onPress: () => setJobStatus.mutate(status),
  }));

  function handleDelete() {
    deleteJob.mutate(job.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={job.data.title}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: "Edit job",
            icon: "edit",
            onPress: () => navigation.navigate("JobForm", { jobId: job.id }),
          },
          ...statusActions,
          {
            label: "Delete job",
            description: job.status === "invoiced" ? "Its invoice is kept." : undefined,
            icon: "delete",
            destructive: true,
            onPress: handleDelete,
          },
        ]}
      />
    </>
  );
}
