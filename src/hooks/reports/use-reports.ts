import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import {
  type BusinessReport,
  businessReportTables,
  getBusinessReport,
  type ReportRequest,
} from "@/database/repositories/reports/business-report";
import { type ClientValue, listClientValues } from "@/database/repositories/reports/client-values";
import {
  getSalesEntryTotal,
  listSalesEntries,
  type SalesEntry,
  salesEntryTables,
  type SalesEntryTotal,
  type SalesFilter,
} from "@/database/repositories/reports/sales";
import { revenueEntries } from "@/database/schema/billing-projections";
import { clients } from "@/database/schema/clients";
import { jobs } from "@/database/schema/jobs";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

const TOP_CLIENT_COUNT = 3;

export function useBusinessReport(request: ReportRequest): UseQueryResult<BusinessReport> {
  return useLocalQuery({
    queryKey: ["reports", "business", request],
    tables: businessReportTables,
    keepsPreviousData: true,
    queryFn: (reader) => getBusinessReport(reader, request),
  });
}

export function useSalesEntries(filter: SalesFilter): UseInfiniteQueryResult<SalesEntry[]> {
  return useLocalPagedQuery({
    queryKey: ["reports", "entries", filter],
    tables: salesEntryTables,
    queryFn: (reader, page) => listSalesEntries(reader, filter, page),
  });
}

export function useSalesEntryTotal(filter: SalesFilter): UseQueryResult<SalesEntryTotal> {
  return useLocalQuery({
    queryKey: ["reports", "entryTotal", filter],
    tables: [revenueEntries, jobs],
    queryFn: (reader) => getSalesEntryTotal(reader, filter),
  });
}

export function useTopClients(): UseQueryResult<ClientValue[]> {
  return useLocalQuery({
    queryKey: ["reports", "topClients"],
    tables: [revenueEntries, clients],
    queryFn: (reader) => listClientValues(reader, { limit: TOP_CLIENT_COUNT, offset: 0 }),
  });
}

export function useClientValues(): UseInfiniteQueryResult<ClientValue[]> {
  return useLocalPagedQuery({
    queryKey: ["reports", "clients"],
    tables: [revenueEntries, clients],
    queryFn: listClientValues,
  });
}
