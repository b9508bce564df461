import { type NamedEntity, nameEntries } from "@/database/schema/name-entries";
import type { EntityData } from "@/domain/records";
import { buildSearchText, buildSortKey } from "@/domain/search";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";
import { defineRecordProjection } from "./record-projection";

function defineNameProjection<E extends NamedEntity>(
  entity: E,
  getName: (data: EntityData<E>) => string,
): Projection {
  return defineRecordProjection({
    entity,
    outputColumn: nameEntries.recordId,
    async writeRecordRows(tx, records) {
      const entries = records.map(({ id, data }) => ({
        recordId: id,
        entity,
        sortKey: buildSortKey(getName(data)),
        searchText: buildSearchText([getName(data)]),
      }));
      await insertRows(tx, nameEntries, entries);
    },
  });
}

export const nameProjections = [
  defineNameProjection("supplier", ({ name }) => name),
  defineNameProjection("blueprint", ({ title }) => title),
  defineNameProjection("maintenanceTemplate", ({ name }) => name),
];
