import { and, asc, desc, eq, gte, lt, type SQL } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { matchEveryTerm } from "@/database/repositories/search-conditions";
import { declinedWorkEntries, quoteSummaries } from "@/database/schema/quote-projections";
import type { LocalDate } from "@/domain/dates";
import { filterVehicleLines } from "@/domain/quotes/quotes";

import { findQuoteDetails, type QuoteDetail } from "./quote-details";

/** "open" selects the drafts and sent quotes that have not expired. */
export type QuoteView = "open" | "approved" | "expired" | "declined" | "all";

export interface QuoteFilter {
  view: QuoteView;
  today: LocalDate;
  search?: string;
  clientId?: string;
}

/** The totals of the quotes that are neither expired, declined nor invoiced. */
export interface QuoteTotals {
  draftCents: number;
  sentCents: number;
  approvedCents: number;
}

function matchView(view: QuoteView, today: LocalDate): SQL | undefined {
  const { isPending, expiresAt, stage } = quoteSummaries;
  switch (view) {
    case "open":
      return and(eq(isPending, true), gte(expiresAt, today));
    case "expired":
      return and(eq(isPending, true), lt(expiresAt, today));
    case "approved":
    case "declined":
      return eq(stage, view);
    case "all":
      return undefined;
  }
}

function getViewOrder(view: QuoteView): SQL[] {
  const { expiresAt, sortKey } = quoteSummaries;
  if (view === "open") return [asc(expiresAt), asc(sortKey)];
  return view === "expired" ? [desc(expiresAt), desc(sortKey)] : [desc(sortKey)];
}

/** Lists open and expired quotes by the expiry date nearest to today, and others latest first. */
export async function listQuotes(
  reader: Reader,
  { view, today, search = "", clientId }: QuoteFilter,
  page: Page,
): Promise<QuoteDetail[]> {
  const rows = await reader
    .select({ id: quoteSummaries.quoteId })
    .from(quoteSummaries)
    .where(
      and(
        matchView(view, today),
        clientId ? eq(quoteSummaries.clientId, clientId) : undefined,
        matchEveryTerm(search, quoteSummaries.searchText),
      ),
    )
    .orderBy(...getViewOrder(view))
    .limit(page.limit)
    .offset(page.offset);
  const quoteIds = rows.map(({ id }) => id);
  return findQuoteDetails(reader, quoteIds);
}

export async function hasQuotes(reader: Reader, filter: QuoteFilter): Promise<boolean> {
  const firstPage = await listQuotes(reader, filter, { limit: 1, offset: 0 });
  return firstPage.length > 0;
}

export async function getQuoteTotals(reader: Reader, today: LocalDate): Promise<QuoteTotals> {
  const { totalCents, stage } = quoteSummaries;
  const [openTotals] = await reader
    .select({
      draftCents: sumColumn(totalCents, eq(stage, "draft")),
      sentCents: sumColumn(totalCents, eq(stage, "sent")),
    })
    .from(quoteSummaries)
    .where(matchView("open", today));
  const [{ approvedCents }] = await reader
    .select({ approvedCents: sumColumn(totalCents) })
    .from(quoteSummaries)
    .where(matchView("approved", today));
  return { ...openTotals, approvedCents };
}

/** The declined quotes whose work on `vehicleId` has not been quoted again, latest first. */
export async function listDeclinedQuotes(
  reader: Reader,
  vehicleId: string,
): Promise<QuoteDetail[]> {
  const entries = await reader
    .select()
    .from(declinedWorkEntries)
    .where(eq(declinedWorkEntries.vehicleId, vehicleId))
    .orderBy(desc(declinedWorkEntries.sortKey));
  const supersededIds = new Set(entries.map(({ declinedQuoteId }) => declinedQuoteId));
  const quoteIds = entries
    .filter(({ quoteId, isDeclined }) => isDeclined && !supersededIds.has(quoteId))
    .map(({ quoteId }) => quoteId);
  const declinedQuotes = await findQuoteDetails(reader, quoteIds);
  return declinedQuotes.filter(({ data }) => filterVehicleLines(data, vehicleId).length > 0);
}
