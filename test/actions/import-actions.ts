import { sql } from "drizzle-orm";

import type { PickedDocument } from "@/adapters/document-picker/document-picker-adapter";
import { isNotDeleted } from "@/database/conditions";
import type { Database } from "@/database/database";
import { selectRecords } from "@/database/records";
import { listPlannedRows } from "@/database/repositories/transfer/import-plan";
import { saveImport } from "@/database/repositories/transfer/imports";
import { syncedTables } from "@/database/schema/synced-tables";
import type { ImportBatch, ImportKind } from "@/domain/entities";
import type { StoredRecord } from "@/domain/records";
import type { ImportedEntity, ImportPlan, PlannedRow } from "@/domain/transfer/imports";
import { suggestMapping } from "@/import/column-mapping";
import { type PlanControl, planImport } from "@/import/import-plan";
import { MAX_IMPORT_ROWS, readSpreadsheet } from "@/import/spreadsheet";

export function buildDocument(content: string | Uint8Array, fileName = "List.csv"): PickedDocument {
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
}

/** Plans the import of `text` with the suggested column mapping. */
export async function planCsv(
  database: Database,
  kind: ImportKind,
  text: string,
  control?: PlanControl,
): Promise<ImportPlan> {
  const spreadsheet = await readSpreadsheet(buildDocument(text));
  const mapping = suggestMapping(kind, spreadsheet.header.cells);
  return database.write((tx) => planImport(tx, { kind, spreadsheet, mapping }, control));
}

/** Returns the outcome of each row of `text`, in the file's order. */
export async function previewCsv(
  database: Database,
  kind: ImportKind,
  text: string,
): Promise<PlannedRow[]> {
  await planCsv(database, kind, text);
  const page = { limit: MAX_IMPORT_ROWS, offset: 0 };
  const rows = await listPlannedRows(database.reader, undefined, page);
  return rows.sort((first, second) => first.rowNumber - second.rowNumber);
}

export async function importCsv(
  database: Database,
  kind: ImportKind,
  text: string,
): Promise<ImportBatch> {
  const plan = await planCsv(database, kind, text);
  return database.write((tx) => saveImport(tx, plan));
}

/** The records of `entity` that are not deleted, in the order in which they were created. */
export function listSavedRecords<E extends ImportedEntity>(
  { reader }: Database,
  entity: E,
): Promise<StoredRecord<E>[]> {
  return selectRecords(reader, entity, isNotDeleted(syncedTables[entity]), [sql`rowid`]);
}
