import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { quoteTables } from "@/database/repositories/quotes/quote-details";
import {
  listSearchGroups,
  listSearchResults,
  type SearchFilter,
  type SearchGroup,
  type SearchResult,
} from "@/database/repositories/search";
import { vehicleHealthTables } from "@/database/repositories/vehicles/vehicle-health";
import { invoices, payments } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { jobs } from "@/database/schema/jobs";
import { vehicles } from "@/database/schema/vehicles";
import type { SearchKind } from "@/domain/search";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

const tables = [
  clients,
  vehicles,
  jobs,
  invoices,
  payments,
  ...quoteTables,
  ...vehicleHealthTables,
];

export function useSearchGroups(filter: SearchFilter): UseQueryResult<SearchGroup[]> {
  return useLocalQuery({
    queryKey: ["search", "groups", filter],
    tables,
    keepsPreviousData: true,
    queryFn: (reader) => listSearchGroups(reader, filter),
  });
}

export function useSearchResults(
  kind: SearchKind,
  filter: SearchFilter,
): UseInfiniteQueryResult<SearchResult[]> {
  return useLocalPagedQuery({
    queryKey: ["search", kind, filter],
    tables,
    queryFn: (reader, page) => listSearchResults(reader, kind, filter, page),
  });
}
