import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import type { Statement, StatementPayment } from "@/database/repositories/billing/statements";
import { renderStatement } from "@/documents/billing/statement-document";
import { formatMoney } from "@/domain/money";
import { STATEMENT_PERIOD_DAYS } from "@/domain/payments/payments";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";

import { AgingBreakdown } from "./aging-header";
import { InvoiceCard } from "./invoice-card";
import { PaymentRow } from "./payment-row";

interface StatementOverviewProps {
  statement: Statement;
}

export function StatementOverview({ statement }: StatementOverviewProps) {
  const navigation = useNavigation();
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  const { client, date, invoices, balanceCents, aging, payments } = statement;
  const hasOpenInvoices = aging.owedCents > 0;
  const overpaidCents = aging.owedCents - balanceCents;

  const loadDocument = () => renderStatement(statement);
  const { previewDocument } = useDocumentActions(loadDocument);

  function openPaidDocument({ invoiceId, data: { quoteId } }: StatementPayment) {
    if (invoiceId) {
      navigation.navigate("InvoiceDetail", { invoiceId });
    } else if (quoteId) {
      navigation.navigate("QuoteDetail", { quoteId });
    }
  }

  return (
    <Screen
      title="Statement"
      headerContent={<AgingBreakdown label={`${client.data.name} owes`} summary={aging} />}
      footer={
        <ButtonRow>
          <Button
            label="Send statement"
            variant="tinted"
            onPress={() => setIsSendSheetOpen(true)}
          />
          {hasOpenInvoices && (
            <Button
              label="Record payment"
              variant="success"
              onPress={() => navigation.navigate("ClientPayment", { clientId: client.id })}
            />
          )}
        </ButtonRow>
      }
    >
      {overpaidCents > 0 && (
        <Banner
          tone="info"
          message={`They overpaid ${formatMoney(overpaidCents)}, so the statement's balance is ${formatMoney(balanceCents)}.`}
        />
      )}
      <Section title="Open invoices" action={{ label: "Preview PDF", onPress: previewDocument }}>
        {invoices.map((invoice) => (
          <InvoiceCard key={invoice.id} invoice={invoice} today={date} showsClient={false} />
        ))}
        {invoices.length === 0 && (
          <ListGroup>
            <ListRow
              icon="task-alt"
              iconTone="success"
              title="All paid up"
              subtitle="A draft shows here once you send it."
            />
          </ListGroup>
        )}
      </Section>
      {payments.length > 0 && (
        <Section title={`Payments · last ${STATEMENT_PERIOD_DAYS} days`}>
          <ListGroup>
            {payments.map((payment) => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                today={date}
                documentNumber={payment.documentNumber}
                onPress={() => openPaidDocument(payment)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {isSendSheetOpen && (
        <SendDocumentSheet
          title="Send statement"
          message={{
            kind: "statement",
            clientId: client.id,
            values: { balance: formatMoney(balanceCents) },
          }}
          loadDocument={loadDocument}
          onClose={() => setIsSendSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
