import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { formatDateTime } from "@/domain/date-format";
import { formatRecordLabel } from "@/domain/record-labels";
import { useRejectedRecords } from "@/hooks/sync/use-rejected-records";
import { useToday } from "@/hooks/time/use-today";

export function RejectedRecordsSection() {
  const today = useToday();
  const { data: rejectedRecords = [] } = useRejectedRecords();

  if (rejectedRecords.length === 0) {
    return null;
  }
  return (
    <Section title="Not backed up">
      {rejectedRecords.map(({ record, error }) => (
        <Card key={record.id} tone="danger">
          <Column gap="xs">
            <Text variant="bodyStrong">{formatRecordLabel(record)}</Text>
            <Text variant="caption" color="danger" numberOfLines={4}>
              {error}
            </Text>
            <Text variant="caption" color="muted">
              {formatDateTime(record.updatedAt, today)}
            </Text>
          </Column>
        </Card>
      ))}
      <Text variant="caption" color="muted">
        Saved on this phone only. Open each one, correct it and save to send it again.
      </Text>
    </Section>
  );
}
