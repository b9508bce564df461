import { sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import { definePreparedQuery } from "@/database/prepared-query";
import { findQuoteDetails, type QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { invoices, payments } from "@/database/schema/billing";
import { invoiceQuotes } from "@/database/schema/billing-projections";
import { declinedWorkEntries, quoteSummaries } from "@/database/schema/quote-projections";
import { quoteApprovals, quotes } from "@/database/schema/quotes";
import { buildDocumentSearchText } from "@/domain/billing/documents";
import { isPendingStage } from "@/domain/quotes/quotes";

import { defineDependency } from "./dependency";
import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";

function buildQuoteSortKey({ issuedAt, createdAt, data }: QuoteDetail): string {
  return `${issuedAt} ${createdAt} ${data.number ?? ""}`;
}

function buildQuoteSummary(quote: QuoteDetail): typeof quoteSummaries.$inferInsert {
  const { clientId, jobId, expiresAt, totalCents } = quote.data;
  return {
    quoteId: quote.id,
    rootQuoteId: quote.rootQuoteId,
    clientId,
    jobId,
    invoiceId: quote.invoiceIds.at(0),
    stage: quote.stage,
    isPending: isPendingStage(quote.stage),
    expiresAt,
    totalCents,
    sortKey: buildQuoteSortKey(quote),
    searchText: buildDocumentSearchText(quote.data),
  };
}

function buildDeclinedWorkEntries(quote: QuoteDetail): (typeof declinedWorkEntries.$inferInsert)[] {
  const { vehicles, declinedQuoteId } = quote.data;
  const isDeclined = quote.stage === "declined";
  if (!isDeclined && !declinedQuoteId) return [];
  const entry = {
    quoteId: quote.id,
    isDeclined,
    declinedQuoteId,
    sortKey: buildQuoteSortKey(quote),
  };
  return vehicles.map(({ vehicleId }) => ({ ...entry, vehicleId }));
}

const quoteProjection: Projection = {
  keyColumns: [quotes.id, quoteApprovals.quoteId, payments.quoteId],
  rebuildColumn: quotes.id,
  outputColumns: [quoteSummaries.quoteId, declinedWorkEntries.quoteId],
  async writeRows(tx, keys) {
    const details = await findQuoteDetails(tx, keys);
    const summaries = details.map(buildQuoteSummary);
    const entries = details.flatMap(buildDeclinedWorkEntries);
    await insertRows(tx, quoteSummaries, summaries);
    await insertRows(tx, declinedWorkEntries, entries);
  },
};

/** The quotes that one of the invoices `ids` bills now, or billed before a write. */
const selectBilledQuotes = definePreparedQuery((reader) => {
  const ids = sql.placeholder("ids");
  const previouslyBilled = reader
    .select({ key: quoteSummaries.quoteId })
    .from(quoteSummaries)
    .where(isOneOf(quoteSummaries.invoiceId, ids));
  return reader
    .select({ key: invoiceQuotes.quoteId })
    .from(invoiceQuotes)
    .where(isOneOf(invoiceQuotes.invoiceId, ids))
    .union(previouslyBilled);
});

/** Must be refreshed in this order, after `billingProjections`. */
export const quoteProjections = [
  defineDependency(quoteProjection, [invoices.id, payments.invoiceId], selectBilledQuotes),
  quoteProjection,
];
