import { PaymentLinkButton } from "@/components/payment-links/payment-link-button";
import type { PaymentLinkFlow } from "@/components/payment-links/use-payment-link-flow";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { useRestoreInvoice } from "@/hooks/billing/use-invoice-mutations";

interface InvoiceFooterProps {
  invoice: InvoiceDetail;
  paymentLinkFlow: PaymentLinkFlow;
  onEdit: () => void;
  onSend: () => void;
  onRecordPayment: () => void;
}

/** The next action for an invoice. */
export function InvoiceFooter({
  invoice,
  paymentLinkFlow,
  onEdit,
  onSend,
  onRecordPayment,
}: InvoiceFooterProps) {
  const restoreInvoice = useRestoreInvoice();
  const { id, status, balanceCents, data } = invoice;

  if (status === "void") {
    return (
      <Button label="Reopen invoice" variant="tinted" onPress={() => restoreInvoice.mutate(id)} />
    );
  }
  if (data.lineItems.length === 0) {
    return <Button label="Add line items" icon="add" onPress={onEdit} />;
  }
  if (status === "paid") {
    return (
      <Button label="Send receipt" variant="tinted" disabled={!data.number} onPress={onSend} />
    );
  }
  return (
    <ButtonRow>
      {status === "draft" ? (
        <Button label="Send invoice" variant="tinted" disabled={!data.number} onPress={onSend} />
      ) : (
        <PaymentLinkButton invoice={invoice} flow={paymentLinkFlow} />
      )}
      {balanceCents > 0 && (
        <Button label="Record payment" variant="success" onPress={onRecordPayment} />
      )}
    </ButtonRow>
  );
}
