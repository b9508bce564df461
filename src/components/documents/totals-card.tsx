import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import type { DocumentPricing } from "@/domain/billing/documents";
import { formatTaxLabel } from "@/domain/billing/line-items";
import { formatMoney } from "@/domain/money";

interface TotalsCardProps {
  document: DocumentPricing;
}

export function TotalsCard({ document }: TotalsCardProps) {
  return (
    <Card>
      <KeyValueRow label="Subtotal" value={formatMoney(document.subtotalCents)} />
      {document.discountCents > 0 && (
        <KeyValueRow label="Discount" value={formatMoney(-document.discountCents)} />
      )}
      <KeyValueRow label={formatTaxLabel(document)} value={formatMoney(document.taxCents)} />
      <KeyValueRow label="Total" value={formatMoney(document.totalCents)} emphasized />
    </Card>
  );
}
