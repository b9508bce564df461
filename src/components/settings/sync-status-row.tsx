import { ListRow } from "@/components/shared/list-row";
import { useSyncSummary } from "@/components/sync/use-sync-summary";

interface SyncStatusRowProps {
  onPress: () => void;
}

export function SyncStatusRow({ onPress }: SyncStatusRowProps) {
  const { icon, tone, title } = useSyncSummary();

  return <ListRow icon={icon} iconTone={tone} title="Sync" subtitle={title} onPress={onPress} />;
}
