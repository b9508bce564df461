import { Banner } from "@/components/shared/banner";
import { formatMoney } from "@/domain/money";
import { useApprovedTotal } from "@/hooks/quotes/use-quotes";

interface ApprovedTotalBannerProps {
  quoteIds: readonly string[];
  totalCents: number;
}

/** Warns when an invoice's `totalCents` is above the amount approved for its `quoteIds`. */
export function ApprovedTotalBanner({ quoteIds, totalCents }: ApprovedTotalBannerProps) {
  const { data: approvedCents = null } = useApprovedTotal(quoteIds);
  if (approvedCents === null || totalCents <= approvedCents) return null;

  return (
    <Banner
      tone="warning"
      message={`This is ${formatMoney(totalCents - approvedCents)} more than the ${formatMoney(approvedCents)} the client approved. Quote the extra work and get their approval first.`}
    />
  );
}
