import { Badge } from "@/components/shared/badge";
import { HeaderHeading } from "@/components/shared/header-heading";
import { StatRow } from "@/components/shared/stat-row";
import { calculateLineMarginPercent } from "@/domain/billing/line-items";
import { formatPercent } from "@/domain/decimal";
import { formatQuantity, type StockedPart } from "@/domain/inventory/inventory";
import { formatMoney } from "@/domain/money";
import { formatFigure, joinDetails } from "@/utils/text";

import { getStockBadge } from "./part-labels";

interface PartHeaderProps {
  part: StockedPart;
}

export function PartHeader({ part }: PartHeaderProps) {
  const { name, partNumber, reorderLevel, unit, unitCostCents, unitPriceCents } = part.data;

  return (
    <>
      <HeaderHeading
        title={name}
        subtitle={joinDetails([partNumber, `Reorder at ${formatQuantity(reorderLevel, unit)}`])}
        badge={<Badge {...getStockBadge(part)} />}
      />
      <StatRow
        stats={[
          { label: "On hand", value: formatQuantity(part.qty, unit) },
          { label: "Cost", value: formatMoney(unitCostCents) },
          { label: "Price", value: formatMoney(unitPriceCents) },
          {
            label: "Margin",
            value: formatFigure(calculateLineMarginPercent(part.data), formatPercent),
          },
        ]}
      />
    </>
  );
}
