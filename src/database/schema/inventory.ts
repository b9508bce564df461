import { sql } from "drizzle-orm";
import { index, integer, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

/** A quantity has at most four decimal places, so SQLite sums it exactly in ten-thousandths. */
export const QUANTITY_SCALE = 10_000;

/** The by-part indexes include this column, so that summing a part's stock parses no JSON. */
function defineScaledQuantity(fieldName: string) {
  return integer("scaled_qty").generatedAlwaysAs(
    sql.raw(`round(json_extract(data, '$.${fieldName}') * ${QUANTITY_SCALE})`),
  );
}

export const parts = sqliteTable("parts", defineRecordColumns<"part">(), (table) => [
  defineUnsyncedIndex("parts", table),
]);

export const suppliers = sqliteTable("suppliers", defineRecordColumns<"supplier">(), (table) => [
  defineUnsyncedIndex("suppliers", table),
]);

export const purchases = sqliteTable(
  "purchases",
  {
    ...defineRecordColumns<"purchase">(),
    partId: defineTextField("part_id", "partId").notNull(),
    supplierId: defineTextField("supplier_id", "supplierId"),
    date: defineTextField("date", "date").notNull(),
    scaledQty: defineScaledQuantity("qty"),
  },
  (table) => [
    defineUnsyncedIndex("purchases", table),
    index("purchases_by_part").on(table.partId, table.deletedAt, table.date, table.scaledQty),
    index("purchases_by_date").on(table.date),
    index("purchases_by_supplier").on(table.supplierId, table.date),
  ],
);

export const stockCounts = sqliteTable(
  "stock_counts",
  {
    ...defineRecordColumns<"stockCount">(),
    partId: defineTextField("part_id", "partId").notNull(),
    date: defineTextField("date", "date").notNull(),
    scaledQty: defineScaledQuantity("adjustmentQty"),
  },
  (table) => [
    defineUnsyncedIndex("stock_counts", table),
    // An import gives all its counts one date, so paging by date needs the id too.
    index("stock_counts_by_date").on(table.date, table.id),
    index("stock_counts_by_part").on(table.partId, table.deletedAt, table.date, table.scaledQty),
  ],
);

export const jobParts = sqliteTable(
  "job_parts",
  {
    ...defineRecordColumns<"jobPart">(),
    jobId: defineTextField("job_id", "jobId").notNull(),
    partId: defineTextField("part_id", "partId"),
    date: defineTextField("date", "date"),
    scaledQty: defineScaledQuantity("qty"),
  },
  (table) => [
    defineUnsyncedIndex("job_parts", table),
    index("job_parts_by_job").on(table.jobId),
    index("job_parts_by_part").on(table.partId, table.deletedAt, table.date, table.scaledQty),
  ],
);
