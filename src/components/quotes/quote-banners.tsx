import { useNavigation } from "@react-navigation/native";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { UnnumberedBanner } from "@/components/documents/unnumbered-banner";
import { Banner } from "@/components/shared/banner";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { formatMoney } from "@/domain/money";
import type { QuoteStatus } from "@/domain/quotes/quotes";

interface QuoteBannersProps {
  quote: QuoteDetail;
  status: QuoteStatus;
  onExtend: () => void;
}

export function QuoteBanners({ quote, status, onExtend }: QuoteBannersProps) {
  const navigation = useNavigation();
  const { id, unapprovedData } = quote;
  const invoiceCount = quote.invoiceIds.length;

  return (
    <>
      <ConflictBanner recordId={id} />
      {unapprovedData && status === "approved" && (
        <Banner
          tone="warning"
          message={`Another phone changed this quote to ${formatMoney(unapprovedData.totalCents)}. It stays as the client approved it.`}
          action={{
            label: "Copy changes",
            onPress: () =>
              navigation.navigate("QuoteEditor", {
                copiedQuoteId: id,
                lineItems: unapprovedData.lineItems,
              }),
          }}
        />
      )}
      {!quote.data.number && (
        <UnnumberedBanner kind="quote" summary="This quote needs a number before it can be sent." />
      )}
      {status === "expired" && (
        <Banner
          tone="danger"
          icon="event-busy"
          message="Expired, so it can't be signed."
          action={{ label: "Extend", onPress: onExtend }}
        />
      )}
      {status === "declined" && quote.data.vehicles.length > 0 && (
        <Banner
          tone="neutral"
          icon="history"
          message="Declined work stays on the vehicle until you quote it again."
        />
      )}
      {status === "cancelled" && (
        <Banner
          tone="neutral"
          icon="event-busy"
          message="Cancelled, so it won't be billed. The approval is kept for your records."
        />
      )}
      {invoiceCount > 1 && (
        <Banner
          tone="danger"
          message={`This quote is on ${invoiceCount} invoices, listed under Details. Keep one and void the rest.`}
        />
      )}
    </>
  );
}
