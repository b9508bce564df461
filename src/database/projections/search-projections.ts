import { and, inArray, ne, type SQL, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { findRecords } from "@/database/records";
import { attachJobStatuses } from "@/database/repositories/jobs/invoiced-jobs";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { isEntryOf, searchEntries } from "@/database/schema/search";
import { syncedTables } from "@/database/schema/synced-tables";
import { getClientStatus } from "@/domain/clients/clients";
import type { Client, Job, JobStatus, Vehicle } from "@/domain/entities";
import { buildSearchText, buildSortKey, getSearchablePhone } from "@/domain/search";
import { formatUnitNumber } from "@/domain/vehicles/vehicles";
import { groupBy } from "@/utils/collections";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

type SearchEntry = Omit<typeof searchEntries.$inferInsert, "searchText">;
/** The fields of an entry that other entries depend on. */
type SharedText = Pick<SearchEntry, "recordId" | "clientId" | "ownText">;

/** Per entity, a subquery for the `own_text` of the other records by which an entry is found. */
const RELATED_TEXT_QUERIES = {
  client: sql`
    select vehicle.own_text from ${searchEntries} as vehicle
    where vehicle.client_id = ${searchEntries.recordId} and vehicle.entity = 'vehicle'
  `,
  job: sql`
    select client.own_text from ${searchEntries} as client
    where client.record_id = ${searchEntries.clientId}
    union all
    select vehicle.own_text from ${jobVehicles}
    join ${searchEntries} as vehicle on vehicle.record_id = ${jobVehicles.vehicleId}
    where ${jobVehicles.jobId} = ${searchEntries.recordId}
  `,
};

/** Recomputes `searchText` for the entries of `entity` that match `condition`. */
async function refreshSearchText(
  tx: Transaction,
  entity: keyof typeof RELATED_TEXT_QUERIES,
  condition: SQL,
): Promise<void> {
  const searchText = sql`${searchEntries.ownText} || coalesce(
    (select ' ' || group_concat(own_text, ' ') from (${RELATED_TEXT_QUERIES[entity]})), ''
  )`;
  await tx
    .update(searchEntries)
    .set({ searchText })
    .where(and(condition, isEntryOf(entity), ne(searchEntries.searchText, searchText)));
}

async function replaceEntries(
  tx: Transaction,
  keys: string[],
  entries: SearchEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({ searchText: entry.ownText, ...entry }));
  await replaceRows(tx, searchEntries, { keyColumn: searchEntries.recordId, keys }, rows);
}

/** Compares `entries` with the stored ones of `recordIds`, and returns both sides of each change. */
async function listTextChanges(
  tx: Transaction,
  recordIds: string[],
  entries: SharedText[],
): Promise<SharedText[]> {
  const { recordId, clientId, ownText } = searchEntries;
  const storedEntries = await tx
    .select({ recordId, clientId, ownText })
    .from(searchEntries)
    .where(isOneOf(recordId, recordIds));
  const equalEntries = groupBy(
    [...storedEntries, ...entries],
    (entry) => `${entry.recordId} ${entry.clientId} ${entry.ownText}`,
  );
  return [...equalEntries.values()].filter((group) => group.length === 1).flat();
}

function buildVehicleEntry({ id, data }: Vehicle): SearchEntry {
  const { clientId, year, make, model, plate, unitNumber, vin } = data;
  return {
    recordId: id,
    entity: "vehicle",
    clientId,
    sortKey: buildSortKey(unitNumber ?? `${make} ${model} ${year}`),
    ownText: buildSearchText([
      year,
      make,
      model,
      plate?.replace(/\s/g, ""),
      formatUnitNumber(unitNumber),
      vin,
    ]),
  };
}

function buildClientEntry(client: Client): SearchEntry {
  const { name, type, company, phone } = client.data;
  return {
    recordId: client.id,
    entity: "client",
    clientId: client.id,
    type,
    status: getClientStatus(client, { hasInvoices: false }),
    sortKey: buildSortKey(name),
    ownText: buildSearchText([name, company, phone && getSearchablePhone(phone)]),
  };
}

function buildJobEntry({ id, createdAt, data, status }: Job & { status: JobStatus }): SearchEntry {
  return {
    recordId: id,
    entity: "job",
    clientId: data.clientId,
    type: data.type,
    status,
    sortKey: data.scheduledAt ?? createdAt,
    ownText: buildSearchText([data.title, data.poNumber]),
  };
}

const vehicleSearchProjection: Projection = {
  keyColumns: [syncedTables.vehicle.id],
  async refreshRows(tx, vehicleIds) {
    const vehicles = await findRecords(tx, "vehicle", vehicleIds);
    const entries = vehicles.filter(({ deletedAt }) => !deletedAt).map(buildVehicleEntry);
    const changes = await listTextChanges(tx, vehicleIds, entries);
    await replaceEntries(tx, vehicleIds, entries);
    if (changes.length === 0) return;

    const ownerIds = changes.map(({ clientId }) => clientId);
    const changedIds = changes.map(({ recordId }) => recordId);
    const jobIds = tx
      .select({ jobId: jobVehicles.jobId })
      .from(jobVehicles)
      .where(isOneOf(jobVehicles.vehicleId, changedIds));
    await refreshSearchText(tx, "client", isOneOf(searchEntries.recordId, ownerIds));
    await refreshSearchText(tx, "job", inArray(searchEntries.recordId, jobIds));
  },
};

const clientSearchProjection: Projection = {
  keyColumns: [syncedTables.client.id],
  async refreshRows(tx, clientIds) {
    // A deleted client keeps its entry, because it is listed as archived if it has invoices.
    const entries = (await findRecords(tx, "client", clientIds)).map(buildClientEntry);
    const changes = await listTextChanges(tx, clientIds, entries);
    await replaceEntries(tx, clientIds, entries);
    await refreshSearchText(tx, "client", isOneOf(searchEntries.recordId, clientIds));
    if (changes.length === 0) return;

    const changedIds = changes.map(({ recordId }) => recordId);
    await refreshSearchText(tx, "job", isOneOf(searchEntries.clientId, changedIds));
  },
};

const jobSearchProjection: Projection = {
  keyColumns: [syncedTables.job.id, syncedTables.invoice.jobId],
  rebuildColumns: [syncedTables.job.id],
  async refreshRows(tx, jobIds) {
    const jobs = (await findRecords(tx, "job", jobIds)).filter(({ deletedAt }) => !deletedAt);
    await replaceEntries(tx, jobIds, (await attachJobStatuses(tx, jobs)).map(buildJobEntry));
    await refreshSearchText(tx, "job", isOneOf(searchEntries.recordId, jobIds));
  },
};

/** Must be refreshed in this order, after `billingProjection` and `jobVehiclesProjection`. */
export const searchProjections = [
  vehicleSearchProjection,
  clientSearchProjection,
  jobSearchProjection,
];
