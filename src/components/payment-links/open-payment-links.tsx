import { Banner } from "@/components/shared/banner";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import type { PaymentLinkData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { getLinkStage } from "@/domain/payments/payment-links";
import { usePaymentLinks } from "@/hooks/payment-links/use-payment-links";

interface OpenPaymentLinksProps {
  invoice: InvoiceDetail;
  onLinkPress: (link: PaymentLinkData) => void;
}

/** The invoice's links through which money can still arrive. */
export function OpenPaymentLinks({ invoice, onLinkPress }: OpenPaymentLinksProps) {
  const { data: links = [] } = usePaymentLinks([invoice.id]);

  return links.map((link) => (
    <LinkSummary
      key={link.providerRef}
      link={link}
      balanceCents={invoice.balanceCents}
      onPress={() => onLinkPress(link)}
    />
  ));
}

interface LinkSummaryProps {
  link: PaymentLinkData;
  balanceCents: number;
  onPress: () => void;
}

function LinkSummary({ link, balanceCents, onPress }: LinkSummaryProps) {
  const amount = formatMoney(link.amountCents);

  switch (getLinkStage(link, balanceCents)) {
    case "active":
      return (
        <ListGroup>
          <ListRow
            icon="qr-code-2"
            title="Payment link is active"
            subtitle={`Waiting for ${amount}`}
            onPress={onPress}
          />
        </ListGroup>
      );
    case "processing":
      return (
        <Banner
          tone="info"
          icon="account-balance"
          message={`A ${amount} bank payment is on its way. It takes a few business days.`}
        />
      );
    case "outdated":
      return (
        <Banner
          tone="warning"
          icon="link"
          message={`The ${amount} payment link can still be paid until this phone syncs.`}
        />
      );
    default:
      return null;
  }
}
