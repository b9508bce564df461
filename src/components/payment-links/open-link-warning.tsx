import { Banner } from "@/components/shared/banner";
import type { PaymentLinkData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { isLinkOpen } from "@/domain/payments/payment-links";
import { usePaymentLinks } from "@/hooks/payment-links/use-payment-links";

interface OpenLinkWarningProps {
  invoiceIds: readonly string[];
}

function formatWarning({ status, amountCents }: PaymentLinkData): string {
  const amount = formatMoney(amountCents);
  return status === "processing"
    ? `A ${amount} bank payment is on its way and records itself. Don't enter it here too.`
    : `A ${amount} payment link is active, so the client could pay twice. It turns off when a payment on its invoice syncs.`;
}

/** Warns, on a form that records a manual payment, that a link for the same balance is still payable. */
export function OpenLinkWarning({ invoiceIds }: OpenLinkWarningProps) {
  const { data: links = [] } = usePaymentLinks(invoiceIds);

  return links
    .filter(isLinkOpen)
    .map((link) => (
      <Banner key={link.providerRef} tone="warning" icon="link" message={formatWarning(link)} />
    ));
}
