import { isNotNull } from "drizzle-orm";
import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import type { StoredQuoteStatus } from "@/domain/entities";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const quotes = sqliteTable(
  "quotes",
  {
    ...defineRecordColumns<"quote">(),
    number: defineTextField("number", "number"),
    clientId: defineTextField("client_id", "clientId").notNull(),
    jobId: defineTextField("job_id", "jobId"),
    parentQuoteId: defineTextField("parent_quote_id", "parentQuoteId"),
    status: defineTextField<StoredQuoteStatus>("status", "status").notNull(),
    expiresAt: defineTextField("expires_at", "expiresAt").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("quotes", table),
    index("quotes_by_number").on(table.number),
    index("quotes_by_created_at").on(table.createdAt),
    index("quotes_by_client").on(table.clientId, table.createdAt),
    index("quotes_by_job").on(table.jobId),
    index("quotes_by_parent").on(table.parentQuoteId).where(isNotNull(table.parentQuoteId)),
  ],
);

export const quoteApprovals = sqliteTable(
  "quote_approvals",
  {
    ...defineRecordColumns<"quoteApproval">(),
    quoteId: defineTextField("quote_id", "quoteId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("quote_approvals", table),
    index("quote_approvals_by_quote").on(table.quoteId),
  ],
);
