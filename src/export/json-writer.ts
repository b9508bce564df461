import { sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { ENTITY_NAMES, type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import { scanTable } from "@/database/table-scan";
import { toJsonObject } from "@/documents/columns";

import type { ExportOutput } from "./csv-writer";
import { type ExportQuery, type ExportRow, readExportBatches } from "./export-table";

/** Appends `elements`, which are JSON texts made from `recordCount` records. */
type ElementWriter = (elements: string[], recordCount: number) => Promise<void>;

/** Writes one array element per line. */
async function writeJsonArray(
  { appendText, reportProgress }: ExportOutput,
  readBatches: (writeElements: ElementWriter) => Promise<void>,
): Promise<void> {
  let separator = "\n";
  await appendText("[");
  await readBatches(async (elements, recordCount) => {
    if (elements.length > 0) {
      await appendText(separator + elements.join(",\n"));
      separator = ",\n";
    }
    await reportProgress(recordCount);
  });
  await appendText("\n]");
}

export function writeJson<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
  output: ExportOutput,
): Promise<void> {
  const formatRow = (row: Row) => JSON.stringify(toJsonObject(query.table.columns, row));
  return writeJsonArray(output, (writeElements) =>
    readExportBatches(reader, query, (rows, recordCount) =>
      writeElements(rows.map(formatRow), recordCount),
    ),
  );
}

function writeTableRecords(
  reader: Reader,
  table: SyncedTable,
  output: ExportOutput,
): Promise<void> {
  const recordJson = sql`json_object(
    'id', ${table.id}, 'createdAt', ${table.createdAt}, 'updatedAt', ${table.updatedAt},
    'data', json(${table.data})
  )`;
  const scan = { table, columns: [recordJson], condition: isNotDeleted(table) };
  return writeJsonArray(output, (writeElements) =>
    scanTable<[string]>(reader, scan, (rows) => {
      const elements = rows.map(([element]) => element);
      return writeElements(elements, elements.length);
    }),
  );
}

export async function countAllRecords(reader: Reader): Promise<number> {
  let recordCount = 0;
  for (const table of Object.values(syncedTables)) {
    recordCount += await reader.$count(table, isNotDeleted(table));
  }
  return recordCount;
}

/** Writes an object with one array per entity. Records keep their ids and their stored fields. */
export async function writeAllRecords(reader: Reader, output: ExportOutput): Promise<void> {
  for (const [index, entity] of ENTITY_NAMES.entries()) {
    await output.appendText(`${index === 0 ? "{" : ","}\n"${entity}": `);
    await writeTableRecords(reader, syncedTables[entity], output);
  }
  await output.appendText("\n}");
}
