import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";

export function SyncBanner() {
  const navigation = useNavigation();
  const { phase } = useSyncStatus();

  switch (phase) {
    case "offline":
      return (
        <Banner tone="warning" icon="cloud-off" message="Offline. Your work saves on this phone." />
      );
    case "sessionExpired":
      return (
        <Banner
          tone="danger"
          icon="sync-lock"
          message="Sign in again to sync. Your work is saved on this phone."
          action={{ label: "Sign in", onPress: () => navigation.navigate("Reauthenticate") }}
        />
      );
    case "updateRequired":
      return (
        <Banner
          tone="danger"
          icon="system-update"
          message="Update Jackstand to sync. Your work is saved on this phone."
        />
      );
    default:
      return null;
  }
}
