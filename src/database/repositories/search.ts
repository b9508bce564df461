import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecords } from "@/database/records";
import {
  type InvoiceListItem,
  listInvoices,
} from "@/database/repositories/billing/invoice-queries";
import { type ClientListItem, listClients } from "@/database/repositories/clients/clients";
import { type JobListItem, listJobs } from "@/database/repositories/jobs/jobs";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { listQuotes } from "@/database/repositories/quotes/quote-queries";
import { listVehicles, type VehicleDetail } from "@/database/repositories/vehicles/vehicles";
import type { LocalDate } from "@/domain/dates";
import { SEARCH_KINDS, type SearchKind } from "@/domain/search";
import { indexById } from "@/utils/collections";

const GROUP_SIZE = 3;

export type SearchResult =
  | (ClientListItem & { kind: "client" })
  | (VehicleDetail & { kind: "vehicle" })
  | (JobListItem & { kind: "job" })
  | (InvoiceListItem & { kind: "invoice" })
  | (QuoteDetail & { kind: "quote" });

export interface SearchFilter {
  search: string;
  today: LocalDate;
}

export interface SearchGroup {
  kind: SearchKind;
  results: SearchResult[];
  hasMore: boolean;
}

function attachKind<T, K extends SearchKind>(records: T[], kind: K): (T & { kind: K })[] {
  return records.map((record) => ({ ...record, kind }));
}

async function searchVehicles(
  reader: Reader,
  { search, today }: SearchFilter,
  page: Page,
): Promise<VehicleDetail[]> {
  const vehicles = await listVehicles(reader, { search }, today, page);
  const clientIds = vehicles.map(({ data }) => data.clientId);
  const clientsById = indexById(await findRecords(reader, "client", clientIds));
  return vehicles.map((vehicle) => ({
    ...vehicle,
    client: clientsById.get(vehicle.data.clientId),
  }));
}

/** Lists the matches of one `kind`, in the order of that kind's own list. */
export async function listSearchResults(
  reader: Reader,
  kind: SearchKind,
  { search, today }: SearchFilter,
  page: Page,
): Promise<SearchResult[]> {
  switch (kind) {
    case "client":
      return attachKind(await listClients(reader, { search, includesArchived: true }, page), kind);
    case "vehicle":
      return attachKind(await searchVehicles(reader, { search, today }, page), kind);
    case "job":
      return attachKind(await listJobs(reader, { search }, page), kind);
    case "invoice":
      return attachKind(await listInvoices(reader, { search }, page), kind);
    case "quote":
      return attachKind(await listQuotes(reader, { search, today, view: "all" }, page), kind);
  }
}

/** The first few matches of each kind that has any. */
export async function listSearchGroups(
  reader: Reader,
  filter: SearchFilter,
): Promise<SearchGroup[]> {
  const page = { limit: GROUP_SIZE + 1, offset: 0 };
  const groups = await Promise.all(
    SEARCH_KINDS.map(async (kind) => {
      const results = await listSearchResults(reader, kind, filter, page);
      return { kind, results: results.slice(0, GROUP_SIZE), hasMore: results.length > GROUP_SIZE };
    }),
  );
  return groups.filter(({ results }) => results.length > 0);
}
