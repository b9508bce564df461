import type { DataColumn } from "@/documents/columns";
import { LINE_ITEM_KIND_LABELS } from "@/domain/billing/line-items";
import { calculateExtendedCents, calculateLineTotalCents } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import type { ExportRow, ExportTable } from "@/export/export-table";

import { invoiceExportTable } from "./invoices";
import { quoteExportTable } from "./quotes";

const DOCUMENT_HEADERS = ["Number", "Date", "Status", "Client"];

const LINE_COLUMNS: DataColumn<{ line: LineItem }>[] = [
  { header: "Type", kind: "text", getValue: ({ line }) => LINE_ITEM_KIND_LABELS[line.kind] },
  { header: "Description", kind: "text", getValue: ({ line }) => line.description },
  { header: "Part number", kind: "text", getValue: ({ line }) => line.partNumber },
  { header: "Quantity", kind: "decimal", getValue: ({ line }) => line.qty },
  { header: "Minutes", kind: "decimal", getValue: ({ line }) => line.minutes },
  { header: "Price", kind: "money", getValue: ({ line }) => line.unitPriceCents },
  { header: "Amount", kind: "money", getValue: ({ line }) => calculateLineTotalCents(line) },
  {
    header: "Total cost",
    kind: "money",
    getValue: ({ line }) => calculateExtendedCents(line, line.unitCostCents),
  },
  { header: "Taxable", kind: "boolean", getValue: ({ line }) => line.taxable },
];

/** One row per line item of the documents in `documentTable`. */
function defineLineTable<Row extends ExportRow & { data: { lineItems: LineItem[] } }>(
  title: string,
  documentTable: ExportTable<Row>,
): ExportTable<Row & { line: LineItem }> {
  return {
    ...documentTable,
    title,
    columns: [
      ...documentTable.columns.filter(({ header }) => DOCUMENT_HEADERS.includes(header)),
      ...LINE_COLUMNS,
    ],
    pdfHeaders: [...DOCUMENT_HEADERS, "Description", "Amount"],
    findRows: async (reader, ids) =>
      (await documentTable.findRows(reader, ids)).flatMap((row) =>
        row.data.lineItems.map((line) => ({ ...row, line })),
      ),
  };
}

export const invoiceLineExportTable = defineLineTable("Invoice lines", invoiceExportTable);
export const quoteLineExportTable = defineLineTable("Quote lines", quoteExportTable);
