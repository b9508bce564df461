import { useAdapters } from "@/adapters/adapters-context";
import { PermissionBanner } from "@/components/shared/permission-banner";

export function CameraPermissionBanner() {
  const { linking } = useAdapters();
  return (
    <PermissionBanner
      message="Camera access is off. Your library still works."
      onOpenSettings={() => void linking.openSettings()}
    />
  );
}
