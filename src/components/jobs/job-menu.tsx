import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionSheet } from "@/components/shared/action-sheet";
import type { IconName } from "@/components/shared/icon";
import { IconButton } from "@/components/shared/icon-button";
import type { Job } from "@/domain/entities";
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
  job: Job;
}

export function JobMenu({ job }: JobMenuProps) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const setJobStatus = useSetJobStatus(job.id);
  const deleteJob = useDeleteRecord("job", "Job deleted");

  const statusActions = JOB_STATUS_TRANSITIONS[job.data.status].map((status) => ({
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
        icon="edit"
        accessibilityLabel="Edit job"
        onPress={() => navigation.navigate("JobForm", { jobId: job.id })}
      />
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
          ...statusActions,
          {
            label: "Delete job",
            description: job.data.status === "invoiced" ? "Its invoice is kept." : undefined,
            icon: "delete",
            destructive: true,
            onPress: handleDelete,
          },
        ]}
      />
    </>
  );
}
