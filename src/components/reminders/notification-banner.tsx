import { useAdapters } from "@/adapters/adapters-context";
import { Banner } from "@/components/shared/banner";
import { PermissionBanner } from "@/components/shared/permission-banner";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/reminders/use-notification-permission";

/** Offers notifications, or links to the system settings once they are denied. */
export function NotificationBanner() {
  const { linking } = useAdapters();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  if (permission === "denied") {
    return (
      <PermissionBanner
        message="Notifications are off. Due services still show on Today."
        onOpenSettings={() => void linking.openSettings()}
      />
    );
  }
  if (permission !== "undetermined") return null;
  return (
    <Banner
      tone="info"
      icon="notifications-active"
      message="Get notified when a service comes due"
      action={{ label: "Turn on", onPress: () => requestPermission.mutate() }}
    />
  );
}
