import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import { ENTITY_NAMES, type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import { toJsonObject } from "@/documents/columns";
import type { EntityName, StoredRecord } from "@/domain/records";

import type { ExportOutput } from "./csv-writer";
import {
  countExportRows,
  type ExportQuery,
  type ExportRow,
  readExportBatches,
} from "./export-table";

/** Writes one array element per line. */
async function writeJsonArray<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
  { appendText, reportProgress }: ExportOutput,
  toElement: (row: Row) => object,
): Promise<void> {
  let elementCount = 0;
  await appendText("[");
  await readExportBatches(reader, query, async (rows, recordCount) => {
    const lines = rows.map(
      (row, index) => `${elementCount + index > 0 ? "," : ""}\n${JSON.stringify(toElement(row))}`,
    );
    elementCount += rows.length;
    await appendText(lines.join(""));
    await reportProgress(recordCount);
  });
  await appendText("\n]");
}

export function writeJson<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
  output: ExportOutput,
): Promise<void> {
  return writeJsonArray(reader, query, output, (row) => toJsonObject(query.table.columns, row));
}

function buildEntityQuery(entity: EntityName): ExportQuery<StoredRecord<EntityName>> {
  const table: SyncedTable = syncedTables[entity];
  return {
    table: {
      title: entity,
      columns: [],
      idColumn: table.id,
      sortColumn: table.id,
      sortKind: "name",
      condition: isNotDeleted(table),
      findRows: (reader, ids) => findRecords(reader, entity, ids),
    },
  };
}

export async function countAllRecords(reader: Reader): Promise<number> {
  let recordCount = 0;
  for (const entity of ENTITY_NAMES) {
    recordCount += await countExportRows(reader, buildEntityQuery(entity));
  }
  return recordCount;
}

/** Writes an object with one array per entity. Records keep their ids and their stored fields. */
export async function writeAllRecords(reader: Reader, output: ExportOutput): Promise<void> {
  for (const [index, entity] of ENTITY_NAMES.entries()) {
    await output.appendText(`${index === 0 ? "{" : ","}\n"${entity}": `);
    await writeJsonArray(
      reader,
      buildEntityQuery(entity),
      output,
      ({ id, createdAt, updatedAt, data }) => ({ id, createdAt, updatedAt, data }),
    );
  }
  await output.appendText("\n}");
}
