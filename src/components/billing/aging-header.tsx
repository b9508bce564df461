import { Column } from "@/components/shared/column";
import { HeaderFigure } from "@/components/shared/header-figure";
import { StackedBar } from "@/components/shared/stacked-bar";
import { StatRow } from "@/components/shared/stat-row";
import type { LocalDate } from "@/domain/dates";
import { AGING_THRESHOLD_DAYS } from "@/domain/invoice-balance";
import { formatMoney } from "@/domain/money";
import { useAgingSummary } from "@/hooks/billing/use-invoices";

interface AgingHeaderProps {
  today: LocalDate;
}

const AGING_GROUPS = [
  { field: "notDueCents", label: "Not due yet", tone: "info" },
  { field: "overdueCents", label: `1–${AGING_THRESHOLD_DAYS} days late`, tone: "warning" },
  { field: "longOverdueCents", label: `Over ${AGING_THRESHOLD_DAYS} days`, tone: "danger" },
] as const;

function formatAmount(cents: number | undefined): string {
  return cents === undefined ? "—" : formatMoney(cents);
}

/** What clients owe, in total and by age. */
export function AgingHeader({ today }: AgingHeaderProps) {
  const { data: summary } = useAgingSummary(today);

  return (
    <Column gap="sm">
      <HeaderFigure label="Owed to you" value={formatAmount(summary?.owedCents)} />
      <StackedBar
        segments={AGING_GROUPS.map(({ field, tone }) => ({ value: summary?.[field] ?? 0, tone }))}
      />
      <StatRow
        stats={AGING_GROUPS.map(({ field, label }) => ({
          label,
          value: formatAmount(summary?.[field]),
        }))}
      />
    </Column>
  );
}
