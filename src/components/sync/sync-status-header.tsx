import { HeaderHeading } from "@/components/shared/header-heading";
import { IconTile } from "@/components/shared/icon-tile";

import { PullProgress } from "./pull-progress";
import { useSyncSummary } from "./use-sync-summary";

export function SyncStatusHeader() {
  const { icon, tone, title, message } = useSyncSummary();

  return (
    <>
      <HeaderHeading
        title={title}
        subtitle={message}
        trailing={<IconTile icon={icon} tone={tone} />}
      />
      <PullProgress />
    </>
  );
}
