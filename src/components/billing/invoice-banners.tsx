import { UnnumberedBanner } from "@/components/documents/unnumbered-banner";
import { ApprovedTotalBanner } from "@/components/quotes/approved-total-banner";
import { Banner } from "@/components/shared/banner";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { formatMoney } from "@/domain/money";

import { DuplicateInvoiceBanner } from "./duplicate-banners";

interface InvoiceBannersProps {
  invoice: InvoiceDetail;
  onRefund: () => void;
}

/** Whatever about the invoice needs the owner's attention. */
export function InvoiceBanners({ invoice, onRefund }: InvoiceBannersProps) {
  const { id, status, paidCents, balanceCents, data } = invoice;

  if (status === "void") return null;
  return (
    <>
      <DuplicateInvoiceBanner invoiceId={id} />
      {!data.number && (
        <UnnumberedBanner
          kind="invoice"
          summary="This invoice can't be sent until it has a number."
        />
      )}
      {status !== "paid" && (
        <ApprovedTotalBanner quoteIds={data.quoteIds} totalCents={data.totalCents} />
      )}
      {balanceCents < 0 && paidCents > 0 && (
        <Banner
          tone="warning"
          icon="payments"
          message={`The client paid ${formatMoney(-balanceCents)} too much.`}
          action={{ label: "Refund it", onPress: onRefund }}
        />
      )}
    </>
  );
}
