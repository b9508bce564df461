import { Banner } from "./banner";

interface PermissionBannerProps {
  /** Names the denied permission and the manual alternative. */
  message: string;
  onOpenSettings: () => void;
}

export function PermissionBanner({ message, onOpenSettings }: PermissionBannerProps) {
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={message}
      action={{ label: "Open settings", onPress: onOpenSettings }}
    />
  );
}
