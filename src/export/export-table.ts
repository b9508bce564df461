import { and, count, eq, gte, lt, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Reader } from "@/database/database";
import type { SyncedTable } from "@/database/schema/synced-tables";
import type { DataColumn } from "@/documents/columns";
import { addDays, type DateRange, toInstantRange } from "@/domain/dates";
import { groupBy } from "@/utils/collections";

const ROWS_PER_BATCH = 500;

export interface ExportRow {
  /** Several rows share an id when they are parts of one record, such as the lines of an invoice. */
  id: string;
}

/** How one entity is exported, in every format. */
export interface ExportTable<Row extends ExportRow> {
  /** Also the base name of its file. */
  title: string;
  columns: readonly DataColumn<Row>[];
  /** The columns that a PDF prints, when not all of them fit the width of a page. */
  pdfHeaders?: readonly string[];
  idColumn: SQLiteColumn;
  /** An indexed, non-null text column of the same table. It orders the rows. */
  sortColumn: SQLiteColumn;
  /** What the text of `sortColumn` starts with, so that a date range can be applied to it. */
  sortKind: "date" | "instant" | "name";
  /** With `sortKind` "name", a date range applies to the creation time of this table's records. */
  recordTable?: SyncedTable;
  /** Selects the rows to export, such as those that are not deleted. */
  condition?: SQL;
  /** Reads the rows `ids`, in any order. */
  findRows: (reader: Reader, ids: string[]) => Promise<Row[]>;
}

export interface ExportQuery<Row extends ExportRow> {
  table: ExportTable<Row>;
  /** Undefined exports every date. */
  range?: DateRange;
}

interface Cursor {
  sortKey: string;
  id: string;
}

/** Includes `startKey` and excludes `endKey`. */
function getKeyRange<Row extends ExportRow>({
  table,
  range,
}: ExportQuery<Row>): { startKey?: string; endKey?: string } {
  if (!range || table.sortKind === "name") return {};
  if (table.sortKind === "date")
    return { startKey: range.startDate, endKey: addDays(range.endDate, 1) };
  const { startInstant, endInstant } = toInstantRange(range);
  return { startKey: startInstant, endKey: endInstant };
}

function matchCreationTime<Row extends ExportRow>({
  table,
  range,
}: ExportQuery<Row>): SQL | undefined {
  const { idColumn, recordTable } = table;
  if (!range || !recordTable) return undefined;
  const { id, createdAt } = recordTable;
  const { startInstant, endInstant } = toInstantRange(range);
  const isMatch = and(eq(id, idColumn), gte(createdAt, startInstant), lt(createdAt, endInstant));
  return sql`exists (select 1 from ${recordTable} where ${isMatch})`;
}

function matchRows<Row extends ExportRow>(
  query: ExportQuery<Row>,
  cursor?: Cursor,
): SQL | undefined {
  const { idColumn, sortColumn, condition } = query.table;
  const { startKey, endKey } = getKeyRange(query);
  // Given two lower bounds, SQLite could seek to the start of the range for every batch.
  const lowerBound = cursor
    ? sql`(${sortColumn}, ${idColumn}) > (${cursor.sortKey}, ${cursor.id})`
    : gte(sortColumn, startKey ?? "");
  return and(
    lowerBound,
    endKey ? lt(sortColumn, endKey) : undefined,
    condition,
    matchCreationTime(query),
  );
}

function listNextCursors<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
  cursor?: Cursor,
): Promise<Cursor[]> {
  const { idColumn, sortColumn } = query.table;
  return reader
    .select({ sortKey: sql<string>`${sortColumn}`, id: sql<string>`${idColumn}` })
    .from(idColumn.table)
    .where(matchRows(query, cursor))
    .orderBy(sortColumn, idColumn)
    .limit(ROWS_PER_BATCH);
}

export async function countExportRows<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
): Promise<number> {
  const [{ rowCount }] = await reader
    .select({ rowCount: count() })
    .from(query.table.idColumn.table)
    .where(matchRows(query));
  return rowCount;
}

/** Reads the rows earliest first by keyset paging, so time is linear and memory holds one batch. */
export async function readExportBatches<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
  onBatch: (rows: Row[], recordCount: number) => Promise<void>,
): Promise<void> {
  let cursors = await listNextCursors(reader, query);
  while (cursors.length > 0) {
    const ids = cursors.map(({ id }) => id);
    const rowsById = groupBy(await query.table.findRows(reader, ids), ({ id }) => id);
    await onBatch(
      ids.flatMap((id) => rowsById.get(id) ?? []),
      ids.length,
    );
    cursors = await listNextCursors(reader, query, cursors.at(-1));
  }
}
