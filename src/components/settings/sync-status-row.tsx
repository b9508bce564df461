import { ListRow } from "@/components/shared/list-row";
import { summarizeSync } from "@/components/sync/sync-summary";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useUnsyncedCountsByState } from "@/hooks/sync/use-unsynced-count";

interface SyncStatusRowProps {
  onPress: () => void;
}

export function SyncStatusRow({ onPress }: SyncStatusRowProps) {
  const status = useSyncStatus();
  const { data: counts = { pending: 0, rejected: 0 } } = useUnsyncedCountsByState();
  const { icon, tone, title } = summarizeSync(status, counts);

  return <ListRow icon={icon} iconTone={tone} title="Sync" subtitle={title} onPress={onPress} />;
}
