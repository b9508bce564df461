import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { isProviderPayment } from "@/domain/payments/payments";

import { PaymentRow } from "./payment-row";
import type { PaymentEditor } from "./use-payment-editor";

interface PaymentsSectionProps {
  invoice: InvoiceDetail;
  today: LocalDate;
  editor: PaymentEditor;
}

export function PaymentsSection({ invoice, today, editor }: PaymentsSectionProps) {
  const { payments, paidCents, creditCents, balanceCents } = invoice;

  if (payments.length === 0) return null;
  return (
    <Section
      title="Payments"
      action={paidCents > 0 ? { label: "Refund", onPress: editor.openNewRefund } : undefined}
    >
      <ListGroup>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            today={today}
            onPress={
              invoice.status === "void" || isProviderPayment(payment.data)
                ? undefined
                : () => editor.editPayment(payment)
            }
          />
        ))}
      </ListGroup>
      <Card>
        <KeyValueRow label="Paid to date" value={formatMoney(paidCents)} />
        {creditCents > 0 && (
          <KeyValueRow label="Credit for refunds" value={formatMoney(creditCents)} />
        )}
        <KeyValueRow
          label={balanceCents < 0 ? "Overpaid by" : "Balance"}
          value={formatMoney(Math.abs(balanceCents))}
          emphasized
        />
      </Card>
    </Section>
  );
}
