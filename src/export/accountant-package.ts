import type { FilePath } from "@/adapters/files/files-adapter";
import type { PrintAdapter } from "@/adapters/print/print-adapter";
import type { SharedFile } from "@/adapters/share/share-adapter";
import type { Reader } from "@/database/database";
import type { ExpenseListItem } from "@/database/repositories/expenses/expenses";
import { getMileageLog } from "@/database/repositories/expenses/mileage-log";
import type { TaxYear } from "@/database/repositories/reports/tax-reports";
import { formatCsv } from "@/documents/csv";
import { embedImages } from "@/documents/kit/images";
import type { PrintableDocument } from "@/documents/kit/layout";
import { renderMileageLog } from "@/documents/mileage/mileage-log-document";
import { TRIP_COLUMNS } from "@/documents/mileage/trip-columns";
import { type DateRange, getYearRange } from "@/domain/dates";
import { createImageBatchLoader } from "@/sync/media/image-batch-loader";
import type { MediaContext } from "@/sync/media/media-context";
import { readMediaDataUri } from "@/sync/media/media-store";

import { writeCsv } from "./csv-writer";
import {
  createProgressReporter,
  type ExportControl,
  type ProgressReporter,
} from "./export-progress";
import {
  countExportRows,
  type ExportQuery,
  type ExportRow,
  readExportBatches,
} from "./export-table";
import { loadTaxSummaryDocument } from "./report-documents";
import { expenseExportTable, formatReceiptName } from "./tables/expenses";
import { invoiceExportTable } from "./tables/invoices";
import { paymentExportTable } from "./tables/payments";
import { createZipWriter, ZIP_MIME_TYPE, type ZipWriter } from "./zip-writer";

const OUTPUT_DIRECTORY: FilePath = "cache/accountant";

/** Progress counts one step per CSV row, and this many per PDF or photo. */
const STEPS_PER_FILE = 50;
const PDF_COUNT = 2;

interface PackageContext extends MediaContext {
  print: PrintAdapter;
}

export interface AccountantPackage {
  file: SharedFile;
  /** The expenses whose receipt is not on this device and could not be downloaded. */
  missingReceipts: ExpenseListItem[];
}

interface PackageWriter extends PackageContext {
  zip: ZipWriter;
  reportProgress: ProgressReporter;
}

interface Receipt {
  remoteId: string;
  expense: ExpenseListItem;
}

async function listReceipts(reader: Reader, range: DateRange): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  await readExportBatches(reader, { table: expenseExportTable, range }, async (expenses) => {
    for (const expense of expenses) {
      if (expense.receiptRemoteId) receipts.push({ remoteId: expense.receiptRemoteId, expense });
    }
  });
  return receipts;
}

async function countSteps(reader: Reader, range: DateRange, receiptCount: number): Promise<number> {
  return (
    (await countExportRows(reader, { table: invoiceExportTable, range })) +
    (await countExportRows(reader, { table: paymentExportTable, range })) +
    (await countExportRows(reader, { table: expenseExportTable, range })) +
    (PDF_COUNT + receiptCount) * STEPS_PER_FILE
  );
}

async function addPdf(writer: PackageWriter, document: PrintableDocument): Promise<void> {
  const { markup } = await embedImages(document.markup, (id) => readMediaDataUri(writer, id));
  const { uri, fileName } = await writer.print.createPdf({ ...document, markup });
  const path: FilePath = `${OUTPUT_DIRECTORY}/${fileName}`;
  await writer.adapters.files.importFile(uri, path);
  await writer.zip.addFile(fileName, path);
  await writer.reportProgress(STEPS_PER_FILE);
}

function addTable<Row extends ExportRow>(
  { zip, database, reportProgress }: PackageWriter,
  query: ExportQuery<Row>,
): Promise<void> {
  return zip.addText(`${query.table.title}.csv`, (appendText) =>
    writeCsv(database.reader, query, { appendText, reportProgress }),
  );
}

async function addMileageLog(writer: PackageWriter, year: number): Promise<void> {
  const log = await getMileageLog(writer.database.reader, year);
  await writer.zip.addText("Trips.csv", (appendText) =>
    appendText(formatCsv(TRIP_COLUMNS, log.entries)),
  );
  await addPdf(writer, renderMileageLog(log));
}

/** Adds the available receipts and a list of the others, which it also returns. */
async function addReceipts(
  writer: PackageWriter,
  receipts: readonly Receipt[],
): Promise<ExpenseListItem[]> {
  const loadReceipt = createImageBatchLoader(writer);
  const missingReceipts: ExpenseListItem[] = [];
  for (const { remoteId, expense } of receipts) {
    const image = await loadReceipt(remoteId);
    if (image) {
      const extension = image.filePath.split(".").at(-1);
      await writer.zip.addFile(
        `Receipts/${formatReceiptName(expense)}.${extension}`,
        image.filePath,
      );
    } else {
      missingReceipts.push(expense);
    }
    await writer.reportProgress(STEPS_PER_FILE);
  }

  if (missingReceipts.length > 0) {
    const content = formatCsv(expenseExportTable.columns, missingReceipts);
    await writer.zip.addText("Missing receipts.csv", (appendText) => appendText(content));
  }
  return missingReceipts;
}

/** Writes a year's records to one ZIP file. After a failure or a cancellation, no file remains. */
export async function createAccountantPackage(
  context: PackageContext,
  taxYear: TaxYear,
  control: ExportControl,
): Promise<AccountantPackage> {
  const { files } = context.adapters;
  const { reader } = context.database;
  const range = getYearRange(taxYear.year);
  const fileName = `Tax records ${taxYear.year}.zip`;
  const path: FilePath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const receipts = await listReceipts(reader, range);
  const writer: PackageWriter = {
    ...context,
    zip: createZipWriter(files, path),
    reportProgress: createProgressReporter(
      await countSteps(reader, range, receipts.length),
      control,
    ),
  };

  // The previous package is kept until now, because the receiving app may read it late.
  await files.deleteDirectory(OUTPUT_DIRECTORY);
  try {
    await addPdf(writer, await loadTaxSummaryDocument(reader, taxYear));
    await addTable(writer, { table: invoiceExportTable, range });
    await addTable(writer, { table: paymentExportTable, range });
    await addTable(writer, { table: expenseExportTable, range });
    await addMileageLog(writer, taxYear.year);
    const missingReceipts = await addReceipts(writer, receipts);
    await writer.zip.close();
    return {
      file: { uri: files.getUri(path), mimeType: ZIP_MIME_TYPE, fileName },
      missingReceipts,
    };
  } catch (error) {
    await files.deleteDirectory(OUTPUT_DIRECTORY);
    throw error;
  }
}
