import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { isProviderPayment } from "@/domain/payments/payments";
import { getDefaultRefundMethod } from "@/domain/payments/refunds";

import { PaymentSheet } from "./payment-sheet";
import { RefundSheet } from "./refund-sheet";
import type { PaymentEditor } from "./use-payment-editor";

interface InvoicePaymentSheetsProps {
  invoice: InvoiceDetail;
  editor: PaymentEditor;
}

function getRefundExplanation({ status, payments }: InvoiceDetail): string {
  if (status === "draft") return "What you give back no longer counts toward this draft.";
  return payments.some(({ data }) => isProviderPayment(data))
    ? "This sends no money. Refund an online payment with your payment provider, and it shows here by itself."
    : "Record money you gave back. The client won't owe it again.";
}

export function InvoicePaymentSheets({ invoice, editor }: InvoicePaymentSheetsProps) {
  const { sheetKind, editedPayment, closeSheet } = editor;
  const { id: invoiceId, balanceCents, paidCents } = invoice;

  if (!sheetKind) return null;
  return sheetKind === "payment" ? (
    <PaymentSheet
      target={{ invoiceId }}
      balanceCents={balanceCents}
      payment={editedPayment}
      onClose={closeSheet}
    />
  ) : (
    <RefundSheet
      target={{ invoiceId }}
      paidCents={paidCents}
      defaultAmountCents={balanceCents < 0 ? Math.min(-balanceCents, paidCents) : paidCents}
      defaultMethod={getDefaultRefundMethod(invoice.payments)}
      explanation={getRefundExplanation(invoice)}
      refund={editedPayment}
      onClose={closeSheet}
    />
  );
}
