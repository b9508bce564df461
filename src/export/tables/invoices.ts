import {
  findInvoiceDetails,
  type InvoiceDetail,
} from "@/database/repositories/billing/invoice-details";
import { invoiceSummaries } from "@/database/schema/billing-projections";
import { formatDocumentVehicles } from "@/domain/billing/documents";
import { INVOICE_STATUS_LABELS } from "@/domain/billing/invoices";
import { getAppliedDiscountCents } from "@/domain/document-totals";
import { calculateSaleAmounts, type SaleAmounts, sumLineItems } from "@/domain/reports/revenue";
import type { ExportTable } from "@/export/export-table";

interface InvoiceExportRow extends InvoiceDetail {
  lineTotals: SaleAmounts;
  /** Absent on a draft or void invoice, which is neither a sale nor owed. */
  sale?: SaleAmounts;
}

function toExportRow(invoice: InvoiceDetail): InvoiceExportRow {
  const isIssued = invoice.status !== "draft" && invoice.status !== "void";
  return {
    ...invoice,
    lineTotals: sumLineItems(invoice.data.lineItems),
    sale: isIssued ? calculateSaleAmounts(invoice.data) : undefined,
  };
}

export const invoiceExportTable: ExportTable<InvoiceExportRow> = {
  title: "Invoices",
  columns: [
    { header: "Number", kind: "text", getValue: ({ data }) => data.number },
    { header: "Date", kind: "date", getValue: ({ data }) => data.issuedAt },
    { header: "Due", kind: "date", getValue: ({ data }) => data.dueAt },
    { header: "Status", kind: "text", getValue: ({ status }) => INVOICE_STATUS_LABELS[status] },
    { header: "Client", kind: "text", getValue: ({ data }) => data.billTo?.name },
    {
      header: "Vehicle",
      kind: "text",
      getValue: ({ data }) => formatDocumentVehicles(data.vehicles),
    },
    { header: "PO number", kind: "text", getValue: ({ data }) => data.poNumber },
    { header: "Labor", kind: "money", getValue: ({ lineTotals }) => lineTotals.laborCents },
    { header: "Parts", kind: "money", getValue: ({ lineTotals }) => lineTotals.partCents },
    { header: "Fees", kind: "money", getValue: ({ lineTotals }) => lineTotals.feeCents },
    { header: "Discount", kind: "money", getValue: ({ data }) => getAppliedDiscountCents(data) },
    { header: "Tax rate", kind: "decimal", getValue: ({ data }) => data.taxRate },
    { header: "Tax", kind: "money", getValue: ({ data }) => data.taxCents },
    { header: "Total", kind: "money", getValue: ({ data }) => data.totalCents },
    { header: "Paid", kind: "money", getValue: ({ paidCents }) => paidCents },
    { header: "Credited", kind: "money", getValue: ({ creditCents }) => creditCents },
    {
      header: "Balance",
      kind: "money",
      getValue: ({ sale, balanceCents }) => sale && balanceCents,
    },
    { header: "Sales", kind: "money", getValue: ({ sale }) => sale?.revenueCents },
    { header: "Taxable sales", kind: "money", getValue: ({ sale }) => sale?.taxableCents },
    { header: "Exempt sales", kind: "money", getValue: ({ sale }) => sale?.exemptCents },
    { header: "Client tax ID", kind: "text", getValue: ({ data }) => data.billTo?.taxId },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Number", "Date", "Status", "Client", "Tax", "Total", "Balance"],
  idColumn: invoiceSummaries.invoiceId,
  sortColumn: invoiceSummaries.sortKey,
  sortKind: "date",
  findRows: async (reader, ids) => (await findInvoiceDetails(reader, ids)).map(toExportRow),
};
