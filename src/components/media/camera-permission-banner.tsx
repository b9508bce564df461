import { useAdapters } from "@/adapters/adapters-context";
import { PermissionBanner } from "@/components/shared/permission-banner";

export function CameraPermissionBanner() {
  const { linking } = useAdapters();
  return (
    <PermissionBanner
      message="Camera access is off. You can still choose from your library."
      onOpenSettings={() => void linking.openSettings()}
    />
  );
}
