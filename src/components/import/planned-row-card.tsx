import { Badge, type BadgeProps } from "@/components/shared/badge";
import { Card } from "@/components/shared/card";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import type { PlannedRow, RowStatus } from "@/domain/transfer/imports";
import { joinDetails } from "@/utils/text";

export const ROW_STATUS_BADGES: Record<RowStatus, BadgeProps> = {
  invalid: { label: "Can't import", tone: "danger" },
  warning: { label: "Check", tone: "warning" },
  duplicate: { label: "Duplicate", tone: "neutral" },
  ready: { label: "Ready", tone: "success" },
};

interface PlannedRowCardProps {
  row: PlannedRow;
}

export function PlannedRowCard({ row }: PlannedRowCardProps) {
  const badge = ROW_STATUS_BADGES[row.status];
  return (
    <Card tone={badge.tone} gap="xs">
      <SplitRow trailing={<Badge {...badge} />}>
        <Text variant="title" numberOfLines={2}>
          {row.title || "No name"}
        </Text>
      </SplitRow>
      <Text variant="caption" color="muted">
        {joinDetails([`Row ${row.rowNumber}`, row.summary])}
      </Text>
      {row.messages.length > 0 && <Text variant="caption">{row.messages.join(" ")}</Text>}
    </Card>
  );
}
