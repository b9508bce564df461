import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { InvoiceDetail } from "@/database/repositories/invoice-details";
import { formatDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import type { Payment } from "@/domain/entities";
import { PAYMENT_METHOD_LABELS } from "@/domain/invoices";
import { formatMoney } from "@/domain/money";
import { joinDetails } from "@/utils/text";

import { PAYMENT_METHOD_ICONS } from "./invoice-presentation";

interface PaymentsSectionProps {
  invoice: InvoiceDetail;
  today: LocalDate;
  onPaymentPress: (payment: Payment) => void;
}

export function PaymentsSection({ invoice, today, onPaymentPress }: PaymentsSectionProps) {
  const { payments, paidCents, balanceCents } = invoice;

  return (
    <Section title="Payments">
      <ListGroup>
        {payments.map((payment) => {
          const { method, reference, date, amountCents } = payment.data;
          return (
            <ListRow
              key={payment.id}
              icon={PAYMENT_METHOD_ICONS[method]}
              iconTone="success"
              title={joinDetails([PAYMENT_METHOD_LABELS[method], reference])}
              subtitle={formatDate(date, today)}
              value={formatMoney(amountCents)}
              unsynced={payment.syncState !== "synced"}
              onPress={() => onPaymentPress(payment)}
            />
          );
        })}
      </ListGroup>
      <Card>
        <KeyValueRow label="Paid to date" value={formatMoney(paidCents)} />
        <KeyValueRow
          label={balanceCents < 0 ? "Overpaid by" : "Balance"}
          value={formatMoney(Math.abs(balanceCents))}
          emphasized
        />
      </Card>
    </Section>
  );
}
