import { Button } from "@/components/shared/button";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";

import type { PaymentLinkFlow } from "./use-payment-link-flow";

interface PaymentLinkButtonProps {
  invoice: InvoiceDetail;
  flow: PaymentLinkFlow;
}

/** Renders nothing for an invoice without a balance. */
export function PaymentLinkButton({ invoice, flow }: PaymentLinkButtonProps) {
  if (invoice.balanceCents <= 0) return null;

  return (
    <Button
      label="Send payment link"
      variant="tinted"
      disabled={!invoice.data.number}
      loading={flow.isRequesting}
      onPress={flow.requestLink}
    />
  );
}
