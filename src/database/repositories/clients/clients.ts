import { and, count, eq, exists, or, type SQL, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import {
  deleteRecord,
  findRecord,
  findRecords,
  getRecord,
  getRecordColumns,
  saveRecord,
  updateRecord,
} from "@/database/records";
import { hasClientInvoices } from "@/database/repositories/billing/invoice-queries";
import { matchAnyTerm, matchEveryTermWithRelated } from "@/database/repositories/search-conditions";
import { invoices } from "@/database/schema/billing";
import { clients } from "@/database/schema/clients";
import { isEntryOf, searchEntries } from "@/database/schema/search";
import { type ClientStatus, getClientStatus, type VehicleSummary } from "@/domain/clients/clients";
import type { Client, ClientType } from "@/domain/entities";
import { RuleError } from "@/domain/rule-error";
import { indexById } from "@/utils/collections";

export interface ClientFilter {
  search?: string;
  type?: ClientType;
  /** Lists the archived clients instead of the active ones. */
  isArchived?: boolean;
  /** Lists the archived clients along with the active ones. */
  includesArchived?: boolean;
}

export type ClientListItem = Client & VehicleSummary;

export interface ClientDetail extends ClientListItem {
  status: ClientStatus;
  hasInvoices: boolean;
}

const isActiveClient = eq(searchEntries.status, "active");

/** Matches the clients for which `getClientStatus` returns "archived". */
function matchArchivedClients(reader: Reader): SQL | undefined {
  const clientInvoices = reader
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.clientId, searchEntries.recordId), isNotDeleted(invoices)));
  return or(
    eq(searchEntries.status, "archived"),
    and(eq(searchEntries.status, "deleted"), exists(clientInvoices)),
  );
}

async function attachVehicleSummaries(
  reader: Reader,
  clientRecords: Client[],
  search = "",
): Promise<ClientListItem[]> {
  if (clientRecords.length === 0) return [];
  const clientIds = clientRecords.map(({ id }) => id);
  const isMatch = matchAnyTerm(search);
  const summaries = await reader
    .select({
      id: searchEntries.clientId,
      vehicleCount: count(),
      vehicleId: sql<string | null>`case
        when count(*) = 1 then min(${searchEntries.recordId})
        when sum(${isMatch}) = 1 then min(${searchEntries.recordId}) filter (where ${isMatch})
      end`,
    })
    .from(searchEntries)
    .where(and(isOneOf(searchEntries.clientId, clientIds), isEntryOf("vehicle")))
    .groupBy(searchEntries.clientId);
  const vehicleIds = summaries.flatMap(({ vehicleId }) => vehicleId ?? []);
  const vehiclesById = indexById(await findRecords(reader, "vehicle", vehicleIds));
  const summariesByClientId = indexById(summaries);

  return clientRecords.map((client) => {
    const summary = summariesByClientId.get(client.id);
    return {
      ...client,
      vehicleCount: summary?.vehicleCount ?? 0,
      featuredVehicle: summary?.vehicleId ? vehiclesById.get(summary.vehicleId) : undefined,
    };
  });
}

/** Lists clients in name order. */
export async function listClients(
  reader: Reader,
  { search = "", type, isArchived, includesArchived }: ClientFilter,
  page: Page,
): Promise<ClientListItem[]> {
  const clientRecords = await reader
    .select(getRecordColumns(clients))
    .from(searchEntries)
    .innerJoin(clients, eq(clients.id, searchEntries.recordId))
    .where(
      and(
        eq(searchEntries.entity, "client"),
        type && eq(searchEntries.type, type),
        matchEveryTermWithRelated(search, "vehicle"),
        or(
          isArchived ? undefined : isActiveClient,
          isArchived || includesArchived ? matchArchivedClients(reader) : undefined,
        ),
      ),
    )
    .orderBy(searchEntries.sortKey, searchEntries.recordId)
    .limit(page.limit)
    .offset(page.offset);
  return attachVehicleSummaries(reader, clientRecords, search);
}

/** True when the business has an active or an archived client. */
export async function hasClients(reader: Reader): Promise<boolean> {
  const rows = await reader
    .select({ id: searchEntries.recordId })
    .from(searchEntries)
    .where(
      and(eq(searchEntries.entity, "client"), or(isActiveClient, matchArchivedClients(reader))),
    )
    .limit(1);
  return rows.length > 0;
}

export async function findClientDetail(
  reader: Reader,
  clientId: string,
): Promise<ClientDetail | null> {
  const client = await findRecord(reader, "client", clientId);
  if (!client) return null;
  const [listItem] = await attachVehicleSummaries(reader, [client]);
  const hasInvoices = await hasClientInvoices(reader, clientId);
  return { ...listItem, hasInvoices, status: getClientStatus(client, { hasInvoices }) };
}

export async function deleteClient(tx: Transaction, clientId: string): Promise<void> {
  if (await hasClientInvoices(tx, clientId)) {
    throw new RuleError("A client with invoices can't be deleted. Archive them instead.");
  }
  await deleteRecord(tx, "client", clientId);
}

export async function archiveClient(tx: Transaction, clientId: string): Promise<void> {
  await updateRecord(tx, "client", clientId, { archivedAt: tx.getNow().toISOString() });
}

/** Makes an archived or a deleted client active again. */
export async function restoreClient(tx: Transaction, clientId: string): Promise<void> {
  const { data } = await getRecord(tx, "client", clientId);
  await saveRecord(tx, "client", clientId, { ...data, archivedAt: undefined });
}
