import { useAdapters } from "@/adapters/adapters-context";

import { Banner } from "./banner";

interface PermissionBannerProps {
  /** Names the denied permission and the manual alternative. */
  message: string;
}

export function PermissionBanner({ message }: PermissionBannerProps) {
  const { linking } = useAdapters();

  return (
    <Banner
      tone="warning"
      icon="lock"
      message={message}
      action={{ label: "Open settings", onPress: () => void linking.openSettings() }}
    />
  );
}
