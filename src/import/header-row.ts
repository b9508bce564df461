import Papa from "papaparse";

import { RuleError } from "@/domain/rule-error";

import { cleanCell } from "./cell-values";
import { countKnownHeaders } from "./column-mapping";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 30;

export interface HeaderRow {
  rowNumber: number;
  cells: string[];
  delimiter: string;
}

/** Papa Parse guesses the delimiter from the first rows, where a title misleads it. */
export function findHeaderRow(text: string): HeaderRow {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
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
