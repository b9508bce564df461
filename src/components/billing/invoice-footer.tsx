import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import type { InvoiceDetail } from "@/database/repositories/invoice-details";
import { useMarkInvoiceSent, useRestoreInvoice } from "@/hooks/billing/use-invoice-mutations";

interface InvoiceFooterProps {
  invoice: InvoiceDetail;
  onEdit: () => void;
  onRecordPayment: () => void;
}

/** The next action for an invoice that is not paid. */
export function InvoiceFooter({ invoice, onEdit, onRecordPayment }: InvoiceFooterProps) {
  const markSent = useMarkInvoiceSent();
  const restoreInvoice = useRestoreInvoice();
  const { id, status, data } = invoice;

  if (status === "void") {
    return (
      <Button label="Reopen invoice" variant="tinted" onPress={() => restoreInvoice.mutate(id)} />
    );
  }
  if (data.lineItems.length === 0) {
    return <Button label="Add line items" icon="add" onPress={onEdit} />;
  }
  return (
    <ButtonRow>
      {status === "draft" && (
        <Button
          label="Mark as sent"
          variant="tinted"
          disabled={!data.number}
          onPress={() => markSent.mutate(id)}
        />
      )}
      <Button label="Record payment" variant="success" onPress={onRecordPayment} />
    </ButtonRow>
  );
}
