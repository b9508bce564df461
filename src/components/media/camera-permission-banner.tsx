import { PermissionBanner } from "@/components/shared/permission-banner";

export function CameraPermissionBanner() {
  return <PermissionBanner message="Camera access is off. Your library still works." />;
}
