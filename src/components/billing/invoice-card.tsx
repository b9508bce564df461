import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/shared/badge";
import { RecordCard } from "@/components/shared/record-card";
import type { InvoiceListItem } from "@/database/repositories/billing/invoice-queries";
import { isOpenStatus } from "@/domain/billing/invoice-balance";
import { formatShortDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { formatVehicleSelection } from "@/domain/vehicles/vehicles";

import { formatDueDate, getInvoiceBadge } from "./invoice-presentation";

interface InvoiceCardProps {
  invoice: InvoiceListItem;
  today: LocalDate;
  /** False titles the card with its number, for a screen that already names the client. */
  showsClient?: boolean;
}

/** Shows the balance of an open invoice, and the total of any other. */
export const InvoiceCard = memo(function InvoiceCard({
  invoice,
  today,
  showsClient = true,
}: InvoiceCardProps) {
  const navigation = useNavigation();
  const { number = "No number", billTo, vehicles, issuedAt, dueAt, totalCents } = invoice.data;
  const isOpen = isOpenStatus(invoice.status);
  const badge = getInvoiceBadge(invoice, today);
  const clientName = showsClient ? billTo?.name : undefined;
  const vehicleText = formatVehicleSelection(vehicles.length, vehicles[0]) ?? "Invoice";
  const dateText = isOpen ? formatDueDate(dueAt, today) : formatShortDate(issuedAt, today);

  return (
    <RecordCard
      tone={badge.tone}
      title={clientName ?? number}
      subtitle={`${clientName ? number : vehicleText} · ${dateText}`}
      value={formatMoney(isOpen ? invoice.balanceCents : totalCents)}
      badge={<Badge {...badge} />}
      unsynced={invoice.syncState !== "synced"}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    />
  );
});
