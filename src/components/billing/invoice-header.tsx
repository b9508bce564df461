import { Badge } from "@/components/shared/badge";
import { HeaderFigure } from "@/components/shared/header-figure";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { formatDocumentCaption } from "@/domain/billing/documents";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";

import { formatDueDate, getInvoiceBadge } from "./invoice-presentation";

interface InvoiceHeaderProps {
  invoice: InvoiceDetail;
  today: LocalDate;
}

function getPaidLabel({ paidCents, creditCents }: InvoiceDetail): string {
  if (creditCents === 0) return "Paid in full";
  return paidCents === 0 ? "Refunded in full" : `Paid, then ${formatMoney(creditCents)} refunded`;
}

function getFigure(invoice: InvoiceDetail, today: LocalDate) {
  const { status, paidCents, balanceCents, data } = invoice;
  switch (status) {
    case "draft":
      return {
        label: paidCents > 0 ? "Not sent yet · after deposit" : "Not sent yet",
        cents: Math.max(balanceCents, 0),
      };
    case "sent":
    case "partial":
      return { label: `Balance ${formatDueDate(data.dueAt, today)}`, cents: balanceCents };
    case "paid":
      return { label: getPaidLabel(invoice), cents: data.totalCents };
    case "void":
      return { label: "No longer owed", cents: data.totalCents };
  }
}

export function InvoiceHeader({ invoice, today }: InvoiceHeaderProps) {
  const { label, cents } = getFigure(invoice, today);

  return (
    <HeaderFigure
      label={label}
      value={formatMoney(cents)}
      caption={formatDocumentCaption(invoice.data)}
      badge={<Badge {...getInvoiceBadge(invoice, today)} />}
    />
  );
}
