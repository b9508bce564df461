import { isNotNull, sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { InvoiceStatus } from "@/domain/billing/invoice-balance";
import type { RevenueBasis } from "@/domain/reports/revenue";

/** One short row per invoice, with its derived status and balance. */
export const invoiceSummaries = sqliteTable(
  "invoice_summaries",
  {
    invoiceId: text("invoice_id").primaryKey(),
    number: text("number"),
    clientId: text("client_id").notNull(),
    jobId: text("job_id"),
    status: text("status").$type<InvoiceStatus>().notNull(),
    isOpen: integer("is_open", { mode: "boolean" }).notNull(),
    dueAt: text("due_at").notNull(),
    balanceCents: integer("balance_cents").notNull(),
    /** Orders by issue date, then by creation time. */
    sortKey: text("sort_key").notNull(),
    searchText: text("search_text").notNull(),
  },
  (table) => [
    // Covers the aging sums, and orders the open and overdue lists.
    index("invoice_summaries_by_due_date").on(
      table.isOpen,
      table.dueAt,
      table.sortKey,
      table.balanceCents,
    ),
    // Covers the search for duplicate numbers.
    index("invoice_summaries_by_number").on(table.number, table.status),
    index("invoice_summaries_by_sort_key").on(table.sortKey),
    index("invoice_summaries_by_status").on(table.status, table.sortKey),
    index("invoice_summaries_by_client").on(table.clientId, table.sortKey, table.balanceCents),
    index("invoice_summaries_by_job").on(table.jobId, table.sortKey),
  ],
);

/** One row per element of `quoteIds` of each invoice that is neither void nor deleted. */
export const invoiceQuotes = sqliteTable(
  "invoice_quotes",
  {
    quoteId: text("quote_id").notNull(),
    invoiceId: text("invoice_id").notNull(),
    invoiceCreatedAt: text("invoice_created_at").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.quoteId, table.invoiceId] }),
    index("invoice_quotes_by_invoice").on(table.invoiceId),
  ],
);

/** Identifies the job of a revenue entry. An invoice without a job counts as one. */
export const jobKey = sql`case when job_id is null then invoice_id else job_id end`;

/** Matches the revenue entries that bill or pay for work, unlike a deposit or a refund. */
export const isForWork = sql`part_cents + labor_cents + fee_cents > 0`;

/** Queries that use it are served by the paid jobs index. */
export const isPaymentForWork = sql`basis = 'payment' and ${isForWork}`;

/**
 * The `SaleAmounts` of every sale, once on each basis, so a query must filter on `basis`. The payment
 * basis has a row per payment; the invoice basis has one per issued invoice and one per credit.
 */
export const revenueEntries = sqliteTable(
  "revenue_entries",
  {
    basis: text("basis").$type<RevenueBasis>().notNull(),
    date: text("date").notNull(),
    /** Null on the row of an invoice itself. */
    paymentId: text("payment_id"),
    invoiceId: text("invoice_id"),
    /** Set instead of `invoiceId` on a deposit whose quote has no invoice. */
    quoteId: text("quote_id"),
    /** Null on a deposit whose quote has not been pulled yet. */
    clientId: text("client_id"),
    jobId: text("job_id"),
    taxRate: text("tax_rate"),
    revenueCents: integer("revenue_cents").notNull(),
    taxCents: integer("tax_cents").notNull(),
    exemptCents: integer("exempt_cents").notNull(),
    taxableCents: integer("taxable_cents").notNull(),
    partCents: integer("part_cents").notNull(),
    laborCents: integer("labor_cents").notNull(),
    feeCents: integer("fee_cents").notNull(),
    partCostCents: integer("part_cost_cents").notNull(),
    laborCostCents: integer("labor_cost_cents").notNull(),
    feeCostCents: integer("fee_cost_cents").notNull(),
  },
  (table) => [
    index("revenue_entries_by_invoice").on(table.invoiceId),
    index("revenue_entries_by_quote").on(table.quoteId).where(isNotNull(table.quoteId)),
    index("revenue_entries_by_client").on(table.basis, table.clientId, table.revenueCents),
    index("revenue_entries_paid_jobs").on(table.clientId, jobKey).where(isPaymentForWork),
    index("revenue_entries_by_date").on(
      table.basis,
      table.date,
      table.revenueCents,
      table.taxCents,
    ),
  ],
);
