import { useNavigation } from "@react-navigation/native";

import { DocumentLinks } from "@/components/documents/document-links";
import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatFullDate } from "@/domain/date-format";
import { countDaysBetween } from "@/domain/dates";
import type { InvoiceData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatPaymentTerms } from "@/domain/settings";
import { useQuote } from "@/hooks/quotes/use-quotes";

interface InvoiceDetailsSectionProps {
  data: InvoiceData;
}

interface QuoteLinkRowProps {
  quoteId: string;
}

/** The invoice's dates and terms, and links to its client, vehicles, job and quotes. */
export function InvoiceDetailsSection({ data }: InvoiceDetailsSectionProps) {
  const { issuedAt, dueAt, poNumber, taxExempt, billTo, quoteIds } = data;

  return (
    <Section title="Details">
      <DocumentLinks document={data}>
        {quoteIds.map((quoteId) => (
          <QuoteLinkRow key={quoteId} quoteId={quoteId} />
        ))}
      </DocumentLinks>
      <Card>
        <KeyValueRow label="Invoice date" value={formatFullDate(issuedAt)} />
        <KeyValueRow label="Terms" value={formatPaymentTerms(countDaysBetween(issuedAt, dueAt))} />
        <KeyValueRow label="Due date" value={formatFullDate(dueAt)} />
        {poNumber ? <KeyValueRow label="PO number" value={poNumber} /> : null}
        {taxExempt && billTo?.taxId ? <KeyValueRow label="Tax ID" value={billTo.taxId} /> : null}
      </Card>
    </Section>
  );
}

function QuoteLinkRow({ quoteId }: QuoteLinkRowProps) {
  const navigation = useNavigation();
  const { data: quote } = useQuote(quoteId);

  return (
    <ListRow
      icon="request-quote"
      title={quote?.data.number ?? "Quote"}
      subtitle={
        quote?.approval
          ? `Quote approved for ${formatMoney(quote.approval.data.amountCents)}`
          : "Quote"
      }
      onPress={() => navigation.navigate("QuoteDetail", { quoteId })}
    />
  );
}
