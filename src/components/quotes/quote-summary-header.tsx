import { AmountBreakdown } from "@/components/shared/amount-breakdown";
import type { LocalDate } from "@/domain/dates";
import { useQuoteTotals } from "@/hooks/quotes/use-quotes";

interface QuoteSummaryHeaderProps {
  today: LocalDate;
}

export function QuoteSummaryHeader({ today }: QuoteSummaryHeaderProps) {
  const { data: totals } = useQuoteTotals(today);

  return (
    <AmountBreakdown
      label="Quoted, not yet invoiced"
      segments={[
        { label: "Not sent", tone: "neutral", cents: totals?.draftCents },
        { label: "Awaiting approval", tone: "info", cents: totals?.sentCents },
        { label: "Approved", tone: "success", cents: totals?.approvedCents },
      ]}
    />
  );
}
