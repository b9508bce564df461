import Papa from "papaparse";

import { RuleError } from "@/domain/rule-error";

import { cleanCell } from "./cell-values";
import type { HeaderRow } from "./header-row";

/** An empty cell, or part of a line drawn with characters. */
const BLANK_PATTERN = /^[-=_*`]*$/;

/** Whole rows of a CSV file. */
export interface TextChunk {
  text: string;
  firstRowNumber: number;
}

export interface SpreadsheetRow {
  /** Counted from 1, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

/**
 * Calls `onRow` for the rows under `header`, except empty rows and repeated headers. `endOffset` is
 * the index in `text` at which the next row starts.
 */
export function forEachRow(
  { text, firstRowNumber }: TextChunk,
  header: HeaderRow,
  onRow: (row: SpreadsheetRow, endOffset: number) => void,
): void {
  let rowNumber = firstRowNumber;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: "\n",
    // The fast mode splits all of `text` into lines at once.
    fastMode: false,
    step({ data, errors, meta }) {
      if (errors.length > 0) {
        throw new RuleError(
          `Row ${rowNumber} has a quotation mark (") that isn't closed. Fix that row and save the file again.`,
        );
      }
      const cells = data.map(cleanCell);
      const hasData = cells.some(
        (cell, index) => !BLANK_PATTERN.test(cell) && cell !== header.cells[index],
      );
      if (rowNumber > header.rowNumber && hasData) onRow({ rowNumber, cells }, meta.cursor);
      rowNumber += 1;
    },
  });
}

export function parseRows(chunk: TextChunk, header: HeaderRow): SpreadsheetRow[] {
  const rows: SpreadsheetRow[] = [];
  forEachRow(chunk, header, (row) => rows.push(row));
  return rows;
}
