import { isNotNull } from "drizzle-orm";
import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const invoices = sqliteTable(
  "invoices",
  {
    ...defineRecordColumns<"invoice">(),
    number: defineTextField("number", "number"),
    clientId: defineTextField("client_id", "clientId").notNull(),
    jobId: defineTextField("job_id", "jobId"),
  },
  (table) => [
    defineUnsyncedIndex("invoices", table),
    index("invoices_by_number").on(table.number),
    index("invoices_by_client").on(table.clientId),
    index("invoices_by_job").on(table.jobId),
  ],
);

export const payments = sqliteTable(
  "payments",
  {
    ...defineRecordColumns<"payment">(),
    invoiceId: defineTextField("invoice_id", "invoiceId"),
    quoteId: defineTextField("quote_id", "quoteId"),
    date: defineTextField("date", "date").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("payments", table),
    index("payments_by_date").on(table.date),
    index("payments_by_invoice").on(table.invoiceId),
    index("payments_by_quote").on(table.quoteId).where(isNotNull(table.quoteId)),
  ],
);

export const paymentLinks = sqliteTable(
  "payment_links",
  {
    ...defineRecordColumns<"paymentLink">(),
    invoiceId: defineTextField("invoice_id", "invoiceId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("payment_links", table),
    index("payment_links_by_creation").on(table.createdAt),
    index("payment_links_by_invoice").on(table.invoiceId),
  ],
);
