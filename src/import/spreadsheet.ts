import Papa from "papaparse";

import type { PickedDocument } from "@/adapters/document-picker/document-picker-adapter";
import { RuleError } from "@/domain/rule-error";
import { formatCount } from "@/utils/text";

import { cleanCell, shortenCell } from "./cell-values";
import { countKnownHeaders } from "./column-mapping";

export const MAX_IMPORT_ROWS = 60_000;
export const MAX_IMPORT_MEGABYTES = 20;

const BYTES_PER_MEGABYTE = 1_000_000;
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 30;
const WORKBOOK_PATTERN = /\.(xls[xmb]?|numbers|ods)$/i;
/** An empty cell, or part of a line drawn with characters. */
const BLANK_PATTERN = /^[-=_*`]*$/;
const SAVE_INSTRUCTION =
  "In Excel, choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.";

export interface SpreadsheetRow {
  /** Counted from 1, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Spreadsheet {
  fileName: string;
  headers: string[];
  /** The rows under the header, without empty rows and repeated headers. */
  rows: SpreadsheetRow[];
}

export interface FilledColumn {
  index: number;
  name: string;
  /** The first value in the column. */
  sample: string;
}

interface HeaderRow extends SpreadsheetRow {
  delimiter: string;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError(`This file isn't saved as UTF-8 text. ${SAVE_INSTRUCTION}`);
  }
}

/** Papa Parse guesses the delimiter from the first rows, where a title misleads it. */
function findHeaderRow(text: string): HeaderRow {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    }).data.map((rawCells, index) => {
      const cells = rawCells.map(cleanCell);
      const filledCount = cells.filter(Boolean).length;
      return {
        delimiter,
        rowNumber: index + 1,
        cells,
        filledCount,
        knownCount: countKnownHeaders(cells),
      };
    }),
  );
  const [header] = candidates.sort(
    (a, b) =>
      b.knownCount - a.knownCount || b.filledCount - a.filledCount || a.rowNumber - b.rowNumber,
  );
  const isDataRow = header.knownCount < 2 && header.cells.some((cell) => /@|\d\d/.test(cell));
  if (isDataRow) {
    throw new RuleError(
      "This file has no column headings. Add a first row that names each column, such as Name and Phone.",
    );
  }
  return header;
}

function parseRows(text: string, header: HeaderRow): SpreadsheetRow[] {
  const rows: SpreadsheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new RuleError(
          `Row ${rowNumber} has a quotation mark (") that isn't closed. Fix that row and save the file again.`,
        );
      }
      const cells = data.map(cleanCell);
      const hasData = cells.some(
        (cell, index) => !BLANK_PATTERN.test(cell) && cell !== header.cells[index],
      );
      if (rowNumber > header.rowNumber && hasData) rows.push({ rowNumber, cells });
      if (rows.length > MAX_IMPORT_ROWS) {
        throw new RuleError(
          `This file has more than ${formatCount(MAX_IMPORT_ROWS, "row")}. Split it into smaller files.`,
        );
      }
    },
  });
  return rows;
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

  // Papa Parse accepts only one kind of line break in a file.
  const text = decodeText(await readBytes()).replace(/\r+\n?/g, "\n");
  if (text.trim() === "") throw new RuleError("This file is empty. Choose another one.");
  // The server rejects a record that contains U+0000.
  if (text.includes("\0"))
    throw new RuleError(`This file isn't plain UTF-8 text. ${SAVE_INSTRUCTION}`);

  const header = findHeaderRow(text);
  const rows = parseRows(text, header);
  if (rows.length === 0) throw new RuleError("This file has no rows under its column headings.");
  return { fileName, headers: header.cells, rows };
}

/** The columns that have a value in some row. Contact exports have dozens that have none. */
export function listFilledColumns({ headers, rows }: Spreadsheet): FilledColumn[] {
  return headers.flatMap((header, index) => {
    const sample = rows.find(({ cells }) => cells[index])?.cells[index];
    return sample
      ? { index, name: header || `Column ${index + 1}`, sample: shortenCell(sample) }
      : [];
  });
}
