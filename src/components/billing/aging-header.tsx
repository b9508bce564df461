import { AmountBreakdown } from "@/components/shared/amount-breakdown";
import type { AgingSummary } from "@/database/repositories/billing/invoice-queries";
import { AGING_GROUPS } from "@/domain/billing/invoice-balance";
import type { LocalDate } from "@/domain/dates";
import { useAgingSummary } from "@/hooks/billing/use-invoices";

interface AgingHeaderProps {
  today: LocalDate;
}

interface AgingBreakdownProps {
  label: string;
  /** Undefined while it loads. */
  summary: AgingSummary | undefined;
}

const GROUP_TONES = {
  notDueCents: "info",
  overdueCents: "warning",
  longOverdueCents: "danger",
} as const;

/** What all clients owe, in total and by age. */
export function AgingHeader({ today }: AgingHeaderProps) {
  const { data: summary } = useAgingSummary(today);
  return <AgingBreakdown label="Owed to you" summary={summary} />;
}

export function AgingBreakdown({ label, summary }: AgingBreakdownProps) {
  const segments = AGING_GROUPS.map((group) => ({
    label: group.label,
    tone: GROUP_TONES[group.field],
    cents: summary?.[group.field],
  }));
  return <AmountBreakdown label={label} segments={segments} />;
}
