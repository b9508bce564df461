import { useNavigation } from "@react-navigation/native";

import { Badge } from "@/components/shared/badge";
import { Card } from "@/components/shared/card";
import { Row } from "@/components/shared/row";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import { UnsyncedMark } from "@/components/shared/unsynced-mark";
import { formatShortDate } from "@/domain/date-format";
import type { Inspection } from "@/domain/entities";
import {
  formatInspectionProgress,
  getInspectionDate,
  listFindings,
} from "@/domain/inspections/inspections";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

import { getInspectionBadge } from "./inspection-presentation";
import { RatingSummary } from "./rating-summary";

interface InspectionCardProps {
  inspection: Inspection;
}

export function InspectionCard({ inspection }: InspectionCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { jobId, vehicleId, items } = inspection.data;
  const badge = getInspectionBadge(inspection);
  const progress = formatInspectionProgress(items);
  const findingNames = listFindings(items).map(({ name }) => name);
  const subtitle = joinDetails([
    formatShortDate(getInspectionDate(inspection), today),
    findingNames.join(", "),
  ]);

  return (
    <Card
      tone={badge.tone}
      gap="md"
      accessibilityLabel={joinDetails(["Inspection", badge.label, progress, subtitle])}
      onPress={() => navigation.navigate("Inspection", { jobId, vehicleId })}
    >
      <SplitRow trailing={<Badge {...badge} />}>
        <Row gap="xs">
          <Text variant="title">{progress}</Text>
          {inspection.syncState !== "synced" && <UnsyncedMark />}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </SplitRow>
      <RatingSummary items={items} />
    </Card>
  );
}
