import { useNavigation } from "@react-navigation/native";

import { DocumentLinks } from "@/components/documents/document-links";
import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { formatFullDate } from "@/domain/date-format";
import { useRecord } from "@/hooks/database/use-record";

interface QuoteDetailsSectionProps {
  quote: QuoteDetail;
}

interface InvoiceLinkRowProps {
  invoiceId: string;
}

function InvoiceLinkRow({ invoiceId }: InvoiceLinkRowProps) {
  const navigation = useNavigation();
  const { data: invoice } = useRecord("invoice", invoiceId);

  return (
    <ListRow
      icon="receipt-long"
      title={invoice?.data.number ?? "Draft"}
      subtitle="Invoice"
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId })}
    />
  );
}

export function QuoteDetailsSection({ quote }: QuoteDetailsSectionProps) {
  const { data, issuedAt, invoiceIds } = quote;

  return (
    <Section title="Details">
      <DocumentLinks document={data}>
        {invoiceIds.map((invoiceId) => (
          <InvoiceLinkRow key={invoiceId} invoiceId={invoiceId} />
        ))}
      </DocumentLinks>
      <Card>
        <KeyValueRow label="Quote date" value={formatFullDate(issuedAt)} />
        <KeyValueRow label="Valid until" value={formatFullDate(data.expiresAt)} />
        {data.poNumber ? <KeyValueRow label="PO number" value={data.poNumber} /> : null}
      </Card>
    </Section>
  );
}
