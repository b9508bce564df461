import { Column } from "@/components/shared/column";
import { HeaderFigure } from "@/components/shared/header-figure";
import { StackedBar } from "@/components/shared/stacked-bar";
import { StatRow } from "@/components/shared/stat-row";
import type { AgingSummary } from "@/database/repositories/invoice-queries";
import type { LocalDate } from "@/domain/dates";
import { AGING_GROUPS } from "@/domain/invoice-balance";
import { formatMoney } from "@/domain/money";
import { useAgingSummary } from "@/hooks/billing/use-invoices";

interface AgingHeaderProps {
  today: LocalDate;
}

interface AgingBreakdownProps {
  /** Undefined while it loads. */
  summary: AgingSummary | undefined;
}

const GROUP_TONES = {
  notDueCents: "info",
  overdueCents: "warning",
  longOverdueCents: "danger",
} as const;

function formatAmount(cents: number | undefined): string {
  return cents === undefined ? "—" : formatMoney(cents);
}

/** What clients owe, in total and by age. */
export function AgingHeader({ today }: AgingHeaderProps) {
  const { data: summary } = useAgingSummary(today);

  return (
    <Column gap="sm">
      <HeaderFigure label="Owed to you" value={formatAmount(summary?.owedCents)} />
      <AgingBreakdown summary={summary} />
    </Column>
  );
}

export function AgingBreakdown({ summary }: AgingBreakdownProps) {
  return (
    <Column gap="sm">
      <StackedBar
        segments={AGING_GROUPS.map(({ field }) => ({
          value: summary?.[field] ?? 0,
          tone: GROUP_TONES[field],
        }))}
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
