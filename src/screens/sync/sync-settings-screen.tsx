import { Button } from "@/components/shared/button";
import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { RejectedRecordsSection } from "@/components/sync/rejected-records-section";
import { ReservedNumbersSection } from "@/components/sync/reserved-numbers-section";
import { SyncStatusCard } from "@/components/sync/sync-status-card";
import { summarizeSync } from "@/components/sync/sync-summary";
import { formatDateTime } from "@/domain/date-format";
import { useRequestSync } from "@/hooks/sync/use-request-sync";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useUnsyncedCountsByState } from "@/hooks/sync/use-unsynced-count";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { formatCount } from "@/utils/text";

export function SyncSettingsScreen({ navigation }: RootScreenProps<"SyncSettings">) {
  const today = useToday();
  const status = useSyncStatus();
  const countsQuery = useUnsyncedCountsByState();
  const requestSync = useRequestSync();
  const { phase, lastSyncedAt } = status;

  const footer =
    phase === "sessionExpired" ? (
      <Button label="Sign in again" onPress={() => navigation.navigate("Reauthenticate")} />
    ) : (
      <Button
        label="Sync now"
        icon="sync"
        loading={phase === "syncing"}
        disabled={phase === "offline" || phase === "updateRequired"}
        onPress={requestSync}
      />
    );

  return (
    <QueryView query={countsQuery} screenTitle="Sync">
      {(counts) => (
        <Screen title="Sync" footer={footer}>
          <SyncStatusCard summary={summarizeSync(status, counts)} />
          <RejectedRecordsSection />
          <Section title="This phone">
            <Card>
              <KeyValueRow
                label="Last synced"
                value={lastSyncedAt ? formatDateTime(lastSyncedAt, today) : "Not yet"}
              />
              <KeyValueRow
                label="Waiting to sync"
                value={counts.pending > 0 ? formatCount(counts.pending, "change") : "Nothing"}
              />
            </Card>
          </Section>
          <ReservedNumbersSection />
        </Screen>
      )}
    </QueryView>
  );
}
