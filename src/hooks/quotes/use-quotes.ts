import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { listUnnumberedDocumentIds } from "@/database/repositories/billing/document-content";
import {
  type ApprovedTotal,
  findApprovedTotal,
  findQuoteDetail,
  listJobQuotes,
  listLinkedQuotes,
  type QuoteDetail,
  quoteTables as tables,
} from "@/database/repositories/quotes/quote-details";
import {
  findQuoteEditorData,
  type QuoteEditorData,
  type QuoteSource,
} from "@/database/repositories/quotes/quote-editor-data";
import {
  getQuoteTotals,
  hasQuotes,
  listDeclinedQuotes,
  listQuotes,
  type QuoteFilter,
  type QuoteTotals,
} from "@/database/repositories/quotes/quote-queries";
import { settingsTables } from "@/database/repositories/settings";
import { clients } from "@/database/schema/clients";
import { jobs, vehicleProgress } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import type { LocalDate } from "@/domain/dates";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useQuotes(filter: QuoteFilter): UseInfiniteQueryResult<QuoteDetail[]> {
  return useLocalPagedQuery({
    queryKey: ["quotes", "list", filter],
    tables,
    queryFn: (reader, page) => listQuotes(reader, filter, page),
  });
}

export function useHasQuotes(filter: QuoteFilter): UseQueryResult<boolean> {
  return useLocalQuery({
    queryKey: ["quotes", "exists", filter],
    tables,
    queryFn: (reader) => hasQuotes(reader, filter),
  });
}

export function useQuote(quoteId: string): UseQueryResult<QuoteDetail | null> {
  return useLocalQuery({
    queryKey: ["quotes", "detail", quoteId],
    tables,
    queryFn: (reader) => findQuoteDetail(reader, quoteId),
  });
}

export function useQuoteEditorData(
  source: QuoteSource,
  today: LocalDate,
): UseQueryResult<QuoteEditorData | null> {
  return useLocalQuery({
    queryKey: ["quotes", "editor", source, today],
    tables: [...tables, ...settingsTables, clients, vehicles, jobs, vehicleProgress],
    // Keeps an open form mounted when `today` changes at midnight.
    keepsPreviousData: true,
    queryFn: (reader) => findQuoteEditorData(reader, source, today),
  });
}

export function useLinkedQuotes(rootQuoteId: string): UseQueryResult<QuoteDetail[]> {
  return useLocalQuery({
    queryKey: ["quotes", "linked", rootQuoteId],
    tables,
    queryFn: (reader) => listLinkedQuotes(reader, rootQuoteId),
  });
}

export function useJobQuotes(jobId: string): UseQueryResult<QuoteDetail[]> {
  return useLocalQuery({
    queryKey: ["quotes", "job", jobId],
    tables,
    queryFn: (reader) => listJobQuotes(reader, jobId),
  });
}

export function useDeclinedQuotes(vehicleId: string): UseQueryResult<QuoteDetail[]> {
  return useLocalQuery({
    queryKey: ["quotes", "declined", vehicleId],
    tables,
    queryFn: (reader) => listDeclinedQuotes(reader, vehicleId),
  });
}

/** `data` is null if none of `quoteIds` is approved. */
export function useApprovedTotal(
  quoteIds: readonly string[],
): UseQueryResult<ApprovedTotal | null> {
  return useLocalQuery({
    queryKey: ["quotes", "approvedTotal", quoteIds],
    tables,
    queryFn: (reader) => findApprovedTotal(reader, quoteIds),
  });
}

export function useQuoteTotals(today: LocalDate): UseQueryResult<QuoteTotals> {
  return useLocalQuery({
    queryKey: ["quotes", "totals", today],
    tables,
    keepsPreviousData: true,
    queryFn: (reader) => getQuoteTotals(reader, today),
  });
}

export function useUnnumberedQuoteIds(): UseQueryResult<string[]> {
  return useLocalQuery({
    queryKey: ["quotes", "unnumbered"],
    tables,
    queryFn: (reader) => listUnnumberedDocumentIds(reader, "quote"),
  });
}
