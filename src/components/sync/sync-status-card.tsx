import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { IconTile } from "@/components/shared/icon-tile";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";

import { PullProgress } from "./pull-progress";
import { useSyncSummary } from "./use-sync-summary";

export function SyncStatusCard() {
  const { icon, tone, title, message } = useSyncSummary();

  return (
    <Card tone={tone}>
      <Row gap="md" align="center">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xs" grow>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </Column>
      </Row>
      <PullProgress />
    </Card>
  );
}
