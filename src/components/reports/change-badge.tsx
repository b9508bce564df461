import { Badge } from "@/components/shared/badge";
import { formatChange } from "@/domain/reports/report-periods";

interface ChangeBadgeProps {
  /** Null when there is nothing to compare with. */
  changePercent: number | null;
}

export function ChangeBadge({ changePercent }: ChangeBadgeProps) {
  if (changePercent === null) return null;
  const changeTone = changePercent > 0 ? "success" : "danger";
  return (
    <Badge
      label={formatChange(changePercent)}
      tone={changePercent === 0 ? "neutral" : changeTone}
    />
  );
}
