import { Badge } from "@/components/shared/badge";
import { HeaderFigure } from "@/components/shared/header-figure";
import type { InvoiceDetail } from "@/database/repositories/invoice-details";
import type { LocalDate } from "@/domain/dates";
import type { InvoiceData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatOdometer, formatVehicleName } from "@/domain/vehicles";
import { joinDetails } from "@/utils/text";

import { formatDueDate, getInvoiceBadge } from "./invoice-presentation";

interface InvoiceHeaderProps {
  invoice: InvoiceDetail;
  today: LocalDate;
}

function getFigure({ status, balanceCents, data }: InvoiceDetail, today: LocalDate) {
  switch (status) {
    case "draft":
      return { label: "Not sent yet", cents: data.totalCents };
    case "sent":
    case "partial":
      return { label: `Balance ${formatDueDate(data.dueAt, today)}`, cents: balanceCents };
    case "paid":
      return { label: "Paid in full", cents: data.totalCents };
    case "void":
      return { label: "No longer owed", cents: data.totalCents };
  }
}

function formatCaption({ billTo, vehicles }: InvoiceData): string {
  const vehicleDetails =
    vehicles.length > 1
      ? [`${vehicles.length} vehicles`]
      : vehicles.flatMap((vehicle) => [
          formatVehicleName(vehicle),
          formatOdometer(vehicle.odometer ?? 0),
        ]);
  return joinDetails([billTo?.name, ...vehicleDetails]);
}

export function InvoiceHeader({ invoice, today }: InvoiceHeaderProps) {
  const { label, cents } = getFigure(invoice, today);

  return (
    <HeaderFigure
      label={label}
      value={formatMoney(cents)}
      caption={formatCaption(invoice.data)}
      badge={<Badge {...getInvoiceBadge(invoice, today)} />}
    />
  );
}
