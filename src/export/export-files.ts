import type { FilePath, FilesAdapter } from "@/adapters/files/files-adapter";
import type { PrintAdapter } from "@/adapters/print/print-adapter";
import type { SharedFile } from "@/adapters/share/share-adapter";
import { CSV_MIME_TYPE } from "@/documents/csv";
import type { LocalDate } from "@/domain/dates";
import { type ExportFormat, formatExportFileName } from "@/domain/transfer/exports";

import { type ExportOutput, writeCsv } from "./csv-writer";
import { type DocumentSource, renderPdfMarkup, writeHtml } from "./document-writers";
import { createProgressReporter, type ExportControl } from "./export-progress";
import { countExportRows, type ExportQuery, type ExportRow } from "./export-table";
import { countAllRecords, writeAllRecords, writeJson } from "./json-writer";

const OUTPUT_DIRECTORY: FilePath = "cache/exports";

const MIME_TYPES = { csv: CSV_MIME_TYPE, html: "text/html", json: "application/json" };

export interface ExportContext extends DocumentSource {
  files: FilesAdapter;
  print: PrintAdapter;
  control: ExportControl;
}

/** After a failure or a cancellation, no file remains. */
async function streamToFile(
  files: FilesAdapter,
  { fileName, mimeType }: Omit<SharedFile, "uri">,
  writeText: (appendText: ExportOutput["appendText"]) => Promise<void>,
): Promise<SharedFile> {
  const path: FilePath = `${OUTPUT_DIRECTORY}/${fileName}`;
  // The previous export is kept until now, because the receiving app may read it late.
  await files.deleteDirectory(OUTPUT_DIRECTORY);
  try {
    await writeText((text) => files.appendToFile(path, text));
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
  return { uri: files.getUri(path), mimeType, fileName };
}

export async function exportTable<Row extends ExportRow>(
  context: ExportContext,
  query: ExportQuery<Row>,
  format: ExportFormat,
): Promise<SharedFile> {
  const { reader, files, print, control } = context;
  const fileName = formatExportFileName(query.table.title, query.range, format);
  const reportProgress = createProgressReporter(await countExportRows(reader, query), control);

  if (format === "pdf") {
    const markup = await renderPdfMarkup(context, query, reportProgress);
    const file = await print.createPdf({ fileName, markup });
    // Printing cannot be interrupted, so a cancellation takes effect after it.
    await reportProgress(0);
    return file;
  }
  return streamToFile(files, { fileName, mimeType: MIME_TYPES[format] }, (appendText) => {
    const output = { appendText, reportProgress };
    switch (format) {
      case "csv":
        return writeCsv(reader, query, output);
      case "html":
        return writeHtml(context, query, output);
      case "json":
        return writeJson(reader, query, output);
    }
  });
}

export async function exportAllRecords(
  { reader, files, control }: ExportContext,
  today: LocalDate,
): Promise<SharedFile> {
  const reportProgress = createProgressReporter(await countAllRecords(reader), control);
  return streamToFile(
    files,
    { fileName: `Jackstand records ${today}.json`, mimeType: MIME_TYPES.json },
    (appendText) => writeAllRecords(reader, { appendText, reportProgress }),
  );
}
