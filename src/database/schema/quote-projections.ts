import { isNotNull } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { QuoteStage } from "@/domain/quotes/quotes";

/** One short row per quote, with its derived stage. */
export const quoteSummaries = sqliteTable(
  "quote_summaries",
  {
    quoteId: text("quote_id").primaryKey(),
    /** The parent of a supplement; for any other quote, its own id. */
    rootQuoteId: text("root_quote_id").notNull(),
    clientId: text("client_id").notNull(),
    jobId: text("job_id"),
    /** The earliest invoice that bills the quote. */
    invoiceId: text("invoice_id"),
    stage: text("stage").$type<QuoteStage>().notNull(),
    isPending: integer("is_pending", { mode: "boolean" }).notNull(),
    expiresAt: text("expires_at").notNull(),
    totalCents: integer("total_cents").notNull(),
    /** Orders by issue date, then by creation time. */
    sortKey: text("sort_key").notNull(),
    searchText: text("search_text").notNull(),
  },
  (table) => [
    index("quote_summaries_by_expiry").on(table.isPending, table.expiresAt, table.sortKey),
    index("quote_summaries_by_sort_key").on(table.sortKey),
    index("quote_summaries_by_stage").on(table.stage, table.sortKey, table.totalCents),
    index("quote_summaries_by_client").on(table.clientId, table.sortKey),
    index("quote_summaries_by_job").on(table.jobId, table.sortKey),
    index("quote_summaries_by_root").on(table.rootQuoteId, table.sortKey),
    index("quote_summaries_by_invoice").on(table.invoiceId).where(isNotNull(table.invoiceId)),
  ],
);

/** One row per vehicle of a quote that is declined, or that offers declined work again. */
export const declinedWorkEntries = sqliteTable(
  "declined_work_entries",
  {
    quoteId: text("quote_id").notNull(),
    vehicleId: text("vehicle_id").notNull(),
    isDeclined: integer("is_declined", { mode: "boolean" }).notNull(),
    /** The earlier quote that this one supersedes for the vehicle. */
    declinedQuoteId: text("declined_quote_id"),
    sortKey: text("sort_key").notNull(),
  },
  (table) => [
    index("declined_work_entries_by_quote").on(table.quoteId),
    index("declined_work_entries_by_vehicle").on(table.vehicleId, table.sortKey),
  ],
);
