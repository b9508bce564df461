import { isNotDeleted } from "@/database/conditions";
import {
  findLedgerPayments,
  type LedgerPayment,
} from "@/database/repositories/payments/payment-ledger";
import { payments } from "@/database/schema/billing";
import { PAYMENT_METHOD_LABELS } from "@/domain/billing/invoices";
import { isDeposit, isRefund } from "@/domain/payments/payments";
import type { ExportTable } from "@/export/export-table";

function formatPaymentType({ data }: LedgerPayment): string {
  if (isRefund(data)) return "Refund";
  return isDeposit(data) ? "Deposit" : "Payment";
}

export const paymentExportTable: ExportTable<LedgerPayment> = {
  title: "Payments",
  columns: [
    { header: "Date", kind: "date", getValue: ({ data }) => data.date },
    { header: "Type", kind: "text", getValue: formatPaymentType },
    { header: "Client", kind: "text", getValue: (row) => row.clientName ?? undefined },
    { header: "Invoice", kind: "text", getValue: (row) => row.invoiceNumber ?? undefined },
    { header: "Quote", kind: "text", getValue: (row) => row.quoteNumber ?? undefined },
    { header: "Method", kind: "text", getValue: ({ data }) => PAYMENT_METHOD_LABELS[data.method] },
    {
      header: "Reference",
      kind: "text",
      getValue: ({ data }) => data.reference ?? data.providerRef,
    },
    { header: "Amount", kind: "money", getValue: ({ data }) => data.amountCents },
    { header: "Revenue", kind: "money", getValue: (row) => row.revenueCents ?? undefined },
    { header: "Sales tax", kind: "money", getValue: (row) => row.taxCents ?? undefined },
  ],
  pdfHeaders: ["Date", "Type", "Client", "Invoice", "Method", "Amount"],
  idColumn: payments.id,
  sortColumn: payments.date,
  sortKind: "date",
  condition: isNotDeleted(payments),
  findRows: findLedgerPayments,
};
