import {
  type BadgeContent,
  type LabeledValue,
  renderNotes,
  renderTotals,
} from "@/documents/kit/blocks";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import type { InvoiceBalance, InvoiceStatus } from "@/domain/billing/invoice-balance";
import { formatFullDate, formatShortDate } from "@/domain/date-format";
import type { InvoiceData, PaymentData, PhotoData, QuoteApprovalData } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatPaymentTitle } from "@/domain/payments/payments";
import { joinDetails } from "@/utils/text";

import { listSubtotalRows, renderAppendix, renderApproval, renderParties } from "./content-blocks";
import { renderLineItems } from "./line-item-table";

// A draft has no badge: it is rendered before it is marked as sent, and the client gets that copy.
const STATUS_BADGES: Partial<Record<InvoiceStatus, BadgeContent>> = {
  paid: { label: "Paid in full", tone: "success" },
  void: { label: "Void", tone: "danger" },
};

export interface InvoiceDocumentData {
  invoice: InvoiceData;
  balance: InvoiceBalance;
  payments: readonly PaymentData[];
  /** The approvals of the quotes that the invoice bills. */
  approvals: readonly QuoteApprovalData[];
  photos: readonly PhotoData[];
}

function listDateValues({ issuedAt, dueAt }: InvoiceData): LabeledValue[] {
  return [
    { label: "Invoice date", value: formatFullDate(issuedAt) },
    { label: "Due", value: dueAt === issuedAt ? "On receipt" : formatFullDate(dueAt) },
  ];
}

function listPaymentRows({ invoice, balance, payments }: InvoiceDocumentData): LabeledValue[] {
  if (balance.status === "void") return [];
  return [
    ...payments.map((payment) => ({
      label: joinDetails([
        formatShortDate(payment.date, invoice.issuedAt),
        formatPaymentTitle(payment),
      ]),
      value: formatMoney(-payment.amountCents),
    })),
    {
      label: "Credit for refund",
      value: balance.creditCents > 0 && formatMoney(-balance.creditCents),
    },
  ];
}

export function renderInvoiceDocument(data: InvoiceDocumentData): PrintableDocument {
  const { invoice, balance, approvals, photos } = data;
  const balanceLabel = balance.balanceCents < 0 ? "Overpaid" : "Balance due";
  const balanceText = formatMoney(Math.abs(balance.balanceCents));
  const totalRows: LabeledValue[] = [
    ...listSubtotalRows(invoice),
    { label: "Total", value: formatMoney(invoice.totalCents), emphasis: "strong" },
    ...listPaymentRows(data),
    { label: balanceLabel, value: balanceText, emphasis: "highlight" },
  ];
  return renderDocument({
    title: "Invoice",
    reference: invoice.number ?? "Draft",
    badge: STATUS_BADGES[balance.status],
    business: invoice.business,
    body: [
      renderParties(invoice, "Bill to", {
        title: balanceLabel,
        figure: balanceText,
        values: listDateValues(invoice),
      }),
      renderLineItems(invoice),
      renderTotals(totalRows, [
        renderNotes([{ title: "Notes", text: invoice.notes }]),
        approvals.map(renderApproval),
      ]),
      renderAppendix(invoice, photos),
    ],
  });
}
