import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { IconTile } from "@/components/shared/icon-tile";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";

import type { SyncSummary } from "./sync-summary";

interface SyncStatusCardProps {
  summary: SyncSummary;
}

export function SyncStatusCard({ summary: { icon, tone, title, message } }: SyncStatusCardProps) {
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
    </Card>
  );
}
