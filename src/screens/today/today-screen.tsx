import { IconButton } from "@/components/shared/icon-button";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import { DayPlan } from "@/components/today/day-plan";
import { DoneStopsSection } from "@/components/today/done-stops-section";
import { OverdueInvoicesSection } from "@/components/today/overdue-invoices-section";
import { ReadyToInvoiceSection } from "@/components/today/ready-to-invoice-section";
import { TodayAlerts } from "@/components/today/today-alerts";
import { TodayStats } from "@/components/today/today-stats";
import { useStops } from "@/hooks/route/use-stops";
import { useToday } from "@/hooks/time/use-today";
import type { TabScreenProps } from "@/navigation/types";

export function TodayScreen({ navigation }: TabScreenProps<"Today">) {
  const today = useToday();
  const stopsQuery = useStops(today);
  const stops = stopsQuery.data ?? [];

  return (
    <Screen
      title="Today"
      leadingAction={
        <>
          <IconButton
            icon="calendar-month"
            accessibilityLabel="Calendar"
            onPress={() => navigation.navigate("Calendar")}
          />
          <IconButton
            icon="add"
            accessibilityLabel="New job"
            onPress={() => navigation.navigate("JobForm", {})}
          />
        </>
      }
      actions={
        <>
          <SyncStatusButton />
          <IconButton
            icon="search"
            accessibilityLabel="Search"
            onPress={() => navigation.navigate("Search")}
          />
        </>
      }
      headerContent={<TodayStats today={today} stops={stopsQuery.data} />}
    >
      <SyncBanner />
      <TodayAlerts />
      <QueryView query={stopsQuery}>{() => <DayPlan stops={stops} />}</QueryView>
      <ReadyToInvoiceSection today={today} />
      <OverdueInvoicesSection today={today} />
      <DoneStopsSection stops={stops} />
    </Screen>
  );
}
