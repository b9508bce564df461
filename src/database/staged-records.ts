import { type SQL, sql } from "drizzle-orm";

import type { EntityName, SyncRecord } from "@/domain/records";

import { isOneOf } from "./conditions";
import type { Transaction } from "./database";
import { selectJsonElements } from "./json-rows";

/** Each connection runs this once. The table is in memory, and is valid within one transaction. */
export const CREATE_STAGING_TABLE = `
  CREATE TEMP TABLE IF NOT EXISTS staged_records (entity TEXT, value BLOB);
  CREATE INDEX IF NOT EXISTS temp.staged_records_by_entity ON staged_records (entity);
`;

/**
 * Replaces the staged records with `recordsJson`, an array of `SyncRecord`, and returns their count
 * per entity. SQLite parses the text, so no record becomes an object on the JavaScript thread.
 */
export async function stageRecords(
  tx: Transaction,
  recordsJson: string,
): Promise<Map<EntityName, number>> {
  await tx.run(sql`delete from staged_records`);
  await tx.run(sql`
    insert into staged_records select value ->> '$.entity', value from ${selectJsonElements(recordsJson)}
  `);
  return new Map(
    await tx.values<[EntityName, number]>(
      sql`select entity, count(*) from staged_records group by entity`,
    ),
  );
}

/** A subquery with the staged records of `entity`, or those among `ids`, as JSONB in `value`. */
export function selectStagedRecords(entity: EntityName, ids?: readonly string[]): SQL {
  const hasId = ids ? isOneOf(sql`staged_records.value ->> '$.id'`, ids) : sql`true`;
  return sql`(select value from staged_records where entity = ${entity} and ${hasId})`;
}

/** Lists the staged records of `entity` without their data. */
export async function listStagedEnvelopes(
  tx: Transaction,
  entity: EntityName,
): Promise<Omit<SyncRecord, "data">[]> {
  const [[envelopesJson]] = await tx.values<[string]>(
    sql`select json_group_array(json_remove(value, '$.data')) from ${selectStagedRecords(entity)}`,
  );
  return JSON.parse(envelopesJson);
}
