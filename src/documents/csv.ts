import Papa from "papaparse";

import { type DataColumn, formatCell } from "./columns";

export interface CsvFile {
  /** With the extension. */
  fileName: string;
  content: string;
}

export const CSV_MIME_TYPE = "text/csv";

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// Papa Parse's `escapeFormulae` cannot tell columns apart, so it would also escape "-45.00".
function formatCsvCell<Row>(column: DataColumn<Row>, row: Row): string {
  const text = formatCell(column, row, "plain");
  return column.kind === "text" && FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function formatLines(lines: string[][]): string {
  return lines.length > 0 ? Papa.unparse(lines, { newline: LINE_BREAK }) + LINE_BREAK : "";
}

/** The start of a CSV file, through the end of its header line. */
export function formatCsvHeader<Row>(columns: readonly DataColumn<Row>[]): string {
  return BYTE_ORDER_MARK + formatLines([columns.map(({ header }) => header)]);
}

/** One terminated line per row, so that consecutive results can be concatenated. */
export function formatCsvRows<Row>(
  columns: readonly DataColumn<Row>[],
  rows: readonly Row[],
): string {
  return formatLines(rows.map((row) => columns.map((column) => formatCsvCell(column, row))));
}

/** The content of a CSV file: a header line, then one line per row. */
export function formatCsv<Row>(columns: readonly DataColumn<Row>[], rows: readonly Row[]): string {
  return formatCsvHeader(columns) + formatCsvRows(columns, rows);
}
