import { ConflictsSection } from "@/components/conflicts/conflicts-section";
import { MediaUploadsSection } from "@/components/media/media-uploads-section";
import { Button } from "@/components/shared/button";
import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { QueuedRecordsSection } from "@/components/sync/queued-records-section";
import { ReservedNumbersSection } from "@/components/sync/reserved-numbers-section";
import { SyncStatusHeader } from "@/components/sync/sync-status-header";
import { formatDateTime } from "@/domain/date-format";
import { useConflictCounts } from "@/hooks/sync/use-conflicts";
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
  const reviewedCount = useConflictCounts().reviewed;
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
        <Screen title="Sync" headerContent={<SyncStatusHeader />} footer={footer}>
          <QueuedRecordsSection state="rejected" />
          <ConflictsSection />
          <QueuedRecordsSection state="pending" />
          <MediaUploadsSection />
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
            {reviewedCount > 0 && (
              <ListGroup>
                <ListRow
                  icon="history"
                  title="Reviewed conflicts"
                  subtitle={`${formatCount(reviewedCount, "older version")} kept`}
                  onPress={() => navigation.navigate("Conflicts", { filter: "reviewed" })}
                />
              </ListGroup>
            )}
          </Section>
          <ReservedNumbersSection />
        </Screen>
      )}
    </QueryView>
  );
}
