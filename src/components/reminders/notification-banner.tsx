import { Banner } from "@/components/shared/banner";
import { PermissionBanner } from "@/components/shared/permission-banner";
import { useAllMaintenanceTemplates } from "@/hooks/maintenance/use-maintenance-templates";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/reminders/use-notification-permission";

/** Once a service can come due, offers notifications, or links to the settings if they are denied. */
export function NotificationBanner() {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { data: templates = [] } = useAllMaintenanceTemplates();
  if (templates.length === 0) return null;

  if (permission === "denied") {
    return <PermissionBanner message="Notifications are off. Due services still show on Today." />;
  }
  if (permission !== "undetermined") return null;
  return (
    <Banner
      tone="info"
      icon="notifications-active"
      message="Get due-date notifications"
      action={{ label: "Turn on", onPress: () => requestPermission.mutate() }}
    />
  );
}
