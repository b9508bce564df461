import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { Payment } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { sumPayments } from "@/domain/payments/payments";
import { getDefaultRefundMethod } from "@/domain/payments/refunds";
import { useQuoteDeposits } from "@/hooks/billing/use-payments";
import { useRecord } from "@/hooks/database/use-record";
import { useToday } from "@/hooks/time/use-today";

import { PaymentRow } from "./payment-row";
import { PaymentSheet } from "./payment-sheet";
import { RefundSheet } from "./refund-sheet";
import { usePaymentEditor } from "./use-payment-editor";

interface DepositsSectionProps {
  quoteId: string;
  totalCents: number;
  /** False for a quote that takes no more deposits. Those that it has can still be refunded. */
  canRecord: boolean;
}

/** A quote's deposits. Once it is invoiced, they are corrected and refunded on the invoice. */
export function DepositsSection({ quoteId, totalCents, canRecord }: DepositsSectionProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { data: quoteDeposits } = useQuoteDeposits(quoteId);
  const { deposits = [], invoiceId } = quoteDeposits ?? {};
  const { data: invoice } = useRecord("invoice", invoiceId);
  const editor = usePaymentEditor(deposits);
  const paidCents = sumPayments(deposits.map(({ data }) => data));
  const balanceCents = totalCents - paidCents;
  const acceptsDeposit = canRecord && !invoiceId;

  function openDeposit(deposit: Payment) {
    if (invoiceId) {
      navigation.navigate("InvoiceDetail", { invoiceId });
    } else {
      editor.editPayment(deposit);
    }
  }

  if (!quoteDeposits || (deposits.length === 0 && !acceptsDeposit)) return null;
  return (
    <Section
      title="Deposits"
      action={
        paidCents > 0 && !invoiceId ? { label: "Refund", onPress: editor.openNewRefund } : undefined
      }
    >
      <ListGroup>
        {deposits.map((deposit) => (
          <PaymentRow
            key={deposit.id}
            payment={deposit}
            today={today}
            documentNumber={invoice?.data.number}
            onPress={() => openDeposit(deposit)}
          />
        ))}
        {acceptsDeposit && (
          <ListRow
            icon="add"
            title="Take a deposit"
            subtitle={
              paidCents > 0
                ? `${formatMoney(Math.max(balanceCents, 0))} of the quote is left`
                : "It comes off the invoice later"
            }
            onPress={editor.openNewPayment}
          />
        )}
      </ListGroup>
      {editor.sheetKind === "payment" && (
        <PaymentSheet
          target={{ quoteId }}
          balanceCents={balanceCents}
          payment={editor.editedPayment}
          onClose={editor.closeSheet}
        />
      )}
      {editor.sheetKind === "refund" && (
        <RefundSheet
          target={{ quoteId }}
          paidCents={paidCents}
          defaultAmountCents={paidCents}
          defaultMethod={getDefaultRefundMethod(deposits)}
          explanation="What you give back won't come off the invoice."
          refund={editor.editedPayment}
          onClose={editor.closeSheet}
        />
      )}
    </Section>
  );
}
