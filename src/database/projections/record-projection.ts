import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { syncedTables } from "@/database/schema/synced-tables";
import { scanTable } from "@/database/table-scan";
import type { EntityName, StoredRecord } from "@/domain/records";

import type { Projection } from "./projection";

/** The part of a record from which a projection computes its rows. */
export type SourceRecord<E extends EntityName> = Pick<StoredRecord<E>, "id" | "createdAt" | "data">;

type SourceRow = [id: string, createdAt: string, dataJson: string];

interface RecordProjectionOptions<E extends EntityName> {
  entity: E;
  /** Limits the records that have rows. */
  condition?: SQL;
  outputColumn: SQLiteColumn;
  writeRecordRows(tx: Transaction, records: SourceRecord<E>[]): Promise<void>;
}

function parseSourceRow<E extends EntityName>(row: SourceRow): SourceRecord<E> {
  return { id: row[0], createdAt: row[1], data: JSON.parse(row[2]) };
}

/** Defines a projection that is keyed by the ids of `entity` and has no row for a deleted record. */
export function defineRecordProjection<E extends EntityName>({
  entity,
  condition = sql`true`,
  outputColumn,
  writeRecordRows,
}: RecordProjectionOptions<E>): Projection {
  const table = syncedTables[entity];
  const columns = [table.id, table.createdAt, table.data];
  const isSource = sql`${isNotDeleted(table)} and (${condition})`;
  return {
    keyColumns: [table.id],
    rebuildColumn: table.id,
    outputColumns: [outputColumn],
    async writeRows(tx, ids) {
      const rows = await tx.values<SourceRow>(
        sql`select id, created_at, data from ${table} where ${isOneOf(table.id, ids)} and ${isSource}`,
      );
      await writeRecordRows(tx, rows.map(parseSourceRow<E>));
    },
    writeAllRows: (tx) =>
      scanTable<SourceRow>(tx, { table, columns, condition: isSource }, (rows) =>
        writeRecordRows(tx, rows.map(parseSourceRow<E>)),
      ),
  };
}
