import { eq } from "drizzle-orm";

import { findRecords } from "@/database/records";
import { type NamedEntity, nameEntries } from "@/database/schema/name-entries";
import { syncedTables } from "@/database/schema/synced-tables";
import type { StoredRecord } from "@/domain/records";
import type { ExportTable } from "@/export/export-table";

/** The paging fields of a table that lists the records of `entity` by name. */
export function defineNameOrder<E extends NamedEntity>(
  entity: E,
): Omit<ExportTable<StoredRecord<E>>, "title" | "columns"> {
  return {
    idColumn: nameEntries.recordId,
    sortColumn: nameEntries.sortKey,
    sortKind: "name",
    recordTable: syncedTables[entity],
    condition: eq(nameEntries.entity, entity),
    findRows: (reader, ids) => findRecords(reader, entity, ids),
  };
}
