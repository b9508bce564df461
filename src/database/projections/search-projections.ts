import { isOneOf } from "@/database/conditions";
import { findRecords } from "@/database/records";
import { searchEntries } from "@/database/schema/search";
import { syncedTables } from "@/database/schema/synced-tables";
import type { StoredRecord } from "@/domain/records";
import { buildSearchText, buildSortKey, getSearchablePhone } from "@/domain/search";

import type { Projection } from "./projection";

type SearchEntry = typeof searchEntries.$inferInsert;

/** `buildEntry` returns undefined for a record that no search should find. */
function defineSearchProjection<E extends SearchEntry["entity"]>(
  entity: E,
  buildEntry: (record: StoredRecord<E>) => Omit<SearchEntry, "recordId" | "entity"> | undefined,
): Projection {
  return {
    keyColumns: [syncedTables[entity].id],
    async refreshRows(tx, recordIds) {
      const records = await findRecords(tx, entity, recordIds);
      const entries = records.flatMap((record) => {
        const entry = buildEntry(record);
        return entry ? [{ ...entry, recordId: record.id, entity }] : [];
      });
      await tx.delete(searchEntries).where(isOneOf(searchEntries.recordId, recordIds));
      if (entries.length > 0) {
        await tx.insert(searchEntries).values(entries);
      }
    },
  };
}

// A deleted client keeps its entry, because it is listed as archived if it has invoices.
const clientSearchProjection = defineSearchProjection("client", ({ id, data }) => ({
  clientId: id,
  type: data.type,
  sortKey: buildSortKey(data.name),
  searchText: buildSearchText([
    data.name,
    data.company,
    data.phone && getSearchablePhone(data.phone),
  ]),
}));

const vehicleSearchProjection = defineSearchProjection("vehicle", ({ data, deletedAt }) => {
  if (deletedAt) return undefined;
  const { clientId, year, make, model, plate, unitNumber, vin } = data;
  return {
    clientId,
    sortKey: buildSortKey(unitNumber ?? `${make} ${model} ${year}`),
    searchText: buildSearchText([year, make, model, plate?.replace(/\s/g, ""), unitNumber, vin]),
  };
});

const jobSearchProjection = defineSearchProjection("job", ({ data, createdAt, deletedAt }) => {
  if (deletedAt) return undefined;
  return {
    clientId: data.clientId,
    type: data.type,
    status: data.status,
    sortKey: data.scheduledAt ?? createdAt,
    searchText: buildSearchText([data.title, data.poNumber]),
  };
});

export const searchProjections = [
  clientSearchProjection,
  vehicleSearchProjection,
  jobSearchProjection,
];
