import { findRecords } from "@/database/records";
import { type NamedEntity, nameEntries } from "@/database/schema/name-entries";
import { syncedTables } from "@/database/schema/synced-tables";
import type { EntityData } from "@/domain/records";
import { buildSearchText, buildSortKey } from "@/domain/search";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";

function defineNameProjection<E extends NamedEntity>(
  entity: E,
  getName: (data: EntityData<E>) => string,
): Projection {
  return {
    keyColumns: [syncedTables[entity].id],
    rebuildColumn: syncedTables[entity].id,
    outputColumns: [nameEntries.recordId],
    async writeRows(tx, keys) {
      const records = await findRecords(tx, entity, keys);
      const entries = records
        .filter(({ deletedAt }) => !deletedAt)
        .map(({ id, data }) => ({
          recordId: id,
          entity,
          sortKey: buildSortKey(getName(data)),
          searchText: buildSearchText([getName(data)]),
        }));
      await insertRows(tx, nameEntries, entries);
    },
  };
}

export const nameProjections = [
  defineNameProjection("supplier", ({ name }) => name),
  defineNameProjection("blueprint", ({ title }) => title),
  defineNameProjection("maintenanceTemplate", ({ name }) => name),
];
