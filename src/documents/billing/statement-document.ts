import type { Statement } from "@/database/repositories/billing/statements";
import { renderCaptionedText, renderDetailsGrid, renderTotals } from "@/documents/kit/blocks";
import type { Html } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import { buildClientColumn } from "@/documents/kit/record-details";
import { renderTable } from "@/documents/kit/table";
import { createBillToSnapshot } from "@/domain/billing/document-snapshots";
import { formatDocumentVehicles } from "@/domain/billing/documents";
import { AGING_GROUPS, countDaysLate } from "@/domain/billing/invoice-balance";
import { formatPoNumber } from "@/domain/billing/po-number";
import { formatFullDate } from "@/domain/date-format";
import { formatMoney } from "@/domain/money";
import { formatPaymentTitle, STATEMENT_PERIOD_DAYS } from "@/domain/payments/payments";
import { formatCount, joinDetails } from "@/utils/text";

function renderInvoices({ invoices, date }: Statement): Html {
  const rows = invoices.map(({ data, status, balanceCents }) => {
    const daysLate = countDaysLate({ status, dueAt: data.dueAt }, date);
    const caption = joinDetails([
      formatDocumentVehicles(data.vehicles),
      data.poNumber && formatPoNumber(data.poNumber),
    ]);
    return [
      renderCaptionedText(data.number ?? "No number", caption),
      formatFullDate(data.issuedAt),
      renderCaptionedText(
        formatFullDate(data.dueAt),
        daysLate > 0 && `${formatCount(daysLate, "day")} late`,
      ),
      formatMoney(data.totalCents),
      formatMoney(data.totalCents - balanceCents),
      formatMoney(balanceCents),
    ];
  });
  return renderTable({
    title: "Open invoices",
    columns: [
      { heading: "Invoice" },
      { heading: "Date", format: "compact" },
      { heading: "Due", format: "compact" },
      { heading: "Total", format: "numeric" },
      { heading: "Paid", format: "numeric" },
      { heading: "Balance", format: "numeric" },
    ],
    groups: [{ rows }],
    emptyText: "Every invoice is paid. Thank you.",
  });
}

function renderPayments({ payments }: Statement): Html {
  const rows = payments.map(({ data, documentNumber }) => [
    formatPaymentTitle(data),
    formatFullDate(data.date),
    documentNumber ?? "",
    formatMoney(data.amountCents),
  ]);
  return renderTable({
    title: `Payments in the last ${STATEMENT_PERIOD_DAYS} days`,
    columns: [
      { heading: "Payment" },
      { heading: "Date", format: "compact" },
      { heading: "Applied to", format: "compact" },
      { heading: "Amount", format: "numeric" },
    ],
    groups: [{ rows }],
  });
}

export function renderStatement(statement: Statement): PrintableDocument {
  const { business, client, date, aging, balanceCents, invoices, payments } = statement;
  const overpaidCents = aging.owedCents - balanceCents;
  const balanceLabel = balanceCents < 0 ? "In your favor" : "Balance due";
  const balanceText = formatMoney(Math.abs(balanceCents));

  return renderDocument({
    title: "Statement",
    reference: formatFullDate(date),
    business,
    body: [
      renderDetailsGrid([
        buildClientColumn("Account", createBillToSnapshot(client.data)),
        {
          title: balanceLabel,
          figure: balanceText,
          lines: [invoices.length > 0 && formatCount(invoices.length, "open invoice")],
        },
      ]),
      renderInvoices(statement),
      renderTotals([
        ...AGING_GROUPS.map(({ field, label }) => ({ label, value: formatMoney(aging[field]) })),
        { label: "Overpayments", value: overpaidCents > 0 && formatMoney(-overpaidCents) },
        { label: balanceLabel, value: balanceText, emphasis: "highlight" },
      ]),
      payments.length > 0 && renderPayments(statement),
    ],
  });
}
