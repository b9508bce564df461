import { randomUUID } from "node:crypto";

import type { PickedDocument } from "@/adapters/document-picker/document-picker-adapter";
import type { Database } from "@/database/database";
import { saveImport } from "@/database/repositories/transfer/imports";
import type { ImportBatch, ImportKind } from "@/domain/entities";
import type { ImportPlan } from "@/domain/transfer/imports";
import { suggestMapping } from "@/import/column-mapping";
import { planImport } from "@/import/import-plan";
import { readSpreadsheet } from "@/import/spreadsheet";

export function buildDocument(content: string | Uint8Array, fileName = "List.csv"): PickedDocument {
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
}

/** Plans the import of `text` with the suggested column mapping. */
export async function planCsv(
  { reader }: Database,
  kind: ImportKind,
  text: string,
): Promise<ImportPlan> {
  const spreadsheet = await readSpreadsheet(buildDocument(text));
  const mapping = suggestMapping(kind, spreadsheet.headers);
  return planImport(
    { reader, createId: randomUUID, today: "2027-01-08" },
    { kind, spreadsheet, mapping },
  );
}

export async function importCsv(
  database: Database,
  kind: ImportKind,
  text: string,
): Promise<ImportBatch> {
  const plan = await planCsv(database, kind, text);
  return database.write((tx) => saveImport(tx, plan));
}
