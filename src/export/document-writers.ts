import type { Reader } from "@/database/database";
import { readBusinessSnapshot } from "@/database/repositories/billing/document-snapshots";
import type { DataColumn } from "@/documents/columns";
import {
  type ListDocument,
  renderListPageFrame,
  renderListPdf,
} from "@/documents/export/list-document";
import { renderDataRows } from "@/documents/kit/data-table";
import { html } from "@/documents/kit/html";
import { embedImages, type ImageReader } from "@/documents/kit/images";
import { formatDateRange } from "@/domain/date-format";
import { MAX_PDF_ROWS, PdfRowLimitError } from "@/domain/transfer/exports";

import type { ExportOutput } from "./csv-writer";
import type { ProgressReporter } from "./export-progress";
import { type ExportQuery, type ExportRow, readExportBatches } from "./export-table";

export interface DocumentSource {
  reader: Reader;
  /** Reads the letterhead's logo. */
  readImage: ImageReader;
}

async function getListDocument<Row extends ExportRow>(
  reader: Reader,
  { table, range }: ExportQuery<Row>,
  columns: readonly DataColumn<Row>[],
): Promise<ListDocument<Row>> {
  return {
    title: table.title,
    reference: range && formatDateRange(range),
    business: await readBusinessSnapshot(reader),
    columns,
  };
}

export async function writeHtml<Row extends ExportRow>(
  { reader, readImage }: DocumentSource,
  query: ExportQuery<Row>,
  { appendText, reportProgress }: ExportOutput,
): Promise<void> {
  const { columns } = query.table;
  const { prefix, suffix } = renderListPageFrame(await getListDocument(reader, query, columns));
  await appendText((await embedImages(prefix, readImage)).markup);
  await readExportBatches(reader, query, async (rows, recordCount) => {
    await appendText(html`${renderDataRows({ columns, rows })}`.markup);
    await reportProgress(recordCount);
  });
  await appendText(suffix);
}

/** Rejects with a `PdfRowLimitError` as soon as it has read more than `MAX_PDF_ROWS` rows. */
export async function renderPdfMarkup<Row extends ExportRow>(
  { reader, readImage }: DocumentSource,
  query: ExportQuery<Row>,
  reportProgress: ProgressReporter,
): Promise<string> {
  const rows: Row[] = [];
  await readExportBatches(reader, query, async (batchRows, recordCount) => {
    if (rows.length + batchRows.length > MAX_PDF_ROWS) throw new PdfRowLimitError();
    rows.push(...batchRows);
    await reportProgress(recordCount);
  });
  const { columns, pdfHeaders } = query.table;
  const printedColumns = columns.filter(({ header }) => !pdfHeaders || pdfHeaders.includes(header));
  const { markup } = renderListPdf(await getListDocument(reader, query, printedColumns), rows);
  return (await embedImages(markup, readImage)).markup;
}
