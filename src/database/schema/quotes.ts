import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const quotes = sqliteTable(
  "quotes",
  {
    ...defineRecordColumns<"quote">(),
    number: defineTextField("number", "number"),
  },
  (table) => [defineUnsyncedIndex("quotes", table), index("quotes_by_number").on(table.number)],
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
