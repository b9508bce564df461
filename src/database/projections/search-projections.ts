import { and, ne, type SQL, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { findRecords } from "@/database/records";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { isEntryOf, type SearchEntity, searchEntries } from "@/database/schema/search";
import { syncedTables } from "@/database/schema/synced-tables";
import { getClientStatus } from "@/domain/clients";
import type { StoredRecord } from "@/domain/records";
import { buildSearchText, buildSortKey, getSearchablePhone } from "@/domain/search";
import { formatUnitNumber } from "@/domain/vehicles";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

type SearchEntry = typeof searchEntries.$inferInsert;
type EntryFields = Omit<SearchEntry, "recordId" | "entity" | "searchText">;

/** Per entity, a subquery for the `own_text` of the other records by which an entry is found. */
const RELATED_TEXT_QUERIES: Partial<Record<SearchEntity, SQL>> = {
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
  entity: SearchEntity,
  condition: SQL,
): Promise<void> {
  const relatedTextQuery = RELATED_TEXT_QUERIES[entity];
  if (!relatedTextQuery) return;
  const searchText = sql`${searchEntries.ownText} || coalesce(
    (select ' ' || group_concat(own_text, ' ') from (${relatedTextQuery})), ''
  )`;
  await tx
    .update(searchEntries)
    .set({ searchText })
    .where(and(condition, isEntryOf(entity), ne(searchEntries.searchText, searchText)));
}

/** `buildEntry` returns undefined for a record that no search should find. */
function defineSearchProjection<E extends SearchEntity>(
  entity: E,
  buildEntry: (record: StoredRecord<E>) => EntryFields | undefined,
): Projection {
  return {
    keyColumns: [syncedTables[entity].id],
    async refreshRows(tx, recordIds) {
      const records = await findRecords(tx, entity, recordIds);
      const entries = records.flatMap((record) => {
        const entry = buildEntry(record);
        return entry ? [{ ...entry, recordId: record.id, entity, searchText: entry.ownText }] : [];
      });
      const keyColumn = searchEntries.recordId;
      await replaceRows(tx, searchEntries, { keyColumn, keys: recordIds }, entries);
      await refreshSearchText(tx, entity, isOneOf(keyColumn, recordIds));
    },
  };
}

// A deleted client keeps its entry, because it is listed as archived if it has invoices.
const clientSearchProjection = defineSearchProjection("client", (client) => {
  const { name, type, company, phone } = client.data;
  return {
    clientId: client.id,
    type,
    status: getClientStatus(client, { hasInvoices: false }),
    sortKey: buildSortKey(name),
    ownText: buildSearchText([name, company, phone && getSearchablePhone(phone)]),
  };
});

const vehicleSearchProjection = defineSearchProjection("vehicle", ({ data, deletedAt }) => {
  if (deletedAt) return undefined;
  const { clientId, year, make, model, plate, unitNumber, vin } = data;
  return {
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
});

const jobSearchProjection = defineSearchProjection("job", ({ data, createdAt, deletedAt }) => {
  if (deletedAt) return undefined;
  return {
    clientId: data.clientId,
    type: data.type,
    status: data.status,
    sortKey: data.scheduledAt ?? createdAt,
    ownText: buildSearchText([data.title, data.poNumber]),
  };
});

/** Carries a change to a client or a vehicle into the entries that repeat its text. */
const relatedTextProjection: Projection = {
  keyColumns: [syncedTables.client.id, syncedTables.vehicle.clientId],
  async refreshRows(tx, clientIds) {
    await refreshSearchText(tx, "client", isOneOf(searchEntries.recordId, clientIds));
    await refreshSearchText(tx, "job", isOneOf(searchEntries.clientId, clientIds));
  },
};

/** Must be refreshed in this order, after `jobVehiclesProjection`. */
export const searchProjections = [
  vehicleSearchProjection,
  clientSearchProjection,
  jobSearchProjection,
  relatedTextProjection,
];
