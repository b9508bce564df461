import Papa from "papaparse";

import type { Reader } from "@/database/database";
import { writeCsv } from "@/export/csv-writer";
import type { ExportQuery, ExportRow } from "@/export/export-table";

/** The cells of one line, by column header. */
export type CsvRow = Record<string, string>;

export function parseCsvRows(text: string): CsvRow[] {
  return Papa.parse<CsvRow>(text, { header: true, skipEmptyLines: true }).data;
}

/** Exports `query` as CSV and parses the text, as a spreadsheet would. */
export async function exportCsvRows<Row extends ExportRow>(
  reader: Reader,
  query: ExportQuery<Row>,
): Promise<CsvRow[]> {
  const chunks: string[] = [];
  await writeCsv(reader, query, {
    appendText: async (text) => void chunks.push(text),
    reportProgress: async () => {},
  });
  return parseCsvRows(chunks.join(""));
}
