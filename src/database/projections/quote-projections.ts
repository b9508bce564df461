import { isOneOf } from "@/database/conditions";
import { findQuoteDetails, type QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { invoices, payments } from "@/database/schema/billing";
import { invoiceQuotes } from "@/database/schema/billing-projections";
import { declinedWorkEntries, quoteSummaries } from "@/database/schema/quote-projections";
import { quoteApprovals, quotes } from "@/database/schema/quotes";
import { buildDocumentSearchText } from "@/domain/billing/documents";
import { isPendingStage } from "@/domain/quotes/quotes";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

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

/** Maintains `quoteSummaries` and `declinedWorkEntries`. Reads `invoiceQuotes`. */
export const quoteProjection: Projection = {
  keyColumns: [quotes.id, quoteApprovals.quoteId, payments.quoteId],
  rebuildColumns: [quotes.id],
  async refreshRows(tx, keys) {
    const details = await findQuoteDetails(tx, keys);
    const summaries = details.map(buildQuoteSummary);
    const entries = details.flatMap(buildDeclinedWorkEntries);
    await replaceRows(tx, quoteSummaries, { keyColumn: quoteSummaries.quoteId, keys }, summaries);
    await replaceRows(
      tx,
      declinedWorkEntries,
      { keyColumn: declinedWorkEntries.quoteId, keys },
      entries,
    );
  },
};

/** Refreshes the quotes that a changed invoice bills now, or billed before the change. */
export const invoicedQuoteProjection: Projection = {
  keyColumns: [invoices.id, payments.invoiceId],
  rebuildColumns: [],
  async refreshRows(tx, invoiceIds) {
    const previouslyBilled = tx
      .select({ quoteId: quoteSummaries.quoteId })
      .from(quoteSummaries)
      .where(isOneOf(quoteSummaries.invoiceId, invoiceIds));
    const rows = await tx
      .select({ quoteId: invoiceQuotes.quoteId })
      .from(invoiceQuotes)
      .where(isOneOf(invoiceQuotes.invoiceId, invoiceIds))
      .union(previouslyBilled);
    const quoteIds = rows.map(({ quoteId }) => quoteId);
    if (quoteIds.length > 0) await quoteProjection.refreshRows(tx, quoteIds);
  },
};
