import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import type { ReminderFilter } from "@/domain/maintenance/reminders";
import { DUE_WITHIN_DAYS, DUE_WITHIN_MILES } from "@/domain/maintenance/service-intervals";
import { useAllMaintenanceTemplates } from "@/hooks/maintenance/use-maintenance-templates";

type EmptyStateProps = ComponentProps<typeof EmptyState>;

const NOTHING_DUE: EmptyStateProps = {
  icon: "check-circle",
  tone: "success",
  title: "Nothing is due",
  message: `Once a vehicle has a maintenance record, its next service shows here ${DUE_WITHIN_DAYS} days or ${DUE_WITHIN_MILES} miles ahead.`,
};

const EMPTY_STATES: Record<ReminderFilter, EmptyStateProps> = {
  all: NOTHING_DUE,
  overdue: { ...NOTHING_DUE, title: "Nothing is overdue" },
  due: { ...NOTHING_DUE, title: "Nothing is due soon" },
  sent: {
    icon: "send",
    title: "No reminders waiting on a reply",
    message: "A reminder you send stays here until it's booked, done or dismissed.",
  },
  booked: {
    icon: "event",
    title: "No services booked",
    message: "Tap Book job on a reminder. Finishing that job records the service.",
  },
  dismissed: {
    icon: "notifications-off",
    title: "No dismissed reminders",
    message: "A reminder you dismiss waits here, in case you want it back.",
  },
};

interface RemindersEmptyStateProps {
  filter: ReminderFilter;
}

export function RemindersEmptyState({ filter }: RemindersEmptyStateProps) {
  const navigation = useNavigation();
  const { data: templates } = useAllMaintenanceTemplates();
  if (!templates) return null;
  if (templates.length > 0) return <EmptyState {...EMPTY_STATES[filter]} />;

  return (
    <EmptyState
      icon="notifications"
      title="Bring clients back on time"
      message="Set how often each service repeats, and Jackstand tells you who is due."
    >
      <Button
        label="Set up service intervals"
        icon="event-repeat"
        onPress={() => navigation.navigate("Templates", { segment: "maintenance" })}
      />
    </EmptyState>
  );
}
