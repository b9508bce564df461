import { useNavigation } from "@react-navigation/native";

import { ActionSheet } from "@/components/shared/action-sheet";
import { formatDateTime } from "@/domain/date-format";
import type { Instant } from "@/domain/dates";
import { useToday } from "@/hooks/time/use-today";

interface BookingSheetProps {
  start: Instant;
  onChooseJob: () => void;
  onClose: () => void;
}

export function BookingSheet({ start, onChooseJob, onClose }: BookingSheetProps) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <ActionSheet
      visible
      title={formatDateTime(start, today)}
      onClose={onClose}
      actions={[
        {
          label: "New job",
          description: "Work with tasks, time and parts",
          icon: "build",
          onPress: () => navigation.navigate("JobForm", { scheduledAt: start }),
        },
        {
          label: "Job to schedule",
          description: "One that has no date yet",
          icon: "pending-actions",
          onPress: onChooseJob,
        },
        {
          label: "Appointment",
          description: "An estimate, a quick look or a return visit",
          icon: "event",
          onPress: () => navigation.navigate("AppointmentForm", { start }),
        },
      ]}
    />
  );
}
