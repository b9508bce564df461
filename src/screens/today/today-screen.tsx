import { LowStockAlert } from "@/components/inventory/low-stock-alert";
import { IconButton } from "@/components/shared/icon-button";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import { OverdueInvoicesSection } from "@/components/today/overdue-invoices-section";
import { ReadyToInvoiceSection } from "@/components/today/ready-to-invoice-section";
import { StopList } from "@/components/today/stop-list";
import { TodayStats } from "@/components/today/today-stats";
import { useStops } from "@/hooks/jobs/use-jobs";
import { useToday } from "@/hooks/time/use-today";
import type { TabScreenProps } from "@/navigation/types";

export function TodayScreen({ navigation }: TabScreenProps<"Today">) {
  const today = useToday();
  const stopsQuery = useStops(today);

  return (
    <Screen
      title="Today"
      leadingAction={
        <IconButton
          icon="add"
          accessibilityLabel="New job"
          onPress={() => navigation.navigate("JobForm", {})}
        />
      }
      actions={<SyncStatusButton />}
      headerContent={<TodayStats today={today} stops={stopsQuery.data ?? []} />}
    >
      <SyncBanner />
      <LowStockAlert />
      <QueryView query={stopsQuery}>{(stops) => <StopList stops={stops} />}</QueryView>
      <ReadyToInvoiceSection />
      <OverdueInvoicesSection today={today} />
    </Screen>
  );
}
