import { Badge } from "@/components/shared/badge";
import { HeaderHeading } from "@/components/shared/header-heading";
import { StatRow } from "@/components/shared/stat-row";
import type { ClientDetail } from "@/database/repositories/clients/clients";
import { CLIENT_TYPE_LABELS } from "@/domain/clients/clients";
import { formatDecimal } from "@/domain/decimal";
import { formatMoney } from "@/domain/money";
import { useClientBalance, useClientLifetimeValue } from "@/hooks/billing/use-invoices";
import { formatFigure, joinDetails } from "@/utils/text";

const STATUS_BADGES = {
  active: undefined,
  archived: <Badge label="Archived" tone="neutral" />,
  deleted: <Badge label="Deleted" tone="danger" />,
};

interface ClientHeaderProps {
  client: ClientDetail;
}

export function ClientHeader({ client }: ClientHeaderProps) {
  const { data: lifetimeValueCents } = useClientLifetimeValue(client.id);
  const { data: balanceCents } = useClientBalance(client.id);
  const { name, company, type, taxExempt } = client.data;

  return (
    <>
      <HeaderHeading
        title={name}
        subtitle={joinDetails([
          company !== name && company,
          CLIENT_TYPE_LABELS[type],
          taxExempt && "Tax-exempt",
        ])}
        badge={STATUS_BADGES[client.status]}
      />
      <StatRow
        stats={[
          { label: "Lifetime value", value: formatFigure(lifetimeValueCents, formatMoney) },
          { label: "Balance due", value: formatFigure(balanceCents, formatMoney) },
          {
            label: client.vehicleCount === 1 ? "Vehicle" : "Vehicles",
            value: formatDecimal(client.vehicleCount),
          },
        ]}
      />
    </>
  );
}
