import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { useReservedNumbers } from "@/hooks/numbers/use-numbers";

export function ReservedNumbersSection() {
  const { data: invoiceNumbers } = useReservedNumbers("invoice");
  const { data: quoteNumbers } = useReservedNumbers("quote");

  if (!invoiceNumbers || !quoteNumbers) {
    return null;
  }
  return (
    <Section title="For working offline">
      <Card>
        <KeyValueRow label="Invoice numbers" value={`${invoiceNumbers.remainingCount} left`} />
        <KeyValueRow label="Quote numbers" value={`${quoteNumbers.remainingCount} left`} />
      </Card>
      <Text variant="caption" color="muted">
        Each device keeps its own numbers, so no two documents share one. They refill whenever you
        sync.
      </Text>
    </Section>
  );
}
