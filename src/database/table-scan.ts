import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Reader } from "./database";

/** Larger batches save little time, and raise the peak memory of a first sync. */
export const ROWS_PER_BATCH = 500;

interface TableScan {
  table: SQLiteTable;
  columns: SQLWrapper[];
  condition: SQL;
}

/**
 * Passes the matching rows to `onBatch`, as arrays that start with the values of `columns`. It pages
 * by rowid, which reads each page of the file once; random ids would read a page for each row.
 */
export async function scanTable<Row extends unknown[]>(
  reader: Reader,
  { table, columns, condition }: TableScan,
  onBatch: (rows: Row[]) => Promise<void>,
): Promise<void> {
  let lastRowid: unknown = 0;
  for (;;) {
    const rows = await reader.values<Row>(sql`
      select ${sql.join(columns, sql`, `)}, rowid from ${table}
      where rowid > ${lastRowid} and (${condition})
      order by rowid limit ${ROWS_PER_BATCH}
    `);
    if (rows.length === 0) return;
    await onBatch(rows);
    lastRowid = rows[rows.length - 1][columns.length];
  }
}
