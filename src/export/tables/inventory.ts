import { findStockedParts } from "@/database/repositories/inventory/parts";
import { parts, purchases, stockCounts } from "@/database/schema/inventory";
import { partSummaries } from "@/database/schema/inventory-projections";
import type { DataColumn } from "@/documents/columns";
import type { Purchase, StockCount, Supplier } from "@/domain/entities";
import type { StockedPart } from "@/domain/inventory/inventory";
import { multiplyCents } from "@/domain/money";
import type { ExportTable } from "@/export/export-table";
import {
  attachRelatedRecords,
  type RelatedRecords,
  SUPPLIER_COLUMN,
} from "@/export/related-records";

import { defineRowsByName, defineRowsByTime } from "./row-sources";

const PART_COLUMNS: DataColumn<RelatedRecords>[] = [
  { header: "Part", kind: "text", getValue: ({ part }) => part?.name },
  { header: "Part number", kind: "text", getValue: ({ part }) => part?.partNumber },
];

export const partExportTable: ExportTable<StockedPart & RelatedRecords> = {
  title: "Parts",
  columns: [
    { header: "Part name", kind: "text", getValue: ({ data }) => data.name },
    { header: "Part number", kind: "text", getValue: ({ data }) => data.partNumber },
    { header: "In stock", kind: "decimal", getValue: ({ qty }) => qty },
    { header: "Unit", kind: "text", getValue: ({ data }) => data.unit },
    { header: "Reorder level", kind: "decimal", getValue: ({ data }) => data.reorderLevel },
    { header: "Cost", kind: "money", getValue: ({ data }) => data.unitCostCents },
    { header: "Price", kind: "money", getValue: ({ data }) => data.unitPriceCents },
    SUPPLIER_COLUMN,
    { header: "Listing", kind: "text", getValue: ({ data }) => data.listingUrl },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Part name", "Part number", "In stock", "Unit", "Cost", "Price"],
  idColumn: partSummaries.partId,
  sortColumn: partSummaries.sortKey,
  sortKind: "name",
  recordTable: parts,
  findRows: async (reader, ids) =>
    attachRelatedRecords(reader, await findStockedParts(reader, ids)),
};

export const supplierExportTable: ExportTable<Supplier> = {
  title: "Suppliers",
  columns: [
    { header: "Name", kind: "text", getValue: ({ data }) => data.name },
    { header: "Phone", kind: "text", getValue: ({ data }) => data.phone },
    { header: "E-mail", kind: "text", getValue: ({ data }) => data.email },
    { header: "Website", kind: "text", getValue: ({ data }) => data.website },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Name", "Phone", "E-mail", "Website"],
  ...defineRowsByName("supplier"),
};

export const purchaseExportTable: ExportTable<Purchase & RelatedRecords> = {
  title: "Purchases",
  columns: [
    { header: "Date", kind: "date", getValue: ({ data }) => data.date },
    ...PART_COLUMNS,
    SUPPLIER_COLUMN,
    { header: "Reference", kind: "text", getValue: ({ data }) => data.reference },
    { header: "Quantity", kind: "decimal", getValue: ({ data }) => data.qty },
    { header: "Cost", kind: "money", getValue: ({ data }) => data.unitCostCents },
    {
      header: "Total",
      kind: "money",
      getValue: ({ data }) => multiplyCents(data.unitCostCents, data.qty),
    },
  ],
  pdfHeaders: ["Date", "Part", "Supplier", "Quantity", "Cost", "Total"],
  ...defineRowsByTime("purchase", purchases.date, "date"),
};

export const stockCountExportTable: ExportTable<StockCount & RelatedRecords> = {
  title: "Stock counts",
  columns: [
    { header: "Date", kind: "date", getValue: ({ data }) => data.date },
    ...PART_COLUMNS,
    { header: "Counted", kind: "decimal", getValue: ({ data }) => data.countedQty },
    { header: "Change", kind: "decimal", getValue: ({ data }) => data.adjustmentQty },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  ...defineRowsByTime("stockCount", stockCounts.date, "date"),
};
