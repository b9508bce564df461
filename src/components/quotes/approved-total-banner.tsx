import { Banner } from "@/components/shared/banner";
import { formatMoney } from "@/domain/money";
import { useApprovedTotal } from "@/hooks/quotes/use-quotes";

interface ApprovedTotalBannerProps {
  quoteIds: readonly string[];
  totalCents: number;
}

/** Warns when an invoice's `totalCents` is above the amount approved for its `quoteIds`. */
export function ApprovedTotalBanner({ quoteIds, totalCents }: ApprovedTotalBannerProps) {
  const { data: approvedTotal } = useApprovedTotal(quoteIds);
  if (!approvedTotal || totalCents <= approvedTotal.approvedCents) return null;

  const { approvedCents, mergeTaxCents } = approvedTotal;
  const excessCents = totalCents - approvedCents;
  const advice =
    excessCents <= mergeTaxCents
      ? "Sales tax comes out higher with the quotes on one invoice. Add the difference to the discount to take it off."
      : "Quote the extra work and get their approval first.";

  return (
    <Banner
      tone="warning"
      message={`This is ${formatMoney(excessCents)} more than the ${formatMoney(approvedCents)} the client approved. ${advice}`}
    />
  );
}
