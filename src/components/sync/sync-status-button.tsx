import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/shared/icon-button";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useUnsyncedCountsByState } from "@/hooks/sync/use-unsynced-count";

import { summarizeSync } from "./sync-summary";

export function SyncStatusButton() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { data: counts = { pending: 0, rejected: 0 } } = useUnsyncedCountsByState();
  const { icon, title } = summarizeSync(status, counts);

  return (
    <IconButton
      icon={icon}
      accessibilityLabel={`Sync status: ${title}`}
      onPress={() => navigation.navigate("SyncSettings")}
    />
  );
}
