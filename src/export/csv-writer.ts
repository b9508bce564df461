import type { Reader } from "@/database/database";
import { formatCsvHeader, formatCsvRows } from "@/documents/csv";

import type { ProgressReporter } from "./export-progress";
import { type ExportQuery, type ExportRow, readExportBatches } from "./export-table";

export interface ExportOutput {
  /** Appends to a file or to an entry of an archive. */
  appendText: (text: string) => Promise<void>;
  /** Called with the record count of each batch. */
  reportProgress: ProgressReporter;
}

export async function writeCsv<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
  { appendText, reportProgress }: ExportOutput,
): Promise<void> {
  const { columns } = query.table;
  await appendText(formatCsvHeader(columns));
  await readExportBatches(reader, query, async (rows, recordCount) => {
    await appendText(formatCsvRows(columns, rows));
    await reportProgress(recordCount);
  });
}
