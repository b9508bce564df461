import { count, eq, getTableName, min } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { JSON_ROWS } from "@/database/json-rows";
import type { Page } from "@/database/page";
import { duplicateKeys, plannedRecords, plannedRows } from "@/database/schema/import-plan";
import {
  type ImportedEntity,
  type ImportPlan,
  type KnownRecord,
  type PlannedRow,
  ROW_STATUSES,
  type RowStatus,
} from "@/domain/transfer/imports";

export async function clearImportPlan(tx: Transaction): Promise<void> {
  await tx.delete(plannedRows);
  await tx.delete(plannedRecords);
  await tx.delete(duplicateKeys);
}

export async function hasImportPlan(reader: Reader): Promise<boolean> {
  const rows = await reader.select({ rowNumber: plannedRows.rowNumber }).from(plannedRows).limit(1);
  return rows.length > 0;
}

export async function findFirstPlannedRecordId(reader: Reader): Promise<string | undefined> {
  const [{ id }] = await reader.select({ id: min(plannedRecords.id) }).from(plannedRecords);
  return id ?? undefined;
}

export async function storePlannedRows(
  tx: Transaction,
  rows: readonly PlannedRow[],
): Promise<void> {
  const values = rows.map((row) => ({ statusIndex: ROW_STATUSES.indexOf(row.status), row }));
  const statement = `
    insert into "${getTableName(plannedRows)}" (row_number, status_index, data)
    select value ->> '$.row.rowNumber', value ->> '$.statusIndex', value -> '$.row'
    from ${JSON_ROWS}
  `;
  await tx.executeStatement(statement, [JSON.stringify(values)]);
}

/** Replaces the data of a record that is already planned. */
export async function storePlannedRecords<E extends ImportedEntity>(
  tx: Transaction,
  entity: E,
  records: readonly KnownRecord<E>[],
): Promise<void> {
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  const statement = `
    insert into "${getTableName(plannedRecords)}" (id, entity, row_number, data)
    select value ->> '$.id', ?, value ->> '$.rowNumber', value -> '$.data'
    from ${JSON_ROWS} where true
    on conflict (id) do update set data = excluded.data
  `;
  await tx.executeStatement(statement, [entity, JSON.stringify(records)]);
}

export async function countPlannedRows(reader: Reader): Promise<ImportPlan["rowCounts"]> {
  const groups = await reader
    .select({ statusIndex: plannedRows.statusIndex, rowCount: count() })
    .from(plannedRows)
    .groupBy(plannedRows.statusIndex);
  return Object.fromEntries(
    groups.map(({ statusIndex, rowCount }) => [ROW_STATUSES[statusIndex], rowCount]),
  );
}

export async function countPlannedRecords(reader: Reader): Promise<ImportPlan["recordCounts"]> {
  const groups = await reader
    .select({ entity: plannedRecords.entity, recordCount: count() })
    .from(plannedRecords)
    .groupBy(plannedRecords.entity);
  return Object.fromEntries(groups.map(({ entity, recordCount }) => [entity, recordCount]));
}

/** Without a `status`, lists every row, and those that need attention come first. */
export async function listPlannedRows(
  reader: Reader,
  status: RowStatus | undefined,
  page: Page,
): Promise<PlannedRow[]> {
  const rows = await reader
    .select({ data: plannedRows.data })
    .from(plannedRows)
    .where(status && eq(plannedRows.statusIndex, ROW_STATUSES.indexOf(status)))
    .orderBy(plannedRows.statusIndex, plannedRows.rowNumber)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(({ data }) => data);
}
