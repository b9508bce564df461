import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { EntityData, EntityName, StoredRecord } from "@/domain/records";
import { toSyncRecord } from "@/domain/sync/record-versions";
import { indexById } from "@/utils/collections";

import { isOneOf } from "./conditions";
import type { Reader, Transaction } from "./database";
import { parseRecordRow, RECORD_ROW_COLUMNS, type RecordRow } from "./record-rows";
import { storeVersions } from "./record-storage";
import { type SyncedTable, syncedTables } from "./schema/synced-tables";

const MAX_ANCESTOR_REVISIONS = 100;

export interface RecordWrite<E extends EntityName> {
  id: string;
  data: EntityData<E>;
  isDeleted?: boolean;
}

/** The selection that reads a row of `table` as a `StoredRecord`. */
export function getRecordColumns<T extends SyncedTable>(
  table: T,
): Pick<T, keyof StoredRecord<EntityName>> {
  const { id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, syncState, data } =
    table;
  return { id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, syncState, data };
}

/**
 * Returns the records that match `condition`. For many rows, prefer it to `getRecordColumns`:
 * Drizzle's generic row mapping takes longer than the query.
 */
export async function selectRecords<E extends EntityName>(
  reader: Reader,
  entity: E,
  condition: SQL = sql`true`,
  sortKeys: SQLWrapper[] = [],
): Promise<StoredRecord<E>[]> {
  const orderBy = sql`order by ${sql.join(sortKeys, sql`, `)}`.if(sortKeys.length > 0);
  const rows = await reader.values<RecordRow>(
    sql`select ${sql.raw(RECORD_ROW_COLUMNS)} from ${syncedTables[entity]} where ${condition} ${orderBy}`,
  );
  return rows.map(parseRecordRow<E>);
}

/** Returns the records that exist among `ids`, deleted ones included, in no particular order. */
export async function findRecords<E extends EntityName>(
  reader: Reader,
  entity: E,
  ids: readonly string[],
): Promise<StoredRecord<E>[]> {
  return ids.length > 0 ? selectRecords(reader, entity, isOneOf(syncedTables[entity].id, ids)) : [];
}

/** Returns the record `id`, even if it is deleted. */
export async function findRecord<E extends EntityName>(
  reader: Reader,
  entity: E,
  id: string,
): Promise<StoredRecord<E> | undefined> {
  const [record] = await findRecords(reader, entity, [id]);
  return record;
}

/** Like `findRecord`, but throws if the record does not exist. */
export async function getRecord<E extends EntityName>(
  reader: Reader,
  entity: E,
  id: string,
): Promise<StoredRecord<E>> {
  const record = await findRecord(reader, entity, id);
  if (!record) {
    throw new Error(`No ${entity} record has id ${id}`);
  }
  return record;
}

function createNextVersion<E extends EntityName>(
  tx: Transaction,
  { id, data, isDeleted }: RecordWrite<E>,
  previous: StoredRecord<E> | undefined,
): StoredRecord<E> {
  // An edit must be newer than the version it replaces, even if that came from a faster clock.
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(tx.getNow().getTime(), earliestMs)).toISOString();
  const ancestorRevisions = previous ? [...previous.ancestorRevisions, previous.revision] : [];
  return {
    id,
    revision: tx.createId(),
    ancestorRevisions: ancestorRevisions.slice(-MAX_ANCESTOR_REVISIONS),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: isDeleted ? (previous?.deletedAt ?? updatedAt) : null,
    syncState: "pending",
    data,
  };
}

/**
 * Writes a new pending version of each record. Every local change to a synced table goes through
 * here. `writes` must not repeat an id.
 */
export async function writeRecords<E extends EntityName>(
  tx: Transaction,
  entity: E,
  writes: readonly RecordWrite<E>[],
): Promise<StoredRecord<E>[]> {
  const ids = writes.map(({ id }) => id);
  const previousById = indexById(await findRecords(tx, entity, ids));
  previousById.forEach((previous) =>
    tx.onReplaceVersion?.(toSyncRecord<EntityName>(entity, previous)),
  );
  const versions = writes.map((write) => createNextVersion(tx, write, previousById.get(write.id)));
  await storeVersions(tx, entity, versions, "pending");
  return versions;
}

/** Creates the record `id`, or replaces its data. A deleted record is restored. */
export async function saveRecord<E extends EntityName>(
  tx: Transaction,
  entity: E,
  id: string,
  data: EntityData<E>,
): Promise<StoredRecord<E>> {
  const [record] = await writeRecords(tx, entity, [{ id, data }]);
  return record;
}

export function createRecord<E extends EntityName>(
  tx: Transaction,
  entity: E,
  data: EntityData<E>,
  id: string = tx.createId(),
): Promise<StoredRecord<E>> {
  return saveRecord(tx, entity, id, data);
}

/** Merges `changes` into the record's data; `undefined` removes a field. A deleted record stays deleted. */
export async function updateRecord<E extends EntityName>(
  tx: Transaction,
  entity: E,
  id: string,
  changes: Partial<EntityData<E>>,
): Promise<StoredRecord<E>> {
  const { data, deletedAt } = await getRecord(tx, entity, id);
  const [record] = await writeRecords(tx, entity, [
    { id, data: { ...data, ...changes }, isDeleted: deletedAt !== null },
  ]);
  return record;
}

/** Merges `data` into the record `id`, or creates a record when `id` is undefined. */
export function createOrUpdateRecord<E extends EntityName>(
  tx: Transaction,
  entity: E,
  data: EntityData<E>,
  id?: string,
): Promise<StoredRecord<E>> {
  return id ? updateRecord(tx, entity, id, data) : createRecord(tx, entity, data);
}

/** Soft-deletes `records` in one write. Deletes never cascade. */
export async function deleteRecords<E extends EntityName>(
  tx: Transaction,
  entity: E,
  records: readonly StoredRecord<E>[],
): Promise<void> {
  const writes = records.map(({ id, data }) => ({ id, data, isDeleted: true }));
  await writeRecords(tx, entity, writes);
}

export async function deleteRecord(tx: Transaction, entity: EntityName, id: string): Promise<void> {
  await deleteRecords(tx, entity, [await getRecord(tx, entity, id)]);
}

export async function restoreRecord(
  tx: Transaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  const { data } = await getRecord(tx, entity, id);
  await saveRecord(tx, entity, id, data);
}
