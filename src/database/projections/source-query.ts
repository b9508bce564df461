import { and, type SQL, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import type { EntityName, StoredRecord } from "@/domain/records";

/** The part of a record from which a projection computes its rows. */
export type SourceRecord<E extends EntityName> = Pick<StoredRecord<E>, "id" | "createdAt" | "data">;

/** Defines the read of those records among `ids` that are not deleted and match `condition`. */
export function defineSourceQuery<E extends EntityName>(
  entity: E,
  condition?: SQL,
): (reader: Reader, ids: string[]) => Promise<SourceRecord<E>[]> {
  const tablesByEntity: { [Name in EntityName]: SyncedTable<Name> } = syncedTables;
  const table = tablesByEntity[entity];
  const { id, createdAt, data } = table;
  const selectSources = defineBulkQuery({ id, createdAt, data }, (selection) =>
    selection
      .from(table)
      .where(and(isOneOf(id, sql.placeholder("ids")), isNotDeleted(table), condition)),
  );
  return (reader, ids) => selectSources(reader, { ids });
}
