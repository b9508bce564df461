import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { QueuedRecordRow } from "@/components/sync/queued-record-row";
import { QUEUE_TITLES } from "@/components/sync/queued-records-section";
import { useQueuedRecords } from "@/hooks/sync/use-queued-records";
import type { RootScreenProps } from "@/navigation/types";

export function SyncQueueScreen({ route }: RootScreenProps<"SyncQueue">) {
  const { syncState } = route.params;
  const query = useQueuedRecords(syncState);

  return (
    <Screen title={QUEUE_TITLES[syncState]} scrollable={false}>
      <PagedList
        query={query}
        grouped
        keyExtractor={({ record }) => record.id}
        renderItem={(queued) => <QueuedRecordRow {...queued} />}
        empty={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title="All clear"
            message="There's nothing left in this list."
          />
        }
      />
    </Screen>
  );
}
