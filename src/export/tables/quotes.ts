import { findQuoteDetails, type QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { quoteSummaries } from "@/database/schema/quote-projections";
import { formatDocumentVehicles } from "@/domain/billing/documents";
import { toLocalDate } from "@/domain/dates";
import { getAppliedDiscountCents } from "@/domain/document-totals";
import { getQuoteStatus, getQuoteTitle } from "@/domain/quotes/quotes";
import { formatIdentifier } from "@/domain/sync/record-labels";
import type { ExportTable } from "@/export/export-table";

export const quoteExportTable: ExportTable<QuoteDetail> = {
  title: "Quotes",
  columns: [
    { header: "Number", kind: "text", getValue: ({ data }) => data.number },
    { header: "Date", kind: "date", getValue: ({ issuedAt }) => issuedAt },
    { header: "Expires", kind: "date", getValue: ({ data }) => data.expiresAt },
    {
      header: "Status",
      kind: "text",
      getValue: (quote) => formatIdentifier(getQuoteStatus(quote, toLocalDate(new Date()))),
    },
    { header: "Client", kind: "text", getValue: ({ data }) => data.billTo?.name },
    {
      header: "Vehicle",
      kind: "text",
      getValue: ({ data }) => formatDocumentVehicles(data.vehicles),
    },
    { header: "Work", kind: "text", getValue: ({ data }) => getQuoteTitle(data) },
    { header: "Subtotal", kind: "money", getValue: ({ data }) => data.subtotalCents },
    { header: "Discount", kind: "money", getValue: ({ data }) => getAppliedDiscountCents(data) },
    { header: "Tax", kind: "money", getValue: ({ data }) => data.taxCents },
    { header: "Total", kind: "money", getValue: ({ data }) => data.totalCents },
    { header: "Approved by", kind: "text", getValue: ({ approval }) => approval?.data.signerName },
    { header: "Approved", kind: "instant", getValue: ({ approval }) => approval?.data.signedAt },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Number", "Date", "Status", "Client", "Work", "Total"],
  idColumn: quoteSummaries.quoteId,
  sortColumn: quoteSummaries.sortKey,
  sortKind: "date",
  findRows: findQuoteDetails,
};
