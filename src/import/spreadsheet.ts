import type { PickedDocument } from "@/adapters/document-picker/document-picker-adapter";
import { RuleError } from "@/domain/rule-error";
import { formatCount } from "@/utils/text";

import { shortenCell } from "./cell-values";
import { findHeaderRow, type HeaderRow } from "./header-row";
import { forEachRow, type TextChunk } from "./spreadsheet-rows";

export const MAX_IMPORT_ROWS = 60_000;
export const MAX_IMPORT_MEGABYTES = 20;
export const ROWS_PER_CHUNK = 500;

const BYTES_PER_MEGABYTE = 1_000_000;
const WORKBOOK_PATTERN = /\.(xls[xmb]?|numbers|ods)$/i;
const SAVE_INSTRUCTION =
  "In Excel, choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.";

export interface FilledColumn {
  index: number;
  name: string;
  /** The first value in the column. */
  sample: string;
}

interface RowsSummary {
  /** Counts the rows under the header, without empty rows and repeated headers. */
  rowCount: number;
  minCellCount: number;
  /** The columns that have a value in some row. Contact exports have dozens that have none. */
  filledColumns: FilledColumn[];
  /** The file stays text, because its parsed rows would take many times the memory. */
  chunks: TextChunk[];
}

export interface Spreadsheet extends RowsSummary {
  fileName: string;
  header: HeaderRow;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError(`This file isn't saved as UTF-8 text. ${SAVE_INSTRUCTION}`);
  }
}

/** Reads every row once, and keeps only their text and what the later steps need to know of them. */
function summarizeRows(text: string, header: HeaderRow): RowsSummary {
  const chunks: TextChunk[] = [];
  const samples: string[] = [];
  let rowCount = 0;
  let minCellCount = Infinity;
  let chunkStart = { offset: 0, rowNumber: 1 };

  forEachRow({ text, firstRowNumber: 1 }, header, ({ rowNumber, cells }, endOffset) => {
    rowCount += 1;
    if (rowCount > MAX_IMPORT_ROWS) {
      throw new RuleError(
        `This file has more than ${formatCount(MAX_IMPORT_ROWS, "row")}. Split it into smaller files.`,
      );
    }
    minCellCount = Math.min(minCellCount, cells.length);
    cells.forEach((cell, index) => (samples[index] ||= cell));
    if (rowCount % ROWS_PER_CHUNK === 0) {
      chunks.push({
        text: text.slice(chunkStart.offset, endOffset),
        firstRowNumber: chunkStart.rowNumber,
      });
      chunkStart = { offset: endOffset, rowNumber: rowNumber + 1 };
    }
  });
  chunks.push({ text: text.slice(chunkStart.offset), firstRowNumber: chunkStart.rowNumber });

  const filledColumns = header.cells.flatMap((name, index) =>
    samples[index]
      ? { index, name: name || `Column ${index + 1}`, sample: shortenCell(samples[index]) }
      : [],
  );
  return { rowCount, minCellCount, filledColumns, chunks };
}

/** Rejects with a `RuleError` that names the cause if `document` is not a usable CSV file. */
export async function readSpreadsheet({
  fileName,
  byteCount,
  readBytes,
}: PickedDocument): Promise<Spreadsheet> {
  if (WORKBOOK_PATTERN.test(fileName)) {
    throw new RuleError(`“${fileName}” is a workbook, not a CSV file. ${SAVE_INSTRUCTION}`);
  }
  if (byteCount > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new RuleError(
      `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`,
    );
  }

  // Papa Parse accepts one kind of line break in a file, and its offsets omit a leading U+FEFF.
  const text = decodeText(await readBytes())
    .replace(/\r+\n?/g, "\n")
    .replace(/\ufeff/g, "");
  if (text.trim() === "") throw new RuleError("This file is empty. Choose another one.");
  // The server rejects a record that contains U+0000.
  if (text.includes("\0"))
    throw new RuleError(`This file isn't plain UTF-8 text. ${SAVE_INSTRUCTION}`);

  const header = findHeaderRow(text);
  const summary = summarizeRows(text, header);
  if (summary.rowCount === 0) {
    throw new RuleError("This file has no rows under its column headings.");
  }
  return { fileName, header, ...summary };
}
