import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { listUnnumberedDocumentIds } from "@/database/repositories/billing/document-content";
import {
  findInvoiceDetail,
  type InvoiceDetail,
} from "@/database/repositories/billing/invoice-details";
import {
  type InvoiceDuplicate,
  listInvoiceDuplicates,
} from "@/database/repositories/billing/invoice-duplicates";
import {
  findInvoiceEditorData,
  type InvoiceEditorData,
  type InvoiceSource,
} from "@/database/repositories/billing/invoice-editor-data";
import {
  type AgingSummary,
  countInvoices,
  getAgingSummary,
  getClientBalanceCents,
  hasInvoices,
  type InvoiceFilter,
  type InvoiceListItem,
  listInvoices,
} from "@/database/repositories/billing/invoice-queries";
import { findStatement, type Statement } from "@/database/repositories/billing/statements";
import {
  getClientLifetimeValueCents,
  getRevenueTotals,
} from "@/database/repositories/reports/revenue";
import { settingsTables } from "@/database/repositories/settings";
import { invoices, payments } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { jobs } from "@/database/schema/jobs";
import { quotes } from "@/database/schema/quotes";
import { vehicles } from "@/database/schema/vehicles";
import { getPeriodRange, type LocalDate } from "@/domain/dates";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

// The billing projections change only together with these source tables.
const tables = [invoices, payments, quotes];

export function useInvoices(filter: InvoiceFilter): UseInfiniteQueryResult<InvoiceListItem[]> {
  return useLocalPagedQuery({
    queryKey: ["invoices", "list", filter],
    tables,
    queryFn: (reader, page) => listInvoices(reader, filter, page),
  });
}

export function useHasInvoices(): UseQueryResult<boolean> {
  return useLocalQuery({ queryKey: ["invoices", "exists"], tables, queryFn: hasInvoices });
}

export function useInvoiceCount(filter: InvoiceFilter): UseQueryResult<number> {
  return useLocalQuery({
    queryKey: ["invoices", "count", filter],
    tables,
    queryFn: (reader) => countInvoices(reader, filter),
  });
}

export function useInvoice(invoiceId: string): UseQueryResult<InvoiceDetail | null> {
  return useLocalQuery({
    queryKey: ["invoices", "detail", invoiceId],
    tables,
    queryFn: (reader) => findInvoiceDetail(reader, invoiceId),
  });
}

export function useInvoiceEditorData(
  source: InvoiceSource,
  today: LocalDate,
): UseQueryResult<InvoiceEditorData | null> {
  return useLocalQuery({
    queryKey: ["invoices", "editor", source, today],
    tables: [...tables, ...settingsTables, clients, vehicles, jobs],
    // Keeps an open form mounted when `today` changes at midnight.
    keepsPreviousData: true,
    queryFn: (reader) => findInvoiceEditorData(reader, source, today),
  });
}

export function useUnnumberedInvoiceIds(): UseQueryResult<string[]> {
  return useLocalQuery({
    queryKey: ["invoices", "unnumbered"],
    tables,
    queryFn: (reader) => listUnnumberedDocumentIds(reader, "invoice"),
  });
}

export function useInvoiceDuplicates(): UseQueryResult<InvoiceDuplicate[]> {
  return useLocalQuery({
    queryKey: ["invoices", "duplicates"],
    tables,
    queryFn: listInvoiceDuplicates,
  });
}

export function useStatement(clientId: string, today: LocalDate): UseQueryResult<Statement | null> {
  return useLocalQuery({
    queryKey: ["invoices", "statement", clientId, today],
    tables: [...tables, ...settingsTables, clients],
    keepsPreviousData: true,
    queryFn: (reader) => findStatement(reader, clientId, today),
  });
}

export function useAgingSummary(today: LocalDate): UseQueryResult<AgingSummary> {
  return useLocalQuery({
    queryKey: ["invoices", "aging", today],
    tables,
    keepsPreviousData: true,
    queryFn: (reader) => getAgingSummary(reader, today),
  });
}

export function useClientBalance(clientId: string): UseQueryResult<number> {
  return useLocalQuery({
    queryKey: ["invoices", "clientBalance", clientId],
    tables,
    queryFn: (reader) => getClientBalanceCents(reader, clientId),
  });
}

export function useClientLifetimeValue(clientId: string): UseQueryResult<number> {
  return useLocalQuery({
    queryKey: ["revenue", "lifetimeValue", clientId],
    tables,
    queryFn: (reader) => getClientLifetimeValueCents(reader, clientId),
  });
}

/** The money received on `date`, tax included. */
export function useCollectedCents(date: LocalDate): UseQueryResult<number> {
  return useLocalQuery({
    queryKey: ["revenue", "collected", date],
    tables,
    queryFn: async (reader) => {
      const { revenueCents, taxCents } = await getRevenueTotals(
        reader,
        getPeriodRange(date, "day"),
      );
      return revenueCents + taxCents;
    },
  });
}
