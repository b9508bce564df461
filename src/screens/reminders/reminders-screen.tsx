import { useState } from "react";

import { NotificationBanner } from "@/components/reminders/notification-banner";
import { ReminderCard } from "@/components/reminders/reminder-card";
import { ReminderStats } from "@/components/reminders/reminder-stats";
import { RemindersEmptyState } from "@/components/reminders/reminders-empty-state";
import { useServiceActions } from "@/components/reminders/use-service-actions";
import { Card } from "@/components/shared/card";
import { ChipRow } from "@/components/shared/chip-row";
import type { ChoiceOption } from "@/components/shared/choice-options";
import { IconButton } from "@/components/shared/icon-button";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import type { ReminderFilter } from "@/domain/maintenance/reminders";
import { getServiceStatus, type ServiceStatus } from "@/domain/maintenance/service-intervals";
import { useReminders } from "@/hooks/reminders/use-reminders";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { useIsLargeText } from "@/theme/use-is-large-text";

const FILTER_OPTIONS: ChoiceOption<ReminderFilter>[] = [
  { value: "all", label: "All due" },
  { value: "due", label: "Soon" },
  { value: "sent", label: "Sent" },
  { value: "booked", label: "Booked" },
  { value: "dismissed", label: "Dismissed" },
];

const GROUP_TITLES: Record<ServiceStatus, string> = {
  overdue: "Overdue",
  due: "Due soon",
  good: "Not due yet",
};

export function RemindersScreen({ navigation }: RootScreenProps<"Reminders">) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [filter, setFilter] = useState<ReminderFilter>("all");
  const remindersQuery = useReminders(filter);
  const actions = useServiceActions();

  function renderReminder(service: ServiceDetail, index: number) {
    const status = getServiceStatus(service, today);
    const previousService = remindersQuery.data?.[index - 1];
    const startsGroup = !previousService || getServiceStatus(previousService, today) !== status;
    const card = <ReminderCard service={service} today={today} actions={actions} />;
    return startsGroup ? <Section title={GROUP_TITLES[status]}>{card}</Section> : card;
  }

  return (
    <Screen
      title="Reminders"
      scrollable={false}
      actions={
        <IconButton
          icon="event-repeat"
          accessibilityLabel="Service intervals"
          onPress={() => navigation.navigate("Templates", { segment: "maintenance" })}
        />
      }
      headerContent={!isLargeText && <ReminderStats />}
      headerTabs={
        <ChipRow
          accessibilityLabel="Show reminders"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        key={filter}
        query={remindersQuery}
        renderItem={renderReminder}
        header={
          <>
            {isLargeText && (
              <Card>
                <ReminderStats />
              </Card>
            )}
            {filter === "all" && <NotificationBanner />}
          </>
        }
        empty={<RemindersEmptyState filter={filter} />}
      />
      {actions.sheets}
    </Screen>
  );
}
